import type { Acquaintance, Sentences } from './types';

/** What the reader may need, given whether the two have met and whether others are there. */
export const SETTING_NEEDS: Record<Acquaintance, Record<'pair' | 'group', Sentences>> = {
  first: {
    pair: [
      'A first meeting is more tiring than it looks, so keep the hours after it easy.',
      'As you two have not met at a plan before, allow the first ten minutes to be a bit awkward.',
      'As with any first meeting, telling a friend where you are going leaves you one less thing to think about.',
      'Two people make a small cast, and you can step offstage for a breather whenever you want one.',
      'Remember too that a first meeting can be short and still be a success.',
      'You only have to be half of this first conversation, however responsible you feel for all of it.',
      'Nobody fits their whole self into a first meeting, so a small part is enough.',
      'Agreeing exactly where to stand also spares you that first-meeting minute of smiling at the wrong people.',
      'If you get the hello wrong, hand out when it should have been a wave, you are in the majority.',
      'Since this is a first meeting, any question you would sooner skip can wait for another day.',
      'The first silence between new people always feels longer than it is, and it is nobody’s fault.',
      'It may help to know that most people leave a first meeting better liked than they think.',
    ],
    group: [
      'The nice thing about a group is that you can drop out of the talk and it keeps your place.',
      'With others around, one decent exchange is plenty for a first meeting.',
      'A group also means a lot of names at once, and asking for one again is a favour to everyone listening.',
      'Meeting in a group lets you get a sense of someone from the side before you go over.',
      'You can leave a group plan with one wave, which is worth remembering if your battery runs low.',
      'Even with a reading in your pocket, you are free to talk to whoever in the group you like.',
    ],
  },
  again: {
    pair: [
      'Having met before, you can stop introducing yourself and simply be yourself.',
      'A repeat meeting has its own small pressure, but this one does not have to match the last.',
      'If you have forgotten something you were told last time, asking again is easier than an hour of steering round it.',
      'Whatever put you most at ease last time is worth asking for again.',
      'You are also allowed to turn up in a different mood from the one they saw last time.',
      'If anything did not suit you when you last met, this is a good moment to arrange it differently.',
      'Now that the introductions are behind you, you can afford a silence or two.',
      'Having met before commits you to nothing, and you still get a full say in how this goes.',
    ],
    group: [
      'One face in this group is already familiar, a harbour from which you can make short trips out.',
      'Having met before does not make you each other’s hosts, and you can roam the group with a clear conscience.',
      'If the group keeps interrupting your catch-up, the long version can wait for another day.',
      'You may be different in a group from how you were last time, and both versions are yours.',
      'Arriving is the hardest part of any group, and this time you have someone to walk towards.',
    ],
  },
};
