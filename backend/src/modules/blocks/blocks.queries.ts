import { sql, type Insertable } from 'kysely';

import type { BlockedMember } from '../../../../contract/blocks';
import { PAGE_SIZE } from '../../../../contract/limits';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';
import { couldViewCommunity, couldViewMember, nameKnownTo } from '../../database/visibility';
import type { InstantAndId } from '../../shared/paging';

export async function knowsOfMember(db: Database, viewerId: string, memberId: string): Promise<boolean> {
  const { rows } = await sql`select where ${couldViewMember(viewerId, memberId)}`.execute(db);
  return rows.length > 0;
}

/** False when the block was there already. */
export async function insertBlock(db: Database, blockerId: string, blockedId: string, now: Date): Promise<boolean> {
  const { rows } = await sql`
    insert into blocks (blocker_id, blocked_id, created_at, known_as, blocker_known_as)
    select ${blockerId}, user_id, ${now}, ${nameKnownTo(blockerId, blockedId)}, ${nameKnownTo(blockedId, blockerId)}
    from profiles where user_id = ${blockedId}
    on conflict do nothing returning blocked_id`.execute(db);
  return rows.length > 0;
}

export async function deleteBlock(db: Database, blockerId: string, blockedId: string): Promise<boolean> {
  const block = db.deleteFrom('blocks').where('blocker_id', '=', blockerId).where('blocked_id', '=', blockedId);
  return (await block.executeTakeFirstOrThrow()).numDeletedRows > 0;
}

export async function knowsOfCommunity(db: Database, viewerId: string, communityId: string): Promise<boolean> {
  const { rows } =
    await sql`select from communities where id = ${communityId} and ${couldViewCommunity(viewerId)}`.execute(db);
  return rows.length > 0;
}

export async function insertCommunityBlock(db: Database, block: Insertable<Tables['community_blocks']>): Promise<void> {
  await db
    .insertInto('community_blocks')
    .values(block)
    .onConflict((clash) => clash.doNothing())
    .execute();
}

export async function deleteCommunityBlock(db: Database, userId: string, communityId: string): Promise<boolean> {
  const block = db.deleteFrom('community_blocks').where('user_id', '=', userId).where('community_id', '=', communityId);
  return (await block.executeTakeFirstOrThrow()).numDeletedRows > 0;
}

export async function findBlocks(db: Database, blockerId: string, before?: InstantAndId): Promise<BlockedMember[]> {
  const { rows } = await sql<BlockedMember>`
    select * from (
      select blocked_id as id, 'member' as type, known_as as display_name, blocks.created_at as blocked_at
        from blocks join users on users.id = blocked_id
        where blocker_id = ${blockerId} and users.status <> 'deletion_pending'
      union all select community_id, 'community', known_as, created_at from community_blocks where user_id = ${blockerId}) blocked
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
