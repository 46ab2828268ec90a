import { sql, type Insertable } from 'kysely';

import type { ReportReceipt, ReportSnapshot, ReportState, ReportTarget } from '../../../../contract/reports';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';

const MOST_NOTE_CHARACTERS_KEPT = 10_000;

/** Makes all reports and decisions about one target take turns, so that the third report always counts three. */
export async function lockReportsOn(db: Database, { id }: ReportTarget): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`reports:${id}`}, 0))`.execute(db);
}

export async function findOpenSnapshot(
  db: Database,
  reporterId: string,
  { id }: ReportTarget,
): Promise<ReportSnapshot | undefined> {
  const open = db.selectFrom('reports').select('snapshot').where('target_id', '=', id).where('status', '=', 'open');
  return (await open.where('reporter_id', '=', reporterId).executeTakeFirst())?.snapshot;
}

/** A repeat joins the reporter's open report: a new note is added to it, and an urgent reason replaces another. */
export function upsertReport(db: Database, report: Insertable<Tables['reports']>): Promise<ReportReceipt> {
  return db
    .insertInto('reports')
    .values(report)
    .onConflict((clash) =>
      clash
        .columns(['target_type', 'target_id', 'reporter_id'])
        .where('status', '=', sql.lit('open'))
        .doUpdateSet({
          reason: sql`case when excluded.urgent and not reports.urgent then excluded.reason else reports.reason end`,
          snapshot: sql`excluded.snapshot`,
          filings: sql`reports.filings + 1`,
          urgent: sql`reports.urgent or excluded.urgent`,
          note: sql`case when strpos(reports.note, excluded.note) > 0 then reports.note
            else nullif(left(concat_ws(E'\\n\\n', reports.note, excluded.note), ${sql.lit(MOST_NOTE_CHARACTERS_KEPT)}), '') end`,
        }),
    )
    .returning(['id', 'status'])
    .executeTakeFirstOrThrow();
}

/** Members with an open report, leaving out any whose earlier report of the same thing was dismissed. */
export async function countReporters(db: Database, { type, id }: ReportTarget): Promise<number> {
  const { rows } = await sql`
    with filed as (select reporter_id, status from reports where target_type = ${type} and target_id = ${id})
    select reporter_id from filed where status = 'open'
    except select reporter_id from filed where status = 'dismissed'`.execute(db);
  return rows.length;
}

/** Gives how many filings they held. */
export async function closeOpenReports(
  db: Database,
  { type, id }: ReportTarget,
  status: ReportState,
  now: Date,
): Promise<number> {
  const closed = await db
    .updateTable('reports')
    .set({ status, closed_at: now })
    .where('target_type', '=', type)
    .where('target_id', '=', id)
    .where('status', '=', 'open')
    .returning('filings')
    .execute();
  return closed.reduce((sum, { filings }) => sum + filings, 0);
}
