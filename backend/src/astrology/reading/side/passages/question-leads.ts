import type { Aspect } from '../../../signs';
import type { Sentences } from './types';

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
    '{theirs} is the sign next to {mine}, and neighbours notice things about us that we miss.',
    'For neighbours, {mine} and {theirs} have oddly little in common, which can make you curious about yourself.',
    '{theirs} is the sign beside yours, close enough to show you exactly where {mine} stops.',
    'Each sign is said to answer back to its neighbour, and {theirs} has a question for {mine}.',
    '{mine} and {theirs} are one sign apart, near enough to make you wonder about your own habits.',
    'Time with {theirs}, the sign next to yours, shows that the {mine} way is one of many.',
  ],
  sextile: [
    '{mine} and {theirs} are two signs apart, an easy angle that leaves you free to think about yourself.',
    'Astrologers call the angle from {mine} to {theirs} an opportunity, and you could spend it on one question.',
    '{theirs} tends to encourage {mine}, which makes this a good time for a braver question.',
    '{mine} gets along with {theirs} without being alike, so you can compare yourselves without competing.',
    '{theirs} is easy enough company for {mine} that you should have room to carry a question.',
    '{theirs}, two signs away, is similar enough to understand {mine} and different enough to ask questions.',
  ],
  square: [
    '{mine} meets {theirs} at a right angle, which tends to make both question their habits.',
    '{theirs} has a way of doing what {mine} avoids, which can teach you something about yourself.',
    'Nothing shows up the {mine} way of doing things like watching the {theirs} way.',
    '{mine} and {theirs} make a square, the angle that astrologers credit with most self-knowledge.',
    'There is a little friction between {mine} and {theirs}, and it can show you what you care about.',
    'If {theirs} gives your {mine} habits a small jolt, you could turn it into curiosity.',
  ],
  trine: [
    '{mine} and {theirs} share an element, and when less needs explaining there is time for a better question.',
    '{theirs} is such comfortable company for {mine} that you may want something to keep your mind awake.',
    '{theirs} seldom challenges {mine} habits, which leaves that job to you.',
    'Since {mine} and {theirs} understand each other easily, you have some attention to spare for yourself.',
    '{mine} and {theirs} sit at the zodiac’s easiest angle, a safe place from which to wonder.',
    'Around {theirs} you are likely to be at your most {mine}, which is a good time to look.',
  ],
  quincunx: [
    '{mine} and {theirs} have little in common on paper, which lets you see yourself as a stranger might.',
    'The odd angle between {mine} and {theirs} is known for prompting odd, useful questions.',
    '{mine} is so unlike {theirs} that habits you never notice may suddenly stand out.',
    'Explaining {mine} to {theirs} can mean finding words for things that you have never had to say.',
    '{theirs} sees {mine} from an unusual angle, and may notice what your friends are used to.',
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
