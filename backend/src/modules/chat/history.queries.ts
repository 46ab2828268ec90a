import { sql, type RawBuilder } from 'kysely';

import type { ChatMember, SentMessage } from '../../../../contract/chat';
import { CHAT_LIMITS } from '../../../../contract/chat-limits';
import type { Database } from '../../database/connection';
import { chatMemberCard, chatsOf, mayReadMessage } from './chat-visibility';

/** Where a page starts, and which way it runs. The message with that number is not in it. */
export type HistoryStart = ['before' | 'after', number];

export interface HistoryRow {
  last_seq: number;
  /** Nearest to the start first, and one more than a page if there are more. */
  messages: (Omit<SentMessage, 'conversation_id' | 'sender'> & { sender_id: string | null })[];
  /** One card for each sender, however much they wrote. */
  senders: [string | null, ChatMember][];
}

/** An instant inside JSON, spelt as it is everywhere else. */
export function instantText(column: string): RawBuilder<string> {
  return sql`to_char(${sql.ref(column)}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

export async function findHistory(
  db: Database,
  viewerId: string,
  chatId: string,
  [way, from]: HistoryStart,
): Promise<HistoryRow | undefined> {
  const [beyond, direction] = way === 'after' ? [sql`>`, sql`asc`] : [sql`<`, sql`desc`];
  const { rows } = await sql<HistoryRow>`
    with own as (
      select chat.last_seq, seat.joined_seq from ${chatsOf(viewerId)} and chat.id = ${chatId}
    ), page as (
      select id, client_id, seq, sender_id, body, moderation, ${instantText('created_at')} as created_at from messages
      where conversation_id = ${chatId} and seq ${beyond} ${from} and seq > (select joined_seq from own) and ${mayReadMessage(viewerId)}
      order by seq ${direction} limit ${sql.lit(CHAT_LIMITS.page + 1)}
    )
    select last_seq,
      (select coalesce(json_agg(page order by seq ${direction}), '[]') from page) as messages,
      (select coalesce(json_agg(json_build_array(sender_id, ${chatMemberCard(viewerId, sql`sender_id`)})), '[]')
        from (select distinct sender_id from page) senders) as senders
    from own`.execute(db);
  return rows[0];
}
