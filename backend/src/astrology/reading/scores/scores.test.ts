import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { DIMENSIONS, OPTIONAL_BODIES, SIGNS } from '../../../../../contract/zodiac';
import { ASPECTS, ELEMENTS, MODALITIES } from '../../signs';
import { readingInputs, sampleInputs } from '../../testing/reading-inputs';
import { bandOf } from '../scene';
import { scorePair } from '.';
import { CONTACT_REASONS } from './passages/entered-signs';

const forAnyPair = (check) => fc.assert(fc.property(readingInputs(), check), { seed: 7, numRuns: 300 });
const reader = (signs, more = {}) => ({
  name: 'Ada',
  signs,
  interests: ['film', 'jazz', 'tea'],
  intent: 'open',
  ...more,
});
const sum = (values) => values.reduce((total, value) => total + value, 0);
const average = (values) => sum(values) / values.length;
const percentile = (values, rank) => values.toSorted((x, y) => x - y)[Math.floor((values.length * rank) / 100)];
const middleRange = (values) => percentile(values, 95) - percentile(values, 5);

function standardised(values) {
  const centre = average(values);
  const deviation = Math.sqrt(average(values.map((value) => (value - centre) ** 2)));
  return values.map((value) => (value - centre) / deviation);
}

describe('any pair', () => {
  test('scores 50 plus its reasons, within 0 to 100, and overall is the rounded mean', () => {
    forAnyPair(({ a, b }) => {
      const { scores, overall, dimensions } = scorePair(a, b);
      expect(dimensions.map(({ key }) => key)).toEqual(DIMENSIONS);
      for (const { key, reasons } of dimensions) {
        const points = reasons.map((reason) => reason.points);
        expect(points.length).toBeGreaterThanOrEqual(2);
        expect(points.filter((value) => value === 0 || !Number.isInteger(value))).toEqual([]);
        expect(scores[key]).toBe(Math.max(0, Math.min(100, 50 + sum(points))));
      }
      expect(overall).toBe(Math.round(average(Object.values(scores))));
    });
  });

  test('scores the same in either order, under any names and in any mood', () => {
    forAnyPair(({ a, b }) => {
      expect(scorePair({ ...b, name: 'Ada', mood: 'tired' }, a).scores).toEqual(scorePair(a, b).scores);
    });
  });
});

describe('entered signs', () => {
  test('are never given away by a sign, element, modality or aspect in their reasons', () => {
    const giveaway = new RegExp(
      `\\b(${[...SIGNS, ...ELEMENTS, ...MODALITIES, ...ASPECTS, 'opposite', 'same sign'].join('|')})`,
      'i',
    );
    const sentences = Object.values(CONTACT_REASONS)
      .flatMap(Object.values)
      .flatMap(({ mutual, oneWay = {} }) => [
        ...Object.values(mutual),
        ...Object.values(oneWay).map((word) => word('Ada', 'Bo')),
      ]);
    expect(sentences.filter((text) => giveaway.test(text))).toEqual([]);
  });

  test('give one reason when both directions agree, and say whose is whose when they differ', () => {
    const moonReasons = (moon) => {
      const { dimensions } = scorePair(reader({ sun: 'leo', moon: 'virgo' }), reader({ sun: 'virgo', moon }));
      return dimensions.find(({ key }) => key === 'everyday_fit').reasons.filter(({ text }) => text.includes('Moon'));
    };
    expect(moonReasons('aries')).toEqual([{ text: expect.stringContaining('each person’s Moon'), points: 26 }]);
    expect(moonReasons('taurus')).toEqual([
      { text: expect.stringContaining('Ada the Leo’s Moon'), points: 13 },
      { text: expect.stringContaining('Ada the Virgo’s Moon'), points: -8 },
    ]);
  });

  test.each(OPTIONAL_BODIES)(
    'a %s gets the same words and points as two other signs at least, against a Sun',
    (body) => {
      for (const sun of SIGNS) {
        const results = SIGNS.map((sign) =>
          JSON.stringify(scorePair(reader({ sun: 'leo', [body]: sign }), reader({ sun }))),
        );
        for (const result of results)
          expect(results.filter((other) => other === result).length).toBeGreaterThanOrEqual(3);
      }
    },
  );

  test.each([
    ['moon', ['emotional_rhythm', 'everyday_fit']],
    ['rising', ['attraction']],
    ['mercury', ['communication']],
    ['venus', ['intimacy']],
    ['mars', ['initiative_pace']],
  ])('one person’s %s counts against the other’s Sun in %s', (body, keys) => {
    const { dimensions } = scorePair(reader({ sun: 'leo', [body]: 'pisces' }), reader({ sun: 'virgo' }));
    expect(dimensions.filter(({ sun_only }) => !sun_only).map(({ key }) => key)).toEqual(keys);
  });

  test.each([
    ['moon', 'emotional_rhythm'],
    ['rising', 'attraction'],
    ['mercury', 'communication'],
    ['venus', 'intimacy'],
    ['mars', 'initiative_pace'],
  ])('another %s usually moves %s', (body, key) => {
    const moved = sampleInputs(300, 3, 'all').filter(({ a, b }, index) => {
      const others = SIGNS.filter((sign) => sign !== a.signs[body]);
      const changed = { ...a, signs: { ...a.signs, [body]: others[index % others.length] } };
      return scorePair(changed, b).scores[key] !== scorePair(a, b).scores[key];
    });
    expect(moved.length).toBeGreaterThan(225);
  });
});

