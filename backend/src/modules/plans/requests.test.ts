import { beforeAll, expect, test } from 'vitest';

import { dataOf } from '../../testing/client';
import { confirmGuest, hoursAhead, newMember, newPlan } from '../../testing/scenes';
import { serverForSuite } from '../../testing/suite';

const server = serverForSuite();
let host, ana, bo, cy;
beforeAll(async () => {
  [host, ana, bo, cy] = await Promise.all([1, 2, 3, 4].map(() => newMember(server)));
});

const ask = (member, plan, message?) => member.post(`/plans/${plan.id}/requests`, { message });
const seenBy = (member, plan) => dataOf(member.get(`/plans/${plan.id}`));

test('the place shows only while a member is confirmed', async () => {
  const plan = await newPlan(host, { lat: 38.70711, lng: -9.13651 });
  const knowsPlace = async () =>
    /ferry pier|38\.707|9\.136|conversation_id/.test(
      JSON.stringify([await seenBy(ana, plan), await ana.get('/discover/plans'), await ana.get('/me/plans')]),
    );

  const request = await dataOf(ask(ana, plan, 'Hello!'));
  expect(await knowsPlace()).toBe(false);
  expect((await seenBy(host, plan)).requests).toMatchObject([{ message: 'Hello!', member: { id: ana.id } }]);
  await dataOf(host.post(`/requests/${request.id}/confirm`));
  expect(await seenBy(ana, plan)).toMatchObject({
    place_name: 'Kiosk at the ferry pier',
    lat: 38.70711,
    status: 'full',
    spots_left: 0,
  });
  await dataOf(host.post(`/requests/${request.id}/remove`));
  expect(await knowsPlace()).toBe(false);
  expect(await seenBy(ana, plan)).toMatchObject({ status: 'open', my_request: { status: 'removed' } });
});

test('a one-to-one plan never names its guest to others, and a group lists its guests', async () => {
  const [pair, group] = [await newPlan(host), await newPlan(host, { kind: 'group', spots: 2 })];
  for (const plan of [pair, group]) await confirmGuest(host, ana, plan.id);
  await ask(cy, group);
  expect(JSON.stringify(await seenBy(bo, pair))).not.toContain(ana.id);
  expect((await seenBy(bo, group)).attendees).toMatchObject([{ id: ana.id }]);
  expect(JSON.stringify(await seenBy(ana, group))).not.toContain(cy.id);
});

test('of two confirms at once for the last spot, one succeeds', async () => {
  const plan = await newPlan(host, { kind: 'group', spots: 2 });
  await confirmGuest(host, cy, plan.id);
  const requests = [await dataOf(ask(ana, plan)), await dataOf(ask(bo, plan))];
  const answers = await Promise.all(requests.map(({ id }) => host.post(`/requests/${id}/confirm`)));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await seenBy(host, plan)).toMatchObject({ status: 'full', spots_left: 0, attendees: { length: 2 } });
});

test('a member asks once, and never for their own, a full or a cancelled plan', async () => {
  const plan = await newPlan(host);
  const refusal = async (member) => (await ask(member, plan)).error?.code;
  await dataOf(ana.post(`/requests/${(await dataOf(ask(ana, plan))).id}/withdraw`));
  expect([await refusal(host), await refusal(ana)]).toEqual(['own_plan', 'already_requested']);
  await confirmGuest(host, bo, plan.id);
  expect(await refusal(cy)).toBe('plan_full');
  await dataOf(host.post(`/plans/${plan.id}/cancel`));
  expect(await refusal(cy)).toBe('plan_cancelled');
});

test('only the host answers and only the asker withdraws; an answer can be repeated but not reversed', async () => {
  const { id } = await dataOf(ask(ana, await newPlan(host)));
  const statuses = [];
  for (const [member, verb] of [
    [ana, 'confirm'],
    [bo, 'decline'],
    [host, 'withdraw'],
    [host, 'remove'],
    [host, 'decline'],
    [host, 'decline'],
    [host, 'confirm'],
  ]) {
    statuses.push((await member.post(`/requests/${id}/${verb}`)).status);
  }
  expect(statuses).toEqual([403, 403, 403, 409, 200, 200, 409]);
});

test('requests close at the start, and a plan that has started stays full', async () => {
  const [open, full] = [await newPlan(host), await newPlan(host)];
  const waiting = await dataOf(ask(ana, open));
  const confirmed = await confirmGuest(host, ana, full.id);
  server.setClock(hoursAhead(24.5));

  expect((await ask(bo, open)).error?.code).toBe('plan_started');
  expect((await host.post(`/requests/${waiting.id}/confirm`)).error?.code).toBe('plan_started');
  await dataOf(ana.post(`/requests/${confirmed}/withdraw`));
  expect((await seenBy(host, full)).status).toBe('full');
});
