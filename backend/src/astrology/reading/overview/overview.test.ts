import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { DIMENSIONS, SIGNS, VOICES } from '../../../../../contract/zodiac';
import { withNames } from '../names';
import type { Scene } from '../scene';
import { sceneOf } from '../set-scene';
import { writeDimensionText, writeOverview } from '.';
import { pickAfter } from './echoes';
import { DIMENSION_PASSAGES } from './passages/dimensions';
import { HEADLINES } from './passages/headlines';
import { LESSONS } from './passages/lessons';
import { PORTRAITS } from './passages/portraits';
import { FRICTIONS, QUIBBLES, STRENGTHS } from './passages/summaries';

const scoresOf = (score: (index: number) => number) =>
  Object.fromEntries(DIMENSIONS.map((key, index) => [key, score(index)])) as Scene['scores'];
const reader = (name: string, sun: Scene['a']['signs']['sun']): Scene['a'] => ({
  name,
  signs: { sun },
  interests: [],
  intent: 'open',
});
const leoAndVirgo = sceneOf({
  id: 'r1',
  voice: 'friendly',
  first_meeting: true,
  a: reader('Amara', 'leo'),
  b: reader('Bao', 'virgo'),
  plan: {
    category: 'coffee',
    kind: 'one_to_one',
    starts_at: '2027-03-02T09:00:00Z',
    ends_at: '2027-03-02T10:00:00Z',
    timezone: 'Europe/Lisbon',
  },
});

const sun = fc.constantFrom(...SIGNS);
const scenes = fc
  .tuple(fc.uuid(), fc.constantFrom(...VOICES), sun, sun, fc.uniqueArray(fc.nat(100), { minLength: 7, maxLength: 7 }))
  .map(([id, voice, one, other, scores]) => ({
    ...leoAndVirgo,
    id,
    voice,
    a: reader('Amara', one),
    b: reader('Bao', other),
    scores: scoresOf((index) => scores[index]),
  }));
const forAnyScene = (check: (scene: Scene) => void) => fc.assert(fc.property(scenes, check), { seed: 7, numRuns: 500 });

const everyText = (scene: Scene) => [
  ...Object.values(writeOverview(scene)),
  ...DIMENSIONS.map((key) => writeDimensionText(scene, key)),
];
const passagesIn = (data: object): string[] =>
  Object.values(data).flatMap((item) => (typeof item === 'string' ? item : passagesIn(item)));
const sentencesOf = (text: string) => text.split(/(?<=[.?]”?) /);

describe('the overview', () => {
  it('names the highest score as the strength and the lowest as the friction', () => {
    forAnyScene((scene) => {
      const friendly = scene.voice === 'friendly';
      const labels = [
        friendly ? 'spark' : 'attraction',
        'emotional rhythm',
        'communication',
        friendly ? 'openness' : 'intimacy',
        'growth',
        'everyday fit',
        'pace',
      ];
      const scores = DIMENSIONS.map((key) => scene.scores[key]);
      const [, strength, friction] = sentencesOf(writeOverview(scene).summary.toLowerCase());
      expect(strength).toContain(labels[scores.indexOf(Math.max(...scores))]);
      expect(friction).toContain(labels[scores.indexOf(Math.min(...scores))]);
    });
  });

  it('only quibbles when even the lowest score is good', () => {
    const friction = (growth: number) =>
      sentencesOf(writeOverview({ ...leoAndVirgo, scores: { ...scoresOf(() => 90), growth } }).summary)[2];
    expect(FRICTIONS.growth).toContain(friction(54));
    expect(QUIBBLES.growth).toContain(friction(55));
  });

  it('follows a sentence on the suns with one on the band of the score', () => {
    const text = (score: number) =>
      sentencesOf(writeDimensionText({ ...leoAndVirgo, scores: scoresOf(() => score) }, 'growth'));
    const { styles, outlooks } = DIMENSION_PASSAGES.growth;
    expect([...styles.semisextile, withNames(LESSONS['leo-virgo'][0], leoAndVirgo)]).toContain(text(20)[0]);
    expect(outlooks.low).toContain(text(20)[1]);
    expect(outlooks.middle).toContain(text(60)[1]);
    expect(outlooks.high).toContain(text(90)[1]);
  });

  it('reads the same whoever is first', () => {
    forAnyScene((scene) => {
      expect(everyText({ ...scene, a: scene.b, b: scene.a })).toEqual(everyText(scene));
    });
  });

  it('names no sign but the two suns, and keeps romance out of the friendly voice', () => {
    forAnyScene((scene) => {
      const text = everyText(scene).join(' ').toLowerCase();
      const strangers = SIGNS.filter((sign) => sign !== scene.a.signs.sun && sign !== scene.b.signs.sun);
      expect(strangers.filter((sign) => text.includes(sign))).toEqual([]);
      if (scene.voice === 'friendly') expect(text).not.toMatch(/romanc|romantic|flirt|attraction|intima|chemistry/);
    });
  });
});

