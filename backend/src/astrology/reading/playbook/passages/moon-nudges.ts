import type { Sign } from '../../../../../../contract/zodiac';

/** Follows the game in "Things to do", by the Moon's sign when the plan starts. Each names that sign and no other. */
export const MOON_NUDGES: Record<Sign, readonly string[]> = {
  aries: [
    'The Moon is in Aries that day, a good sign for starting before you feel ready.',
    'An Aries Moon has no patience for rehearsal, so go with your first idea.',
    'With the Moon in Aries that day, a little friendly rivalry is in keeping.',
    'Under an Aries Moon, enthusiasm counts for more than getting it right.',
  ],
  taurus: [
    'The Moon is in Taurus that day, so get comfortable first and take your time.',
    'A Taurus Moon sees no reason to rush anything that is going well.',
    'With the Moon in unhurried Taurus, anything you enjoy is worth doing twice.',
    'You meet under a Taurus Moon, which considers a snack part of any good idea.',
  ],
  gemini: [
    'The Moon is in Gemini that day, and every tangent counts as a success.',
    'A Gemini Moon bores easily, which is your licence to change the rules halfway.',
    'With the Moon in talkative Gemini, the commentary may be the best part.',
    'Under a Gemini Moon, puns are permitted and only lightly punished.',
  ],
  cancer: [
    'The Moon is at home in Cancer that day, so follow any memory this stirs up.',
    'A Cancer Moon is sentimental, and would like you to remember the small details.',
    'With the Moon in Cancer, keep any teasing soft around the edges.',
    'You meet under a Cancer Moon, a good excuse for looking after each other a bit.',
  ],
  leo: [
    'The Moon is in Leo for this one, so a touch of theatre is expected.',
    'A Leo Moon loves an audience, and you each have one.',
    'With the Moon in Leo that day, be lavish with the applause.',
    'Under a Leo Moon, looking slightly ridiculous counts as style.',
  ],
  virgo: [
    'The Moon is in Virgo that day, which means extra credit for precision.',
    'A Virgo Moon notices everything, so the smallest observation may be the best.',
    'With the Moon in Virgo, you may be tempted to improve these instructions, and should.',
    'You meet under a Virgo Moon, when a small thing done properly is deeply satisfying.',
  ],
  libra: [
    'The Moon is in Libra that day, so see that the turns come out even.',
    'A Libra Moon likes everyone included, so look out for whoever has spoken least.',
    'With the Moon in Libra, toss a coin if you’re both too polite to start.',
    'Under a Libra Moon, there are additional marks for elegance.',
  ],
  scorpio: [
    'The Moon is in Scorpio that day, so ask for the reason behind one answer.',
    'A Scorpio Moon enjoys suspense, so hold your best contribution back until last.',
    'With the Moon in Scorpio, a passing remark may be the one worth following up.',
    'You meet under a Scorpio Moon, which prefers one real answer to five polite ones.',
  ],
  sagittarius: [
    'The Moon is in Sagittarius that day, and some exaggeration is traditional.',
    'A Sagittarius Moon treats instructions as a rough guide, and so may you.',
    'With the Moon in Sagittarius, let a silly idea grow into a whole philosophy.',
    'Under a Sagittarius Moon, whatever goes wrong can be filed as an adventure.',
  ],
  capricorn: [
    'The Moon is in Capricorn that day, so conduct all fun with a straight face.',
    'A Capricorn Moon likes a result, so see this one through to the end.',
    'With the Moon in Capricorn, it is worth doing even a silly thing properly.',
    'You meet under a Capricorn Moon, when “not bad” ranks as high praise.',
  ],
  aquarius: [
    'The Moon is in Aquarius that day, so the oddest contribution deserves the most respect.',
    'An Aquarius Moon loves an experiment, including the kind that fails.',
    'With the Moon in Aquarius, feel free to invent a version nobody else would understand.',
    'Under an Aquarius Moon, disagreeing in an interesting way is a form of friendliness.',
  ],
  pisces: [
    'The Moon is in Pisces that day, when a hunch outranks a careful opinion.',
    'A Pisces Moon is vague about details, so it’s fine to forget the rules.',
    'With the Moon in Pisces, a fanciful idea is as good as a sensible one.',
    'You meet under a Pisces Moon, so let imagination settle any disagreement.',
  ],
};
