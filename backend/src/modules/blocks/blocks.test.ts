import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { planChat } from '../../testing/chats';
import { dataOf, nextEvent } from '../../testing/client';
import { newCommunity, newCommunityPlan } from '../../testing/community-scenes';
import { confirmGuest, connectionBody, connectMembers, newMember, newPlan, readingOf } from '../../testing/scenes';
import { serverForSuite } from '../../testing/suite';

const server = serverForSuite();
const named = (...names: string[]) => Promise.all(names.map((display_name) => newMember(server, { display_name })));
const block = (blocker, blocked) => dataOf(blocker.post('/blocks', { user_id: blocked.id }));
const report = (member, target_type, target_id) =>
  dataOf(member.post('/reports', { target_type, target_id, reason: 'scam' }));
const noticeKinds = async (member) => (await dataOf(member.get('/inbox'))).map(({ kind }) => kind);

test('a block hides profile, photo, reading and chat both ways, and frees the spot with a nameless notice', async () => {
  const [ana, ben] = await named('Ana', 'Ben');
  const plan = await newPlan(ana);
  await confirmGuest(ana, ben, plan.id);
  const reading = await readingOf(ben, plan.id);
  await connectMembers(ana, ben);
  const [{ url: photo_url }] = (await dataOf(ana.get('/me'))).photos;
  const told = nextEvent(await ben.connect(), 'view:changed');

  await block(ana, ben);
  expect(await told).toBeUndefined();
  expect(await dataOf(ben.get('/me/view-stamp'))).toEqual({ stamp: 1 });
  for (const path of [`/users/${ana.id}`, `/plans/${plan.id}`, `/readings/${reading.id}`, photo_url]) {
    expect((await ben.get(path)).status, path).toBe(404);
  }
  expect((await ana.get(`/users/${ben.id}`)).status).toBe(404);
  expect(await dataOf(ben.get('/conversations'))).toEqual([]);
  expect(await dataOf(ana.get(`/plans/${plan.id}`))).toMatchObject({ status: 'open', spots_left: 1 });
  const inbox = await dataOf(ben.get('/inbox'));
  expect(inbox[0].kind).toBe('plan_removed');
  expect(JSON.stringify(inbox)).not.toMatch(/Ana|block/);
});

test('unblocking shows the two again, and brings back neither connection nor request', async () => {
  const [ana, ben, cai] = await named('Ana', 'Ben', 'Cai');
  await connectMembers(ana, ben);
  await dataOf(cai.post('/connections', connectionBody(ana)));
  const plan = await newPlan(ben);
  await dataOf(ana.post(`/plans/${plan.id}/requests`));
  for (const other of [ben, ben, cai]) await block(ana, other);
  expect((await dataOf(ana.get('/blocks'))).map((row) => row.display_name)).toEqual(['Cai', 'Ben']);
  expect(await dataOf(ben.get('/blocks'))).toEqual([]);

  await dataOf(ben.delete(`/blocks/${ana.id}`));
  expect((await ben.get(`/users/${ana.id}`)).status).toBe(404);
  for (const other of [ben, cai]) await dataOf(ana.delete(`/blocks/${other.id}`));
  expect((await ben.get(`/users/${ana.id}`)).status).toBe(200);
  expect(await dataOf(ana.get('/connections'))).toEqual([]);
  expect((await dataOf(ben.get(`/plans/${plan.id}`))).requests).toEqual([]);
});

test('oneself and nobody cannot be blocked, but a blocker can be blocked back', async () => {
  const [ana, ben] = await named('Ana', 'Ben');
  expect((await ana.post('/blocks', { user_id: ana.id })).status).toBe(403);
  expect((await ana.post('/blocks', { user_id: randomUUID() })).status).toBe(404);
  await block(ana, ben);
  expect((await ben.post('/blocks', { user_id: ana.id })).status).toBe(200);
});

test('two guests both keep a group plan, and only the blocker is told', async () => {
  const { guests, planId } = await planChat(server, 2);
  await block(guests[0], guests[1]);
  expect(await dataOf(guests[0].get('/blocks/overlaps'))).toEqual([{ type: 'plan', id: planId }]);
  expect(await noticeKinds(guests[0])).toContain('block_overlap');
  expect(await dataOf(guests[1].get('/blocks/overlaps'))).toEqual([]);
  expect(await noticeKinds(guests[1])).not.toContain('block_overlap');
  expect((await dataOf(guests[1].get(`/plans/${planId}`))).attendees).toHaveLength(1);
});

