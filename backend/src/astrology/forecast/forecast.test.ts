import fc from 'fast-check';
import { expect, test } from 'vitest';

import { labelOf } from '../../../../contract/catalog';
import { SIGNS } from '../../../../contract/zodiac';
import { skyOfDay, writeForecast, writePairForecast } from '.';
import { MOON_HOUSES } from './passages/houses';
import { DAILY_NUDGES } from './passages/nudges';
import { PAIR_MOONS, PAIR_NUDGES, PAIR_WEATHER } from './passages/pairs';
import { PHASE_NOTES } from './passages/phases';
import { TRANSIT_NOTES } from './passages/transits';

const sign = fc.constantFrom(...SIGNS);
const chart = fc.record({ sun: sign, moon: sign, mercury: sign, venus: sign, mars: sign }, { requiredKeys: ['sun'] });
const dates = Array.from({ length: 400 }, (_, day) => new Date(Date.UTC(2027, 0, day + 1)).toISOString().slice(0, 10));
const skies = dates.map((date) => skyOfDay(date, 'Europe/Lisbon'));
const start = fc.nat(dates.length - 31);
const sentences = (table) => (typeof table === 'string' ? [table] : Object.values(table).flatMap(sentences));

test.each([
  ['a member', [MOON_HOUSES, [PHASE_NOTES, TRANSIT_NOTES], DAILY_NUDGES]],
  ['a pair', [PAIR_MOONS, PAIR_WEATHER, PAIR_NUDGES]],
])('every forecast that %s could get has 30 to 60 words', (_, parts) => {
  const counts = parts.map((part) =>
    sentences(part).map((sentence) => sentence.replace('{yours}', 'your Leo Sun').split(' ').length),
  );
  const total = (pick) => counts.reduce((sum, part) => sum + pick(...part), 0);
  expect(total(Math.min)).toBeGreaterThanOrEqual(30);
  expect(total(Math.max)).toBeLessThanOrEqual(60);
});

test('none repeats within 30 days, even for a member who changes their signs daily', () => {
  const charts = fc.array(chart, { minLength: 1, maxLength: 5 });
  fc.assert(
    fc.property(charts, fc.uuid(), start, (own, seed, first) => {
      const month = skies.slice(first, first + 31).map((sky, day) => writeForecast(own[day % own.length], seed, sky));
      expect(new Set(month).size).toBe(31);
      for (const [day, text] of month.entries()) {
        expect(text).toContain(labelOf(skies[first + day].moon_sign));
        expect(text).not.toMatch(/[{}]|undefined|\ba [AEIOU]/);
      }
    }),
    { seed: 6 },
  );
});

test('it follows the real sky: the eclipse of 2 August 2027 is a new moon in Leo', () => {
  const sky = skyOfDay('2027-08-02', 'Europe/Madrid');
  expect(sky).toMatchObject({ moon_sign: 'leo', phase: 'new moon' });
  expect(writeForecast({ sun: 'leo' }, 'seed', sky)).toMatch(/your own|monthly visit/);
  expect(writeForecast({ sun: 'aquarius' }, 'seed', sky)).toMatch(/across from|opposite sign|favours twos/);
});

test('a sign other than the Sun is named only once it is entered', () => {
  const week = (own) => skies.slice(0, 7).map((sky) => writeForecast(own, 'seed', sky));
  expect(week({ sun: 'leo' }).join()).not.toMatch(/your \w+ (Moon|Mercury|Venus|Mars)/);
  expect(week({ sun: 'leo', moon: 'pisces', venus: 'virgo' }).join()).toMatch(/your Pisces Moon/);
});

test('a pair gets the same text in either order, and no repeat within 30 days', () => {
  fc.assert(
    fc.property(sign, sign, fc.uuid(), start, (one, other, seed, first) => {
      const month = dates.slice(first, first + 31).map((date) => writePairForecast([one, other], seed, date));
      expect(new Set(month).size).toBe(31);
      expect(writePairForecast([other, one], seed, dates[first])).toBe(month[0]);
    }),
    { seed: 6, numRuns: 20 },
  );
});
