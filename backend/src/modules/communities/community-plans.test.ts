import { expect, test } from 'vitest';

import { dataOf } from '../../testing/client';
import { newCommunity, newCommunityPlan } from '../../testing/community-scenes';
import { confirmGuest, hoursAhead, newMember, newPlan, planBody } from '../../testing/scenes';
import { serverForSuite } from '../../testing/suite';

const server = serverForSuite();
const members = (count: number) => Promise.all(Array.from({ length: count }, () => newMember(server)));
const ids = async (call) => (await dataOf(call)).map(({ id }) => id);

test('only an admin posts one, with 2 to 100 spots, and the members are told', async () => {
  const [owner, member] = await members(2);
  const { id, path } = await newCommunity(owner, {}, member);
  const post = (caller, given) =>
    caller.post('/plans', planBody({ kind: 'community', community_id: id, spots: 100, ...given }));
  expect((await post(member, {})).error.code).toBe('admin_only');
  for (const given of [{ spots: 1 }, { spots: 101 }, { community_id: null }, { kind: 'group', spots: 4 }])
    expect((await post(owner, given)).status).toBe(422);

  const starts_at = hoursAhead(24);
  const plan = await dataOf(post(owner, { starts_at }));
  await dataOf(post(owner, { starts_at }));
  expect(await ids(member.get(`${path}/plans`))).toEqual([plan.id]);
  const notices = (await dataOf(member.get('/inbox'))).filter(({ kind }) => kind === 'community_plan');
  expect(notices).toMatchObject([
    { link: `/plans/${plan.id}`, text: 'Robin posted “Coffee by the river” in “Sunrise Runners”.' },
  ]);
});

test.each(['approval', 'invite'])('with join mode %s, its plans are hidden from all but members', async (join_mode) => {
  const [owner, member, invited] = await members(3);
  const community = await newCommunity(owner, { join_mode }, member);
  await dataOf(owner.post(`${community.path}/invitations`, { username: invited.username }));
  const plan = await newCommunityPlan(owner, community);

  expect(await ids(member.get('/discover/plans'))).toContain(plan.id);
  expect(await ids(invited.get('/discover/plans'))).not.toContain(plan.id);
  expect((await invited.get(`/plans/${plan.id}`)).status).toBe(404);
  expect((await invited.post(`/plans/${plan.id}/requests`)).status).toBe(403);
});

test('an open community’s plan is in Discover, but asking needs membership, and it gets no reading', async () => {
  const [owner, outsider] = await members(2);
  const community = await newCommunity(owner);
  const plan = await newCommunityPlan(owner, community);
  expect(await ids(outsider.get('/discover/plans'))).toContain(plan.id);
  expect((await dataOf(outsider.get(`/plans/${plan.id}`))).community).toEqual({
    id: community.id,
    name: community.name,
    joined: false,
  });
  expect((await outsider.post(`/plans/${plan.id}/requests`)).error?.code).toBe('members_only');

  await dataOf(outsider.post(`${community.path}/join`));
  await confirmGuest(owner, outsider, plan.id);
  expect(await dataOf(outsider.get('/readings'))).toEqual([]);
});

test('the plans of a community under review go with it', async () => {
  const [owner, member, outsider] = await members(3);
  const community = await newCommunity(owner, {}, member);
  const plan = await newCommunityPlan(owner, community);
  await server.ownerSql(`update communities set moderation = 'flagged' where id = '${community.id}'`);
  expect((await outsider.get(`/plans/${plan.id}`)).status).toBe(404);
  expect((await member.get(`/plans/${plan.id}`)).status).toBe(200);
});

test.each(['withdrawn', 'removed'])('a member who goes is %s from its coming plans, and only those', async (status) => {
  const [owner, goer, stayer] = await members(3);
  const community = await newCommunity(owner, {}, goer, stayer);
  const past = await newCommunityPlan(owner, community, { starts_at: hoursAhead(1) });
  const full = await newCommunityPlan(owner, community);
  const asked = await newCommunityPlan(owner, community, { title: 'Hill repeats' });
  const unrelated = await newPlan(owner, { kind: 'group', spots: 2 });
  for (const { id } of [past, full, unrelated]) await confirmGuest(owner, goer, id);
  await confirmGuest(owner, stayer, full.id);
  await dataOf(goer.post(`/plans/${asked.id}/requests`));

  server.setClock(hoursAhead(3));
  await dataOf(
    status === 'removed'
      ? owner.post(`${community.path}/members/${goer.id}/remove`)
      : goer.post(`${community.path}/leave`),
  );
  const seen = await Promise.all([full, asked, past, unrelated].map(({ id }) => dataOf(goer.get(`/plans/${id}`))));
  expect(seen.map((plan) => plan.my_request.status)).toEqual([status, status, 'confirmed', 'confirmed']);
  expect(seen[0]).toMatchObject({ status: 'open', spots_left: 1 });
  expect(seen[0]).not.toHaveProperty('place_name');
  expect((await goer.get(`/conversations/${full.conversation_id}/messages`)).status).toBeGreaterThan(400);
  expect((await stayer.get(`/conversations/${full.conversation_id}/messages`)).status).toBe(200);
});

test('a host who leaves has their plans there cancelled, and keeps them in their history once it closes', async () => {
  const [owner, member] = await members(2);
  const community = await newCommunity(owner, { join_mode: 'invite' }, member);
  const plan = await newCommunityPlan(owner, community);
  await confirmGuest(owner, member, plan.id);
  await dataOf(owner.post(`${community.path}/leave`));
  expect((await dataOf(member.get(`/plans/${plan.id}`))).status).toBe('cancelled');
  expect(await ids(member.get(`${community.path}/plans`))).toEqual([]);

  await dataOf(member.post(`${community.path}/leave`));
  expect((await dataOf(owner.get(`/plans/${plan.id}`))).community).toBeNull();
  expect((await (await newMember(server)).get(`/plans/${plan.id}`)).status).toBe(404);
});
