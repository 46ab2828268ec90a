import { sql, type RawBuilder } from 'kysely';

import type { BlockOverlap } from '../../../../contract/blocks';
import type { Database } from '../../database/connection';

export type OverlapRow = BlockOverlap & { blocker_id: string };

/** Everyone in a plan or community has a seat in its chat, so the seats say who shares which. */
async function findOverlaps(db: Database, now: Date, which: RawBuilder<unknown>): Promise<OverlapRow[]> {
  const { rows } = await sql<OverlapRow>`
    select distinct blocker_id, chat.type, coalesce(chat.plan_id, chat.community_id) as id from blocks
    join conversation_members mine on mine.user_id = blocker_id and mine.left_seq is null
    join conversation_members theirs
      on theirs.user_id = blocked_id and theirs.conversation_id = mine.conversation_id and theirs.left_seq is null
    join conversations chat on chat.id = mine.conversation_id
    left join plans on plans.id = chat.plan_id
    where ${which} and (chat.community_id is not null or (plans.status <> 'cancelled' and plans.ends_at > ${now}))`.execute(
    db,
  );
  return rows;
}

export function findOverlapsOf(db: Database, now: Date, blockerId: string, blockedId?: string): Promise<OverlapRow[]> {
  return findOverlaps(
    db,
    now,
    sql`blocker_id = ${blockerId} ${blockedId ? sql`and blocked_id = ${blockedId}` : sql``}`,
  );
}

export function findOverlapsOnJoining(
  db: Database,
  now: Date,
  chatId: string,
  memberId: string,
): Promise<OverlapRow[]> {
  return findOverlaps(db, now, sql`chat.id = ${chatId} and (blocker_id = ${memberId} or blocked_id = ${memberId})`);
}
