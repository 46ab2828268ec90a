import { SIGNS, type Sign } from '../../../../../contract/zodiac';
import { aspectBetween, elementOf, ELEMENTS, MODALITIES, modalityOf } from '../../signs';
import type { PairingOf, PairOf, SunPair, Topic } from './passages/types';

function pairFrom<List extends readonly string[]>(list: List, one: List[number], other: List[number]): PairOf<List> {
  const pair = list.indexOf(one) <= list.indexOf(other) ? `${one}-${other}` : `${other}-${one}`;
  return pair as PairOf<List>;
}

export function sunPairOf(one: Sign, other: Sign): SunPair {
  return pairFrom(SIGNS, one, other);
}

function elementPairOf(one: Sign, other: Sign): PairOf<typeof ELEMENTS> {
  return pairFrom(ELEMENTS, elementOf(one), elementOf(other));
}

function modalityPairOf(one: Sign, other: Sign): PairOf<typeof MODALITIES> {
  return pairFrom(MODALITIES, modalityOf(one), modalityOf(other));
}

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
