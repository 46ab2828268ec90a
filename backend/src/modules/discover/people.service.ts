import { z } from 'zod';

import { PAGE_SIZE } from '../../../../contract/limits';
import type { NearbyPerson, PeopleQuery } from '../../../../contract/people';
import { ageOn } from '../../shared/age';
import { areaAround, BAND_REACH_KM, bandBetween } from '../../shared/cells';
import type { Context } from '../../shared/context';
import { FIRST_ID, LAST_ID, pageOf, readCursor, type Listing } from '../../shared/paging';
import type { Viewer } from '../auth/viewer';
import { showsAsVisiting } from '../travel/visiting';
import { CATEGORY_INTERESTS } from './category-interests';
import { findNearbyPeople, type Stretch } from './people.queries';
import { viewpointOf } from './viewpoint';

const verifiedAndId = z.tuple([z.boolean(), z.guid().toLowerCase()]);

/**
 * People come in the order of their random ids, which says nothing of where they are. Each viewer starts just past
 * their own id and wraps round, so that the same few members don't top everyone's list.
 */
function stretchesLeft(viewerId: string, position?: z.output<typeof verifiedAndId>): Stretch[] {
  const all = [true, false].flatMap((verified) => [
    { verified, after: viewerId, before: LAST_ID },
    { verified, after: FIRST_ID, before: viewerId },
  ]);
  if (!position) return all;
  const [verified, lastId] = position;
  const [current, ...later] = all.slice((verified ? 0 : 2) + (lastId > viewerId ? 0 : 1));
  return [{ ...current, after: lastId }, ...later];
}

export async function discoverPeople(ctx: Context, viewer: Viewer, query: PeopleQuery): Promise<Listing<NearbyPerson>> {
  const now = ctx.now();
  const { cell } = viewpointOf(viewer, now);
  const km = BAND_REACH_KM[query.band ?? '10–25 km'];
  const stretches = stretchesLeft(viewer.id, readCursor(query.cursor, verifiedAndId));
  const rows = await findNearbyPeople(ctx.db, viewer.id, now, {
    area: areaAround(cell, km),
    stretches: stretches.filter(({ verified }) => verified || !query.verified_only),
    intent: query.intent,
    anyInterestOf: query.category && CATEGORY_INTERESTS[query.category],
  });

  const people = rows.map(({ birth_date, geohash5, trip_cell, ...person }) => {
    const visiting = showsAsVisiting(cell, km, geohash5, trip_cell);
    return {
      ...person,
      age: ageOn(birth_date, now),
      visiting,
      distance_band: bandBetween(cell, visiting ? trip_cell : geohash5),
    };
  });
  return pageOf(people, PAGE_SIZE, ({ verified, id }) => [verified, id]);
}
