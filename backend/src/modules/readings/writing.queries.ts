import { sql, type Selectable } from 'kysely';

import type { ConnectionKind } from '../../../../contract/connections';
import type { SharedReading } from '../../../../contract/readings';
import type { Reader, ReadingInput } from '../../astrology/reading/scene';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';
import { mayViewMember } from '../../database/visibility';
import { acceptedKind } from '../connections/common-ground';
import { chartJson } from '../profiles/chart';

const pairConnection = sql`${acceptedKind(sql`readings.user_a`, sql`readings.user_b`)} as connection`;

export type ReadingRow = Selectable<Tables['readings']>;

/** Pairs the member with everyone going who qualifies and has no reading with them for this plan yet. */
export async function insertReadings(
  db: Database,
  planId: string,
  memberId: string,
  needsOptIn: boolean,
): Promise<{ id: string }[]> {
  const { rows } = await sql<{ id: string }>`
    insert into readings (plan_id, user_a, user_b)
    select me.plan_id, least(me.user_id, other.user_id), greatest(me.user_id, other.user_id)
    from plan_party me, plan_party other
    where me.plan_id = ${planId} and me.user_id = ${memberId} and other.plan_id = ${planId} and other.user_id <> me.user_id
      and (not ${needsOptIn} or (me.reading_opt_in and other.reading_opt_in))
      and ${mayViewMember(memberId, sql`other.user_id`)}
    on conflict do nothing returning id`.execute(db);
  return rows;
}

export interface ReadingFacts extends Pick<ReadingInput, 'a' | 'b' | 'first_meeting' | 'series'> {
  plan_id: string;
  user_a: string;
  user_b: string;
  plan: ReadingInput['plan'];
  connection: ConnectionKind | null;
}

function readerJson(column: 'user_a' | 'user_b'): ReturnType<typeof sql<Reader>> {
  return sql<Reader>`(select json_strip_nulls(json_build_object('name', display_name, 'interests', interests, 'intent', intent,
    'signs', ${chartJson}))
    from profiles where user_id = ${sql.ref(`readings.${column}`)})`;
}

/** Undefined unless it is still queued. The plan is held too, so a change to it can't slip past unwritten. */
export async function lockQueuedReading(db: Database, readingId: string, now: Date): Promise<ReadingFacts | undefined> {
  await sql`select from plans where id = (select plan_id from readings where id = ${readingId}) for share`.execute(db);
  const { rows } = await sql<ReadingFacts>`
    select plan_id, user_a, user_b, ${readerJson('user_a')} as a, ${readerJson('user_b')} as b, ${pairConnection},
      (select to_json(plan) from (select category, kind, starts_at, ends_at, timezone from plans where id = readings.plan_id) plan) as plan,
      (select json_build_object('id', readings.user_a::text || readings.user_b::text, 'earlier', count(*)) from readings written
        where (written.user_a, written.user_b, written.status) = (readings.user_a, readings.user_b, 'ready')) as series,
      not exists (
        select from plan_party one join plans earlier on earlier.id = one.plan_id
        where one.user_id = user_a and earlier.id <> readings.plan_id and earlier.status <> 'cancelled' and earlier.starts_at < ${now}
          and user_b in (select other.user_id from plan_party other where other.plan_id = earlier.id)) as first_meeting
    from readings where id = ${readingId} and status = 'queued' for no key update`.execute(db);
  return rows[0];
}

export async function storeReading(db: Database, input: ReadingInput, content: SharedReading): Promise<void> {
  const { headline, overall } = content;
  await db
    .updateTable('readings')
    .set({ status: 'ready', input: JSON.stringify(input), content: JSON.stringify(content), headline, overall })
    .where('id', '=', input.id)
    .execute();
}

export type WrittenReading = Pick<ReadingFacts, 'user_a' | 'user_b' | 'connection'> & {
  input: ReadingInput;
  content: SharedReading;
};

export async function findWrittenReadings(db: Database, planId: string): Promise<WrittenReading[]> {
  const { rows } = await sql<WrittenReading>`
    select user_a, user_b, input, content, ${pairConnection}
    from readings where plan_id = ${planId} and status = 'ready'`.execute(db);
  return rows;
}

/** The one-to-one plans, not yet over, for which the two have a reading. */
export async function lockPlansReadBy(
  db: Database,
  one: string,
  other: string,
  now: Date,
): Promise<(ReadingInput['plan'] & { id: string })[]> {
  const [userA, userB] = [one, other].sort();
  return db
    .selectFrom('plans')
    .select(['id', 'category', 'kind', 'starts_at', 'ends_at', 'timezone'])
    .where(
      'id',
      'in',
      db.selectFrom('readings').select('plan_id').where('user_a', '=', userA).where('user_b', '=', userB),
    )
    .where('kind', '=', 'one_to_one')
    .where('ends_at', '>', now.toISOString())
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export async function markFailed(db: Database, readingId: string): Promise<void> {
  await db
    .updateTable('readings')
    .set({ status: 'failed' })
    .where('id', '=', readingId)
    .where('status', '=', 'queued')
    .execute();
}

export function markQueuedAgain(db: Database, readingId: string): Promise<{ id: string }[]> {
  return db
    .updateTable('readings')
    .set({ status: 'queued', queued_at: sql`now()` })
    .where('id', '=', readingId)
    .where('status', '=', 'failed')
    .returning('id')
    .execute();
}

export function findQueuedBefore(db: Database, instant: Date): Promise<{ id: string }[]> {
  return db
    .selectFrom('readings')
    .select('id')
    .where('status', '=', 'queued')
    .where('queued_at', '<', instant.toISOString())
    .execute();
}
