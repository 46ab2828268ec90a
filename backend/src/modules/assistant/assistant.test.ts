import { expect, test } from 'vitest';

import { dataOf } from '../../testing/client';
import { CITY, confirmGuest, connectMembers, newMember, newPlan } from '../../testing/scenes';
import { serverForSuite } from '../../testing/suite';

const server = serverForSuite({ RATE_LIMITS: 'off' });
const ask = (member, given = {}) =>
  member.post('/assistant/draft', { kind: 'plan', prompt: 'coffee tomorrow', ...given });
const askMany = (member, count) => Promise.all(Array.from({ length: count }, () => ask(member)));
const moveTo = (member, city_id) => dataOf(member.put('/me/profile', { city_id }));

async function statusAt(member, instant) {
  server.setClock(instant);
  return (await ask(member)).status;
}

test('exactly 20 of 50 requests at once get a draft, even with rate limits off, and help is never refused', async () => {
  const member = await newMember(server);
  server.setClock('2027-05-10T12:00Z');
  const answers = await askMany(member, 50);
  const left = answers.filter(({ status }) => status === 200).map(({ data }) => data.drafts_left);
  expect(left.toSorted((one, other) => one - other)).toEqual([...Array(20).keys()]);
  expect(await ask(member)).toMatchObject({ status: 429, error: { message: 'Daily draft limit reached' } });
  expect(await dataOf(ask(member, { prompt: 'he is following me' }))).toEqual({
    kind: 'help',
    text: expect.stringContaining('emergency number'),
  });
});

test('drafts come back at local midnight', async () => {
  const member = await newMember(server, { city_id: CITY.tokyo });
  server.setClock('2027-05-10T01:00Z');
  await askMany(member, 20);
  expect(await statusAt(member, '2027-05-10T14:59Z')).toBe(429);
  server.setClock('2027-05-10T15:00Z');
  expect(await dataOf(ask(member))).toMatchObject({ drafts_left: 19, plan: { starts_local: '2027-05-12T10:00' } });
});

test.each([
  ['west', CITY.tokyo, CITY.losAngeles],
  ['east', CITY.losAngeles, CITY.tokyo],
])('flying %s over the date line brings no second 20', async (_, from, to) => {
  const member = await newMember(server, { city_id: from });
  server.setClock('2027-05-10T08:00Z');
  await askMany(member, 20);
  await moveTo(member, to);
  expect(await statusAt(member, '2027-05-10T20:00Z')).toBe(429);
  expect(await statusAt(member, '2027-05-11T07:00Z')).toBe(200);
});

test('bad input and help use up no draft', async () => {
  const member = await newMember(server);
  for (const given of [{ prompt: ' \n' }, { prompt: 'a'.repeat(501) }, { prompt: 7 }, { kind: 'poem' }]) {
    expect((await ask(member, given)).status).toBe(422);
  }
  expect((await ask(member, { conversation_id: member.id })).status).toBe(404);
  await dataOf(ask(member, { prompt: 'I feel unsafe' }));
  expect((await dataOf(ask(member))).drafts_left).toBe(19);
});

test('a drafted plan can be published as it is, and asking again gives another', async () => {
  const member = await newMember(server);
  const [first, second] = [await dataOf(ask(member)), await dataOf(ask(member))];
  expect(second.text).not.toBe(first.text);
  const { title, category, starts_local } = first.plan;
  const ends_local = starts_local.replace('T10', 'T11');
  expect(await newPlan(member, { title, category, starts_local, ends_local })).toMatchObject({ title, status: 'open' });
});

test('it uses a chat only while its asker has it, and sends nothing', async () => {
  const ana = await newMember(server, { display_name: 'Ana', interests: ['chess', 'jazz', 'yoga'] });
  const [ben, stranger] = [await newMember(server), await newMember(server)];
  const { conversation_id } = await connectMembers(ana, ben);
  const opener = { kind: 'message', prompt: 'break the ice', conversation_id };
  expect((await dataOf(ask(ben, opener))).text).toMatch(/^Hi Ana\. .*jazz/);
  expect(await dataOf(ben.get(`/conversations/${conversation_id}/messages`))).toHaveLength(1);
  expect((await ask(stranger, opener)).status).toBe(404);

  await server.ownerSql(`update users set status = 'suspended' where id = '${ana.id}'`);
  expect((await dataOf(ask(ben, opener))).text).not.toContain('Ana');
  await server.ownerSql(`insert into blocks (blocker_id, blocked_id) values ('${ana.id}', '${ben.id}')`);
  expect((await ask(ben, opener)).status).toBe(404);
});

test('in a plan’s chat it knows the plan', async () => {
  const [host, guest] = [await newMember(server), await newMember(server)];
  const { id } = await newPlan(host);
  await confirmGuest(host, guest, id);
  const { conversation_id } = await dataOf(guest.get(`/plans/${id}`));
  const { text } = await dataOf(ask(guest, { kind: 'message', prompt: 'are we still on?', conversation_id }));
  expect(text).toContain('“Coffee by the river”');
});
