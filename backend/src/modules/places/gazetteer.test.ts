import fc from 'fast-check';
import { distance } from 'geokdbush';
import { describe, expect, test } from 'vitest';

import { loadGazetteer } from './gazetteer';

const places = loadGazetteer();
const label = (place) => `${place.name}, ${place.region}, ${place.country}`;
const anyPoint = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});
const seeded = { seed: 7, numRuns: 150 };

describe('search', () => {
  test.each([
    ['lisboa', 'Lisbon, Lisbon, PT'],
    ['LISBON ', 'Lisbon, Lisbon, PT'],
    ['lisb', 'Lisbon, Lisbon, PT'],
    ['Sao Paulo', 'São Paulo, São Paulo, BR'],
    ['München', 'Munich, Bavaria, DE'],
    ['東京', 'Tokyo, Tokyo, JP'],
    ['Москва', 'Moscow, Moscow, RU'],
    ['St Petersburg', /^Saint Petersburg, .*RU$/],
    ['Saint Louis, Missouri', 'St. Louis, Missouri, US'],
    ['lodz', /^Łódź/],
    ['new york', 'New York City, New York, US'],
    ['Paris', /FR$/],
    ['Paris, Texas', 'Paris, Texas, US'],
    ['paris texas', 'Paris, Texas, US'],
    ['Paris, TX, U.S.A.', 'Paris, Texas, US'],
    ['London, UK', 'London, England, GB'],
    ['London, ON', 'London, Ontario, CA'],
    ['Portland, OR', 'Portland, Oregon, US'],
    ['Portland, ME', 'Portland, Maine, US'],
    ['Köln, Deutschland', /DE$/],
    ['Newcastle NSW', 'Newcastle, New South Wales, AU'],
  ])('%s finds %s first', (text, expected) => {
    expect(label(places.search(text)[0])).toMatch(expected);
  });

  test('a namesake close by comes before a larger one far away', () => {
    const tampa = { lat: 27.95, lng: -82.46 };
    expect(places.search('St Petersburg', tampa)[0].region).toBe('Florida');
  });

  test.each(['', ' , ', '%', 'qqqqzzzz', 'Lisbon, Narnia'])('"%s" finds nothing', (text) => {
    expect(places.search(text)).toEqual([]);
  });

  test('any text gives at most ten different places', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string({ maxLength: 3 }), fc.string({ unit: 'binary' })), (text) => {
        const ids = places.search(text).map((place) => place.id);
        expect(ids.length).toBeLessThanOrEqual(10);
        expect(new Set(ids).size).toBe(ids.length);
      }),
      seeded,
    );
  });

  test('a place is found from where it is, however its name is cased, spaced or composed', () => {
    fc.assert(
      fc.property(anyPoint, (point) => {
        const place = places.nearest(point);
        const typed = `  ${place.name.toUpperCase().normalize('NFD')} , ${place.country.toLowerCase()}`;
        expect(places.search(typed, place)).toContainEqual(place);
      }),
      seeded,
    );
  });
});

describe('byId', () => {
  test('gives the whole place', () => {
    expect(places.byId(2267057)).toEqual({
      id: 2267057,
      name: 'Lisbon',
      region: 'Lisbon',
      country: 'PT',
      lat: 38.71667,
      lng: -9.13333,
      timezone: 'Europe/Lisbon',
    });
  });

  test.each([0, -1, 2267057.5, 2 ** 40, NaN])('knows no place %d', (id) => {
    expect(places.byId(id)).toBeUndefined();
  });
});

describe('from a point', () => {
  test('the nearest place may be a neighbourhood', () => {
    expect(places.nearest({ lat: 52.4997, lng: 13.4034 }).name).toBe('Kreuzberg');
  });

  test.each([
    ['Kreuzberg', 52.4997, 13.4034, 'Berlin'],
    ['Benfica', 38.7509, -9.2028, 'Lisbon'],
    ['Camden', 51.5406, -0.1433, 'London'],
    ['Brooklyn', 40.6501, -73.9496, 'New York City'],
    ['Shibuya', 35.658, 139.7016, 'Tokyo'],
    ['Montmartre', 48.8867, 2.3431, 'Paris'],
    ['Hoboken', 40.744, -74.0324, /Hoboken|Jersey City/],
    ['Oakland', 37.8044, -122.2708, 'Oakland'],
    ['Sintra', 38.801, -9.3783, 'Sintra'],
  ])('the city for %s', (_where, lat, lng, city) => {
    expect(places.nearestCity({ lat, lng }).name).toMatch(city);
  });

  test('every point has a nearest place, and its city is no nearer', () => {
    fc.assert(
      fc.property(anyPoint, (point) => {
        const km = (place) => distance(point.lng, point.lat, place.lng, place.lat);
        const place = places.nearest(point);
        expect(places.byId(place.id)).toEqual(place);
        expect(km(place)).toBeLessThanOrEqual(km(places.nearestCity(point)) + 0.001);
      }),
      seeded,
    );
  });
});
