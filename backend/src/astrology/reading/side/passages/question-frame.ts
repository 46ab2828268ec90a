import type { Aspect } from '../../../signs';
import type { Acquaintance, Sentences } from './types';

/** Leads up to any question, from the angle between the two suns, which both readers can see. */
export const QUESTION_LEADS: Record<Aspect, Sentences> = {
  conjunction: [
    'Meeting your own sun sign is a little like hearing your voice on a recording, and it raises a question.',
    'You share a sun sign, so this is a rare chance to wonder about your habits with a second copy to hand.',
    'Two of the same sign make a decent mirror, and here is something to ask while you are looking.',
    'With your own sign for company, the things you take for granted are easier to see.',
    'People of one sign can wear it very differently, which is a reason to ask how you wear yours.',
  ],
  semisextile: [
    'Your sun signs are next-door neighbours, and a look over the fence tends to raise questions about your own garden.',
    'Neighbouring signs like yours have oddly little in common, which makes this a good day for a question about yourself.',
    'You are meeting the sign next to your own, close enough to show you exactly where yours stops.',
    'Each sign is said to be a reply to the one before, so let your neighbour prompt a question.',
    'One step round the zodiac is all that separates your suns, and small distances are good for comparing notes.',
    'Time with the sign next door can make your own ways look like choices, so here is one to examine.',
  ],
  sextile: [
    'Your suns are two signs apart, a companionable angle that leaves you some attention for yourself.',
    'Astrologers call the angle between your suns an opportunity, and you could spend a little of it on this.',
    'A sextile, which is what your suns make, tends to offer a nudge where other angles shove.',
    'Your sun signs get along without being alike, which is good weather for a bit of self-examination.',
    'The easy angle between your suns should leave room in your bag for one small question.',
    'With suns sixty degrees apart, you get a view of yourself from just slightly to one side.',
  ],
  square: [
    'Your suns are at right angles, and a corner is a good place to stop and ask yourself something.',
    'A square between sun signs tends to show up your own edges, which makes it useful for questions like this.',
    'Meeting a sign that goes about things so differently is a free lesson in how you go about them.',
    "Your suns make a square, the angle that astrologers credit with most of anyone's self-knowledge.",
    'There is some grit in the angle between your sun signs, and you might as well get a pearl from it.',
    'Should the square between your suns produce a small jolt, turn it into curiosity about yourself.',
  ],
  trine: [
    'Your suns share an element, and when less needs explaining there is time for a better question.',
    'A trine between sun signs is comfortable enough to doze in, so here is something to keep you awake.',
    'Company from your own element seldom challenges your habits, which leaves that job to you.',
    'Since your sun signs speak the same dialect, you may have the leisure to listen to yourself.',
    "Your suns sit at the zodiac's easiest angle, a safe enough place from which to wonder about this.",
    'Among your own element you are likely to be most typically yourself, so take the chance to look.',
  ],
  quincunx: [
    'Your sun signs have almost nothing in common on paper, so you get to see yourself as a foreign country.',
    'The angle between your suns is called a quincunx, and it is known for prompting odd, useful questions.',
    'Your suns are five signs apart and your assumptions may not make the trip, so here is one to unpack.',
    'With a sign so unlike yours, you may end up explaining things that you have never had to put into words.',
    'Your suns meet at an off-centre angle, the kind that catches a side of you the mirror misses.',
    'Nothing about your sign is obvious to one this different, so try looking at it afresh yourself.',
  ],
  opposition: [
    'You are meeting your opposite sign, which traditionally keeps whatever yours left behind.',
    'Your suns face each other across the zodiac, and the view back towards your own side is worth a look.',
    'Opposite signs are two answers to one problem, so this is a good time to go over yours.',
    'An opposite sun sign has a way of pointing at your blind spot simply by standing there.',
    'With the far side of the zodiac for company, you can see your own side whole.',
  ],
};

/** Follows any question, with what to do with it. */
export const QUESTION_CLOSINGS: Record<Acquaintance, Sentences> = {
  first: [
    'Try it on the way there, and see whether your answer has changed by the way back.',
    'It is yours alone, though it would make a better swap than "what do you do?".',
    'Give it the few minutes when you are waiting and pretending to read your phone.',
    'Someone new has no idea what you usually answer, so you could try the truth.',
    'Your first answer is probably the rehearsed one, so wait for the second.',
    'If an answer turns up mid-conversation, it can go in your note afterwards.',
    'A stranger sometimes answers this sort of thing for you by accident.',
    'Half an answer is plenty to take to a first meeting.',
    'If you flinched slightly on reading that, it is probably the right question.',
    'Leave it in a pocket during the hellos, and take it out on the journey home.',
    'Should the introductions go well, you might even ask it aloud.',
    'Notice who comes to mind as you think about it.',
    'An example from this month is worth more than a general theory.',
    'You could ask an old friend to answer for you, and compare versions.',
    'Think of what you would have said five years ago, and enjoy the difference.',
    'New company is good for this, because nobody there can say "that\'s not like you".',
    'It may make more sense once you have a voice to put to the name.',
    'If nothing comes, ask again tomorrow while the kettle boils.',
  ],
  again: [
    'See whether your answer is the one you would have given before you two first met.',
    'Now that you have met once, it might be a question to trade.',
    'Your last meeting may already hold a clue, if you play it back.',
    'You are past the introductions, so there is room for an answer with some untidy edges.',
    'It is the kind of thing that goes better with a face you already know.',
    'Answer it once now and once afterwards, and keep whichever surprises you.',
    'You could let them guess your answer, and learn what you showed last time.',
    'If it is still with you at the goodbye, it could be where you start next time.',
    'Let it tick over in the background while you catch up.',
    'A line in your note afterwards would give you something to compare with later.',
  ],
};
