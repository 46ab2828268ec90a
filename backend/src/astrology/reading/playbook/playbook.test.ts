import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { CATEGORIES, INTERESTS } from '../../../../../contract/catalog';
import { DIMENSIONS, MOON_PHASES, SIGNS, VOICES } from '../../../../../contract/zodiac';
import { writePlaybook } from '.';
import { ACTIVITIES } from './passages/activities';
import { COMPANY } from './passages/company';
import { ENDINGS } from './passages/endings';
import { FOLLOW_UPS } from './passages/follow-ups';
import { INTEREST_QUESTIONS } from './passages/interest-questions';
import { NO_INTERESTS, OWN_LEAD_INS, SHARED_LEAD_INS } from './passages/lead-ins';
import { MOON_NUDGES } from './passages/moon-nudges';
import { OPENERS } from './passages/openers';
import { PREPARATIONS } from './passages/preparations';
import { REMEDIES } from './passages/remedies';
import { ROLES, TWIN_ROLES } from './passages/roles';
import { SNAGS } from './passages/snags';
import { TALKING_MOMENTS } from './passages/talking-moments';
import { TIMING } from './passages/timing';

const reader = (name) =>
  fc.record({
    name: fc.constant(name),
    signs: fc.record({ sun: fc.constantFrom(...SIGNS) }),
    interests: fc.uniqueArray(fc.constantFrom(...INTERESTS), { maxLength: 8 }),
  });

const scenes = fc
  .record({
    id: fc.uuid(),
    voice: fc.constantFrom(...VOICES),
    first_meeting: fc.boolean(),
    a: reader('Amara'),
    b: reader('Bao'),
    plan: fc.record({ category: fc.constantFrom(...CATEGORIES), kind: fc.constantFrom('one_to_one', 'group') }),
    scores: fc.record(Object.fromEntries(DIMENSIONS.map((key) => [key, fc.integer({ min: 0, max: 100 })]))),
    sky: fc.record({ moon_sign: fc.constantFrom(...SIGNS), phase: fc.constantFrom(...MOON_PHASES) }),
    daypart: fc.constantFrom(...Object.keys(TIMING)),
    length: fc.constantFrom('short', 'medium', 'long'),
  })
  .map((scene) => withInterests(scene, scene.a.interests, scene.b.interests));

const withInterests = (scene, ofA, ofB) => ({
  ...scene,
  a: { ...scene.a, interests: ofA },
  b: { ...scene.b, interests: ofB },
  sharedInterests: ofA.filter((interest) => ofB.includes(interest)),
});
const at = (scene, category, daypart = scene.daypart) => ({ ...scene, daypart, plan: { ...scene.plan, category } });
const forAnyScene = (check) => fc.assert(fc.property(scenes, check), { seed: 1, numRuns: 200 });
const sentencesOf = (scene) => writePlaybook(scene).flatMap(({ text }) => text.split(/(?<=[.?]”?) /));
const sectionOf = (scene, step) => writePlaybook(scene).find(({ key }) => key === step);
const leaves = (table) => (typeof table === 'string' ? [table] : Object.values(table).flatMap(leaves));

