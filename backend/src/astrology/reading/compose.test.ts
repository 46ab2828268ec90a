import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { CATEGORIES, INTERESTS } from '../../../../contract/catalog';
import { MOODS, OPTIONAL_BODIES, SIGNS } from '../../../../contract/zodiac';
import { readingInputs, sampleInputs } from '../testing/reading-inputs';
import { ELEMENTS, MODALITIES } from '../signs';
import { composeReading } from './compose';

const SEATS = ['a', 'b'];
const RUNS = { seed: 5, numRuns: 400 };

const forAnyReading = (check) =>
  fc.assert(
    fc.property(readingInputs(), (input) => check(composeReading(input), input)),
    RUNS,
  );
const anyOf = (words) => new RegExp(`\\b(?:${words.join('|')})\\b`, 'giu');
const bodies = (parts) => parts.map(({ text }) => text);
const titled = (sections) => sections.flatMap(({ title, text }) => [title, text]);
const average = (values) => values.reduce((total, value) => total + value, 0) / values.length;

/** What one reader reads from top to bottom, without opening the reasons. */
const pageOf = ({ summary, dimensions, playbook, sides }, seat) => [
  summary,
  ...bodies([...dimensions, ...playbook, ...sides[seat]]),
];

const seenByBoth = ({ headline, summary, dimensions, playbook, data_used }) => [
  headline,
  summary,
  ...dimensions.flatMap(({ text, reasons }) => [text, ...bodies(reasons)]),
  ...titled(playbook),
  ...data_used,
];
const everyLine = (reading) => [...seenByBoth(reading), ...SEATS.flatMap((seat) => titled(reading.sides[seat]))];

const SIGN_NAMES = anyOf(SIGNS);
const signsNamedIn = (lines) => lines.join(' ').toLowerCase().match(SIGN_NAMES) ?? [];

// The same sentence with another name, sign or interest in it is still the same sentence.
const FILLED_IN = anyOf(['Noémie', 'Tariq', ...SIGNS, ...INTERESTS, ...ELEMENTS, ...MODALITIES]);
const segmenter = new Intl.Segmenter('en', { granularity: 'sentence' });
const sentencesOf = (lines) =>
  lines.flatMap((line) => [...segmenter.segment(line)].map(({ segment }) => segment.replace(FILLED_IN, '*').trim()));

function shareSeenBefore(sentences, earlier) {
  const seen = new Set(earlier);
  return sentences.filter((sentence) => seen.has(sentence)).length / sentences.length;
}

describe('any reading', () => {
  test('comes out the same every time', () => {
    forAnyReading((reading, input) => {
      expect(composeReading(structuredClone(input))).toEqual(reading);
    });
  });

  test('keeps its scores at another plan, in another voice', () => {
    const property = fc.property(readingInputs(), readingInputs(), (input, elsewhere) => {
      expect(composeReading({ ...elsewhere, a: input.b, b: input.a }).scores).toEqual(composeReading(input).scores);
    });
    fc.assert(property, RUNS);
  });

  test('gives each reader a full page of 400 to 850 words, in any mood, with no sentence twice', () => {
    const property = fc.property(readingInputs(), fc.constantFrom(undefined, ...MOODS), (input, mood) => {
      const reading = composeReading({ ...input, a: { ...input.a, mood } });
      expect(reading.playbook.length).toBeGreaterThanOrEqual(5);
      for (const seat of SEATS) {
        const page = pageOf(reading, seat);
        const words = page.join(' ').match(/\S+/g).length;
        const sentences = sentencesOf(page);
        expect(reading.sides[seat].length).toBeGreaterThanOrEqual(4);
        expect(words).toBeGreaterThanOrEqual(400);
        expect(words).toBeLessThanOrEqual(850);
        expect(sentences).toEqual([...new Set(sentences)]);
      }
    });
    fc.assert(property, RUNS);
  });

  test('has an opener that can go straight into the chat', () => {
    forAnyReading(({ playbook }) => {
      const { text, line } = playbook.find(({ key }) => key === 'opener');
      expect(line).toMatch(/\w/);
      expect(text).toContain(line);
    });
  });
});

