import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { CONNECTION_LIMITS } from '../../../../contract/connections-limits';
import { dataOf } from '../../testing/client';
import {
  confirmGuest,
  connectMembers,
  connectionBody,
  hoursAhead,
  newMember,
  newPlan,
  readingOf,
} from '../../testing/scenes';
import { serverForSuite } from '../../testing/suite';
import { endConnectionBetween } from './connections.service';

const server = serverForSuite();
const pair = (one = {}, other = {}) =>
  Promise.all([
    newMember(server, { display_name: 'Ana', ...one }),
    newMember(server, { display_name: 'Ben', ...other }),
  ]);
const ask = (from, to, given?) => from.post('/connections', connectionBody(to, given));
const move = (member, { id }, verb) => member.post(`/connections/${id}/${verb}`);
const listed = (member, status = '') => dataOf(member.get(`/connections${status && `?status=${status}`}`));
const profile = (viewer, other) => dataOf(viewer.get(`/users/${other.id}`));
const noticesOf = (member) =>
  server.ownerSql(`select kind, link from notices where user_id = '${member.id}' and topic = 'connections'`);
const linesOf = (chatId) =>
  server.ownerSql(`select sender_id, body from messages where conversation_id = '${chatId}' order by seq`);
const seatedIn = async (chatId) =>
  (await server.ownerSql(`select from conversation_members where conversation_id = '${chatId}' and left_seq is null`))
    .length;

test('accepting opens the chat with the message as its first line, and each step is noticed once', async () => {
  const [ana, ben] = await pair();
  const request = await dataOf(ask(ana, ben, { context_ref: '  Olá! Coffee? ' }));
  expect(request).toMatchObject({ status: 'pending', direction: 'sent', conversation_id: null });
  expect(await listed(ben, 'pending')).toMatchObject([{ direction: 'received', member: { id: ana.id } }]);

  const accepted = await dataOf(move(ben, request, 'accept'));
  expect(await dataOf(move(ben, request, 'accept'))).toEqual(accepted);
  expect(await linesOf(accepted.conversation_id)).toEqual([{ sender_id: ana.id, body: 'Olá! Coffee?' }]);
  expect((await profile(ana, ben)).connection).toMatchObject({
    status: 'accepted',
    conversation_id: accepted.conversation_id,
  });
  expect(await noticesOf(ben)).toEqual([{ kind: 'connection_requested', link: '/connections' }]);
  expect(await noticesOf(ana)).toEqual([{ kind: 'connection_accepted', link: `/chats/${accepted.conversation_id}` }]);
  expect([(await ask(ana, ben)).status, (await ask(ben, ana)).status]).toEqual([409, 409]);
});

test('a request needs a context that fits', async () => {
  const [ana, ben] = await pair({ interests: ['jazz', 'tea', 'chess'] });
  for (const given of [
    { context_type: undefined },
    { context_ref: ' \n' },
    { context_ref: 'x'.repeat(301) },
    { context_type: 'interest', context_ref: 'tea' },
    { context_type: 'interest', context_ref: 'film' },
    { context_type: 'plan', context_ref: 'coffee' },
    { context_type: 'plan', context_ref: randomUUID() },
  ]) {
    const { status, error } = await ask(ana, ben, given);
    expect([status, Object.keys(error.details)]).toEqual([422, [expect.stringMatching(/^context_/)]]);
  }
  expect((await ask(ana, ana)).status).toBe(403);
  expect(await profile(ana, ben)).toMatchObject({ shared_interests: ['jazz'], connection: null });

  const request = await dataOf(ask(ana, ben, { context_type: 'interest', context_ref: ' Jazz' }));
  expect(await linesOf((await dataOf(move(ben, request, 'accept'))).conversation_id)).toEqual([]);
  expect((await ask(await newMember(server), ben, { context_ref: '🍵'.repeat(300) })).status).toBe(200);
});

