import { choose } from '../choose';
import type { ReadingInput } from './scene';

export type Draw = Pick<ReadingInput, 'id' | 'series'>;

/** Picks among equals for one place in a reading. Each later reading of a series takes the next passage along. */
export function pick<Passage>({ id, series }: Draw, passages: readonly Passage[], place: string, step = 0): Passage {
  return choose(passages, `${series?.id ?? id}:${place}`, step + (series?.earlier ?? 0));
}
