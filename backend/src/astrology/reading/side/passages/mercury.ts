import type { SentencesBySign } from './types';

/** Where Mercury trips: talking and listening. */
export const MERCURY_TRIPS: SentencesBySign = {
  aries: [
    'Your Mercury in Aries has the reply ready by the middle of the question, and questions do sometimes end unexpectedly.',
    'With Mercury in Aries, your guesses come out sounding like rulings, and an “I reckon” would leave room for an answer.',
    'Mercury in Aries wants the point, and your “right, right, right” can hurry a story that was about to get good.',
    'Arguing is a sport to your Mercury in Aries, but not everyone has brought their kit.',
  ],
  taurus: [
    'Your Mercury in Taurus finishes a thought after the subject has moved on, and “going back a bit” is always allowed.',
    'With Mercury in Taurus, you meet a new idea with silence, and nobody can tell that you are still chewing.',
    'Mercury in Taurus answers an objection by saying the same thing more slowly, where a different example might get through.',
    'Trust your Mercury in Taurus to ask what an idea is for, when some were only brought out to play.',
  ],
  gemini: [
    'Your Mercury in Gemini changes subject without warning, and a listener may still be on the last one.',
    'With Mercury in Gemini, you get the gist so quickly that you can stop listening just before the exception.',
    'Mercury in Gemini cannot leave a pun lying there, even in the middle of somebody’s important sentence.',
    'A related fact is always to hand for your Mercury in Gemini, though “go on” is sometimes the better contribution.',
  ],
  cancer: [
    'Your Mercury in Cancer remembers how a thing was said long after the words, which were often perfectly friendly.',
    'With Mercury in Cancer, a challenge to your opinion can feel like a challenge to your family, and it seldom is.',
    'Mercury in Cancer begins a story with who everybody’s mother was, and your listener may be wondering where it is heading.',
    'Hints from your Mercury in Cancer are dropped so softly that they can land without anyone hearing.',
  ],
  leo: [
    'Your Mercury in Leo improves a story at each telling, and a literal listener may be taking down the figures.',
    'With Mercury in Leo, an interruption feels like heckling, though it is usually someone trying to join in.',
    'Mercury in Leo announces a view so handsomely that you can need a stepladder to climb down from it.',
    'During another person’s story, your Mercury in Leo can often be found warming up in the wings.',
  ],
  virgo: [
    'Your Mercury in Virgo stops a story to settle whether it was Tuesday or Wednesday, and either would do.',
    'With Mercury in Virgo, you give the complete answer to a casual question, footnotes included, when the short one would have pleased.',
    'Mercury in Virgo spots the flaw in an idea at once, and you can forget to mention that you like the idea.',
    'Left alone, your Mercury in Virgo edits a remark until its moment has passed, when the draft was fine.',
  ],
  libra: [
    'Your Mercury in Libra gives both sides so fairly that people can leave without learning which one you are on.',
    'With Mercury in Libra, you pad a request until it sounds like a passing thought, and it gets treated as one.',
    'Mercury in Libra says “on the other hand” by reflex, even to people you entirely agree with.',
    'A blunt phrasing can put your Mercury in Libra off a point that was really rather good.',
  ],
  scorpio: [
    'Your Mercury in Scorpio asks the question that goes straight to the nerve, and it is kind to offer a way round.',
    'With Mercury in Scorpio, you reach conclusions in private, and nobody gets the chance to correct the evidence.',
    'Mercury in Scorpio notices when two details disagree, and the usual explanation is only that people tell stories badly.',
    'The one-line remarks of your Mercury in Scorpio are sharper at the far end than they feel at yours.',
  ],
  sagittarius: [
    'Your Mercury in Sagittarius turns one example into a law of nature, and is not always pleased to meet the exception.',
    'With Mercury in Sagittarius, you answer “what do you think?” in full, including when it meant “please say it’s nice”.',
    'Mercury in Sagittarius keeps the moral of a story and mislays the names, so repeat the important ones to yourself.',
    'Courtesy of Mercury in Sagittarius, you sound equally certain whether you studied a thing or overheard it.',
  ],
  capricorn: [
    'Your Mercury in Capricorn says “fine” as high praise, and an extra word would help with the translation.',
    'With Mercury in Capricorn, you steer a ramble towards its conclusion, though the ramble may have been the point.',
    'Mercury in Capricorn speaks only when sure, so people never hear many of your interesting half-formed ideas.',
    'To your Mercury in Capricorn, a complaint sounds like a request for a three-step plan.',
  ],
  aquarius: [
    'Your Mercury in Aquarius questions the premise, even when the premise was only “nice weather we’re having”.',
    'With Mercury in Aquarius, you can answer a personal story with a statistic, so put an “oh no” in front.',
    'Mercury in Aquarius makes connections by a private tunnel, and people need telling how you got from there to here.',
    'Once it gets going, your Mercury in Aquarius can go on being right for a little longer than anyone is enjoying.',
  ],
  pisces: [
    'Your Mercury in Pisces lets sentences trail off once you can see the ending, but nobody else has the picture.',
    'With Mercury in Pisces, you remember the feeling of an arrangement better than its time, which is what calendars are for.',
    'Mercury in Pisces knows things without knowing why, and you give up a good point too soon when asked for proof.',
    'Believing you have said something that you only felt very clearly is the classic slip of Mercury in Pisces.',
  ],
};
