import { REPORT_REASONS } from '../../../../contract/catalog';
import { PAGE_SIZE } from '../../../../contract/limits';
import type { MetMember, NewReportBody, ReportReceipt, ReportTarget } from '../../../../contract/reports';
import { REPORT_LIMITS } from '../../../../contract/reports-limits';
import { transact, type Context } from '../../shared/context';
import { instantAndId, pageOf, readCursor, type Listing } from '../../shared/paging';
import { missing, notAllowed } from '../../shared/refusal';
import { outdateViews } from '../blocks/view-stamps.service';
import { setHidden } from '../screening/review.service';
import { isHiddenByStaff } from '../staff/log.queries';
import { findEvidence, findHolders } from './evidence.queries';
import { mergeSnapshots } from './merge-snapshots';
import { findMetMembers } from './met.queries';
import { closeOpenReports, countReporters, findOpenSnapshot, lockReportsOn, upsertReport } from './reports.queries';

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

    const before = await countReporters(ctx.db, target);
    const earlier = await findOpenSnapshot(ctx.db, reporterId, target);
    const receipt = await upsertReport(ctx.db, {
      ...body,
      note: body.note || null,
      reporter_id: reporterId,
      subject_id,
      urgent: REPORT_REASONS.some(({ id, urgent }) => urgent && id === body.reason),
      snapshot: JSON.stringify(earlier ? mergeSnapshots(earlier, snapshot) : snapshot),
      created_at: ctx.now(),
    });
    const reporters = await countReporters(ctx.db, target);
    if (reporters > before && reporters >= REPORT_LIMITS.reportersToHide) await hideOrRestore(ctx, target, true);
    return receipt;
  });
}

export async function listMetMembers(ctx: Context, viewerId: string, cursor?: string): Promise<Listing<MetMember>> {
  const rows = await findMetMembers(ctx.db, viewerId, readCursor(cursor, instantAndId));
  return pageOf(rows, PAGE_SIZE, ({ met_at, id }) => [met_at, id]);
}

/** Decides every open report on the target, and gives how many filings they held. Actioning hides it; dismissal restores it. */
export function closeReports(ctx: Context, target: ReportTarget, outcome: 'actioned' | 'dismissed'): Promise<number> {
  return transact(ctx, async (ctx) => {
    await lockReportsOn(ctx.db, target);
    const closed = await closeOpenReports(ctx.db, target, outcome, ctx.now());
    if (outcome === 'actioned') await hideOrRestore(ctx, target, true);
    // Dismissing late reports must not undo an earlier decision to take the target down.
    else if (closed > 0 && !(await isHiddenByStaff(ctx.db, target))) await hideOrRestore(ctx, target, false);
    return closed;
  });
}
