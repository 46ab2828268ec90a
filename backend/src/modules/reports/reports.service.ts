import { REPORT_REASONS } from '../../../../contract/catalog';
import { PAGE_SIZE } from '../../../../contract/limits';
import type { MetMember, NewReportBody, ReportReceipt, ReportTarget } from '../../../../contract/reports';
import { REPORT_LIMITS } from '../../../../contract/reports-limits';
import { transact, type Context } from '../../shared/context';
import { instantAndId, pageOf, readCursor, type Listing } from '../../shared/paging';
import { missing, notAllowed } from '../../shared/refusal';
import { outdateViews } from '../blocks/view-stamps.service';
import { setHidden } from '../screening/review.service';
import { findEvidence, findHolders } from './evidence.queries';
import { findMetMembers } from './met.queries';
import { closeOpenReports, lockReportsOn, tallyReports, upsertReport } from './reports.queries';

export async function hideOrRestore(ctx: Context, target: ReportTarget, hidden: boolean): Promise<void> {
  await setHidden(ctx, target, hidden);
  await outdateViews(ctx, await findHolders(ctx.db, target));
}

export function fileReport(ctx: Context, reporterId: string, body: NewReportBody): Promise<ReportReceipt> {
  const target = { type: body.target_type, id: body.target_id };
  return transact(ctx, async (ctx) => {
    await lockReportsOn(ctx.db, target);
    const evidence = await findEvidence(ctx.db, reporterId, target);
    if (!evidence) throw missing(target.type);
    const { subject_id, ...snapshot } = evidence;
    if (subject_id === reporterId) throw notAllowed('own_content', `You can't report your own ${target.type}.`);

    const before = await tallyReports(ctx.db, target);
    const receipt = await upsertReport(ctx.db, {
      ...body,
      note: body.note || null,
      reporter_id: reporterId,
      subject_id,
      urgent: REPORT_REASONS.some(({ id, urgent }) => urgent && id === body.reason),
      snapshot: JSON.stringify(snapshot),
      created_at: ctx.now(),
    });
    const { reporters } = await tallyReports(ctx.db, target);
    if (reporters > before.reporters && reporters >= REPORT_LIMITS.reportersToHide)
      await hideOrRestore(ctx, target, true);
    return receipt;
  });
}

export async function listMetMembers(ctx: Context, viewerId: string, cursor?: string): Promise<Listing<MetMember>> {
  const rows = await findMetMembers(ctx.db, viewerId, readCursor(cursor, instantAndId));
  return pageOf(rows, PAGE_SIZE, ({ met_at, id }) => [met_at, id]);
}

/** Decides every open report on the target, and gives how many there were. Actioning hides it; dismissal restores it. */
export function closeReports(ctx: Context, target: ReportTarget, outcome: 'actioned' | 'dismissed'): Promise<number> {
  return transact(ctx, async (ctx) => {
    await lockReportsOn(ctx.db, target);
    const { reporters, actioned_before } = await tallyReports(ctx.db, target);
    const closed = await closeOpenReports(ctx.db, target, outcome, ctx.now());
    // Dismissing a late report must not undo an earlier decision to take the target down.
    const earlierDecisionStands = actioned_before && reporters < REPORT_LIMITS.reportersToHide;
    if (outcome === 'actioned') await hideOrRestore(ctx, target, true);
    else if (closed > 0 && !earlierDecisionStands) await hideOrRestore(ctx, target, false);
    return closed;
  });
}
