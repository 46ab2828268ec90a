import { expect, test } from 'vitest';

import { say, threadOf } from '../../testing/chats';
import { dataOf } from '../../testing/client';
import {
  confirmGuest,
  connectMembers,
  hoursAhead,
  newMember,
  newPlan,
  planBody,
  readingOf,
} from '../../testing/scenes';
import { serverForSuite } from '../../testing/suite';
import { closePair, togetherPair } from '../../testing/together';
import { purgeDeletedAccounts } from '../account/deletion.service';

const server = serverForSuite();
const ask = (member, other) => member.post('/together', { user_id: other.id });
const current = (member) => dataOf(member.get('/together'));

test('it needs a connection and a confirmed shared plan, and the other one to accept', async () => {
  const [ana, bo] = [await newMember(server), await newMember(server)];
  await connectMembers(ana, bo);
  expect([
    (await ask(ana, bo)).status,
    (await ask(ana, ana)).status,
    await dataOf(ana.get('/together/candidates')),
  ]).toEqual([403, 403, []]);
  await confirmGuest(ana, bo, (await newPlan(ana)).id);
  expect(await dataOf(ana.get('/together/candidates'))).toMatchObject([{ id: bo.id }]);

  const { id } = await dataOf(ask(ana, bo));
  expect(await current(bo)).toMatchObject({ id, status: 'requested', forecast: null });
  expect((await ana.post(`/together/${id}/accept`)).status).toBe(403);
  expect((await (await newMember(server)).post(`/together/${id}/accept`)).status).toBe(404);
  expect((await bo.post(`/together/${id}/accept`)).data.status).toBe('active');
});

test('a member has one at a time, even when two ask at once', async () => {
  const { ana, bo } = await closePair(server);
  const cy = await newMember(server);
  await confirmGuest(bo, cy, (await newPlan(bo)).id);
  await connectMembers(cy, bo);
  const answers = await Promise.all([ask(ana, bo), ask(cy, bo), ask(bo, ana)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
});

test('both read one forecast, which changes with the day', async () => {
  const { ana, bo } = await togetherPair(server);
  const { forecast } = await current(ana);
  expect([forecast.length > 80, (await current(bo)).forecast]).toEqual([true, forecast]);
  server.setClock(hoursAhead(24));
  expect((await current(bo)).forecast).not.toBe(forecast);
});

test('a pause stops the forecast and the notices for both, and only its maker resumes', async () => {
  const { ana, bo, path } = await togetherPair(server);
  const proposal = await dataOf(ana.post(`${path}/plans`, planBody()));
  const togetherNotices = async (member) =>
    (await dataOf(member.get('/inbox'))).filter(({ topic }) => topic !== 'readings').length;
  const before = [await togetherNotices(ana), await togetherNotices(bo)];
  await dataOf(bo.post(`${path}/pause`));

  expect([(await current(ana)).forecast, (await current(bo)).forecast]).toEqual([null, null]);
  expect((await ana.post(`${path}/plans`, planBody())).error?.code).toBe('together_paused');
  expect((await bo.post(`/plans/${proposal.id}/accept`)).error?.code).toBe('together_paused');
  expect((await ana.post(`${path}/resume`)).status).toBe(403);
  expect([await togetherNotices(ana), await togetherNotices(bo)]).toEqual(before);
  expect((await bo.post(`${path}/resume`)).data.forecast).toEqual(expect.any(String));
});

test('a plan for two is private, and gets a reading once the partner accepts', async () => {
  const [{ ana, bo, path }, other] = [await togetherPair(server), await newMember(server)];
  const plan = await dataOf(ana.post(`${path}/plans`, planBody({ title: 'Just us' })));
  for (const member of [ana, bo, other])
    expect(JSON.stringify(await member.get('/discover/plans'))).not.toContain(plan.id);
  expect([
    (await other.get(`/plans/${plan.id}`)).status,
    (await other.post(`/plans/${plan.id}/accept`)).status,
  ]).toEqual([404, 404]);
  expect([
    (await other.post(`/plans/${plan.id}/requests`)).status,
    (await ana.post(`/plans/${plan.id}/accept`)).status,
  ]).toEqual([403, 403]);

  expect(await dataOf(bo.get(`${path}/plans`))).toMatchObject([{ id: plan.id, for_two: true }]);
  expect(await dataOf(bo.post(`/plans/${plan.id}/accept`))).toMatchObject({
    status: 'full',
    place_name: 'Kiosk at the ferry pier',
  });
  expect((await readingOf(bo, plan.id)).partner.id).toBe(ana.id);
});

test.each([
  ['either ends it', ({ bo, path }) => bo.post(`${path}/end`)],
  ['the connection is removed', ({ ana, connectionId }) => ana.post(`/connections/${connectionId}/remove`)],
  ['one blocks the other', ({ ana, bo }) => bo.post('/blocks', { user_id: ana.id })],
  ['one deletes their account', ({ bo }) => bo.post('/me/deletion')],
])('it ends, with its unanswered proposals, when %s', async (_, act) => {
  const pair = await togetherPair(server);
  const proposal = await dataOf(pair.ana.post(`${pair.path}/plans`, planBody({ title: 'Unanswered' })));
  await dataOf(act(pair));
  expect(await server.ownerSql(`select status from togethers where id = '${pair.id}'`)).toEqual([{ status: 'ended' }]);
  expect([await current(pair.ana), (await dataOf(pair.ana.get(`/plans/${proposal.id}`))).status]).toEqual([
    null,
    'cancelled',
  ]);
});

test('a plan for two is off once the partner goes, and its chat outlives their account', async () => {
  const { ana, bo, path } = await togetherPair(server);
  const plan = await dataOf(ana.post(`${path}/plans`, planBody({ title: 'Just us' })));
  await dataOf(bo.post(`/plans/${plan.id}/accept`));
  await say(await bo.connect(), plan.conversation_id, 'See you there');
  await dataOf(bo.post('/me/deletion'));
  expect((await dataOf(ana.get(`/plans/${plan.id}`))).status).toBe('cancelled');

  server.setClock(hoursAhead(15 * 24));
  await purgeDeletedAccounts(server.ctx);
  expect(await threadOf(ana, plan.conversation_id)).toEqual(['See you there']);
});
