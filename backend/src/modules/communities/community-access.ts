import type { Context } from '../../shared/context';
import { missing, notAllowed } from '../../shared/refusal';
import { lockCommunity, type CommunityRow } from './communities.queries';
import { findMembership, type MembershipRow } from './memberships.queries';

type Standing = Pick<MembershipRow, 'status' | 'role'> | null | undefined;

export function checkIsMember(own: Standing): void {
  if (own?.status !== 'active') throw notAllowed('members_only', 'This is only for members of the community.');
}

export function checkIsAdmin(own: Standing): void {
  if (own?.role !== 'admin') throw notAllowed('admin_only', 'Only an admin of the community can do this.');
}

export async function lockVisibleCommunity(
  ctx: Context,
  viewerId: string,
  communityId: string,
): Promise<{ community: CommunityRow; own: MembershipRow | undefined }> {
  const community = await lockCommunity(ctx.db, viewerId, communityId);
  if (!community?.visible) throw missing('community');
  // A statement of its own, so that it sees what happened while we waited for the lock.
  return { community, own: await findMembership(ctx.db, viewerId, communityId) };
}

export async function lockAsAdmin(ctx: Context, adminId: string, communityId: string): Promise<CommunityRow> {
  const { community, own } = await lockVisibleCommunity(ctx, adminId, communityId);
  checkIsAdmin(own);
  return community;
}
