import type { Daypart, PlanLength } from '../../scene';

/** Opens "Before you go". These say nothing of food or kit, which depend on the category. */
export const TIMING: Record<Daypart, Record<PlanLength, readonly string[]>> = {
  early: {
    short: [
      'Two alarms are wise, as a short, early plan has no room for the snooze button.',
      'This is early and brief, and nobody is expected to be dazzling yet.',
      'Hunt down your keys the night before, because a quick early plan can’t spare ten minutes.',
    ],
    medium: [
      'An early start with time in hand means the first quarter of an hour can be sleepy.',
      'Confirm the night before, since an early alarm is easier when somebody is definitely coming.',
      'Buses and trains have their own ideas about early starts, and are worth looking up.',
    ],
    long: [
      'An early start with hours to follow is won by going to bed on time.',
      'You begin early and carry on for hours, so expect to wake up in stages.',
      'Keep the rest of the day light, because this one starts early and runs long.',
    ],
  },
  morning: {
    short: [
      'A short morning plan goes best if you leave your inbox unopened until afterwards.',
      'In such a small slice of morning, being five minutes early is a real gift.',
      'This fits neatly inside a morning, provided you resist one last errand on the way.',
    ],
    medium: [
      'You have a good stretch of morning, before the day has had time to go wrong.',
      'Do your most nagging chore first, or it may follow you around all morning.',
      'Morning plans of this size tend to drift, so leave a gap before whatever comes next.',
    ],
    long: [
      'Errands can have another day, because this starts in the morning and takes hours.',
      'A long plan from a morning start needs a full phone battery and an empty diary.',
      'You are giving this the best part of the day, so have a slow start at home.',
    ],
  },
  midday: {
    short: [
      'Guard the ten minutes beforehand, as a quick midday plan gets squeezed from both sides.',
      'Midday is busy and your slot is short, which makes punctuality the best compliment.',
      'Treat this as the interval in your day, and let the second half wait.',
    ],
    medium: [
      'Finish the morning’s business first, and the middle of the day is properly yours.',
      'You have a roomy midday slot, which is wasted on anyone still answering emails.',
      'Half the town is out at midday, so allow longer for the journey than seems reasonable.',
    ],
    long: [
      'Promise the afternoon to nobody else, since a long plan from midday swallows it whole.',
      'You run from midday well into the afternoon, and a lull around three is only human.',
      'Hours of company start at midday, which is a good reason for a lazy morning.',
    ],
  },
  afternoon: {
    short: [
      'A brief afternoon plan lands in the day’s sleepy patch, so walk the last bit there.',
      'You have only a sliver of the afternoon, so mention any hard finish in advance.',
      'Set a reminder to leave, because short afternoon plans sneak up on busy people.',
    ],
    medium: [
      'An afternoon with this much room in it can absorb a slow start.',
      'Take ten minutes away from screens first, and the afternoon starts to feel like time off.',
      'Finish any errands first, so that you can give this a few unhurried afternoon hours.',
    ],
    long: [
      'This runs from afternoon towards evening, so bring a layer for the journey back.',
      'With a whole afternoon to spend, agree in advance that a breather is allowed.',
      'Hours of afternoon company take some digesting, and an unbooked evening helps.',
    ],
  },
  evening: {
    short: [
      'It’s a short evening plan, so do your grumbling about the day on the way there.',
      'If the day has been a long one, say so, and let this short evening be easy.',
      'Evening traffic could take a real bite out of a plan this short, unless you set off early.',
    ],
    medium: [
      'Beware of sitting down at home first, as the sofa has ended many a promising evening.',
      'Ten minutes alone between the day and the evening can make you much better company.',
      'An evening plan inherits whatever the day did to you, so take the calm route there.',
    ],
    long: [
      'This takes the whole evening, so look up your last train or bus now.',
      'A long evening is more fun when the next morning asks little of you.',
      'Spend the day at three-quarter speed if you can, because this evening is a long one.',
    ],
  },
  late: {
    short: [
      'It’s late and it’s brief, so have your own way home settled before setting out.',
      'For a short plan this late, choose a well-lit meeting spot with people around.',
      'For a short, late plan, check the route and the closing time before you leave.',
    ],
    medium: [
      'With a start this late, check what is still running when you finish.',
      'Late plans outlast phone batteries, so charge yours and keep the fare home aside.',
      'You start when many people are turning in, so agree that yawns are nothing personal.',
    ],
    long: [
      'Arrange your own ride home in advance, as this one goes deep into the night.',
      'A nap is sound preparation for something that starts late and lasts for hours.',
      'It’s a long, late one, so agree now that either of you may bow out early.',
    ],
  },
};
