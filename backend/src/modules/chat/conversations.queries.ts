import { sql, type RawBuilder } from 'kysely';

import type { ChatDetail, ChatSummary, UnreadTotal } from '../../../../contract/chat';
import { CHAT_LIMITS } from '../../../../contract/chat-limits';
import { compiledOnce } from '../../database/compiled-once';
import type { Database } from '../../database/connection';
import { mayViewMember, mayViewPlan, photoPassed } from '../../database/visibility';
import { LAST_ID, type InstantAndId } from '../../shared/paging';
import { planSummaryColumns } from '../plans/plan-summary';
import { chatMemberCard, chatsOf, mayReadMessage, otherMemberId, takesMessages } from './chat-visibility';
import { instantText } from './history.queries';

type Heading = Pick<ChatSummary, 'title' | 'photo_url'> & Partial<Pick<ChatSummary, 'category' | 'cancelled'>>;

/** A chat has `member` if it is direct, and otherwise `heading` for as long as its plan or community exists. */
export type ChatRow<Chat extends ChatSummary = ChatSummary> = Omit<Chat, keyof Heading> & { heading: Heading | null };

/** The unread messages of the chat `own`. It stops at the limit, so a long-neglected chat costs no more than any other. */
function unreadMessages(viewerId: string): RawBuilder<unknown> {
  return sql`(select from messages
    where own.last_seq > own.read_seq and conversation_id = own.id and seq > own.read_seq
      and sender_id is distinct from ${viewerId} and ${mayReadMessage(viewerId)}
    order by seq limit ${sql.lit(CHAT_LIMITS.unread)})`;
}

/** The viewer's chats, each with the last message that they may read, so that a hidden one doesn't even reorder the list. */
function chatsWithLastMessage(viewerId: string, only: RawBuilder<unknown> = sql``): RawBuilder<unknown> {
  return sql`select own.*, last.*, greatest(last.created_at, own.joined_at) as updated_at
    from (
      select chat.*, seat.joined_seq, seat.read_seq, seat.joined_at, ${otherMemberId} as other_id, ${takesMessages} as can_send
      from ${chatsOf(viewerId)} ${only}
    ) own left join lateral (
      select seq, sender_id, body, moderation, created_at from messages
      where conversation_id = own.id and seq > own.joined_seq and ${mayReadMessage(viewerId)}
      order by seq desc limit 1
    ) last on true`;
}

function summaryColumns(viewerId: string): RawBuilder<unknown> {
  const photoUrl = (id: string): RawBuilder<unknown> =>
    sql`select '/photos/' || photos.id from photos where photos.id = ${sql.ref(id)} and ${photoPassed(viewerId)}`;
  const senderName = sql`(select json_build_object('id', user_id, 'display_name', display_name) from profiles where user_id = users.id)`;
  return sql`own.id, own.type, coalesce(own.plan_id, own.community_id, own.connection_id) as ref_id, own.updated_at,
    case own.type
      when 'plan' then (
        select json_build_object('title', title, 'category', category, 'cancelled', status = 'cancelled', 'photo_url',
          case when photo_id is not null then (${photoUrl('plans.photo_id')} and ${mayViewMember(viewerId, sql`plans.host_id`)}) end)
        from plans where plans.id = own.plan_id)
      when 'community' then (
        select json_build_object('title', name, 'photo_url', (${photoUrl('communities.cover_id')}))
        from communities where communities.id = own.community_id)
    end as heading,
    case when own.type = 'direct' then ${chatMemberCard(viewerId, sql`own.other_id`)} end as member,
    case when own.seq is not null then json_build_object(
      'seq', own.seq, 'body', left(own.body, ${sql.lit(CHAT_LIMITS.preview)}), 'moderation', own.moderation,
      'created_at', ${instantText('own.created_at')}, 'sender', ${chatMemberCard(viewerId, sql`own.sender_id`, senderName)}
    ) end as last_message,
    (select count(*) from ${unreadMessages(viewerId)} unread) as unread_count`;
}

const chatsBefore = compiledOnce(
  ({ viewerId, instant, id }: Record<'viewerId' | 'instant' | 'id', string>) => sql<ChatRow>`
    select ${summaryColumns(viewerId)} from (
      select * from (${chatsWithLastMessage(viewerId)}) chats
      where (updated_at, id) < (${instant}::text::timestamptz, ${id})
      order by updated_at desc, id desc limit ${sql.lit(CHAT_LIMITS.page + 1)}
    ) own order by own.updated_at desc, own.id desc`,
);

export function findChats(
  db: Database,
  viewerId: string,
  [instant, id]: InstantAndId = ['infinity', LAST_ID],
): Promise<ChatRow[]> {
  return chatsBefore(db, { viewerId, instant, id });
}

export async function findChat(
  db: Database,
  viewerId: string,
  chatId: string,
  now: Date,
): Promise<ChatRow<ChatDetail> | undefined> {
  const { rows } = await sql<ChatRow<ChatDetail>>`
    select ${summaryColumns(viewerId)}, own.read_seq, own.can_send,
      own.type = 'plan' and exists (select from conversation_members guest
        where guest.conversation_id = own.id and guest.left_seq is null and guest.joined_seq > own.joined_seq) as guest_joined_late,
      (select to_json(plan) from (
        select ${planSummaryColumns(viewerId, now)} from plans where plans.id = own.plan_id and ${mayViewPlan(viewerId)}) plan) as plan,
      (select count(*) from conversation_members fellow
        where fellow.conversation_id = own.id and fellow.left_seq is null and ${mayViewMember(viewerId, sql`fellow.user_id`)}) as member_count
    from (${chatsWithLastMessage(viewerId, sql`and chat.id = ${chatId}`)}) own`.execute(db);
  return rows[0];
}

export async function countUnread(db: Database, viewerId: string): Promise<UnreadTotal> {
  const { rows } = await sql<UnreadTotal>`
    select count(*) as unread_count from (
      select from (select chat.id, chat.last_seq, seat.read_seq from ${chatsOf(viewerId)}) own, lateral ${unreadMessages(viewerId)} unread
      limit ${sql.lit(CHAT_LIMITS.unread)}
    ) bounded`.execute(db);
  return rows[0];
}

/** The mark never moves back, nor past the last message. False if the viewer has no such chat. */
export async function moveReadMark(db: Database, viewerId: string, chatId: string, seq?: number): Promise<boolean> {
  const { rows } = await sql`
    update conversation_members set read_seq = greatest(read_seq, least(own.last_seq, ${seq ?? null}))
    from (select chat.id, chat.last_seq from ${chatsOf(viewerId)} and chat.id = ${chatId}) own
    where conversation_id = own.id and user_id = ${viewerId} returning read_seq`.execute(db);
  return rows.length > 0;
}
