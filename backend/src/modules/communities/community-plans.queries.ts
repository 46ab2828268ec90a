import { sql, type RawBuilder } from 'kysely';

import { PAGE_SIZE } from '../../../../contract/limits';
import type { PlanSummary } from '../../../../contract/plans';
import type { Database } from '../../database/connection';
import { mayViewPlan } from '../../database/visibility';
import type { InstantAndId } from '../../shared/paging';
import { planSummaryColumns } from '../plans/plan-summary';
import type { PlanRow } from '../plans/plans.queries';
import type { RequestRow } from '../plans/requests.queries';

const upcomingIn = (communityId: string, now: Date): RawBuilder<boolean> =>
  sql`plans.community_id = ${communityId} and plans.status <> 'cancelled' and plans.ends_at > ${now}`;

export async function findCommunityPlans(
  db: Database,
  viewerId: string,
  communityId: string,
  now: Date,
  after?: InstantAndId,
): Promise<PlanSummary[]> {
  const { rows } = await sql<PlanSummary>`
    select ${planSummaryColumns(viewerId, now)} from plans
    where ${upcomingIn(communityId, now)} and ${mayViewPlan(viewerId)}
      ${after ? sql`and (plans.starts_at, plans.id) > (${after[0]}, ${after[1]})` : sql``}
    order by plans.starts_at, plans.id limit ${sql.lit(PAGE_SIZE + 1)}`.execute(db);
  return rows;
}

export async function lockUpcomingPlans(db: Database, communityId: string, now: Date): Promise<PlanRow[]> {
  const upcoming = sql<PlanRow>`select * from plans where ${upcomingIn(communityId, now)} order by id for no key update`;
  return (await upcoming.execute(db)).rows;
}

export async function findLiveRequests(db: Database, memberId: string, planIds: string[]): Promise<RequestRow[]> {
  const { rows } = await sql<RequestRow>`
    select id, status, plan_id, user_id from plan_requests
    where user_id = ${memberId} and plan_id = any(${planIds}::uuid[]) and status in ('requested', 'confirmed')`.execute(
    db,
  );
  return rows;
}
