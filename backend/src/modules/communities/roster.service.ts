import type { RosterEntry, RosterMove } from '../../../../contract/communities';
import type { CommunityRole, MembershipStatus } from '../../../../contract/communities-limits';
import { PAGE_SIZE } from '../../../../contract/limits';
import type { Moderation } from '../../database/tables/columns';
import { transact, type Context } from '../../shared/context';
import { instantAndId, pageOf, readCursor, type Listing } from '../../shared/paging';
import { conflict, missing, notAllowed, Refusal } from '../../shared/refusal';
import { showCommunity } from './communities.service';
import { checkIsAdmin, checkIsMember, lockAsAdmin } from './community-access';
import { tellOfMembership } from './community-notices';
import {
  deleteMembership,
  findIdByUsername,
  findMembership,
  findRoster,
  setRole,
  type MembershipRow,
} from './memberships.queries';
import { admit, setStatus, showOut } from './memberships.service';

interface Move {
  from: MembershipStatus;
  apply(ctx: Context, membership: MembershipRow): Promise<void>;
}

function forget(ctx: Context, { community_id, user_id }: MembershipRow): Promise<void> {
  return deleteMembership(ctx.db, community_id, user_id);
}

async function approve(ctx: Context, membership: MembershipRow): Promise<void> {
  await admit(ctx, membership);
  await tellOfMembership(ctx, membership.community_id, 'approved', [membership.user_id]);
}

async function remove(ctx: Context, membership: MembershipRow): Promise<void> {
  await showOut(ctx, membership, 'removed');
  await setStatus(ctx, membership, 'removed');
  await tellOfMembership(ctx, membership.community_id, 'removed', [membership.user_id]);
}

async function changeRole(ctx: Context, membership: MembershipRow, role: CommunityRole): Promise<void> {
  if (membership.role === role) return;
  await setRole(ctx.db, membership.community_id, membership.user_id, role);
  await tellOfMembership(ctx, membership.community_id, role === 'admin' ? 'promoted' : 'demoted', [membership.user_id]);
}

export const ROSTER_MOVES: Record<RosterMove, Move> = {
  approve: { from: 'requested', apply: approve },
  decline: { from: 'requested', apply: forget },
  uninvite: { from: 'invited', apply: forget },
  promote: { from: 'active', apply: (ctx, membership) => changeRole(ctx, membership, 'admin') },
  demote: { from: 'active', apply: (ctx, membership) => changeRole(ctx, membership, 'member') },
  remove: { from: 'active', apply: remove },
  lift: { from: 'removed', apply: forget },
};

const AS_IT_STANDS: Record<MembershipStatus, string> = {
  requested: 'This person is still waiting for an answer.',
  invited: 'This person has not accepted their invitation yet.',
  active: 'This person is already a member.',
  removed: 'This person was removed. An admin has to lift that first.',
};

function checkTakesMembers(moderation: Moderation): void {
  if (moderation !== 'ok')
    throw conflict('under_review', "This community is under review, so it can't take members yet.");
}

export function moveMembership(
  ctx: Context,
  adminId: string,
  communityId: string,
  memberId: string,
  move: Move,
): Promise<void> {
  return transact(ctx, async (ctx) => {
    const { owner_id, moderation } = await lockAsAdmin(ctx, adminId, communityId);
    if (move === ROSTER_MOVES.approve) checkTakesMembers(moderation);
    const membership = await findMembership(ctx.db, adminId, communityId, memberId);
    if (!membership) throw missing('member');
    if (membership.status !== move.from) throw conflict('membership_moved', AS_IT_STANDS[membership.status]);
    if (membership.role === 'admin' && move !== ROSTER_MOVES.promote) {
      if (membership.user_id === owner_id) throw notAllowed('is_owner', 'The owner stays an admin until they leave.');
      if (adminId !== owner_id) throw notAllowed('owner_only', 'Only the owner can do this to an admin.');
    }
    await move.apply(ctx, membership);
  });
}

/** Someone who has already asked to join is let in at once. */
export function inviteByUsername(
  ctx: Context,
  adminId: string,
  communityId: string,
  username: string,
): Promise<{ status: MembershipStatus }> {
  return transact(ctx, async (ctx) => {
    checkTakesMembers((await lockAsAdmin(ctx, adminId, communityId)).moderation);
    const memberId = await findIdByUsername(ctx.db, adminId, username);
    const unknown = 'Nobody has that username. Check its spelling.';
    if (!memberId) throw new Refusal(404, 'not_found', unknown, { username: unknown });

    const known = await findMembership(ctx.db, adminId, communityId, memberId);
    if (known?.status === 'requested') {
      await approve(ctx, known);
      return { status: 'active' };
    }
    if (!known) {
      await setStatus(ctx, { community_id: communityId, user_id: memberId }, 'invited');
      await tellOfMembership(ctx, communityId, 'invited', [memberId], adminId);
    } else if (known.status !== 'invited') throw conflict('membership_moved', AS_IT_STANDS[known.status], 'username');
    return { status: 'invited' };
  });
}

/** Members see each other. Only admins see who has asked, been invited or been removed. */
export async function listRoster(
  ctx: Context,
  viewerId: string,
  communityId: string,
  { status, cursor }: { status: MembershipStatus; cursor?: string },
): Promise<Listing<RosterEntry>> {
  const { membership } = await showCommunity(ctx, viewerId, communityId);
  (status === 'active' ? checkIsMember : checkIsAdmin)(membership);
  const roster = await findRoster(ctx.db, viewerId, communityId, status, readCursor(cursor, instantAndId));
  return pageOf(roster, PAGE_SIZE, (entry) => [entry.since, entry.id]);
}
