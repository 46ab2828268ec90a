import type { SentencesByDimension } from './types';

/** The pair's highest score, as something that the reader brings. It follows a sentence about one of their signs. */
export const STRONGEST_SCORE: SentencesByDimension = {
  attraction: {
    anyone: [
      "With {dimension} as this pair's top score, you can spend less effort on making an impression and more on having one.",
      "The reading's high point is {dimension}, so whatever you do when you forget to be impressive is worth bringing too.",
      'Since {dimension} scores highest here, let it show on your face when something delights you.',
    ],
    fire: [
      'The top score here is {dimension}, and your habit of lighting up first supplies a fair share of it.',
      'This pairing scores best on {dimension}, which suits someone who has never seen the point of playing it cool.',
    ],
    earth: [
      'The top score here is {dimension}, and your part in it is a presence that never seems to be selling anything.',
      'This pairing scores best on {dimension}, and you are the sort to give a bright start something solid to stand on.',
    ],
    air: [
      'With {dimension} leading the scores, your taste for a quick back-and-forth has somewhere to go.',
      'This pairing scores best on {dimension}, which in your case tends to begin with a well-placed remark.',
    ],
    water: [
      'With {dimension} leading the scores, your way of making one person feel singled out is in its element.',
      'The top score here is {dimension}, and you tend to sense that sort of thing well before you could explain it.',
    ],
  },
  emotional_rhythm: {
    anyone: [
      "Emotional rhythm is this pair's best score, so you can bring the mood you actually have and skip the polishing.",
      'With emotional rhythm on top, your own sense of when to speak and when to wait is worth trusting.',
      'The scores peak at emotional rhythm, which makes this a good place to try giving "how are you?" a real answer.',
    ],
    fire: [
      'Emotional rhythm scores highest here, and your share is that your feelings come with subtitles.',
      'Since emotional rhythm leads the reading, you can leave your enthusiasm at its natural volume.',
    ],
    earth: [
      'Emotional rhythm scores highest here, and you are usually the one keeping the beat steady.',
      'Since emotional rhythm leads the reading, your even temper has a chance to be read as the warmth it is.',
    ],
    air: [
      'Emotional rhythm scores highest here, and you add a knack for naming a mood without making it heavier.',
      'Since emotional rhythm leads the reading, your light touch with a serious subject should come in useful.',
    ],
    water: [
      'Emotional rhythm scores highest here, and reading the weather in a room is already your home subject.',
      'Since emotional rhythm leads the reading, your feel for a change of tone can be a pleasure instead of a job.',
    ],
  },
  communication: {
    anyone: [
      'Communication is the top score here, so bring the thought that you usually decide is too long to explain.',
      'With communication leading the reading, you can afford to start a sentence before you know how it ends.',
      'This pair scores best on communication, a good excuse for the story you keep for people who listen properly.',
    ],
    fire: [
      'Communication comes top for this pair, and your half of that is getting to the point while it is still warm.',
      'The best score here is communication, which rewards your way of talking with your whole arms.',
    ],
    earth: [
      'Communication comes top for this pair, and your half of that is meaning exactly what you said.',
      'The best score here is communication, and you are the one with a real example when talk gets airy.',
    ],
    air: [
      'Communication comes top for this pair, so you are playing on your home ground.',
      'The best score here is communication, which gives your habit of connecting unlikely subjects a proper outing.',
    ],
    water: [
      'Communication comes top for this pair, and your half of that is hearing the tone as well as the words.',
      'The best score here is communication, so the things you usually only sense may be easier to put into words.',
    ],
  },
  intimacy: {
    anyone: [
      'With {dimension} as the highest score, the unedited version of your answer may be the best thing you have on you.',
      'The reading peaks at {dimension}, and you get to choose how much of that invitation to take up.',
      'Since {dimension} scores best here, something you care about and seldom mention could be worth packing.',
    ],
    fire: [
      "This pair's strongest score is {dimension}, helped by your readiness to say the honest thing first.",
      'The scores favour {dimension}, and you tend to get there by owning up to things cheerfully.',
    ],
    earth: [
      "This pair's strongest score is {dimension}, helped by how safe a confidence feels once you are holding it.",
      'The scores favour {dimension}, which you tend to build out of small things remembered and done.',
    ],
    air: [
      "This pair's strongest score is {dimension}, helped by your way of finding a confession interesting instead of alarming.",
      'The scores favour {dimension}, and you tend to get there one good question at a time.',
    ],
    water: [
      "This pair's strongest score is {dimension}, and you have never needed much of a run-up to a real conversation.",
      'The scores favour {dimension}, which suits your habit of treating what people tell you as something lent.',
    ],
  },
  growth: {
    anyone: [
      "Growth is this pair's highest score, so whatever comes naturally to you may be the very thing worth demonstrating.",
      'With growth on top, the ways in which you differ count as part of your contribution.',
      'The reading scores growth highest, which makes "I\'ve never tried that" one of your more useful lines.',
    ],
    fire: [
      'Growth leads the scores here, and you supply the willingness to have a go before feeling ready.',
      'The best score is growth, which suits someone who hears "you probably couldn\'t" as an invitation.',
    ],
    earth: [
      'Growth leads the scores here, and you are the type who takes a new idea home and actually uses it.',
      'The best score is growth, and your patience with being a beginner is worth more than a quick start.',
    ],
    air: [
      'Growth leads the scores here, and you supply a real appetite for the other point of view.',
      'The best score is growth, which suits someone who counts a changed mind as a good day out.',
    ],
    water: [
      'Growth leads the scores here, and you learn people by imagining your way into their shoes.',
      'The best score is growth, and you have a way of making it safe to be new at something.',
    ],
  },
  everyday_fit: {
    anyone: [
      'Everyday fit is the top score here, so your ordinary weekday self is the right one to send.',
      'With everyday fit scoring highest, your small habits and minor opinions are better material than your highlights.',
      'This pair does best on everyday fit, which lets you be good company without laying anything on.',
    ],
    fire: [
      'Everyday fit comes first in the scores, and you are the one who can make an errand feel like an expedition.',
      'The strongest score is everyday fit, so your energy can go on the fun instead of the arrangements.',
    ],
    earth: [
      'Everyday fit comes first in the scores, and making ordinary things run well is practically your signature.',
      'The strongest score is everyday fit, which flatters your belief that a simple thing done properly is plenty.',
    ],
    air: [
      'Everyday fit comes first in the scores, and your running commentary makes even a queue worth attending.',
      'The strongest score is everyday fit, helped by how little fuss you make when the details shift.',
    ],
    water: [
      'Everyday fit comes first in the scores, and you can turn something done twice into a tradition.',
      'The strongest score is everyday fit, helped by your memory for how people like things.',
    ],
  },
  initiative_pace: {
    anyone: [
      "Initiative and pace is this pair's best score, so when you feel like suggesting something, your timing is probably good.",
      'With initiative and pace on top, you can go at your own speed and skip the apology.',
      'The scores peak at initiative and pace, a good reason to voice the idea you would normally sit on.',
    ],
    fire: [
      'The highest score is initiative and pace, so for once your "shall we?" needs no brakes fitted.',
      'This pair does best on initiative and pace, and you are generally where the ignition is kept.',
    ],
    earth: [
      'The highest score is initiative and pace, and your part is seeing that what gets started also gets finished.',
      'This pair does best on initiative and pace, with you supplying a stride that can be kept up.',
    ],
    air: [
      'The highest score is initiative and pace, and you are seldom short of a second option when one is wanted.',
      'This pair does best on initiative and pace, helped by your way of making a decision sound like a chat.',
    ],
    water: [
      'The highest score is initiative and pace, and you can usually feel when it is time to move on.',
      'This pair does best on initiative and pace, helped by your habit of checking that nobody has been left behind.',
    ],
  },
};
