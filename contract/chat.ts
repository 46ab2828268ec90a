import { z } from 'zod';

import { CHAT_LIMITS } from './chat-limits';
import type { Page } from './envelope';
import { idField, pageQuery, typedText } from './fields';
import type { PlanSummary } from './plans';
import type { MemberCard } from './profiles';

const BAD_SEQ = 'The sequence number must be a whole number from 0 up.';
const seqField = z.int32(BAD_SEQ).min(0, BAD_SEQ);

/** The payload of `message:send`. */
export const outgoingMessage = z.object({
  conversation_id: idField('The chat'),
  /** Made once for each message, and kept for every resend of it. */
  client_id: idField('The client id'),
  body: typedText({ label: 'The message', max: CHAT_LIMITS.body, multiline: true }),
});
export type OutgoingMessage = z.input<typeof outgoingMessage>;

export const messagesQuery = pageQuery.extend({
  after_seq: z.string(BAD_SEQ).regex(/^\d+$/, BAD_SEQ).transform(Number).pipe(seqField).optional(),
});

/** Without `seq`, everything so far is read. */
export const markReadBody = z.object({ seq: seqField.optional() });

export type ChatType = 'plan' | 'community' | 'direct';

/** `id` is null for "Deleted user". An "Unavailable member" keeps theirs, so that they can be blocked. */
export interface ChatMember extends Omit<MemberCard, 'id'> {
  id: string | null;
}

export interface SentMessage {
  id: string;
  conversation_id: string;
  client_id: string;
  /** Counts from 1 in each chat, and is the order. A reader's numbers skip what is hidden from them. */
  seq: number;
  sender: ChatMember;
  body: string;
  created_at: string;
  /** Anything but `ok` reaches its author only: "Held for review". */
  moderation: 'ok' | 'flagged' | 'hidden';
}

/** A repeat of a `client_id` gets the first one's ack, and no second `message:new`. */
export type MessageAck = Omit<SentMessage, 'sender' | 'body'>;

export interface MessageRefusal {
  /** As it was sent, or null if the payload had none. */
  client_id: string | null;
  code: string;
  /** Fit to show. */
  message: string;
  /** True for a passing fault or the rate limit: keep it queued and resend later. False means "Not sent". */
  resend: boolean;
}

/**
 * Rows are always oldest first. Without `after_seq` they are the newest 30, and `next` leads to older ones.
 * With it they are the first 30 after it, and `next` leads to newer ones.
 */
export interface MessagePage extends Page<SentMessage> {
  /**
   * From the page's start up to this number nothing is missing: a number that is absent is hidden from this reader.
   * When a `message:new` is more than 1 past the highest number known to be whole, fetch with that as `after_seq`.
   */
  through_seq: number;
}

export interface MessagePreview extends Pick<SentMessage, 'seq' | 'body' | 'created_at' | 'moderation'> {
  sender: Pick<ChatMember, 'id' | 'display_name'>;
}

export interface ChatSummary {
  id: string;
  type: ChatType;
  /** The plan, community or connection. Null once it has gone with a deleted account. */
  ref_id: string | null;
  title: string;
  photo_url: string | null;
  /** A plan chat's category. */
  category: PlanSummary['category'] | null;
  /** True for the chat of a cancelled plan. */
  cancelled: boolean;
  /** The other person in a direct chat. */
  member: ChatMember | null;
  last_message: MessagePreview | null;
  unread_count: number;
  /** The last message's time, or when the reader joined if that is later. The list is ordered by it. */
  updated_at: string;
}

export interface ChatDetail extends ChatSummary {
  plan: PlanSummary | null;
  /** Those whom the reader may see, the reader included. */
  member_count: number;
  /** The last message that the reader has marked as read. */
  read_seq: number;
  /** False in a direct chat whose other member has gone. */
  can_send: boolean;
  /** For a host: their guest replaced another, and can't read what came before. */
  guest_joined_late: boolean;
}

/** From `GET /conversations/unread` and `POST /conversations/:id/read`: messages in all chats, for the tab's badge. */
export interface UnreadTotal {
  unread_count: number;
}

export interface ChatChange {
  conversation_id: string;
  change: 'joined' | 'left';
}
