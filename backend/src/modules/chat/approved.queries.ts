import { sql } from 'kysely';

import type { SentMessage } from '../../../../contract/chat';
import type { Database } from '../../database/connection';
import { notBlocked } from '../../database/visibility';
import { chatMemberCard } from './chat-visibility';

/**
 * Gives the message the chat's next number, so that it counts as unread and a phone that was offline catches up with it.
 * It stays where it is if that would show it to someone who joined later without the history.
 */
export async function moveToEnd(db: Database, messageId: string): Promise<void> {
  await sql`
    with numbered as (
      update conversations set last_seq = last_seq + 1 from messages
      where messages.id = ${messageId} and messages.moderation = 'ok' and conversations.id = messages.conversation_id
        and not exists (select from conversation_members seat
          where seat.conversation_id = conversations.id and seat.joined_seq >= messages.seq)
      returning last_seq
    )
    update messages set seq = last_seq from numbered where id = ${messageId}`.execute(db);
}

/** Undefined for a message that has been taken down. */
export async function findDelivery(
  db: Database,
  messageId: string,
): Promise<(SentMessage & { recipients: string[] }) | undefined> {
  const host = sql`(select host_id from plans join conversations on conversations.plan_id = plans.id
    where conversations.id = messages.conversation_id)`;
  const { rows } = await sql<SentMessage & { recipients: string[] }>`
    select id, conversation_id, client_id, seq, body, created_at, moderation,
      ${chatMemberCard(sql`null::uuid`, sql`messages.sender_id`)} as sender,
      to_json(array(select seat.user_id from conversation_members seat
        where seat.conversation_id = messages.conversation_id and seat.left_seq is null and seat.joined_seq < messages.seq
          and ${notBlocked(sql`messages.sender_id`, sql`seat.user_id`)} and ${notBlocked(host, sql`seat.user_id`)})) as recipients
    from messages where id = ${messageId} and moderation = 'ok'`.execute(db);
  return rows[0];
}
