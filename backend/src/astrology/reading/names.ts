import { labelOf } from '../../../../contract/catalog';
import { fillSlots } from '../fill';
import { elementOf, modalityOf } from '../signs';
import type { Reader } from './scene';

type Pair = { a: Reader; b: Reader };

/** A name of three words or more would weigh down every sentence, so its first word stands for it. */
function shortName(name: string): string {
  const [first, ...rest] = name.split(' ');
  return rest.length >= 2 && /^[\p{L}\p{M}'’-]{4,}$/u.test(first) ? first : name;
}

/** Namesakes are told apart by their suns. */
export function nameIn({ a, b }: Pair, { name, signs }: Reader): string {
  if (a.name === b.name) return `${shortName(name)} the ${labelOf(signs.sun)}`;
  return shortName(a.name) === shortName(b.name) ? name : shortName(name);
}

/** Puts each reader's name in the slot for their sun sign, its element or its modality. */
export function withNames(passage: string, pair: Pair): string {
  const slots = [pair.b, pair.a].flatMap((reader) => {
    const { sun } = reader.signs;
    return [sun, elementOf(sun), modalityOf(sun)].map((slot) => [slot, nameIn(pair, reader)]);
  });
  return fillSlots(passage, Object.fromEntries(slots));
}
