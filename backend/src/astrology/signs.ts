import { SIGNS, type OptionalBody, type Sign } from '../../../contract/zodiac';

export const ELEMENTS = ['fire', 'earth', 'air', 'water'] as const;
export type Element = (typeof ELEMENTS)[number];

export const MODALITIES = ['cardinal', 'fixed', 'mutable'] as const;
export type Modality = (typeof MODALITIES)[number];

/** Whole-sign relationships, by how many signs lie between the two. */
export const ASPECTS = ['conjunction', 'semisextile', 'sextile', 'square', 'trine', 'quincunx', 'opposition'] as const;
export type Aspect = (typeof ASPECTS)[number];

/** The sun sign, and whichever others the member has entered. */
export type Chart = { sun: Sign } & Partial<Record<OptionalBody, Sign>>;

export function elementOf(sign: Sign): Element {
  return ELEMENTS[SIGNS.indexOf(sign) % ELEMENTS.length];
}

export function modalityOf(sign: Sign): Modality {
  return MODALITIES[SIGNS.indexOf(sign) % MODALITIES.length];
}

export function aspectBetween(one: Sign, other: Sign): Aspect {
  const gap = Math.abs(SIGNS.indexOf(one) - SIGNS.indexOf(other));
  return ASPECTS[Math.min(gap, SIGNS.length - gap)];
}

/** Every two of a list, the earlier one first: 'fire-fire', 'fire-earth' and so on, but never 'earth-fire'. */
type PairOf<List> = List extends readonly [infer First extends string, ...infer Rest extends string[]]
  ? `${First}-${First | Rest[number]}` | PairOf<Rest>
  : never;

/** Keys of the tables that list each pair once. */
export type SignPair = PairOf<typeof SIGNS>;
export type ElementPair = PairOf<typeof ELEMENTS>;
export type ModalityPair = PairOf<typeof MODALITIES>;

function pairFrom<List extends readonly string[]>(list: List, one: List[number], other: List[number]): PairOf<List> {
  const pair = list.indexOf(one) <= list.indexOf(other) ? `${one}-${other}` : `${other}-${one}`;
  return pair as PairOf<List>;
}

export function signPairOf(one: Sign, other: Sign): SignPair {
  return pairFrom(SIGNS, one, other);
}

export function elementPairOf(one: Sign, other: Sign): ElementPair {
  return pairFrom(ELEMENTS, elementOf(one), elementOf(other));
}

export function modalityPairOf(one: Sign, other: Sign): ModalityPair {
  return pairFrom(MODALITIES, modalityOf(one), modalityOf(other));
}
