import type { CommunityRole, MembershipStatus } from '../../../../contract/communities-limits';
import { transact, type Context } from '../../shared/context';
import { missing, notAllowed } from '../../shared/refusal';
import { addToChat, closeChat, removeFromChat } from '../chat/membership.service';
import { tellOfLeaving, tellOfRemoval } from '../plans/plan-notices';
import { cancelPlan } from '../plans/plans.service';
import { applyRequestStatus } from '../plans/requests.service';
import { changeCommunityRow, deleteCommunityRow, lockCommunity } from './communities.queries';
import { lockVisibleCommunity } from './community-access';
import { tellOfMembership } from './community-notices';
import { findLiveRequests, lockUpcomingPlans } from './community-plans.queries';
import {
  changeMemberCount,
  deleteMembership,
  findActiveIds,
  findCommunityIdsOf,
  findHeir,
  findMembership,
  promoteIfNoAdminCanAct,
  saveMembership,
  setRole,
} from './memberships.queries';

/** A member's place in a community, which the caller has locked. */
export interface Place {
  community_id: string;
  user_id: string;
}

export function setStatus(
  ctx: Context,
  { community_id, user_id }: Place,
  status: MembershipStatus,
  role: CommunityRole = 'member',
): Promise<void> {
  return saveMembership(ctx.db, { community_id, user_id, status, role, since: ctx.now().toISOString() });
}

export async function admit(ctx: Context, place: Place, role?: CommunityRole): Promise<void> {
  await setStatus(ctx, place, 'active', role);
  await changeMemberCount(ctx.db, place.community_id, 1);
  await addToChat(ctx, { type: 'community', id: place.community_id }, place.user_id);
}

/** Takes back all that came with being an active member. Plans that they host there are cancelled. */
export async function showOut(
  ctx: Context,
  { community_id, user_id }: Place,
  as: 'withdrawn' | 'removed',
): Promise<void> {
  // Every plan is locked before the requests are read, so a request made at this moment can't slip through.
  const plans = await lockUpcomingPlans(ctx.db, community_id, ctx.now());
  const requests = await findLiveRequests(
    ctx.db,
    user_id,
    plans.map(({ id }) => id),
  );
  for (const plan of plans) {
    if (plan.host_id === user_id) await cancelPlan(ctx, user_id, plan.id);
    const request = requests.find(({ plan_id }) => plan_id === plan.id);
    if (request) await applyRequestStatus(ctx, plan, request, as);
    if (request?.status !== 'confirmed') continue;
    await tellOfLeaving(ctx, plan);
    if (as === 'removed') await tellOfRemoval(ctx, plan, user_id);
  }
  await changeMemberCount(ctx.db, community_id, -1);
  await removeFromChat(ctx, { type: 'community', id: community_id }, user_id);
}

export function joinCommunity(ctx: Context, memberId: string, communityId: string): Promise<void> {
  return transact(ctx, async (ctx) => {
    const { community, own } = await lockVisibleCommunity(ctx, memberId, communityId);
    const place = { community_id: communityId, user_id: memberId };
    if (own?.status === 'active') return;
    if (own?.status === 'removed') throw notAllowed('removed', 'An admin removed you from this community.');
    if (own?.status === 'invited' || community.join_mode === 'open') return admit(ctx, place);
    if (own) return;
    if (community.join_mode === 'invite') throw notAllowed('invite_only', 'This community is invite only.');

    await setStatus(ctx, place, 'requested');
    await tellOfMembership(ctx, communityId, 'requested', await findActiveIds(ctx.db, communityId, 'admin'), memberId);
  });
}

async function handOverOrClose(ctx: Context, communityId: string): Promise<void> {
  const heirId = await findHeir(ctx.db, communityId);
  if (!heirId) {
    await closeChat(ctx, { type: 'community', id: communityId });
    return deleteCommunityRow(ctx.db, communityId);
  }
  await setRole(ctx.db, communityId, heirId, 'admin');
  await changeCommunityRow(ctx.db, communityId, { owner_id: heirId, client_id: null });
  await tellOfMembership(ctx, communityId, 'inherited', [heirId]);
}

/** False when there is no such community to the member's eyes. */
async function stepOut(ctx: Context, memberId: string, communityId: string): Promise<boolean> {
  const community = await lockCommunity(ctx.db, memberId, communityId);
  const own = community && (await findMembership(ctx.db, memberId, communityId));
  // A removal stays, or leaving would be a way to lift it.
  if (own && own.status !== 'removed') {
    if (own.status === 'active') await showOut(ctx, own, 'withdrawn');
    await deleteMembership(ctx.db, communityId, memberId);
    if (community.owner_id === memberId) await handOverOrClose(ctx, communityId);
  }
  return !!community?.visible;
}

/** Also cancels a request and declines an invitation. */
export async function leaveCommunity(ctx: Context, memberId: string, communityId: string): Promise<void> {
  if (!(await transact(ctx, (ctx) => stepOut(ctx, memberId, communityId)))) throw missing('community');
}

/** For an account that is being deleted. Each community that it owns is handed over, or closed if nobody is left. */
export function leaveAllCommunities(ctx: Context, memberId: string): Promise<void> {
  return transact(ctx, async (ctx) => {
    for (const communityId of await findCommunityIdsOf(ctx.db, memberId)) await stepOut(ctx, memberId, communityId);
  });
}

/** For a member who has just been suspended. They keep their communities, but each needs an admin who can act. */
export async function appointDeputies(ctx: Context, memberId: string): Promise<void> {
  for (const communityId of await findCommunityIdsOf(ctx.db, memberId)) {
    await lockCommunity(ctx.db, memberId, communityId);
    const deputyId = await promoteIfNoAdminCanAct(ctx.db, communityId);
    if (deputyId) await tellOfMembership(ctx, communityId, 'promoted', [deputyId]);
  }
}
