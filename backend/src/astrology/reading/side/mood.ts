import { labelOf } from '../../../../../contract/catalog';
import type { Section } from '../../../../../contract/readings';
import type { Mood } from '../../../../../contract/zodiac';
import { fillSlots } from '../../fill';
import { elementOf } from '../../signs';
import type { Scene, Seat } from '../scene';
import { MOOD_ADVICE, MOOD_MOON_ADVICE } from './passages/mood-advice';
import { MOOD_PORTRAITS } from './passages/mood-sun';
import { pickSentence } from './pick';

/** How the mood shows in the reader's sun sign, then what to do with it: by their Moon if they have entered it. */
export function writeMoodSection(scene: Scene, seat: Seat, mood: Mood): Section {
  const { sun, moon } = scene[seat].signs;
  const portrait = pickSentence(MOOD_PORTRAITS[mood][sun], scene, seat, 'mood');
  const advice = moon
    ? fillSlots(pickSentence(MOOD_MOON_ADVICE[mood][elementOf(moon)], scene, seat, 'advice'), { moon: labelOf(moon) })
    : pickSentence(MOOD_ADVICE[mood][elementOf(sun)], scene, seat, 'advice');
  return { title: `Since you are feeling ${mood}`, text: `${portrait} ${advice}` };
}
