import { distance } from 'geokdbush';

import { lowerBound, textAt, type Area, type PlaceIndex } from './place-index';
import { foldName } from './spelling';

export interface Point {
  lat: number;
  lng: number;
}

const RESULT_COUNT = 10;
const MAX_AREA_WORDS = 3;

/** Each is worth that many tenfold steps in population. */
const BONUS = { wholeName: 1.5, mainName: 1, wholeArea: 2, nextDoor: 3 };
const HALF_NEARNESS_KM = 60;

/** The rows that best match "name" or "name, region, country", best first. */
export function searchRows(index: PlaceIndex, text: string, near?: Point): number[] {
  const [name, ...qualifiers] = text
    .split(/[,，、،]/)
    .map(foldName)
    .filter(Boolean);
  if (!name) return [];

  let rows = rankMatches(index, name, qualifiers, near);
  // "Paris Texas": without a comma, the last words may be the region.
  const words = name.split(' ');
  for (let tail = 1; rows.length === 0 && tail < words.length && tail <= MAX_AREA_WORDS; tail++) {
    rows = rankMatches(index, words.slice(0, -tail).join(' '), [words.slice(-tail).join(' '), ...qualifiers], near);
  }
  return rows;
}

function rankMatches(index: PlaceIndex, name: string, qualifiers: string[], near?: Point): number[] {
  const firstKeyFrom = (text: string): number =>
    lowerBound(index.keyRows.length, (key) => textAt(index.keyBytes, index.keyEnds, key) < text);
  const [start, wholeNamesEnd, end] = [name, `${name}\u0000`, `${name}\uffff`].map(firstKeyFrom);
  const areaScores = qualifiers.length > 0 ? index.areas.map((area) => scoreArea(area, qualifiers)) : undefined;

  const best: { row: number; score: number }[] = [];
  for (let key = start; key < end; key++) {
    const row = index.keyRows[key];
    const score =
      Math.log10(index.populations[row] + 100) +
      (key < wholeNamesEnd ? BONUS.wholeName : 0) +
      index.keyIsMainName[key] * BONUS.mainName +
      (areaScores?.[index.areaRows[row]] ?? 0) +
      (near ? BONUS.nextDoor / (1 + kmFrom(index, row, near) / HALF_NEARNESS_KM) : 0);
    if (score <= (best[RESULT_COUNT - 1]?.score ?? -Infinity)) continue;

    const listed = best.find((match) => match.row === row);
    if (listed) listed.score = Math.max(listed.score, score);
    else best.push({ row, score });
    best.sort((a, b) => b.score - a.score).splice(RESULT_COUNT);
  }
  return best.map((match) => match.row);
}

/** Minus infinity unless every qualifier begins one of the area's labels. */
function scoreArea({ labels }: Area, qualifiers: string[]): number {
  if (!qualifiers.every((typed) => labels.some((label) => label.startsWith(typed)))) return -Infinity;
  return qualifiers.every((typed) => labels.includes(typed)) ? BONUS.wholeArea : 0;
}

export function kmFrom(index: PlaceIndex, row: number, point: Point): number {
  return distance(point.lng, point.lat, index.lngs[row], index.lats[row]);
}
