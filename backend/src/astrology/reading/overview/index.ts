import { DIMENSIONS, type Dimension } from '../../../../../contract/zodiac';
import { choose } from '../../choose';
import { bandOf, type Scene } from '../scene';
import { chooseAfter } from './echoes';
import { withNames } from './names';
import { PAIRING_FOR, sunPairOf } from './pairing';
import { DIMENSION_PASSAGES } from './passages/dimensions';
import { HEADLINES } from './passages/headlines';
import { LESSONS } from './passages/lessons';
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
  const styles = DIMENSION_PASSAGES[topic].styles[pairingOf(scene, topic)];
  if (topic !== 'growth') return styles;
  // An angle says nothing of who is who, so half of all readings speak of the two signs instead.
  return choose([styles, LESSONS[sunPairOf(scene.a.signs.sun, scene.b.signs.sun)]], `${scene.id}:growth`);
}

/** The headline, and a summary of the two suns, their highest score and their lowest. */
export function writeOverview(scene: Scene): { headline: string; summary: string } {
  const { id, a, b, scores } = scene;
  const ranked = [...DIMENSIONS].sort((one, other) => scores[other] - scores[one]);
  const strongest = topicOf(scene, ranked[0]);
  const weakest = ranked[ranked.length - 1];
  const cautions = bandOf(scores[weakest]) === 'low' ? FRICTIONS : QUIBBLES;

  const portrait = choose(PORTRAITS[sunPairOf(a.signs.sun, b.signs.sun)], `${id}:portrait`);
  const strength = chooseAfter(portrait, STRENGTHS[strongest], `${id}:strength`);
  const friction = chooseAfter(strength, cautions[topicOf(scene, weakest)], `${id}:friction`);
  return {
    headline: choose(headlinesFor(scene, strongest), `${id}:headline`),
    summary: `${portrait} ${strength} ${friction}`,
  };
}

/** One sentence on how the two suns go about this dimension, and one on how its score may play out. */
export function writeDimensionText(scene: Scene, key: Dimension): string {
  const topic = topicOf(scene, key);
  const style = choose(stylesFor(scene, topic), `${scene.id}:${key}:style`);
  const outlooks = DIMENSION_PASSAGES[topic].outlooks[bandOf(scene.scores[key])];
  return `${withNames(style, scene)} ${chooseAfter(style, outlooks, `${scene.id}:${key}:outlook`)}`;
}