test('a plan is shared only by those who are going or went', async () => {
  const [[ana, ben], [host, waiting]] = [await pair(), await pair()];
  const [plan, cancelled] = [
    await newPlan(host, { kind: 'group', spots: 4 }),
    await newPlan(host, { kind: 'group', spots: 4, title: 'Called off' }),
  ];
  for (const guest of [ana, ben]) for (const { id } of [plan, cancelled]) await confirmGuest(host, guest, id);
  await dataOf(waiting.post(`/plans/${plan.id}/requests`));
  await dataOf(host.post(`/plans/${cancelled.id}/cancel`));
  const about = ({ id }) => ({ context_type: 'plan', context_ref: id });

  for (const refused of [
    ask(waiting, ana, about(plan)),
    ask(ana, waiting, about(plan)),
    ask(ana, ben, about(cancelled)),
  ]) {
    expect((await refused).error.code).toBe('not_shared');
  }
  expect((await ask(host, ana, about(plan))).status).toBe(200);
  server.setClock(hoursAhead(100));
  expect((await profile(ana, ben)).shared_plans).toEqual([{ id: plan.id, title: plan.title }]);
  expect(await dataOf(ask(ana, ben, about(plan)))).toMatchObject({ plan_title: plan.title });
});

test('romantic needs both to be here for more than friends, also when it is accepted', async () => {
  const [ana, ben] = await pair({ intent: 'friends' }, { intent: 'dating' });
  const romantic = { kind: 'romantic' };
  expect([(await ask(ana, ben, romantic)).status, (await ask(ben, ana, romantic)).status]).toEqual([403, 403]);
  await ana.put('/me/profile', { intent: 'both' });
  const request = await dataOf(ask(ana, ben, romantic));
  await ana.put('/me/profile', { intent: 'friends' });
  expect((await move(ben, request, 'accept')).error.code).toBe('friends_only');
});

test('nothing that the asker sees or tries tells a decline from silence', async () => {
  const ana = await newMember(server);
  const [declines, ignores] = await pair();
  const requests = [await dataOf(ask(ana, declines)), await dataOf(ask(ana, ignores))];
  const view = () =>
    Promise.all([listed(ana), listed(ana, 'pending'), listed(ana, 'declined'), profile(ana, declines), noticesOf(ana)]);
  const before = await view();
  expect((await dataOf(move(declines, requests[0], 'decline'))).status).toBe('declined');
  expect(await view()).toEqual(before);
  expect(await listed(declines, 'declined')).toHaveLength(1);

  async function probe(request, other) {
    const answers = [await ask(ana, other)];
    for (const verb of ['accept', 'decline', 'remove', 'withdraw', 'remove'])
      answers.push(await move(ana, request, verb));
    answers.push(await ask(ana, other));
    return answers.map(({ data, error }) => error?.code ?? data.status);
  }
  const outcomes = [
    'already_asked',
    'wrong_side',
    'wrong_side',
    'connection_moved',
    'withdrawn',
    'connection_moved',
    'already_asked',
  ];
  expect([await probe(requests[0], declines), await probe(requests[1], ignores)]).toEqual([outcomes, outcomes]);
});

test('whoever declined can change their mind', async () => {
  const [ana, ben] = await pair();
  const request = await dataOf(ask(ana, ben));
  await move(ben, request, 'decline');
  expect((await dataOf(move(ben, request, 'accept'))).status).toBe('accepted');
});

test("a withdrawn request is gone for whoever was asked, who can't accept it but can ask in turn", async () => {
  const [ana, ben] = await pair();
  const request = await dataOf(ask(ana, ben));
  expect((await move(ben, request, 'withdraw')).status).toBe(403);
  expect((await move(await newMember(server), request, 'accept')).status).toBe(404);
  await move(ana, request, 'withdraw');
  expect([await listed(ben), (await profile(ben, ana)).connection]).toEqual([[], null]);
  expect((await move(ben, request, 'accept')).status).toBe(409);
  await dataOf(ask(ben, ana));
  expect((await profile(ana, ben)).connection).toMatchObject({ status: 'pending', direction: 'received' });
});

test.each([0, 1])('either side can remove a connection, which ends its chat (side %i)', async (side) => {
  const members = await pair();
  const connection = await connectMembers(...members);
  expect(await seatedIn(connection.conversation_id)).toBe(2);
  expect(await dataOf(move(members[side], connection, 'remove'))).toMatchObject({
    status: 'removed',
    conversation_id: null,
  });
  expect([await seatedIn(connection.conversation_id), await listed(members[1 - side])]).toEqual([0, []]);
  expect((await move(members[1], connection, 'accept')).status).toBe(409);
  expect((await connectMembers(...members)).conversation_id).not.toBe(connection.conversation_id);
});

