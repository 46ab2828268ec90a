import { sql } from 'kysely';

import type { RequestStatus } from '../../../../contract/plans';
import type { Database } from '../../database/connection';
import { notBlocked } from '../../database/visibility';
import type { PlanRow } from './plans.queries';

export async function findGuestsToTell(
  db: Database,
  plan: { id: string; host_id: string },
  statuses: RequestStatus[],
): Promise<string[]> {
  const { rows } = await sql<{ user_id: string }>`
    select user_id from plan_requests
    where plan_id = ${plan.id} and status = any(${statuses}) and ${notBlocked(plan.host_id, sql`user_id`)}`.execute(db);
  return rows.map((row) => row.user_id);
}

type Audience = Pick<PlanRow, 'id' | 'host_id' | 'partner_id' | 'community_id'>;

export async function findUnannouncedPlan(db: Database, planId: string, now: Date): Promise<Audience | undefined> {
  const { rows } = await sql<Audience>`
    select id, host_id, partner_id, community_id from plans
    where id = ${planId} and moderation = 'ok' and status = 'open' and starts_at > ${now} and not exists (
      select from notices where plan_id = ${planId} and kind in ('plan_proposed', 'community_plan'))
      and (partner_id is null or exists (
        select from togethers where status = 'active' and host_id in (user_a, user_b) and partner_id in (user_a, user_b)))`.execute(
    db,
  );
  return rows[0];
}
