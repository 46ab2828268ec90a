import { DISCOVER_LIMITS } from '@contract/limits';
import type { PlanSummary } from '@contract/plans';
import dayjs from 'dayjs';

import { planStrings } from '@/i18n/en/plans';

import { dayPart, differsFromPhone, turnClock, wallClock, written } from './clock';

type Timed = Pick<PlanSummary, 'starts_at' | 'ends_at' | 'timezone' | 'area_name'>;

const { t } = planStrings;

export const startDay = (plan: Timed): string => dayPart(wallClock(plan.starts_at, plan.timezone));

export const fullDay = (plan: Timed): string => written('day', plan.starts_at, plan.timezone);

/** "Today" or "Tomorrow", when that is true both at the place and for the reader. */
export function nearDay(plan: Timed): string | undefined {
  const now = dayjs();
  const there = wallClock(now, plan.timezone);
  if (dayPart(there) !== now.format('YYYY-MM-DD')) return undefined;
  if (startDay(plan) === dayPart(there)) return t('time.today');
  return startDay(plan) === dayPart(turnClock(there, 1, 'day')) ? t('time.tomorrow') : undefined;
}

function zoned(time: string, plan: Timed): string {
  return differsFromPhone(plan.starts_at, plan.timezone) ? t('time.zoned', { time, area: plan.area_name }) : time;
}

export function startTime(plan: Timed): string {
  return zoned(written('time', plan.starts_at, plan.timezone), plan);
}

export function timeRange(plan: Timed): string {
  const [start, end] = [plan.starts_at, plan.ends_at].map((instant) => written('time', instant, plan.timezone));
  const sameDay = startDay(plan) === dayPart(wallClock(plan.ends_at, plan.timezone));
  return zoned(t(sameDay ? 'time.range' : 'time.overnight', { start, end }), plan);
}

/** For a plan that is too far ahead to be listed yet, which its host might otherwise think was lost. */
export function discoverDelay(start: dayjs.ConfigType): string | undefined {
  const listedFrom = dayjs(start).subtract(DISCOVER_LIMITS.days, 'day');
  return listedFrom.isAfter(dayjs(), 'day') ? t('listedFrom', { date: listedFrom.format('D MMMM') }) : undefined;
}
