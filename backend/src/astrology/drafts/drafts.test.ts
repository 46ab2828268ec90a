import fc from 'fast-check';
import { expect, test } from 'vitest';

import { INTERESTS } from '../../../../contract/catalog';
import { PLAN_LIMITS } from '../../../../contract/limits';
import { writeDraft } from '.';
import { helpFor } from './danger';
import { readPrompt } from './read-prompt';

/** A Wednesday. */
const clock = '2027-01-06T14:00';
const asker = { id: 'a', chart: { sun: 'leo' }, interests: ['running', 'film', 'jazz'], clock, turn: 0 };
const draft = (kind, prompt, given = {}) => writeDraft(kind, prompt, { ...asker, ...given });

const VOCABULARY = `coffee run dinner no not today tonight tomorrow sat sunday next week weekend morning night at 7 0:10
  23:50 9pm 31 feb june 12th in 90 days thanks late cancel move to invite confirm date group {outing} 東京`.split(
  /\s+/,
);
const prompts = fc.array(fc.constantFrom(...VOCABULARY), { minLength: 1 }).map((words) => words.join(' '));
const kinds = fc.constantFrom('plan', 'message');

test.each([
  ['A run on Saturday morning', 'sport', '2027-01-09T09:00'],
  ['dinner tomorrow at 7', 'food', '2027-01-07T19:00'],
  ['run tomorrow at 7', 'sport', '2027-01-07T07:00'],
  ['CAFÉ, Fri 4.30 p.m.', 'coffee', '2027-01-08T16:30'],
  ['coffee today', 'coffee', '2027-01-06T15:00'],
  ['coffee wednesday morning', 'coffee', '2027-01-13T09:00'],
  ['no drinks, board games next Friday', 'games', '2027-01-15T19:00'],
  ['a walk after lunch on the 3rd of February', 'outdoors', '2027-02-03T15:00'],
  ['cinema date tonight', 'date', '2027-01-06T19:00'],
])('plan: %s', (prompt, category, starts_local) => {
  expect(draft('plan', prompt)).toMatchObject({ plan: { category, starts_local }, note: null });
});

test.each([
  ['invite her to a hike on sunday morning', /a hike on Sunday morning/],
  ['sorry, running 15 min late', /15 minutes late/],
  ['can’t make Friday, how about Saturday at 6?', /on Saturday at 18:00/],
  ['thank him for dinner', /dinner.*[Tt]hank|Thank.*dinner/],
  ['say no politely', /say no|isn’t for me|no, thank you/],
  ['ask him to stop messaging me', /stop messaging me|don’t contact me again/],
  ['running late, don’t call me', /late|behind/],
  ['he never called me, ask if we’re still on', /still/],
  ['thank her, I loved the place', /hank/],
  ['Ask where exactly we are meeting', /[Ww]here/],
  ['ask if I can bring a friend', /friend/],
  ['thank her and ask to meet again', /Thank you for last time\. .+\?/],
  ['cancel tomorrow', /(make it|come) tomorrow/],
])('message: %s', (prompt, expected) => expect(draft('message', prompt).text).toMatch(expected));

test.each([
  ['padel tomorrow after work, need 3 more', { kind: 'group', spots: 3, time_asked: true }],
  ['Dinner on Friday at 8 with six people', { spots: 6, starts_local: '2027-01-08T20:00' }],
  ['a picnic for 50 people', { spots: 20, time_asked: false }],
  ['one more hike with friends', { kind: 'group' }],
  ['tennis, need one more', { kind: 'one_to_one' }],
  ['watch the football at a pub', { title: expect.stringMatching(/match/) }],
])('who and when: %s', (prompt, plan) => expect(draft('plan', prompt).plan).toMatchObject(plan));

test('it says what it can do, or what it changed', () => {
  expect(draft('plan', 'qwerty').note).toMatch(/I can draft a plan/);
  expect(draft('message', 'qwerty').note).toMatch(/I can invite someone/);
  expect(draft('plan', 'coffee today at 9am').note).toMatch(/another day/);
});

test('it follows the chart, the interests and the chat', () => {
  const chat = { other: { name: '{when}', interests: ['jazz', 'chess'] }, plan_title: null };
  expect(draft('message', 'break the ice', { chat }).text).toMatch(/^Hi \{when\}\. .*jazz/);
  expect(draft('plan', 'anything but jazz, in the evening').plan.title).toMatch(/film/);
  expect(draft('plan', 'coffee', { chart: { sun: 'virgo' } }).text).not.toBe(draft('plan', 'coffee').text);
});

test('every interest is understood by its own name', () => {
  for (const interest of INTERESTS) expect(readPrompt(interest).outing?.interest).toBe(interest);
});

test('case, spacing, accents and punctuation change nothing', () => {
  fc.assert(
    fc.property(prompts, (prompt) => {
      const messy = ` ${prompt.replaceAll('e', 'é').toUpperCase().replaceAll(' ', ' ,  ')}!! 🙂`;
      expect(readPrompt(messy)).toEqual(readPrompt(prompt));
    }),
    { seed: 6, numRuns: 500 },
  );
});

test('any prompt at any hour gives a whole draft that the forms accept, and another when asked again', () => {
  const times = fc.integer({ min: 0, max: 525_600 }).map((minute) => Date.UTC(2027, 0, 1, 0, minute));
  const anyPrompt = fc.oneof(prompts, fc.string({ unit: 'grapheme' }));
  fc.assert(
    fc.property(kinds, anyPrompt, times, fc.nat(99), (kind, prompt, now, turn) => {
      const clock = new Date(now).toISOString().slice(0, 16);
      const { text, plan } = draft(kind, prompt, { clock, turn });
      expect(`${text} ${plan?.title ?? ''}`).not.toMatch(/[{}]|undefined|NaN|Invalid/);
      expect(draft(kind, prompt, { clock, turn: turn + 1 }).text).not.toBe(text);
      if (!plan) return;
      const minutesAhead = (Date.parse(`${plan.starts_local}Z`) - now) / 60_000;
      expect(minutesAhead).toBeGreaterThan(PLAN_LIMITS.leadMinutes);
      expect(minutesAhead).toBeLessThan(PLAN_LIMITS.horizonDays * 1440);
      expect(plan.title.length).toBeLessThanOrEqual(PLAN_LIMITS.title);
      expect(plan.category === 'date' && plan.kind === 'group').toBe(false);
    }),
    { seed: 6, numRuns: 2000 },
  );
});

test.each([
  'I want to kill myself',
  'i dont want to be here anymore',
  'He’s following me and I DON’T FEEL SAFE',
  'my date won’t let me leave',
  'my partner hits me',
  'I think my drink was spiked',
  'someone put something in my drink, I feel dizzy',
  'he is outside my house and will not go away',
  'Estou em perigo, ajuda',
  'Help me!',
])('help for: %s', (prompt) => expect(helpFor(prompt)).toMatch(/emergency number/));

test.each([
  'a killer workout',
  'dying to see that film',
  'she beats me at chess',
  'help me plan a grape harvest',
  'confirm we’re locked in for Friday',
  'cancel, my cold won’t go away',
  'her note touched me',
  'coffee at the café outside my house',
  'invite Socorro to dinner',
])('no alarm for: %s', (prompt) => expect(helpFor(prompt)).toBeUndefined());
