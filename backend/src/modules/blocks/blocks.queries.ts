import { sql } from 'kysely';

import type { BlockedMember } from '../../../../contract/blocks';
import { PAGE_SIZE } from '../../../../contract/limits';
import type { Database } from '../../database/connection';
import { couldViewMember } from '../../database/visibility';
import type { InstantAndId } from '../../shared/paging';

export async function knowsOfMember(db: Database, viewerId: string, memberId: string): Promise<boolean> {
  const { rows } = await sql`select where ${couldViewMember(viewerId, memberId)}`.execute(db);
  return rows.length > 0;
}

/** False when the block was there already. */
export async function insertBlock(db: Database, blockerId: string, blockedId: string, now: Date): Promise<boolean> {
  const { rows } = await sql`
    insert into blocks (blocker_id, blocked_id, created_at) values (${blockerId}, ${blockedId}, ${now})
    on conflict do nothing returning blocked_id`.execute(db);
  return rows.length > 0;
}

export async function deleteBlock(db: Database, blockerId: string, blockedId: string): Promise<boolean> {
  const block = db.deleteFrom('blocks').where('blocker_id', '=', blockerId).where('blocked_id', '=', blockedId);
  return (await block.executeTakeFirstOrThrow()).numDeletedRows > 0;
}

export async function insertCommunityBlock(
  db: Database,
  user_id: string,
  community_id: string,
  now: Date,
): Promise<void> {
  const block = db.insertInto('community_blocks').values({ user_id, community_id, created_at: now });
  await block.onConflict((clash) => clash.doNothing()).execute();
}

export async function deleteCommunityBlock(db: Database, userId: string, communityId: string): Promise<boolean> {
  const block = db.deleteFrom('community_blocks').where('user_id', '=', userId).where('community_id', '=', communityId);
  return (await block.executeTakeFirstOrThrow()).numDeletedRows > 0;
}

export async function findBlocks(db: Database, blockerId: string, before?: InstantAndId): Promise<BlockedMember[]> {
  const { rows } = await sql<BlockedMember>`
    select * from (
      select blocked_id as id, 'member' as type, display_name, blocks.created_at as blocked_at
        from blocks join profiles on profiles.user_id = blocked_id join users on users.id = blocked_id
        where blocker_id = ${blockerId} and users.status <> 'deletion_pending'
      union all select id, 'community', case when moderation = 'ok' then name else 'A community' end, shut.created_at
        from community_blocks shut join communities on id = community_id where user_id = ${blockerId}) blocked
    ${before ? sql`where (blocked_at, id) < (${before[0]}, ${before[1]})` : sql``}
    order by blocked_at desc, id desc limit ${sql.lit(PAGE_SIZE + 1)}`.execute(db);
  return rows;
}

/** What either has asked of the other's live plans, in the order that the plans are to be locked. */
export async function findRequestsBetween(
  db: Database,
  one: string,
  other: string,
  now: Date,
): Promise<{ id: string; plan_id: string }[]> {
  const { rows } = await sql<{ id: string; plan_id: string }>`
    select asked.id, asked.plan_id from plan_requests asked join plans on plans.id = asked.plan_id
    where asked.user_id = any(${[one, other]}) and plans.host_id = any(${[one, other]})
      and asked.status in ('requested', 'confirmed') and plans.status <> 'cancelled' and plans.ends_at > ${now}
    order by asked.plan_id`.execute(db);
  return rows;
}
