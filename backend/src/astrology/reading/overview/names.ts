import { labelOf } from '../../../../../contract/catalog';
import { elementOf, modalityOf } from '../../signs';
import type { Scene } from '../scene';

/** Puts each reader's name in the slot for their sun's element or modality. Names are never read as slots. */
export function withNames(passage: string, { a, b }: Scene): string {
  return passage.replace(/\{(\w+)\}/g, (_, slot: string) => {
    const { name, signs } = slot === elementOf(a.signs.sun) || slot === modalityOf(a.signs.sun) ? a : b;
    // Namesakes could not tell who is who.
    return a.name === b.name ? `${name} the ${labelOf(signs.sun)}` : name;
  });
}
