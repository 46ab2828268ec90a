import { PAGE_SIZE } from '../../../../contract/limits';
import type { NewPlanBody, PlanDetail, PlanSummary } from '../../../../contract/plans';
import { transact, type Context } from '../../shared/context';
import { instantAndId, pageOf, readCursor, type Listing } from '../../shared/paging';
import { conflict, invalid, notAllowed } from '../../shared/refusal';
import { tellOfProposalAnswer } from '../plans/plan-notices';
import { checkTakesGuests } from '../plans/plan-rules';
import { changePlanRow } from '../plans/plans.queries';
import { lockVisiblePlan, publishPlan, showPlan } from '../plans/plans.service';
import { insertRequest } from '../plans/requests.queries';
import { applyRequestStatus } from '../plans/requests.service';
import { queueReadingsFor } from '../readings/writing.service';
import { findPlansForTwo, findTogether } from './together.queries';
import { checkStatus, lockOwnTogether, ownTogether } from './together.service';

export async function listPlansForTwo(
  ctx: Context,
  viewerId: string,
  id: string,
  cursor?: string,
): Promise<Listing<PlanSummary>> {
  const plans = await findPlansForTwo(
    ctx.db,
    viewerId,
    await ownTogether(ctx, viewerId, id),
    ctx.now(),
    readCursor(cursor, instantAndId),
  );
  return pageOf(plans, PAGE_SIZE, (plan) => [plan.starts_at, plan.id]);
}

export function proposePlan(ctx: Context, hostId: string, id: string, body: NewPlanBody): Promise<PlanDetail> {
  if (body.kind !== 'one_to_one') throw invalid('kind', 'A plan for two is one-to-one.');
  return transact(ctx, async (ctx) => {
    const together = await lockOwnTogether(ctx, hostId, id);
    checkStatus(together, ['active']);
    return publishPlan(ctx, hostId, body, together.partner.id);
  });
}

export async function answerProposal(
  ctx: Context,
  partnerId: string,
  planId: string,
  accept: boolean,
): Promise<PlanDetail> {
  await transact(ctx, async (ctx) => {
    const plan = await lockVisiblePlan(ctx, partnerId, planId);
    if (plan.partner_id !== partnerId)
      throw notAllowed('partner_only', 'Only the partner that it was proposed to can answer.');
    if (plan.status === (accept ? 'full' : 'cancelled')) return;
    checkTakesGuests(plan, ctx.now());
    const together = await findTogether(ctx.db, partnerId);
    if (together) checkStatus(together, ['active']);

    if (accept) {
      const request = await insertRequest(ctx.db, planId, partnerId, null);
      if (!request) throw conflict('already_answered', 'You have already answered this plan.');
      await applyRequestStatus(ctx, plan, { ...request, plan_id: planId, user_id: partnerId }, 'confirmed');
      await queueReadingsFor(ctx, plan, partnerId);
    } else await changePlanRow(ctx.db, planId, { status: 'cancelled' });
    await tellOfProposalAnswer(ctx, plan, partnerId, accept);
  });
  return showPlan(ctx, partnerId, planId);
}
