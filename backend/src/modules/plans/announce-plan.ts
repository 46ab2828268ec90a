import type { Context } from '../../shared/context';
import { tellOfCommunityPlan } from '../communities/community-notices';
import { tellOfNewVenue, tellOfProposal } from './plan-notices';
import { findUnannouncedPlan } from './plan-notices.queries';
import { lockPlan } from './plans.queries';

/** Tells a plan's partner or community of it, once, and not while its text is held: they couldn't open it. */
export async function announcePlan(ctx: Context, planId: string): Promise<void> {
  const plan = await findUnannouncedPlan(ctx.db, planId, ctx.now());
  if (plan?.partner_id) await tellOfProposal(ctx, plan, plan.partner_id);
  if (plan?.community_id) await tellOfCommunityPlan(ctx, plan.community_id, plan);
}

export async function announceApprovedText(
  ctx: Context,
  plan: { id: string; host_id: string },
  field: string,
): Promise<void> {
  await announcePlan(ctx, plan.id);
  const { status, ends_at } = (await lockPlan(ctx.db, plan.host_id, plan.id))!;
  if (field === 'place_name' && status !== 'cancelled' && new Date(ends_at) > ctx.now())
    await tellOfNewVenue(ctx, plan);
}
