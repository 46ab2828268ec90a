import { SIGN_IN_CODE } from '@contract/limits';
import dayjs from 'dayjs';

// The zero of each script whose keypads give their own digits: Arabic, Persian, Devanagari, Bengali and Thai.
const ZEROS = [0x30, 0x660, 0x6f0, 0x966, 0x9e6, 0xe50];

export function digitsIn(text: string): string {
  return [...text.normalize('NFKC')]
    .map((character) => ZEROS.map((zero) => character.charCodeAt(0) - zero).find((value) => value >= 0 && value <= 9))
    .join('');
}

/** The code after an edit. A whole code, pasted alone or in a sentence, replaces whatever was there. */
export function codeAfterEdit(before: string, text: string): string {
  const { digits } = SIGN_IN_CODE;
  const added = text.startsWith(before) ? text.slice(before.length) : text;
  const candidates = [...added.split(/\s/), added].map(digitsIn);
  return candidates.find(({ length }) => length === digits) ?? digitsIn(text).slice(0, digits);
}

export interface BirthParts {
  day: string;
  month: string;
  year: string;
}

export type BirthDateReading = { date: string } | { problem: 'incomplete' | 'impossible' | 'future' };

export function readBirthDate({ day, month, year }: BirthParts): BirthDateReading {
  if (!day || !month || year.length !== 4) return { problem: 'incomplete' };
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  // dayjs rolls 31 April over into May, so a real date is one that comes back unchanged.
  if (dayjs(date).format('YYYY-MM-DD') !== date) return { problem: 'impossible' };
  return dayjs(date).isAfter(dayjs()) ? { problem: 'future' } : { date };
}
