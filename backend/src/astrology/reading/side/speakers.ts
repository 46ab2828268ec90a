import { OPTIONAL_BODIES, type OptionalBody, type Sign } from '../../../../../contract/zodiac';
import { choose } from '../../choose';
import type { Chart } from '../../signs';
import { MARS_TRIPS } from './passages/mars';
import { MERCURY_TRIPS } from './passages/mercury';
import { MOON_NEEDS } from './passages/moon';
import { RISING_BRINGS } from './passages/rising';
import { SUN_BRINGS } from './passages/sun-bring';
import { SUN_NEEDS } from './passages/sun-need';
import { SUN_TRIPS } from './passages/sun-trip';
import type { Sentences, SentencesBySign } from './passages/types';
import { VENUS_BRINGS } from './passages/venus';

export type Topic = 'bring' | 'trip' | 'need';

/** The one sign of the reader's that a section opens with, and what it can say. */
export interface Speaker {
  sign: Sign;
  sentences: Sentences;
}

const SUN_PASSAGES: Record<Topic, SentencesBySign> = { bring: SUN_BRINGS, trip: SUN_TRIPS, need: SUN_NEEDS };

const ENTERED_PASSAGES: Record<OptionalBody, { topic: Topic; passages: SentencesBySign }> = {
  rising: { topic: 'bring', passages: RISING_BRINGS },
  venus: { topic: 'bring', passages: VENUS_BRINGS },
  mercury: { topic: 'trip', passages: MERCURY_TRIPS },
  mars: { topic: 'trip', passages: MARS_TRIPS },
  moon: { topic: 'need', passages: MOON_NEEDS },
};

/**
 * One sign speaks in each section, since two could contradict each other. One entered sign is sure of its section in
 * every reading; elsewhere the sun and the entered signs take turns, which keeps a regular's pages new.
 */
export function speakerFor(topic: Topic, chart: Chart, readingId: string): Speaker {
  const sun: Speaker = { sign: chart.sun, sentences: SUN_PASSAGES[topic][chart.sun] };
  const entered = OPTIONAL_BODIES.flatMap((body) => {
    const sign = chart[body];
    const { topic, passages } = ENTERED_PASSAGES[body];
    return sign ? [{ topic, sign, sentences: passages[sign] }] : [];
  });
  if (entered.length === 0) return sun;

  const featured = choose(entered, `${readingId}:side:featured`);
  if (featured.topic === topic) return featured;

  const others = entered.filter((speaker) => speaker.topic === topic);
  const isSunsTurn = others.length === 0 || choose([true, false], `${readingId}:side:${topic}:turn`);
  return isSunsTurn ? sun : choose(others, `${readingId}:side:${topic}:body`);
}
