import { expect, test } from 'vitest';

import { dataOf } from '../../testing/client';
import { newCommunity, newCommunityPlan } from '../../testing/community-scenes';
import { confirmGuest, newMember, newPlan } from '../../testing/scenes';
import { serverForSuite } from '../../testing/suite';
import { decideHeldText } from '../screening/review.service';
import { findHeldTexts } from '../screening/screening.queries';

const server = serverForSuite();
const HELD = 'I will kill you';

const noticesOf = async (member, kind) => (await dataOf(member.get('/inbox'))).filter((notice) => notice.kind === kind);
const approve = async (plan) => decideHeldText(server.ctx, (await findHeldTexts(server.ctx.db, plan.id))[0].id, true);

test('a community hears of a held plan once, when it can be opened', async () => {
  const [admin, member] = [await newMember(server), await newMember(server)];
  const plan = await newCommunityPlan(admin, await newCommunity(admin, {}, member), { description: HELD });
  expect(await noticesOf(member, 'community_plan')).toEqual([]);
  await approve(plan);
  await dataOf(admin.patch(`/plans/${plan.id}`, { description: `${HELD}!` }));
  await dataOf(admin.patch(`/plans/${plan.id}`, { description: 'An easy run.' }));
  expect(await noticesOf(member, 'community_plan')).toHaveLength(1);
});

test('guests are told again when a held venue is approved', async () => {
  const [host, guest] = [await newMember(server), await newMember(server)];
  const plan = await newPlan(host);
  await confirmGuest(host, guest, plan.id);
  await dataOf(host.patch(`/plans/${plan.id}`, { place_name: HELD }));
  await approve(plan);
  expect(await noticesOf(guest, 'plan_changed')).toHaveLength(2);
});

test('a guest who is removed from a community is told which plan is off', async () => {
  const [admin, guest] = [await newMember(server), await newMember(server)];
  const community = await newCommunity(admin, {}, guest);
  const plan = await newCommunityPlan(admin, community);
  await confirmGuest(admin, guest, plan.id);
  await dataOf(admin.post(`${community.path}/members/${guest.id}/remove`));
  expect(await noticesOf(guest, 'plan_removed')).toMatchObject([{ text: expect.stringContaining(plan.title) }]);
});

test("a blocked host can't write to a former guest by renaming the plan", async () => {
  const [host, guest] = [await newMember(server), await newMember(server)];
  const plan = await newPlan(host);
  await confirmGuest(host, guest, plan.id);
  await dataOf(guest.post('/blocks', { user_id: host.id }));
  expect((await noticesOf(guest, 'plan_removed'))[0].text).toContain(plan.title);
  await dataOf(host.patch(`/plans/${plan.id}`, { title: 'Why did you block me' }));
  expect((await noticesOf(guest, 'plan_removed'))[0].text).toBe('You are no longer going to a plan.');
});
