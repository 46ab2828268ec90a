import type { ReportedItem } from '../../../../contract/staff';
import { transact, type Context } from '../../shared/context';
import { conflict, type Refusal } from '../../shared/refusal';
import { decidePhoto } from '../photos/review.service';
import { closeReports } from '../reports/reports.service';
import { decideHeldText } from '../screening/review.service';
import { answerTicket, closeTicket } from '../support/support.service';
import { decideSelfie } from '../verification/verification.service';
import { insertLogEntry, lockForStaff, type NewLogEntry } from './log.queries';
import { countRepliesLocking, findWaitingItem } from './queues.queries';

/** Deciding what waits in a queue. */

export type Outcome = Omit<NewLogEntry, 'staffId'>;

const REVIEWS = {
  texts: { type: 'text', decide: decideHeldText },
  photos: { type: 'photo', decide: decidePhoto },
  selfies: { type: 'selfie', decide: decideSelfie },
} as const;
export type ReviewedQueue = keyof typeof REVIEWS;

function alreadyDecided(): Refusal {
  return conflict('already_decided', 'This is no longer waiting. Someone else decided it, or it was withdrawn.');
}

function checkSeen(seen: number | undefined, count: number): void {
  if (seen === undefined || seen === count) return;
  throw conflict('changed', 'More has come in since you opened this. Read it, then decide.');
}

/** An operator who is the only moderator has nobody else to ask. */
function checkImpartial(ctx: Context, staffId: string, memberId: string | null): void {
  if (memberId !== staffId || ctx.settings.staffEmails.length === 1) return;
  throw conflict('own_account', 'This is about you, so another moderator has to decide it.');
}

/** Every staff action goes through here: one moderator at a time for `id`, and logged in the same transaction. */
export function actAsStaff(
  ctx: Context,
  staffId: string,
  id: string,
  act: (ctx: Context) => Promise<Outcome>,
): Promise<void> {
  return transact(ctx, async (ctx) => {
    await lockForStaff(ctx.db, id);
    const outcome = await act(ctx);
    checkImpartial(ctx, staffId, outcome.memberId);
    await insertLogEntry(ctx.db, { staffId, ...outcome }, ctx.now());
  });
}

export function reviewItem(
  ctx: Context,
  staffId: string,
  queue: ReviewedQueue,
  id: string,
  action: 'approve' | 'reject',
): Promise<void> {
  const { type, decide } = REVIEWS[queue];
  return actAsStaff(ctx, staffId, id, async (ctx) => {
    const item = await findWaitingItem(ctx.db, queue, id);
    if (!item || (await decide(ctx, id, action === 'approve')) === false) throw alreadyDecided();
    return { action, target: { type, id }, memberId: item.member_id };
  });
}

export function settleReports(
  ctx: Context,
  staffId: string,
  id: string,
  action: 'hide' | 'dismiss',
  seen?: number,
): Promise<void> {
  return actAsStaff(ctx, staffId, id, async (ctx) => {
    const item = await findWaitingItem<Pick<ReportedItem, 'target_type'>>(ctx.db, 'reports', id);
    if (!item) throw alreadyDecided();
    const target = { type: item.target_type, id };
    checkSeen(seen, await closeReports(ctx, target, action === 'hide' ? 'actioned' : 'dismissed'));
    return { action, target, memberId: item.member_id };
  });
}

/** Answers the ticket with `body`, or without one closes it. */
export function settleTicket(
  ctx: Context,
  staffId: string,
  id: string,
  { body, seen }: { body?: string; seen?: number },
): Promise<void> {
  return actAsStaff(ctx, staffId, id, async (ctx) => {
    const replies = await countRepliesLocking(ctx.db, id);
    const item = await findWaitingItem(ctx.db, 'tickets', id);
    if (!item) throw alreadyDecided();
    checkSeen(seen, replies);
    await (body ? answerTicket(ctx, id, staffId, body) : closeTicket(ctx, id));
    return { action: body ? 'answer' : 'close', target: { type: 'ticket', id }, memberId: item.member_id };
  });
}
