import { expect, test } from 'vitest';

import { dataOf } from '../../testing/client';
import { hoursAhead, newMember, readingOf, signUp } from '../../testing/scenes';
import { serverForSuite } from '../../testing/suite';
import { SAMPLE_PLANS } from './sample-city';
import { prepareSampleCity, renewSamplePlans } from './samples.service';

const server = serverForSuite({ SAMPLE_DATA: 'on' });
const discovered = async () => dataOf((await newMember(server)).get('/discover/plans'));

test('a first reading is one Confirm away', async () => {
  const marta = await signUp(server, { email: 'marta@example.com' });
  const waiting = (await dataOf(marta.get('/me/plans'))).find(({ waiting_count }) => waiting_count === 1);
  const [request] = (await dataOf(marta.get(`/plans/${waiting.id}`))).requests;
  await dataOf(marta.post(`/requests/${request.id}/confirm`));
  expect((await readingOf(marta, waiting.id)).partner).toMatchObject({ display_name: 'Tiago', is_sample: true });
});

test('there is a community of each join mode, with members, a chat and a plan, and a restart adds none', async () => {
  await prepareSampleCity(server.ctx);
  const marta = await signUp(server, { email: 'marta@example.com' });
  const own = await dataOf(marta.get('/me/communities'));
  expect(own.map(({ join_mode }) => join_mode).sort()).toEqual(['approval', 'invite', 'open']);
  for (const { id } of own) {
    const { conversation_id, is_sample } = await dataOf(marta.post(`/communities/${id}/join`));
    expect(is_sample).toBe(true);
    expect(await dataOf(marta.get(`/communities/${id}/plans`))).toHaveLength(1);
    expect((await dataOf(marta.get(`/conversations/${conversation_id}/messages`))).length).toBeGreaterThan(1);
  }
});

test('Marta has a connection with a chat, and one that waits for her', async () => {
  const marta = await signUp(server, { email: 'marta@example.com' });
  expect((await dataOf(marta.get('/connections'))).map(({ status }) => status).sort()).toEqual(['accepted', 'pending']);
  expect(await dataOf(marta.get('/conversations'))).toContainEqual(
    expect.objectContaining({ type: 'direct', title: 'Farid' }),
  );
});

test('each sample plan is in the coming week once, however long the server was off', async () => {
  for (const hours of [0, 0, 24 * 40]) {
    server.setClock(hoursAhead(hours));
    await renewSamplePlans(server.ctx);
    const titles = (await discovered()).map(({ title }) => title);
    // A plan that would start within half an hour waits for next week, just outside Discover.
    expect(new Set(titles).size).toBe(titles.length);
    expect(titles.length).toBeGreaterThanOrEqual(SAMPLE_PLANS.length - 1);
  }
});

test('samples disappear when the same database runs without them', async () => {
  await prepareSampleCity({ ...server.ctx, settings: { ...server.ctx.settings, sampleData: false } });
  expect(await discovered()).toEqual([]);
  expect(await dataOf((await newMember(server)).get('/discover/communities'))).toEqual([]);
});
