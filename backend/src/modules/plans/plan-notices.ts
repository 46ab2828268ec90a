import type { RequestStatus } from '../../../../contract/plans';
import type { Context } from '../../shared/context';
import { ACTOR, notify, PLAN, type NoticeDraft, type NoticeKind } from '../notices/notify';
import type { PlanRow } from './plans.queries';
import { findGuestsToTell } from './plan-notices.queries';

type HostedPlan = Pick<PlanRow, 'id' | 'host_id'>;

const KINDS = {
  proposed: { name: 'plan_proposed', topic: 'plans' },
  requested: { name: 'plan_requested', topic: 'plans' },
  confirmed: { name: 'plan_confirmed', topic: 'plans', mailSubject: 'You are confirmed for a plan' },
  declined: { name: 'plan_declined', topic: 'plans' },
  removed: { name: 'plan_removed', topic: 'plans', mailSubject: 'One of your plans is off' },
  left: { name: 'plan_left', topic: 'plans', mailSubject: 'A guest has left your plan' },
  changed: { name: 'plan_changed', topic: 'plans', mailSubject: 'One of your plans has changed' },
  cancelled: { name: 'plan_cancelled', topic: 'plans', mailSubject: 'One of your plans was cancelled' },
} satisfies Record<string, NoticeKind>;

function tell(ctx: Context, plan: HostedPlan, draft: Omit<NoticeDraft, 'planId' | 'link'>): Promise<void> {
  return notify(ctx, { ...draft, planId: plan.id, link: `/plans/${plan.id}` });
}

export function tellOfRequest(ctx: Context, plan: HostedPlan, guestId: string): Promise<void> {
  const text = `${ACTOR} asked to join ${PLAN}.`;
  return tell(ctx, plan, { to: [plan.host_id], kind: KINDS.requested, actorId: guestId, text });
}

/** Names nobody and gives no reason, so it reads the same after a removal and after a block. */
export function tellOfRemoval(ctx: Context, plan: HostedPlan, guestId: string): Promise<void> {
  return tell(ctx, plan, { to: [guestId], kind: KINDS.removed, text: `You are no longer going to ${PLAN}.` });
}

/** Leave the guest out after a block or a deletion: the host is then told without a name. */
export function tellOfLeaving(ctx: Context, plan: HostedPlan, guestId?: string): Promise<void> {
  const text = `${guestId ? ACTOR : 'A guest'} is no longer coming to ${PLAN}.`;
  return tell(ctx, plan, { to: [plan.host_id], kind: KINDS.left, actorId: guestId, text });
}

/** Takes the request as it was before the move. One that is withdrawn while still waiting is no news. */
export async function tellOfMove(
  ctx: Context,
  plan: HostedPlan,
  request: { user_id: string; status: RequestStatus },
  status: RequestStatus,
): Promise<void> {
  const answer = (kind: NoticeKind, text: string): Promise<void> =>
    tell(ctx, plan, { to: [request.user_id], kind, actorId: plan.host_id, text });

  if (status === 'confirmed') await answer(KINDS.confirmed, `${ACTOR} confirmed you for ${PLAN}.`);
  else if (status === 'declined') await answer(KINDS.declined, `${ACTOR} can't take your request for ${PLAN}.`);
  else if (status === 'removed') await tellOfRemoval(ctx, plan, request.user_id);
  else if (request.status === 'confirmed') await tellOfLeaving(ctx, plan, request.user_id);
}

const FACTS = { time: ['starts_at', 'ends_at'], place: ['place_id', 'place_name', 'lat', 'lng'] } as const;

/** Says that the time or the place changed, and never to what. With no actor, it comes while the host is under review too. */
async function tellOfChanged(ctx: Context, plan: HostedPlan, facts: (keyof typeof FACTS)[]): Promise<void> {
  const to = await findGuestsToTell(ctx.db, plan, ['confirmed']);
  await tell(ctx, plan, { to, kind: KINDS.changed, text: `The host changed the ${facts.join(' and ')} of ${PLAN}.` });
}

export async function tellOfChange(ctx: Context, before: PlanRow, after: PlanRow): Promise<void> {
  const changed = (['time', 'place'] as const).filter((fact) => FACTS[fact].some((key) => before[key] !== after[key]));
  if (changed.length > 0) await tellOfChanged(ctx, after, changed);
}

export function tellOfNewVenue(ctx: Context, plan: HostedPlan): Promise<void> {
  return tellOfChanged(ctx, plan, ['place']);
}

/** Has no actor, so it reaches the guests of a host who was just suspended or deleted. */
export async function tellOfCancellation(ctx: Context, plan: HostedPlan): Promise<void> {
  const to = await findGuestsToTell(ctx.db, plan, ['requested', 'confirmed']);
  await tell(ctx, plan, { to, kind: KINDS.cancelled, text: `Cancelled: ${PLAN} won't go ahead.` });
}

export function tellOfProposal(ctx: Context, plan: HostedPlan, partnerId: string): Promise<void> {
  const text = `${ACTOR} proposed ${PLAN} for the two of you.`;
  return tell(ctx, plan, { to: [partnerId], kind: KINDS.proposed, actorId: plan.host_id, text });
}

export function tellOfProposalAnswer(
  ctx: Context,
  plan: HostedPlan,
  partnerId: string,
  accepted: boolean,
): Promise<void> {
  const text = accepted ? `${ACTOR} accepted ${PLAN}.` : `${ACTOR} can't make ${PLAN}.`;
  return tell(ctx, plan, {
    to: [plan.host_id],
    kind: accepted ? KINDS.confirmed : KINDS.declined,
    actorId: partnerId,
    text,
  });
}
