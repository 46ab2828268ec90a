import { labelOf } from '../../../../../contract/catalog';
import { elementOf, modalityOf } from '../../signs';
import type { Scene } from '../scene';

/** Puts each reader's name in the slot for their sun sign, its element or its modality. Names are never read as slots. */
export function withNames(passage: string, { a, b }: Scene): string {
  const slotsOfA: string[] = [a.signs.sun, elementOf(a.signs.sun), modalityOf(a.signs.sun)];
  return passage.replace(/\{(\w+)\}/g, (_, slot: string) => {
    const { name, signs } = slotsOfA.includes(slot) ? a : b;
    // Namesakes could not tell who is who.
    return a.name === b.name ? `${name} the ${labelOf(signs.sun)}` : name;
  });
}
