import { sql, type Insertable } from 'kysely';

import { PAGE_SIZE } from '../../../../contract/limits';
import type { NewTicketBody, Ticket, TicketReply, TicketStatus, TicketThread } from '../../../../contract/support';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';
import type { InstantAndId } from '../../shared/paging';

const TICKET_COLUMNS = ['id', 'subject', 'body', 'status', 'created_at', 'updated_at'] as const;

/** For the table `support_tickets`, under that name. */
export const ticketReplies = sql<TicketReply[]>`(
  select coalesce(json_agg(json_build_object(
    'id', reply.id, 'from_staff', reply.from_staff, 'body', reply.body, 'created_at', reply.created_at) order by reply.seq), '[]')
  from ticket_replies reply where reply.ticket_id = support_tickets.id)`;

export function insertTicket(db: Database, ticket: Insertable<Tables['support_tickets']>): Promise<Ticket> {
  return db.insertInto('support_tickets').values(ticket).returning(TICKET_COLUMNS).executeTakeFirstOrThrow();
}

export function findOpenTwin(
  db: Database,
  user_id: string,
  { subject, body }: NewTicketBody,
): Promise<Ticket | undefined> {
  const tickets = db.selectFrom('support_tickets').select(TICKET_COLUMNS);
  return tickets.where((where) => where.and({ user_id, subject, body, status: 'open' })).executeTakeFirst();
}

export function findOwnTickets(db: Database, userId: string, after?: InstantAndId): Promise<Ticket[]> {
  const own = db.selectFrom('support_tickets').select(TICKET_COLUMNS).where('user_id', '=', userId);
  return (after ? own.where(sql<boolean>`(updated_at, id) < (${after[0]}, ${after[1]})`) : own)
    .orderBy('updated_at', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
}

export function findOwnThread(db: Database, userId: string, ticketId: string): Promise<TicketThread | undefined> {
  return db
    .selectFrom('support_tickets')
    .select([...TICKET_COLUMNS, ticketReplies.as('replies')])
    .where('id', '=', ticketId)
    .where('user_id', '=', userId)
    .executeTakeFirst();
}

/** Gives the ticket's member, or undefined when there is no such ticket. */
export async function setTicketStatus(
  db: Database,
  ticketId: string,
  status: TicketStatus,
  now: Date,
): Promise<string | undefined> {
  const ticket = await db
    .updateTable('support_tickets')
    .set({ status, updated_at: now })
    .where('id', '=', ticketId)
    .returning('user_id')
    .executeTakeFirst();
  return ticket?.user_id;
}

export async function markUrgent(db: Database, ticketId: string): Promise<void> {
  await db.updateTable('support_tickets').set({ urgent: true }).where('id', '=', ticketId).execute();
}

export async function insertReply(db: Database, reply: Insertable<Tables['ticket_replies']>): Promise<void> {
  await db.insertInto('ticket_replies').values(reply).execute();
}
