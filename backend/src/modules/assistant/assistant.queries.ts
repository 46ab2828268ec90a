import { sql } from 'kysely';

import { ASSISTANT_LIMITS } from '../../../../contract/assistant-limits';
import type { Asker, ChatSetting } from '../../astrology/drafts';
import type { Database } from '../../database/connection';
import { mayViewMember, mayViewPlan } from '../../database/visibility';
import type { LocalTime } from '../../shared/local-time';
import { chatsOf } from '../chat/chat-visibility';
import { chartJson } from '../profiles/chart';

type Taken = Pick<Asker, 'chart' | 'interests' | 'turn'> & { used: number };

/** Checks and counts in one statement, so requests sent at once can't share a draft. Undefined when none is left. */
export async function takeDraft(db: Database, id: string, today: LocalTime, now: Date): Promise<Taken | undefined> {
  // Flying west brings a date back, and flying east brings midnight early. A new day needs both to have passed.
  const newDay = sql`(excluded.date > own.date and own.ends_at <= ${now})`;
  const { rows } = await sql<Taken>`
    with counted as (
      insert into draft_counts as own (user_id, date, ends_at) values (${id}, ${today.date}, ${today.midnight})
      on conflict (user_id) do update set ever = own.ever + 1,
        used = case when ${newDay} then 1 else own.used + 1 end,
        date = case when ${newDay} then excluded.date else own.date end,
        ends_at = case when ${newDay} then excluded.ends_at else own.ends_at end
      where own.used < ${sql.lit(ASSISTANT_LIMITS.draftsPerDay)} or ${newDay}
      returning user_id, used, ever)
    select used, ever as turn, interests, ${chartJson} as chart from counted join profiles using (user_id)`.execute(db);
  return rows[0];
}

/** Only what the chat's screen and the other's profile show. Messages are never read. Undefined if it isn't their chat. */
export async function findChatSetting(db: Database, id: string, chatId: string): Promise<ChatSetting | undefined> {
  const { rows } = await sql<ChatSetting>`
    select
      (select title from plans where plans.id = chat.plan_id and moderation = 'ok' and ${mayViewPlan(id)}) as plan_title,
      (select case when count(*) = 1 then json_agg(others) -> 0 end from (
        select display_name as name, interests from conversation_members fellow join profiles using (user_id)
        where chat.type <> 'community' and fellow.conversation_id = chat.id and fellow.left_seq is null
          and fellow.user_id <> ${id} and ${mayViewMember(id, sql`fellow.user_id`)} limit 2) others) as other
    from ${chatsOf(id)} and chat.id = ${chatId}`.execute(db);
  return rows[0];
}
