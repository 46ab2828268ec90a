import { DateTime } from 'luxon';

import { TRIP_LIMITS } from '../../../../contract/travel-limits';
import { invalid } from '../../shared/refusal';

export interface TripSpan {
  starts_at: Date;
  ends_at: Date;
  /** The start of the first date at home or there, whichever comes sooner. */
  visiting_from: Date;
}

/** Both dates count, so a trip from the 1st to the 30th is 30 days long. One that is under way keeps its first date. */
export function spanOfTrip(
  from: string,
  to: string,
  zones: { home: string; there: string },
  now: Date,
  underWaySince?: string,
): TripSpan {
  const todays = Object.values(zones)
    .map((zone) => DateTime.fromJSDate(now, { zone }).toISODate()!)
    .sort();
  const latestStart = DateTime.fromISO(todays[1]).plus({ months: TRIP_LIMITS.monthsAhead }).toISODate()!;
  if (from < todays[0] && from !== underWaySince) throw invalid('from', "A trip can't start in the past.");
  if (from > latestStart) throw invalid('from', `A trip must start within the next ${TRIP_LIMITS.monthsAhead} months.`);
  if (to < from) throw invalid('to', "The last day can't be before the first.");
  if (
    to >
    DateTime.fromISO(from)
      .plus({ days: TRIP_LIMITS.days - 1 })
      .toISODate()!
  ) {
    throw invalid('to', `A trip can be at most ${TRIP_LIMITS.days} days long.`);
  }

  const [startAtHome, startThere] = [zones.home, zones.there].map((zone) => DateTime.fromISO(from, { zone }));
  const ends_at = DateTime.fromISO(to, { zone: zones.there }).plus({ days: 1 }).startOf('day').toJSDate();
  if (ends_at <= now) throw invalid('to', 'That day is already over there.');
  return { starts_at: startThere.toJSDate(), ends_at, visiting_from: DateTime.min(startAtHome, startThere).toJSDate() };
}
