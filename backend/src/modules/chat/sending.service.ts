import type { SentMessage, MessageAck, OutgoingMessage } from '../../../../contract/chat';
import { isDuplicate } from '../../database/errors';
import type { Context } from '../../shared/context';
import { conflict, notAllowed, type Refusal } from '../../shared/refusal';
import { tellMembers } from '../../socket/rooms';
import { findingsIn } from '../screening/rules/score';
import { insertMessage, type NewMessage, type SendOutcome } from './sending.queries';

export interface StoredMessage {
  ack: MessageAck;
  message: SentMessage;
  /** Empty for a repeat. */
  recipients: string[];
}

export interface Screening {
  /** The text has already passed screening or review. */
  passed: boolean;
}

function refusalFor({ sender_active, takes_messages }: SendOutcome): Refusal {
  if (!sender_active) return notAllowed('account_inactive', "This account can't send messages.");
  if (takes_messages === null) return notAllowed('not_in_chat', 'This chat is not available.');
  return conflict('member_unavailable', 'This member is no longer available.');
}

export async function storeMessage(
  ctx: Context,
  senderId: string,
  outgoing: OutgoingMessage,
  screening?: Screening,
): Promise<StoredMessage> {
  const { client_id, body } = outgoing;
  const findings = screening?.passed ? null : findingsIn(body);
  const row: NewMessage = { ...outgoing, sender_id: senderId, findings, created_at: ctx.now() };
  const outcome = await insertMessage(ctx.db, row).catch((error: unknown) => {
    if (!isDuplicate(error)) throw error;
    // Its twin was stored in the same moment, and a second try finds it.
    return insertMessage(ctx.db, row);
  });

  const { id, conversation_id, seq, created_at, moderation, sender } = outcome;
  if (!id) throw refusalFor(outcome);
  const ack = { id, conversation_id, client_id, seq, created_at, moderation };
  const readers = moderation === 'ok' ? outcome.recipients : [senderId];
  return { ack, message: { ...ack, sender, body }, recipients: outcome.is_repeat ? [] : readers };
}

export function announceMessage(ctx: Context, { message, recipients }: StoredMessage): void {
  tellMembers(ctx, recipients, 'message:new', message);
}