test.each([
  ['romantic', 'social', 'social'],
  ['social', 'romantic', 'social'],
  ['romantic', 'romantic', 'romantic'],
])('a %s and a %s request sent at once make one %s connection', async (first, second, kind) => {
  const [ana, ben] = await pair();
  await Promise.all([dataOf(ask(ana, ben, { kind: first })), dataOf(ask(ben, ana, { kind: second }))]);
  const connections = await listed(ana);
  expect(connections).toMatchObject([{ status: 'accepted', kind }]);
  expect(await linesOf(connections[0].conversation_id)).toHaveLength(2);
});

test('a block ends what a pair has, and lifting it gives a declined asker no second try', async () => {
  const [[ana, ben], cleo] = [await pair(), await newMember(server)];
  const request = await dataOf(ask(ana, ben));
  await move(ben, request, 'decline');
  const connection = await connectMembers(ana, cleo);

  await server.ownerSql(`insert into blocks values ('${ana.id}', '${ben.id}'), ('${cleo.id}', '${ana.id}')`);
  expect([await listed(ana), (await move(ben, request, 'accept')).status]).toEqual([[], 404]);
  expect(await ask(ana, cleo)).toEqual(await ask(ana, { id: randomUUID() }));
  for (const other of [ben, cleo]) await endConnectionBetween(server.ctx, ana.id, other.id);
  await server.ownerSql('delete from blocks');

  expect([await listed(ana), await seatedIn(connection.conversation_id)]).toEqual([[], 0]);
  expect((await ask(ana, ben)).error.code).toBe('already_asked');
});

test('pages through sent and received requests, newest first', async () => {
  const ana = await newMember(server);
  await server.ownerSql(`
    with made as (insert into users (email, profile_complete) select n || '@fans.example', true from generate_series(1, 25) n returning id)
    insert into connections (from_id, to_id, kind, context_type, context_ref, created_at)
    select least(id, '${ana.id}'), greatest(id, '${ana.id}'), 'social', 'message', 'Hi', now() - row_number() over () / 3 * interval '1 hour' from made`);
  const first = await ana.get('/connections');
  const rows = [...first.data, ...(await dataOf(ana.get(`/connections?cursor=${first.next}`)))];
  const times = rows.map(({ created_at }) => created_at);
  expect([rows.length, new Set(rows.map(({ id }) => id)).size]).toEqual([25, 25]);
  expect(times).toEqual([...times].sort().reverse());
});

test('requests are limited each day', async () => {
  const [ana, ben] = await pair();
  for (let sent = 0; sent < CONNECTION_LIMITS.requestsPerDay; sent++)
    expect((await ask(ana, ben)).status).not.toBe(429);
  expect((await ask(ana, ben)).status).toBe(429);
});

test("a romantic connection gives the pair's one-to-one readings its voice, through changes of plan", async () => {
  const [ana, ben] = await pair();
  async function readTogether(title) {
    const plan = await newPlan(ana, { title });
    await confirmGuest(ana, ben, plan.id);
    await readingOf(ben, plan.id);
    return plan;
  }
  const voices = (...plans) => Promise.all(plans.map(async ({ id }) => (await readingOf(ben, id)).voice));
  const earlier = await readTogether('Before');
  const request = await dataOf(ask(ana, ben, { kind: 'romantic' }));
  expect(await voices(earlier)).toEqual(['friendly']);

  await dataOf(move(ben, request, 'accept'));
  const later = await readTogether('After');
  expect(await voices(earlier, later)).toEqual(['romantic', 'romantic']);
  await dataOf(ana.patch(`/plans/${later.id}`, { category: 'food' }));
  expect(await voices(later)).toEqual(['romantic']);

  await dataOf(move(ben, request, 'remove'));
  await connectMembers(ana, ben);
  expect(await voices(earlier, later)).toEqual(['friendly', 'friendly']);
});
