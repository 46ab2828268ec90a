import { readFileSync } from 'node:fs';

import {
  Horizon,
  MakeTime,
  Observer,
  EquatorFromVector,
  RotateVector,
  Rotation_ECT_EQD,
  Spherical,
  VectorFromSphere,
} from 'astronomy-engine';
import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { SIGNS } from '../../../contract/zodiac';
import { suggestSigns, sunSignOf } from './birth-signs';
import { risingSignAt, skyAt } from './sky';

const births = readFileSync(new URL('births.jsonl', import.meta.url), 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

const LONDON = { lat: 51.50853, lng: -0.12574, timezone: 'Europe/London' };
const CHICAGO = { lat: 41.85003, lng: -87.65005, timezone: 'America/Chicago' };
const APIA = { lat: -13.83333, lng: -171.76666, timezone: 'Pacific/Apia' };
const KIRITIMATI = { lat: 1.87, lng: -157.43, timezone: 'Pacific/Kiritimati' };
const SAO_PAULO = { lat: -23.5475, lng: -46.63611, timezone: 'America/Sao_Paulo' };

const instants = fc.date({ min: new Date('1930-01-01'), max: new Date('2012-12-31'), noInvalidDate: true });

afterEach(() => vi.unstubAllEnvs());

describe('suggested signs', () => {
  test.each(births)('$kind: $birth_date $birth_time in $place.name', ({ birth_date, birth_time, place, signs }) => {
    const birth = { date: birth_date, time: birth_time, place: { ...place, timezone: place.zone } };
    const { check_rising: _, ...suggested } = suggestSigns(birth);
    for (const body of Object.keys(suggested)) expect(suggested[body].toSorted(), body).toEqual(signs[body].toSorted());
    expect(signs.sun).toContain(sunSignOf(birth).sign);
  });

  test('a time with no place gives no rising sign, and the sun of every zone', () => {
    expect(suggestSigns({ date: '2000-03-20', time: '05:00' })).toMatchObject({ rising: [], sun: ['pisces', 'aries'] });
  });

  test('a time that the clocks skipped is read by both the old clock and the new', () => {
    const risingAt = (time) => suggestSigns({ date: '1990-04-01', time, place: CHICAGO }).rising;
    expect(risingAt('02:45')).toEqual([...risingAt('01:45'), ...risingAt('03:45')]);
    expect(risingAt('02:45')).toHaveLength(2);
  });

  test.each([
    ['has no midnight', '2000-10-08', SAO_PAULO, 'libra'],
    ['was dropped from the calendar', '2011-12-30', APIA, 'capricorn'],
  ])('a day that %s still has a sun sign', (_, date, place, sign) => {
    expect(sunSignOf({ date, place })).toEqual({ sign, options: [sign] });
  });

  test('a rising sign from before 1970 is to be checked', () => {
    expect(suggestSigns({ date: '1969-12-31', time: '08:00', place: LONDON }).check_rising).toBe(true);
    expect(suggestSigns({ date: '1970-01-01', time: '08:00', place: LONDON }).check_rising).toBe(false);
    expect(suggestSigns({ date: '1969-12-31', place: LONDON }).check_rising).toBe(false);
  });

  test('leaving out the time or the place never loses the true sign', () => {
    const places = fc.constantFrom(LONDON, CHICAGO, APIA, KIRITIMATI, SAO_PAULO);
    const property = fc.property(instants, places, (instant, place) => {
      const [date, time] = instant.toISOString().slice(0, 16).split('T');
      const exact = suggestSigns({ date, time, place });
      for (const vague of [{ date }, { date, time }, { date, place }].map(suggestSigns)) {
        for (const body of ['sun', 'moon', 'mercury', 'venus', 'mars']) {
          expect(vague[body]).toEqual(expect.arrayContaining(exact[body]));
        }
      }
    });
    fc.assert(property, { seed: 1, numRuns: 100 });
  });

  test('an unknown zone is refused by name of the cause', () => {
    expect(() => sunSignOf({ date: '1990-07-23', place: { ...LONDON, timezone: 'Mars/Olympus' } })).toThrow(/zone/);
  });
});

describe('the sun sign', () => {
  test.each([
    ['05:00', 'pisces'],
    ['10:00', 'aries'],
    [null, 'aries'],
  ])('in London on 20 March 2000 at %s is %s, with both on offer', (time, sign) => {
    expect(sunSignOf({ date: '2000-03-20', time, place: LONDON })).toEqual({ sign, options: ['pisces', 'aries'] });
  });

  test.each(['Etc/GMT+8', 'Asia/Tokyo'])('is the same on a server in %s', (zone) => {
    vi.stubEnv('TZ', zone);
    expect(sunSignOf({ date: '1990-07-23' })).toEqual({ sign: 'leo', options: ['cancer', 'leo'] });
  });
});

describe('the sky', () => {
  test.each([
    ['2024-04-08T18:20Z', 'aries', 'new moon'],
    ['2024-04-15T19:13Z', 'cancer', 'first quarter'],
    ['2025-03-14T06:55Z', 'virgo', 'full moon'],
    ['2025-03-26T00:00Z', 'aquarius', 'waning crescent'],
  ])('at %s has the Moon in %s, %s', (instant, moon_sign, phase) => {
    expect(skyAt(new Date(instant))).toEqual({ moon_sign, phase });
  });

  test('the rising sign straddles the eastern horizon at any latitude', () => {
    const property = fc.property(
      instants,
      fc.integer({ min: -80, max: 80 }),
      fc.integer({ min: -180, max: 180 }),
      (instant, lat, lng) => {
        const time = MakeTime(instant);
        const seenAt = (longitude) => {
          const direction = VectorFromSphere(new Spherical(0, longitude, 1), time);
          const { ra, dec } = EquatorFromVector(RotateVector(Rotation_ECT_EQD(time), direction));
          return Horizon(time, new Observer(lat, lng, 0), ra, dec);
        };
        const start = SIGNS.indexOf(risingSignAt(instant, { lat, lng })) * 30;
        const degrees = Array.from({ length: 31 }, (_, degree) => seenAt(start + degree));
        const crossing = degrees.find(({ altitude }) => altitude * degrees[0].altitude <= 0);
        expect(Math.sin((crossing.azimuth * Math.PI) / 180)).toBeGreaterThan(-0.02);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
