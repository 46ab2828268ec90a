import { nearestPlaceQuery, placeSearchQuery } from '../../../../contract/places';
import { centreOf, quartersOf } from '../../shared/cells';
import { route, type Route } from '../../shared/http/route';
import { Listing } from '../../shared/paging';

export const placeRoutes: Route[] = [
  route('GET /places', { access: 'anyone', query: placeSearchQuery }, ({ ctx, query: { q, near } }) => {
    return new Listing(ctx.places.search(q, near ? centreOf(near) : undefined));
  }),

  route('GET /places/nearest', { access: 'active', query: nearestPlaceQuery }, ({ ctx, query }) =>
    ctx.places.nearestCity(...quartersOf(query.geohash5)),
  ),
];
