import type { Scores } from '../../../../contract/readings';
import { DIMENSIONS, type Dimension, type Voice } from '../../../../contract/zodiac';

/** A dimension as a voice speaks of it: between friends, attraction is spark and intimacy is openness. */
export type Topic = Dimension | 'spark' | 'openness';

const FRIENDLY_TOPICS: Partial<Record<Dimension, Topic>> = { attraction: 'spark', intimacy: 'openness' };

export function topicOf(key: Dimension, voice: Voice): Topic {
  return voice === 'friendly' ? (FRIENDLY_TOPICS[key] ?? key) : key;
}

/** Highest first. Equal scores keep the order of the radar, so every part of a reading names the same one. */
export function rankDimensions(scores: Scores): Dimension[] {
  return DIMENSIONS.toSorted((one, other) => scores[other] - scores[one]);
}
