import type { Category } from '../../../../../../contract/catalog';

export interface Opener {
  /** Works said aloud on arrival, or sent in the chat beforehand. */
  line: string;
  /** Follows the line: why it works, or what to do with the answer. */
  note: string;
}

const opener = (line: string, note: string): Opener => ({ line, note });

export const OPENERS: Record<Category, readonly Opener[]> = {
  coffee: [
    opener('What’s your coffee order, and how much should I read into it?', 'Read far too much into it, kindly.'),
    opener('Where was the best cup of anything you’ve ever had?', 'The answer is usually a travel story in disguise.'),
    opener('Where do you stand on cake with coffee?', 'It’s an easy question with practical consequences.'),
    opener(
      'Do you have a favourite mug, and what happens if someone else uses it?',
      'People are wonderfully unreasonable about mugs.',
    ),
    opener('Have you ever been a regular anywhere?', 'Follow up by asking whether the staff knew the order.'),
    opener('If you ran a café, what would you ban?', 'A small grievance warms people up faster than espresso.'),
  ],
  food: [
    opener('What can you never resist on a menu?', 'You learn something, and the ordering is half done.'),
    opener(
      'Are you a food sharer, or should I keep my fork to myself?',
      'This is best established before any chips arrive.',
    ),
    opener(
      'What did you refuse to eat as a child and love now?',
      'Everyone has a conversion story, often involving olives.',
    ),
    opener('What do you eat when nobody’s watching?', 'Have your own confession ready, to keep things fair.'),
    opener('Which meal would you travel back in time to eat again?', 'Ask who else was at the table.'),
    opener('Which much-loved food do you think is a con?', 'A harmless disagreement makes an excellent starter.'),
  ],
  drinks: [
    opener('What small victory from this week should we toast?', 'The smaller it is, the better, and lemonade counts.'),
    opener('What would you call your pub, if you had one?', 'Allow a few bad names before the good one turns up.'),
    opener(
      'Are you a corner table person or a stool at the bar person?',
      'That settles the seating and starts a character study.',
    ),
    opener(
      'What did you once order purely to look sophisticated?',
      'Few people come out of this story with their dignity.',
    ),
    opener(
      'What’s the best thing you’ve ever overheard in a bar?',
      'Borrowed gossip gets you going at nobody’s expense.',
    ),
    opener('Which bar snack would you defend in court?', 'Insist on hearing the closing argument.'),
  ],
  outdoors: [
    opener(
      'What’s the worst weather you’ve ever had a good time in?',
      'Whatever the sky does next then looks manageable.',
    ),
    opener(
      'How’s your sense of direction, according to other people?',
      'It’s useful to know before anyone says they know a shortcut.',
    ),
    opener('Which view would you happily look at every day?', 'Ask when they last saw it.'),
    opener('Where did you play outside as a child?', 'Most people can still draw the map.'),
    opener('What’s the correct snack for being outdoors?', 'Expect a firmer opinion than the subject deserves.'),
    opener('What’s the best animal you’ve ever met by accident?', 'Even a bold squirrel makes a decent story.'),
  ],
  sport: [
    opener('Shall we get our excuses in before we start?', 'Offer yours first, and make it elaborate.'),
    opener('What were you like in PE at school?', 'Former captains and former hiders both enjoy this one.'),
    opener(
      'Do you like being cheered on, or left to suffer in peace?',
      'Remember the answer for when things get strenuous.',
    ),
    opener('What’s your proudest sporting moment, however tiny?', 'Give a school race the same respect as a marathon.'),
    opener('What would your walk-on music be?', 'You may hum it later, when morale requires.'),
    opener(
      'Which sport do you secretly think you’d be brilliant at?',
      'The less evidence there is, the better the answer.',
    ),
  ],
  culture: [
    opener(
      'Which masterpiece does absolutely nothing for you?',
      'After that, neither of you has to pretend to be impressed.',
    ),
    opener('Do you read up first, or go in knowing nothing?', 'Now you know who to ask and who to surprise.'),
    opener(
      'What’s the last thing you saw that stayed with you for days?',
      'Anything counts, from an opera to an advert.',
    ),
    opener('Which school trip do you still remember?', 'It’s fine if the answer is mostly about the bus.'),
    opener(
      'What have you pretended to understand in the name of culture?',
      'Go first, and nobody has to sound clever after that.',
    ),
    opener(
      'If you could live inside one painting or film, which would it be?',
      'Ask about the practical drawbacks too.',
    ),
  ],
  music: [
    opener('What was the first music you paid for with your own money?', 'Promise an amnesty before they answer.'),
    opener('Are you a dancer, or more of a committed nodder?', 'Either is a respectable way to hear music.'),
    opener('Which song have you played to death lately?', 'It’s much easier to answer than a favourite of all time.'),
    opener('Which lyric did you get wrong for years?', 'The wrong version is often an improvement.'),
    opener('Who would you go back in time to hear live?', 'A serious answer comes with a year attached.'),
    opener('What was always playing in your house growing up?', 'You get a family portrait along with the soundtrack.'),
  ],
  games: [
    opener('Which game is no longer allowed in your family?', 'There is usually an incident, and it deserves telling.'),
    opener('Are you a worse loser or a worse winner?', 'Treat the reply as a safety briefing.'),
    opener('Which house rule did you grow up thinking was official?', 'Be tactful, as they may still believe it.'),
    opener('How good is your poker face?', 'Distrust a modest answer, especially one given with a straight face.'),
    opener('Which game show would you stand a real chance on?', 'You are also scouting their strengths.'),
    opener(
      'What’s the pettiest thing you’ve ever done to win a game?',
      'Keep a close eye on anyone who claims a clean record.',
    ),
  ],
  learning: [
    opener('Were you a front row or a back row sort of pupil?', 'Ask whether anything has changed since.'),
    opener('What made you want to learn about this?', 'The second reason they give is often the real one.'),
    opener(
      'What’s the most useless thing you know by heart?',
      'Request a recital, and offer one of your own in return.',
    ),
    opener('Which teacher do you still think about?', 'Almost everyone has one, and is glad to be asked.'),
    opener('Shall we agree that no question is too basic?', 'One of you is bound to be grateful later.'),
    opener('What did you learn embarrassingly late in life?', 'It puts you both in the mood for not knowing things.'),
  ],
  wellness: [
    opener(
      'Are you good at relaxing, or do you just own the clothes?',
      'Admitting to the second is relaxing in itself.',
    ),
    opener('What calms you down that no expert would recommend?', 'Reorganising a drawer is a perfectly good answer.'),
    opener(
      'Where does your mind go when it’s told to be empty?',
      'Shopping lists and old arguments are popular destinations.',
    ),
    opener('Which healthy habit lasted you the shortest time?', 'Anything under a day deserves applause.'),
    opener('Where did you have the best nap of your life?', 'People tend to unwind just describing it.'),
    opener('If one of us gets the giggles, what’s the procedure?', 'Avoiding eye contact is the usual policy.'),
  ],
  volunteering: [
    opener('What drew you to this cause?', 'Having a free day is as good a reason as any.'),
    opener('Which boring job do you secretly enjoy?', 'With luck, it’s the one you can’t stand.'),
    opener('What’s your most unexpectedly useful skill?', 'You may get a demonstration before the shift is out.'),
    opener(
      'What was your first job, and were you any good?',
      'Old work stories suit people about to roll up their sleeves.',
    ),
    opener('What’s the nicest thing a stranger has done for you?', 'It’s a good story to have in mind while you help.'),
    opener('Can you be trusted with a clipboard?', 'Power affects people differently, and it’s wise to check.'),
  ],
  date: [
    opener('Which question are you tired of being asked on dates?', 'Ban it, then ask what they’d prefer.'),
    opener('What nearly made it onto your profile?', 'The out-takes are often better than the final cut.'),
    opener(
      'What would your best friend want me to know about you?',
      'It lets them boast with someone else taking the blame.',
    ),
    opener('What’s a tiny thing that wins you over every time?', 'Listen closely, as this is valuable information.'),
    opener(
      'Shall we skip the interview and start with your strangest opinion?',
      'Have a harmless one of your own ready.',
    ),
    opener(
      'What’s been the best ten minutes of your week so far?',
      'It shows you what makes them happy on an ordinary day.',
    ),
  ],
  other: [
    opener('How are you describing this plan to other people?', 'Compare versions, and adopt the more impressive one.'),
    opener('What’s the oddest thing you’ve ever said yes to?', 'This plan can then take its place in the rankings.'),
    opener('What was it about this plan that appealed to you?', 'You may be coming for entirely different reasons.'),
    opener(
      'Have you ever done anything like this before?',
      'A yes gives you a guide, and a no gives you an accomplice.',
    ),
    opener(
      'What would you be doing if we weren’t doing this?',
      'It’s a glimpse of their ordinary life, laundry included.',
    ),
    opener('What would make this a story worth telling afterwards?', 'Now you have something to aim for.'),
  ],
};
