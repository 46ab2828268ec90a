import { expect, test } from 'vitest';

import { planChat, say } from '../../testing/chats';
import { dataOf, nextEvent } from '../../testing/client';
import { newCommunity } from '../../testing/community-scenes';
import { confirmGuest, connectMembers, newMember, newPlan, signUp } from '../../testing/scenes';
import { serverForSuite } from '../../testing/suite';
import { correctBirthDate, liftSuspension, suspendMember } from './account.service';

const server = serverForSuite();

test('a suspended member is signed out, and on return can only see why, write to support or leave', async () => {
  const { host, guests } = await planChat(server);
  const closed = nextEvent(await host.connect(), 'disconnect');
  await suspendMember(server.ctx, host.id, 'Spam.');
  await closed;
  expect((await host.get('/me')).status).toBe(401);
  expect((await dataOf(guests[0].get('/inbox')))[0]).toMatchObject({ kind: 'plan_cancelled', actor: null });

  const back = await signUp(server, { email: host.email });
  expect(await dataOf(back.get('/me'))).toMatchObject({ status: 'suspended', suspension_reason: 'Spam.' });
  expect((await back.get('/discover/plans')).error?.code).toBe('suspended');
  await dataOf(back.post('/support/tickets', { subject: 'Appeal', body: 'It was not spam.' }));

  await liftSuspension(server.ctx, host.id);
  expect(await dataOf(back.get('/me'))).toMatchObject({ status: 'active', suspension_reason: null });
});

test('a corrected birth date moves the sun sign, and must be an adult’s', async () => {
  const member = await newMember(server);
  await correctBirthDate(server.ctx, member.id, '1992-06-10');
  await expect(correctBirthDate(server.ctx, member.id, `${new Date().getFullYear() - 17}-01-01`)).rejects.toThrow(
    'under 18',
  );
  expect(await dataOf(member.get('/me'))).toMatchObject({ birth_date: '1992-06-10', sun_sign: 'gemini' });
});

test('deletion, confirmed twice at once, takes the member out of everything once', async () => {
  const {
    host: leaver,
    guests: [friend],
    chatId,
  } = await planChat(server);
  const joined = await newPlan(friend);
  await confirmGuest(friend, leaver, joined.id);
  await connectMembers(leaver, friend);
  const community = await newCommunity(leaver, {}, friend);
  const socket = await leaver.connect();
  await say(socket, chatId, 'Bye');

  const closed = nextEvent(socket, 'disconnect');
  const answers = await Promise.all([leaver.post('/me/deletion'), leaver.post('/me/deletion')]);
  await closed;
  expect(answers.map(({ status }) => status).sort()).toEqual([200, expect.toBeOneOf([200, 401])]);

  expect((await leaver.get('/me')).status).toBe(401);
  expect((await friend.get(`/users/${leaver.id}`)).status).toBe(404);
  expect(await dataOf(friend.get(`/plans/${joined.id}`))).toMatchObject({ status: 'open', spots_left: 1 });
  expect(await dataOf(friend.get('/connections?status=accepted'))).toEqual([]);
  expect(await server.ownerSql(`select owner_id from communities where id = '${community.id}'`)).toEqual([
    { owner_id: friend.id },
  ]);
  expect(await dataOf(friend.get(`/conversations/${chatId}/messages`))).toMatchObject([
    { body: 'Bye', sender: { display_name: 'Deleted user' } },
  ]);
  const inbox = await dataOf(friend.get('/inbox'));
  expect(inbox.filter(({ kind }: { kind: string }) => ['plan_left', 'plan_cancelled'].includes(kind))).toMatchObject([
    { kind: 'plan_left', actor: null },
    { kind: 'plan_cancelled', actor: null },
  ]);
});

test('a suspended guest gives up their spot, and the host’s app is told to drop its copies', async () => {
  const [host, guest] = [await newMember(server), await newMember(server)];
  const plan = await newPlan(host);
  await confirmGuest(host, guest, plan.id);
  const outdated = nextEvent(await host.connect(), 'view:changed');
  await suspendMember(server.ctx, guest.id, 'Threats');
  await outdated;
  expect(await dataOf(host.get(`/plans/${plan.id}`))).toMatchObject({ status: 'open', spots_left: 1 });
});
