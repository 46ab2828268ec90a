import { readingListQuery, sideChangeBody } from '../../../../contract/readings';
import { route, type Route } from '../../shared/http/route';
import { listReadings, openSide, retryReading, showReading } from './readings.service';

export const readingRoutes: Route[] = [
  route('GET /readings', { access: 'active', query: readingListQuery }, ({ ctx, viewer, query }) =>
    listReadings(ctx, viewer.id, query.plan_id, query.cursor),
  ),
  route('GET /readings/:id', { access: 'active' }, ({ ctx, viewer, params }) => showReading(ctx, viewer.id, params.id)),
  route('POST /readings/:id/retry', { access: 'active' }, ({ ctx, viewer, params }) =>
    retryReading(ctx, viewer.id, params.id),
  ),
  route('GET /readings/:id/sides/:user_id', { access: 'active' }, ({ ctx, viewer, params }) =>
    openSide(ctx, viewer.id, params.id, params.user_id),
  ),
  route(
    'PATCH /readings/:id/sides/:user_id',
    { access: 'active', body: sideChangeBody },
    ({ ctx, viewer, params, body }) => openSide(ctx, viewer.id, params.id, params.user_id, body),
  ),
];
