import { expect, test } from 'vitest';

import { dataOf } from '../../testing/client';
import { newCommunity } from '../../testing/community-scenes';
import { newMember } from '../../testing/scenes';
import { serverForSuite } from '../../testing/suite';
import { leaveAllCommunities } from './memberships.service';

const server = serverForSuite();
const members = (count: number) => Promise.all(Array.from({ length: count }, () => newMember(server)));
const ids = async (call) => (await dataOf(call)).map(({ id }) => id);
const standing = async (member, path) => (await dataOf(member.get(path))).membership;
const news = async (member) => (await dataOf(member.get('/inbox'))).map(({ text }) => text);
const chatStatus = async (member, { conversation_id }) =>
  (await member.get(`/conversations/${conversation_id}/messages`)).status;
const block = (one, other) => server.ownerSql(`insert into blocks values ('${one.id}', '${other.id}')`);

test('an open community is joined at once, and counted once however often it is asked', async () => {
  const [owner, joiner] = await members(2);
  const community = await newCommunity(owner);
  const answers = await Promise.all([1, 2, 3].map(() => dataOf(joiner.post(`${community.path}/join`))));
  for (const answer of answers)
    expect(answer).toMatchObject({ member_count: 2, conversation_id: community.conversation_id });

  for (let repeat = 0; repeat < 2; repeat++) await dataOf(joiner.post(`${community.path}/leave`));
  expect(await dataOf(joiner.get(community.path))).toMatchObject({ member_count: 1, membership: null });
  expect(await chatStatus(joiner, community)).toBeGreaterThan(400);
});

test('a request waits outside until an admin approves it', async () => {
  const [owner, member, asker] = await members(3);
  const community = await newCommunity(owner, { join_mode: 'approval' }, member);
  const { path } = community;
  for (let repeat = 0; repeat < 2; repeat++) {
    const asked = await dataOf(asker.post(`${path}/join`));
    expect(asked).toMatchObject({ member_count: 2, conversation_id: null, membership: { status: 'requested' } });
  }
  expect(await chatStatus(asker, community)).toBeGreaterThan(400);
  expect(await news(owner)).toEqual(['Robin asked to join “Sunrise Runners”.']);
  expect(await ids(owner.get(`${path}/members?status=requested`))).toEqual([asker.id]);
  expect([(await dataOf(owner.get(path))).waiting_count, (await dataOf(member.get(path))).waiting_count]).toEqual([
    1, 0,
  ]);
  expect((await member.get(`${path}/members?status=requested`)).status).toBe(403);
  for (const caller of [member, asker])
    expect((await caller.post(`${path}/members/${asker.id}/approve`)).status).toBe(403);

  await dataOf(owner.post(`${path}/members/${asker.id}/approve`));
  expect((await owner.post(`${path}/members/${asker.id}/approve`)).status).toBe(409);
  expect(await ids(asker.get(`${path}/members`))).toEqual([owner.id, member.id, asker.id]);
  expect(await chatStatus(asker, community)).toBe(200);
  expect(await news(asker)).toEqual(['You are now a member of “Sunrise Runners”.']);
});

test('a request can be cancelled, declined, or answered with an invitation', async () => {
  const [owner, asker] = await members(2);
  const { path } = await newCommunity(owner, { join_mode: 'approval' });
  const after = async (act) => {
    await dataOf(asker.post(`${path}/join`));
    await dataOf(act());
    return (await standing(asker, path))?.status;
  };
  expect(await after(() => asker.post(`${path}/leave`))).toBeUndefined();
  expect(await after(() => owner.post(`${path}/members/${asker.id}/decline`))).toBeUndefined();
  expect(await after(() => owner.post(`${path}/invitations`, { username: asker.username }))).toBe('active');
});

test('an invite-only community takes only those who accept an invitation that still stands', async () => {
  const [owner, guest] = await members(2);
  const { path } = await newCommunity(owner, { join_mode: 'invite' });
  const invite = () => owner.post(`${path}/invitations`, { username: ` @${guest.username.toUpperCase()} ` });
  const join = async () => (await guest.post(`${path}/join`)).error?.code;
  expect(await join()).toBe('invite_only');

  await Promise.all([dataOf(invite()), dataOf(invite())]);
  expect(await news(guest)).toEqual(['Robin invited you to join “Sunrise Runners”.']);
  expect(await dataOf(guest.get(path))).toMatchObject({ member_count: 1, conversation_id: null });
  await dataOf(guest.post(`${path}/leave`));
  expect(await join()).toBe('invite_only');
  await dataOf(invite());
  await dataOf(owner.post(`${path}/members/${guest.id}/uninvite`));
  expect(await join()).toBe('invite_only');

  await dataOf(invite());
  expect(await join()).toBeUndefined();
  expect((await invite()).status).toBe(409);
  expect((await guest.post(`${path}/invitations`, { username: owner.username })).status).toBe(403);
});

