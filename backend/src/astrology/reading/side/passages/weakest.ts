import type { SentencesByDimension } from './types';

/** The pair’s lowest score, as a habit to watch. Lowest may still be high, so no sentence calls it low. */
export const WEAKEST_SCORE: SentencesByDimension = {
  attraction: {
    anyone: [
      'The other trap, with {dimension} as your lowest score, is grading the whole thing in its first five minutes.',
      'You could also go looking for fireworks and overlook a perfectly good lamp, given that {dimension} scores lowest here.',
      'A reading with {dimension} in last place may tempt you to perform, when getting interested in something works faster.',
    ],
    fire: [
      'You also tend to meet a slow start by turning yourself up, a temptation wherever {dimension} scores lowest.',
      'Mistaking calm for nothing happening is another habit of yours, and one to watch when {dimension} is the lowest score.',
      'If {dimension}, the lowest score here, takes its time, try not to stand over it with a stopwatch.',
    ],
    earth: [
      'You also tend to meet a slow start by becoming extremely sensible, which does little for {dimension}, the lowest score here.',
      'As for {dimension}, last of the seven scores, it could use some of the playfulness that you save for later.',
      'Your reluctance to show off is admirable, though {dimension}, the lowest score here, might enjoy a very small exception.',
    ],
    air: [
      'You may also catch yourself analysing the atmosphere instead of adding to it, what with {dimension} scoring lowest.',
      'Quick banter is your usual test for {dimension}, the lowest score here, and some excellent people are slow at it.',
      'If {dimension} is as slow to show as its last place suggests, beware of slipping into your pleasant party autopilot.',
    ],
    water: [
      'You are also liable to take a slow start personally, when {dimension} scoring lowest is nobody’s doing.',
      'Before you make much of {dimension} coming last, recall how many of your favourite people took a while to develop.',
      'Waiting for a feeling to announce itself is another of your habits, and {dimension}, the lowest score here, may only murmur.',
    ],
  },
  emotional_rhythm: {
    anyone: [
      'Your guess at a mood is also worth checking, because emotional rhythm is where you two score lowest.',
      'The other snag, with emotional rhythm in last place, is assuming that their silence means what yours would.',
      'Given that emotional rhythm scores lowest, your own state may need a short caption, however obvious it feels from inside.',
    ],
    fire: [
      'Your feelings also travel fast enough to arrive a stop early, which matters more when emotional rhythm scores lowest.',
      'Then there is your urge to cheer up a mood that was only thoughtful, a risk when emotional rhythm comes last.',
      'You also expect a feeling to be over once it is said, and emotional rhythm, your lowest score, may want longer.',
    ],
    earth: [
      'You also reach for the toolbox when a feeling only wants company, worth knowing since emotional rhythm scores lowest.',
      'Your composure can hide the fact that something touched you, and emotional rhythm, last of the scores, could use the clue.',
      'Carrying on as normal is your answer to most moods, though with emotional rhythm in last place, one may deserve a mention.',
    ],
    air: [
      'You also like to explain a feeling before it has finished happening, which is unhelpful where emotional rhythm scores lowest.',
      'Your instinct to lighten things can come one sentence too soon, especially with emotional rhythm in last place.',
      'Saying “that’s interesting” about something sad is another hazard of yours, given that emotional rhythm is the lowest score.',
    ],
    water: [
      'Your usually good antennae may also be picking up a foreign station, since emotional rhythm is the lowest score here.',
      'You can tire yourself out matching a mood that needs no matching, particularly when emotional rhythm comes last.',
      'You also hope to be understood without asking, which is a lot to expect of emotional rhythm, your lowest score.',
    ],
  },
  communication: {
    anyone: [
      'Whatever you consider too obvious to say is also worth saying, because communication is where you two score lowest.',
      'If a remark of yours lands oddly, blame communication, the lowest of your scores, and give it a second wording.',
      'The other thing to catch, with communication in last place, is yourself nodding along to something you did not follow.',
    ],
    fire: [
      'When misunderstood you also tend to add volume where an example would do, and communication is the lowest score here.',
      'You give people the headline and assume they have read the article, a gamble when communication comes last.',
      'Thinking aloud at speed is another habit of yours, and with communication scoring lowest, a draft could be taken for a decision.',
    ],
    earth: [
      'Your short, complete answers could also use one more sentence each, given that communication scores lowest.',
      'You can take literally what was only being tried out loud, which is easily done when communication is in last place.',
      'Seeing no need to repeat a thing is reasonable of you, but communication, the lowest score here, may want it twice.',
    ],
    air: [
      'Your cure for confusion is more words, which may be the wrong medicine for communication, the lowest score here.',
      'It may surprise you that communication scores lowest, since being fluent feels so much like being understood.',
      'You also trust irony to travel without a label, and with communication in last place, some of it could go astray.',
    ],
    water: [
      'You can also end up replying to a tone that nobody intended, an easy slip when communication scores lowest.',
      'Half your meaning goes into the pauses, and with communication in last place, it may never be collected.',
      'When a point gets missed you tend to withdraw it, though communication, the lowest score here, only needed another go.',
    ],
  },
  intimacy: {
    anyone: [
      'The other trap, with {dimension} scoring lowest, is measuring all this by how personal the conversation gets.',
      'You might also read privacy as a closed door when {dimension}, the lowest score here, just has a longer hallway.',
      'Since {dimension} comes last of the seven, share only what you would be happy to have shared without a swap.',
    ],
    fire: [
      'You would also like to get to {dimension} by running, and as the lowest score here it prefers to stroll.',
      'Where {dimension} scores lowest, as it does here, you are also apt to offer an exciting story in place of a close one.',
      'You can ask a large question very suddenly, which may startle {dimension}, the shyest of your seven scores.',
    ],
    earth: [
      'You also stay on practical subjects long after you are ready to leave them, no help to {dimension}, your lowest score.',
      'The helpful things you do may need a few words attached, now that {dimension} has come out lowest.',
      '“Not bad, keeping busy” is another speciality of yours, and it gives {dimension}, the lowest score here, little to go on.',
    ],
    air: [
      'You can also discuss your own life as though reviewing someone else’s, which keeps {dimension}, the lowest score, at arm’s length.',
      'Listen out for yourself saying “people” when you mean “I”, a small dodge that matters more when {dimension} scores lowest.',
      'Knowing a lot about someone can pass with you for {dimension}, the lowest score here, though it is only the paperwork.',
    ],
    water: [
      'You may also want the deep end while {dimension}, the lowest score here, is still happily paddling.',
      'Counting a light conversation as a lost one is your other risk, with {dimension} in last place.',
      'You also wait to be asked the right question, and where {dimension} scores lowest, it may help to supply it.',
    ],
  },
  growth: {
    anyone: [
      'The other rut, with growth as your lowest score, is telling only the stories that you already know work.',
      'You could also get through the whole plan unsurprised, since growth scores lowest, unless you ask something you cannot predict.',
      'Growth comes last in this reading, which makes it easy to say “same” and stop asking.',
    ],
    fire: [
      'You have also been known to invent a challenge when none is offered, and growth, your lowest score, offers few.',
      'Waiting to be dared is no use when growth scores lowest, and you may have to bring your own novelty.',
      'You also count being busy as getting somewhere, a flattering sum when growth is the lowest score.',
    ],
    earth: [
      'With growth scoring lowest, you also need very little encouragement to do things the way you did last time.',
      'Your liking for the tried and tested could go entirely unchallenged, what with growth in last place.',
      '“That’s just how I am” is another line to listen for in yourself, since growth is the lowest of the seven.',
    ],
    air: [
      'You can also talk about trying something until it feels as good as done, a comfortable habit when growth scores lowest.',
      'With growth in last place, check whether you are collecting new ideas or only airing your favourites.',
      'Saying “oh, I read about that” is another way you close a door, and growth, the lowest score, needs them open.',
    ],
    water: [
      'You may also sit on a differing view to protect a nice atmosphere, when growth, your lowest score, could use it.',
      'Once you are cosy you seldom volunteer to open a window, though growth, the lowest score here, could use the air.',
      'Reminiscing is another soft chair of yours, and with growth in last place, nothing is likely to tip you out.',
    ],
  },
  everyday_fit: {
    anyone: [
      'Your idea of “on time” or “not far” may also need putting in numbers, because everyday fit scores lowest.',
      'The other risk, with everyday fit in last place, is reading a different habit as a comment on yours.',
      'Any small arrangement that you normally leave unsaid is worth a mention too, given that everyday fit comes last.',
    ],
    fire: [
      'You also like to wave through the dull details, which is exactly where everyday fit, your lowest score, lives.',
      'Your sudden improvements to a plan could come with a little warning, since everyday fit scores lowest.',
      '“We’ll sort it out when we get there” is another favourite of yours, and a bold one with everyday fit in last place.',
    ],
    earth: [
      'You also have a correct way of doing most small things, which everyday fit, the lowest score here, may put to the test.',
      'With everyday fit in last place, you may have to watch something being done inefficiently and let it live.',
      'Five minutes’ lateness can also weigh more with you than it should, especially when everyday fit scores lowest.',
    ],
    air: [
      'An arrangement that you think of as a draft can also sound final, a typical muddle when everyday fit scores lowest.',
      'Conversation can carry you clean past the practical details, and everyday fit, last of your scores, depends on those.',
      'You also forget about food and weather while a subject lasts, worth remembering with everyday fit in last place.',
    ],
    water: [
      'You also absorb small inconveniences until they add up to a mood, and with everyday fit lowest there may be a few.',
      'Adapting comes to you sooner than asking does, though everyday fit, the lowest score here, responds better to asking.',
      'A forgotten detail can also feel to you like being forgotten, when it is only everyday fit coming last.',
    ],
  },
  initiative_pace: {
    anyone: [
      'It also helps to say whether you are suggesting something or only wondering aloud, since pace is your lowest score.',
      'The speed that feels normal to you is only one of several, a useful thought when pace scores lowest.',
      'With pace in last place, notice too whether you have made every small decision or none of them.',
    ],
    fire: [
      'You can also be through the door before the votes are counted, which shows more when pace scores lowest.',
      'Pace is the lowest score here, a reason to ask “ready?” as a question that could have two answers.',
      'You also hear “maybe later” as a cooling off, when with pace in last place it may simply mean later.',
    ],
    earth: [
      'You also dislike changing gear once you have found a good one, and pace is where you two score lowest.',
      'The timetable in your head could be shared with the people who are on it, given that pace comes last.',
      'Wanting to finish one thing before discussing the next is very like you, though pace, your lowest score, may jumble the order.',
    ],
    air: [
      'You also keep adding options when what is wanted is a choice, a slow business where pace scores lowest.',
      'One of your “we could” sentences might end with an actual time, as a kindness to pace, the lowest score.',
      'Your goodbyes can also sprout three new subjects, which is worth knowing with pace in last place.',
    ],
    water: [
      'You also tend to wait for a signal that may be waiting for yours, a familiar stalemate when pace scores lowest.',
      'Being swept along faster than you like is your other risk with pace in last place, and “hang on” is always allowed.',
      'You also slow down to show reluctance, which words would do better, given that pace is the lowest score.',
    ],
  },
};
