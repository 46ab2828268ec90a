import { DateTime } from 'luxon';

import { labelOf } from '../../../../contract/catalog';
import type { Sky } from '../../../../contract/readings';
import { SIGNS, type Sign } from '../../../../contract/zodiac';
import { choose } from '../choose';
import { fillSlots } from '../fill';
import { aspectBetween, type Chart } from '../signs';
import { signAt, skyAt } from '../sky';
import { MOON_HOUSES } from './passages/houses';
import { DAILY_NUDGES } from './passages/nudges';
import { PAIR_MOONS, PAIR_NUDGES, PAIR_WEATHER } from './passages/pairs';
import { PHASE_NOTES } from './passages/phases';
import { ASPECT_TONES, TRANSIT_NOTES, type Traveller } from './passages/transits';

/** The sky of one date. Work it out once for everyone who shares the date and zone. */
export interface DaySky extends Sky {
  date: string;
  /** Days since 1970. Passages are stepped through by it. */
  dayNumber: number;
  signs: Record<Traveller, Sign>;
}

const DAY_MS = 86_400_000;
const PLANETS = ['mercury', 'venus', 'mars'] as const;

/** As it stands at noon in that zone. */
export function skyOfDay(date: string, zone: string): DaySky {
  const noon = DateTime.fromISO(`${date}T12:00`, { zone }).toJSDate();
  const sky = skyAt(noon);
  const [mercury, venus, mars] = PLANETS.map((planet) => signAt(planet, noon));
  return { ...sky, date, dayNumber: Date.parse(date) / DAY_MS, signs: { moon: sky.moon_sign, mercury, venus, mars } };
}

/** The phase and the planets take turns. A planet meets the member's own if they entered it, and otherwise their Sun. */
function secondSentence(chart: Chart, seed: string, sky: DaySky): string {
  const speakers: (Traveller | 'phase')[] = ['phase', ...PLANETS, ...(chart.moon ? (['moon'] as const) : [])];
  const speaker = choose(speakers, `${seed}:speaker`, sky.dayNumber);
  const round = Math.floor(sky.dayNumber / speakers.length);
  if (speaker === 'phase') return choose(PHASE_NOTES[sky.phase], seed, round);

  const own = chart[speaker] ?? chart.sun;
  const tone = ASPECT_TONES[aspectBetween(sky.signs[speaker], own)];
  return fillSlots(choose(TRANSIT_NOTES[speaker][tone], `${seed}:${speaker}`, round), {
    sign: labelOf(sky.signs[speaker]),
    yours: `your ${labelOf(own)} ${labelOf(chart[speaker] ? speaker : 'sun')}`,
  });
}

/** Keep `seed` the same for a member from day to day: that is what stops repeats. */
export function writeForecast(chart: Chart, seed: string, sky: DaySky): string {
  const house = (SIGNS.indexOf(sky.moon_sign) - SIGNS.indexOf(chart.sun) + SIGNS.length) % SIGNS.length;
  return [
    fillSlots(choose(MOON_HOUSES[house], `${seed}:house`, sky.dayNumber), { moon: labelOf(sky.moon_sign) }),
    secondSentence(chart, seed, sky),
    choose(DAILY_NUDGES, `${seed}:nudge`, sky.dayNumber),
  ].join(' ');
}

/** One text for both, in either order. It uses the sky at noon UTC, since the two may live in different zones. */
export function writePairForecast(suns: readonly [Sign, Sign], seed: string, date: string): string {
  const { moon_sign, dayNumber } = skyOfDay(date, 'utc');
  const atEase = (sun: Sign): boolean => ['joined', 'easy'].includes(ASPECT_TONES[aspectBetween(moon_sign, sun)]);
  const [favoured, other] = atEase(suns[0]) ? suns : [suns[1], suns[0]];
  const weather = atEase(other) ? 'both' : atEase(favoured) ? 'one' : 'neither';
  return [
    choose(PAIR_MOONS[moon_sign], `${seed}:moon`, dayNumber),
    fillSlots(choose(PAIR_WEATHER[weather], `${seed}:weather`, dayNumber), {
      favoured: labelOf(favoured),
      other: labelOf(other),
    }),
    choose(PAIR_NUDGES, `${seed}:nudge`, dayNumber),
  ].join(' ');
}
