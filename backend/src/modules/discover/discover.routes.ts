import { discoverQuery } from '../../../../contract/discover';
import { peopleQuery } from '../../../../contract/people';
import { route, type Route } from '../../shared/http/route';
import { discoverPlans } from './discover.service';
import { discoverPeople } from './people.service';

export const discoverRoutes: Route[] = [
  route('GET /discover/plans', { access: 'active', query: discoverQuery }, ({ ctx, viewer, query }) =>
    discoverPlans(ctx, viewer, query),
  ),
  route('GET /discover/people', { access: 'active', query: peopleQuery }, ({ ctx, viewer, query }) =>
    discoverPeople(ctx, viewer, query),
  ),
];
