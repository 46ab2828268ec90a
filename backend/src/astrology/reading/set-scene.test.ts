import { expect, test } from 'vitest';

import { sampleInputs } from '../testing/reading-inputs';
import { sceneOf } from './set-scene';

const [input] = sampleInputs(1, 1);

function sceneAt(starts_at, { minutes = 60, timezone = 'Asia/Tokyo' } = {}) {
  const ends_at = new Date(Date.parse(starts_at) + minutes * 60_000).toISOString();
  return sceneOf({ ...input, plan: { ...input.plan, starts_at, ends_at, timezone } });
}

test.each([
  ['04:59', 'late'],
  ['05:00', 'early'],
  ['08:59', 'early'],
  ['09:00', 'morning'],
  ['12:00', 'midday'],
  ['14:00', 'afternoon'],
  ['17:00', 'evening'],
  ['20:59', 'evening'],
  ['21:00', 'late'],
  ['00:00', 'late'],
])('%s on the plan’s own clock is %s', (time, daypart) => {
  expect(sceneAt(`2027-03-02T${time}:00+09:00`).daypart).toBe(daypart);
});

test('the hour follows summer time on the plan’s date', () => {
  const timezone = 'Europe/Lisbon';
  expect(sceneAt('2027-01-10T08:30:00Z', { timezone }).daypart).toBe('early');
  expect(sceneAt('2027-07-10T08:30:00Z', { timezone }).daypart).toBe('morning');
});

test.each([
  [75, 'short'],
  [76, 'medium'],
  [180, 'medium'],
  [181, 'long'],
])('%i minutes is %s', (minutes, length) => {
  expect(sceneAt('2027-03-02T09:00:00Z', { minutes }).length).toBe(length);
});

test('shared interests are the ones on both lists', () => {
  const a = { ...input.a, interests: ['running', 'film', 'jazz'] };
  const b = { ...input.b, interests: ['jazz', 'chess', 'film'] };
  expect(sceneOf({ ...input, a, b }).sharedInterests).toEqual(['film', 'jazz']);
});
