import type { Category, Intent, Interest, PlanKind } from '../../../../contract/catalog';
import type { Scores, Sky } from '../../../../contract/readings';
import type { Mood, Voice } from '../../../../contract/zodiac';
import type { Chart } from '../signs';

/** The engine gets signs, never a birth date, time or place. */
export interface Reader {
  name: string;
  signs: Chart;
  interests: Interest[];
  intent: Intent;
  mood?: Mood;
}

export interface ReadingInput {
  id: string;
  /** An id that all of this pair's readings share, and how many came before. With it, they avoid each other's words. */
  series?: { id: string; earlier: number };
  voice: Voice;
  first_meeting: boolean;
  a: Reader;
  b: Reader;
  plan: { category: Category; kind: PlanKind; starts_at: string; ends_at: string; timezone: string };
}

export type Seat = 'a' | 'b';

/** By the local start: early 05–08, morning 09–11, midday 12–13, afternoon 14–16, evening 17–20, late 21–04. */
export type Daypart = 'early' | 'morning' | 'midday' | 'afternoon' | 'evening' | 'late';

/** Short is up to 75 minutes, and long is over 3 hours. */
export type PlanLength = 'short' | 'medium' | 'long';

/** What the passages are chosen by: the input, and the facts worked out from it. */
export interface Scene extends ReadingInput {
  scores: Scores;
  sky: Sky;
  daypart: Daypart;
  length: PlanLength;
  sharedInterests: Interest[];
}

export type ScoreBand = 'low' | 'middle' | 'high';

export function bandOf(score: number): ScoreBand {
  if (score < 55) return 'low';
  return score < 73 ? 'middle' : 'high';
}
