import { DIMENSIONS, type Dimension } from '../../../../../contract/zodiac';
import { choose } from '../../choose';
import { bandOf, type Scene } from '../scene';
import { withNames } from './names';
import { PAIRING_FOR, sunPairOf } from './pairing';
import { DIMENSION_PASSAGES } from './passages/dimensions';
import { HEADLINES } from './passages/headlines';
import { PORTRAITS } from './passages/portraits';
import { FRICTIONS, QUIBBLES, STRENGTHS } from './passages/summaries';
import type { PairingOf, Passages, Topic } from './passages/types';

const FRIENDLY_TOPICS: Partial<Record<Dimension, Topic>> = { attraction: 'spark', intimacy: 'openness' };

function topicOf({ voice }: Scene, key: Dimension): Topic {
  return voice === 'friendly' ? (FRIENDLY_TOPICS[key] ?? key) : key;
}

function pairingOf<Of extends Topic>({ a, b }: Scene, topic: Of): PairingOf<Of> {
  return PAIRING_FOR[topic](a.signs.sun, b.signs.sun);
}

function headlinesFor<Of extends Topic>(scene: Scene, topic: Of): Passages {
  const headlines: Record<PairingOf<Of>, Passages> = HEADLINES[topic];
  return headlines[pairingOf(scene, topic)];
}

function stylesFor<Of extends Topic>(scene: Scene, topic: Of): Passages {
  return DIMENSION_PASSAGES[topic].styles[pairingOf(scene, topic)];
}

/** The headline, and a summary of the two suns, their highest score and their lowest. */
export function writeOverview(scene: Scene): { headline: string; summary: string } {
  const { id, a, b, scores } = scene;
  const ranked = [...DIMENSIONS].sort((one, other) => scores[other] - scores[one]);
  const strongest = topicOf(scene, ranked[0]);
  const weakest = ranked[ranked.length - 1];
  const cautions = bandOf(scores[weakest]) === 'low' ? FRICTIONS : QUIBBLES;
  return {
    headline: choose(headlinesFor(scene, strongest), `${id}:headline`),
    summary: [
      choose(PORTRAITS[sunPairOf(a.signs.sun, b.signs.sun)], `${id}:portrait`),
      choose(STRENGTHS[strongest], `${id}:strength`),
      choose(cautions[topicOf(scene, weakest)], `${id}:friction`),
    ].join(' '),
  };
}

/** One sentence on how the two suns go about this dimension, and one on how its score may play out. */
export function writeDimensionText(scene: Scene, key: Dimension): string {
  const topic = topicOf(scene, key);
  const style = choose(stylesFor(scene, topic), `${scene.id}:${key}:style`);
  const outlook = choose(DIMENSION_PASSAGES[topic].outlooks[bandOf(scene.scores[key])], `${scene.id}:${key}:outlook`);
  return `${withNames(style, scene)} ${outlook}`;
}
