import { markReadBody, messagesQuery } from '../../../../contract/chat';
import { pageQuery } from '../../../../contract/fields';
import { route, type Route } from '../../shared/http/route';
import { listChats, markChatRead, readHistory, showChat, unreadTotal } from './chat.service';

export const chatRoutes: Route[] = [
  route('GET /conversations', { access: 'active', query: pageQuery }, ({ ctx, viewer, query }) =>
    listChats(ctx, viewer.id, query.cursor),
  ),
  route('GET /conversations/unread', { access: 'active' }, ({ ctx, viewer }) => unreadTotal(ctx, viewer.id)),
  route('GET /conversations/:id', { access: 'active' }, ({ ctx, viewer, params }) =>
    showChat(ctx, viewer.id, params.id),
  ),
  route(
    'GET /conversations/:id/messages',
    { access: 'active', query: messagesQuery },
    ({ ctx, viewer, params, query }) => readHistory(ctx, viewer.id, params.id, query),
  ),
  route('POST /conversations/:id/read', { access: 'active', body: markReadBody }, ({ ctx, viewer, params, body }) =>
    markChatRead(ctx, viewer.id, params.id, body.seq),
  ),
];
