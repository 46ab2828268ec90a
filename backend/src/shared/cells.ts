import { distance } from 'geokdbush';
import { sql, type RawBuilder } from 'kysely';
import ngeohash from 'ngeohash';

import { DISTANCE_BANDS, type DistanceBand } from '../../../contract/catalog';
import { DISCOVER_LIMITS } from '../../../contract/limits';

/** A cell is a 5-character geohash, about 5 km across. Its region is its first 4 characters. */

export interface Point {
  lat: number;
  lng: number;
}

const CELL_DEGREES = 180 / 2 ** 12;
const KM_PER_DEGREE = 111.19;
// Cells narrow to slivers near the poles; this is enough for any inhabited place.
const MOST_STEPS_SIDEWAYS = 120;
const MOST_REMEMBERED_AREAS = 5000;

export const BAND_REACH_KM: Record<DistanceBand, number> = {
  '<2 km': 0,
  '2–10 km': 10,
  '10–25 km': 25,
  '25+ km': DISCOVER_LIMITS.peopleKm,
};

export function cellOf({ lat, lng }: Point): string {
  return ngeohash.encode(lat, lng, 5);
}

export function centreOf(cell: string): Point {
  const { latitude, longitude } = ngeohash.decode(cell);
  return { lat: latitude, lng: longitude };
}

/** The middle of each quarter. A cell's own centre can be in a river, or over a border from most who live in it. */
export function quartersOf(cell: string): Point[] {
  const { lat, lng } = centreOf(cell);
  const offsets = [-CELL_DEGREES / 4, CELL_DEGREES / 4];
  return offsets.flatMap((north) => offsets.map((east) => ({ lat: lat + north, lng: lng + east })));
}

export function kmBetween(one: Point, other: Point): number {
  return distance(one.lng, one.lat, other.lng, other.lat);
}

export function bandBetween(cell: string, otherCell: string): DistanceBand {
  const km = kmBetween(centreOf(cell), centreOf(otherCell));
  return DISTANCE_BANDS.find((band) => km <= BAND_REACH_KM[band]) ?? '25+ km';
}

/** Cells grouped by region: `endings[i]` holds the last character of each cell of `regions[i]`. */
export interface Area {
  regions: string[];
  endings: string[];
}

function measureArea(cell: string, km: number): Area {
  const centre = centreOf(cell);
  const stepsUp = Math.ceil(km / (CELL_DEGREES * KM_PER_DEGREE));
  const stepsSideways = Math.min(
    MOST_STEPS_SIDEWAYS,
    Math.ceil((stepsUp + 1) / Math.cos((centre.lat * Math.PI) / 180)),
  );
  const endings = new Map<string, string>();

  for (let up = -stepsUp; up <= stepsUp; up++) {
    for (let east = -stepsSideways; east <= stepsSideways; east++) {
      const point = {
        lat: centre.lat + up * CELL_DEGREES,
        lng: ((centre.lng + east * CELL_DEGREES + 540) % 360) - 180,
      };
      if (Math.abs(point.lat) > 90 || kmBetween(centre, point) > km) continue;
      const found = cellOf(point);
      const region = found.slice(0, 4);
      endings.set(region, (endings.get(region) ?? '') + found[4]);
    }
  }
  return { regions: [...endings.keys()], endings: [...endings.values()] };
}

const remembered = new Map<string, Area>();

/** Every cell whose centre is within `km` of this one's. */
export function areaAround(cell: string, km: number): Area {
  const key = `${cell}:${km}`;
  if (remembered.size >= MOST_REMEMBERED_AREAS) remembered.clear();
  if (!remembered.has(key)) remembered.set(key, measureArea(cell, km));
  return remembered.get(key)!;
}

/**
 * The rows `area(region, endings)`. Join each laterally to its own first page and merge those:
 * `cell = any(...)` would sort a whole dense city for every request.
 */
export function areaRows({ regions, endings }: Area): RawBuilder<unknown> {
  return sql`unnest(${regions}::text[], ${endings}::text[]) as area(region, endings)`;
}

/** Goes with `areaRows`, and with an index that starts with `left(cell, 4)`. */
export function inArea(cell: RawBuilder<unknown>): RawBuilder<boolean> {
  return sql`(left(${cell}, 4) = area.region and strpos(area.endings, right(${cell}, 1)) > 0)`;
}