describe('a following sentence', () => {
  it('avoids the opening and the long words of the one before', () => {
    const passages = ['You amble along.', 'A crowd helps.', 'It clicks.'];
    const chosen = ['r1', 'r2', 'r3', 'r4', 'r5'].map((id) =>
      pickAfter('You like a crowd.', { id }, passages, 'outlook'),
    );
    expect(new Set(chosen)).toEqual(new Set(['It clicks.']));
  });

  it('is still found when every choice echoes', () => {
    expect(pickAfter('You like a crowd.', { id: 'r1' }, ['You amble along.'], 'outlook')).toBe('You amble along.');
  });
});

describe('names', () => {
  it('go to the reader whose sun fits the slot', () => {
    expect(withNames('{earth}, {fire}, {mutable}, {fixed}, {virgo}', leoAndVirgo)).toBe('Bao, Amara, Bao, Amara, Bao');
  });

  it('stay exactly as typed', () => {
    const scene = { ...leoAndVirgo, a: reader('{earth} $&', 'leo') };
    expect(withNames('{fire} and {earth}', scene)).toBe('{earth} $& and Bao');
  });

  it('gain a sign when the two are namesakes', () => {
    const scene = { ...leoAndVirgo, b: reader('Amara', 'virgo') };
    expect(withNames('{fire} and {earth}', scene)).toBe('Amara the Leo and Amara the Virgo');
  });
});

describe('the passages', () => {
  const topics = Object.values(DIMENSION_PASSAGES);
  const allStyles = [...topics.map((topic) => topic.styles), LESSONS];

  it('are all different', () => {
    const all = passagesIn([DIMENSION_PASSAGES, HEADLINES, LESSONS, PORTRAITS, STRENGTHS, FRICTIONS, QUIBBLES]);
    expect(all.filter((passage, index) => all.indexOf(passage) !== index)).toEqual([]);
  });

  it('have a slot for both of the pair or for neither', () => {
    for (const [pairing, styles] of allStyles.flatMap((table) => Object.entries(table))) {
      for (const style of styles.filter((passage) => passage.includes('{'))) {
        expect([...new Set(style.match(/(?<=\{)\w+/g))].sort(), style).toEqual(pairing.split('-').sort());
      }
    }
  });

  it.each([
    ['headlines', HEADLINES, 3, 7],
    ['styles', allStyles, 10, 18],
    ['outlooks', topics.map((topic) => topic.outlooks), 10, 17],
    ['portraits', PORTRAITS, 10, 18],
    ['strengths and frictions', [STRENGTHS, FRICTIONS, QUIBBLES], 11, 17],
  ])('keep %s to their length', (_, data, fewest, most) => {
    const misfits = passagesIn(data).filter(
      (passage) => passage.split(' ').length < fewest || passage.split(' ').length > most,
    );
    expect(misfits).toEqual([]);
  });
});
