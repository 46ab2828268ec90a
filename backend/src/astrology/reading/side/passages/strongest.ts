import type { SentencesByDimension } from './types';

/** The pair’s highest score, as something that the reader brings. It follows a sentence about one of their signs. */
export const STRONGEST_SCORE: SentencesByDimension = {
  attraction: {
    anyone: [
      'With {dimension} as your top score together, you can stop trying to impress and enjoy yourself.',
      'Whatever you do when you forget to be impressive is worth bringing too, now that {dimension} leads the reading.',
      'Since {dimension} scores highest here, let it show on your face when something delights you.',
    ],
    fire: [
      'Your habit of lighting up first also supplies a fair share of the {dimension} that tops this reading.',
      'Part of you has never seen the point of playing it cool, which suits a pairing that scores best on {dimension}.',
      'Add your talent for being visibly glad, and it is no mystery that {dimension} comes top.',
    ],
    earth: [
      'Your part in the top score, {dimension}, is a presence that never seems to be selling anything.',
      'You can give a bright start something solid to stand on, useful when {dimension} is the highest score.',
      'It helps {dimension}, your best score together, that you look comfortable in your own shoes.',
    ],
    air: [
      'Your taste for a quick back-and-forth has somewhere to go as well, with {dimension} leading the scores.',
      'This pairing scores best on {dimension}, which in your case tends to begin with a well-placed remark.',
      'You are at your brightest when intrigued, a good fit for a reading that puts {dimension} first.',
    ],
    water: [
      'You can make one person feel singled out in a crowd, which does no harm to {dimension}, the top score.',
      'As for {dimension}, the highest score here, you tend to sense that sort of thing well before you could explain it.',
      'A good deal of what you mean is done with a look, handy in a pairing that leads on {dimension}.',
    ],
  },
  emotional_rhythm: {
    anyone: [
      'You can bring the mood you actually have, unpolished, since emotional rhythm is your best score together.',
      'With emotional rhythm as your best score, you are good company here even when you are quiet.',
      'The scores peak at emotional rhythm, which makes this a good place to give “how are you?” a real answer.',
    ],
    fire: [
      'Your feelings are easy to read, which is your part in the top score, emotional rhythm.',
      'Since emotional rhythm leads the reading, you can leave your enthusiasm at its natural volume.',
      'You lift a flagging half hour without being asked, one reason to enjoy emotional rhythm coming top.',
    ],
    earth: [
      'In a pairing that scores best on emotional rhythm, you are the one keeping the beat steady.',
      'Your even temper has a chance to be read as the warmth it is, with emotional rhythm leading the scores.',
      'You can sit beside a feeling without flapping, which is much of what emotional rhythm, your top score, asks.',
    ],
    air: [
      'To emotional rhythm, the highest score here, you add a knack for naming a mood without making it heavier.',
      'Your light touch with a serious subject should come in useful too, as emotional rhythm leads the reading.',
      'You give people room for a feeling without questioning it, a real asset when emotional rhythm is the top score.',
    ],
    water: [
      'Reading the weather in a room is already your home subject, and emotional rhythm is the top score here.',
      'Since emotional rhythm leads the reading, your feel for a change of tone can be a pleasure instead of a job.',
      'You know the difference between two kinds of “I’m fine”, a skill that suits your best score, emotional rhythm.',
    ],
  },
  communication: {
    anyone: [
      'Bring the thought that seems too long to explain as well, because communication is your top score together.',
      'With communication leading the reading, you can afford to start a sentence before you know how it ends.',
      'You two score best on communication, a good excuse for the story you keep for people who listen properly.',
    ],
    fire: [
      'Your half of the top score, communication, is getting to the point while it is still warm.',
      'Your enthusiasm makes a story worth following, which suits a pairing that scores best on communication.',
      'An opinion from you gives people something to push off from, and communication, the highest score here, runs on that.',
    ],
    earth: [
      'Your half of the top score, communication, is meaning exactly what you said.',
      'When talk gets airy you are the one with a real example, which keeps communication, your best score, well fed.',
      'You can explain how a thing works from start to finish, a treat when communication leads the reading.',
    ],
    air: [
      'You are playing on your home ground as well, since communication comes top for the two of you.',
      'Your habit of connecting unlikely subjects gets a proper outing in a pairing that scores best on communication.',
      'You hand people the word they were looking for, a small service to communication, the highest score here.',
    ],
    water: [
      'Your half of the top score, communication, is hearing the tone as well as the words.',
      'Things that you usually only sense may be easier to say here, with communication leading the reading.',
      'Communication, your best score together, also runs on the small noises you make to keep a storyteller going.',
    ],
  },
  intimacy: {
    anyone: [
      'With {dimension} as the highest score, the unedited version of an answer may be the best thing you have on you.',
      'The reading also peaks at {dimension}, an invitation that you can take up as far as you like.',
      'Something you care about and seldom mention could be worth packing too, since {dimension} scores best here.',
    ],
    fire: [
      'Your readiness to say the honest thing first also does a lot for {dimension}, the strongest score here.',
      'The scores favour {dimension}, which you tend to reach by owning up to things cheerfully.',
      'You take someone’s side the moment they confide in you, a fine thing when {dimension} comes top.',
    ],
    earth: [
      'A confidence also feels safe once you are holding it, which matters in a pairing that leads on {dimension}.',
      'The scores favour {dimension}, something you tend to build out of small things remembered and done.',
      'You treat people exactly the same after they have told you something, and {dimension}, your top score, grows on that.',
    ],
    air: [
      'You find a confession more interesting than alarming, which clears the way for {dimension}, your strongest score.',
      'The scores favour {dimension}, a place you tend to reach one good question at a time.',
      'In a pairing that leads on {dimension}, your “oh, lots of people do that” can lift years off a worry.',
    ],
    water: [
      'You know when a conversation has turned real and lower your voice to match, which suits {dimension} scoring highest.',
      'Your habit of treating what people tell you as something lent is well placed here, with {dimension} on top.',
      'You can leave a tender subject alone until its owner returns to it, a gift to {dimension}, your best score.',
    ],
  },
  growth: {
    anyone: [
      'Whatever comes naturally to you may be the very thing worth demonstrating, since growth is your highest score together.',
      'With growth on top, even the habits you usually apologise for could be news to somebody.',
      'The reading scores growth highest, which makes “I’ve never tried that” one of your more useful lines.',
    ],
    fire: [
      'To growth, the leading score here, you supply the willingness to have a go before feeling ready.',
      'You hear “you probably couldn’t” as an invitation, the right ear for a pairing that scores best on growth.',
      'Your nerve is catching too, which is worth knowing when growth comes top of the seven.',
    ],
    earth: [
      'Growth, the top score here, is not wasted on someone who takes a new idea home and actually uses it.',
      'Your patience with the dull middle of learning something is just what growth, the best score here, requires.',
      'When someone has a big notion you ask what the first step is, a fine question with growth scoring highest.',
    ],
    air: [
      'To growth, the leading score here, you supply a real appetite for the other point of view.',
      'You enjoy having your mind changed, which suits a pairing that scores best on growth.',
      'Your “have you thought of it this way?” tends to be remembered, all the more where growth comes top.',
    ],
    water: [
      'You learn people by imagining your way into their shoes, a good method when growth leads the scores.',
      'Around you it is safe to be new at something, which is half of what growth, the top score, needs.',
      'You often see who someone is turning into before they do, a lovely knack with growth scoring highest.',
    ],
  },
  everyday_fit: {
    anyone: [
      'Your ordinary weekday self is the right one to send, since everyday fit is your top score together.',
      'With everyday fit scoring highest, your small habits and minor opinions are better material than your highlights.',
      'You two do best on everyday fit, which lets you be good company without arranging anything special.',
    ],
    fire: [
      'You can make an errand feel like an expedition, a happy talent when everyday fit comes top.',
      'Your energy can go on the fun instead of the arrangements, because everyday fit is the strongest score here.',
      'Small hitches tend to amuse you, which makes the most of everyday fit, the best of your seven scores.',
    ],
    earth: [
      'Making ordinary things run well is practically your signature, and everyday fit comes first in the scores.',
      'The strongest score is everyday fit, which flatters your belief that a simple thing done properly is plenty.',
      'You tend to know where the ticket is, the sort of thing on which everyday fit, your top score, rests.',
    ],
    air: [
      'Your running commentary makes even a queue worth attending, good news for a pairing that leads on everyday fit.',
      'You make very little fuss when the details shift, which helps everyday fit to its first place.',
      'A notice in a shop window is enough to get you going, ideal when everyday fit is the top score.',
    ],
    water: [
      'You can turn something done twice into a tradition, a natural use for everyday fit, your best score.',
      'Your memory for how people like things has plenty to work with, as everyday fit scores highest here.',
      'Doing nothing much together counts as an event with you, which suits a reading that puts everyday fit first.',
    ],
  },
  initiative_pace: {
    anyone: [
      'If you feel like suggesting something, pace is your best score together and the reading is on your side.',
      'With pace at the top of the scores, you can go at your own speed and skip the apology.',
      'Bring that half-formed idea for what to do as well, since the scores peak at initiative and pace.',
    ],
    fire: [
      'You can say “shall we?” as often as you like, because pace is the highest score here.',
      'In a pairing that does best on initiative and pace, you are often the one who gets things started.',
      'You decide small things in about a second, which keeps pace, your top score, ticking along.',
    ],
    earth: [
      'Your part in the top score, initiative and pace, is seeing that what gets started also gets finished.',
      'You set a stride that can be kept up, just right for a pairing that does best on pace.',
      'You know how long things really take, a rare contribution to pace, the highest score here.',
    ],
    air: [
      'You are seldom short of a second option either, which keeps things moving when pace is already the top score.',
      'Your way of making a decision sound like a chat does a lot for pace, the best score here.',
      'With pace leading the reading, it helps that you can change a plan halfway without any fuss.',
    ],
    water: [
      'You can usually feel when it is time to move on, an instinct to enjoy with pace scoring highest.',
      'Your habit of checking that nobody has been left behind looks after pace, the best of your scores.',
      'You fall into step with people without noticing, a natural fit for a reading that puts pace first.',
    ],
  },
};
