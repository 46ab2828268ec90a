import type { Context } from '../../shared/context';
import { tellMembers } from '../../socket/rooms';
import { findDelivery, moveToEnd } from './approved.queries';

/** Sends a message that was held to those who should have had it. */
export async function deliverApproved(ctx: Context, messageId: string): Promise<void> {
  await moveToEnd(ctx.db, messageId);
  const delivery = await findDelivery(ctx.db, messageId);
  if (!delivery) return;
  const { recipients, ...message } = delivery;
  tellMembers(ctx, recipients, 'message:new', message);
}
