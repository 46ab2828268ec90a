import { sql, type RawBuilder } from 'kysely';

import { PAGE_SIZE } from '../../../../contract/limits';
import type { StaffAction, StaffLogEntry, StaffTargetType } from '../../../../contract/staff';
import type { Database } from '../../database/connection';

export interface StaffTarget<Type extends StaffTargetType = StaffTargetType> {
  type: Type;
  id: string;
}

export interface NewLogEntry {
  staffId: string;
  action: StaffAction;
  target: StaffTarget;
  memberId: string | null;
}

type LogRow = StaffLogEntry & { seq: number };

/** The log's column for each kind of target, and the table that it points to. A profile is the entry's member. */
const KEY_OF = {
  message: ['message_id', 'messages'],
  plan: ['plan_id', 'plans'],
  community: ['community_id', 'communities'],
  text: ['text_id', 'held_texts'],
  photo: ['photo_id', 'photos'],
  selfie: ['photo_id', 'photos'],
  ticket: ['ticket_id', 'support_tickets'],
} as const;

const targetId = sql`case when target_type = 'profile' then member_id
  else coalesce(message_id, plan_id, community_id, text_id, photo_id, ticket_id) end`;

const entries = sql`
  select id, seq, action, target_type, undone, created_at, member_id, ${targetId} as target_id,
    coalesce((select title from plans where id = plan_id), (select name from communities where id = community_id)) as target_name,
    (select email from users where id = staff_id) as staff_email,
    (select display_name from profiles where user_id = member_id) as member_name,
    action in ('hide', 'suspend') and not undone and ${targetId} is not null as can_undo
  from staff_actions`;

/** Makes moderators take turns on one thing, so that the second finds it decided. */
export async function lockForStaff(db: Database, id: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`staff:${id}`}, 0))`.execute(db);
}

/** A target that is already gone, such as a decided selfie, is logged without its id. */
export async function insertLogEntry(db: Database, entry: NewLogEntry, now: Date): Promise<void> {
  const { staffId, action, target, memberId } = entry;
  const key = target.type === 'profile' ? undefined : KEY_OF[target.type];
  await db
    .insertInto('staff_actions')
    .values({
      staff_id: staffId,
      member_id: memberId,
      action,
      target_type: target.type,
      created_at: now,
      ...(key && { [key[0]]: sql`(select id from ${sql.table(key[1])} where id = ${target.id})` }),
    })
    .execute();
}

function entriesOf(action: StaffAction, target: StaffTarget): RawBuilder<boolean> {
  const column = target.type === 'profile' ? 'member_id' : KEY_OF[target.type][0];
  return sql`${sql.ref(column)} = ${target.id} and target_type = ${target.type} and action = ${action}`;
}

export async function markUndone(db: Database, action: StaffAction, target: StaffTarget): Promise<void> {
  await db.updateTable('staff_actions').set({ undone: true }).where(entriesOf(action, target)).execute();
}

export async function isHiddenByStaff(db: Database, target: StaffTarget): Promise<boolean> {
  const { rows } = await sql`select from staff_actions where ${entriesOf('hide', target)} and not undone`.execute(db);
  return rows.length > 0;
}

export async function findLogEntries(db: Database, beforeSeq?: number): Promise<LogRow[]> {
  const { rows } = await sql<LogRow>`${entries} where ${beforeSeq ? sql`seq < ${beforeSeq}` : sql`true`}
    order by seq desc limit ${sql.lit(PAGE_SIZE + 1)}`.execute(db);
  return rows;
}

export async function findLogEntry(db: Database, id: string): Promise<LogRow | undefined> {
  return (await sql<LogRow>`${entries} where id = ${id}`.execute(db)).rows[0];
}
