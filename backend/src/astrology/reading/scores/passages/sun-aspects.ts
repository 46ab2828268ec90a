import type { Dimension } from '../../../../../../contract/zodiac';
import type { Aspect } from '../../../signs';

/** Each takes the two suns, as "Leo and Virgo", or the one sign that both share. */
export const SUN_ASPECT_REASONS: Record<Dimension, Record<Aspect, (suns: string) => string>> = {
  attraction: {
    conjunction: (sun) => `Two ${sun} suns recognise each other at once, which is more comfort than mystery.`,
    semisextile: (suns) =>
      `${suns} are next-door signs, and neighbours can take a while to look at each other properly.`,
    sextile: (suns) => `${suns} are two signs apart: alike enough to click, different enough to stay interested.`,
    square: (suns) => `${suns} meet at a right angle, and that friction is hard to ignore.`,
    trine: (suns) => `${suns} are in trine, so liking each other takes very little effort.`,
    quincunx: (suns) => `${suns} are five signs apart, and each finds the other an intriguing puzzle.`,
    opposition: (suns) => `${suns} face each other across the zodiac, the strongest pull two suns can have.`,
  },
  emotional_rhythm: {
    conjunction: (sun) => `With the same ${sun} sun, the same things tend to lift you and wear you out.`,
    semisextile: (suns) => `${suns} sit side by side, near enough to notice when the other’s mood turns.`,
    sextile: (suns) => `${suns} are in sextile, a friendly angle that makes room for each other’s moods.`,
    square: (suns) => `${suns} are square, so one often winds up just as the other winds down.`,
    trine: (suns) => `${suns} are in trine, and tend to warm up and cool off at the same speed.`,
    quincunx: (suns) => `${suns} are five signs apart, so your low moments seldom arrive together.`,
    opposition: (suns) => `${suns} are opposites, and work like a seesaw: when one dips, the other can lift.`,
  },
  communication: {
    conjunction: (sun) => `Two ${sun} suns start from the same assumptions, so you can skip the preamble.`,
    semisextile: (suns) => `${suns} are adjacent signs that think in different ways, so hints are easily missed.`,
    sextile: (suns) => `${suns} are in sextile, the angle of people who pick up each other’s point quickly.`,
    square: (suns) => `${suns} are square, which gives you plenty to debate, and debate keeps talk alive.`,
    trine: (suns) => `${suns} are in trine, so you rarely have to explain what you meant.`,
    quincunx: (suns) => `${suns} are five signs apart, and can mean different things by the same word.`,
    opposition: (suns) => `${suns} see one subject from opposite ends, so there is always a reply.`,
  },
  intimacy: {
    conjunction: (sun) => `Two ${sun} suns have their soft spots in the same places, and know to tread kindly.`,
    semisextile: (suns) => `${suns} are neighbours, and may chat over the fence for a while before opening the gate.`,
    sextile: (suns) => `${suns} are in sextile, where trust grows in small, pleasant steps.`,
    square: (suns) => `${suns} are square, and get to know each other by being honest about a difference.`,
    trine: (suns) => `${suns} are in trine, so it feels safe to drop the polished version.`,
    quincunx: (suns) => `${suns} are too unalike to assume anything, so you ask, and asking goes deep.`,
    opposition: (suns) => `${suns} are opposites, and each can see the side that the other seldom shows.`,
  },
  growth: {
    conjunction: (sun) => `Two ${sun} suns share their blind spots, so you reassure more than you stretch each other.`,
    semisextile: (suns) => `${suns} are one sign apart, so what you pick up from each other comes in small doses.`,
    sextile: (suns) => `${suns} are in sextile, and nudge each other towards things just within reach.`,
    square: (suns) => `${suns} are square, the angle that makes each of you rethink a habit.`,
    trine: (suns) => `${suns} are in trine, which is so comfortable that nobody has to change.`,
    quincunx: (suns) => `${suns} share neither element nor tempo, so nearly everything the other does is news.`,
    opposition: (suns) => `${suns} are opposites, and each is fluent in what the other is still learning.`,
  },
  everyday_fit: {
    conjunction: (sun) => `Two ${sun} suns tend to agree on what a good ordinary day looks like.`,
    semisextile: (suns) => `${suns} are neighbouring signs, good at doing their own thing side by side.`,
    sextile: (suns) => `${suns} are in sextile, and split the small jobs without needing a meeting.`,
    square: (suns) => `${suns} are square, so small choices like when and where take some negotiating.`,
    trine: (suns) => `${suns} are in trine, and easily forgive each other’s little habits.`,
    quincunx: (suns) => `${suns} are five signs apart, and your routines need some adjusting to line up.`,
    opposition: (suns) => `${suns} are opposites, so each tends to remember what the other forgets.`,
  },
  initiative_pace: {
    conjunction: (sun) => `Two ${sun} suns have the same idea of what “soon” means.`,
    semisextile: (suns) => `${suns} follow each other in the zodiac, and one is often half a step ahead.`,
    sextile: (suns) => `${suns} are in sextile, so a suggestion from one tends to get a yes from the other.`,
    square: (suns) => `${suns} are square, and can set off with equal energy in different directions.`,
    trine: (suns) => `${suns} are in trine, and fall into step without anyone counting.`,
    quincunx: (suns) => `${suns} get their bursts of energy at different times, which suits a relay.`,
    opposition: (suns) => `${suns} are opposites, and keep each other moving like two pedals of a bicycle.`,
  },
};
