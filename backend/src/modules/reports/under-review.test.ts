import { expect, test } from 'vitest';

import { say } from '../../testing/chats';
import { dataOf } from '../../testing/client';
import { newCommunity } from '../../testing/community-scenes';
import { confirmGuest, connectionBody, newMember, newPlan, readingOf } from '../../testing/scenes';
import { serverForSuite } from '../../testing/suite';
import { hideOrRestore } from './reports.service';

const server = serverForSuite();

test('a hidden plan or community admits nobody new', async () => {
  const [host, asker] = [await newMember(server), await newMember(server)];
  const [plan, community] = [await newPlan(host), await newCommunity(host, { join_mode: 'approval' })];
  const request = await dataOf(asker.post(`/plans/${plan.id}/requests`));
  await dataOf(asker.post(`${community.path}/join`));
  await hideOrRestore(server.ctx, { type: 'plan', id: plan.id }, true);
  await hideOrRestore(server.ctx, { type: 'community', id: community.id }, true);

  expect((await host.post(`/requests/${request.id}/confirm`)).error?.code).toBe('under_review');
  expect((await host.post(`${community.path}/members/${asker.id}/approve`)).error?.code).toBe('under_review');
});

test('guests hear of a new venue while their host is hidden', async () => {
  const [host, guest] = [await newMember(server), await newMember(server)];
  const plan = await newPlan(host);
  await confirmGuest(host, guest, plan.id);
  await hideOrRestore(server.ctx, { type: 'profile', id: host.id }, true);
  await dataOf(host.patch(`/plans/${plan.id}`, { place_name: 'The other pier' }));
  expect(await dataOf(guest.get('/inbox'))).toContainEqual(expect.objectContaining({ kind: 'plan_changed' }));
});

test("a reading doesn't give away the title of a plan that its reader can no longer see", async () => {
  const [host, ana, bo] = [await newMember(server), await newMember(server), await newMember(server)];
  const plan = await newPlan(host, { kind: 'group', spots: 2 });
  for (const guest of [ana, bo]) {
    await confirmGuest(host, guest, plan.id);
    await dataOf(guest.put(`/plans/${plan.id}/reading-opt-in`, { opt_in: true }));
  }
  await dataOf(host.post('/blocks', { user_id: ana.id }));
  expect([(await readingOf(ana, plan.id)).plan.title, (await readingOf(bo, plan.id)).plan.title]).toEqual([
    'A plan',
    plan.title,
  ]);
});

test('a hidden member confirms no guest and accepts no connection', async () => {
  const [host, asker] = [await newMember(server), await newMember(server)];
  const request = await dataOf(asker.post(`/plans/${(await newPlan(host)).id}/requests`));
  const connection = await dataOf(asker.post('/connections', connectionBody(host)));
  await hideOrRestore(server.ctx, { type: 'profile', id: host.id }, true);

  expect((await host.post(`/requests/${request.id}/confirm`)).error?.code).toBe('under_review');
  expect((await host.post(`/connections/${connection.id}/accept`)).error?.code).toBe('under_review');
});

test('a hidden member can still be blocked from their message, and removed by a host or an admin', async () => {
  const [host, hidden, other] = [await newMember(server), await newMember(server), await newMember(server)];
  const [plan, community] = [await newPlan(host), await newCommunity(host, {}, hidden, other)];
  const requestId = await confirmGuest(host, hidden, plan.id);
  await hideOrRestore(server.ctx, { type: 'profile', id: hidden.id }, true);
  await say(await hidden.connect(), community.conversation_id, 'Still here');
  const standIn = { id: hidden.id, display_name: 'Unavailable member', photo_url: null };

  expect(await dataOf(other.get(`/conversations/${community.conversation_id}/messages`))).toMatchObject([
    { sender: standIn },
  ]);
  expect(await dataOf(other.get(`${community.path}/members`))).toHaveLength(2);
  await dataOf(other.post('/blocks', { user_id: hidden.id }));

  expect((await dataOf(host.get(`/plans/${plan.id}`))).requests).toMatchObject([{ id: requestId, member: standIn }]);
  expect(await dataOf(host.get(`${community.path}/members`))).toContainEqual(expect.objectContaining(standIn));
  await dataOf(host.post(`/requests/${requestId}/remove`));
  await dataOf(host.post(`${community.path}/members/${hidden.id}/remove`));
});
