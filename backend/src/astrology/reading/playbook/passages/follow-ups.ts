import type { MoonPhase, Voice } from '../../../../../../contract/zodiac';

/** Closes "How to wrap up", by the Moon's phase when the plan starts. Meeting again is always left optional. */
export const FOLLOW_UPS: Record<MoonPhase, Record<Voice, readonly string[]>> = {
  'new moon': {
    friendly: [
      'A new Moon is for beginnings, so if you enjoyed this, float one small idea.',
      'It’s a new Moon, when nothing shows yet, and there’s no need to decide what comes next.',
      'The new Moon suits a fresh page, and a two-line thank-you is a good first entry.',
    ],
    romantic: [
      'Under a new Moon, “I’d like to see you again” is plenty, if it’s true.',
      'The Moon is new, and whatever you feel is allowed to be too early to name.',
      'New Moons are for wishes, so notice on the way home whether you have one.',
    ],
  },
  'waxing crescent': {
    friendly: [
      'Any next plan should be small and soon, to match the waxing crescent Moon.',
      'A waxing crescent grows a little each day, so one short message afterwards is plenty.',
      'With a young crescent Moon, one friendly message the next day is about right.',
    ],
    romantic: [
      'A waxing crescent rewards small encouragements, so if you’re keen, let it show.',
      'The Moon is only a young crescent, and one warm message says enough for now.',
      'If you feel a sliver of something, the waxing crescent says that’s how things start.',
    ],
  },
  'first quarter': {
    friendly: [
      'The first quarter Moon likes decisions, so turn any “sometime” into an actual day.',
      'It’s a first quarter Moon, and if you both want a repeat, someone should propose it.',
      'With the Moon half full and growing, meet any good suggestion halfway.',
    ],
    romantic: [
      'A first quarter Moon favours nerve, so if you want to meet again, ask once and accept the answer.',
      'The Moon is at first quarter, a poor time for waiting three days to reply.',
      'Under a first quarter Moon, a clear yes or a kind no beats a maybe.',
    ],
  },
  'waxing gibbous': {
    friendly: [
      'The Moon is nearly full, so save one unfinished story in case there’s a next time.',
      'A waxing gibbous Moon likes fine-tuning, so say what you’d tweak if you did this again.',
      'With the Moon still filling out, keep any small promise that you made along the way.',
    ],
    romantic: [
      'The Moon is almost full, and a little anticipation is worth leaving intact.',
      'Under a waxing gibbous Moon, send the message you mean before you’ve edited it flat.',
      'A waxing gibbous Moon is nearly there, and “I’d like to know more” is a fine answer.',
    ],
  },
  'full moon': {
    friendly: [
      'A full Moon hides nothing, so if you had a good time, say it outright.',
      'It’s a full Moon, which makes a decent excuse for a message if you spot it.',
      'The full Moon likes an occasion, so mark this one with a photo if you’re both willing.',
    ],
    romantic: [
      'A full Moon turns feelings up, so enjoy them and sleep before any declarations.',
      'If you’re still smiling later, tell them, and blame the full Moon.',
      'The Moon is full, which is all the grand gesture this goodbye needs.',
    ],
  },
  'waning gibbous': {
    friendly: [
      'A Moon just past full is traditionally for gratitude, and the specific kind is best.',
      'With the Moon just past full, tell them one thing they said that you mean to keep.',
      'A waning gibbous Moon likes a retelling, so message later with the bit that stuck.',
    ],
    romantic: [
      'The Moon is just past full, a good time to say what you appreciated.',
      'Under a waning gibbous Moon, notice which moment you replay, and share it if you like.',
      'A waning gibbous Moon is generous, so leave them a compliment with no strings.',
    ],
  },
  'last quarter': {
    friendly: [
      'The last quarter Moon is for letting go, starting with any remark you wish you’d phrased better.',
      'Offer a next time only if you mean it, as a last quarter Moon dislikes clutter.',
      'With the Moon at last quarter, settle any small debts before you part.',
    ],
    romantic: [
      'A last quarter Moon likes honesty, so be kind and clear whichever way you lean.',
      'The Moon is at last quarter, a good moment to stop comparing anyone with the past.',
      'Under a last quarter Moon, skip the post-mortem and ask whether you felt like yourself.',
    ],
  },
  'waning crescent': {
    friendly: [
      'Diaries can wait for another day, as the Moon is a waning crescent and wants a rest.',
      'A waning crescent asks very little, and a slow reply can still be a friendly one.',
      'With the old Moon winding down, one good meeting can be enough in itself.',
    ],
    romantic: [
      'The Moon is a waning crescent, so sleep on it and see what you feel.',
      'Under a waning crescent, say when you’ll be in touch and spare each other the wondering.',
      'An old Moon is in no hurry, and any next step can wait until you’re rested.',
    ],
  },
};
