import type { Aspect } from '../../signs';

export type Tone = 'joined' | 'easy' | 'tense' | 'apart';

export const ASPECT_TONES: Record<Aspect, Tone> = {
  conjunction: 'joined',
  sextile: 'easy',
  trine: 'easy',
  square: 'tense',
  opposition: 'tense',
  semisextile: 'apart',
  quincunx: 'apart',
};

export type Traveller = 'mercury' | 'venus' | 'mars' | 'moon';

/** A body in today's {sign}, against {yours}, such as "your Leo Sun". */
export const TRANSIT_NOTES: Record<Traveller, Record<Tone, readonly string[]>> = {
  mercury: {
    joined: [
      'Mercury has joined {yours}, so say it the way you would say it.',
      'With Mercury visiting {yours}, your first draft is probably the honest one.',
      'Mercury keeps {yours} company, and thinking aloud may get you there sooner.',
    ],
    easy: [
      'Mercury in {sign} gets on with {yours}, which helps with any overdue reply.',
      'From {sign}, Mercury lends {yours} a knack for the right question.',
      'Mercury in {sign} is kind to {yours}, so try the simple explanation.',
    ],
    tense: [
      'Mercury in {sign} argues with {yours}, so read a short message in its kindest voice.',
      'From {sign}, Mercury tests {yours}, and “what did you mean?” saves a lot of guessing.',
      'Mercury in {sign} interrupts {yours}, so check the time before you agree to it.',
    ],
    apart: [
      'Mercury in {sign} speaks a different dialect from {yours}, which makes listening interesting.',
      'Mercury is busy in {sign}, leaving {yours} free not to have an opinion yet.',
      'From {sign}, Mercury only half hears {yours}, so give an example.',
    ],
  },
  venus: {
    joined: [
      'Venus is staying with {yours}, so wear the thing you keep saving.',
      'With Venus beside {yours}, try accepting a compliment without correcting it.',
      'Venus has joined {yours}, and your own taste makes a reliable guide.',
    ],
    easy: [
      'Venus in {sign} smiles on {yours}, and a small kindness travels well.',
      'From {sign}, Venus encourages {yours} to take the prettier way round.',
      'Venus in {sign} suits {yours}, so let liking someone’s company show.',
    ],
    tense: [
      'Venus in {sign} tugs at {yours}, so check whether you are agreeing or just being agreeable.',
      'From {sign}, Venus questions the tastes of {yours}, and may have one good suggestion.',
      'Venus in {sign} challenges {yours} to name a preference before someone has to guess.',
    ],
    apart: [
      'Venus in {sign} is an acquired taste for {yours}, so give things a second sip.',
      'From {sign}, Venus offers {yours} the kind of warmth that is easy to overlook.',
      'Venus in {sign} asks little of {yours}, and pleasant is plenty.',
    ],
  },
  mars: {
    joined: [
      'Mars is camped with {yours}, so give all that energy one job.',
      'With Mars beside {yours}, start early and let the others catch up.',
      'Mars has joined {yours}, and a brisk walk may settle more than a debate.',
    ],
    easy: [
      'Mars in {sign} backs {yours}, so the first step may be shorter than it looks.',
      'From {sign}, Mars gives {yours} a following wind for anything you have put off.',
      'Mars in {sign} keeps pace with {yours}, which makes effort rather enjoyable.',
    ],
    tense: [
      'Mars in {sign} jostles {yours}, so leave ten minutes earlier and skip the temper.',
      'From {sign}, Mars dares {yours} to hurry, and you are free to decline.',
      'Mars in {sign} provokes {yours}, though few of today’s contests need a winner.',
    ],
    apart: [
      'Mars in {sign} runs on another timetable from {yours}, so set your own pace.',
      'Mars is occupied in {sign}, and {yours} can get there without being pushed.',
      'From {sign}, Mars nudges {yours} to try the side door.',
    ],
  },
  moon: {
    joined: [
      'It has also come home to {yours}, so old comforts work especially well.',
      'It is back with {yours}, and what you need may be unusually easy to name.',
    ],
    easy: [
      'It also agrees with {yours}, so your instincts are worth a hearing.',
      'It sits comfortably with {yours}, which leaves some patience spare for other people.',
    ],
    tense: [
      'It also rubs against {yours}, so eat something before deciding how you feel.',
      'It pulls at {yours}, and wanting both company and quiet is allowed.',
    ],
    apart: [
      'It is slightly out of step with {yours}, so a mood may need no explanation.',
      'It keeps a polite distance from {yours}, leaving room to see a feeling whole.',
    ],
  },
};
