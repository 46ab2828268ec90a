import { sql, type Insertable, type RawBuilder, type Selectable, type Updateable } from 'kysely';

import type { CommunityDetail, OwnCommunity } from '../../../../contract/communities';
import type { MembershipStatus } from '../../../../contract/communities-limits';
import { PAGE_SIZE } from '../../../../contract/limits';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';
import { mayViewCommunity, mayViewMember, photoPassed } from '../../database/visibility';
import { chatIdFor } from '../chat/membership.queries';
import { photoJson } from '../photos/photos.queries';
import { memberCard } from '../profiles/member-card';
import { textAsSeenBy } from '../screening/own-texts';
import { communitySummaryColumns, waitingCountColumn } from './community-summary';

export type CommunityRow = Selectable<Tables['communities']>;
type NewCommunity = Insertable<Tables['communities']>;

/** Every change to a community or its memberships takes this lock first, and before any lock on its plans. */
export function lockCommunity(
  db: Database,
  viewerId: string,
  communityId: string,
): Promise<(CommunityRow & { visible: boolean }) | undefined> {
  const community = db.selectFrom('communities').where('id', '=', communityId).forNoKeyUpdate();
  return community.selectAll().select(mayViewCommunity(viewerId).as('visible')).executeTakeFirst();
}

/** With no `client_id` to go by, a community of the same owner that is the same in every way is a repeat. */
export async function findRepeatedCommunity(db: Database, wanted: NewCommunity): Promise<string | undefined> {
  const { owner_id, client_id, name, type, join_mode, city_id, description = '' } = wanted;
  const same = client_id
    ? sql`client_id = ${client_id}`
    : sql`(${textAsSeenBy(owner_id!, 'community', 'name')}, type, join_mode, city_id, ${textAsSeenBy(owner_id!, 'community', 'description')})
        = (${name}, ${type}, ${join_mode}, ${city_id}, ${description})`;
  const { rows } = await sql<{
    id: string;
  }>`select id from communities where owner_id = ${owner_id} and ${same}`.execute(db);
  return rows[0]?.id;
}

export function insertCommunity(db: Database, community: NewCommunity): Promise<CommunityRow> {
  return db.insertInto('communities').values(community).returningAll().executeTakeFirstOrThrow();
}

export async function changeCommunityRow(
  db: Database,
  communityId: string,
  change: Updateable<Tables['communities']>,
): Promise<void> {
  await db.updateTable('communities').set(change).where('id', '=', communityId).execute();
}

export async function deleteCommunityRow(db: Database, communityId: string): Promise<void> {
  await db.deleteFrom('communities').where('id', '=', communityId).execute();
}

export async function findCommunityDetail(
  db: Database,
  viewerId: string,
  communityId: string,
): Promise<CommunityDetail | undefined> {
  const { rows } = await sql<CommunityDetail>`
    select ${communitySummaryColumns(viewerId)}, ${waitingCountColumn(viewerId)}, communities.city_id,
      (select ${photoJson} from photos where photos.id = communities.cover_id and ${photoPassed(viewerId)}) as cover,
      case when own.status = 'active' and ${mayViewMember(viewerId, sql`communities.owner_id`)}
        then ${memberCard(viewerId, sql`communities.owner_id`)} end as owner,
      ${chatIdFor(viewerId, 'community', sql`communities.id`)} as conversation_id
    from communities left join memberships own on own.community_id = communities.id and own.user_id = ${viewerId}
    where communities.id = ${communityId} and ${mayViewCommunity(viewerId)}`.execute(db);
  return rows[0];
}

/** Invitations come first, since they wait for an answer. */
export const OWN_STATUSES = ['invited', 'active', 'requested'] as const;
export type OwnPosition = [status: MembershipStatus, since: string, id: string];

export async function findOwnCommunities(
  db: Database,
  viewerId: string,
  onlyAsAdmin: boolean,
  after?: OwnPosition,
): Promise<OwnCommunity[]> {
  const rank = (status: unknown): RawBuilder<number> => sql`array_position(${OWN_STATUSES}::text[], ${status})`;
  const own = sql`${rank(sql`own.status`)}, own.since, own.community_id`;
  const { rows } = await sql<OwnCommunity>`
    select ${communitySummaryColumns(viewerId)}, ${waitingCountColumn(viewerId)}
    from memberships own join communities on communities.id = own.community_id
    where own.user_id = ${viewerId} and own.status <> 'removed' and ${mayViewCommunity(viewerId)}
      ${onlyAsAdmin ? sql`and own.role = 'admin'` : sql``}
      ${after ? sql`and (${own}) > (${rank(after[0])}, ${after[1]}, ${after[2]})` : sql``}
    order by ${own} limit ${sql.lit(PAGE_SIZE + 1)}`.execute(db);
  return rows;
}
