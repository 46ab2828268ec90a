import { DateTime } from 'luxon';

import { PLAN_LIMITS } from '../../../../contract/limits';
import type { PlanChangeBody } from '../../../../contract/plans';
import { invalid } from '../../shared/refusal';

export interface Schedule {
  starts_at: string;
  ends_at: string;
}

type End = 'starts' | 'ends';
type GivenTimes = Pick<PlanChangeBody, `${End}_${'at' | 'local'}`>;

const WALL_CLOCK = "yyyy-MM-dd'T'HH:mm";
const { leadMinutes, horizonDays, longestHours } = PLAN_LIMITS;

function instantOfWallClock(wallClock: string, zone: string, field: string, current?: DateTime): DateTime {
  if (current?.toFormat(WALL_CLOCK) === wallClock) return current;
  const time = DateTime.fromISO(wallClock, { zone });
  const clock = wallClock.slice(-'HH:mm'.length);
  if (time.toFormat(WALL_CLOCK) !== wallClock) {
    throw invalid(field, `There is no ${clock} that night, because the clocks go forward. Choose another time.`);
  }
  if (time.getPossibleOffsets().length > 1) {
    throw invalid(
      field,
      `${clock} happens twice that night, because the clocks go back. Choose a time before or after.`,
    );
  }
  return time;
}

function resolveEnd(end: End, given: GivenTimes, zone: string, current?: Schedule): { time: DateTime; field: string } {
  const [instant, wallClock, before] = [given[`${end}_at`], given[`${end}_local`], current?.[`${end}_at`]];
  const kept = before ? DateTime.fromISO(before, { zone }) : undefined;
  const field = `${end}_${wallClock ? 'local' : 'at'}`;
  if (instant && wallClock) throw invalid(field, `Send ${end}_at or ${end}_local, not both.`);

  const time = wallClock
    ? instantOfWallClock(wallClock, zone, field, kept)
    : instant
      ? DateTime.fromISO(instant)
      : kept;
  if (!time?.isValid) throw invalid(field, `Say when the plan ${end}.`);
  return { time, field };
}

/** The times that a new or changed plan gets. `current` fills in what a change leaves out. */
export function resolveSchedule(given: GivenTimes, zone: string, now: Date, current?: Schedule): Schedule {
  const start = resolveEnd('starts', given, zone, current);
  const end = resolveEnd('ends', given, zone, current);
  const schedule = { starts_at: start.time.toJSDate().toISOString(), ends_at: end.time.toJSDate().toISOString() };

  if (schedule.starts_at !== current?.starts_at) {
    const minutesAhead = (start.time.toMillis() - now.getTime()) / 60_000;
    if (minutesAhead < leadMinutes)
      throw invalid(start.field, `A plan must start at least ${leadMinutes} minutes from now.`);
    if (minutesAhead > horizonDays * 24 * 60)
      throw invalid(start.field, `A plan can start at most ${horizonDays} days from now.`);
  }
  const hours = end.time.diff(start.time).as('hours');
  if (hours <= 0) throw invalid(end.field, 'The end must be after the start.');
  if (hours > longestHours) throw invalid(end.field, `A plan can last at most ${longestHours} hours.`);
  return schedule;
}
