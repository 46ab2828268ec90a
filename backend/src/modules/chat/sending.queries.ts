import { sql, type RawBuilder } from 'kysely';

import type { ChatMember, MessageAck, OutgoingMessage } from '../../../../contract/chat';
import { compiledOnce } from '../../database/compiled-once';
import type { Database } from '../../database/connection';
import { notBlocked } from '../../database/visibility';
import type { TextFindings } from '../screening/rules/score';
import { chatMemberCard, chatsOf, takesMessages } from './chat-visibility';

export interface NewMessage extends OutgoingMessage {
  sender_id: string;
  /** Set when the message is to be held. */
  findings: TextFindings | null;
  created_at: Date;
}

export interface SendOutcome extends Omit<MessageAck, 'id' | 'client_id'> {
  /** Null when the message was refused. */
  id: string | null;
  is_repeat: boolean;
  sender_active: boolean | null;
  /** Null when the sender has no such chat. */
  takes_messages: boolean | null;
  sender: ChatMember;
  recipients: string[];
}

/**
 * Checks, numbers and stores a message and finds its recipients, in one statement. The update's lock on the chat
 * makes numbers commit in order, and a failed insert takes its number back, so there are no gaps.
 */
function sendStatement(message: NewMessage): RawBuilder<SendOutcome> {
  const { conversation_id, sender_id, client_id, body, findings, created_at } = message;
  const moderation = findings ? 'flagged' : 'ok';
  const hold = findings
    ? sql`, held as (
      insert into held_texts (target_type, target_id, field, author_id, text, rules, urgent, created_at)
      select 'message', id, 'body', ${sender_id}, ${body}, ${findings.rules}, ${findings.urgent}, created_at from stored)`
    : sql``;
  const ackColumns = sql`id, conversation_id, seq, moderation, created_at`;
  // Someone in a block with a plan's host has lost its chat, whoever is writing.
  const host = sql`(select host_id from plans join numbered on numbered.plan_id = plans.id)`;
  return sql<SendOutcome>`
    with earlier as (
      select ${ackColumns} from messages where sender_id = ${sender_id} and client_id = ${client_id}
    ), checks as materialized (
      select exists (select from earlier) as is_repeat,
        (select status = 'active' from users where id = ${sender_id}) as sender_active,
        (select ${takesMessages} from ${chatsOf(sender_id)} and chat.id = ${conversation_id}) as takes_messages
    ), numbered as (
      update conversations set last_seq = last_seq + 1
      where id = ${conversation_id} and (select sender_active and takes_messages and not is_repeat from checks)
      returning id, last_seq, plan_id
    ), stored as (
      insert into messages (conversation_id, seq, sender_id, client_id, body, moderation, created_at)
      select id, last_seq, ${sender_id}, ${client_id}, ${body}, ${moderation}, ${created_at} from numbered
      returning ${ackColumns}
    )${hold}
    select checks.*, message.*, ${chatMemberCard(sql`null::uuid`, sender_id)} as sender,
      to_json(array(select user_id from conversation_members
        where conversation_id = ${conversation_id} and left_seq is null
          and ${notBlocked(sender_id, sql`user_id`)} and ${notBlocked(host, sql`user_id`)})) as recipients
    from checks left join (table stored union all table earlier) message on true`;
}

const sendUnheld = compiledOnce((message: NewMessage) => sendStatement({ ...message, findings: null }));

export async function insertMessage(db: Database, message: NewMessage): Promise<SendOutcome> {
  const rows = message.findings ? (await sendStatement(message).execute(db)).rows : await sendUnheld(db, message);
  return rows[0];
}
