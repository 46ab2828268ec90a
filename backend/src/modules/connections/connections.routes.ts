import { connectionsQuery, newConnectionBody } from '../../../../contract/connections';
import { CONNECTION_LIMITS } from '../../../../contract/connections-limits';
import { route, type Route } from '../../shared/http/route';
import { DAY_SECONDS, type RateRule } from '../../shared/rate-limits';
import { askToConnect, CONNECTION_MOVES, listConnections, moveConnection } from './connections.service';

const CONNECTION_REQUESTS: RateRule = {
  name: 'connection-requests',
  most: CONNECTION_LIMITS.requestsPerDay,
  seconds: DAY_SECONDS,
  message: `You can ask to connect ${CONNECTION_LIMITS.requestsPerDay} times a day. Try again tomorrow.`,
};

export const connectionRoutes: Route[] = [
  route('GET /connections', { access: 'active', query: connectionsQuery }, ({ ctx, viewer, query }) =>
    listConnections(ctx, viewer.id, query),
  ),
  route(
    'POST /connections',
    { access: 'member', body: newConnectionBody, rate: CONNECTION_REQUESTS },
    ({ ctx, viewer, body }) => askToConnect(ctx, viewer.id, body),
  ),
  ...Object.entries(CONNECTION_MOVES).map(([verb, move]) =>
    route(
      `POST /connections/:id/${verb}`,
      { access: verb === 'accept' ? 'member' : 'active' },
      ({ ctx, viewer, params }) => moveConnection(ctx, viewer.id, params.id, move),
    ),
  ),
];
