import { pick } from '../pick';
import type { Scene, Seat } from '../scene';

/** The two seats take neighbouring sentences of a list, so readers with equal signs still get different pages. */
export function pickSentence(sentences: readonly string[], scene: Scene, seat: Seat, slot: string): string {
  return pick(scene, sentences, `side:${slot}`, seat === 'a' ? 0 : 1);
}