describe('the playbook', () => {
  it('has six sections, and quotes its opener', () => {
    forAnyScene((scene) => {
      const sections = writePlaybook(scene);
      expect(sections.map(({ key }) => key)).toEqual(['before', 'opener', 'talk', 'do', 'watch', 'wrap']);
      expect(sections[1].text).toContain(`“${sections[1].line}”`);
    });
  });

  it('gives an early run and a late dinner no sentence in common, even for one pair on one day', () => {
    forAnyScene((scene) => {
      const dinner = sentencesOf(at(scene, 'food', 'late'));
      expect(sentencesOf(at(scene, 'sport', 'early')).filter((sentence) => dinner.includes(sentence))).toEqual([]);
    });
  });

  it('changes more than half of its sentences with the category', () => {
    forAnyScene((scene) => {
      const [coffee, games] = ['coffee', 'games'].map((category) => sentencesOf(at(scene, category)));
      expect(coffee.filter((sentence) => !games.includes(sentence)).length).toBeGreaterThan(coffee.length / 2);
    });
  });

  it('watches the lowest score', () => {
    forAnyScene((scene) => {
      const { text } = sectionOf({ ...scene, scores: { ...scene.scores, everyday_fit: -1 } }, 'watch');
      expect(SNAGS.everyday_fit.some((snag) => text.startsWith(snag))).toBe(true);
      expect(REMEDIES[scene.plan.category].everyday_fit.some((remedy) => text.endsWith(remedy))).toBe(true);
    });
  });

  it.each([
    ['a shared interest and one reader’s own', ['chess'], ['chess', 'jazz'], ['chess', 'jazz'], ['Bao']],
    ['one interest each when none is shared', ['chess'], ['jazz'], ['chess', 'jazz'], ['Amara', 'Bao']],
    ['two shared interests when all are shared', ['chess', 'jazz'], ['jazz', 'chess'], ['chess', 'jazz'], []],
  ])('asks about %s', (_, ofA, ofB, topics, names) => {
    forAnyScene((scene) => {
      const { text } = sectionOf(withInterests(scene, ofA, ofB), 'talk');
      expect(topics.filter((topic) => INTEREST_QUESTIONS[topic].some((ask) => text.includes(ask)))).toEqual(topics);
      expect(['Amara', 'Bao'].filter((name) => text.includes(name))).toEqual(names);
    });
  });

  it('names both suns and the Moon’s sign, and no other', () => {
    forAnyScene((scene) => {
      const text = sentencesOf(scene).join(' ').toLowerCase();
      const named = SIGNS.filter((sign) => new RegExp(`\\b${sign}\\b`).test(text));
      expect(new Set(named)).toEqual(new Set([scene.a.signs.sun, scene.b.signs.sun, scene.sky.moon_sign]));
    });
  });

  it('tells namesakes apart', () => {
    forAnyScene((scene) => {
      const namesakes = {
        ...scene,
        a: { name: 'Sam', signs: { sun: 'leo' } },
        b: { name: 'Sam', signs: { sun: 'libra' } },
      };
      expect(sectionOf(withInterests(namesakes, ['chess'], ['chess', 'jazz']), 'talk').text).toContain('Sam the Libra');
    });
  });

  it('prints a name exactly as it was typed', () => {
    const name = "$& $' {interest} {name}";
    forAnyScene((scene) => {
      const named = withInterests({ ...scene, a: { ...scene.a, name } }, ['chess'], ['jazz']);
      expect(sectionOf(named, 'talk').text).toContain(name);
    });
  });
});

describe('the passages', () => {
  it('never repeat', () => {
    const all = leaves([
      [ACTIVITIES, OPENERS, PREPARATIONS, REMEDIES, TALKING_MOMENTS, ENDINGS, TIMING, COMPANY, MOON_NUDGES, FOLLOW_UPS],
      [SNAGS, INTEREST_QUESTIONS],
      [ROLES, TWIN_ROLES],
    ]);
    expect(all.filter((passage, index) => all.indexOf(passage) !== index)).toEqual([]);
  });

  it('never tell a reader what to do with someone who may be that reader', () => {
    const order = /\b(ask|let|have|give|get|tell|send|put|make|try|watch|follow|trust|allow|show|thank) \{name\}/i;
    expect(leaves([ROLES, OWN_LEAD_INS]).filter((passage) => order.test(passage))).toEqual([]);
  });

  it.each(CATEGORIES)('come to 155–280 words for %s, whichever are chosen', (category) => {
    const wordsIn = (passage) => passage.split(' ').length;
    const total = (extreme) => {
      const words = (table) => extreme(...leaves(table).map(wordsIn));
      const talk = 2 * (words([SHARED_LEAD_INS, OWN_LEAD_INS]) + words(INTEREST_QUESTIONS));
      const roles = extreme(2 * words(ROLES[category]), words(TWIN_ROLES[category]));
      const opener = OPENERS[category].map(({ line, note }) => `${line} ${note}`);
      return [
        ...[ACTIVITIES, PREPARATIONS, REMEDIES, TALKING_MOMENTS, ENDINGS].map((table) => table[category]),
        ...[opener, TIMING, COMPANY, MOON_NUDGES, SNAGS, FOLLOW_UPS],
      ].reduce((sum, table) => sum + words(table), roles + extreme(talk, words(NO_INTERESTS)));
    };
    expect(total(Math.min)).toBeGreaterThanOrEqual(155);
    expect(total(Math.max)).toBeLessThanOrEqual(280);
  });
});
