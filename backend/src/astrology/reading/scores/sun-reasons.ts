import { labelOf } from '../../../../../contract/catalog';
import type { Reason } from '../../../../../contract/readings';
import type { Dimension, Sign } from '../../../../../contract/zodiac';
import { aspectBetween, elementOf, elementPairOf, modalityPairOf } from '../../signs';
import { SUN_ASPECT_REASONS } from './passages/sun-aspects';
import { ELEMENT_REASONS, MODALITY_REASONS, POLARITY_REASONS } from './passages/temperaments';
import { ELEMENT_POINTS, MODALITY_POINTS, POLARITY_POINTS, SUN_ASPECT_POINTS, type PolarityPair } from './weights';

function facesOutward(sign: Sign): boolean {
  return elementOf(sign) === 'fire' || elementOf(sign) === 'air';
}

function polarityPair(one: Sign, other: Sign): PolarityPair {
  if (facesOutward(one) !== facesOutward(other)) return 'mixed';
  return facesOutward(one) ? 'outward' : 'inward';
}

function aspectReason(key: Dimension, one: Sign, other: Sign): Reason {
  const aspect = aspectBetween(one, other);
  const suns = one === other ? labelOf(one) : `${labelOf(one)} and ${labelOf(other)}`;
  return { text: SUN_ASPECT_REASONS[key][aspect](suns), points: SUN_ASPECT_POINTS[key][aspect] };
}

function temperamentReason(key: Dimension, one: Sign, other: Sign): Reason {
  if (key === 'attraction') {
    const pair = polarityPair(one, other);
    return { text: POLARITY_REASONS[pair], points: POLARITY_POINTS[pair] };
  }
  if (key === 'growth' || key === 'initiative_pace') {
    const pair = modalityPairOf(one, other);
    return { text: MODALITY_REASONS[key][pair], points: MODALITY_POINTS[pair][key] };
  }
  const pair = elementPairOf(one, other);
  return { text: ELEMENT_REASONS[key][pair], points: ELEMENT_POINTS[pair][key] };
}

/** What two sun signs say about a dimension: their angle, and their polarity, element or modality. */
export function sunReasons(key: Dimension, one: Sign, other: Sign): Reason[] {
  return [aspectReason(key, one, other), temperamentReason(key, one, other)];
}
