import { ATTRACTION, SPARK } from './attraction';
import { COMMUNICATION } from './communication';
import { EMOTIONAL_RHYTHM } from './emotional-rhythm';
import { EVERYDAY_FIT } from './everyday-fit';
import { GROWTH } from './growth';
import { INITIATIVE_PACE } from './initiative-pace';
import { INTIMACY, OPENNESS } from './intimacy';
import type { Topic } from '../../topics';
import type { DimensionPassages, PairingOf } from './types';

export const DIMENSION_PASSAGES: { [Of in Topic]: DimensionPassages<PairingOf<Of>> } = {
  spark: SPARK,
  attraction: ATTRACTION,
  emotional_rhythm: EMOTIONAL_RHYTHM,
  communication: COMMUNICATION,
  openness: OPENNESS,
  intimacy: INTIMACY,
  growth: GROWTH,
  everyday_fit: EVERYDAY_FIT,
  initiative_pace: INITIATIVE_PACE,
};
