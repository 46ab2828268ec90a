import { expect, test } from 'vitest';

import { REPORT_LIMITS } from '../../../../contract/reports-limits';
import { planChat, say, threadOf } from '../../testing/chats';
import { dataOf } from '../../testing/client';
import { newCommunity } from '../../testing/community-scenes';
import { confirmGuest, connectMembers, newMember, newPlan } from '../../testing/scenes';
import { serverForSuite } from '../../testing/suite';
import { closeReports } from './reports.service';

const server = serverForSuite();
const members = (count: number) => Promise.all(Array.from({ length: count }, () => newMember(server)));
const report = (member, target_type, target_id, given = {}) =>
  member.post('/reports', { target_type, target_id, reason: 'scam', ...given });
const allReport = (reporters, type, id) => Promise.all(reporters.map((member) => dataOf(report(member, type, id))));
const statusOf = async (member, path) => (await member.get(path)).status;
const reportsOn = (id) => server.ctx.db.selectFrom('reports').selectAll().where('target_id', '=', id).execute();

test('repeats count once, and keep every note and the most urgent reason', async () => {
  const [ana, ben, cai] = await members(3);
  for (const given of [{ note: 'First' }, { reason: 'threat', note: 'Second' }, { note: 'Second' }, {}]) {
    await dataOf(report(ana, 'profile', ben.id, given));
  }
  expect(await reportsOn(ben.id)).toMatchObject([{ reason: 'threat', urgent: true, note: 'First\n\nSecond' }]);
  expect(await statusOf(cai, `/users/${ben.id}`)).toBe(200);
  expect((await report(ana, 'profile', ana.id)).status).toBe(403);
});

test('three reporters hide a profile, its guests keep their plan, and dismissed reporters cannot hide it again', async () => {
  const { host, guests, planId } = await planChat(server);
  const [onlooker, ...reporters] = await members(4);
  const target = { type: 'profile', id: host.id } as const;
  const seen = () => statusOf(onlooker, `/users/${host.id}`);

  await allReport(reporters, 'profile', host.id);
  expect([await seen(), await statusOf(onlooker, `/plans/${planId}`)]).toEqual([404, 404]);
  expect((await dataOf(guests[0].get(`/plans/${planId}`))).under_review).toBe(true);
  expect((await dataOf(host.get('/me'))).under_review).toBe(true);
  expect((await report(reporters[0], 'profile', host.id)).status).toBe(200);

  await closeReports(server.ctx, target, 'dismissed');
  await allReport(reporters, 'profile', host.id);
  expect(await seen()).toBe(200);
});

test('a hidden plan or community stays with those who are in it', async () => {
  const { host, guests, planId } = await planChat(server);
  const community = await newCommunity(host, {}, guests[0]);
  const [onlooker, ...reporters] = await members(4);
  await allReport(reporters, 'plan', planId);
  await allReport(reporters, 'community', community.id);

  for (const path of [`/plans/${planId}`, community.path]) {
    expect([await statusOf(onlooker, path), await statusOf(guests[0], path)]).toEqual([404, 200]);
  }
  expect(JSON.stringify(await dataOf(onlooker.get('/discover/plans')))).not.toContain(planId);
  expect((await report(onlooker, 'plan', planId)).status).toBe(404);
});

test('a message is reported only by those it reached, and three of them hide it', async () => {
  const { host, guests, requestIds, chatId } = await planChat(server, 3);
  const socket = await host.connect();
  const before = await say(socket, chatId, 'Before');
  await dataOf(host.post(`/requests/${requestIds[0]}/remove`));
  const after = await say(socket, chatId, 'After');

  expect((await report(guests[0], 'message', after.id)).status).toBe(404);
  expect((await report(await newMember(server), 'message', before.id)).status).toBe(404);
  await allReport(guests, 'message', before.id);
  expect(await threadOf(guests[1], chatId)).toEqual(['After']);
});

test('someone who threatens and then blocks is still listed and reported, and a purge leaves no trace of who', async () => {
  const [ana, ben] = await members(2);
  const { conversation_id } = await connectMembers(ana, ben);
  const threat = await say(await ben.connect(), conversation_id, 'You will regret this');
  const metBefore = await dataOf(ana.get('/me/met'));
  await dataOf(ben.post('/blocks', { user_id: ana.id }));
  expect(await dataOf(ana.get('/me/met'))).toEqual(metBefore);
  expect(metBefore).toMatchObject([{ id: ben.id, via: 'connection' }]);

  for (const [type, id] of [
    ['message', threat.id],
    ['profile', ben.id],
  ]) {
    await dataOf(report(ana, type, id, { reason: 'threat' }));
    const [{ snapshot, subject_id }] = await reportsOn(id);
    expect(subject_id).toBe(ben.id);
    expect(snapshot.messages.map(({ body }) => body)).toEqual(['Hello there.', 'You will regret this']);
  }

  await server.ownerSql(`delete from users where id = '${ben.id}'`);
  expect(await reportsOn(ben.id)).toEqual([]);
  const kept = JSON.stringify(await reportsOn(threat.id));
  expect(kept).toContain('You will regret this');
  expect(kept).not.toContain(ben.id);
});

test("a one-to-one plan's guests don't learn of each other from the people they met", async () => {
  const [host, first, second] = await members(3);
  const plan = await newPlan(host);
  await dataOf(first.post(`/requests/${await confirmGuest(host, first, plan.id)}/withdraw`));
  await confirmGuest(host, second, plan.id);
  expect(await dataOf(second.get('/me/met'))).toMatchObject([{ id: host.id }]);
  expect(await dataOf(host.get('/me/met'))).toHaveLength(2);
});

test('reports are limited each day', async () => {
  const [ana, ben] = await members(2);
  for (let sent = 0; sent < REPORT_LIMITS.perDay; sent++) await dataOf(report(ana, 'profile', ben.id));
  expect((await report(ana, 'profile', ben.id)).status).toBe(429);
});
