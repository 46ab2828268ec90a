import { route, type Route } from '../../shared/http/route';
import { todaysCast } from './casts.service';

export const castRoutes: Route[] = [
  route('GET /cast/today', { access: 'member' }, ({ ctx, viewer }) => todaysCast(ctx, viewer)),
];
