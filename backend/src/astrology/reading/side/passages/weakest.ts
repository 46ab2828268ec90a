import type { SentencesByDimension } from './types';

/** The pair's lowest score, as a habit to watch. Lowest may still be high, so no sentence calls it low. */
export const WEAKEST_SCORE: SentencesByDimension = {
  attraction: {
    anyone: [
      'The lowest score here is {dimension}, so watch for any urge to grade the whole thing in its first five minutes.',
      'With {dimension} at the foot of the scores, you might go looking for fireworks and overlook a perfectly good lamp.',
      'Because {dimension} scores lowest, you could be tempted to perform, when getting interested in something works faster.',
    ],
    fire: [
      "This pair's lowest score is {dimension}, and you tend to meet a slow start by turning yourself up, which it rarely needs.",
      'As {dimension} trails the other scores, bear in mind that you can mistake calm for nothing happening.',
    ],
    earth: [
      "This pair's lowest score is {dimension}, and you tend to meet a slow start by becoming extremely sensible.",
      'As {dimension} trails the other scores, a little of the playfulness you save for later could come out early.',
    ],
    air: [
      "This pair's lowest score is {dimension}, and you may catch yourself analysing the atmosphere instead of adding to it.",
      'As {dimension} trails the other scores, go easy on treating quick banter as the only sign of life.',
    ],
    water: [
      "This pair's lowest score is {dimension}, and you are liable to take a slow start personally when it belongs to nobody.",
      'As {dimension} trails the other scores, remember that some of your favourite people took a while to develop.',
    ],
  },
  emotional_rhythm: {
    anyone: [
      'Emotional rhythm is the lowest score here, so your guess at a mood is worth checking before you act on it.',
      'With emotional rhythm scoring lowest, beware of assuming that a silence means what it would mean if it were yours.',
      'Since emotional rhythm comes last in the scores, give your own state a short caption instead of hoping it shows.',
    ],
    fire: [
      "Emotional rhythm trails the other scores, and your feelings move quickly enough to arrive a stop ahead of anyone else's.",
      'The weakest score is emotional rhythm, so resist your urge to cheer up a mood that may only be thoughtful.',
    ],
    earth: [
      'Emotional rhythm trails the other scores, so if a feeling comes up, try keeping it company before you reach for the toolbox.',
      'The weakest score is emotional rhythm, and your composure can hide the fact that something has touched you.',
    ],
    air: [
      'Emotional rhythm trails the other scores, so if a feeling comes up, see whether it can go a minute unexplained.',
      'The weakest score is emotional rhythm, and your instinct to lighten things can come one sentence too soon.',
    ],
    water: [
      'Emotional rhythm trails the other scores, so your usually good antennae may be picking up a foreign station.',
      'The weakest score is emotional rhythm, and you can tire yourself out trying to match a mood that needs no matching.',
    ],
  },
  communication: {
    anyone: [
      "Communication is this pair's lowest score, so the thing you consider too obvious to say is the thing to say.",
      'With communication scoring lowest, a remark that lands oddly deserves a second wording before you draw any conclusions.',
      'Since communication comes last here, catch yourself if you start nodding along to something you did not follow.',
    ],
    fire: [
      'Communication sits at the bottom of the scores, and when misunderstood you tend to add volume where an example would do.',
      'The score to watch is communication, as you give people the headline and assume they have read the article.',
    ],
    earth: [
      'Communication sits at the bottom of the scores, and your short, complete answers could each use one more sentence.',
      'The score to watch is communication, as you can take literally what was only being tried out loud.',
    ],
    air: [
      'Communication sits at the bottom of the scores, and your cure for confusion is more words, which is sometimes the cause.',
      'The score to watch is communication, which may surprise you, since being fluent feels so much like being understood.',
    ],
    water: [
      'Communication sits at the bottom of the scores, and you can end up replying to a tone that nobody intended.',
      'The score to watch is communication, as you put half your meaning in the pauses and hope it gets collected.',
    ],
  },
  intimacy: {
    anyone: [
      'The lowest score is {dimension}, so try not to measure this by how personal the conversation gets.',
      'With {dimension} last among the scores, you might read privacy as a closed door when it is only a longer hallway.',
      'As {dimension} scores lowest, share what you would be happy to have shared anyway, and expect no swap.',
    ],
    fire: [
      'This reading is most cautious about {dimension}, which is one of the few things you cannot get to sooner by running.',
      'Since {dimension} trails here, notice when you offer an exciting story in place of a close one.',
    ],
    earth: [
      'This reading is most cautious about {dimension}, and you can stay on practical subjects long after you are ready to leave them.',
      'Since {dimension} trails here, the helpful things you do may need a few words attached to be recognised.',
    ],
    air: [
      "This reading is most cautious about {dimension}, and you can discuss your own life as though reviewing someone else's.",
      'Since {dimension} trails here, notice when you say "people" and mean yourself.',
    ],
    water: [
      'This reading is most cautious about {dimension}, and you may want the deep end while things are still at the paddling stage.',
      'Since {dimension} trails here, be careful of counting a light conversation as a lost one.',
    ],
  },
  growth: {
    anyone: [
      'Growth is the lowest score here, so the likeliest rut is telling only the stories you already know work.',
      'With growth scoring lowest, you could get through the whole plan without being surprised, unless you ask something you cannot predict.',
      'Since growth comes last in this reading, look out for the moment when you say "same" and stop asking.',
    ],
    fire: [
      'Growth trails the other scores, and without a challenge you have been known to invent one.',
      'The lowest score is growth, so you may have to bring your own novelty instead of waiting to be dared.',
    ],
    earth: [
      'Growth trails the other scores, and you need very little encouragement to do it the way you did last time.',
      'The lowest score is growth, so your liking for the tried and tested could go entirely unchallenged.',
    ],
    air: [
      'Growth trails the other scores, and you can talk about trying something until it feels as good as done.',
      'The lowest score is growth, so check whether you are collecting new ideas or just airing your favourites.',
    ],
    water: [
      'Growth trails the other scores, and you may keep a differing view to yourself to protect a nice atmosphere.',
      'The lowest score is growth, and once you are cosy you seldom volunteer to open a window.',
    ],
  },
  everyday_fit: {
    anyone: [
      'Everyday fit scores lowest here, so your idea of "on time" or "not far" may need spelling out in numbers.',
      'With everyday fit at the bottom, take care not to read a different habit as a comment on yours.',
      'Since everyday fit is the lowest score, the small arrangements you normally leave unsaid are the ones to mention.',
    ],
    fire: [
      'The weakest score is everyday fit, and the dull details you like to wave through are where it shows.',
      'Everyday fit trails the rest, so give a little warning before one of your sudden improvements to the plan.',
    ],
    earth: [
      'The weakest score is everyday fit, and you do have a correct way of doing most small things.',
      'Everyday fit trails the rest, so you may have to watch something being done inefficiently and let it live.',
    ],
    air: [
      'The weakest score is everyday fit, and an arrangement you think of as a draft can sound final to others.',
      'Everyday fit trails the rest, so pin down one practical detail before the conversation carries you off.',
    ],
    water: [
      'The weakest score is everyday fit, and you tend to absorb small inconveniences until they add up to a mood.',
      "Everyday fit trails the rest, so say what would make you comfortable before you adapt to what doesn't.",
    ],
  },
  initiative_pace: {
    anyone: [
      'Initiative and pace is the lowest score, so say whether you are suggesting something or only wondering aloud.',
      'With initiative and pace scoring lowest, the speed that feels normal to you is worth treating as one option among several.',
      'Since initiative and pace comes last, notice whether you have made every small decision or none, and even it up.',
    ],
    fire: [
      'The score to watch is initiative and pace, as you can be through the door before the vote has been counted.',
      'Initiative and pace trails the other scores, so try asking "ready?" as a question that could have two answers.',
    ],
    earth: [
      'The score to watch is initiative and pace, as you dislike changing gear once you have found a good one.',
      'Initiative and pace trails the other scores, so share the timetable in your head with the people who are on it.',
    ],
    air: [
      'The score to watch is initiative and pace, as you can keep adding options when what is wanted is a choice.',
      'Initiative and pace trails the other scores, so end one of your "we could" sentences with an actual time.',
    ],
    water: [
      'The score to watch is initiative and pace, as you tend to wait for a signal that may be waiting for yours.',
      'Initiative and pace trails the other scores, so speak up if you have been swept along faster than you like.',
    ],
  },
};
