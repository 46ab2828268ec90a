import { sql } from 'kysely';

import type { RequestState, RequestStatus } from '../../../../contract/plans';
import type { Database } from '../../database/connection';
import { mayViewMember } from '../../database/visibility';

export interface RequestRow extends RequestState {
  plan_id: string;
  user_id: string;
}

/** Undefined when the member has asked for this plan before. */
export function insertRequest(
  db: Database,
  planId: string,
  userId: string,
  message: string | null,
): Promise<RequestState | undefined> {
  return db
    .insertInto('plan_requests')
    .values({ plan_id: planId, user_id: userId, message })
    .onConflict((conflict) => conflict.columns(['plan_id', 'user_id']).doNothing())
    .returning(['id', 'status'])
    .executeTakeFirst();
}

export function findRequest(
  db: Database,
  viewerId: string,
  requestId: string,
): Promise<(RequestRow & { guest_visible: boolean }) | undefined> {
  return db
    .selectFrom('plan_requests')
    .select([
      'id',
      'status',
      'plan_id',
      'user_id',
      mayViewMember(viewerId, sql`plan_requests.user_id`).as('guest_visible'),
    ])
    .where('id', '=', requestId)
    .executeTakeFirst();
}

export async function setRequestStatus(
  db: Database,
  requestId: string,
  status: RequestStatus,
  now: Date,
): Promise<void> {
  await db.updateTable('plan_requests').set({ status, updated_at: now }).where('id', '=', requestId).execute();
}

/** False when the member is not a confirmed guest. */
export async function setGuestOptIn(db: Database, planId: string, userId: string, optIn: boolean): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('plan_requests')
    .set({ reading_opt_in: optIn })
    .where('plan_id', '=', planId)
    .where('user_id', '=', userId)
    .where('status', '=', 'confirmed')
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
