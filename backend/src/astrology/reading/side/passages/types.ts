import type { Dimension, Sign } from '../../../../../../contract/zodiac';
import type { Element } from '../../../signs';

/** Whole sentences that are equally true. Two at least, so that each seat gets its own. */
export type Sentences = readonly [string, string, ...string[]];

export type SentencesBySign = Record<Sign, Sentences>;

export type SentencesByElement = Record<Element, Sentences>;

/** `{dimension}` stands for a name that changes with the voice. */
export type SentencesByDimension = Record<Dimension, SentencesByElement & { anyone: Sentences }>;

export type Acquaintance = 'first' | 'again';
