import type { Acquaintance, Sentences } from './types';

/** What the reader may need, given whether the two have met and whether others are there. */
export const SETTING_NEEDS: Record<Acquaintance, Record<'pair' | 'group', Sentences>> = {
  first: {
    pair: [
      'A first meeting takes more fuel than it appears to, so keep whatever comes after it undemanding.',
      'As you two have not met at a plan before, allow the first ten minutes to be a bit wooden.',
      'Tell a friend where you are going, as for any first meeting, and enjoy having one less thing to think about.',
      'With only two of you there is nobody to hide behind, so take a breather whenever you want one.',
      'A first meeting can be short and still be a success, and you may leave whenever you have had enough.',
      'You only have to be half of this first conversation, however responsible you feel for all of it.',
      'Nobody fits their whole self into a first meeting, so you can leave most of the luggage at home.',
      "Saying exactly where you'll be standing spares you that first-meeting minute of smiling at the wrong people.",
      'Meeting someone new is easier with a spare ten minutes, so aim for the earlier bus.',
      'Since this is a first meeting, any question you would sooner skip can wait for another day.',
    ],
    group: [
      'In a group you can drop out of the talk for a while, and it carries on holding your place.',
      'With others around, one decent exchange is plenty for a first meeting, so there is no need to hunt for more.',
      'A group means a lot of names at once, and asking for one again is a favour to everyone listening.',
      'Meeting in a group lets you get a sense of someone from the side, so take your time before going over.',
      'You can leave a group plan with one wave, which is worth remembering if your battery runs low.',
      'Even with a reading in your pocket, you are free to talk to whoever in the group you like.',
    ],
  },
  again: {
    pair: [
      'You have met before, so you can retire the introductory version of yourself and wear something roomier.',
      'A repeat meeting has its own small pressure, and this one is under no duty to match the last.',
      'If you have forgotten something you were told last time, asking again is easier than an hour of steering round it.',
      'Think back to when you felt most at ease last time, and ask for a bit more of that.',
      'Having met already, you are allowed to turn up in a different mood from the one they saw.',
      'If anything did not suit you last time, this is a good moment to arrange it differently.',
      'Now that the introductions are behind you, you can afford a silence or two.',
      'Knowing someone a little commits you to nothing, and the pace is still partly yours to set.',
    ],
    group: [
      'One face in this group is already familiar, so use it as a harbour and make short trips out.',
      "Having met before does not make you each other's hosts, and you can roam the group with a clear conscience.",
      'If the group keeps interrupting your catch-up, let it, and save the long version for another day.',
      'You may be different in a group from how you were last time, and both versions are yours.',
      'Arriving is the hardest part of a group, so head for the person you have met and start there.',
    ],
  },
};
