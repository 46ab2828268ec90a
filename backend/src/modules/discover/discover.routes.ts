import { discoverQuery } from '../../../../contract/discover';
import { route, type Route } from '../../shared/http/route';
import { discoverPlans } from './discover.service';

export const discoverRoutes: Route[] = [
  route('GET /discover/plans', { access: 'active', query: discoverQuery }, ({ ctx, viewer, query }) =>
    discoverPlans(ctx, viewer, query),
  ),
];
