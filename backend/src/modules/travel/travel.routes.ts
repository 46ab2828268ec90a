import { tripBody, tripViewBody } from '../../../../contract/travel';
import { route, type Route } from '../../shared/http/route';
import { deleteTrip } from './travel.queries';
import { planTrip, showTrip, viewTrip } from './travel.service';

export const travelRoutes: Route[] = [
  route('GET /me/travel', { access: 'active' }, ({ ctx, viewer }) => showTrip(ctx, viewer.id)),
  route('PUT /me/travel', { access: 'member', body: tripBody }, ({ ctx, viewer, body }) => planTrip(ctx, viewer, body)),
  route('PATCH /me/travel', { access: 'active', body: tripViewBody }, ({ ctx, viewer, body }) =>
    viewTrip(ctx, viewer.id, body.viewing),
  ),
  route('DELETE /me/travel', { access: 'active' }, ({ ctx, viewer }) => deleteTrip(ctx.db, viewer.id)),
];
