import { beforeAll, expect, test } from 'vitest';

import { planChat, say } from '../../testing/chats';
import { dataOf } from '../../testing/client';
import { newCommunity } from '../../testing/community-scenes';
import { hoursAhead, newMember, plainPhoto, signUp } from '../../testing/scenes';
import { serverForSuite } from '../../testing/suite';
import { findUnusedPhotos } from '../photos/photos.queries';
import { discardPhotos } from '../photos/photos.service';

const server = serverForSuite({ STAFF_EMAILS: 'one@example.com,two@example.com' });
let staff;
beforeAll(async () => void (staff = await signUp(server, { email: 'one@example.com' })));

const report = (member, target_type, target_id, reason = 'scam') =>
  dataOf(member.post('/reports', { target_type, target_id, reason }));
const itemFor = async (id) => (await dataOf(staff.get('/staff/reports'))).find((item) => item.id === id);

test('someone who threatens in a community chat and then blocks can be reported', async () => {
  const [reader, writer] = [await newMember(server), await newMember(server)];
  const { conversation_id } = await newCommunity(await newMember(server), {}, reader, writer);
  const socket = await writer.connect();
  await say(socket, conversation_id, 'You will be sorry');
  const met = await dataOf(reader.get('/me/met'));
  expect(met).toMatchObject([{ id: writer.id, via: 'community' }]);

  await dataOf(writer.post('/blocks', { user_id: reader.id }));
  await say(socket, conversation_id, 'Anyone running today?');
  expect(await dataOf(reader.get('/me/met'))).toEqual(met);
  await report(reader, 'profile', writer.id);
  expect((await itemFor(writer.id)).reports[0].snapshot.messages[0].body).toBe('You will be sorry');
});

test("joining a community doesn't reveal a blocker who once wrote in it", async () => {
  const [blocker, blocked] = [await newMember(server), await newMember(server)];
  const { conversation_id, path } = await newCommunity(await newMember(server), {}, blocker);
  await say(await blocker.connect(), conversation_id, 'Good morning');
  await dataOf(blocker.post('/blocks', { user_id: blocked.id }));
  await dataOf(blocked.post(`${path}/join`));
  expect(await dataOf(blocked.get('/me/met'))).toEqual([]);
});

test('a repeated report adds its evidence, and stops a decision made without it', async () => {
  const { host, guests, chatId } = await planChat(server);
  await dataOf(host.put('/me/profile', { prompt_answer: 'First words' }));
  await report(guests[0], 'profile', host.id);
  const opened = await itemFor(host.id);
  await dataOf(host.put('/me/profile', { prompt_answer: 'Second words' }));
  await say(await host.connect(), chatId, 'You will be sorry');
  await report(guests[0], 'profile', host.id);

  const { report_count, reports, filings } = await itemFor(host.id);
  expect([report_count, reports[0].snapshot]).toMatchObject([
    1,
    { text: 'First words\n\nSecond words', messages: [{ body: 'You will be sorry' }] },
  ]);
  expect((await staff.post(`/staff/reports/${host.id}/dismiss`, { seen: opened.filings })).error?.code).toBe('changed');
  await dataOf(staff.post(`/staff/reports/${host.id}/dismiss`, { seen: filings }));
});

test('a reported photo that its owner removes stays for staff alone, until they decide', async () => {
  const [owner, reporter] = [await newMember(server), await newMember(server)];
  const { id, url } = await dataOf(owner.upload('/photos', await plainPhoto()));
  await report(reporter, 'profile', owner.id);
  await dataOf(owner.delete(url));
  const tidyUp = async () =>
    discardPhotos(server.ctx, await findUnusedPhotos(server.ctx.db, new Date(hoursAhead(-24))));
  await tidyUp();

  expect((await dataOf(owner.get('/me'))).photos).toHaveLength(1);
  expect((await itemFor(owner.id)).reports[0].snapshot.photo_ids).toContain(id);
  expect([(await staff.fetch(`/staff${url}`)).status, (await owner.fetch(url)).status]).toEqual([200, 404]);
  await dataOf(staff.post(`/staff/reports/${owner.id}/dismiss`));
  await tidyUp();
  expect(await server.ownerSql(`select from photos where id = '${id}'`)).toEqual([]);
});

test("staff see a plan's venue only when a guest reports it", async () => {
  const { guests, planId } = await planChat(server);
  await report(await newMember(server), 'plan', planId);
  await report(guests[0], 'plan', planId);
  expect((await itemFor(planId)).reports.map(({ snapshot }) => snapshot.text.includes('Venue: '))).toEqual([
    false,
    true,
  ]);
});

test("dismissing late reports doesn't undo a take-down", async () => {
  const { guests, planId } = await planChat(server, 4);
  await report(guests[0], 'plan', planId);
  await dataOf(staff.post(`/staff/reports/${planId}/hide`));
  for (const guest of guests.slice(1)) await report(guest, 'plan', planId);
  await dataOf(staff.post(`/staff/reports/${planId}/dismiss`));
  expect((await (await newMember(server)).get(`/plans/${planId}`)).status).toBe(404);
});

test('a report about a moderator waits for another', async () => {
  const moderator = await newMember(server, { email: 'two@example.com' });
  await report(await newMember(server), 'profile', moderator.id);
  expect((await moderator.post(`/staff/reports/${moderator.id}/dismiss`)).error?.code).toBe('own_account');
  await dataOf(staff.post(`/staff/reports/${moderator.id}/dismiss`));
});
