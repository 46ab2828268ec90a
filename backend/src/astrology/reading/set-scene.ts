import { DateTime } from 'luxon';

import type { Scores } from '../../../../contract/readings';
import { skyAt } from '../sky';
import type { Daypart, PlanLength, ReadingInput, Scene } from './scene';
import { scorePair } from './scores';
import { interestsInCommon } from './scores/profile-reasons';

const DAYPART_STARTS: [hour: number, daypart: Daypart][] = [
  [5, 'early'],
  [9, 'morning'],
  [12, 'midday'],
  [14, 'afternoon'],
  [17, 'evening'],
  [21, 'late'],
];

function daypartAt(hour: number): Daypart {
  return DAYPART_STARTS.findLast(([start]) => hour >= start)?.[1] ?? 'late';
}

function lengthOf(minutes: number): PlanLength {
  if (minutes <= 75) return 'short';
  return minutes <= 180 ? 'medium' : 'long';
}

/** Pass a finished reading's `scores` to rewrite its playbook or a side without scoring the pair again. */
export function sceneOf(input: ReadingInput, scores: Scores = scorePair(input.a, input.b).scores): Scene {
  const { starts_at, ends_at, timezone } = input.plan;
  const start = new Date(starts_at);
  return {
    ...input,
    scores,
    sky: skyAt(start),
    daypart: daypartAt(DateTime.fromJSDate(start, { zone: timezone }).hour),
    length: lengthOf((Date.parse(ends_at) - start.getTime()) / 60_000),
    sharedInterests: interestsInCommon(input.a, input.b),
  };
}
