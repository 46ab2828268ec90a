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
