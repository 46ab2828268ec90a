import { labelOf } from '../../../../../contract/catalog';
import type { Section } from '../../../../../contract/readings';
import { DIMENSIONS } from '../../../../../contract/zodiac';
import { choose } from '../../choose';
import { fillSlots } from '../../fill';
import { aspectBetween, elementOf } from '../../signs';
import type { Scene, Seat } from '../scene';
import { rankDimensions, topicOf } from '../topics';
import { writeMoodSection } from './mood';
import { INTENT_NEEDS } from './passages/intent';
import { QUESTION_CLOSINGS, QUESTION_LEADS } from './passages/question-frame';
import { SETTING_NEEDS } from './passages/setting';
import { STRONGEST_SCORE } from './passages/strongest';
import { SUN_QUESTIONS } from './passages/sun-question';
import type { Acquaintance } from './passages/types';
import { WEAKEST_SCORE } from './passages/weakest';
import { pickSentence } from './pick';
import { speakerFor } from './speakers';

export { writeMoodSection };

const SCORE_TOPICS = {
  bring: { passages: STRONGEST_SCORE, rank: 0 },
  trip: { passages: WEAKEST_SCORE, rank: DIMENSIONS.length - 1 },
};

function acquaintanceOf(scene: Scene): Acquaintance {
  return scene.first_meeting ? 'first' : 'again';
}

/** One of the reader's signs, then the pair's highest or lowest score as that sign's element would meet it. */
function signAndScore(scene: Scene, seat: Seat, topic: keyof typeof SCORE_TOPICS): string {
  const { passages, rank } = SCORE_TOPICS[topic];
  const speaker = speakerFor(topic, scene[seat].signs, scene.id);
  const dimension = rankDimensions(scene.scores)[rank];
  const onScore = [...passages[dimension].anyone, ...passages[dimension][elementOf(speaker.sign)]];
  return [
    pickSentence(speaker.sentences, scene, seat, topic),
    fillSlots(pickSentence(onScore, scene, seat, `${topic}:score`), { dimension: topicOf(dimension, scene.voice) }),
  ].join(' ');
}

/** One of the reader's signs, then their intent or the setting. Intent seldom changes, so it gets fewer turns. */
function need(scene: Scene, seat: Seat): string {
  const { signs, intent } = scene[seat];
  const byIntent = INTENT_NEEDS[scene.voice][intent];
  const bySetting = SETTING_NEEDS[acquaintanceOf(scene)][scene.plan.kind === 'one_to_one' ? 'pair' : 'group'];
  const circumstance = choose([byIntent, bySetting, bySetting], `${scene.id}:side:circumstance`);
  return [
    pickSentence(speakerFor('need', signs, scene.id).sentences, scene, seat, 'need'),
    pickSentence(circumstance, scene, seat, 'need:circumstance'),
  ].join(' ');
}

function question(scene: Scene, seat: Seat): string {
  const mine = scene[seat].signs.sun;
  const theirs = scene[seat === 'a' ? 'b' : 'a'].signs.sun;
  const lead = pickSentence(QUESTION_LEADS[aspectBetween(mine, theirs)], scene, seat, 'lead');
  return [
    fillSlots(lead, { mine: labelOf(mine), theirs: labelOf(theirs) }),
    pickSentence(SUN_QUESTIONS[mine], scene, seat, 'question'),
    pickSentence(QUESTION_CLOSINGS[acquaintanceOf(scene)], scene, seat, 'closing'),
  ].join(' ');
}

/** The private page. It reads nothing of the other person but their sun sign, nor the plan's time or category. */
export function writeSide(scene: Scene, seat: Seat): Section[] {
  const { mood } = scene[seat];
  return [
    { title: 'What you bring', text: signAndScore(scene, seat, 'bring') },
    { title: 'Where you may trip', text: signAndScore(scene, seat, 'trip') },
    { title: 'What you may need', text: need(scene, seat) },
    { title: 'A question to take along', text: question(scene, seat) },
    ...(mood ? [writeMoodSection(scene, seat, mood)] : []),
  ];
}
