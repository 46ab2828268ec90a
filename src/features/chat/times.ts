import dayjs from 'dayjs';

import { chatStrings } from '@/i18n/en/chat';

const { t } = chatStrings;

const format = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
  new Intl.DateTimeFormat(undefined, options);
const TIME = format({ timeStyle: 'short' });
const WEEKDAY = format({ weekday: 'short' });
const SHORT_DATE = format({ month: 'short', day: 'numeric' });
const DAY = format({ weekday: 'long', month: 'long', day: 'numeric' });
const DATE = format({ dateStyle: 'medium' });

const daysAgo = (instant: string): number => dayjs().startOf('day').diff(dayjs(instant).startOf('day'), 'day');
const isThisYear = (instant: string): boolean => dayjs().isSame(instant, 'year');

export const clockTime = (instant: string): string => TIME.format(new Date(instant));

export function dayHeading(instant: string): string {
  const days = daysAgo(instant);
  if (days === 0 || days === 1) return t(days ? 'yesterday' : 'today');
  return (isThisYear(instant) ? DAY : DATE).format(new Date(instant));
}

/** As short as its age allows, for a row in the list. */
export function shortTime(instant: string): string {
  const days = daysAgo(instant);
  if (days <= 0) return clockTime(instant);
  if (days === 1) return t('yesterday');
  if (days < 7) return WEEKDAY.format(new Date(instant));
  return (isThisYear(instant) ? SHORT_DATE : DATE).format(new Date(instant));
}
