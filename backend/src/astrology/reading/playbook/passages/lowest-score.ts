import type { Dimension, Voice } from '../../../../../../contract/zodiac';

const EITHER_VOICE = {
  emotional_rhythm: [
    'Emotional rhythm is your lowest score, so your moods may keep different time.',
    'Your charts differ most on emotional rhythm, and one may flag as the other perks up.',
    'With emotional rhythm scoring lowest, a silence could mean different things to each of you.',
    'Keep an eye on emotional rhythm, as you may misread each other’s faces at first.',
    'Emotional rhythm trails your other scores, which makes asking safer than guessing.',
  ],
  communication: [
    'Communication is your lowest score, so a remark may land differently from how it left.',
    'Your charts leave most to do in communication, where hints could go astray.',
    'With communication scoring lowest, one of you may think aloud while the other edits first.',
    'Keep an eye on communication, since your pauses may come in different lengths.',
    'Communication trails your other scores, and plain words are the cheapest fix.',
  ],
  growth: [
    'Growth is your lowest score, which can mean agreeing your way into a rut.',
    'Your charts offer least on growth, so any novelty has to come from you.',
    'With growth scoring lowest, the risk is a pleasant time that neither of you remembers.',
    'Keep an eye on growth, as you may let each other stay very comfortable.',
    'Growth trails your other scores, so the familiar option may tempt you both.',
  ],
  everyday_fit: [
    'Everyday fit is your lowest score, so any snag is likely to be a practical one.',
    'Your charts differ most on everyday fit, the department of clocks and small change.',
    'With everyday fit scoring lowest, what’s obvious to one may be news to the other.',
    'Keep an eye on everyday fit, since small habits are easily mistaken for bad manners.',
    'Everyday fit trails your other scores, which a little admin can mostly cover.',
  ],
  initiative_pace: [
    'Pace is your lowest score, so you may both steer at once, or both wait.',
    'Your charts differ most on pace, and “soon” may need defining.',
    'With pace scoring lowest, one of you could feel hurried while the other feels held up.',
    'Keep an eye on pace, since it may be unclear who is leading.',
    'Pace trails your other scores, so small decisions could take more sorting than big ones.',
  ],
};

/** Opens "What to watch for". The lowest score may still be a good one, so none of these calls it low. */
export const LOWEST_SCORE: Record<Voice, Record<Dimension, readonly string[]>> = {
  friendly: {
    ...EITHER_VOICE,
    attraction: [
      'Spark is your lowest score, so you may be the kind who grow on each other.',
      'Your charts offer least on spark, and a polite start is no cause for alarm.',
      'With spark scoring lowest, the fun may need a small push to get rolling.',
      'Spark trails your other scores, as it does in plenty of long friendships.',
    ],
    intimacy: [
      'Openness is your lowest score, so one of you may share sooner than the other.',
      'Your charts differ most on openness, and personal may mean something different to each.',
      'With openness scoring lowest, trust is likely to arrive in small amounts.',
      'Openness trails your other scores, so take a short answer as a complete one.',
    ],
  },
  romantic: {
    ...EITHER_VOICE,
    attraction: [
      'Attraction is your lowest score, which describes a slow burn as well as anything.',
      'Your charts are coyest about attraction, so don’t spend the time checking for fireworks.',
      'With attraction scoring lowest, you may each show interest in ways the other misses.',
      'Attraction trails your other scores, and it seldom performs while being watched.',
    ],
    intimacy: [
      'Intimacy is your lowest score, so let the more reserved of you set the distance.',
      'Your charts differ most on intimacy, and closeness may have two different timetables.',
      'With intimacy scoring lowest, a tender question could arrive before its welcome.',
      'Intimacy trails your other scores, so there’s no hurry to reach the deep end.',
    ],
  },
};
