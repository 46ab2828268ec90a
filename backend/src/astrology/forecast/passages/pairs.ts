import type { Sign } from '../../../../../contract/zodiac';

/** A pair's first sentence, by the Moon's sign. */
export const PAIR_MOONS: Record<Sign, readonly string[]> = {
  aries: [
    'The Moon is in Aries, which favours whichever of you says “why not now?” first.',
    'An Aries Moon would rather see you two try something than discuss it.',
  ],
  taurus: [
    'The Moon is in Taurus, and sees nothing wrong with your usual table.',
    'A Taurus Moon recommends that you two do one thing, slowly, with snacks.',
  ],
  gemini: [
    'The Moon is in Gemini, so expect your best conversation to begin as a tangent.',
    'A Gemini Moon keeps you two supplied with things you simply must tell each other.',
  ],
  cancer: [
    'The Moon is at home in Cancer, where remembering how someone takes their tea is eloquent.',
    'A Cancer Moon makes a good day for looking after each other in unspectacular ways.',
  ],
  leo: [
    'The Moon is in Leo, so take turns at being the audience.',
    'A Leo Moon thinks you two are an occasion, even on a weekday.',
  ],
  virgo: [
    'The Moon is in Virgo, where a shared errand can pass for an outing.',
    'A Virgo Moon shows it cares by being useful, and you two might try the same.',
  ],
  libra: [
    'The Moon is in Libra, so one of you will have to stop saying “you choose”.',
    'A Libra Moon likes things even, including who talks and who listens.',
  ],
  scorpio: [
    'The Moon is in Scorpio, and one real question could last you two all evening.',
    'A Scorpio Moon notices what goes unsaid between people, and is in no hurry.',
  ],
  sagittarius: [
    'The Moon is in Sagittarius, which regards a wrong turning together as a bonus.',
    'A Sagittarius Moon wants you two somewhere that neither can give directions to.',
  ],
  capricorn: [
    'The Moon is in Capricorn, where turning up on time is a form of affection.',
    'A Capricorn Moon is pleased by any promise that you two actually put in the diary.',
  ],
  aquarius: [
    'The Moon is in Aquarius, so the odder of your two ideas deserves a hearing.',
    'An Aquarius Moon leaves you both room to be peculiar in different directions.',
  ],
  pisces: [
    'The Moon is in Pisces, and a loose plan will hold you both comfortably.',
    'A Pisces Moon is happy for you two to drift, preferably near some music.',
  ],
};

/** By whose Sun the Moon is at ease with. Where it is only one's, that is {favoured} and the other is {other}. */
export const PAIR_WEATHER: Record<'both' | 'one' | 'neither', readonly string[]> = {
  both: [
    'It gets on with both your Suns, so spend the ease on something you have put off.',
    'Both your signs are comfortable under it, and agreeing may take suspiciously little time.',
    'It suits the pair of you equally, so nobody has to be the sensible one.',
  ],
  one: [
    'It comes more easily to {favoured}, who might do the organising while {other} sets the pace.',
    'It leans towards {favoured} today, so {other} gets first refusal on any bright ideas.',
    'It gives {favoured} a little energy to spare, and {other} is welcome to borrow some.',
  ],
  neither: [
    'It is foreign ground for both your Suns, so you can be tourists together.',
    'Neither of your signs quite speaks its language, so say things a little more plainly.',
    'It stretches you both a little, which is easier to laugh about in company.',
  ],
};

/** As with DAILY_NUDGES, there must be over 30. */
export const PAIR_NUDGES: readonly string[] = [
  'Swap the best and the dullest moments of your day.',
  'Each name a place that the other has never seen.',
  'Send each other one song, with no explanation attached.',
  'Compare your memories of the first time you met.',
  'Let whoever chose last time be surprised this time.',
  'Ask what the other is quietly looking forward to.',
  'Teach each other something that takes under five minutes.',
  'Say thank you for something that usually goes unmentioned.',
  'Find out what the other ate on childhood birthdays.',
  'Pick a street that neither of you has walked down.',
  'Before offering any advice, ask whether advice is wanted.',
  'Trade one photograph each from before you knew each other.',
  'Plan an outing that costs nothing but shoe leather.',
  'Each confess one harmless opinion that nobody else shares.',
  'Ask how much company the other would like this week.',
  'Revive a joke that only the two of you understand.',
  'Choose something that you would both be terrible at.',
  'Tell each other about a friend who shaped you.',
  'Try ten minutes together with both phones face down.',
  'Each describe a perfect free morning, then look for the overlap.',
  'Return to a story that one of you never finished.',
  'Recommend one book each, with no deadline for reading it.',
  'Mention something that the other has changed your mind about.',
  'Guess each other’s order, and forgive the result in advance.',
  'Ask which small chore the other dreads the most.',
  'Do something separately today, and bring back a full report.',
  'Agree on one thing that is worth making a tradition.',
  'Each name a skill that you would steal from the other.',
  'Find out what the other wanted to be at ten.',
  'Share one thing that made this week a little lighter.',
  'Decide together what you can happily leave undone today.',
];
