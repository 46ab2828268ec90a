import type { WrittenDraft } from '../../../../contract/assistant';
import type { DraftKind } from '../../../../contract/assistant-limits';
import { labelOf, type Interest } from '../../../../contract/catalog';
import { PLAN_LIMITS } from '../../../../contract/limits';
import { choose } from '../choose';
import { fillSlots } from '../fill';
import { INTEREST_QUESTIONS } from '../reading/playbook/passages/interest-questions';
import { inProse } from '../reading/playbook/talk';
import { elementOf, type Chart } from '../signs';
import { MESSAGES, OPENER_LEADS, SIGN_OFFS } from './passages/messages';
import { INTEREST_OUTINGS, OUTINGS, type Outing } from './passages/outings';
import { HOST_LINES, PLAN_DETAILS, PLAN_PITCHES, PLAN_TITLES } from './passages/plans';
import { readPrompt, type Wish } from './read-prompt';
import { startFor, whenInWords } from './timing';

/** What the asker can see of the chat that a draft is for. */
export interface ChatSetting {
  /** Null unless there is exactly one other person. */
  other: { name: string; interests: Interest[] } | null;
  plan_title: string | null;
}

export interface Asker {
  id: string;
  chart: Chart;
  interests: Interest[];
  /** Their own wall clock, as `YYYY-MM-DDTHH:mm`. */
  clock: string;
  /** Goes up by one with each draft, so that asking again gives another. */
  turn: number;
  chat?: ChatSetting | null;
}

const NOTES = {
  plan: 'I couldn’t tell what you had in mind. I can draft a plan from an activity, a day and a time, such as “a run on Saturday morning”. Here is one from your interests.',
  message:
    'I couldn’t tell what you had in mind. I can invite someone, break the ice, say thanks or sorry, confirm, move or cancel a plan, or say no kindly. Here is an opener for now.',
  stop: 'You don’t owe anyone this message. You can also block or report them from their profile.',
  noOuting: 'I didn’t spot an activity that I know, so I chose one from your interests.',
  moved: `A plan starts between ${PLAN_LIMITS.leadMinutes} minutes and ${PLAN_LIMITS.horizonDays} days from now, so I chose another day.`,
};

/** A time with no activity to go by, as in "at 7", is taken to be in the evening. */
const EVENING = 19;

function pick<Passage>(passages: readonly Passage[], { id, turn }: Asker, topic: string): Passage {
  return choose(passages, `${id}:${topic}`, turn);
}

function firstFilled<Item>(...lists: Item[][]): Item[] {
  return lists.find((list) => list.length > 0)!;
}

function sharedInterests({ interests, chat }: Asker): Interest[] {
  return interests.filter((interest) => chat?.other?.interests.includes(interest));
}

/** One that both would like, or that the asker would, and at the right end of the day if possible. */
function outingFor(wish: Wish, asker: Asker): Outing {
  if (wish.outing) return wish.outing;
  const lists = [sharedInterests(asker), asker.interests].map((list) => list.map((one) => INTEREST_OUTINGS[one]));
  const liked = firstFilled(...[...lists, OUTINGS].map((list) => list.filter((one) => !wish.unwanted.includes(one))));
  const late = wish.part === 'evening' || wish.part === 'night';
  const timely = liked.filter(({ hour }) => wish.part && hour >= 17 === late);
  return pick(firstFilled(timely, liked), asker, 'outing');
}

function namesAnything({ outing, day, part, time, romantic, open }: Wish): boolean {
  return !!(outing || day || part || time || romantic || open);
}

function planDraft(wish: Wish, asker: Asker): WrittenDraft {
  const outing = outingFor(wish, asker);
  const { start, moved } = startFor(wish, outing.hour, asker.clock);
  const category = wish.romantic && wish.company !== 'group' ? 'date' : outing.category;
  const slots = { outing: outing.phrase, Outing: labelOf(outing.phrase) };
  const guess = namesAnything(wish) || wish.company ? NOTES.noOuting : NOTES.plan;
  const notes = [!wish.outing && !wish.open && guess, moved && NOTES.moved];
  return {
    kind: 'plan',
    plan: {
      title: fillSlots(pick(PLAN_TITLES, asker, 'title'), slots),
      category,
      kind: wish.company ?? 'one_to_one',
      ...(wish.company === 'group' && wish.guests && { spots: Math.min(wish.guests, PLAN_LIMITS.spots.group.max) }),
      time_asked: !!(wish.day || wish.part || wish.time),
      starts_local: start,
      minutes: outing.minutes,
    },
    text: [
      fillSlots(pick(PLAN_PITCHES, asker, 'pitch'), slots),
      pick(PLAN_DETAILS[category], asker, 'detail'),
      pick(HOST_LINES[asker.chart.sun], asker, 'host'),
    ].join(' '),
    note: notes.filter(Boolean).join(' ') || null,
  };
}

function opener(wish: Wish, asker: Asker): string {
  const theirs = asker.chat?.other?.interests ?? [];
  const shared = sharedInterests(asker);
  const interest = wish.outing?.interest ?? pick(firstFilled(shared, theirs, asker.interests), asker, 'interest');
  const whose = shared.includes(interest) ? 'shared' : theirs.includes(interest) ? 'theirs' : 'asked';
  const lead = fillSlots(pick(OPENER_LEADS[whose], asker, 'lead'), { interest: inProse(interest) });
  return `${lead} ${pick(INTEREST_QUESTIONS[interest], asker, 'question')}`;
}

/** Fills one of the passages that use the most of what is known, and need nothing else. */
function fillBest(passages: readonly string[], known: Record<string, string | undefined>, asker: Asker): string {
  const slotsOf = (passage: string): string[] => [...passage.matchAll(/\{(\w+)\}/g)].map(([, slot]) => slot);
  const possible = passages.filter((passage) => slotsOf(passage).every((slot) => known[slot]));
  // Each list has its most specific passages first.
  const best = possible.filter((passage) => slotsOf(passage).join() === slotsOf(possible[0]).join());
  return fillSlots(pick(best, asker, 'message'), known as Record<string, string>);
}

function messageDraft(wish: Wish, asker: Asker): WrittenDraft {
  const { chart, chat } = asker;
  const asked = wish.purpose ?? (namesAnything(wish) ? 'invite' : undefined);
  const purpose = asked ?? 'opener';
  const outing = purpose === 'invite' ? outingFor(wish, asker) : wish.outing;
  const known = {
    outing: outing?.phrase,
    when: whenInWords(wish, outing?.hour ?? EVENING),
    plan: chat?.plan_title ? `“${chat.plan_title}”` : undefined,
    delay: wish.delay,
  };
  const sentences = [
    chat?.other ? `Hi ${chat.other.name}.` : 'Hi.',
    purpose === 'invite' && wish.thankful && 'Thank you for last time.',
    purpose === 'opener' ? opener(wish, asker) : fillBest(MESSAGES[purpose], known, asker),
    purpose === 'invite' && wish.romantic && 'To be clear, I mean it as a date.',
    purpose === 'invite' && pick(SIGN_OFFS[elementOf(chart.mercury ?? chart.sun)], asker, 'sign-off'),
  ];
  const guessed = purpose === 'invite' && !wish.outing && !wish.open;
  const note = purpose === 'stop' ? NOTES.stop : asked ? (guessed ? NOTES.noOuting : null) : NOTES.message;
  return { kind: 'message', text: sentences.filter(Boolean).join(' '), note };
}

export function writeDraft(kind: DraftKind, prompt: string, asker: Asker): WrittenDraft {
  return (kind === 'plan' ? planDraft : messageDraft)(readPrompt(prompt), asker);
}