test('a blocked name and an unknown one answer alike', async () => {
  const [owner, blocker] = await members(2);
  const { path } = await newCommunity(owner);
  await block(blocker, owner);
  const unknown = await owner.post(`${path}/invitations`, { username: 'nobody.here' });
  expect(unknown.status).toBe(404);
  expect(await owner.post(`${path}/invitations`, { username: blocker.username })).toEqual(unknown);
});

test('members in a block are missing from each other’s roster and count', async () => {
  const [owner, one, other] = await members(3);
  const { path } = await newCommunity(owner, {}, one, other);
  await block(one, other);
  for (const viewer of [one, other]) {
    expect(await ids(viewer.get(`${path}/members`))).toEqual([owner.id, viewer.id]);
    expect((await dataOf(viewer.get('/me/communities')))[0].member_count).toBe(2);
  }
  expect((await dataOf(owner.get(path))).member_count).toBe(3);
});

test('a removal lasts until an admin lifts it', async () => {
  const [owner, member] = await members(2);
  const community = await newCommunity(owner, {}, member);
  const { path } = community;
  await dataOf(owner.post(`${path}/members/${member.id}/remove`));
  expect(await chatStatus(member, community)).toBeGreaterThan(400);
  expect((await news(member))[0]).toBe('You were removed from “Sunrise Runners”.');
  expect(await ids(member.get('/me/communities'))).toEqual([]);
  await dataOf(member.post(`${path}/leave`));
  expect((await member.post(`${path}/join`)).error?.code).toBe('removed');
  expect((await owner.post(`${path}/invitations`, { username: member.username })).status).toBe(409);

  await dataOf(owner.post(`${path}/members/${member.id}/lift`));
  expect((await dataOf(member.post(`${path}/join`))).member_count).toBe(2);
});

test('admins promote; only the owner demotes or removes an admin; nobody removes the owner', async () => {
  const [owner, first, second] = await members(3);
  const { path } = await newCommunity(owner, {}, first, second);
  const move = async (actor, target, verb) => (await actor.post(`${path}/members/${target.id}/${verb}`)).error?.code;
  expect(await move(first, first, 'promote')).toBe('admin_only');
  expect([await move(owner, first, 'promote'), await move(first, second, 'promote')]).toEqual([undefined, undefined]);
  expect((await news(second))[0]).toBe('You are now an admin of “Sunrise Runners”.');
  for (const verb of ['demote', 'remove']) {
    expect([await move(first, second, verb), await move(first, owner, verb)]).toEqual(['owner_only', 'is_owner']);
  }
  await Promise.all([move(owner, first, 'demote'), move(owner, second, 'remove')]);
  expect(await standing(first, path)).toMatchObject({ status: 'active', role: 'member' });
  expect(await standing(second, path)).toMatchObject({ status: 'removed', role: 'member' });
});

test('when the owner goes, the longest-serving admin takes over, else member, and an empty one closes', async () => {
  const [owner, oldest, admin, newerAdmin, newest, invited] = await members(6);
  const { path } = await newCommunity(owner, {}, oldest, admin, newerAdmin, newest);
  for (const { id } of [admin, newerAdmin]) await dataOf(owner.post(`${path}/members/${id}/promote`));
  await dataOf(owner.post(`${path}/invitations`, { username: invited.username }));

  for (const heir of [owner, admin, newerAdmin, oldest, newest]) {
    expect(await standing(heir, path)).toMatchObject({ role: 'admin', owner: true });
    await dataOf(heir.post(`${path}/leave`));
  }
  expect((await invited.get(path)).status).toBe(404);
});

test('a deleted account leaves every community, handing on or closing its own', async () => {
  const [leaver, other] = await members(2);
  const handedOn = await newCommunity(leaver, {}, other);
  const closed = await newCommunity(leaver, { name: 'Only me' });
  const left = await newCommunity(other, {}, leaver);
  await server.ownerSql(`update users set status = 'deletion_pending' where id = '${leaver.id}'`);
  await leaveAllCommunities(server.ctx, leaver.id);

  for (const { path } of [handedOn, left])
    expect(await dataOf(other.get(path))).toMatchObject({ member_count: 1, membership: { owner: true } });
  expect((await other.get(closed.path)).status).toBe(404);
});

test('a roster comes in pages', async () => {
  const [owner, ...rest] = await members(22);
  const { path } = await newCommunity(owner);
  await Promise.all(rest.map((member) => dataOf(member.post(`${path}/join`))));
  const first = await owner.get(`${path}/members`);
  const second = await ids(owner.get(`${path}/members?cursor=${first.next}`));
  expect([...first.data.map(({ id }) => id), ...second].sort()).toEqual([owner, ...rest].map(({ id }) => id).sort());
  expect((await dataOf(owner.get(path))).member_count).toBe(22);
});
