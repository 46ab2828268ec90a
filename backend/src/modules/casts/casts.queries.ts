import { sql } from 'kysely';

import type { Interest } from '../../../../contract/catalog';
import type { Sky } from '../../../../contract/readings';
import type { DaySky } from '../../astrology/forecast';
import type { Chart } from '../../astrology/signs';
import { compiledOnce } from '../../database/compiled-once';
import type { Database } from '../../database/connection';
import { chartJson } from '../profiles/chart';
import { openingFor, type Opening } from './openings.queries';

export interface TodayRow {
  chart: Chart;
  interests: Interest[];
  /** Null until it is written. */
  written: { forecast: string; sky: Sky } | null;
  opening: Opening | null;
}

const today = compiledOnce(
  ({ id, date, cell, now }: { id: string; date: string; cell: string; now: Date }) => sql<TodayRow>`
  select ${chartJson} as chart, interests, ${openingFor(sql`${cell}::text`, sql`${now}::timestamptz`)} as opening,
    (select json_build_object('forecast', forecast, 'sky', json_build_object('moon_sign', moon_sign, 'phase', phase))
      from daily_casts where daily_casts.user_id = me.user_id and date = ${date}) as written
  from profiles me where me.user_id = ${id}`,
);

export async function findToday(db: Database, id: string, date: string, cell: string, now: Date): Promise<TodayRow> {
  return (await today(db, { id, date, cell, now }))[0];
}

/** The first forecast for a member and date stands. Gives those who had none. */
export async function insertCasts(db: Database, sky: DaySky, ids: string[], forecasts: string[]): Promise<string[]> {
  const { rows } = await sql<{ user_id: string }>`
    insert into daily_casts (user_id, date, forecast, moon_sign, phase)
    select id, ${sky.date}, forecast, ${sky.moon_sign}, ${sky.phase}
    from unnest(${ids}::uuid[], ${forecasts}::text[]) as given (id, forecast)
    on conflict do nothing returning user_id`.execute(db);
  return rows.map((row) => row.user_id);
}

export async function findZones(db: Database): Promise<string[]> {
  const { rows } = await sql<{ timezone: string }>`
    select distinct timezone from profiles where timezone is not null`.execute(db);
  return rows.map((row) => row.timezone);
}

export interface MorningPage {
  zone: string;
  date: string;
  joinedBefore: Date;
  afterId: string;
  size: number;
}

/** Members of a zone in the order of their ids. `chart` is null for those who aren't owed a forecast. */
export async function findMorningPage(db: Database, page: MorningPage): Promise<{ id: string; chart: Chart | null }[]> {
  // Scalar subqueries, so that a page costs the same whatever the planner believes about today's rows.
  const { rows } = await sql<{ id: string; chart: Chart | null }>`
    select user_id as id, case when not is_sample
      and (select true from daily_casts where daily_casts.user_id = profiles.user_id and date = ${page.date}) is null
      and (select status = 'active' and profile_complete and created_at < ${page.joinedBefore}
        from users where users.id = profiles.user_id)
      then ${chartJson} end as chart
    from profiles where timezone = ${page.zone} and user_id > ${page.afterId}
    order by user_id limit ${sql.lit(page.size)}`.execute(db);
  return rows;
}

export async function deleteNoticesOfKind(db: Database, ids: string[], kind: string): Promise<void> {
  await sql`delete from notices where user_id = any(${ids}::uuid[]) and kind = ${kind}`.execute(db);
}

export async function deleteCastsBefore(db: Database, date: string): Promise<void> {
  await db.deleteFrom('daily_casts').where('date', '<', date).execute();
}
