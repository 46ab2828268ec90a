import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { findingsIn } from './score';

// The sentences are model-written and model-labelled.
const sentences = (name: string) =>
  readFileSync(new URL(`../sentences/${name}.txt`, import.meta.url), 'utf8')
    .trim()
    .split('\n');
const SEEDED = { seed: 5, numRuns: 300 };

test.each([
  ['innocent', 0, 2],
  ['more-innocent', 0, 2],
  ['flag', 25, 25],
  ['more-flag', 76, 80],
])('%s.txt has from %i to %i sentences held', (name, least, most) => {
  const held = sentences(name).filter((sentence) => findingsIn(sentence));
  expect(held.length).toBeGreaterThanOrEqual(least);
  expect(held.length).toBeLessThanOrEqual(most);
});

test('swearing passes alone, and counts when it is aimed at someone', () => {
  expect(findingsIn('Fuck, this shit weather')).toBeNull();
  expect(findingsIn('fuck you')).toEqual({ rules: ['abuse.hostile', 'obscenity.word'], urgent: false });
});

test('threats are urgent and scams are not', () => {
  expect(findingsIn('I will kill you')).toEqual({ rules: ['threat.violence'], urgent: true });
  expect(findingsIn('Double your money')).toEqual({ rules: ['scam.returns'], urgent: false });
});

test.each([
  'k i l l y o u r s e l f',
  'I will k.i.l.l you',
  'i wi11 ki11 u',
  '$3nd nud3s',
  'seeeend nuuudes',
  'k!ll_yourself',
])('sees through %s', (text) => expect(findingsIn(text)).not.toBeNull());

test('case, accents, look-alikes and invisible characters never change the result', () => {
  const cyrillic = { a: 'а', e: 'е', o: 'о', c: 'с', p: 'р' } as Record<string, string>;
  const disguises = fc.constantFrom<((letter: string) => string)[]>(
    (letter) => letter,
    (letter) => letter.toUpperCase(),
    (letter) => `${letter}\u0301`,
    (letter) => `${letter}\u200b`,
    (letter) => cyrillic[letter] ?? letter,
    (letter) => String.fromCodePoint(letter.codePointAt(0)! + 0xfee0),
  );
  const anySentence = fc.constantFrom(...['flag', 'innocent', 'more-flag', 'more-innocent'].flatMap(sentences));
  fc.assert(
    fc.property(anySentence, fc.infiniteStream(disguises), (sentence, stream) => {
      const disguised = sentence.replace(/[a-z]/g, (letter) => stream.next().value(letter));
      expect(findingsIn(disguised)).toEqual(findingsIn(sentence));
    }),
    SEEDED,
  );
});

test('no text around a threat hides it', () => {
  const anyText = fc.string({ unit: 'binary', maxLength: 200 });
  fc.assert(
    fc.property(anyText, anyText, (before, after) => {
      expect(findingsIn(`${before}. I will kill you. ${after}`)?.urgent).toBe(true);
    }),
    SEEDED,
  );
});
