import { pageQuery } from '../../../../contract/fields';
import { noticeSwitchesBody, readThroughBody } from '../../../../contract/notices';
import { route, type Route } from '../../shared/http/route';
import { countUnread } from './inbox.queries';
import { changeSwitches, listInbox, readInbox, readNotice, showSwitches } from './notices.service';

export const noticeRoutes: Route[] = [
  route('GET /inbox', { access: 'active', query: pageQuery }, ({ ctx, viewer, query }) =>
    listInbox(ctx, viewer.id, query.cursor),
  ),
  route('GET /inbox/unread', { access: 'active' }, ({ ctx, viewer }) => countUnread(ctx.db, viewer.id)),
  route('POST /inbox/read', { access: 'active', body: readThroughBody }, ({ ctx, viewer, body }) =>
    readInbox(ctx, viewer.id, body),
  ),
  route('POST /inbox/:id/read', { access: 'active' }, ({ ctx, viewer, params }) =>
    readNotice(ctx, viewer.id, params.id),
  ),
  route('GET /me/notifications', { access: 'active' }, ({ ctx, viewer }) => showSwitches(ctx, viewer.id)),
  route('PUT /me/notifications', { access: 'active', body: noticeSwitchesBody }, ({ ctx, viewer, body }) =>
    changeSwitches(ctx, viewer.id, body),
  ),
];
