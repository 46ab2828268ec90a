import { sql, type RawBuilder } from 'kysely';

import type { ChatType } from '../../../../contract/chat';
import type { Database } from '../../database/connection';
import type { Who } from '../../database/visibility';

/** Names a chat by what it belongs to: `id` is the plan's, the community's or the connection's. */
export interface ChatRef {
  type: ChatType;
  id: string;
}

export interface Seat {
  conversation_id: string;
  user_id: string;
}

const REF_COLUMN = { plan: 'plan_id', community: 'community_id', direct: 'connection_id' } as const;

/** A `conversation_id` for another module's query. It is null unless the viewer is in that chat. */
export function chatIdFor(viewer: Who, type: ChatType, refId: Who): RawBuilder<string | null> {
  return sql`(select chat.id from conversations chat join conversation_members seat on seat.conversation_id = chat.id
    where ${sql.ref(`chat.${REF_COLUMN[type]}`)} = ${refId} and seat.user_id = ${viewer} and seat.left_seq is null)`;
}

/** Also locks the chat, so that no message is numbered while its members change. */
export async function upsertConversation(db: Database, { type, id }: ChatRef): Promise<string> {
  const chat = await db
    .insertInto('conversations')
    .values({ type, [REF_COLUMN[type]]: id })
    .onConflict((clash) => clash.column(REF_COLUMN[type]).doUpdateSet({ type }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return chat.id;
}

/** Gives nothing for someone who is in the chat already. What came before they joined never counts as unread. */
export async function takeSeat(db: Database, seat: Seat, withHistory: boolean, now: Date): Promise<Seat[]> {
  const { rows } = await sql<Seat>`
    insert into conversation_members (conversation_id, user_id, joined_seq, read_seq, joined_at)
    select id, ${seat.user_id}, case when ${withHistory} then 0 else last_seq end, last_seq, ${now}
    from conversations where id = ${seat.conversation_id}
    on conflict (conversation_id, user_id) do update
      set joined_seq = excluded.joined_seq, read_seq = excluded.read_seq, joined_at = excluded.joined_at, left_seq = null
      where conversation_members.left_seq is not null
    returning conversation_id, user_id`.execute(db);
  return rows;
}

/** One member's seat, or with no member everyone's. */
export async function vacateSeats(db: Database, { type, id }: ChatRef, memberId?: string): Promise<Seat[]> {
  const { rows } = await sql<Seat>`
    with chat as (update conversations set had_leaver = true where ${sql.ref(REF_COLUMN[type])} = ${id} returning id, last_seq)
    update conversation_members set left_seq = chat.last_seq from chat
    where conversation_id = chat.id and left_seq is null ${memberId ? sql`and user_id = ${memberId}` : sql``}
    returning conversation_id, user_id`.execute(db);
  return rows;
}

export async function hadLeaver(db: Database, { type, id }: ChatRef): Promise<boolean> {
  const chat = db.selectFrom('conversations').select('had_leaver').where(REF_COLUMN[type], '=', id);
  return !!(await chat.executeTakeFirst())?.had_leaver;
}

export async function deleteConversation(db: Database, { type, id }: ChatRef): Promise<void> {
  await db.deleteFrom('conversations').where(REF_COLUMN[type], '=', id).execute();
}
