import { sql, type RawBuilder } from 'kysely';

import { PAGE_SIZE } from '../../../../contract/limits';
import type { Notice, ReadThroughBody, UnreadNotices } from '../../../../contract/notices';
import { MOST_UNREAD_COUNTED } from '../../../../contract/notices-limits';
import type { Database } from '../../database/connection';
import { mayViewMember, notBlockedCommunity } from '../../database/visibility';
import { memberCard } from '../profiles/member-card';
import { noticeText } from './wording';

/** For the table `notices`, under that name. */
export function inInboxOf(member: string): RawBuilder<boolean> {
  return sql`(notices.user_id = ${member} and (notices.actor_id is null or ${mayViewMember(member, sql`notices.actor_id`)})
    and (notices.community_id is null or ${notBlockedCommunity(member, sql`notices.community_id`)}))`;
}

/** Newest first. `before` is the `seq` that ended the page before. */
export async function findNotices(
  db: Database,
  member: string,
  before?: number,
): Promise<(Notice & { seq: string })[]> {
  const { rows } = await sql<Notice & { seq: string }>`
    select seq, id, kind, topic, ${noticeText} as text, link, created_at, read,
      ${memberCard(member, sql`notices.actor_id`)} as actor
    from notices where ${inInboxOf(member)} and seq < ${before ?? Number.MAX_SAFE_INTEGER}
    order by seq desc limit ${sql.lit(PAGE_SIZE + 1)}`.execute(db);
  return rows;
}

export async function countUnread(db: Database, member: string): Promise<UnreadNotices> {
  const { rows } = await sql<UnreadNotices>`
    select count(*)::integer as unread from (
      select from notices where ${inInboxOf(member)} and not read limit ${sql.lit(MOST_UNREAD_COUNTED)}) counted`.execute(
    db,
  );
  return rows[0];
}

/** False when the member has no such notice. */
export async function markOneRead(db: Database, member: string, id: string): Promise<boolean> {
  const { rows } =
    await sql`update notices set read = true where ${inInboxOf(member)} and id = ${id} returning id`.execute(db);
  return rows.length > 0;
}

/** With `through`, only that notice and older ones: any that arrived since the member looked stay unread. */
export async function markAllRead(db: Database, member: string, { through, link }: ReadThroughBody): Promise<void> {
  const seen = through
    ? sql`and seq <= (select seq from notices where user_id = ${member} and id = ${through})`
    : sql``;
  await sql`update notices set read = true where user_id = ${member} and not read ${seen}
    ${link ? sql`and link = ${link}` : sql``}`.execute(db);
}
