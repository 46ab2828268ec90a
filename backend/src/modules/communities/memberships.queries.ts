import { sql, type RawBuilder, type Selectable } from 'kysely';

import type { RosterEntry } from '../../../../contract/communities';
import type { CommunityRole, MembershipStatus } from '../../../../contract/communities-limits';
import { PAGE_SIZE } from '../../../../contract/limits';
import type { MemberCard } from '../../../../contract/profiles';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';
import { mayManageMember, mayViewMember } from '../../database/visibility';
import type { InstantAndId } from '../../shared/paging';
import { cardOrStandIn } from '../profiles/member-card';

export type MembershipRow = Selectable<Tables['memberships']>;

/** For the table `memberships`, under that name. Admins keep sight of those whom they might remove, or have removed. */
function showsTo(viewerId: string, communityId: string): RawBuilder<boolean> {
  const member = sql`memberships.user_id`;
  return sql`(${mayViewMember(viewerId, member)} or (memberships.status in ('active', 'removed') and ${mayManageMember(viewerId, member)}
    and exists (select from memberships own where own.community_id = ${communityId} and own.user_id = ${viewerId} and own.role = 'admin')))`;
}

/** Undefined too when the viewer may not see that member. */
export function findMembership(
  db: Database,
  viewerId: string,
  communityId: string,
  memberId = viewerId,
): Promise<MembershipRow | undefined> {
  return db
    .selectFrom('memberships')
    .selectAll()
    .where('community_id', '=', communityId)
    .where('user_id', '=', memberId)
    .where(showsTo(viewerId, communityId))
    .executeTakeFirst();
}

export async function saveMembership(db: Database, membership: MembershipRow): Promise<void> {
  await db
    .insertInto('memberships')
    .values(membership)
    .onConflict((conflict) => conflict.columns(['community_id', 'user_id']).doUpdateSet(membership))
    .execute();
}

export async function setRole(db: Database, communityId: string, memberId: string, role: CommunityRole): Promise<void> {
  await sql`update memberships set role = ${role} where community_id = ${communityId} and user_id = ${memberId}`.execute(
    db,
  );
}

export async function deleteMembership(db: Database, communityId: string, memberId: string): Promise<void> {
  await sql`delete from memberships where community_id = ${communityId} and user_id = ${memberId}`.execute(db);
}

export async function changeMemberCount(db: Database, communityId: string, by: 1 | -1): Promise<void> {
  await sql`update communities set member_count = member_count + ${by} where id = ${communityId}`.execute(db);
}

/** The longest-serving admin, else member. Someone who is suspended comes last, since they couldn't act. */
export async function findHeir(db: Database, communityId: string): Promise<string | undefined> {
  const { rows } = await sql<{ user_id: string }>`
    select user_id from memberships join users on users.id = user_id
    where community_id = ${communityId} and memberships.status = 'active'
    order by users.status = 'active' desc, role = 'admin' desc, since, user_id limit 1`.execute(db);
  return rows[0]?.user_id;
}

/** Gives the longest-serving member, who is then an admin. */
export async function promoteIfNoAdminCanAct(db: Database, communityId: string): Promise<string | undefined> {
  const { rows } = await sql<{ user_id: string }>`
    update memberships set role = 'admin' from users
    where community_id = ${communityId} and user_id = ${(await findHeir(db, communityId)) ?? null} and role = 'member'
      and users.id = user_id and users.status = 'active' returning user_id`.execute(db);
  return rows[0]?.user_id;
}

/** In the order of their ids, so that two callers lock them in the same order. */
export async function findCommunityIdsOf(db: Database, memberId: string): Promise<string[]> {
  const own = db.selectFrom('memberships').select('community_id').where('user_id', '=', memberId);
  return (await own.orderBy('community_id').execute()).map(({ community_id }) => community_id);
}

export async function findActiveIds(db: Database, communityId: string, role?: CommunityRole): Promise<string[]> {
  const { rows } = await sql<{ user_id: string }>`
    select user_id from memberships
    where community_id = ${communityId} and status = 'active' ${role ? sql`and role = ${role}` : sql``}`.execute(db);
  return rows.map(({ user_id }) => user_id);
}

export async function findIdByUsername(db: Database, viewerId: string, username: string): Promise<string | undefined> {
  const named = db.selectFrom('profiles').select('user_id').where('username', '=', username);
  return (await named.where(mayViewMember(viewerId, sql`profiles.user_id`)).executeTakeFirst())?.user_id;
}

export async function findRoster(
  db: Database,
  viewerId: string,
  communityId: string,
  status: MembershipStatus,
  after?: InstantAndId,
): Promise<RosterEntry[]> {
  const { rows } = await sql<Omit<RosterEntry, keyof MemberCard> & { card: MemberCard }>`
    select ${cardOrStandIn(viewerId, sql`listed.user_id`)} as card, listed.status, listed.role, listed.since,
      listed.user_id = (select owner_id from communities where id = ${communityId}) as owner
    from (
      select * from memberships
      where community_id = ${communityId} and status = ${status} and ${showsTo(viewerId, communityId)}
        ${after ? sql`and (since, user_id) > (${after[0]}, ${after[1]})` : sql``}
      order by since, user_id limit ${sql.lit(PAGE_SIZE + 1)}
    ) listed order by listed.since, listed.user_id`.execute(db);
  return rows.map(({ card, ...place }) => ({ ...card, ...place }));
}
