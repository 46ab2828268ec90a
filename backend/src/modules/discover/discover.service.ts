import type { DiscoverQuery } from '../../../../contract/discover';
import { DISCOVER_LIMITS, PAGE_SIZE } from '../../../../contract/limits';
import type { PlanSummary } from '../../../../contract/plans';
import { areaAround, BAND_REACH_KM } from '../../shared/cells';
import type { Context } from '../../shared/context';
import { instantAndId, FIRST_ID, pageOf, readCursor, type InstantAndId, type Listing } from '../../shared/paging';
import { DAY_SECONDS } from '../../shared/rate-limits';
import type { Viewer } from '../auth/viewer';
import { findNearbyPlans } from './plans.queries';
import { viewpointOf } from './viewpoint';

export async function discoverPlans(ctx: Context, viewer: Viewer, query: DiscoverQuery): Promise<Listing<PlanSummary>> {
  const now = ctx.now();
  const week = { from: now, until: new Date(now.getTime() + DISCOVER_LIMITS.days * DAY_SECONDS * 1000) };
  const { cell, dates = week } = viewpointOf(viewer, now);
  const from = dates.from > now ? dates.from : now;
  const km = Math.min(DISCOVER_LIMITS.planKm, BAND_REACH_KM[query.band ?? '25+ km']);
  const cursor = readCursor(query.cursor, instantAndId);
  const after: InstantAndId = cursor && new Date(cursor[0]) >= from ? cursor : [from.toISOString(), FIRST_ID];

  const plans = await findNearbyPlans(ctx.db, viewer.id, now, {
    area: areaAround(cell, km),
    after,
    until: dates.until,
    category: query.category,
    intent: query.intent,
  });
  return pageOf(plans, PAGE_SIZE, (plan) => [plan.starts_at, plan.id]);
}