describe('tension', () => {
  const withAries = (sun) => scorePair(reader({ sun: 'aries' }), reader({ sun })).scores;
  const [square, trine, quincunx, opposite] = ['cancer', 'leo', 'virgo', 'libra'].map(withAries);

  test('opposites pull hardest', () => {
    expect(opposite.attraction).toBe(Math.max(...SIGNS.map((sun) => withAries(sun).attraction)));
  });

  test('squares are out of step, but raise growth, as quincunxes do', () => {
    expect(Math.max(square.emotional_rhythm, square.everyday_fit)).toBeLessThan(
      Math.min(trine.emotional_rhythm, trine.everyday_fit),
    );
    expect(Math.min(square.growth, quincunx.growth)).toBeGreaterThan(trine.growth);
  });

  test('any contact talks better than none, and two starters clash', () => {
    expect(square.communication).toBeGreaterThan(quincunx.communication);
    expect(square.initiative_pace).toBeLessThan(50);
  });

  test('friends-only with dating-only costs openness and pace, and nothing else', () => {
    const withIntent = (intent) =>
      scorePair(reader({ sun: 'leo' }, { intent: 'friends' }), reader({ sun: 'virgo' }, { intent })).scores;
    const lowered = DIMENSIONS.filter((key) => withIntent('dating')[key] < withIntent('both')[key]);
    expect(lowered).toEqual(['intimacy', 'initiative_pace']);
  });
});

describe.each(['none', 'some', 'all'])('across many pairs with %s of the optional signs', (entered) => {
  const pairs = sampleInputs(3000, 11, entered).map(({ a, b }) => ({
    suns: [a.signs.sun, b.signs.sun],
    ...scorePair(a, b),
  }));
  const column = (key) => pairs.map(({ scores }) => scores[key]);

  test('the overall score is warm in the middle and still spreads out', () => {
    const overall = pairs.map((pair) => pair.overall);
    expect(percentile(overall, 50)).toBeGreaterThanOrEqual(62);
    expect(percentile(overall, 50)).toBeLessThanOrEqual(72);
    expect(middleRange(overall)).toBeGreaterThanOrEqual(18);
  });

  test.each(DIMENSIONS)('%s spreads over all three bands', (key) => {
    expect(middleRange(column(key))).toBeGreaterThanOrEqual(32);
    for (const band of ['low', 'middle', 'high']) {
      expect(column(key).filter((score) => bandOf(score) === band).length / pairs.length, band).toBeGreaterThan(0.15);
    }
  });

  test('no two dimensions move as one', () => {
    const columns = DIMENSIONS.map((key) => standardised(column(key)));
    for (const [index, one] of columns.entries()) {
      for (const other of columns.slice(index + 1)) {
        expect(Math.abs(average(one.map((value, row) => value * other[row])))).toBeLessThan(0.65);
      }
    }
  });

  test('no sun sign is favoured', () => {
    const bySun = SIGNS.map((sun) =>
      average(pairs.filter(({ suns }) => suns.includes(sun)).map(({ overall }) => overall)),
    );
    expect(Math.max(...bySun) - Math.min(...bySun)).toBeLessThan(2);
  });
});
