import { pick, type Draw } from '../pick';
import type { Passages } from './passages/types';

/** Long words, and the joints that sound like a formula when two sentences in a row turn on them. */
const NOTICEABLE = /\b(?:[a-z]{5,}|so)\b/g;

function echoes(passage: string, previous: string): boolean {
  const [these, those] = [passage.toLowerCase(), previous.toLowerCase()];
  if (those.startsWith(these.slice(0, these.indexOf(' ') + 1))) return true;
  const heard: string[] = those.match(NOTICEABLE) ?? [];
  return (these.match(NOTICEABLE) ?? []).some((word) => heard.includes(word));
}

/** Picks a passage to follow `previous`, if possible one that neither opens like it nor repeats a noticeable word. */
export function pickAfter(previous: string, draw: Draw, passages: Passages, place: string): string {
  for (let step = 0; step < passages.length; step++) {
    const passage = pick(draw, passages, place, step);
    if (!echoes(passage, previous)) return passage;
  }
  return pick(draw, passages, place);
}
