import { z } from 'zod';

import type { CommunitySummary, NearbyCommunitiesQuery } from '../../../../contract/communities';
import { PAGE_SIZE } from '../../../../contract/limits';
import { areaAround, BAND_REACH_KM } from '../../shared/cells';
import type { Context } from '../../shared/context';
import { Listing, pageOf, readCursor } from '../../shared/paging';
import type { Viewer } from '../auth/viewer';
import { findNearbyCommunities } from './communities.queries';
import { viewpointOf } from './viewpoint';

const sizeAndId = z.tuple([z.int32(), z.guid()]);

export async function discoverCommunities(
  ctx: Context,
  viewer: Viewer,
  { band = '10–25 km', type, cursor }: NearbyCommunitiesQuery,
): Promise<Listing<CommunitySummary>> {
  const area = areaAround(viewpointOf(viewer, ctx.now()).cell, BAND_REACH_KM[band]);
  const found = await findNearbyCommunities(ctx.db, viewer.id, { area, type, after: readCursor(cursor, sizeAndId) });
  const { data, next } = pageOf(found, PAGE_SIZE, ({ size, id }) => [size, id]);
  return new Listing(
    data.map(({ size, ...community }) => community),
    next,
  );
}
