import type { Page } from '@playwright/test';

import { planChat, say } from '../backend/src/testing/chats';
import { newCommunity } from '../backend/src/testing/community-scenes';
import { connectMembers, dataOf, expect, newMember, newPlan, test } from './support';

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).last().click();
const text = (page: Page, words: string | RegExp) => page.getByText(words, { exact: true }).filter({ visible: true });
const members = (server, ...names: string[]) =>
  Promise.all(names.map((display_name) => newMember(server, { display_name })));

async function sendReport(page: Page, reason: string) {
  await page.getByRole('radio', { name: reason }).click();
  await press(page, 'Send report');
  await expect(text(page, 'Report sent')).toBeVisible();
}

test("check 6: a blocker's profile, plans and chat leave the other's open app, until they unblock", async ({
  server,
  openAs,
}) => {
  const [ana, ben] = await members(server, 'Ana', 'Ben');
  test.slow();
  const { title } = await newPlan(ana);
  await connectMembers(ana, ben);
  const [plans, people, chats] = await Promise.all(
    ['discover', 'discover', 'chats'].map((tab) => openAs(ben, `/app/${tab}`)),
  );
  await text(people, 'People').click();
  const traces = [text(plans, title), text(people, /^Ana/), text(chats, 'Ana')];
  for (const trace of traces) await expect(trace).toBeVisible();

  const blocker = await openAs(ana, `/app/people/${ben.id}`);
  await blocker.getByRole('button', { name: /^More/ }).click();
  await press(blocker, 'Block Ben');
  await press(blocker, 'Block');
  for (const trace of traces) await expect(trace).toHaveCount(0);

  await blocker.goto('/app/settings');
  await press(blocker, /Blocked list/);
  await press(blocker, 'Unblock');
  await blocker.getByRole('dialog').getByRole('button', { name: 'Unblock', exact: true }).click();
  await expect(text(blocker, 'Nobody is blocked')).toBeVisible();
  await expect(text(plans, title)).toBeVisible();
});

test('a plan, a community and a message are reported, and the third report marks the plan for its guests', async ({
  server,
  openAs,
}) => {
  const { host, guests, planId, chatId } = await planChat(server);
  const community = await newCommunity(host);
  await say(await host.connect(), chatId, 'Bring cash');
  for (const other of await members(server, 'Cai', 'Dee')) {
    await dataOf(other.post('/reports', { target_type: 'plan', target_id: planId, reason: 'scam' }));
  }

  const page = await openAs(guests[0], `/app${community.path}`);
  await press(page, 'Report or block');
  await press(page, 'Report community');
  await sendReport(page, 'Scam or spam');

  await page.goto(`/app/plans/${planId}`);
  await press(page, 'Report or block');
  await press(page, 'Report plan');
  await sendReport(page, 'Scam or spam');
  await press(page, 'Done');
  await expect(text(page, /^Under review/)).toBeVisible();

  await page.goto(`/app/chats/${chatId}`);
  await text(page, 'Bring cash').click({ delay: 700 });
  await press(page, 'Report message');
  await sendReport(page, 'Scam or spam');
  await press(page, 'Block Hana');
  await press(page, 'Block');
  await expect(text(page, 'Bring cash')).toHaveCount(0);
  expect(
    await server.ctx.db.selectFrom('reports').select('id').where('reporter_id', '=', guests[0].id).execute(),
  ).toHaveLength(3);
});

test('someone who sends a threat and then blocks its reader can still be reported', async ({ server, openAs }) => {
  const [ana, ben] = await members(server, 'Ana', 'Ben');
  const { conversation_id } = await connectMembers(ana, ben);
  await say(await ben.connect(), conversation_id, 'You will regret this');
  await dataOf(ben.post('/blocks', { user_id: ana.id }));

  const page = await openAs(ana, '/app/report-someone');
  await press(page, /Ben/);
  await page.getByLabel(/Anything to add/).fill('He threatened me.');
  await press(page, 'Send report');
  await expect(text(page, 'Choose a reason.')).toBeVisible();
  await sendReport(page, 'Threats or violence');
  await expect(text(page, /emergency services/)).toBeVisible();

  const [report] = await server.ctx.db.selectFrom('reports').selectAll().execute();
  expect(report).toMatchObject({ urgent: true, note: 'He threatened me.' });
  expect(JSON.stringify(report.snapshot)).toContain('You will regret this');
});

test('a block takes what was saved for offline reading off the device', async ({ server, openAs }) => {
  const [ana, ben] = await members(server, 'Anastasia', 'Ben');
  await connectMembers(ana, ben);
  const page = await openAs(ben, '/app/chats');
  await text(page, 'Anastasia').click();
  await press(page, 'Back');
  await page.getByRole('tab', { name: 'Me' }).click();
  const saved = () => page.evaluate(() => localStorage['local-plans.queries']);
  await expect.poll(saved).toContain('Anastasia');
  await dataOf(ana.post('/blocks', { user_id: ben.id }));
  await expect.poll(saved).not.toContain('Anastasia');
});

test('an outsider blocks a community', async ({ server, openAs }) => {
  const [owner, outsider] = await members(server, 'Ana', 'Ben');
  const { path, name } = await newCommunity(owner);
  const page = await openAs(outsider, `/app${path}`);
  await press(page, 'Report or block');
  await press(page, `Block ${name}`);
  await press(page, 'Block');
  await expect(text(page, name)).toHaveCount(0);
  expect(await dataOf(outsider.get('/blocks'))).toMatchObject([{ display_name: name }]);
});
