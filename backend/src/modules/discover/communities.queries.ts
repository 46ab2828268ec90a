import { sql } from 'kysely';

import type { CommunitySummary } from '../../../../contract/communities';
import type { CommunityType } from '../../../../contract/communities-limits';
import { PAGE_SIZE } from '../../../../contract/limits';
import type { Database } from '../../database/connection';
import { mayViewCommunity } from '../../database/visibility';
import { areaRows, inArea, type Area } from '../../shared/cells';
import { communitySummaryColumns } from '../communities/community-summary';

export interface CommunitySearch {
  area: Area;
  type?: CommunityType;
  after?: [size: number, id: string];
}

/** Largest first. `size` is the count that they are ordered by, which takes no account of blocks. */
export async function findNearbyCommunities(
  db: Database,
  viewerId: string,
  { area, type, after }: CommunitySearch,
): Promise<(CommunitySummary & { size: number })[]> {
  const firstPage = sql`order by communities.member_count desc, communities.id desc limit ${sql.lit(PAGE_SIZE + 1)}`;
  const { rows } = await sql<CommunitySummary & { size: number }>`
    select ${communitySummaryColumns(viewerId)}, communities.member_count as size from (
      select communities.* from ${areaRows(area)}, lateral (
        select * from communities
        where ${inArea(sql`communities.geohash5`)} and communities.join_mode <> 'invite'
          ${after ? sql`and (communities.member_count, communities.id) < (${after[0]}, ${after[1]})` : sql``}
          ${type ? sql`and communities.type = ${type}` : sql``}
          and ${mayViewCommunity(viewerId)}
        ${firstPage}) communities
      ${firstPage}) communities
    ${firstPage}`.execute(db);
  return rows;
}
