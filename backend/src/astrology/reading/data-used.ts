import { OPTIONAL_BODIES, type OptionalBody } from '../../../../contract/zodiac';
import type { Reader } from './scene';

const KIND_OF_SIGN: Record<OptionalBody, string> = {
  moon: 'Moon sign',
  rising: 'rising sign',
  mercury: 'Mercury sign',
  venus: 'Venus sign',
  mars: 'Mars sign',
};

/** The kinds of data behind a reading, never their values. A mood is left out, since both readers see this list. */
export function dataUsed(a: Reader, b: Reader): string[] {
  const enteredSigns = OPTIONAL_BODIES.flatMap((body) => {
    if (a.signs[body] && b.signs[body]) return [`Both ${KIND_OF_SIGN[body]}s`];
    return a.signs[body] || b.signs[body] ? [`One person’s ${KIND_OF_SIGN[body]}`] : [];
  });
  return [
    'Both sun signs',
    ...enteredSigns,
    'Your interests, and what you are each here for',
    'The plan’s category, kind, hour and length',
    'Whether you have met at a plan before',
    'The Moon’s sign and phase when the plan starts',
  ];
}
