import type { Category } from '../../../../../contract/catalog';
import type { Sign } from '../../../../../contract/zodiac';

export const PLAN_TITLES: readonly string[] = [
  'Anyone for {outing}?',
  '{Outing} in good company',
  'Join me for {outing}',
  'Who’s up for {outing}?',
  'Make time for {outing}',
];

/** A description's first sentence. */
export const PLAN_PITCHES: readonly string[] = [
  'I’d like some company for {outing}.',
  'I keep meaning to make time for {outing}, so here it is in writing.',
  'The plan is {outing}, and it would be better with you there.',
];

export const PLAN_DETAILS: Record<Category, readonly string[]> = {
  coffee: ['There’s no agenda beyond finding a good seat.', 'We can talk until the cups are cold.'],
  food: ['Bring an appetite, and tell me if there’s anything you don’t eat.', 'Strong opinions on food are welcome.'],
  drinks: ['Soft drinks count just as much.', 'I’m hoping for somewhere we can hear each other.'],
  outdoors: ['We’ll check the weather the day before.', 'We’ll go at a pace that leaves breath for talking.'],
  sport: ['All levels are welcome, including rusty.', 'Turning up is the only result that counts.'],
  culture: ['You don’t need to know anything beforehand.', 'Comparing notes afterwards is half the point.'],
  music: ['Enthusiasm matters more than expertise.', 'Come with a song you think I should know.'],
  games: ['Beginners are welcome, and so are gracious winners.', 'We’ll take it just seriously enough.'],
  learning: ['Basic questions are the best kind.', 'Curiosity is all you need to bring.'],
  wellness: ['Come as you are, and go at your own pace.', 'The aim is to leave calmer than we arrived.'],
  volunteering: ['No experience is needed, only a spare pair of hands.', 'Useful work goes faster with a chat.'],
  date: ['We’ll meet somewhere public and see how we get on.', 'First-five-minutes nerves are expected on both sides.'],
  other: ['Newcomers are very welcome.', 'We’ll keep it simple and see where the talk goes.'],
};

/** How each sun sign hosts. The sign itself goes unnamed. */
export const HOST_LINES: Record<Sign, readonly string[]> = {
  aries: ['I’ll probably be there first and keen to start.', 'I’m happy to break the ice, so you needn’t.'],
  taurus: ['I don’t like rushing, so we won’t.', 'Once it’s in my diary, I turn up.'],
  gemini: ['I come with plenty of questions and a few tangents.', 'You won’t have to carry the conversation.'],
  cancer: ['If you’re shy at first, you’re in safe hands.', 'I’ll make sure nobody is left hovering.'],
  leo: ['Expect a warm welcome and at least one story.', 'I like making a small occasion of things.'],
  virgo: ['I’ll sort out the details, so you only have to arrive.', 'I’ll send clear directions in the chat.'],
  libra: ['I’m glad to adjust things so that they suit you too.', 'I like it best when everyone gets a say.'],
  scorpio: ['I’m better at real conversation than small talk.', 'I’m quiet for five minutes, then very interested.'],
  sagittarius: ['If a better idea turns up on the day, I’m in.', 'I’m easily talked into a detour.'],
  capricorn: ['We’ll start on time and finish when I said.', 'I’m organised, and funnier than that sounds.'],
  aquarius: ['Niche enthusiasms are especially welcome.', 'The less we have in common, the more I’ll learn.'],
  pisces: ['I’m a good listener and in no hurry.', 'I’m happy with chatter or a comfortable silence.'],
};
