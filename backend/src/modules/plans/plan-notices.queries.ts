import { sql } from 'kysely';

import type { RequestStatus } from '../../../../contract/plans';
import type { Database } from '../../database/connection';
import { notBlocked } from '../../database/visibility';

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
