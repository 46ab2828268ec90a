import { PAGE_SIZE } from '../../../../contract/limits';
import type { NewTicketBody, Ticket, TicketThread } from '../../../../contract/support';
import { helpFor } from '../../astrology/drafts/danger';
import { transact, type Context } from '../../shared/context';
import { instantAndId, pageOf, readCursor, type Listing } from '../../shared/paging';
import { missing } from '../../shared/refusal';
import { lockAccount } from '../account/account.queries';
import { notify, type NoticeKind } from '../notices/notify';
import { findingsIn } from '../screening/rules/score';
import {
  findOpenTwin,
  findOwnThread,
  findOwnTickets,
  insertReply,
  insertTicket,
  markUrgent,
  setTicketStatus,
} from './support.queries';

const RESENT_WITHIN_MS = 5 * 60_000;

const ANSWERED: NoticeKind = { name: 'ticket_answered', topic: 'account', mailSubject: 'Support has answered you' };

/** A ticket is never held. Its words only move it up the queue. */
function soundsUrgent(text: string): boolean {
  return !!helpFor(text) || !!findingsIn(text)?.urgent;
}

/** The same words sent again after a time-out give the ticket that is already waiting. */
export function openTicket(ctx: Context, userId: string, ticket: NewTicketBody): Promise<Ticket> {
  return transact(ctx, async (ctx) => {
    await lockAccount(ctx.db, userId);
    const twin = await findOpenTwin(ctx.db, userId, ticket);
    const urgent = soundsUrgent(`${ticket.subject}. ${ticket.body}`);
    return (
      twin ?? insertTicket(ctx.db, { ...ticket, urgent, user_id: userId, created_at: ctx.now(), updated_at: ctx.now() })
    );
  });
}

export async function listOwnTickets(ctx: Context, userId: string, cursor?: string): Promise<Listing<Ticket>> {
  const tickets = await findOwnTickets(ctx.db, userId, readCursor(cursor, instantAndId));
  return pageOf(tickets, PAGE_SIZE, ({ updated_at, id }) => [updated_at, id]);
}

export async function showOwnTicket(ctx: Context, userId: string, ticketId: string): Promise<TicketThread> {
  const thread = await findOwnThread(ctx.db, userId, ticketId);
  if (!thread) throw missing('ticket');
  return thread;
}

/** Puts the ticket back in the staff's queue, even a closed one. */
export function followUpTicket(ctx: Context, userId: string, ticketId: string, body: string): Promise<TicketThread> {
  return transact(ctx, async (ctx) => {
    if ((await setTicketStatus(ctx.db, ticketId, 'open', ctx.now())) !== userId) throw missing('ticket');
    const thread = await showOwnTicket(ctx, userId, ticketId);
    const last = thread.replies.at(-1);
    const isResent = last?.body === body && ctx.now().getTime() - Date.parse(last.created_at) < RESENT_WITHIN_MS;
    if (isResent && !last.from_staff) return thread;
    if (soundsUrgent(body)) await markUrgent(ctx.db, ticketId);
    await insertReply(ctx.db, {
      ticket_id: ticketId,
      author_id: userId,
      from_staff: false,
      body,
      created_at: ctx.now(),
    });
    return showOwnTicket(ctx, userId, ticketId);
  });
}

export function answerTicket(ctx: Context, ticketId: string, staffId: string, body: string): Promise<void> {
  return transact(ctx, async (ctx) => {
    const memberId = await setTicketStatus(ctx.db, ticketId, 'answered', ctx.now());
    if (!memberId) throw missing('ticket');
    await insertReply(ctx.db, {
      ticket_id: ticketId,
      author_id: staffId,
      from_staff: true,
      body,
      created_at: ctx.now(),
    });
    await notify(ctx, {
      to: [memberId],
      kind: ANSWERED,
      link: `/support/${ticketId}`,
      text: 'Support answered your message.',
    });
  });
}

export async function closeTicket(ctx: Context, ticketId: string): Promise<void> {
  if (!(await setTicketStatus(ctx.db, ticketId, 'closed', ctx.now()))) throw missing('ticket');
}
