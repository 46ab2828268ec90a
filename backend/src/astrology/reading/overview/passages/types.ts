import type { Dimension, SIGNS } from '../../../../../../contract/zodiac';
import type { Aspect, ELEMENTS, MODALITIES } from '../../../signs';
import type { ScoreBand } from '../../scene';

/** Whole sentences that are equally true. A slot such as `{leo}`, `{fire}` or `{fixed}` stands for that reader's name. */
export type Passages = readonly string[];

/** Every two of a list, the earlier one first: 'fire-fire', 'fire-earth' and so on, but never 'earth-fire'. */
export type PairOf<List> = List extends readonly [infer First extends string, ...infer Rest extends string[]]
  ? `${First}-${First | Rest[number]}` | PairOf<Rest>
  : never;

export type SunPair = PairOf<typeof SIGNS>;
export type ElementPair = PairOf<typeof ELEMENTS>;
export type ModalityPair = PairOf<typeof MODALITIES>;

/** A dimension as a voice speaks of it: between friends, attraction is spark and intimacy is openness. */
export type Topic = Dimension | 'spark' | 'openness';

/** What a topic looks at in the two suns. */
export type PairingOf<Of extends Topic> = Of extends 'growth'
  ? Aspect
  : Of extends 'initiative_pace'
    ? ModalityPair
    : ElementPair;

export type ByPairing = { [Of in Topic]: Record<PairingOf<Of>, Passages> };

/** Entered signs can pull a score far from what the suns suggest, so any style must read well before any outlook. */
export interface DimensionPassages<Pairing extends string> {
  /** How the two suns go about it, with no verdict on their fit. 10 to 18 words. */
  styles: Record<Pairing, Passages>;
  /** How the score may play out, with no claim that the suns are alike or unlike. 10 to 17 words. */
  outlooks: Record<ScoreBand, Passages>;
}
