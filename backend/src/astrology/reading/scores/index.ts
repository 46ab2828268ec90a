import type { DimensionReading, Reason, Scores } from '../../../../../contract/readings';
import { DIMENSIONS, STARTING_SCORE, type Dimension } from '../../../../../contract/zodiac';
import { nameIn } from '../names';
import type { Reader } from '../scene';
import { enteredReasons } from './entered-reasons';
import { profileReasons } from './profile-reasons';
import { sunReasons } from './sun-reasons';
import { SUN_SHARE_WHEN_LED } from './weights';

export type ScoredDimension = Omit<DimensionReading, 'text'>;

export interface PairScores {
  scores: Scores;
  overall: number;
  dimensions: ScoredDimension[];
}

/** Rounds to the nearest whole point but never to none, so that every listed reason counts. */
function wholePoints(points: number): number {
  return Math.sign(points) * Math.max(1, Math.round(Math.abs(points)));
}

function explain(key: Dimension, a: Reader, b: Reader): ScoredDimension {
  const entered = enteredReasons(key, a, b);
  const sunShare = entered.some(({ leads }) => leads) ? SUN_SHARE_WHEN_LED : 1;
  const fromSuns = sunReasons(key, a.signs.sun, b.signs.sun).map(({ text, points }) => ({
    text,
    points: points * sunShare,
  }));
  const reasons = [...entered, ...fromSuns, ...profileReasons(key, a, b)]
    .map(({ text, points }) => ({ text, points: wholePoints(points) }))
    .sort((one, other) => Math.abs(other.points) - Math.abs(one.points));
  return { key, reasons, sun_only: entered.length === 0 };
}

function scoreFrom(reasons: Reason[]): number {
  const total = reasons.reduce((sum, { points }) => sum + points, STARTING_SCORE);
  return Math.min(100, Math.max(0, total));
}

/** The seven scores of a pair, each with its reasons, weightiest first. They are the same in either order. */
export function scorePair(a: Reader, b: Reader): PairScores {
  const [one, other] = [a, b].map((reader) => ({ ...reader, name: nameIn({ a, b }, reader) }));
  const dimensions = DIMENSIONS.map((key) => explain(key, one, other));
  const scores = Object.fromEntries(dimensions.map(({ key, reasons }) => [key, scoreFrom(reasons)])) as Scores;
  const overall = Math.round(DIMENSIONS.reduce((sum, key) => sum + scores[key], 0) / DIMENSIONS.length);
  return { scores, overall, dimensions };
}
