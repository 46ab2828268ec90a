import type { Dimension } from '../../../../../contract/zodiac';
import { signPairOf } from '../../signs';
import { withNames } from '../names';
import { pick } from '../pick';
import { bandOf, type Scene } from '../scene';
import { rankDimensions, topicOf, type Topic } from '../topics';
import { pickAfter } from './echoes';
import { PAIRING_FOR } from './pairing';
import { DIMENSION_PASSAGES } from './passages/dimensions';
import { HEADLINES } from './passages/headlines';
import { LESSONS } from './passages/lessons';
import { PORTRAITS } from './passages/portraits';
import { FRICTIONS, QUIBBLES, STRENGTHS } from './passages/summaries';
import type { PairingOf, Passages } from './passages/types';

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
  return pick(scene, [styles, LESSONS[signPairOf(scene.a.signs.sun, scene.b.signs.sun)]], 'growth');
}

/** The headline, and a summary of the two suns, their highest score and their lowest. */
export function writeOverview(scene: Scene): { headline: string; summary: string } {
  const { a, b, scores } = scene;
  const ranked = rankDimensions(scores);
  const strongest = topicOf(ranked[0], scene.voice);
  const weakest = ranked[ranked.length - 1];
  const cautions = bandOf(scores[weakest]) === 'low' ? FRICTIONS : QUIBBLES;

  const portrait = pick(scene, PORTRAITS[signPairOf(a.signs.sun, b.signs.sun)], 'portrait');
  const strength = pickAfter(portrait, scene, STRENGTHS[strongest], 'strength');
  const friction = pickAfter(strength, scene, cautions[topicOf(weakest, scene.voice)], 'friction');
  return {
    headline: pick(scene, headlinesFor(scene, strongest), 'headline'),
    summary: `${portrait} ${strength} ${friction}`,
  };
}

/** One sentence on how the two suns go about this dimension, and one on how its score may play out. */
export function writeDimensionText(scene: Scene, key: Dimension): string {
  const topic = topicOf(key, scene.voice);
  const style = pick(scene, stylesFor(scene, topic), `${key}:style`);
  const outlooks = DIMENSION_PASSAGES[topic].outlooks[bandOf(scene.scores[key])];
  return `${withNames(style, scene)} ${pickAfter(style, scene, outlooks, `${key}:outlook`)}`;
}
