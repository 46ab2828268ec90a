import type { MoonPhase, Voice } from '../../../../../../contract/zodiac';

/** Closes "How to wrap up", by the Moon's phase when the plan starts. Meeting again is always left optional. */
export const FOLLOW_UPS: Record<MoonPhase, Record<Voice, readonly string[]>> = {
  'new moon': {
    friendly: [
      'A new moon is for beginnings, so if you enjoyed this, float one small idea.',
      'It’s a new moon, when nothing shows yet, so let the friendship be undecided.',
      'The new moon suits a fresh page, and a two-line thank-you is a good first entry.',
    ],
    romantic: [
      'Under a new moon, “I’d like to see you again” is plenty, if it’s true.',
      'The moon is new, and whatever you feel is allowed to be too early to name.',
      'New moons are for wishes, so notice on the way home whether you have one.',
    ],
  },
  'waxing crescent': {
    friendly: [
      'The moon is a waxing crescent, so keep any next plan small and soon.',
      'A waxing crescent grows by slivers, and sending that link you mentioned counts as one.',
      'With a young crescent moon, one friendly message the next day is about right.',
    ],
    romantic: [
      'A waxing crescent rewards small encouragements, so if you’re keen, let it show.',
      'The moon is only a young crescent, and one warm message says enough for now.',
      'If you feel a sliver of something, the waxing crescent says that’s how things start.',
    ],
  },
  'first quarter': {
    friendly: [
      'The first quarter moon likes decisions, so turn any “sometime” into an actual day.',
      'It’s a first quarter moon, and if you both want a repeat, someone should propose it.',
      'With the moon half full and growing, meet any good suggestion halfway.',
    ],
    romantic: [
      'A first quarter moon favours nerve, so ask once if you’d like another, and accept the answer.',
      'The moon is at first quarter, a poor time for waiting three days to reply.',
      'Under a first quarter moon, a clear yes or a kind no beats a maybe.',
    ],
  },
  'waxing gibbous': {
    friendly: [
      'The moon is nearly full, so save one unfinished story in case there’s a next time.',
      'A waxing gibbous moon likes fine-tuning, so say what you’d tweak if you did this again.',
      'With the moon still filling out, follow through on one thing you promised to send.',
    ],
    romantic: [
      'The moon is almost full, and a little anticipation is worth leaving intact.',
      'Under a waxing gibbous moon, send the message you mean before you’ve edited it flat.',
      'A waxing gibbous moon is nearly there, and “I’d like to know more” is a fine answer.',
    ],
  },
  'full moon': {
    friendly: [
      'A full moon hides nothing, so if you had a good time, say it outright.',
      'It’s a full moon, which makes a decent excuse for a message if you spot it.',
      'The full moon likes an occasion, so mark this one with a photo if you’re both willing.',
    ],
    romantic: [
      'A full moon turns feelings up, so enjoy them and sleep before any declarations.',
      'If you’re still smiling later, tell them, and blame the full moon.',
      'The moon is full, which is all the grand gesture this goodbye needs.',
    ],
  },
  'waning gibbous': {
    friendly: [
      'The waning gibbous is the moon of thanks, so make yours specific.',
      'With the moon just past full, pass on one recommendation they might really use.',
      'A waning gibbous moon likes a retelling, so message later with the bit that stuck.',
    ],
    romantic: [
      'The moon is just past full, a good time to say what you appreciated.',
      'Under a waning gibbous moon, notice which moment you replay, and share it if you like.',
      'A waning gibbous moon is generous, so leave them a compliment with no strings.',
    ],
  },
  'last quarter': {
    friendly: [
      'The last quarter moon clears things out, starting with that remark you wish you’d phrased better.',
      'It’s a last quarter moon, so offer a next time only if you mean it.',
      'With the moon at last quarter, square any small debts and part with a clean slate.',
    ],
    romantic: [
      'A last quarter moon likes honesty, so be kind and clear whichever way you lean.',
      'The moon is at last quarter, a good moment to stop comparing anyone with the past.',
      'Under a last quarter moon, skip the post-mortem and ask whether you felt like yourself.',
    ],
  },
  'waning crescent': {
    friendly: [
      'The moon is a waning crescent, so rest first and leave the diaries for another day.',
      'A waning crescent asks very little, and a slow reply can still be a friendly one.',
      'With the old moon winding down, one good meeting can be enough in itself.',
    ],
    romantic: [
      'The moon is a waning crescent, so sleep on it and see what you feel.',
      'Under a waning crescent, say when you’ll be in touch and spare each other the wondering.',
      'An old moon is in no hurry, and any next step can wait until you’re rested.',
    ],
  },
};
