import { spawnSync } from 'node:child_process';

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { composeReading } from '../src/astrology/reading/compose';
import { readingInputs, sampleInputs } from '../src/astrology/testing/reading-inputs';
import { parseTeaLine } from './tea-input';

const [first, second] = sampleInputs(2, 1);
const tea = (input) => spawnSync('npm', ['run', '-s', 'tea'], { input, encoding: 'utf8' });
const answerTo = (input) => `${JSON.stringify(composeReading(input))}\n`;
const parseWith = (changes) => parseTeaLine(JSON.stringify({ ...first, ...changes }), 4);

describe('npm run tea', () => {
  test('answers each line with the server’s reading, even from a file saved on Windows', () => {
    const { status, stdout } = tea(`\uFEFF${JSON.stringify(first)}\r\n\r\n${JSON.stringify(second)}`);
    expect({ status, stdout }).toEqual({ status: 0, stdout: answerTo(first) + answerTo(second) });
  });

  test('stops at a bad line, names it, and keeps the readings before it', () => {
    const { status, stdout, stderr } = tea(`${JSON.stringify(first)}\n\n{"id":\n${JSON.stringify(second)}\n`);
    expect({ status, stdout }).toEqual({ status: 1, stdout: answerTo(first) });
    expect(stderr).toContain('Line 3 is not JSON');
  });
});

describe('a line', () => {
  test('that is valid comes through unchanged', () => {
    const property = fc.property(readingInputs(), (input) => {
      expect(parseTeaLine(JSON.stringify(input), 1)).toEqual(input);
    });
    fc.assert(property, { seed: 2 });
  });

  test('may have capitals, spaces, repeats and nulls', () => {
    const a = {
      name: ' Ada ',
      signs: { sun: 'Leo ', moon: null },
      interests: ['Film', 'film'],
      intent: 'OPEN',
      mood: null,
    };
    expect(parseWith({ a }).a).toEqual({ name: 'Ada', signs: { sun: 'leo' }, interests: ['film'], intent: 'open' });
  });

  test.each([
    [{ a: { ...first.a, signs: { sun: 'ophiuchus' } } }, /A sign must be one of: aries.*a\.signs\.sun/s],
    [{ b: { ...first.b, signs: { sun: 'leo', mon: 'leo' } } }, /"mon".*b\.signs/s],
    [{ b: { ...first.b, interests: ['film', 'flim'] } }, /b\.interests\[1\]/],
    [{ plan: { ...first.plan, timezone: 'Lisbon' } }, /IANA.*plan\.timezone/s],
    [{ plan: { ...first.plan, ends_at: first.plan.starts_at } }, /after the start/],
    [{ plan: { ...first.plan, kind: 'community' } }, /one_to_one, group/],
  ])('with a wrong field names the line and the field (%#)', (changes, message) => {
    expect(() => parseWith(changes)).toThrow(/^Line 4 /);
    expect(() => parseWith(changes)).toThrow(message);
  });
});
