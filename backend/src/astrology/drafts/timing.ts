import { DateTime } from 'luxon';

import { PLAN_LIMITS } from '../../../../contract/limits';
import { PART_HOURS, type AskedDay, type AskedTime } from './read-when';

/** Wall-clock times are held as if in UTC, where every day has 24 hours. */
function wallTime(clock: string): DateTime {
  return DateTime.fromMillis(Date.parse(`${clock}Z`), { zone: 'utc' });
}

const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
/** Leaves time to finish the form before the start is too near. */
const NOTICE_MINUTES = PLAN_LIMITS.leadMinutes + 10;

/** "At 7" is whichever seven is nearer the part of the day that was named, or the outing's usual hour. */
function timeOfDay({ time, part }: AskedTime, usualHour: number): { hour: number; minute: number } {
  const likely = part ? PART_HOURS[part] : usualHour;
  if (!time) return { hour: likely, minute: 0 };
  const later = time.vague && part !== 'morning' && (time.hour < 6 || likely - time.hour > 6);
  return { hour: time.hour + (later ? 12 : 0), minute: time.minute };
}

/** The first such day from `today` on. Invalid for a date that doesn't exist. */
function dayOf(day: AskedDay, today: DateTime): DateTime {
  if ('inDays' in day) return today.plus({ days: day.inDays });
  if ('weekday' in day) {
    const gap = day.weekday - today.weekday;
    if (day.nextWeek) return today.plus({ days: gap + 7 });
    return day.vague && gap < 0 ? today : today.plus({ days: (gap + 7) % 7 });
  }
  const date = DateTime.utc(today.year, day.month, day.dayOfMonth, today.hour, today.minute);
  return date < today ? date.plus({ years: 1 }) : date;
}

/** A start that the plan form will accept. `moved` if that couldn't be when it was asked for. */
export function startFor(asked: AskedTime, usualHour: number, clock: string): { start: string; moved: boolean } {
  const now = wallTime(clock);
  const earliest = now.plus({ minutes: NOTICE_MINUTES });
  const today = now.set(timeOfDay(asked, usualHour));
  const result = (start: DateTime, moved: boolean): ReturnType<typeof startFor> => ({
    start: start.toISO()!.slice(0, 16),
    moved,
  });
  const fallback = (): DateTime => today.plus({ days: today.plus({ days: 1 }) < earliest ? 2 : 1 });
  if (!asked.day) return result(fallback(), false);

  const start = dayOf(asked.day, today);
  if (!start.isValid || start >= now.plus({ days: PLAN_LIMITS.horizonDays })) return result(fallback(), true);
  if (start >= earliest) return result(start, false);
  if ('weekday' in asked.day && !asked.day.vague) return result(start.plus({ days: 7 }), false);

  const nextHour = earliest.plus({ hours: 1 }).startOf('hour');
  const stillFits = nextHour.day === start.day && (!asked.part || nextHour.hour <= PART_HOURS[asked.part] + 2);
  return !asked.time && stillFits ? result(nextHour, false) : result(fallback(), true);
}

function dayInWords(day: AskedDay): string | undefined {
  if ('inDays' in day) return ['today', 'tomorrow'][day.inDays] ?? `in ${day.inDays} days`;
  if ('month' in day) {
    const date = DateTime.utc(2000, day.month, day.dayOfMonth, { locale: 'en-GB' });
    return date.isValid ? `on ${date.toFormat('d MMMM')}` : undefined;
  }
  if (day.vague) return `${day.nextWeek ? 'next' : 'this'} ${day.vague}`;
  return `${day.nextWeek ? 'next' : 'on'} ${WEEKDAY_NAMES[day.weekday - 1]}`;
}

/** As a message would put it: "on Saturday morning", "tomorrow at 19:30". */
export function whenInWords(asked: AskedTime, usualHour: number): string | undefined {
  const day = asked.day && dayInWords(asked.day);
  const { part } = asked;
  const after = (words: string): string => (day ? `${day} ${words}` : words);
  if (asked.time) {
    const { hour, minute } = timeOfDay(asked, usualHour);
    return after(`at ${hour}:${String(minute).padStart(2, '0')}`);
  }
  if (!part) return day;
  if (part === 'lunchtime') return after('around midday');
  if (day === 'today') return part === 'night' ? 'tonight' : `this ${part}`;
  if (!day) return `one ${part} soon`;
  return /(?:day|tomorrow)$/.test(day) ? after(part) : after(part === 'night' ? 'at night' : `in the ${part}`);
}
