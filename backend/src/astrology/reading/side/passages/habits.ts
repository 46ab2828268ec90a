import type { SentencesByDimension } from './types';

/** A habit to watch where the pair has less help. The score may still be a good one, so none is named. */
export const HABITS: SentencesByDimension = {
  attraction: {
    anyone: [
      'Try not to judge the whole meeting by its first five minutes, when nobody is at their best.',
      'If you go looking for fireworks, you could overlook somebody who is simply very good company.',
      'A slow start may tempt you to perform, when getting interested in something works faster.',
    ],
    fire: [
      'When a meeting starts slowly you get louder, and a good question would do more.',
      'You can mistake calm for boredom, so look again before you rush to the rescue.',
      'You like to know at once whether you click with someone, and some people need an hour.',
    ],
    earth: [
      'When a meeting starts slowly you become extremely sensible, just when a little nonsense would help.',
      'You save your playful side for people you know well, and it could come out earlier.',
      'You dislike showing off so much that people can miss how interesting you are.',
    ],
    air: [
      'You may catch yourself analysing the atmosphere when you could be adding to it.',
      'You tend to test people with quick jokes, and some excellent people are slow at those.',
      'If your attention drifts, your party manners take over and nobody meets the real you.',
    ],
    water: [
      'You can take a slow start personally, although it is seldom anybody’s fault.',
      'You trust first impressions, yet several of your favourite people probably made a poor one.',
      'While you wait for a strong feeling about someone, you could miss a small, pleasant one.',
    ],
  },
  emotional_rhythm: {
    anyone: [
      'Your guess at another person’s mood may be wrong, so check it before you act on it.',
      'It is easy to assume that their silence means what yours would mean.',
      'Your mood is less visible than it feels from inside, so give it a few words.',
    ],
    fire: [
      'Your feelings move fast, and you can be on the next one before anyone has answered the last.',
      'You hurry to cheer people up, sometimes when they were only thinking.',
      'For you a feeling is over once it is said, and other people may need longer.',
    ],
    earth: [
      'You start looking for a solution when a feeling only needs some company.',
      'Your calm face can hide that something touched you, so say when it has.',
      'You answer most moods by carrying on as normal, though now and then one deserves a mention.',
    ],
    air: [
      'You like to explain a feeling before it has finished happening.',
      'Your joke to lighten the mood can come one sentence too soon.',
      'When you hear something sad, try “that sounds hard” before you say “that’s interesting”.',
    ],
    water: [
      'You read moods so well that you forget you can be wrong about somebody’s.',
      'You can tire yourself out by matching a mood that you only needed to notice.',
      'You hope to be understood without asking, which is a lot to expect of anyone.',
    ],
  },
  communication: {
    anyone: [
      'The thing that seems too obvious to say may be the one that needs saying.',
      'If a remark of yours is misunderstood, try other words before you give up on it.',
      'Catch yourself if you start nodding along to something that you did not follow.',
    ],
    fire: [
      'When you are misunderstood you repeat yourself with more force, and an example would work better.',
      'You give people the headline and assume that they know the rest of the story.',
      'You think aloud with such confidence that a passing idea can sound like a decision.',
    ],
    earth: [
      'Your answers are short and complete, and one more sentence would give people something to reply to.',
      'You can start checking the facts of an idea that was only meant as play.',
      'You see no need to say a thing twice, but the important ones are worth it.',
    ],
    air: [
      'Your cure for confusion is more words, when fewer would often do it.',
      'Talking comes so easily to you that you may not notice when you have lost your listener.',
      'You trust people to notice when you are joking, and not everybody does.',
    ],
    water: [
      'You can find yourself replying to a tone of voice that nobody intended.',
      'Half of your meaning is in the pauses, where a listener may never find it.',
      'When your point is missed you tend to drop it, though it only needed a second try.',
    ],
  },
  intimacy: {
    anyone: [
      'Try not to measure the meeting by how personal the conversation gets.',
      'If you hear “I’d rather not say”, accept it without deciding that you did something wrong.',
      'Share something personal only if you would be happy to get nothing in exchange.',
    ],
    fire: [
      'You like to get to know people at a run, and trust prefers to walk.',
      'Asked something personal, you tend to offer an exciting story in place of a revealing one.',
      'You can ask a very large question very suddenly, so give a little warning.',
    ],
    earth: [
      'You stay on practical subjects long after you are ready to leave them.',
      'You show that you care by being useful, and people may need to hear it as well.',
      'Your usual “not bad, keeping busy” gives an interested person very little to ask about.',
    ],
    air: [
      'You can discuss your own life as though you were reviewing somebody else’s.',
      'Listen for the moment when you say “people” and really mean “I”.',
      'You can collect a lot of facts about someone and mistake that for knowing them.',
    ],
    water: [
      'You may be ready for the deep conversation while the light one is still going well.',
      'You can count a light conversation as a wasted one, although trust often starts there.',
      'You wait to be asked the right question, when you could simply offer the answer.',
    ],
  },
  growth: {
    anyone: [
      'It is tempting to tell only the stories that you already know people like.',
      'You could go home unsurprised, unless you ask one question whose answer you cannot guess.',
      'Saying “me too” is pleasant, but it can end a subject just before the interesting difference.',
    ],
    fire: [
      'When nothing challenges you, you can turn a friendly chat into a contest.',
      'You wait for someone to dare you, and this time you may have to dare yourself.',
      'You can be so busy doing things that you forget to learn anything from them.',
    ],
    earth: [
      'You need very little encouragement to do everything the way you did it last time.',
      'You say no to an unfamiliar idea quickly, and often like it a week later.',
      'If you hear yourself say “that’s just how I am”, check whether it is still true.',
    ],
    air: [
      'You can talk about trying something until it feels as good as done.',
      'Check now and then whether you are hearing new ideas or only repeating your favourites.',
      'Saying “oh, I read about that” can stop someone from telling you what it was really like.',
    ],
    water: [
      'You may keep a different opinion to yourself to protect a nice atmosphere.',
      'Once you feel comfortable, you are seldom the one to suggest anything new.',
      'You can spend so long on good memories that there is no time to make one.',
    ],
  },
  everyday_fit: {
    anyone: [
      'What counts as cheap or expensive for you may be different for someone else, so ask.',
      'A habit that differs from yours can feel like a criticism, and it seldom is one.',
      'The small arrangements that your old friends know by heart may need saying aloud here.',
    ],
    fire: [
      'You skip the dull details, and then meet them again at the wrong entrance.',
      'Your sudden improvements to a plan are more welcome with a little warning.',
      '“We’ll work it out when we get there” relaxes you more than it relaxes most people.',
    ],
    earth: [
      'You have a correct way of doing most small things, and your face shows it.',
      'You may have to watch something being done inefficiently and say nothing.',
      'Five minutes of lateness can bother you for much longer than five minutes.',
    ],
    air: [
      'You treat arrangements as suggestions, while other people may be planning their day around them.',
      'A good conversation can carry you straight past the time, the turning or the last bus.',
      'You forget about food and weather while a subject lasts, and then wonder why you are cross.',
    ],
    water: [
      'You put up with small discomforts until they add up to a bad mood.',
      'You adapt sooner than you ask, so people may never learn what you prefer.',
      'When someone forgets a detail, it can feel to you as though they forgot you.',
    ],
  },
  initiative_pace: {
    anyone: [
      'Say whether you are suggesting something or only wondering aloud, because the two sound alike.',
      'The speed that feels normal to you may be a rush or a crawl to someone else.',
      'Notice whether you have made every small decision so far, or none of them.',
    ],
    fire: [
      'You can be out of the door before anyone else has agreed to go.',
      'When you ask “ready?”, wait long enough to hear a no.',
      'You hear “maybe later” as a loss of interest, when it may simply mean later.',
    ],
    earth: [
      'Once you have found a comfortable speed, any request to change it feels unreasonable.',
      'You carry a timetable in your head, and the people in it would like to be told.',
      'You like to finish one thing before discussing the next, which can look like a refusal.',
    ],
    air: [
      'You keep adding options when what everyone needs is a choice.',
      'Your sentences that begin with “we could” seldom end with a day and a time.',
      'Your goodbyes tend to grow three new subjects, so notice when somebody has their coat on.',
    ],
    water: [
      'You tend to wait for a signal from someone who may be waiting for yours.',
      'You can be carried along faster than you like, so keep “wait a moment” ready.',
      'When you don’t want to do something you slow down, and words would be clearer.',
    ],
  },
};
