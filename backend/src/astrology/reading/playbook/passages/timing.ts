import type { Daypart, PlanLength } from '../../scene';

/** Opens "Before you go". These say nothing of food or kit, which depend on the category. */
export const TIMING: Record<Daypart, Record<PlanLength, readonly string[]>> = {
  early: {
    short: [
      'A short, early plan has no room for the snooze button, so set two alarms.',
      'This is early and brief, and nobody is expected to be dazzling yet.',
      'Find your keys the night before, because a quick early plan can’t spare ten minutes.',
    ],
    medium: [
      'You start early with time in hand, so the first quarter of an hour can be sleepy.',
      'Confirm the night before, since an early alarm is easier when somebody is definitely coming.',
      'Check the first buses and trains, which keep their own ideas about early starts.',
    ],
    long: [
      'An early start with hours to follow is won by going to bed on time.',
      'You begin early and carry on for hours, so dress for a day that warms up.',
      'Keep the rest of the day light, because this one starts early and runs long.',
    ],
  },
  morning: {
    short: [
      'A short morning plan goes best if you leave your inbox unopened until afterwards.',
      'You have one small slice of the morning, so aim to be five minutes early.',
      'This fits neatly inside a morning, provided you resist one last errand on the way.',
    ],
    medium: [
      'You have a good stretch of morning, before the day has had time to go wrong.',
      'Do your most nagging chore first, or it may follow you around all morning.',
      'Morning plans of this size tend to drift, so leave a gap before whatever comes next.',
    ],
    long: [
      'This starts in the morning and takes hours, so move the errands to another day.',
      'A long plan from a morning start needs a full phone battery and an empty diary.',
      'You are giving this the best part of the day, so have a slow start at home.',
    ],
  },
  midday: {
    short: [
      'A quick midday plan gets squeezed from both sides, so guard the ten minutes before it.',
      'Midday is busy and your slot is short, so pick an exact spot to meet.',
      'Treat this as the interval in your day, and let the second half wait.',
    ],
    medium: [
      'This sits across the middle of the day, so finish the morning’s business before you leave.',
      'You have a roomy midday slot, which is wasted on anyone still answering emails.',
      'Half the town is out at midday, so allow longer for the journey than seems reasonable.',
    ],
    long: [
      'A midday start this long swallows the afternoon, so promise it to nobody else.',
      'You run from midday well into the afternoon, and a lull around three is only human.',
      'Keep the morning easy, since you have hours of company coming from midday.',
    ],
  },
  afternoon: {
    short: [
      'A brief afternoon plan lands in the day’s sleepy patch, so walk the last bit there.',
      'You have only a sliver of the afternoon, so mention any hard finish in advance.',
      'Set a reminder to leave, because short afternoon plans sneak up on busy people.',
    ],
    medium: [
      'An afternoon with this much room lets you arrive without an agenda.',
      'Take ten minutes away from screens first, and the afternoon starts to feel like time off.',
      'You have a decent piece of the afternoon, so tell anyone who needs you to try later.',
    ],
    long: [
      'This runs from afternoon towards evening, so bring a layer for the journey back.',
      'With a whole afternoon to spend, agree in advance that a breather is allowed.',
      'Leave the evening unbooked, as a long afternoon in company takes some digesting.',
    ],
  },
  evening: {
    short: [
      'It’s a short evening plan, so do your grumbling about the day on the way there.',
      'One brief slot in the evening is easy to manage, even after a full day.',
      'Evening traffic could take a real bite out of a plan this short, so leave early.',
    ],
    medium: [
      'Avoid the sofa beforehand, since it has ended many promising evenings.',
      'You have a fair share of the evening, so pause between the day and this.',
      'An evening plan inherits whatever the day did to you, so take the calm route there.',
    ],
    long: [
      'This takes the whole evening, so look up your last train or bus now.',
      'A long evening is more fun when the next morning asks little of you.',
      'Save some energy during the day, because the evening has several hours in it.',
    ],
  },
  late: {
    short: [
      'It’s late and it’s brief, so have your own way home settled before setting out.',
      'For a short plan this late, choose a well-lit meeting spot with people around.',
      'A quick late plan leaves little time for searching, so check which entrance stays open.',
    ],
    medium: [
      'With a start this late, check what is still running when you finish.',
      'Late plans outlast phone batteries, so charge yours and keep the fare home aside.',
      'You start when many people are turning in, so agree that yawns are nothing personal.',
    ],
    long: [
      'This goes deep into the night, so arrange your own ride home in advance.',
      'A nap is sound preparation for something that starts late and lasts for hours.',
      'It’s a long, late one, so agree now that either of you may bow out early.',
    ],
  },
};
