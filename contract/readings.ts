import { z } from 'zod';

import type { Category } from './catalog';
import { idField, oneOf, pageQuery, typedText } from './fields';
import { READING_LIMITS } from './limits';
import type { MemberCard } from './profiles';
import { MOODS, type Dimension, type Mood, type MoonPhase, type Sign, type Voice } from './zodiac';

export const readingListQuery = pageQuery.extend({ plan_id: idField('The plan').optional() });

export const readingOptInBody = z.object({ opt_in: z.boolean('opt_in must be true or false.') });

export const sideChangeBody = z.object({
  mood: oneOf(MOODS, 'The mood').nullish(),
  note: typedText({ label: 'The note', max: READING_LIMITS.note, mayBeEmpty: true, multiline: true }).nullish(),
});
export type SideChangeBody = z.input<typeof sideChangeBody>;

export type Scores = Record<Dimension, number>;

export interface Reason {
  text: string;
  points: number;
}

export interface DimensionReading {
  key: Dimension;
  text: string;
  /** The score is 50 plus these points, kept within 0 to 100. */
  reasons: Reason[];
  /** No entered sign bears on this score. */
  sun_only: boolean;
}

export interface Section {
  title: string;
  text: string;
}

export type PlaybookStep = 'before' | 'opener' | 'talk' | 'do' | 'watch' | 'wrap';

export interface PlaybookSection extends Section {
  key: PlaybookStep;
  /** On the opener only: the words to say, ready for the chat composer. They also stand in `text`. */
  line?: string;
}

export interface Sky {
  moon_sign: Sign;
  phase: MoonPhase;
}

/** The part of a reading that both of its readers see. */
export interface SharedReading {
  scores: Scores;
  overall: number;
  headline: string;
  summary: string;
  dimensions: DimensionReading[];
  playbook: PlaybookSection[];
  sky: Sky;
  data_used: string[];
}

export type ReadingStatus = 'queued' | 'ready' | 'failed';

export interface ReadingMember extends MemberCard {
  sun_sign: Sign;
}

interface ReadingBase {
  id: string;
  plan_id: string;
  plan: { id: string; title: string; category: Category; starts_at: string; timezone: string };
  /** False once the plan is cancelled or one of the two has left it. */
  going_ahead: boolean;
  me: ReadingMember;
  partner: ReadingMember;
}

export interface ReadingSummary extends ReadingBase {
  status: ReadingStatus;
  headline: string | null;
  overall: number | null;
}

export interface ReadyReading extends ReadingBase, SharedReading {
  status: 'ready';
  voice: Voice;
  disclaimer: string;
}

export type Reading = ReadyReading | (ReadingBase & { status: 'queued' | 'failed' });

export interface ReadingSide {
  your_side: Section[];
  mood: Mood | null;
  note: string | null;
}
