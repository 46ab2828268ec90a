import { DateTime } from 'luxon';

export interface LocalTime {
  date: string;
  /** `YYYY-MM-DDTHH:mm`. */
  clock: string;
  /** The instant at which this date ends. */
  midnight: string;
}

const latest = new Map<string, { minute: number; time: LocalTime }>();

/** Zone arithmetic is slow, so each zone's answer is kept until the minute turns. */
export function localTime(now: Date, zone: string): LocalTime {
  const minute = Math.floor(now.getTime() / 60_000);
  const known = latest.get(zone);
  if (known?.minute === minute) return known.time;

  const local = DateTime.fromJSDate(now, { zone });
  const time = {
    date: local.toISODate()!,
    clock: local.toISO()!.slice(0, 16),
    midnight: local.plus({ days: 1 }).startOf('day').toJSDate().toISOString(),
  };
  latest.set(zone, { minute, time });
  return time;
}
