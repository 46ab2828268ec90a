import type { MoonPhase } from '../../../../../contract/zodiac';

export const PHASE_NOTES: Record<MoonPhase, readonly string[]> = {
  'new moon': [
    'It is a new moon, which suits beginnings too small to announce.',
    'The sky is between moons, and a blank page is nothing to apologise for.',
  ],
  'waxing crescent': [
    'The crescent is growing, so feed whatever you have only just started.',
    'A thin young crescent is a reminder that tentative still counts as showing up.',
  ],
  'first quarter': [
    'At first quarter, a maybe is ready to become a yes or a no.',
    'The first quarter is where good intentions meet the calendar and have to negotiate.',
  ],
  'waxing gibbous': [
    'It is nearly full, a stage for adjusting things rather than starting again.',
    'The light is still building, so stay with whatever is almost working.',
  ],
  'full moon': [
    'It is also full, so allow for feelings arriving a size larger than ordered.',
    'A full moon shows how far things have come, which may be further than you thought.',
  ],
  'waning gibbous': [
    'Just past full, it is a good time for telling the story and thanking the cast.',
    'The light is easing off, which suits passing on something you have learned.',
  ],
  'last quarter': [
    'At last quarter, one obligation you have outgrown can be politely shown the door.',
    'The last quarter is for clearing out, and diaries collect as much as cupboards do.',
  ],
  'waning crescent': [
    'Only a sliver of it is left, so do less and do it slowly.',
    'The old crescent is winding down, and loose ends matter more than launches.',
  ],
};
