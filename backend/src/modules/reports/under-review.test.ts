import { expect, test } from 'vitest';

import { dataOf } from '../../testing/client';
import { newCommunity } from '../../testing/community-scenes';
import { confirmGuest, newMember, newPlan, readingOf } from '../../testing/scenes';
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
