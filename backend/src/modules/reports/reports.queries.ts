import { sql, type Insertable } from 'kysely';

import type { ReportReceipt, ReportState, ReportTarget } from '../../../../contract/reports';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';

const MOST_NOTE_CHARACTERS_KEPT = 10_000;

/** Makes all reports and decisions about one target take turns, so that the third report always counts three. */
export async function lockReportsOn(db: Database, { id }: ReportTarget): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`reports:${id}`}, 0))`.execute(db);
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
          urgent: sql`reports.urgent or excluded.urgent`,
          note: sql`case when strpos(reports.note, excluded.note) > 0 then reports.note
            else nullif(left(concat_ws(E'\\n\\n', reports.note, excluded.note), ${sql.lit(MOST_NOTE_CHARACTERS_KEPT)}), '') end`,
        }),
    )
    .returning(['id', 'status'])
    .executeTakeFirstOrThrow();
}

export interface ReportTally {
  /** Members with an open report, leaving out any whose earlier report of the same thing was dismissed. */
  reporters: number;
  actioned_before: boolean;
}

export async function tallyReports(db: Database, { type, id }: ReportTarget): Promise<ReportTally> {
  const { rows } = await sql<ReportTally>`
    with filed as (select reporter_id, status from reports where target_type = ${type} and target_id = ${id})
    select exists (select from filed where status = 'actioned') as actioned_before,
      (select count(*)::int from (select reporter_id from filed where status = 'open'
        except select reporter_id from filed where status = 'dismissed') counted) as reporters`.execute(db);
  return rows[0];
}

export async function closeOpenReports(
  db: Database,
  { type, id }: ReportTarget,
  status: ReportState,
  now: Date,
): Promise<number> {
  const { numUpdatedRows } = await db
    .updateTable('reports')
    .set({ status, closed_at: now })
    .where('target_type', '=', type)
    .where('target_id', '=', id)
    .where('status', '=', 'open')
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}
