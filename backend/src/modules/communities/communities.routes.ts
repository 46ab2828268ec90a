import {
  communityChangeBody,
  invitationBody,
  newCommunityBody,
  ownCommunitiesQuery,
  rosterQuery,
  nearbyCommunitiesQuery,
} from '../../../../contract/communities';
import { pageQuery } from '../../../../contract/fields';
import { route, type Route } from '../../shared/http/route';
import { DAY_SECONDS, type RateRule } from '../../shared/rate-limits';
import { discoverCommunities } from '../discover/communities.service';
import {
  changeCommunity,
  foundCommunity,
  listCommunityPlans,
  listOwnCommunities,
  showCommunity,
} from './communities.service';
import { joinCommunity, leaveCommunity } from './memberships.service';
import { inviteByUsername, listRoster, moveMembership, ROSTER_MOVES } from './roster.service';

function daily(name: string, most: number, things: string): RateRule {
  return { name, most, seconds: DAY_SECONDS, message: `That is a lot of ${things} for one day. Try again tomorrow.` };
}

const NEW_COMMUNITIES = daily('new-communities', 30, 'new communities');
const CHANGES = daily('community-changes', 200, 'changes');
const JOINS = daily('community-joins', 100, 'joining');
const INVITATIONS = daily('community-invitations', 200, 'invitations');

export const communityRoutes: Route[] = [
  route('GET /discover/communities', { access: 'active', query: nearbyCommunitiesQuery }, ({ ctx, viewer, query }) =>
    discoverCommunities(ctx, viewer, query),
  ),
  route('GET /me/communities', { access: 'active', query: ownCommunitiesQuery }, ({ ctx, viewer, query }) =>
    listOwnCommunities(ctx, viewer.id, query),
  ),
  route(
    'POST /communities',
    { access: 'member', body: newCommunityBody, rate: NEW_COMMUNITIES },
    ({ ctx, viewer, body }) => foundCommunity(ctx, viewer.id, body),
  ),
  route('GET /communities/:id', { access: 'active' }, ({ ctx, viewer, params }) =>
    showCommunity(ctx, viewer.id, params.id),
  ),
  route(
    'PATCH /communities/:id',
    { access: 'member', body: communityChangeBody, rate: CHANGES },
    ({ ctx, viewer, params, body }) => changeCommunity(ctx, viewer.id, params.id, body),
  ),
  route('GET /communities/:id/plans', { access: 'active', query: pageQuery }, ({ ctx, viewer, params, query }) =>
    listCommunityPlans(ctx, viewer.id, params.id, query.cursor),
  ),
  route('GET /communities/:id/members', { access: 'active', query: rosterQuery }, ({ ctx, viewer, params, query }) =>
    listRoster(ctx, viewer.id, params.id, query),
  ),
  route('POST /communities/:id/join', { access: 'member', rate: JOINS }, async ({ ctx, viewer, params }) => {
    await joinCommunity(ctx, viewer.id, params.id);
    return showCommunity(ctx, viewer.id, params.id);
  }),
  route('POST /communities/:id/leave', { access: 'active' }, ({ ctx, viewer, params }) =>
    leaveCommunity(ctx, viewer.id, params.id),
  ),
  route(
    'POST /communities/:id/invitations',
    { access: 'member', body: invitationBody, rate: INVITATIONS },
    ({ ctx, viewer, params, body }) => inviteByUsername(ctx, viewer.id, params.id, body.username),
  ),
  ...Object.entries(ROSTER_MOVES).map(([verb, move]) =>
    route(`POST /communities/:id/members/:user_id/${verb}`, { access: 'member' }, ({ ctx, viewer, params }) =>
      moveMembership(ctx, viewer.id, params.id, params.user_id, move),
    ),
  ),
];
