import { sql } from 'kysely';

import type { Intent, Interest } from '../../../../contract/catalog';
import { PAGE_SIZE } from '../../../../contract/limits';
import type { NearbyPerson } from '../../../../contract/people';
import type { Database } from '../../database/connection';
import { mayViewMember } from '../../database/visibility';
import { areaRows, inArea, type Area } from '../../shared/cells';
import { cardColumns } from '../profiles/member-card';
import { isVisiting, visitedCell } from '../travel/travel.queries';

/** The verified, or the other, members whose ids lie strictly between two ids. */
export interface Stretch {
  verified: boolean;
  after: string;
  before: string;
}

export interface PeopleSearch {
  area: Area;
  /** Read in this order, and only until the page is full. */
  stretches: Stretch[];
  intent?: Intent[];
  anyInterestOf?: Interest[];
}

export type PersonRow = Omit<NearbyPerson, 'age' | 'distance_band' | 'visiting'> & {
  birth_date: string;
  geohash5: string;
  trip_cell: string | null;
};

export async function findNearbyPeople(
  db: Database,
  viewerId: string,
  now: Date,
  search: PeopleSearch,
): Promise<PersonRow[]> {
  const { area, stretches, intent, anyInterestOf } = search;
  const onePage = sql`limit ${sql.lit(PAGE_SIZE + 1)}`;
  const each = (field: keyof Stretch): unknown[] => stretches.map((stretch) => stretch[field]);
  const firstMatches = sql`(verification = 'verified') = stretch.verified and user_id > stretch.after and user_id < stretch.before
    ${intent ? sql`and intent = any(${intent})` : sql``}
    ${anyInterestOf ? sql`and interests && ${anyInterestOf}::text[]` : sql``}
    and ${mayViewMember(viewerId, sql`profiles.user_id`)}
    order by user_id ${onePage}`;
  const { rows } = await sql<PersonRow>`
    select ${cardColumns(viewerId)}, birth_date, geohash5, sun_sign, intent, interests,
      ${visitedCell(now)} as trip_cell
    from (
      select stretch.turn, found.user_id
      from unnest(${each('verified')}::boolean[], ${each('after')}::uuid[], ${each('before')}::uuid[])
        with ordinality as stretch(verified, after, before, turn), lateral (
        select distinct nearby.user_id from ${areaRows(area)}, lateral (
          (select user_id from profiles where ${inArea(sql`profiles.geohash5`)} and ${firstMatches})
          union all
          (select user_id from trips join profiles using (user_id)
            where ${inArea(sql`trips.cell`)} and ${isVisiting(now)} and ${firstMatches})) nearby
        order by nearby.user_id ${onePage}) found
      order by stretch.turn ${onePage}) page
    join profiles using (user_id) order by page.turn, page.user_id`.execute(db);
  return rows;
}
