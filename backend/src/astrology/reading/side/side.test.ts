import { readdirSync } from 'node:fs';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { INTENTS, labelOf } from '../../../../../contract/catalog';
import { DIMENSIONS, MOODS, OPTIONAL_BODIES, SIGNS, VOICES } from '../../../../../contract/zodiac';
import { writeMoodSection, writeSide } from '.';

const sign = fc.constantFrom(...SIGNS);
const mood = fc.constantFrom(...MOODS);
const reader = fc.record({
  name: fc.constant('Ada'),
  interests: fc.constant([]),
  intent: fc.constantFrom(...INTENTS),
  signs: fc.record(Object.fromEntries(['sun', ...OPTIONAL_BODIES].map((body) => [body, sign])), {
    requiredKeys: ['sun'],
  }),
});
const scenes = fc.record({
  id: fc.uuid(),
  voice: fc.constantFrom(...VOICES),
  first_meeting: fc.boolean(),
  a: reader,
  b: reader,
  plan: fc.record({ kind: fc.constantFrom('one_to_one', 'group') }),
  scores: fc.record(Object.fromEntries(DIMENSIONS.map((key) => [key, fc.integer({ min: 0, max: 100 })]))),
});

const always = (...property) => fc.assert(fc.property(...property), { seed: 7, numRuns: 2000 });
const textOf = (sections) => sections.map((section) => section.text).join(' ');
const sentencesOf = (sections) => textOf(sections).split(/(?<=[.?]) (?=[A-Z“])/);
const wordsIn = (sections) => textOf(sections).split(' ').length;
const leavesOf = (value) => (typeof value === 'string' ? [value] : Object.values(value).flatMap(leavesOf));

describe('Your Side', () => {
  it('has four sections of 100 to 190 words in all, with every slot filled', () => {
    always(scenes, (scene) => {
      const side = writeSide(scene, 'a');
      expect(side).toHaveLength(4);
      expect(wordsIn(side)).toBeGreaterThanOrEqual(100);
      expect(wordsIn(side)).toBeLessThanOrEqual(190);
      expect(textOf(side)).not.toMatch(/[{}_]/);
    });
  });

  it('adds a mood as a last section of 25 to 45 words and leaves the rest alone', () => {
    always(scenes, mood, (scene, mood) => {
      const section = writeMoodSection(scene, 'a', mood);
      expect(writeSide({ ...scene, a: { ...scene.a, mood } }, 'a')).toEqual([...writeSide(scene, 'a'), section]);
      expect(wordsIn([section])).toBeGreaterThanOrEqual(25);
      expect(wordsIn([section])).toBeLessThanOrEqual(45);
      expect(section.text).toContain(labelOf(scene.a.signs.moon ?? scene.a.signs.sun));
    });
  });

  it('gives the two readers no sentence in common, even when they are alike in everything', () => {
    always(scenes, mood, fc.boolean(), (scene, mood, areAlike) => {
      const pair = { ...scene, a: { ...scene.a, mood }, b: { ...(areAlike ? scene.a : scene.b), mood } };
      const theirs = sentencesOf(writeSide(pair, 'b'));
      expect(sentencesOf(writeSide(pair, 'a')).filter((sentence) => theirs.includes(sentence))).toEqual([]);
    });
  });

  it("depends on nothing of the other's but their sun sign", () => {
    always(scenes, reader, mood, (scene, other, mood) => {
      const b = { ...other, mood, signs: { ...other.signs, sun: scene.b.signs.sun } };
      expect(writeSide({ ...scene, b }, 'a')).toEqual(writeSide(scene, 'a'));
    });
  });

  it("names only the two suns and the reader's own signs, always with one that they entered", () => {
    always(scenes, (scene) => {
      const text = textOf(writeSide(scene, 'a'));
      const named = SIGNS.filter((sign) => text.includes(labelOf(sign)));
      expect(named).toContain(scene.a.signs.sun);
      expect([...Object.values(scene.a.signs), scene.b.signs.sun]).toEqual(expect.arrayContaining(named));
      expect(/\b(Moon|rising|Mercury|Venus|Mars)\b/.test(text)).toBe(Object.keys(scene.a.signs).length > 1);
    });
  });

  it('always speaks of an entered Moon, and never of the lowest score', () => {
    always(scenes, sign, (scene, moon) => {
      const text = textOf(writeSide({ ...scene, a: { ...scene.a, signs: { ...scene.a.signs, moon } } }, 'a'));
      expect(text).toMatch(new RegExp(`${labelOf(moon)} Moon|Moon (is at home )?in ${labelOf(moon)}`));
      expect(text).not.toMatch(/lowest|last place/);
    });
  });

  it('keeps romance out of the friendly voice', () => {
    always(scenes, (scene) => {
      expect(textOf(writeSide({ ...scene, voice: 'friendly' }, 'a'))).not.toMatch(/attraction|intimacy|roman|flirt/i);
    });
  });

  it('holds no passage twice', async () => {
    const files = readdirSync(new URL('passages', import.meta.url));
    const passages = leavesOf(await Promise.all(files.map((file) => import(`./passages/${file.slice(0, -3)}.ts`))));
    expect(passages.length).toBeGreaterThan(700);
    expect(passages.filter((passage, index) => passages.indexOf(passage) !== index)).toEqual([]);
  });
});
