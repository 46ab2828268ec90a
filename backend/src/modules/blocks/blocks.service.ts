import type { BlockedMember } from '../../../../contract/blocks';
import { PAGE_SIZE } from '../../../../contract/limits';
import { transact, type Context } from '../../shared/context';
import { instantAndId, pageOf, readCursor, type Listing } from '../../shared/paging';
import { missing, notAllowed } from '../../shared/refusal';
import { endConnectionBetween } from '../connections/connections.service';
import { tellOfLeaving, tellOfRemoval } from '../plans/plan-notices';
import { lockPlan } from '../plans/plans.queries';
import { findRequest } from '../plans/requests.queries';
import { applyRequestStatus } from '../plans/requests.service';
import {
  deleteBlock,
  deleteCommunityBlock,
  findBlocks,
  findRequestsBetween,
  insertBlock,
  knowsOfMember,
} from './blocks.queries';
import { tellOfSharedGroups } from './overlaps.service';
import { outdateViews } from './view-stamps.service';

type Consequence = (ctx: Context, blockerId: string, blockedId: string) => Promise<void>;

/** Each request ends as if the blocker had ended it in the ordinary way. */
async function leaveEachOthersPlans(ctx: Context, blockerId: string, blockedId: string): Promise<void> {
  for (const { id, plan_id } of await findRequestsBetween(ctx.db, blockerId, blockedId, ctx.now())) {
    const plan = await lockPlan(ctx.db, blockerId, plan_id);
    const request = await findRequest(ctx.db, blockerId, id);
    if (!plan || !request || !['requested', 'confirmed'].includes(request.status)) continue;

    const wasGoing = request.status === 'confirmed';
    const hostsAnswer = wasGoing ? 'removed' : 'declined';
    await applyRequestStatus(ctx, plan, request, plan.host_id === blockerId ? hostsAnswer : 'withdrawn');
    if (!wasGoing) continue;
    await tellOfRemoval(ctx, plan, request.user_id);
    await tellOfLeaving(ctx, plan);
  }
}

/** What a new block changes, in order. Hiding is not here: every query asks database/visibility.ts. */
const CONSEQUENCES: Consequence[] = [
  endConnectionBetween,
  leaveEachOthersPlans,
  tellOfSharedGroups,
  (ctx, ...pair) => outdateViews(ctx, pair),
];

export function addBlock(ctx: Context, blockerId: string, blockedId: string): Promise<void> {
  if (blockerId === blockedId) throw notAllowed('own_profile', "You can't block yourself.");
  return transact(ctx, async (ctx) => {
    if (!(await knowsOfMember(ctx.db, blockerId, blockedId))) throw missing('member');
    if (!(await insertBlock(ctx.db, blockerId, blockedId, ctx.now()))) return;
    for (const follow of CONSEQUENCES) await follow(ctx, blockerId, blockedId);
  });
}

/** The two can see each other again. What the block ended stays ended. The id may be a community's. */
export function liftBlock(ctx: Context, blockerId: string, blockedId: string): Promise<void> {
  return transact(ctx, async (ctx) => {
    if (await deleteBlock(ctx.db, blockerId, blockedId)) await outdateViews(ctx, [blockerId, blockedId]);
    else if (await deleteCommunityBlock(ctx.db, blockerId, blockedId)) await outdateViews(ctx, [blockerId]);
  });
}

export async function listBlocks(ctx: Context, blockerId: string, cursor?: string): Promise<Listing<BlockedMember>> {
  const rows = await findBlocks(ctx.db, blockerId, readCursor(cursor, instantAndId));
  return pageOf(rows, PAGE_SIZE, ({ blocked_at, id }) => [blocked_at, id]);
}
