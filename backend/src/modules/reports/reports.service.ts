import type { ReportTarget } from '../../../../contract/reports';
import { REPORT_LIMITS } from '../../../../contract/reports-limits';
import { transact, type Context } from '../../shared/context';
import { closeOpenReports, lockReportsOn, tallyReports } from './reports.queries';

const TABLE_OF = { profile: 'users', message: 'messages', plan: 'plans', community: 'communities' } as const;

async function setHidden(ctx: Context, { type, id }: ReportTarget, hidden: boolean): Promise<void> {
  await ctx.db
    .updateTable(TABLE_OF[type])
    .set({ moderation: hidden ? 'hidden' : 'ok' })
    .where('id', '=', id)
    .execute();
}

/** Decides every open report on the target, and gives how many there were. Actioning hides it; dismissal restores it. */
export function closeReports(ctx: Context, target: ReportTarget, outcome: 'actioned' | 'dismissed'): Promise<number> {
  return transact(ctx, async (ctx) => {
    await lockReportsOn(ctx.db, target);
    const { reporters, actioned_before } = await tallyReports(ctx.db, target);
    const closed = await closeOpenReports(ctx.db, target, outcome, ctx.now());
    // Dismissing a late report must not undo an earlier decision to take the target down.
    const earlierDecisionStands = actioned_before && reporters < REPORT_LIMITS.reportersToHide;
    if (outcome === 'actioned') await setHidden(ctx, target, true);
    else if (closed > 0 && !earlierDecisionStands) await setHidden(ctx, target, false);
    return closed;
  });
}
