import fc from 'fast-check';
import { expect, test } from 'vitest';

import { areaAround, cellOf, centreOf, kmBetween } from './cells';

const between = (min, max) => fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
const wrapped = (lng) => ((lng + 540) % 360) - 180;

test('an area holds exactly the cells in reach, across the antimeridian too', () => {
  const longitude = fc.oneof(between(-179.99, 179.99), between(179.8, 179.99));
  const property = fc.property(
    between(-78, 78),
    longitude,
    between(-0.3, 0.3),
    between(-0.5, 0.5),
    (lat, lng, north, east) => {
      const [home, other] = [cellOf({ lat, lng }), cellOf({ lat: lat + north, lng: wrapped(lng + east) })];
      const { regions, endings } = areaAround(home, 25);
      const included = endings[regions.indexOf(other.slice(0, 4))]?.includes(other[4]) ?? false;
      expect(included).toBe(kmBetween(centreOf(home), centreOf(other)) <= 25);
    },
  );
  fc.assert(property, { seed: 7, numRuns: 400 });
});

test('the nearest band is the same cell, and the pole has a bounded area', () => {
  expect(areaAround('eycs0', 0)).toEqual({ regions: ['eycs'], endings: ['0'] });
  expect(areaAround(cellOf({ lat: 89.99, lng: 0 }), 100).regions.length).toBeLessThan(250);
});
