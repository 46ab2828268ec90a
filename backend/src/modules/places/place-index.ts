import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** What the places of one region and time zone share. */
export interface Area {
  country: string;
  region: string;
  timezone: string;
  /** Folded names and codes of the region and the country, as typed after a comma. */
  labels: string[];
}

/** One file each, so that loading is a read with no parsing. Places are in order of id, keys in order of text. */
const COLUMNS = {
  ids: Uint32Array,
  nameBytes: Uint8Array,
  nameEnds: Uint32Array,
  lats: Float64Array,
  lngs: Float64Array,
  populations: Uint32Array,
  isNeighbourhood: Uint8Array,
  areaRows: Uint16Array,
  /** Equal for places in one county; 0 where none is given, as for a city that spans several. */
  counties: Uint32Array,
  keyBytes: Uint8Array,
  keyEnds: Uint32Array,
  keyRows: Uint32Array,
  keyIsMainName: Uint8Array,
  /** A serialised KDBush of the places. */
  tree: Uint8Array,
};

type Columns = { [Name in keyof typeof COLUMNS]: (typeof COLUMNS)[Name]['prototype'] };
export type PlaceIndex = Columns & { areas: Area[] };

export function writePlaceIndex(folder: string, { areas, ...columns }: PlaceIndex): void {
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, 'areas.json'), JSON.stringify(areas));
  for (const [name, column] of Object.entries(columns)) writeFileSync(join(folder, `${name}.bin`), column);
}

export function readPlaceIndex(folder: string): PlaceIndex {
  const columns = Object.entries(COLUMNS).map(([name, Column]) => {
    // Copied, because a Buffer may be an unaligned part of a larger allocation.
    const { buffer } = new Uint8Array(readFileSync(join(folder, `${name}.bin`)));
    return [name, new Column(buffer)];
  });
  return { ...Object.fromEntries(columns), areas: JSON.parse(readFileSync(join(folder, 'areas.json'), 'utf8')) };
}

/** Texts as one run of UTF-8, with the offset at which each ends. */
export function packTexts(texts: string[]): { bytes: Uint8Array; ends: Uint32Array } {
  let end = 0;
  const ends = Uint32Array.from(texts, (text) => (end += Buffer.byteLength(text)));
  return { bytes: Buffer.from(texts.join('')), ends };
}

const utf8 = new TextDecoder();

export function textAt(bytes: Uint8Array, ends: Uint32Array, position: number): string {
  return utf8.decode(bytes.subarray(ends[position - 1] ?? 0, ends[position]));
}

/** The first of `length` sorted positions that is not before what is sought. */
export function lowerBound(length: number, isBefore: (position: number) => boolean): number {
  let [low, high] = [0, length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isBefore(middle)) low = middle + 1;
    else high = middle;
  }
  return low;
}
