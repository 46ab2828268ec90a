import type { RequestState, RequestStatus } from '../../../../contract/plans';
import { transact, type Context } from '../../shared/context';
import { conflict, missing, notAllowed } from '../../shared/refusal';
import { addToChat, hasFormerMembers, removeFromChat } from '../chat/membership.service';
import { checkIsMember } from '../communities/community-access';
import { findMembership } from '../communities/memberships.queries';
import { queueReadingsFor } from '../readings/writing.service';
import { checkNotUnderReview } from '../reports/under-review';
import { screenTexts } from '../screening/screening.service';
import { tellOfMove, tellOfRequest } from './plan-notices';
import { checkNotOver, checkTakesGuests, statusAfterChange } from './plan-rules';
import { changePlanRow, lockPlan, type PlanRow } from './plans.queries';
import { lockVisiblePlan } from './plans.service';
import { findRequest, insertRequest, setGuestOptIn, setRequestStatus, type RequestRow } from './requests.queries';

interface Move {
  by: 'host' | 'guest';
  from: RequestStatus[];
  to: RequestStatus;
}

export const REQUEST_MOVES = {
  confirm: { by: 'host', from: ['requested'], to: 'confirmed' },
  decline: { by: 'host', from: ['requested'], to: 'declined' },
  remove: { by: 'host', from: ['confirmed'], to: 'removed' },
  withdraw: { by: 'guest', from: ['requested', 'confirmed'], to: 'withdrawn' },
} satisfies Record<string, Move>;

const ALREADY: Record<RequestStatus, string> = {
  requested: 'This request is still waiting for an answer.',
  confirmed: 'This request is already confirmed.',
  declined: 'This request was declined.',
  withdrawn: 'This request was withdrawn.',
  removed: 'This guest was removed from the plan.',
};

export function askToJoin(
  ctx: Context,
  guestId: string,
  planId: string,
  message?: string | null,
): Promise<RequestState> {
  return transact(ctx, async (ctx) => {
    const plan = await lockPlan(ctx.db, guestId, planId);
    if (!plan) throw missing('plan');
    if (!plan.visible || plan.partner_id) throw notAllowed('cannot_join', "You can't join this plan.");
    if (plan.host_id === guestId) throw notAllowed('own_plan', "You can't ask to join your own plan.");
    if (plan.community_id) checkIsMember(await findMembership(ctx.db, guestId, plan.community_id));
    checkTakesGuests(plan, ctx.now());

    const request = await insertRequest(ctx.db, planId, guestId, message || null);
    if (!request) throw conflict('already_requested', 'You have already asked to join this plan.');
    if (message) await screenTexts(ctx, { type: 'request', id: request.id }, guestId, { message });
    await tellOfRequest(ctx, plan, guestId);
    return request;
  });
}

async function updatePlanChat(ctx: Context, plan: PlanRow, request: RequestRow, status: RequestStatus): Promise<void> {
  const chat = { type: 'plan', id: plan.id } as const;
  if (status === 'confirmed') {
    const replacesGuest = plan.kind === 'one_to_one' && (await hasFormerMembers(ctx, chat));
    await addToChat(ctx, chat, request.user_id, { withHistory: !replacesGuest });
  } else if (request.status === 'confirmed') await removeFromChat(ctx, chat, request.user_id);
}

/** Keeps the plan's count, status and chat in step with its requests. The plan must be locked. */
export async function applyRequestStatus(
  ctx: Context,
  plan: PlanRow,
  request: RequestRow,
  status: RequestStatus,
): Promise<void> {
  await setRequestStatus(ctx.db, request.id, status, ctx.now());
  const confirmed_count =
    plan.confirmed_count + Number(status === 'confirmed') - Number(request.status === 'confirmed');
  // Nobody else could take the partner's place in a plan for two.
  const isOff = plan.partner_id && request.status === 'confirmed';
  await changePlanRow(ctx.db, plan.id, {
    confirmed_count,
    status: isOff ? 'cancelled' : statusAfterChange({ ...plan, confirmed_count }, ctx.now()),
  });
  await updatePlanChat(ctx, plan, request, status);
}

export function moveRequest(ctx: Context, actorId: string, requestId: string, move: Move): Promise<RequestState> {
  return transact(ctx, async (ctx) => {
    const located = await findRequest(ctx.db, actorId, requestId);
    const plan = located && (await lockPlan(ctx.db, actorId, located.plan_id));
    // Read again under the lock: it may have moved while we waited.
    const request = plan && (await findRequest(ctx.db, actorId, requestId));
    if (!plan || !request) throw missing('request');
    if (actorId !== (move.by === 'host' ? plan.host_id : request.user_id)) {
      throw notAllowed(
        `${move.by}_only`,
        `Only ${move.by === 'host' ? 'the host' : 'the member who asked'} can do this.`,
      );
    }

    if (request.status === move.to) return { id: request.id, status: move.to };
    if (!move.from.includes(request.status)) throw conflict('request_moved', ALREADY[request.status]);
    checkNotOver(plan, ctx.now());
    if (move.to === 'confirmed') {
      if (plan.moderation !== 'ok')
        throw conflict('under_review', "This plan is under review, so it can't take guests yet.");
      await checkNotUnderReview(ctx, actorId);
      if (!request.guest_visible) throw conflict('guest_unavailable', 'This member is no longer available.');
      checkTakesGuests(plan, ctx.now());
    }

    await applyRequestStatus(ctx, plan, request, move.to);
    await tellOfMove(ctx, plan, request, move.to);
    if (move.to === 'confirmed') await queueReadingsFor(ctx, plan, request.user_id);
    return { id: request.id, status: move.to };
  });
}

export function setReadingOptIn(
  ctx: Context,
  memberId: string,
  planId: string,
  optIn: boolean,
): Promise<{ opt_in: boolean }> {
  return transact(ctx, async (ctx) => {
    const plan = await lockVisiblePlan(ctx, memberId, planId);
    if (plan.kind !== 'group') throw conflict('no_opt_in', 'Only group plans ask you to opt in to readings.');
    checkNotOver(plan, ctx.now());

    if (plan.host_id === memberId) await changePlanRow(ctx.db, planId, { host_reading_opt_in: optIn });
    else if (!(await setGuestOptIn(ctx.db, planId, memberId, optIn))) {
      throw notAllowed('not_going', 'You can opt in once the host has confirmed you.');
    }
    if (optIn) await queueReadingsFor(ctx, plan, memberId);
    return { opt_in: optIn };
  });
}
