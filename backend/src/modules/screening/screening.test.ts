import { randomUUID } from 'node:crypto';

import { afterEach, expect, test } from 'vitest';

import { listen, planChat, say, threadOf } from '../../testing/chats';
import { dataOf, type ApiCaller } from '../../testing/client';
import { newCommunity } from '../../testing/community-scenes';
import { confirmGuest, connectionBody, newMember, newPlan, readingOf } from '../../testing/scenes';
import { serverForSuite } from '../../testing/suite';
import { decideHeldText, setHidden } from './review.service';

const server = serverForSuite();
const BAD = 'Send nudes';

// One test's approved title must not turn up in the next one's Discover.
afterEach(() => server.ownerSql(`update plans set moderation = 'hidden'`));

const queueOf = ({ id }: { id: string }) =>
  server.ctx.db
    .selectFrom('held_texts')
    .selectAll()
    .where('author_id', '=', id)
    .where('status', '=', 'waiting')
    .execute();

async function decide(author: { id: string }, approve: boolean) {
  const [held] = await queueOf(author);
  await decideHeldText(server.ctx, held.id, approve);
  return held.id;
}

async function expectUnseenBy(member: ApiCaller, ...paths: string[]) {
  const lists = ['/inbox', '/conversations', '/readings', '/connections', '/discover/plans', '/discover/people'];
  for (const path of [...lists, ...paths]) expect(JSON.stringify(await dataOf(member.get(path)))).not.toMatch(/nudes/i);
}

test.each([
  ['display_name', BAD],
  ['username', 'send_nudes'],
])('a held %s hides the member until a clean edit', async (field, text) => {
  const { host, guests, chatId } = await planChat(server);
  await say(await guests[0].connect(), chatId, 'Hello');
  const own = await dataOf(guests[0].put('/me/profile', { [field]: text }));
  expect(own).toMatchObject({ [field]: text, held: { [field]: 'waiting' } });
  expect((await host.get(`/users/${own.id}`)).status).toBe(404);
  await expectUnseenBy(host, `/conversations/${chatId}/messages`);

  expect(await dataOf(guests[0].put('/me/profile', { [field]: 'sam' }))).toMatchObject({ held: null });
  expect(await dataOf(host.get(`/users/${own.id}`))).toMatchObject({ [field]: 'sam' });
  expect(await queueOf(own)).toEqual([]);
});

test('a held prompt answer hides only itself, and its approval outlasts the next save', async () => {
  const [author, other] = [await newMember(server, { prompt_answer: BAD }), await newMember(server)];
  const seen = async () => (await dataOf(other.get(`/users/${author.id}`))).prompt_answer;
  expect(await seen()).toBe('');
  const id = await decide(author, true);
  await dataOf(author.put('/me/profile', { prompt_answer: BAD }));
  expect(await seen()).toBe(BAD);
  await expect(decideHeldText(server.ctx, id, false)).rejects.toMatchObject({ code: 'already_decided' });
});

test.each(['title', 'description', 'place_name'])("a plan's held %s is kept from its guests too", async (field) => {
  const [host, guest, stranger] = await Promise.all([1, 2, 3].map(() => newMember(server)));
  const plan = await newPlan(host);
  const path = `/plans/${plan.id}`;
  await confirmGuest(host, guest, plan.id);
  const reading = await readingOf(guest, plan.id);

  expect(await dataOf(host.patch(path, { [field]: BAD }))).toMatchObject({
    [field]: BAD,
    held: { [field]: 'waiting' },
  });
  expect((await stranger.get(path)).status).toBe(404);
  await expectUnseenBy(guest, path, `/readings/${reading.id}`, `/conversations/${plan.conversation_id}`);
  await decide(host, true);
  expect(await dataOf(guest.get(path))).toMatchObject({ [field]: BAD, held: null });
  expect((await stranger.get(path)).status).toBe(200);
});

