import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

const STYLES = {
  digits: { year: 'numeric', month: '2-digit', day: '2-digit', hour: '2-digit', minute: '2-digit', hour12: false },
  day: { weekday: 'long', month: 'long', day: 'numeric' },
  time: { timeStyle: 'short' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

// Making a formatter is slow on a phone, and a list needs several for each row.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatter(style: keyof typeof STYLES, timeZone: string): Intl.DateTimeFormat {
  const key = `${style} ${timeZone}`;
  const made =
    formatters.get(key) ??
    new Intl.DateTimeFormat(style === 'digits' ? 'en-US' : undefined, { ...STYLES[style], timeZone });
  formatters.set(key, made);
  return made;
}

type Instant = string | Dayjs;

const WALL_CLOCK = 'YYYY-MM-DDTHH:mm';

/** What the clocks in a zone show at an instant, as `YYYY-MM-DDTHH:mm`. Such texts sort in time order. */
export function wallClock(instant: Instant, zone: string): string {
  const [month, day, year, hour, minute] =
    formatter('digits', zone).format(dayjs(instant).toDate()).match(/\d+/g) ?? [];
  // Some engines write the first hour of the day as 24.
  return `${year}-${month}-${day}T${hour === '24' ? '00' : hour}:${minute}`;
}

export const dayPart = (clock: string): string => clock.slice(0, 10);
export const timePart = (clock: string): string => clock.slice(11);

/** Moves the hands of a clock, in no zone. */
export function turnClock(clock: string, amount: number, unit: 'minute' | 'day'): string {
  return dayjs.utc(clock).add(amount, unit).format(WALL_CLOCK);
}

export function minutesBetween(from: string, to: string): number {
  return dayjs.utc(to).diff(dayjs.utc(from), 'minute');
}

/** Compares clocks and not names, since one zone can have several. */
export function differsFromPhone(instant: Instant, zone: string): boolean {
  return wallClock(instant, zone) !== dayjs(instant).format(WALL_CLOCK);
}

export function written(style: 'day' | 'time', instant: Instant, zone: string): string {
  return formatter(style, zone).format(dayjs(instant).toDate());
}