test.each(['blocker', 'blocked'])('the blocker is told when the %s joins a community later', async (last) => {
  const [owner, ana, ben] = await named('Olu', 'Ana', 'Ben');
  await block(ana, ben);
  await newCommunity(owner, {}, ...(last === 'blocker' ? [ben, ana] : [ana, ben]));
  expect(await noticeKinds(ana)).toContain('block_overlap');
  expect(await noticeKinds(ben)).not.toContain('block_overlap');
});

test('a blocked community is gone with its plans and invitations, and never names its owner', async () => {
  const [owner, outsider] = [await newMember(server), await newMember(server)];
  const community = await newCommunity(owner);
  const [{ id, path, name }, plan] = [community, await newCommunityPlan(owner, community)];
  const statuses = async () => [(await outsider.get(path)).status, (await outsider.get(`/plans/${plan.id}`)).status];
  expect([
    (await outsider.post('/blocks', {})).status,
    (await owner.post('/blocks', { community_id: id })).status,
  ]).toEqual([422, 409]);
  await dataOf(outsider.post('/blocks', { community_id: id }));
  await dataOf(owner.post(`${path}/invitations`, { username: outsider.username }));

  expect(await dataOf(outsider.get('/blocks'))).toMatchObject([{ id, type: 'community', display_name: name }]);
  expect([await statuses(), await dataOf(outsider.get('/inbox'))]).toEqual([[404, 404], []]);
  expect(await dataOf(outsider.get('/discover/communities'))).not.toContainEqual(expect.objectContaining({ id }));
  await report(outsider, 'community', id);
  await report(outsider, 'plan', plan.id);
  await dataOf(outsider.delete(`/blocks/${id}`));
  expect(await statuses()).toEqual([200, 200]);
});

test('neither a member nor a community reaches its blocker by taking a new name', async () => {
  const [owner, ana, ben] = await named('Olu', 'Ana', 'Ben');
  const { id, path, name } = await newCommunity(owner);
  await dataOf(owner.post(`${path}/invitations`, { username: ana.username }));
  expect(await dataOf(ana.get('/inbox'))).toHaveLength(1);
  await dataOf(ana.post('/blocks', { community_id: id }));
  await block(ana, ben);
  await dataOf(owner.patch(path, { name: 'Hello again Ana' }));
  await dataOf(ben.put('/me/profile', { display_name: 'Call me Ana' }));

  expect(await dataOf(ana.get('/inbox'))).toEqual([]);
  expect((await dataOf(ana.get('/blocks'))).map((row) => row.display_name)).toEqual(['Ben', name]);
});

test('neither side of a block learns a new name from the people they met, or by blocking back', async () => {
  const [ana, ben] = await named('Ana', 'Ben');
  const namesIn = async (member, path) => (await dataOf(member.get(path))).map((row) => row.display_name);
  await connectMembers(ana, ben);
  await block(ana, ben);
  await dataOf(ana.put('/me/profile', { display_name: 'Nina' }));
  await dataOf(ben.put('/me/profile', { display_name: 'Call me Ana' }));
  expect([await namesIn(ana, '/me/met'), await namesIn(ben, '/me/met')]).toEqual([['Ben'], ['Ana']]);

  await block(ben, ana);
  expect(await namesIn(ben, '/blocks')).toEqual(['Ana']);
  await dataOf(ana.delete(`/blocks/${ben.id}`));
  expect(await namesIn(ana, '/me/met')).toEqual(['Ben']);
  await dataOf(ben.delete(`/blocks/${ana.id}`));
  expect(await namesIn(ben, '/me/met')).toEqual(['Nina']);
});

test('a community under review can be blocked by its reporters, and is missing to a stranger', async () => {
  const [owner, stranger, ...reporters] = await named('Olu', 'Sam', 'Ana', 'Ben', 'Cai');
  const { id } = await newCommunity(owner);
  for (const reporter of reporters) await report(reporter, 'community', id);
  await report(reporters[0], 'community', id);
  const statusFor = async (member) => (await member.post('/blocks', { community_id: id })).status;
  expect([await statusFor(reporters[2]), await statusFor(stranger)]).toEqual([200, 404]);
});
