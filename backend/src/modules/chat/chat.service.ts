import { z } from 'zod';

import type { ChatDetail, SentMessage, ChatSummary, MessagePage, UnreadTotal } from '../../../../contract/chat';
import { CHAT_LIMITS } from '../../../../contract/chat-limits';
import type { Context } from '../../shared/context';
import { instantAndId, pageOf, readCursor, type Listing } from '../../shared/paging';
import { missing } from '../../shared/refusal';
import { countUnread, findChat, findChats, moveReadMark, type ChatRow } from './conversations.queries';
import { findHistory, type HistoryStart } from './history.queries';

const HIGHEST_SEQ = 2 ** 31 - 1;
const historyStart = z.tuple([z.enum(['before', 'after']), z.int32().min(0)]);

/** For a plan that went with its host's account. */
const NO_HEADING = { title: 'Deleted plan', photo_url: null };

function withHeading<Row extends ChatRow>({
  heading,
  ...chat
}: Row): Omit<Row, 'heading'> & Pick<ChatSummary, 'title' | 'photo_url' | 'category' | 'cancelled'> {
  const { member } = chat;
  const shown = member ? { title: member.display_name, photo_url: member.photo_url } : (heading ?? NO_HEADING);
  return { ...chat, category: null, cancelled: false, ...shown };
}

export async function listChats(ctx: Context, viewerId: string, cursor?: string): Promise<Listing<ChatSummary>> {
  const chats = await findChats(ctx.db, viewerId, readCursor(cursor, instantAndId));
  return pageOf(chats.map(withHeading), CHAT_LIMITS.page, (chat) => [chat.updated_at, chat.id]);
}

export async function showChat(ctx: Context, viewerId: string, chatId: string): Promise<ChatDetail> {
  const chat = await findChat(ctx.db, viewerId, chatId, ctx.now());
  if (!chat) throw missing('chat');
  return withHeading(chat);
}

export function unreadTotal(ctx: Context, viewerId: string): Promise<UnreadTotal> {
  return countUnread(ctx.db, viewerId);
}

export async function markChatRead(ctx: Context, viewerId: string, chatId: string, seq?: number): Promise<UnreadTotal> {
  if (!(await moveReadMark(ctx.db, viewerId, chatId, seq))) throw missing('chat');
  return unreadTotal(ctx, viewerId);
}

export async function readHistory(
  ctx: Context,
  viewerId: string,
  chatId: string,
  { cursor, after_seq }: { cursor?: string; after_seq?: number },
): Promise<Listing<SentMessage> & MessagePage> {
  const start: HistoryStart =
    readCursor(cursor, historyStart) ?? (after_seq === undefined ? ['before', HIGHEST_SEQ] : ['after', after_seq]);
  const history = await findHistory(ctx.db, viewerId, chatId, start);
  if (!history) throw missing('chat');

  const senders = new Map(history.senders);
  const messages = history.messages.map(
    ({ id, client_id, seq, sender_id, body, created_at, moderation }): SentMessage => {
      return {
        id,
        conversation_id: chatId,
        client_id,
        seq,
        sender: senders.get(sender_id)!,
        body,
        created_at,
        moderation,
      };
    },
  );
  const [way, from] = start;
  const page = pageOf(messages, CHAT_LIMITS.page, (message) => [way, message.seq]);
  if (way === 'after')
    return Object.assign(page, { through_seq: page.next ? page.data.at(-1)!.seq : history.last_seq });

  page.data.reverse();
  return Object.assign(page, { through_seq: Math.min(from - 1, history.last_seq) });
}
