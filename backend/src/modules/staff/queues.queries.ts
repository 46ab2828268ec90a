import { sql, type RawBuilder } from 'kysely';

import { PAGE_SIZE } from '../../../../contract/limits';
import type { QueueCounts, WaitingItem } from '../../../../contract/staff';
import { STAFF_LIMITS, STAFF_QUEUES, type QueueName } from '../../../../contract/staff-limits';
import type { Database } from '../../database/connection';
import { isReported } from '../photos/photos.queries';
import { ticketReplies } from '../support/support.queries';

type Fragment = RawBuilder<unknown>;
export type QueuePosition = [urgent: boolean, waitingSince: string, id: string];

interface Queue {
  /** Selects `id`, `urgent`, `waiting_since` and `member_id` of all that waits, and any cheap columns to show. */
  waiting: Fragment;
  /** Further columns, worked out only for the rows of a page, each of which is called `item`. */
  context: Fragment;
}

const nameOf = (userId: Fragment): Fragment => sql`(select display_name from profiles where user_id = ${userId})`;

const filedReports = sql`(
  select json_agg(filed) from (
    select id, reason, urgent, note, created_at, ${nameOf(sql`reporter_id`)} as reporter_name,
      snapshot || jsonb_build_object(
        'photo_ids', array(select photos.id from jsonb_array_elements_text(snapshot -> 'photo_ids') kept (id)
          join photos on photos.id = kept.id::uuid),
        'messages', array(
          select said || jsonb_build_object('sender_name', ${nameOf(sql`(said ->> 'sender_id')::uuid`)})
          from jsonb_array_elements(snapshot -> 'messages') said)) as snapshot
    from reports where target_id = item.id and status = 'open'
    order by urgent desc, created_at limit ${sql.lit(STAFF_LIMITS.reportsShown)}) filed)`;

const messagesBefore = sql`(
  select coalesce(json_agg(to_jsonb(said) - 'seq' order by seq), '[]') from (
    select earlier.id, earlier.seq, earlier.sender_id, earlier.body, earlier.created_at,
      ${nameOf(sql`earlier.sender_id`)} as sender_name
    from messages held join messages earlier on earlier.conversation_id = held.conversation_id and earlier.seq < held.seq
    where held.id = item.target_id order by earlier.seq desc limit ${sql.lit(STAFF_LIMITS.messagesBefore)}) said)`;

const QUEUES: Record<QueueName, Queue> = {
  reports: {
    waiting: sql`select target_id as id, bool_or(urgent) as urgent, min(created_at) as waiting_since,
        (array_agg(subject_id order by created_at desc))[1] as member_id, target_type, count(*)::int as report_count,
        sum(filings)::int as filings
      from reports where status = 'open' group by target_type, target_id`,
    context: sql`target_type, report_count, filings, ${filedReports} as reports, 'hidden' in (
      select moderation from users where id = item.id union all select moderation from messages where id = item.id
      union all select moderation from plans where id = item.id
      union all select moderation from communities where id = item.id) as hidden`,
  },
  texts: {
    waiting: sql`select id, urgent, created_at as waiting_since, author_id as member_id,
      target_type, target_id, field, text, rules from held_texts where status = 'waiting'`,
    context: sql`target_type, field, text, rules, ${messagesBefore} as messages`,
  },
  photos: {
    waiting: sql`select id, false as urgent, created_at as waiting_since, user_id as member_id, purpose, held_for
      from photos where moderation = 'pending' and held_for in ('doubtful', 'unscreened')`,
    context: sql`purpose, held_for`,
  },
  selfies: {
    waiting: sql`select id, false as urgent, created_at as waiting_since, user_id as member_id
      from photos where moderation = 'pending' and purpose = 'selfie'`,
    context: sql`to_json(array(select id from photos where user_id = item.member_id and purpose = 'profile'
      and moderation <> 'rejected' order by position)) as profile_photo_ids`,
  },
  tickets: {
    waiting: sql`select id, urgent, updated_at as waiting_since, user_id as member_id, subject, body
      from support_tickets where status = 'open'`,
    context: sql`subject, body, (select ${ticketReplies} from support_tickets where id = item.id) as replies`,
  },
};

function standingOn(now: Date): Fragment {
  return sql`(select to_json(standing) from (
    select users.id, display_name, username, users.created_at as joined_at, status, suspension_reason, verification,
      extract(year from age(${now.toISOString().slice(0, 10)}::date, birth_date))::int as age,
      (select count(*) from reports where subject_id = users.id and reports.status = 'open') as open_reports,
      (select coalesce(json_agg(earlier), '[]') from (
        select id, action, target_type, undone, created_at from staff_actions
        where member_id = users.id and action in ('hide', 'reject', 'suspend', 'correct_birth_date')
        order by seq desc limit ${sql.lit(STAFF_LIMITS.earlierActions)}) earlier) as earlier_actions
    from users join profiles on profiles.user_id = users.id where users.id = item.member_id) standing)`;
}

/** Urgent first, then the longest waiting. */
export async function findWaiting(
  db: Database,
  queue: QueueName,
  now: Date,
  after?: QueuePosition,
): Promise<WaitingItem[]> {
  const { waiting, context } = QUEUES[queue];
  const { rows } = await sql<WaitingItem>`
    select id, urgent, waiting_since, ${standingOn(now)} as member, ${context}
    from (select * from (${waiting}) waiting
      where ${after ? sql`(not urgent, waiting_since, id) > (${!after[0]}, ${after[1]}, ${after[2]})` : sql`true`}
      order by urgent desc, waiting_since, id limit ${sql.lit(PAGE_SIZE + 1)}) item
    order by urgent desc, waiting_since, id`.execute(db);
  return rows;
}

export async function countWaiting(db: Database): Promise<QueueCounts> {
  const counts = STAFF_QUEUES.map(
    (name) => sql`(select count(*)::int from (${QUEUES[name].waiting}) waiting) as ${sql.id(name)}`,
  );
  return (await sql<QueueCounts>`select ${sql.join(counts)}`.execute(db)).rows[0];
}

export async function findWaitingItem<Row = unknown>(
  db: Database,
  queue: QueueName,
  id: string,
): Promise<(Row & { member_id: string | null }) | undefined> {
  const { rows } = await sql<Row & { member_id: string | null }>`
    select * from (${QUEUES[queue].waiting}) waiting where id = ${id}`.execute(db);
  return rows[0];
}

/** Locks the ticket, so that a follow-up can't slip in between this count and the decision. */
export async function countRepliesLocking(db: Database, ticketId: string): Promise<number> {
  await sql`select from support_tickets where id = ${ticketId} for no key update`.execute(db);
  return (await sql`select from ticket_replies where ticket_id = ${ticketId}`.execute(db)).rows.length;
}

export async function isPhotoInQueue(db: Database, photoId: string): Promise<boolean> {
  const { rows } = await sql`select from photos where id = ${photoId} and (
    id in (select id from (${QUEUES.photos.waiting}) held)
    or exists (select from (${QUEUES.selfies.waiting}) selfie where selfie.member_id = photos.user_id
      and (selfie.id = photos.id or (photos.purpose = 'profile' and photos.moderation <> 'rejected')))
    or ${isReported})`.execute(db);
  return rows.length > 0;
}
