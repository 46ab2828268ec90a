import type { BlockOverlap } from '../../../../contract/blocks';
import type { Context } from '../../shared/context';
import { Listing } from '../../shared/paging';
import { COMMUNITY, notify, PLAN, type NoticeDraft } from '../notices/notify';
import { findOverlapsOf, findOverlapsOnJoining, type OverlapRow } from './overlaps.queries';

const NOTICE_OF: Record<BlockOverlap['type'], (id: string) => Omit<NoticeDraft, 'to'>> = {
  plan: (id) => ({
    kind: { name: 'block_overlap', topic: 'plans', mailSubject: 'Something to know about one of your plans' },
    planId: id,
    link: `/plans/${id}`,
    text: `Someone you blocked is also going to ${PLAN}.`,
  }),
  community: (id) => ({
    kind: { name: 'block_overlap', topic: 'communities' },
    communityId: id,
    link: `/communities/${id}`,
    text: `Someone you blocked is also in ${COMMUNITY}.`,
  }),
};

async function tellBlockers(ctx: Context, overlaps: OverlapRow[]): Promise<void> {
  for (const { blocker_id, type, id } of overlaps) await notify(ctx, { to: [blocker_id], ...NOTICE_OF[type](id) });
}

export async function tellOfSharedGroups(ctx: Context, blockerId: string, blockedId: string): Promise<void> {
  await tellBlockers(ctx, await findOverlapsOf(ctx.db, ctx.now(), blockerId, blockedId));
}

/** The newcomer may be on either side of a block. Only the blocker is told. */
export async function tellOfNewOverlap(ctx: Context, chatId: string, newcomerId: string): Promise<void> {
  await tellBlockers(ctx, await findOverlapsOnJoining(ctx.db, ctx.now(), chatId, newcomerId));
}

export async function listOverlaps(ctx: Context, blockerId: string): Promise<Listing<BlockOverlap>> {
  const overlaps = await findOverlapsOf(ctx.db, ctx.now(), blockerId);
  return new Listing(overlaps.map(({ type, id }) => ({ type, id })));
}
