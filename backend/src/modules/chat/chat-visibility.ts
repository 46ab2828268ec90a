import { sql, type RawBuilder } from 'kysely';

import type { ChatMember } from '../../../../contract/chat';
import { notBlocked, type Who } from '../../database/visibility';
import { memberCard, standInCard, UNAVAILABLE } from '../profiles/member-card';

/** Who may read which chat and which message. The names `chat`, `seat` and `messages` are shared by all of these. */

/** The other member of a direct chat. Null in a group, and once that member is purged. */
export const otherMemberId = sql<string | null>`(case when chat.type = 'direct' then (
  select other.user_id from conversation_members other where other.conversation_id = chat.id and other.user_id <> seat.user_id) end)`;

/** The viewer's chats, as a `from … where`. A block hides the pair's direct chat, and the chats of each other's plans. */
export function chatsOf(viewerId: string): RawBuilder<unknown> {
  const counterpart = sql`coalesce((select host_id from plans where plans.id = chat.plan_id), ${otherMemberId}, seat.user_id)`;
  return sql`conversation_members seat join conversations chat on chat.id = seat.conversation_id
    where seat.user_id = ${viewerId} and seat.left_seq is null and ${notBlocked(viewerId, counterpart)}`;
}

/** Nobody would read a message to someone who is suspended or has deleted their account. */
export const takesMessages = sql<boolean>`(chat.type <> 'direct'
  or coalesce((select status = 'active' from users where users.id = ${otherMemberId}), false))`;

/** For the table `messages`, under that name, in a chat that the viewer is in. */
export function mayReadMessage(viewerId: string): RawBuilder<boolean> {
  return sql`((messages.moderation = 'ok' or messages.sender_id = ${viewerId})
    and (messages.sender_id is null or ${notBlocked(viewerId, sql`messages.sender_id`)}))`;
}

/** A ChatMember. Messages outlive their sender's profile, so one that can't be shown gets a stand-in. */
export function chatMemberCard(
  viewer: Who,
  member: Who,
  card: RawBuilder<unknown> = memberCard(viewer, member),
): RawBuilder<ChatMember> {
  return sql`coalesce((
    select case when users.listed or users.id = ${viewer} then ${card} else ${standInCard(sql`users.id`, UNAVAILABLE)} end
    from users where users.id = ${member} and users.status <> 'deletion_pending'), ${standInCard(sql`null`, 'Deleted user')})`;
}
