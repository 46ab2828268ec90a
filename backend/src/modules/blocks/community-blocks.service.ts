import { transact, type Context } from '../../shared/context';
import { conflict, missing } from '../../shared/refusal';
import { lockCommunity } from '../communities/communities.queries';
import { deleteMembership, findMembership } from '../communities/memberships.queries';
import { insertCommunityBlock, knowsOfCommunity } from './blocks.queries';
import { outdateViews } from './view-stamps.service';

/** Outsiders aren't told who runs a community, so they block the community itself: its page, plans and invitations. */
export function blockCommunity(ctx: Context, memberId: string, communityId: string): Promise<void> {
  return transact(ctx, async (ctx) => {
    const community = await lockCommunity(ctx.db, memberId, communityId);
    const own = await findMembership(ctx.db, memberId, communityId);
    if (own?.status === 'active') throw conflict('is_member', 'Leave this community before you block it.');
    if (!community || !(await knowsOfCommunity(ctx.db, memberId, communityId))) throw missing('community');

    // A removal stays, or blocking would be a way to lift it.
    if (own?.status !== 'removed') await deleteMembership(ctx.db, communityId, memberId);
    await insertCommunityBlock(ctx.db, {
      user_id: memberId,
      community_id: communityId,
      known_as: community.name,
      created_at: ctx.now(),
    });
    await outdateViews(ctx, [memberId]);
  });
}
