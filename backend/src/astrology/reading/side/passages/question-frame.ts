import type { Aspect } from '../../../signs';
import type { Acquaintance, Sentences } from './types';

/** Leads up to any question, by the angle between the two suns, `{mine}` and `{theirs}`. */
export const QUESTION_LEADS: Record<Aspect, Sentences> = {
  conjunction: [
    'Meeting another {mine} is a little like hearing your own voice on a recording, and it raises a question.',
    'A second {mine} is a rare chance to look at your habits from outside.',
    'Two people born under {mine} make a decent mirror, and there is something to ask while you are looking.',
    'With a fellow {mine} for company, the things you take for granted are easier to see.',
    'There is more than one way to wear {mine}, which may set you wondering about yours.',
  ],
  semisextile: [
    '{theirs} lives next door to {mine}, and a look over the fence raises questions about your own garden.',
    'For neighbours, {mine} and {theirs} have oddly little in common, which can make you curious about yourself.',
    '{theirs} is the sign beside yours, close enough to show you exactly where {mine} stops.',
    'Each sign is said to answer back to its neighbour, and {theirs} has a question for {mine}.',
    'One step round the zodiac separates {mine} from {theirs}, a handy distance for comparing notes.',
    'Time with {theirs}, the sign next to yours, is a reminder that your {mine} ways are optional.',
  ],
  sextile: [
    '{mine} and {theirs} are two signs apart, a companionable angle that leaves you some attention for yourself.',
    'Astrologers call the angle from {mine} to {theirs} an opportunity, and you could spend it on one question.',
    '{theirs} tends to give {mine} a friendly nudge, roughly in this direction.',
    '{mine} gets along with {theirs} without being alike, which is good weather for wondering about yourself.',
    '{theirs} is easy enough company for {mine} that you should have room to carry a question.',
    'From where {theirs} stands, two signs along, you get a view of {mine} from slightly to one side.',
  ],
  square: [
    '{mine} meets {theirs} at a right angle, and a corner is a good place to stop and think.',
    '{theirs} has a way of showing {mine} its own edges, which makes this a good moment to ask.',
    'Nothing shows up the {mine} way of doing things like watching the {theirs} way.',
    '{mine} and {theirs} make a square, the angle that astrologers credit with most self-knowledge.',
    'There is a little grit between {mine} and {theirs}, and you might as well get a pearl from it.',
    'If {theirs} gives your {mine} habits a small jolt, you could turn it into curiosity.',
  ],
  trine: [
    '{mine} and {theirs} share an element, and when less needs explaining there is time for a better question.',
    '{theirs} is such comfortable company for {mine} that you may want something to keep your mind awake.',
    '{theirs} seldom challenges {mine} habits, which leaves that job to you.',
    'Since {mine} and {theirs} speak the same dialect, you may have the leisure to listen to yourself.',
    '{mine} and {theirs} sit at the zodiac’s easiest angle, a safe place from which to wonder.',
    'Around {theirs} you are likely to be at your most {mine}, which is a good time to look.',
  ],
  quincunx: [
    '{mine} and {theirs} have almost nothing in common on paper, which lets you visit yourself as a tourist.',
    'The odd angle between {mine} and {theirs} is known for prompting odd, useful questions.',
    'It is a long way from {mine} to {theirs}, and the journey gives you time to think.',
    'Explaining {mine} to {theirs} can mean finding words for things that you have never had to say.',
    '{theirs} sees {mine} from an off-centre angle, the kind that catches what the mirror misses.',
    'Nothing about {mine} is obvious to {theirs}, a good excuse for looking at it afresh yourself.',
  ],
  opposition: [
    '{theirs} is your opposite sign, and traditionally asks whatever {mine} has been putting off.',
    '{theirs} faces {mine} across the zodiac, and the view back towards your own side is worth a look.',
    '{mine} and {theirs} are opposite answers to one problem, which makes this a good time to go over yours.',
    'As your opposite sign, {theirs} points at the {mine} blind spot simply by standing there.',
    'From {theirs}, on the far side of the zodiac, you can see the whole of {mine} at once.',
  ],
};

/** Follows any question, with what to do with it. */
export const QUESTION_CLOSINGS: Record<Acquaintance, Sentences> = {
  first: [
    'Try it on the way there, and see whether your answer has changed by the way back.',
    'Nobody else has to hear it, though it beats asking what someone does for a living.',
    'Give it the few minutes when you are waiting and pretending to read your phone.',
    'It is easier to answer freshly around someone who has never heard your usual line.',
    'Your first answer is probably the rehearsed one, and the second is worth the wait.',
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
    'New company is good for this, because nobody there can say “that’s not like you”.',
    'It may make more sense once you have a voice to put to the name.',
    'If nothing comes, ask again tomorrow while the kettle boils.',
  ],
  again: [
    'See whether your answer is the one you would have given before you two first met.',
    'Now that you know each other a little, it might be a question to trade.',
    'Your last meeting may already hold a clue, if you play it back.',
    'You know each other well enough by now for an answer with untidy edges.',
    'A familiar face may jog an answer loose when you are not looking for one.',
    'Answer it once now and once afterwards, and keep whichever surprises you.',
    'You could let them guess your answer, and learn what you showed last time.',
    'If it is still with you at the goodbye, it could be where you start next time.',
    'Let it tick over in the background while you catch up.',
    'A line in your note afterwards would give you something to compare with later.',
  ],
};
