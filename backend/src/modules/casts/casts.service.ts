import { DateTime } from 'luxon';

import type { DailyCast } from '../../../../contract/casts';
import { DISCLAIMER } from '../../../../contract/zodiac';
import { skyOfDay, writeForecast } from '../../astrology/forecast';
import { transact, type Context } from '../../shared/context';
import { localTime } from '../../shared/local-time';
import type { Viewer } from '../auth/viewer';
import { viewpointOf } from '../discover/viewpoint';
import { notify, type NoticeKind } from '../notices/notify';
import {
  deleteCastsBefore,
  deleteNoticesOfKind,
  findMorningPage,
  findToday,
  findZones,
  insertCasts,
} from './casts.queries';
import { stepToHost, stepToward } from './next-step';

const MORNING_HOUR = 6;
const PAGE = 500;
const BEFORE_EVERY_ID = '00000000-0000-0000-0000-000000000000';
/** Dates differ by up to two around the world, and a traveller may come back to one. */
const DAYS_KEPT = 2;

const FORECAST_READY: NoticeKind = { name: 'forecast_ready', topic: 'forecasts' };

export async function todaysCast(ctx: Context, viewer: Viewer): Promise<DailyCast> {
  const now = ctx.now();
  const zone = viewer.timezone!;
  const { date } = localTime(now, zone);
  const view = viewpointOf(viewer, now);
  // A trip that hasn't begun is no place for something to do this week.
  const cell = view.dates && view.dates.from > now ? viewer.geohash5! : view.cell;
  const { chart, interests, written, opening } = await findToday(ctx.db, viewer.id, date, cell, now);
  if (!written) {
    const sky = skyOfDay(date, zone);
    await insertCasts(ctx.db, sky, [viewer.id], [writeForecast(chart, viewer.id, sky)]);
    return todaysCast(ctx, viewer);
  }
  const step = opening ? stepToward(opening) : stepToHost(interests, viewer.id, date);
  return { date, ...written, ...step, disclaimer: DISCLAIMER };
}

async function writeMorningIn(ctx: Context, zone: string, morning: DateTime): Promise<void> {
  const sky = skyOfDay(morning.toISODate()!, zone);
  const search = { zone, date: sky.date, joinedBefore: morning.toJSDate(), size: PAGE };
  for (let afterId: string | undefined = BEFORE_EVERY_ID; afterId;) {
    const page = await findMorningPage(ctx.db, { ...search, afterId });
    afterId = page.at(PAGE - 1)?.id;
    const owed = page.filter(({ chart }) => chart);
    if (owed.length === 0) continue;

    const ids = owed.map(({ id }) => id);
    const forecasts = owed.map(({ id, chart }) => writeForecast(chart!, id, sky));
    await transact(ctx, async (ctx) => {
      const to = await insertCasts(ctx.db, sky, ids, forecasts);
      // Yesterday's notice would open today's forecast, and a year of them would bury the inbox.
      await deleteNoticesOfKind(ctx.db, to, FORECAST_READY.name);
      await notify(ctx, { to, kind: FORECAST_READY, link: '/today', text: 'Your forecast for today is ready.' });
    });
  }
}

/** Writes whatever is owed wherever it is past 06:00, so a late run makes up for a missed one. */
export async function writeMorningCasts(ctx: Context): Promise<void> {
  const now = DateTime.fromJSDate(ctx.now(), { zone: 'utc' });
  for (const zone of await findZones(ctx.db)) {
    const morning = now.setZone(zone).set({ hour: MORNING_HOUR }).startOf('hour');
    if (morning <= now) await writeMorningIn(ctx, zone, morning);
  }
  await deleteCastsBefore(ctx.db, now.minus({ days: DAYS_KEPT }).toISODate()!);
}
