export type AskedDay =
  | { inDays: number }
  /** Monday is 1. With `nextWeek`, it is in the week that starts next Monday. */
  | { weekday: number; nextWeek: boolean; vague?: 'week' | 'weekend' }
  | { month: number; dayOfMonth: number };

export const PART_HOURS = { morning: 9, lunchtime: 12, afternoon: 15, evening: 19, night: 20 } as const;
export type PartOfDay = keyof typeof PART_HOURS;

export interface AskedTime {
  day?: AskedDay;
  part?: PartOfDay;
  /** `vague` when it could be morning or evening, as in "at 7". */
  time?: { hour: number; minute: number; vague: boolean };
}

const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];

const WEEKDAY =
  /\b(next )?(mon(?:day)?|tue(?:s|sday)?|wed(?:s|nesday)?|thu(?:rs?|rsday)?|fri(?:day)?|sat(?:urday)?|(?<!the |my )sun|sunday)s?\b/g;
const MONTH =
  '(jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
const DAY_OF_MONTH = '(?<!:)(\\d{1,2})(?:st|nd|rd|th)?(?!:)';
const DAY_THEN_MONTH = new RegExp(`\\b${DAY_OF_MONTH} (?:of )?${MONTH}\\b`);
const MONTH_THEN_DAY = new RegExp(`\\b${MONTH} ${DAY_OF_MONTH}\\b`);

const PART_CUES: [PartOfDay, RegExp][] = [
  ['morning', /\b(?:mornings?|sunrise|before (?:work|lunch|breakfast))\b/],
  ['afternoon', /\b(?:afternoons?|after lunch)\b/],
  ['lunchtime', /\b(?:noon|midday|lunch ?time)\b/],
  ['evening', /\b(?:evenings?|tonight|sunset|after work)\b/],
  ['night', /\b(?:(?<!last )nights?|after dinner)\b/],
];

const CLOCK = /\b(at |around )?(\d{1,2})(?::(\d\d))?(?: ?([ap]) ?m)?\b/g;

function readDate(words: string): AskedDay | undefined {
  const [day, month] = DAY_THEN_MONTH.exec(words)?.slice(1) ?? MONTH_THEN_DAY.exec(words)?.slice(1).reverse() ?? [];
  return month ? { month: MONTHS.indexOf(month.slice(0, 3)) + 1, dayOfMonth: Number(day) } : undefined;
}

function readDay(words: string): AskedDay | undefined {
  const nextWeek = /\bnext week(?:end)?\b/.test(words);
  // The last one, because "move Friday to Sunday" is about Sunday.
  const named = [...words.matchAll(WEEKDAY)].at(-1);
  if (named) return { weekday: WEEKDAYS.indexOf(named[2].slice(0, 3)) + 1, nextWeek: nextWeek || !!named[1] };
  if (/\bday after tomorrow\b/.test(words)) return { inDays: 2 };
  if (/\b(?:tomm?orr?ow|tmrw?)\b/.test(words)) return { inDays: 1 };
  if (/\b(?:today|tonight|this (?:morning|afternoon|evening))\b/.test(words)) return { inDays: 0 };
  if (/\bweekend\b/.test(words)) return { weekday: 6, nextWeek, vague: 'weekend' };
  const ahead = /\bin (\d{1,3}) (day|week)s?\b/.exec(words);
  if (ahead) return { inDays: Number(ahead[1]) * (ahead[2] === 'week' ? 7 : 1) };
  return nextWeek ? { weekday: 2, nextWeek, vague: 'week' } : undefined;
}

function readTime(words: string): AskedTime['time'] {
  const match = [...words.matchAll(CLOCK)].findLast(([, at, , minutes, half]) => at || minutes || half);
  if (!match) return undefined;
  const [, , hours, minutes = '0', half] = match;
  const [hour, minute] = [Number(hours), Number(minutes)];
  if (hour > 23 || minute > 59) return undefined;
  if (half && hour <= 12) return { hour: (hour % 12) + (half === 'p' ? 12 : 0), minute, vague: false };
  return { hour, minute, vague: hour < 12 && !hours.startsWith('0') };
}

/** Takes the output of `plainWords`. */
export function readWhen(words: string): AskedTime {
  return {
    day: readDate(words) ?? readDay(words),
    part: PART_CUES.find(([, cue]) => cue.test(words))?.[0],
    time: readTime(words),
  };
}
