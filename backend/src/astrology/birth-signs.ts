import { DateTime } from 'luxon';

import type { SignSuggestions } from '../../../contract/profiles';
import type { Sign } from '../../../contract/zodiac';
import { risingSignAt, signAt, type SkyBody } from './sky';

export interface Birth {
  /** YYYY-MM-DD, on the calendar of the birth place. */
  date: string;
  /** HH:MM, on the clocks of the birth place. */
  time?: string | null;
  place?: { lat: number; lng: number; timezone: string } | null;
}

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
/** No clock runs further ahead of UTC, or further behind it. */
const FURTHEST_AHEAD = 14 * HOUR;
const FURTHEST_BEHIND = 12 * HOUR;
/** Short enough to catch a planet that steps into a sign and turns back. */
const SAMPLE_STEP = 3 * HOUR;
const FIRST_RELIABLE_CLOCK_DATE = '1970-01-01';

function readAsUtc(date: string, time: string): number {
  const clock = Date.parse(`${date}T${time}Z`);
  if (Number.isNaN(clock))
    throw new RangeError('A birth needs a YYYY-MM-DD date and, if it has a time, an HH:MM time.');
  return clock;
}

/** The instants that a clock reading can mean, earliest first: two when the clocks were being changed. */
function instantsOnClock(date: string, time: string, zone: string): number[] {
  const clock = readAsUtc(date, time);
  const local = DateTime.fromISO(`${date}T${time}`, { zone });
  if (!local.isValid) throw new RangeError(`The birth can't be placed in time: ${local.invalidReason}.`);
  // luxon moves a skipped reading forward, as if the clock had not been changed yet. It may have been changed early.
  const withNewOffset = clock - local.offset * MINUTE;
  const instants = [withNewOffset, ...local.getPossibleOffsets().map((possible) => possible.toMillis())];
  return [...new Set(instants)].sort((one, other) => one - other);
}

function samplesBetween(first: number, last: number): number[] {
  const steps = Math.ceil((last - first) / SAMPLE_STEP);
  return [...Array.from({ length: steps }, (_, step) => first + step * SAMPLE_STEP), last];
}

/** Instants that between them cover every moment at which this birth could have been. */
function possibleInstants({ date, time, place }: Birth): number[] {
  const [from, to] = time ? [time, time] : ['00:00', '23:59:59'];
  if (!place) return samplesBetween(readAsUtc(date, from) - FURTHEST_AHEAD, readAsUtc(date, to) + FURTHEST_BEHIND);
  if (time) return instantsOnClock(date, time, place.timezone);
  return samplesBetween(
    Math.min(...instantsOnClock(date, from, place.timezone)),
    Math.max(...instantsOnClock(date, to, place.timezone)),
  );
}

function signsAcross(instants: number[], signOf: (instant: Date) => Sign): Sign[] {
  return [...new Set(instants.map((instant) => signOf(new Date(instant))))];
}

/** Every sign that each body could have been in, earliest first. */
export function suggestSigns(birth: Birth): SignSuggestions {
  const { date, time, place } = birth;
  const instants = possibleInstants(birth);
  const signsOf = (body: SkyBody): Sign[] => signsAcross(instants, (instant) => signAt(body, instant));
  const rising = time && place ? signsAcross(instants, (instant) => risingSignAt(instant, place)) : [];
  return {
    sun: signsOf('sun'),
    moon: signsOf('moon'),
    mercury: signsOf('mercury'),
    venus: signsOf('venus'),
    mars: signsOf('mars'),
    rising,
    check_rising: rising.length > 0 && date < FIRST_RELIABLE_CLOCK_DATE,
  };
}

/**
 * The Sun's sign at the birth time, else at noon, and the signs that it was in that day.
 * With no place the clock is read as UTC, the middle of the zones, and the options cover them all.
 */
export function sunSignOf({ date, time, place }: Birth): { sign: Sign; options: Sign[] } {
  const [born] = instantsOnClock(date, time || '12:00', place?.timezone ?? 'utc');
  return {
    sign: signAt('sun', new Date(born)),
    options: signsAcross(possibleInstants({ date, place }), (instant) => signAt('sun', instant)),
  };
}