test('a rejection tells the author, and neither a new save nor a restore undoes it', async () => {
  const [host, stranger] = [await newMember(server), await newMember(server)];
  const { id, starts_at } = await newPlan(host, { title: BAD });
  expect((await newPlan(host, { title: BAD, starts_at })).id).toBe(id);
  await decide(host, false);
  expect(await dataOf(host.get('/inbox'))).toMatchObject([{ kind: 'text_rejected', link: `/plans/${id}` }]);
  expect(await dataOf(host.patch(`/plans/${id}`, { title: BAD }))).toMatchObject({ held: { title: 'rejected' } });
  for (const hidden of [true, false]) await setHidden(server.ctx, { type: 'plan', id }, hidden);
  expect((await stranger.get(`/plans/${id}`)).status).toBe(404);
});

test("a clean edit doesn't undo a take-down", async () => {
  const [host, stranger] = [await newMember(server), await newMember(server)];
  const { id } = await newPlan(host, { title: BAD });
  await setHidden(server.ctx, { type: 'plan', id }, true);
  await dataOf(host.patch(`/plans/${id}`, { title: 'Tea' }));
  expect((await stranger.get(`/plans/${id}`)).status).toBe(404);
  await setHidden(server.ctx, { type: 'plan', id }, false);
  expect(await dataOf(stranger.get(`/plans/${id}`))).toMatchObject({ title: 'Tea' });
});

test('a request arrives without its held message', async () => {
  const [host, guest] = [await newMember(server), await newMember(server)];
  const path = `/plans/${(await newPlan(host)).id}`;
  await dataOf(guest.post(`${path}/requests`, { message: BAD }));
  expect(await dataOf(guest.get(path))).toMatchObject({ request_held: { message: 'waiting' } });
  expect((await dataOf(host.get(path))).requests).toMatchObject([{ message: null }]);
  await decide(guest, true);
  expect((await dataOf(host.get(path))).requests).toMatchObject([{ message: BAD }]);
});

test.each(['before', 'after'])("a connection's held message, approved %s acceptance, opens the chat", async (when) => {
  const [from, to] = [await newMember(server), await newMember(server)];
  const asked = await dataOf(from.post('/connections', connectionBody(to, { context_ref: BAD })));
  expect(asked).toMatchObject({ context_ref: BAD, held: { context_ref: 'waiting' } });
  await expectUnseenBy(to, `/users/${from.id}`);

  if (when === 'before') await decide(from, true);
  const { conversation_id } = await dataOf(to.post(`/connections/${asked.id}/accept`));
  if (when === 'after') {
    await expectUnseenBy(to, `/conversations/${conversation_id}/messages`);
    await decide(from, true);
  }
  expect(await threadOf(to, conversation_id)).toEqual([BAD]);
  expect(await queueOf(from)).toEqual([]);
});

test.each(['name', 'description'])("a community's held %s is kept from its members too", async (field) => {
  const [owner, member, stranger] = await Promise.all([1, 2, 3].map(() => newMember(server)));
  const { path, ...community } = await newCommunity(owner, { [field]: BAD });
  expect(community).toMatchObject({ [field]: BAD, held: { [field]: 'waiting' } });
  expect((await stranger.get(path)).status).toBe(404);

  await dataOf(owner.patch(path, { [field]: 'Runners' }));
  await dataOf(member.post(`${path}/join`));
  await dataOf(owner.patch(path, { [field]: BAD }));
  await expectUnseenBy(member, path);
});

test('a held chat message is queued once, and approval delivers it as the newest', async () => {
  const { host, guests, chatId } = await planChat(server);
  const [sender, reader] = await Promise.all([host, guests[0]].map(listen));
  const clientId = randomUUID();
  for (let tries = 0; tries < 2; tries++) {
    expect(await say(sender.socket, chatId, 'I will hurt you', clientId)).toMatchObject({ moderation: 'flagged' });
  }
  await say(sender.socket, chatId, 'Sorry');
  expect(await queueOf(host)).toMatchObject([{ rules: ['threat.violence'], urgent: true }]);
  expect(await reader.bodies()).toEqual(['Sorry']);

  await decide(host, true);
  expect(await reader.bodies()).toEqual(['Sorry', 'I will hurt you']);
  expect(await threadOf(guests[0], chatId, '?after_seq=2')).toEqual(['I will hurt you']);
});
