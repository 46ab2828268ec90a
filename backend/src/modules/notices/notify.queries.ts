import { sql, type Selectable } from 'kysely';

import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';
import { mayViewMember, notBlockedCommunity } from '../../database/visibility';
import { inInboxOf } from './inbox.queries';
import { noticeText } from './wording';

type NoticeForMany = Omit<Selectable<Tables['notices']>, 'user_id' | 'seq' | 'read'> & { to: string[] };

/** Gives those who got it, and its text as it reads now. */
export async function insertNotices(db: Database, notice: NoticeForMany): Promise<{ told: string[]; text: string }> {
  const actor = sql`${notice.actor_id}::uuid`;
  const { rows } = await sql<{ told: string[]; text: string }>`
    with written as (
      insert into notices (user_id, id, kind, topic, actor_id, plan_id, community_id, wording, link, mail_subject, created_at)
      select reader.id, ${notice.id}, ${notice.kind}, ${notice.topic}, ${actor}, ${notice.plan_id}, ${notice.community_id},
        ${notice.wording}, ${notice.link}, ${notice.mail_subject}, ${notice.created_at}
      from users reader
      where reader.id = any(${notice.to}::uuid[]) and reader.status <> 'deletion_pending'
        and (${actor} is null or (reader.id <> ${actor} and ${mayViewMember(sql`reader.id`, actor)}))
        ${notice.community_id ? sql`and ${notBlockedCommunity(sql`reader.id`, notice.community_id)}` : sql``}
      returning user_id, actor_id, plan_id, community_id, wording, created_at)
    select array(select user_id::text from written) as told,
      (select ${noticeText} from written notices limit 1) as text`.execute(db);
  return rows[0];
}

export interface OwedLetter {
  to: string;
  subject: string;
  text: string;
}

/** Undefined once it is sent, and for a member who is a sample, has gone, turned e-mail off or can't see the actor. */
export async function findOwedLetter(db: Database, memberId: string, id: string): Promise<OwedLetter | undefined> {
  const { rows } = await sql<OwedLetter>`
    select users.email as "to", notices.mail_subject as subject, ${noticeText} as text
    from notices join users on users.id = notices.user_id join profiles on profiles.user_id = notices.user_id
    where ${inInboxOf(memberId)} and notices.id = ${id} and notices.mail_subject is not null
      and users.status <> 'deletion_pending' and not profiles.is_sample
      and not exists (select from notice_switches where user_id = ${memberId} and name = 'email' and not is_on)`.execute(
    db,
  );
  return rows[0];
}

export async function markMailed(db: Database, memberId: string, id: string): Promise<void> {
  await db
    .updateTable('notices')
    .set({ mail_subject: null })
    .where('user_id', '=', memberId)
    .where('id', '=', id)
    .execute();
}
