import type { NextStep } from '../../../../contract/casts';
import { labelOf, type Interest } from '../../../../contract/catalog';
import { choose } from '../../astrology/choose';
import { INTEREST_OUTINGS } from '../../astrology/drafts/passages/outings';
import type { Opening } from './openings.queries';

function step(next_step: string, next_step_label: string, next_step_link: string): NextStep {
  return { next_step, next_step_label, next_step_link };
}

export function stepToward({ kind, id, name }: Opening): NextStep {
  const plan = `/plans/${id}`;
  switch (kind) {
    case 'request':
      return step(`Someone has asked to join “${name}” and is waiting to hear from you.`, 'Answer the request', plan);
    case 'connection':
      return step(`${name} would like to connect. See what they said.`, 'Open Connections', '/connections');
    case 'going':
      return step(`“${name}” is coming up. Check the details and say hello in its chat.`, 'Open the plan', plan);
    case 'nearby':
      return step(`“${name}” still has room, and looks like your kind of thing.`, 'See the plan', plan);
  }
}

/** With nothing waiting, a member can always host. Their interests take turns by day. */
export function stepToHost(interests: Interest[], seed: string, date: string): NextStep {
  const { phrase, category } = INTEREST_OUTINGS[choose(interests, seed, Number(date.slice(-2)))];
  const suggestion = `title=${encodeURIComponent(labelOf(phrase))}&category=${category}`;
  return step(
    `Pick a time for ${phrase}, and see who would like to come.`,
    'Start this plan',
    `/plans/new?${suggestion}`,
  );
}
