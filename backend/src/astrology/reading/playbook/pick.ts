import { pick } from '../pick';
import type { Scene } from '../scene';

type Picker = <Passage>(passages: readonly Passage[], topic: string, step?: number) => Passage;

/**
 * Picks among equals by the reading's id. Evening and late plans take the next passage along,
 * so a pair who turn a morning run into a late dinner get a playbook that is new throughout.
 */
export function pickFor(scene: Scene): Picker {
  const shift = scene.daypart === 'evening' || scene.daypart === 'late' ? 1 : 0;
  return (passages, topic, step = 0) => pick(scene, passages, topic, step + shift);
}
