import type { Intent } from '../../../../../../contract/catalog';
import type { Voice } from '../../../../../../contract/zodiac';
import type { Sentences } from './types';

/** What the reader may need, given what they are looking for and the voice of the reading. */
export const INTENT_NEEDS: Record<Voice, Record<Intent, Sentences>> = {
  friendly: {
    friends: [
      'The friendship you came here for is mostly made of repeats, which takes the weight off any single meeting.',
      'Making friends as an adult takes some nerve, and you can give yourself credit for having put it in the diary.',
      'As friends are what you are looking for, it may help to say so in those words, since hardly anyone does.',
      'A new friend only has to suit one corner of your life, and there is no need to check every room.',
    ],
    dating: [
      'For someone who is here mainly to date, a plan with no verdict at the end can be a real rest.',
      'Dating can make every meeting feel like an audition, and this friendly one is your day off.',
      'Though dating is your main aim, an hour of plain good company is a useful reminder of how ease feels.',
      'Since this one is simply sociable, the part of you that weighs up dates can stay at home with its feet up.',
    ],
    both: [
      'You have room for both friends and dates, and taking this as the friendly plan it is keeps things restful.',
      'Looking for both friends and dates can be tiring, and this plan only asks you to do one.',
      'Friendship is half of what you came here for, and it deserves as much care as a date.',
      'Since you are after friends as well as dates, you can let good company count as a complete result.',
    ],
    open: [
      'You have left your reasons for being here open, and “I felt like it” is all the explanation anyone needs.',
      'With no fixed aim, your best guide is whether you have more energy afterwards than before.',
      'Being open to anything works best with one or two things you know you don’t want.',
      'You came without a shopping list, which leaves you free to like something you would never have written down.',
    ],
  },
  romantic: {
    friends: [
      'Your profile says friends and this has a romantic tilt, and you can take your time deciding whether that suits you.',
      'You came looking for friendship, and you can ask for anything more than that to go at friendship’s pace.',
      'If this feels more like a date than you intended, saying so kindly is well within your rights.',
      'Since friendship was your starting point, it is fair to want the liking to come before the butterflies.',
    ],
    dating: [
      'You are here to date and have said so, which spares you the work of pretending to be casual.',
      'On a date it is easy to wonder whether they like you, and forget to ask whether you like them.',
      'Wanting this to go somewhere is nothing to hide, and it still only has to go as far as the goodbye.',
      'Since dating is what you came for, notice how you feel about yourself in this company, and trust that.',
    ],
    both: [
      'Because you would welcome a friend or a romance, there is more than one way for this to go well.',
      'Being open to both friendship and dating, you can take a while to learn which this is.',
      'As either kind of closeness would suit you, say which way you are leaning once you know, and no sooner.',
      'You have left two doors open, friendship and romance, and neither one is the consolation prize.',
    ],
    open: [
      'You have not said what you are looking for, and “I’m finding out” is an honest answer on a date.',
      'An open mind about romance still gets to have limits, and yours need no supporting argument.',
      'Having no set aim, you can enjoy a bit of flirting without promising anything.',
      'While you are keeping things open, check now and then that the pace is one you would have picked.',
    ],
  },
};