describe('privacy', () => {
  test('an entered sign is named only on its owner’s side', () => {
    forAnyReading((reading, input) => {
      const known = [input.a.signs.sun, input.b.signs.sun, reading.sky.moon_sign];
      expect(known).toEqual(expect.arrayContaining(signsNamedIn(seenByBoth(reading))));
      for (const seat of SEATS) {
        const named = signsNamedIn(titled(reading.sides[seat]));
        expect([...known, ...Object.values(input[seat].signs)]).toEqual(expect.arrayContaining(named));
      }
    });
  });

  test('a mood adds one section to its owner’s side, and changes nothing else', () => {
    const property = fc.property(
      readingInputs(),
      fc.constantFrom(...SEATS),
      fc.constantFrom(...MOODS),
      (input, seat, mood) => {
        const plain = composeReading(input);
        expect(composeReading({ ...input, [seat]: { ...input[seat], mood } })).toEqual({
          ...plain,
          sides: {
            ...plain.sides,
            [seat]: [...plain.sides[seat], { title: expect.any(String), text: expect.any(String) }],
          },
        });
      },
    );
    fc.assert(property, RUNS);
  });

  test('data used lists the kinds of sign that were entered, and no values', () => {
    forAnyReading(({ data_used }, { a, b }) => {
      const listed = OPTIONAL_BODIES.filter((body) =>
        data_used.some((kind) => kind.toLowerCase().includes(`${body} sign`)),
      );
      expect(listed).toEqual(OPTIONAL_BODIES.filter((body) => a.signs[body] ?? b.signs[body]));
      expect(signsNamedIn(data_used)).toEqual([]);
    });
  });
});

describe('tone and variety', () => {
  const inputs = sampleInputs(1500, 9);
  const readings = inputs.map((input) => composeReading(input));
  const linesMatching = (pattern, among = readings) =>
    [...new Set(among.flatMap(everyLine))].filter((line) => line.match(pattern));

  test.each([
    [
      'promises the future',
      anyOf(['(you|you two|you both|this) will', 'destiny', 'destined', 'fated', 'meant to be', 'guarantee\\w*']),
    ],
    ['passes a verdict', anyOf(['soul ?mates?', 'perfect match', 'incompatible', 'doomed', 'toxic'])],
    ['assumes a gender', anyOf(['s?he', 'him', 'his', 'hers?', '(boy|girl)friend'])],
    ['calls itself AI', /\bAI\b/],
    ['shows an empty slot or a raw id', /undefined|NaN|\bnull\b|[{}_]/],
    ['has a straight quote', /['"]/],
    ['has stray spaces', /^\s|\s$|\s\s|\s[.,]/],
  ])('no line %s', (_, pattern) => {
    expect(linesMatching(pattern)).toEqual([]);
  });

  test('the friendly voice stays friendly', () => {
    const romance = anyOf([
      'romanc\\w+',
      'romantic\\w*',
      'flirt\\w*',
      'kiss\\w*',
      'sex\\w?y',
      'sexual',
      'sensual',
      'seduc\\w+',
      'lovers?',
      'in love',
      'first date',
      'date night',
    ]);
    const friendly = readings.filter(
      (_, index) => inputs[index].voice === 'friendly' && inputs[index].plan.category !== 'date',
    );
    expect(linesMatching(romance, friendly)).toEqual([]);
  });

  test('readings draw on over 900 sentences, and two of them have few in common', () => {
    const pages = readings.map((reading) => sentencesOf(pageOf(reading, 'a')));
    expect(new Set(pages.flat()).size).toBeGreaterThan(900);
    expect(average(pages.slice(1).map((page, index) => shareSeenBefore(page, pages[index])))).toBeLessThan(0.08);
  });

  test('the two sides of a reading are their own', () => {
    const shares = readings.map(({ sides }) =>
      shareSeenBefore(sentencesOf(bodies(sides.a)), sentencesOf(bodies(sides.b))),
    );
    expect(average(shares)).toBeLessThan(0.1);
  });

  test('a regular’s fifth reading is mostly new', () => {
    const shares = inputs.slice(0, 100).map(({ a }, member) => {
      const plans = inputs.slice(member * 5, member * 5 + 5);
      const pages = plans.map((input) => sentencesOf(pageOf(composeReading({ ...input, a }), 'a')));
      return shareSeenBefore(pages.pop(), pages.flat());
    });
    expect(average(shares)).toBeLessThan(0.3);
  });

  test('in a series, a pair’s next reading of the very same plan is nearly all new', () => {
    const shares = inputs.slice(0, 200).map((input) => {
      const [first, next] = [0, 1].map((earlier) =>
        sentencesOf(pageOf(composeReading({ ...input, id: `r${earlier}`, series: { id: input.id, earlier } }), 'a')),
      );
      return shareSeenBefore(next, first);
    });
    expect(average(shares)).toBeLessThan(0.08);
  });

  test('another category rewrites much of the playbook', () => {
    const shares = inputs.slice(0, 200).map((input, index) => {
      const category = CATEGORIES.find((other) => other !== input.plan.category && other !== 'date');
      const { playbook } = composeReading({ ...input, plan: { ...input.plan, category } });
      return shareSeenBefore(sentencesOf(bodies(playbook)), sentencesOf(bodies(readings[index].playbook)));
    });
    expect(average(shares)).toBeLessThan(0.6);
  });
});
