import type { OptionalBody, Sign } from '../../../../../contract/zodiac';
import type { Chart } from '../../signs';
import { pick } from '../pick';
import type { Scene } from '../scene';
import { MARS_TRIPS } from './passages/mars';
import { MERCURY_TRIPS } from './passages/mercury';
import { MOON_NEEDS } from './passages/moon';
import { RISING_BRINGS } from './passages/rising';
import { SUN_BRINGS } from './passages/sun-bring';
import { SUN_NEEDS } from './passages/sun-need';
import { SUN_TRIPS } from './passages/sun-trip';
import type { Sentences, SentencesBySign } from './passages/types';
import { VENUS_BRINGS } from './passages/venus';

type Subject = 'bring' | 'trip' | 'need';

/** The one sign of the reader's that a section opens with, and what it can say. */
export interface Speaker {
  sign: Sign;
  sentences: Sentences;
}

const SUN_PASSAGES: Record<Subject, SentencesBySign> = { bring: SUN_BRINGS, trip: SUN_TRIPS, need: SUN_NEEDS };

const ENTERED_PASSAGES: { body: OptionalBody; subject: Subject; passages: SentencesBySign }[] = [
  { body: 'rising', subject: 'bring', passages: RISING_BRINGS },
  { body: 'venus', subject: 'bring', passages: VENUS_BRINGS },
  { body: 'mercury', subject: 'trip', passages: MERCURY_TRIPS },
  { body: 'mars', subject: 'trip', passages: MARS_TRIPS },
];

/**
 * One sign speaks in each section, since two could contradict each other. An entered Moon always speaks, as does one
 * of the other entered signs; elsewhere the sun and the entered signs take turns, which keeps a regular's pages new.
 */
export function speakerFor(subject: Subject, chart: Chart, scene: Scene): Speaker {
  if (subject === 'need' && chart.moon) return { sign: chart.moon, sentences: MOON_NEEDS[chart.moon] };

  const sun: Speaker = { sign: chart.sun, sentences: SUN_PASSAGES[subject][chart.sun] };
  const entered = ENTERED_PASSAGES.flatMap(({ body, subject, passages }) => {
    const sign = chart[body];
    return sign ? [{ subject, sign, sentences: passages[sign] }] : [];
  });
  const candidates = entered.filter((speaker) => speaker.subject === subject);
  if (candidates.length === 0) return sun;

  const featured = pick(scene, entered, 'side:featured');
  if (featured.subject === subject) return featured;
  return pick(scene, [true, false], `side:${subject}:turn`) ? sun : pick(scene, candidates, `side:${subject}:body`);
}
