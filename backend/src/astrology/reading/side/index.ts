import { labelOf } from '../../../../../contract/catalog';
import type { Section } from '../../../../../contract/readings';
import { DIMENSIONS } from '../../../../../contract/zodiac';
import { fillSlots } from '../../fill';
import { aspectBetween, elementOf } from '../../signs';
import { pick } from '../pick';
import type { Scene, Seat } from '../scene';
import { rankDimensions, topicOf } from '../topics';
import { writeMoodSection } from './mood';
import { HABITS } from './passages/habits';
import { INTENT_NEEDS } from './passages/intent';
import { QUESTION_LEADS } from './passages/question-leads';
import { SETTING_NEEDS } from './passages/setting';
import { STRONGEST_SCORE } from './passages/strongest';
import { SUN_QUESTIONS } from './passages/sun-question';
import { pickSentence } from './pick';
import { speakerFor } from './speakers';

export { writeMoodSection };

const SCORE_TOPICS = {
  bring: { passages: STRONGEST_SCORE, rank: 0 },
  // The summary and the playbook have dealt with the lowest score, so this takes the next one up.
  trip: { passages: HABITS, rank: DIMENSIONS.length - 2 },
};

/** One of the reader's signs, then one of the pair's scores as that sign's element would meet it. */
function signAndScore(scene: Scene, seat: Seat, topic: keyof typeof SCORE_TOPICS): string {
  const { passages, rank } = SCORE_TOPICS[topic];
  const speaker = speakerFor(topic, scene[seat].signs, scene);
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
  const bySetting =
    SETTING_NEEDS[scene.first_meeting ? 'first' : 'again'][scene.plan.kind === 'one_to_one' ? 'pair' : 'group'];
  const circumstance = pick(scene, [byIntent, bySetting, bySetting], 'side:circumstance');
  return [
    pickSentence(speakerFor('need', signs, scene).sentences, scene, seat, 'need'),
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
