import { expect, test } from 'vitest';

import { DAYS_UNTIL_PURGE } from '../../../../contract/account-limits';
import { planChat, say, threadOf } from '../../testing/chats';
import { dataOf } from '../../testing/client';
import { newCommunity } from '../../testing/community-scenes';
import { confirmGuest, newMember, newPlan, readingOf } from '../../testing/scenes';
import { serverForSuite } from '../../testing/suite';
import { suspendMember } from './account.service';
import { purgeDeletedAccounts } from './deletion.service';

const server = serverForSuite();

async function deleteAndPurge(member) {
  await dataOf(member.post('/me/deletion'));
  await server.ownerSql(
    `update users set deleted_at = now() - interval '${DAYS_UNTIL_PURGE + 1} days' where id = '${member.id}'`,
  );
  await purgeDeletedAccounts(server.ctx);
  expect(await server.ownerSql(`select from users where id = '${member.id}'`)).toEqual([]);
}

test("guests keep their reading, notes and chat when their host is purged, without the host's words", async () => {
  const { host, guests, planId, chatId } = await planChat(server, 2);
  const [ana, bo] = guests;
  for (const guest of guests) await dataOf(guest.put(`/plans/${planId}/reading-opt-in`, { opt_in: true }));
  const side = `/readings/${(await readingOf(ana, planId)).id}/sides/${ana.id}`;
  await dataOf(ana.patch(side, { note: 'Ask about the boat' }));
  await deleteAndPurge(host);

  expect((await readingOf(ana, planId)).plan.title).toBe('A plan');
  expect((await dataOf(ana.get(side))).note).toBe('Ask about the boat');
  expect(await dataOf(ana.get('/me/met'))).toMatchObject([{ id: bo.id }]);
  expect([(await ana.get(`/plans/${planId}`)).status, await dataOf(ana.get('/me/plans?when=past'))]).toEqual([404, []]);
  await say(await bo.connect(), chatId, 'Shall we go anyway?');
  expect(await threadOf(ana, chatId)).toEqual(['Shall we go anyway?']);
  expect(await server.ownerSql(`select title, description, place_name, lat from plans where id = '${planId}'`)).toEqual(
    [{ title: 'A plan', description: '', place_name: '', lat: null }],
  );
  await deleteAndPurge(bo);
});

test("a replacement guest doesn't see the chat with a guest who was purged", async () => {
  const [host, first, second] = [await newMember(server), await newMember(server), await newMember(server)];
  const plan = await newPlan(host);
  await confirmGuest(host, first, plan.id);
  await say(await host.connect(), plan.conversation_id, 'Just for you');
  await deleteAndPurge(first);
  await confirmGuest(host, second, plan.id);
  expect(await threadOf(second, plan.conversation_id)).toEqual([]);
});

test("an heir's edit reopens a community whose held text was purged with its author", async () => {
  const [owner, heir] = [await newMember(server), await newMember(server)];
  const { path } = await newCommunity(owner, {}, heir);
  expect((await dataOf(owner.patch(path, { description: 'I will kill you' }))).under_review).toBe(true);
  await deleteAndPurge(owner);
  expect((await dataOf(heir.patch(path, { description: 'Easy runs.' }))).under_review).toBe(false);
});

test('a community whose only admin is suspended gets another, and the suspended member is told', async () => {
  const [owner, first, second] = [await newMember(server), await newMember(server), await newMember(server)];
  const { path } = await newCommunity(owner, {}, first, second);
  await suspendMember(server.ctx, owner.id, 'Spam');
  const roleOf = async (member) => (await dataOf(member.get(path))).membership.role;
  expect([await roleOf(first), await roleOf(second)]).toEqual(['admin', 'member']);
  expect(
    await server.ownerSql(`select from notices where user_id = '${owner.id}' and kind = 'suspended'`),
  ).toHaveLength(1);
});
