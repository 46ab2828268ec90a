import type { Intent, Interest } from '../../../../../contract/catalog';
import type { Reason } from '../../../../../contract/readings';
import type { Dimension } from '../../../../../contract/zodiac';
import type { Reader } from '../scene';
import { INTENT_REASONS, newInterestReason, SHARED_INTEREST_REASONS } from './passages/common-ground';
import {
  INTENT_POINTS,
  NEW_INTEREST_POINTS,
  SHARED_INTEREST_POINTS,
  type IntentDimension,
  type IntentMatch,
  type SharedInterestDimension,
} from './weights';

const wordList = new Intl.ListFormat('en-GB');

export function interestsInCommon(a: Reader, b: Reader): Interest[] {
  return a.interests.filter((interest) => b.interests.includes(interest));
}

function interestsNewTo(reader: Reader, other: Reader): Interest[] {
  return other.interests.filter((interest) => !reader.interests.includes(interest));
}

/** The last step also covers every higher count. */
function pointsForCount(steps: readonly number[], count: number): number {
  return steps[Math.min(count, steps.length) - 1];
}

function sharedInterestReasons(key: SharedInterestDimension, a: Reader, b: Reader): Reason[] {
  const steps = SHARED_INTEREST_POINTS[key];
  const counted = interestsInCommon(a, b).slice(0, steps.length);
  if (counted.length === 0) return [];
  return [
    { text: SHARED_INTEREST_REASONS[key](wordList.format(counted)), points: pointsForCount(steps, counted.length) },
  ];
}

function newInterestReasons(a: Reader, b: Reader): Reason[] {
  const [fromA, fromB] = [interestsNewTo(b, a), interestsNewTo(a, b)];
  const count = Math.min(fromA.length, fromB.length);
  if (count === 0) return [];
  const text = newInterestReason({ name: a.name, interest: fromA[0] }, { name: b.name, interest: fromB[0] });
  return [{ text, points: pointsForCount(NEW_INTEREST_POINTS, count) }];
}

function intentMatch(one: Intent, other: Intent): IntentMatch {
  if (one === other) return 'same';
  return [one, other].every((intent) => intent === 'friends' || intent === 'dating') ? 'crossed' : 'overlapping';
}

function intentReasons(key: IntentDimension, a: Reader, b: Reader): Reason[] {
  const match = intentMatch(a.intent, b.intent);
  return [{ text: INTENT_REASONS[key][match], points: INTENT_POINTS[key][match] }];
}

/** What the two people's interests and intents add to a dimension. */
export function profileReasons(key: Dimension, a: Reader, b: Reader): Reason[] {
  switch (key) {
    case 'communication':
    case 'everyday_fit':
      return sharedInterestReasons(key, a, b);
    case 'growth':
      return newInterestReasons(a, b);
    case 'intimacy':
    case 'initiative_pace':
      return intentReasons(key, a, b);
    case 'attraction':
    case 'emotional_rhythm':
      return [];
  }
}
