import type { ViewStamp } from '../../../../contract/blocks';
import type { Context } from '../../shared/context';
import { tellMembers } from '../../socket/rooms';
import { findViewStamp, raiseViewStamps } from './view-stamps.queries';

/** Has these members' apps drop their saved copies, now or when next online. Blocks and reports look alike to them. */
export async function outdateViews(ctx: Context, memberIds: string[]): Promise<void> {
  await raiseViewStamps(ctx.db, memberIds);
  tellMembers(ctx, memberIds, 'view:changed');
}

export async function readViewStamp(ctx: Context, memberId: string): Promise<ViewStamp> {
  return { stamp: await findViewStamp(ctx.db, memberId) };
}
