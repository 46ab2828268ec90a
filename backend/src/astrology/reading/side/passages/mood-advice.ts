import type { Mood } from '../../../../../../contract/zodiac';
import type { SentencesByElement } from './types';

/** What to do with a mood, by the sun’s element. A nervous or tired reader is always left free to stop. */
export const MOOD_ADVICE: Record<Mood, SentencesByElement> = {
  excited: {
    fire: [
      'Spend a little of it on a brisk walk there, and bring the rest in with you.',
      'Say that you have been looking forward to this, then leave a gap for the reply.',
    ],
    earth: [
      'Let some of it reach your face, since people cannot see the preparations you made.',
      'Everything practical is probably done by now, so you can simply enjoy the wait.',
    ],
    air: [
      'Pick the one thing you most want to say, and let the others turn up if they are needed.',
      'Save the commentary for afterwards, so that you are there for the thing itself.',
    ],
    water: [
      'Enjoy the hope for its own sake, and leave the real thing room to be different.',
      'This feeling is already yours to keep, however the plan itself turns out.',
    ],
  },
  nervous: {
    fire: [
      'Give the energy somewhere to go, such as a flight of stairs, and remember that you can leave whenever you like.',
      'Saying “I’m a bit nervous” is the sort of bold move you are good at, and changing your mind is allowed too.',
    ],
    earth: [
      'Settle how you are getting home, feel your feet on the floor, and stay only as long as suits you.',
      'Make it smaller by deciding on the first half hour only, with the rest entirely optional.',
    ],
    air: [
      'One opening question is all the script you need, and if something feels wrong you may simply go.',
      'Tell a friend the worry in one sentence, which usually shrinks it, and listen to it if it stays.',
    ],
    water: [
      'Breathe out for longer than you breathe in, and if it feels more like a warning than butterflies, trust that.',
      'Keep someone who loves you a message away, and remember that you can go home at any point.',
    ],
  },
  curious: {
    fire: [
      'Follow whichever answer makes you sit up, and stay with it for one more question than usual.',
      'Ask the bold thing by all means, and make it easy to answer with “pass”.',
    ],
    earth: [
      'Ask to be shown how something is done, since you learn people best by watching them at it.',
      'Take one guess along with you, and notice the exact moment when it needs revising.',
    ],
    air: [
      'Trade something of your own for every few answers, so that the finding out goes both ways.',
      'See if you can come home with one thing that no amount of searching would have told you.',
    ],
    water: [
      'When you get a hunch about someone, turn it into a question and let them tell it.',
      'Notice what makes their voice change, and let them decide how far to go with it.',
    ],
  },
  tired: {
    fire: [
      'Offer one good hour instead of three heroic ones, or move it to a day when you have the fuel.',
      'Let somebody else lead this time, and if even that sounds like a lot, rearranging is fine.',
    ],
    earth: [
      'Eat something and sit for ten minutes before deciding, because asking for another day is also being reliable.',
      'Name an early finish at the start, or postpone with a clear conscience if your body votes that way.',
    ],
    air: [
      'Give your head ten minutes with nothing to read, then go as a listener or ask for another day.',
      'A short message saying you are low on battery lets you be dull in peace, or pick a better day.',
    ],
    water: [
      'Say that you are tired so nobody has to wonder, and stay home if that is what you need.',
      'Take a little time alone first, and then choose freely between a short visit and another day.',
    ],
  },
};

/** The same by the Moon’s element, for a reader who has entered it. `{moon}` is its sign. */
export const MOOD_MOON_ADVICE: Record<Mood, SentencesByElement> = {
  excited: {
    fire: [
      'Your {moon} Moon burns through anticipation fast, so keep busy until it is time to leave.',
      'Your {moon} Moon wants the delight out in the open, and one loud song before you go should hold it.',
    ],
    earth: [
      'Your {moon} Moon likes to do something with a good feeling, so get ready slowly and enjoy it.',
      'Remember to eat, because your {moon} Moon enjoys everything more on a proper meal.',
    ],
    air: [
      'Your {moon} Moon doubles a pleasure by telling it, so send a friend the preview.',
      'Jot down the thoughts that your {moon} Moon keeps producing, and then leave the list at home.',
    ],
    water: [
      'Your {moon} Moon feels things well in advance, so leave a soft landing for afterwards too.',
      'Take a still minute before you go in, so that your {moon} Moon can keep the memory.',
    ],
  },
  nervous: {
    fire: [
      'Your {moon} Moon calms down by moving, so walk a little first, knowing you can walk away too.',
      'Shake out your arms for the sake of your {moon} Moon, and stay only while you want to.',
    ],
    earth: [
      'Your {moon} Moon is soothed by facts, so look up the way home and use it whenever you please.',
      'Something warm to hold steadies your {moon} Moon, as does knowing that you can call it a day.',
    ],
    air: [
      'Your {moon} Moon settles once a worry has words, so tell a friend, and take any real doubt seriously.',
      'Give your {moon} Moon something else to think about on the way, and keep the right to turn round.',
    ],
    water: [
      'Your {moon} Moon knows butterflies from a real no, so ask it which this is and go by the answer.',
      'Carry something from home for your {moon} Moon, and head back there as soon as you wish.',
    ],
  },
  curious: {
    fire: [
      'Your {moon} Moon knows at once what interests it, so follow the first flicker.',
      'Ask what they would drop everything for, since that is what your {moon} Moon really wants to know.',
    ],
    earth: [
      'Your {moon} Moon trusts small evidence, so notice how they treat the people working nearby.',
      'Let your {moon} Moon gather its facts slowly, with no report due at the end.',
    ],
    air: [
      'Your {moon} Moon feels close to people by understanding them, so your questions are a form of warmth.',
      'Once your {moon} Moon has its answers, spare a thought for how you felt while getting them.',
    ],
    water: [
      'Your {moon} Moon picks up more than gets said, so check its findings with a friendly question.',
      'Be curious about your own reactions too, as your {moon} Moon often gets the news first.',
    ],
  },
  tired: {
    fire: [
      'Your {moon} Moon may lend you a burst of energy, so leave before it is spent, or choose another day.',
      'Even your {moon} Moon runs low sometimes, and a shorter plan or another day would help.',
    ],
    earth: [
      'Your {moon} Moon recovers on food and an early night, and the plan can shrink or move to allow that.',
      'Ask your {moon} Moon what your body wants, and accept the answer even if it is bed.',
    ],
    air: [
      'Your {moon} Moon perks up in conversation and sends the bill later, so set an end time or rearrange.',
      'Rest your {moon} Moon with some silence first, and then see whether you still want to go.',
    ],
    water: [
      'Your {moon} Moon refills in private, so take that time first, even if it means moving the plan.',
      'Go only if your {moon} Moon likes the thought of company, and keep it short if you do.',
    ],
  },
};
