import type { Context } from '../../shared/context';
import { closeSockets, memberRoom } from '../../socket/rooms';
import { outdateViews } from '../blocks/view-stamps.service';
import { tellOfCancellation, tellOfLeaving } from '../plans/plan-notices';
import { changePlanRow, lockPlan } from '../plans/plans.queries';
import { findRequest } from '../plans/requests.queries';
import { applyRequestStatus } from '../plans/requests.service';
import { findHolders } from '../reports/evidence.queries';
import { deleteSessionsOf, findStandingRequests, lockLivePlansOf } from './account.queries';

/** Steps that take a member out of the app. Each runs inside the transaction that suspends or deletes them. */

export async function signOutEverywhere(ctx: Context, userId: string): Promise<void> {
  await deleteSessionsOf(ctx.db, userId);
  closeSockets(ctx, memberRoom(userId));
}

export async function cancelHostedPlans(ctx: Context, hostId: string): Promise<void> {
  for (const plan of await lockLivePlansOf(ctx.db, hostId, ctx.now())) {
    await changePlanRow(ctx.db, plan.id, { status: 'cancelled' });
    await tellOfCancellation(ctx, plan);
  }
}

/** A deletion leaves past plans too, so that every plan's count of guests still holds once the requests are purged. */
export async function leaveJoinedPlans(ctx: Context, guestId: string, { keepPast = false } = {}): Promise<void> {
  for (const { id, plan_id } of await findStandingRequests(ctx.db, guestId)) {
    const plan = await lockPlan(ctx.db, guestId, plan_id);
    const request = await findRequest(ctx.db, guestId, id);
    if (!plan || !request) continue;
    const goesAhead = plan.status !== 'cancelled' && plan.ends_at > ctx.now().toISOString();
    if (keepPast && !goesAhead) continue;
    await applyRequestStatus(ctx, plan, request, 'withdrawn');
    if (goesAhead && request.status === 'confirmed') await tellOfLeaving(ctx, plan);
  }
}

/** Call before the member leaves their chats, which is how those who hold copies are found. */
export async function outdateCopiesOf(ctx: Context, userId: string): Promise<void> {
  await outdateViews(ctx, await findHolders(ctx.db, { type: 'profile', id: userId }));
}
