import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';

import { dataOf } from '../../testing/client';
import { CITY, newMember, newPlan } from '../../testing/scenes';
import { serverForSuite } from '../../testing/suite';
import { spanOfTrip } from './trip-dates';

const server = serverForSuite();
const TOKYO_IN_MAY = { city_id: CITY.tokyo, from: '2027-05-10', to: '2027-05-15' };
const seenBy = async (viewer, member) =>
  (await dataOf(viewer.get('/discover/people'))).find(({ id }) => id === member.id);

test('Visiting shows there from the first date to the end of the last, and never at home', async () => {
  server.setClock('2027-05-01T12:00Z');
  const [traveller, neighbour, local] = [
    await newMember(server),
    await newMember(server),
    await newMember(server, { city_id: CITY.tokyo }),
  ];
  await dataOf(traveller.put('/me/travel', TOKYO_IN_MAY));

  const tags = [];
  for (const now of ['2027-05-09T14:30Z', '2027-05-09T15:30Z', '2027-05-15T14:30Z', '2027-05-15T15:30Z']) {
    server.setClock(now);
    tags.push([(await seenBy(local, traveller))?.visiting, (await seenBy(neighbour, traveller)).visiting]);
  }
  expect(tags).toEqual([
    [undefined, false],
    [true, false],
    [true, false],
    [undefined, false],
  ]);
  server.setClock('2027-05-12T12:00Z');
  const onProfile = async (viewer) => (await dataOf(viewer.get(`/users/${traveller.id}`))).visiting;
  expect([await onProfile(local), await onProfile(neighbour)]).toEqual([true, false]);
  expect(JSON.stringify(await local.get(`/users/${traveller.id}`))).not.toContain('2027-05');
});

test("Discover moves at once, to plans within the trip's dates; Exit changes only the view", async () => {
  server.setClock('2027-04-20T12:00Z');
  const [traveller, host] = [await newMember(server), await newMember(server, { city_id: CITY.tokyo })];
  for (const [title, starts_at] of [
    ['Before', '2027-05-09T14:00:00Z'],
    ['During', '2027-05-09T15:00:00Z'],
    ['After', '2027-05-15T15:00:00Z'],
  ]) {
    await newPlan(host, { title, starts_at, place_id: CITY.tokyo });
  }
  await dataOf(
    host.post('/communities', { name: 'Tokyo walkers', type: 'city', join_mode: 'open', city_id: CITY.tokyo }),
  );
  const view = async () => [
    (await dataOf(traveller.get('/discover/plans'))).map(({ title }) => title),
    (await dataOf(traveller.get('/discover/communities'))).length,
    !!(await seenBy(traveller, host)),
  ];

  await dataOf(traveller.put('/me/travel', TOKYO_IN_MAY));
  expect(await view()).toEqual([['During'], 1, true]);
  await dataOf(traveller.patch('/me/travel', { viewing: false }));
  expect(await view()).toEqual([[], 0, false]);
  server.setClock('2027-05-11T12:00Z');
  expect(await seenBy(host, traveller)).toMatchObject({ visiting: true, distance_band: '<2 km' });

  await dataOf(traveller.delete('/me/travel'));
  expect([await seenBy(host, traveller), await dataOf(traveller.get('/me/travel'))]).toEqual([undefined, null]);
});

test.each([
  [{ from: '2027-04-30', to: '2027-05-02' }, 'in the past'],
  [{ from: '2028-05-02', to: '2028-05-03' }, 'next 12 months'],
  [{ from: '2027-06-01', to: '2027-07-01' }, 'at most 30 days'],
  [{ from: '2027-06-02', to: '2027-06-01' }, 'before the first'],
  [{ to: '2027-06-31' }, 'real date'],
  [{ city_id: CITY.lisbon }, 'your own city'],
])('%o is refused', async (fields, message) => {
  server.setClock('2027-05-01T12:00Z');
  const answer = await (await newMember(server)).put('/me/travel', { ...TOKYO_IN_MAY, ...fields });
  expect(answer).toMatchObject({ status: 422, error: { message: expect.stringContaining(message) } });
});

test('a trip covers exactly its dates there, in any zones', () => {
  const zone = fc.constantFrom(
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
    'Europe/Lisbon',
    'America/Santiago',
    'Asia/Kathmandu',
  );
  const now = new Date('2027-01-06T12:00Z');
  const property = fc.property(
    zone,
    zone,
    fc.integer({ min: 2, max: 360 }),
    fc.integer({ min: 0, max: 29 }),
    (home, there, ahead, extra) => {
      const [from, to] = [ahead, ahead + extra].map((days) => DateTime.utc(2027, 1, 6).plus({ days }).toISODate()!);
      const span = spanOfTrip(from, to, { home, there }, now);
      const dateThere = (instant, ms) => DateTime.fromMillis(instant.getTime() + ms, { zone: there }).toISODate()!;
      expect([dateThere(span.starts_at, 0), dateThere(span.ends_at, -1)]).toEqual([from, to]);
      expect(
        dateThere(span.starts_at, -1) < from && dateThere(span.ends_at, 0) > to && span.visiting_from <= span.starts_at,
      ).toBe(true);
    },
  );
  fc.assert(property, { seed: 11, numRuns: 300 });
});

test('a neighbour who looks far enough to reach the trip sees no tag', async () => {
  const [traveller, neighbour] = [await newMember(server), await newMember(server)];
  const today = DateTime.now().setZone('Europe/Lisbon');
  const [from, to] = [today, today.plus({ days: 2 })].map((day) => day.toISODate());
  await dataOf(traveller.put('/me/travel', { city_id: server.ctx.places.search('Setúbal')[0].id, from, to }));
  const people = await dataOf(neighbour.get('/discover/people?band=25'));
  expect(people.find(({ id }) => id === traveller.id)).toMatchObject({ visiting: false });
});

test('a trip that is under way can be extended and viewed again, but not moved', async () => {
  server.setClock('2027-05-01T12:00Z');
  const traveller = await newMember(server);
  await dataOf(traveller.put('/me/travel', TOKYO_IN_MAY));
  server.setClock('2027-05-12T12:00Z');
  await dataOf(traveller.patch('/me/travel', { viewing: false }));
  const longer = { ...TOKYO_IN_MAY, to: '2027-05-20' };
  expect(await dataOf(traveller.put('/me/travel', longer))).toMatchObject({ to: '2027-05-20', viewing: true });
  expect((await traveller.put('/me/travel', { ...longer, city_id: CITY.porto })).status).toBe(422);
});
