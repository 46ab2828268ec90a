import { labelOf } from '../../../../contract/catalog';
import { fillSlots } from '../fill';
import { elementOf, modalityOf } from '../signs';
import type { Reader } from './scene';

type Pair = { a: Reader; b: Reader };

/** Namesakes are told apart by their suns. */
export function nameIn({ a, b }: Pair, { name, signs }: Reader): string {
  return a.name === b.name ? `${name} the ${labelOf(signs.sun)}` : name;
}

/** Puts each reader's name in the slot for their sun sign, its element or its modality. */
export function withNames(passage: string, pair: Pair): string {
  const slots = [pair.b, pair.a].flatMap((reader) => {
    const { sun } = reader.signs;
    return [sun, elementOf(sun), modalityOf(sun)].map((slot) => [slot, nameIn(pair, reader)]);
  });
  return fillSlots(passage, Object.fromEntries(slots));
}
