import type { SentencesBySign } from './types';

/** Where Mercury trips: talking and listening. */
export const MERCURY_TRIPS: SentencesBySign = {
  aries: [
    'Your Mercury in Aries has the reply ready by the middle of the question, so check that the question ended as expected.',
    'With Mercury in Aries, your guesses come out sounding like rulings, and an "I reckon" would leave room for an answer.',
    'Mercury in Aries wants the point, and your "right, right, right" can hurry a story that was about to get good.',
    'You have Mercury in Aries, so you argue for sport, and it is worth checking that everyone has brought their kit.',
  ],
  taurus: [
    'Your Mercury in Taurus finishes a thought after the subject has moved on, and "going back a bit" is always allowed.',
    'With Mercury in Taurus, you meet a new idea with silence, so mention that you are chewing and have not spat it out.',
    'Mercury in Taurus answers an objection by saying the same thing more slowly, where a different example might get through.',
    'You have Mercury in Taurus, so you ask what an idea is for, and some were only brought out to play.',
  ],
  gemini: [
    'Your Mercury in Gemini changes subject without indicating, and slower traffic would appreciate a signal.',
    'With Mercury in Gemini, you get the gist so quickly that you can stop listening just before the exception.',
    "Mercury in Gemini cannot leave a pun lying there, even in the middle of somebody's important sentence.",
    'You have Mercury in Gemini, so a related fact is always to hand, though "go on" is sometimes the better contribution.',
  ],
  cancer: [
    'Your Mercury in Cancer remembers how a thing was said long after what was said, so check the words too.',
    'With Mercury in Cancer, a challenge to your opinion can feel like a challenge to your family, and it seldom is.',
    "Mercury in Cancer begins a story with who everybody's mother was, so tell your listener where it is heading.",
    'You have Mercury in Cancer, and you drop hints so softly that they can land without anyone hearing.',
  ],
  leo: [
    'Your Mercury in Leo improves a story at each telling, and a literal listener may be taking down the figures.',
    'With Mercury in Leo, an interruption feels like heckling, though it is usually someone trying to join in.',
    'Mercury in Leo announces a view so handsomely that climbing down is awkward, so leave yourself a stepladder.',
    "You have Mercury in Leo, and you can spend another person's story warming up in the wings.",
  ],
  virgo: [
    'Your Mercury in Virgo stops a story to settle whether it was Tuesday or Wednesday, and either would do.',
    'With Mercury in Virgo, you give the complete answer to a casual question, so offer the short one first.',
    'Mercury in Virgo spots the flaw in an idea at once, and you can forget to mention that you like the idea.',
    'You have Mercury in Virgo, so you edit a remark until its moment has passed, when the draft was fine.',
  ],
  libra: [
    'Your Mercury in Libra gives both sides so fairly that people can leave without learning which one you are on.',
    'With Mercury in Libra, you pad a request until it sounds like a passing thought, and it gets treated as one.',
    'Mercury in Libra says "on the other hand" by reflex, even to people you entirely agree with.',
    'You have Mercury in Libra, so a blunt phrasing can put you off a point that was really rather good.',
  ],
  scorpio: [
    'Your Mercury in Scorpio asks the question that goes straight to the nerve, so offer a way round it as well.',
    'With Mercury in Scorpio, you reach conclusions in private, and nobody gets the chance to correct the evidence.',
    'Mercury in Scorpio notices when two details disagree, and the usual explanation is only that people tell stories badly.',
    'You have Mercury in Scorpio, and your one-line remarks are sharper at the far end than they feel at yours.',
  ],
  sagittarius: [
    "Your Mercury in Sagittarius turns one example into a law of nature, so let someone else's exception in.",
    'With Mercury in Sagittarius, you answer "what do you think?" in full, including when it meant "please say it\'s nice".',
    'Mercury in Sagittarius keeps the moral of a story and mislays the names, so repeat the important ones to yourself.',
    'You have Mercury in Sagittarius, and you sound equally certain whether you studied a thing or overheard it.',
  ],
  capricorn: [
    'Your Mercury in Capricorn writes "Fine." and means it warmly, so spend an extra word where you can.',
    'With Mercury in Capricorn, you steer a ramble towards its conclusion, though the ramble may have been the point.',
    'Mercury in Capricorn speaks only when sure, which keeps a lot of your interesting half-thoughts off the market.',
    'You have Mercury in Capricorn, so a moan sounds to you like a request for a three-step plan.',
  ],
  aquarius: [
    'Your Mercury in Aquarius questions the premise, even when the premise was only "nice weather we\'re having".',
    'With Mercury in Aquarius, you can answer a personal story with a statistic, so put an "oh no" in front.',
    'Mercury in Aquarius makes connections by a private tunnel, and people need telling how you got from there to here.',
    'You have Mercury in Aquarius, so you may go on being right for a little longer than anyone is enjoying.',
  ],
  pisces: [
    'Your Mercury in Pisces lets sentences trail off once you can see the ending, but nobody else has the picture.',
    'With Mercury in Pisces, you remember the feeling of an arrangement better than its time, so write it down.',
    'Mercury in Pisces knows things without knowing why, and you give up a good point too soon when asked for proof.',
    'You have Mercury in Pisces, so you may believe you have said something that you only felt very clearly.',
  ],
};
