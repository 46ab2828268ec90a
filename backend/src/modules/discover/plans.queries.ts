import { sql } from 'kysely';

import type { Category, Intent } from '../../../../contract/catalog';
import { PAGE_SIZE } from '../../../../contract/limits';
import type { PlanSummary } from '../../../../contract/plans';
import type { Database } from '../../database/connection';
import { mayViewPlan } from '../../database/visibility';
import { areaRows, inArea, type Area } from '../../shared/cells';
import type { InstantAndId } from '../../shared/paging';
import { planSummaryColumns } from '../plans/plan-summary';

export interface PlanSearch {
  area: Area;
  after: InstantAndId;
  until: Date;
  category?: Category;
  /** The host's. */
  intent?: Intent[];
}

export async function findNearbyPlans(
  db: Database,
  viewerId: string,
  now: Date,
  search: PlanSearch,
): Promise<PlanSummary[]> {
  const { area, after, until, category, intent } = search;
  const firstPage = sql`order by plans.starts_at, plans.id limit ${sql.lit(PAGE_SIZE + 1)}`;
  const { rows } = await sql<PlanSummary>`
    select ${planSummaryColumns(viewerId, now)} from (
      select plans.* from ${areaRows(area)}, lateral (
        select * from plans
        where ${inArea(sql`plans.area_geohash5`)} and plans.status <> 'cancelled' and plans.partner_id is null
          and (plans.starts_at, plans.id) > (${after[0]}, ${after[1]}) and plans.starts_at < ${until}
          ${category ? sql`and plans.category = ${category}` : sql``}
          ${intent ? sql`and (select intent from profiles where user_id = plans.host_id) = any(${intent})` : sql``}
          and ${mayViewPlan(viewerId)}
        ${firstPage}) plans
      ${firstPage}) plans
    ${firstPage}`.execute(db);
  return rows;
}
