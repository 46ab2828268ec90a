import type { Aspect, ElementPair, ModalityPair } from '../../../signs';
import type { ScoreBand } from '../../scene';
import type { Topic } from '../../topics';

/** Whole sentences that are equally true. A slot such as `{leo}`, `{fire}` or `{fixed}` stands for that reader's name. */
export type Passages = readonly string[];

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
