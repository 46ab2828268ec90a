import { route, type Route } from '../../shared/http/route';
import { requestDeletion } from './deletion.service';

export const accountRoutes: Route[] = [
  route('POST /me/deletion', { access: 'account' }, ({ ctx, viewer }) => requestDeletion(ctx, viewer.id)),
];
