import { sql, type RawBuilder } from 'kysely';

import type { ReportSnapshot, ReportTarget } from '../../../../contract/reports';
import type { Database } from '../../database/connection';
import { couldViewCommunity, couldViewMember, couldViewPlan } from '../../database/visibility';

export interface Evidence extends ReportSnapshot {
  subject_id: string | null;
}

const NEIGHBOURS = sql.lit(5);
const LAST_WORDS = sql.lit(20);

/** A SnapshotMessage's columns for every message that reached the member, in chats they are or were in. */
function messagesSentTo(memberId: string): RawBuilder<unknown> {
  return sql`select messages.id, sender_id, body, messages.created_at
    from conversation_members seat join messages using (conversation_id)
    where seat.user_id = ${memberId} and seq > joined_seq and (left_seq is null or seq <= left_seq)
      and messages.moderation <> 'flagged'`;
}

function oldestFirst(messages: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`(select coalesce(json_agg(line order by created_at), '[]') from (${messages}) line)`;
}

type EvidenceQuery = (reporterId: string, id: string, reportedBefore: RawBuilder<boolean>) => RawBuilder<Evidence>;

const EVIDENCE_OF: Record<ReportTarget['type'], EvidenceQuery> = {
  profile: (reporterId, id, reportedBefore) => sql`
    select user_id as subject_id, display_name as title, coalesce(prompt_answer, '') as text,
      array(select id::text from photos where user_id = ${id} and purpose = 'profile' order by position) as photo_ids,
      ${oldestFirst(sql`
        ${messagesSentTo(reporterId)} and (sender_id = ${id} or (sender_id = ${reporterId} and conversation_id in (
          select chat.id from conversations chat join conversation_members other on other.conversation_id = chat.id
          where chat.type = 'direct' and other.user_id = ${id})))
        union all select id, from_id, context_ref, created_at from connections
          where from_id = ${id} and to_id = ${reporterId} and context_type = 'message' and status not in ('accepted', 'removed')
        union all select asked.id, asked.user_id, asked.message, asked.created_at
          from plan_requests asked join plans on plans.id = asked.plan_id
          where asked.user_id = ${id} and plans.host_id = ${reporterId} and asked.message is not null
        order by created_at desc limit ${LAST_WORDS}`)} as messages
    from profiles where user_id = ${id} and (${reportedBefore} or ${couldViewMember(reporterId, id)})`,

  message: (reporterId, id) => sql`
    select sender_id as subject_id, null as title, body as text, '{}'::text[] as photo_ids,
      ${oldestFirst(sql`${messagesSentTo(reporterId)} and conversation_id = reported.conversation_id
        and seq between reported.seq - ${NEIGHBOURS} and reported.seq + ${NEIGHBOURS}`)} as messages
    from messages reported where id = ${id} and exists (${messagesSentTo(reporterId)} and messages.id = ${id})`,

  plan: (reporterId, id, reportedBefore) => sql`
    select host_id as subject_id, title, concat_ws(E'\\n\\n', nullif(description, ''), (
        select 'Venue: ' || place_name from conversations chat join conversation_members seat on seat.conversation_id = chat.id
        where chat.plan_id = plans.id and seat.user_id = ${reporterId})) as text,
      array_remove(array[photo_id::text], null) as photo_ids, '[]'::json as messages
    from plans where id = ${id} and (${reportedBefore} or ${couldViewPlan(reporterId)})`,

  community: (reporterId, id) => sql`
    select owner_id as subject_id, name as title, description as text,
      array_remove(array[cover_id::text], null) as photo_ids, '[]'::json as messages
    from communities where id = ${id} and ${couldViewCommunity(reporterId)}`,
};

/** Undefined unless the reporter can or once could see the target. */
export async function findEvidence(
  db: Database,
  reporterId: string,
  target: ReportTarget,
): Promise<Evidence | undefined> {
  const reportedBefore = sql<boolean>`exists (select from reports where target_id = ${target.id} and reporter_id = ${reporterId})`;
  return (await EVIDENCE_OF[target.type](reporterId, target.id, reportedBefore).execute(db)).rows[0];
}

/** Those likely to hold a saved copy of the target: its author, and whoever shares a chat with it. */
export async function findHolders(db: Database, { id }: ReportTarget): Promise<string[]> {
  const { rows } = await sql<{ user_id: string }>`
    select user_id from conversation_members where left_seq is null and conversation_id in (
      select id from conversations where plan_id = ${id} or community_id = ${id}
      union all select conversation_id from messages where id = ${id}
      union all select conversation_id from conversation_members where user_id = ${id})
    union select id from users where id = ${id}`.execute(db);
  return rows.map((row) => row.user_id);
}
