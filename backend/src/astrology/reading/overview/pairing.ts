import type { Sign } from '../../../../../contract/zodiac';
import { aspectBetween, elementPairOf, modalityPairOf } from '../../signs';
import type { Topic } from '../topics';
import type { PairingOf } from './passages/types';

/** Each topic describes the suns by what its score leans on. */
export const PAIRING_FOR: { [Of in Topic]: (one: Sign, other: Sign) => PairingOf<Of> } = {
  spark: elementPairOf,
  attraction: elementPairOf,
  emotional_rhythm: elementPairOf,
  communication: elementPairOf,
  openness: elementPairOf,
  intimacy: elementPairOf,
  growth: aspectBetween,
  everyday_fit: elementPairOf,
  initiative_pace: modalityPairOf,
};
