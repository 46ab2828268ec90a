import { randomUUID } from 'node:crypto';

import { beforeAll, describe, expect, test } from 'vitest';

import { dataOf } from '../../testing/client';
import { CITY, confirmGuest, hoursAhead, newMember, newPlan, plainPhoto, planBody } from '../../testing/scenes';
import { serverForSuite } from '../../testing/suite';

const server = serverForSuite();
let host;
beforeAll(async () => void (host = await newMember(server)));

describe('publishing', () => {
  test.each([
    [{ spots: 2 }, 'exactly 1 spot'],
    [{ kind: 'group', spots: 1 }, '2 to 20 spots'],
    [{ kind: 'group', spots: 21 }, '2 to 20 spots'],
    [{ kind: 'group', spots: 3, category: 'date' }, 'one-to-one'],
    [{ starts_at: hoursAhead(0.4) }, 'at least 30 minutes'],
    [{ starts_at: hoursAhead(61 * 24) }, 'at most 60 days'],
    [{ ends_at: hoursAhead(2) }, 'after the start'],
    [{ ends_at: hoursAhead(50) }, 'at most 24 hours'],
    [{ ends_at: '2027-02-30T10:00:00Z' }, 'real date'],
    [{ ends_at: undefined }, 'when the plan ends'],
    [{ lat: 38.7 }, 'both a latitude and a longitude'],
    [{ place_id: 7 }, 'not in our list'],
    [{ photo_id: randomUUID() }, 'Upload the photo first'],
    [{ title: ' ' }, 'The title is required'],
  ])('refuses %o', async (fields, message) => {
    expect(await host.post('/plans', planBody(fields))).toMatchObject({
      status: 422,
      error: { message: expect.stringContaining(message) },
    });
  });

  test.each([
    [CITY.tokyo, '2027-11-10T19:00', '2027-11-10T10:00:00.000Z'],
    [CITY.lisbon, '2027-11-10T19:00', '2027-11-10T19:00:00.000Z'],
    [CITY.lisbon, '2027-10-25T19:00', '2027-10-25T18:00:00.000Z'],
  ])("reads a clock time in the place's zone on that date (%i, %s)", async (place_id, starts_local, starts_at) => {
    server.setClock('2027-10-20T12:00Z');
    expect(
      await newPlan(host, { place_id, starts_local, ends_local: starts_local.replace('19:', '21:') }),
    ).toMatchObject({ starts_at });
  });

  test.each([
    ['2027-03-28', 'clocks go forward'],
    ['2027-10-31', 'happens twice'],
  ])('says why 01:30 on %s is no time in Lisbon', async (date, message) => {
    server.setClock(hoursAhead(-100, new Date(date)));
    const answer = await host.post('/plans', planBody({ starts_local: `${date}T01:30`, ends_local: `${date}T04:00` }));
    expect(answer.error?.details?.starts_local).toContain(message);
  });

  test.each([{ client_id: randomUUID() }, {}])('makes one plan from a repeat (%o)', async (fields) => {
    const body = planBody({ title: 'Sent twice', ...fields });
    const [first, second] = await Promise.all([dataOf(host.post('/plans', body)), dataOf(host.post('/plans', body))]);
    expect(second.id).toBe(first.id);
  });

  test('takes a photo that the host uploaded for it', async () => {
    const photo = await dataOf(host.upload('/photos', await plainPhoto(), { purpose: 'plan' }));
    expect(await newPlan(host, { photo_id: photo.id })).toMatchObject({ photo_url: photo.url });
    expect((await (await newMember(server)).post('/plans', planBody({ photo_id: photo.id }))).status).toBe(422);
  });
});

describe('changing', () => {
  test("spots can't go below the confirmed guests, and raising them reopens the plan", async () => {
    const plan = await newPlan(host, { kind: 'group', spots: 8 });
    for (let count = 0; count < 5; count++) await confirmGuest(host, await newMember(server), plan.id);
    const outcomes = [];
    for (const spots of [3, 5, 6]) {
      const { status, data } = await host.patch(`/plans/${plan.id}`, { spots });
      outcomes.push(data?.status ?? status);
    }
    expect(outcomes).toEqual([409, 'full', 'open']);
  });

  test('the 30-minute rule applies only when the start changes', async () => {
    const plan = await newPlan(host, { starts_at: hoursAhead(1) });
    server.setClock(hoursAhead(0.8));
    expect((await host.patch(`/plans/${plan.id}`, { title: 'Soon', starts_at: plan.starts_at })).status).toBe(200);
    expect((await host.patch(`/plans/${plan.id}`, { starts_at: hoursAhead(1.1) })).status).toBe(422);
  });

  test("a new venue drops the old venue's pin", async () => {
    const plan = await newPlan(host, { lat: 38.7071, lng: -9.1365 });
    expect((await host.patch(`/plans/${plan.id}`, { title: 'Renamed' })).data.lat).toBe(38.7071);
    expect((await host.patch(`/plans/${plan.id}`, { place_name: 'The other pier' })).data.lat).toBeNull();
  });

  test('is for the host, and ends with a cancellation or the end', async () => {
    const [cancelled, over, other] = [await newPlan(host), await newPlan(host), await newMember(server)];
    expect((await other.patch(`/plans/${over.id}`, { title: 'Mine' })).status).toBe(403);
    expect((await other.post(`/plans/${over.id}/cancel`)).status).toBe(403);

    expect((await host.post(`/plans/${cancelled.id}/cancel`)).data.status).toBe('cancelled');
    expect((await host.patch(`/plans/${cancelled.id}`, { title: 'Back on' })).status).toBe(409);
    server.setClock(hoursAhead(26));
    expect((await other.get(`/plans/${over.id}`)).data.status).toBe('past');
    expect((await host.patch(`/plans/${over.id}`, { title: 'Again' })).status).toBe(409);
  });
});

test('My plans has hosted and requested plans, and moves them to the past', async () => {
  const [member, asker] = [await newMember(server), await newMember(server)];
  const [hosted, requested] = [await newPlan(member, { starts_at: hoursAhead(5) }), await newPlan(host)];
  await dataOf(member.post(`/plans/${requested.id}/requests`));
  await dataOf(asker.post(`/plans/${hosted.id}/requests`));
  expect(await dataOf(member.get('/me/plans'))).toMatchObject([
    { id: hosted.id, waiting_count: 1 },
    { id: requested.id, waiting_count: 0, my_request: { status: 'requested' } },
  ]);
  server.setClock(hoursAhead(7));
  expect(await dataOf(member.get('/me/plans?when=past'))).toMatchObject([{ id: hosted.id, status: 'past' }]);
});
