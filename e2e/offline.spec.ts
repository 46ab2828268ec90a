import { dataOf, expect, newMember, newPlan, readingOf, test } from './support';
import { button, expectBubbles, faultyLine, planChat, say, sharedPlan, storedBodies, write } from './support/chat';

const banner = (page) => page.getByText('Can’t reach the server. Reconnecting…');
const sending = (page) => page.getByText('Sending…', { exact: true });

async function goOffline(page) {
  await page.context().setOffline(true);
  await expect(banner(page)).toBeVisible();
}

test('check 9: a message written offline shows "sending", and is then delivered once', async ({ server, openAs }) => {
  const { host, guest, chatId, path } = await planChat(server);
  const page = await openAs(guest, path);
  await expect(page.getByText('Say hello')).toBeVisible();
  await goOffline(page);
  await write(page, 'On my way');
  await expect(sending(page)).toBeVisible();
  expect(await storedBodies(host, chatId)).toEqual([]);

  await page.context().setOffline(false);
  await expect(sending(page)).toHaveCount(0);
  await expectBubbles(page, ['On my way']);
  expect(await storedBodies(host, chatId)).toEqual(['On my way']);
});

test('a lost ack and a server restart leave one message, acked under the same id', async ({ server, openAs }) => {
  const { host, guest, chatId, path } = await planChat(server);
  const page = await openAs(guest, path);
  await expect(page.getByText('Say hello')).toBeVisible();
  const line = await faultyLine(page);
  line.dropFromServer = (frame) => frame.includes('"message:');
  await page.reload();
  await expect(page.getByText('Say hello')).toBeVisible();
  await expect.poll(() => line.received.some((frame) => frame.startsWith('40'))).toBe(true);
  await write(page, 'Did this arrive?');
  await expect.poll(() => storedBodies(host, chatId)).toHaveLength(1);

  await server.restart(async () => (line.dropFromServer = () => false));
  await expect.poll(() => page.evaluate(() => localStorage['local-plans.outbox'])).not.toContain('Did this arrive?');
  await expectBubbles(page, ['Did this arrive?']);
  await expect(sending(page)).toHaveCount(0);
  const acks = line.received.filter((frame) => frame.includes('message:ack'));
  expect(acks.length).toBeGreaterThan(1);
  expect(new Set(acks.map((frame) => JSON.parse(frame.slice(2))[1].id)).size).toBe(1);
  expect(await storedBodies(host, chatId)).toEqual(['Did this arrive?']);
});

test('two queued messages outlive the app, and go once and in order from any screen', async ({ server, openAs }) => {
  const { host, guest, chatId, path } = await planChat(server);
  const page = await openAs(guest, path);
  await expect(page.getByText('Say hello')).toBeVisible();
  await goOffline(page);
  await write(page, 'First', 'Second');
  await expect(sending(page)).toHaveCount(2);
  const context = page.context();
  await page.close();

  await context.setOffline(false);
  const reopened = await context.newPage();
  await reopened.goto('/app/discover');
  await expect.poll(() => storedBodies(host, chatId)).toEqual(['First', 'Second']);
  await reopened.goto(path);
  await expectBubbles(reopened, ['First', 'Second']);
  await expect(sending(reopened)).toHaveCount(0);
});

test('what was missed offline is fetched, with no twins', async ({ server, openAs }) => {
  const { host, guest, chatId, path } = await planChat(server);
  const page = await openAs(guest, path);
  await expect(page.getByText('Say hello')).toBeVisible();
  await goOffline(page);
  await say(host, chatId, 'One', 'Two');
  await page.context().setOffline(false);
  await say(host, chatId, 'Three');
  await expectBubbles(page, ['One', 'Two', 'Three']);
});

test('removed from the first of two plans: that message is "Not sent", and the other goes', async ({
  server,
  openAs,
}) => {
  const { host, guest, ...first } = await planChat(server, { title: 'Morning swim' });
  const second = await sharedPlan(host, guest, { title: 'Evening jazz' });
  const page = await openAs(guest, '/app/chats');
  await expect(button(page, /^Evening jazz/)).toBeVisible();
  await goOffline(page);
  for (const [title, body] of [
    [/^Morning swim/, 'Bringing towels'],
    [/^Evening jazz/, 'Got tickets'],
  ] as const) {
    await button(page, title).click();
    await write(page, body);
    await button(page, 'Back').click();
  }
  await dataOf(host.post(`/requests/${first.requestId}/remove`));

  await page.context().setOffline(false);
  await expect(button(page, /^Evening jazz, You: Got tickets/)).toBeVisible();
  expect(await storedBodies(host, second.chatId)).toEqual(['Got tickets']);
  expect(await storedBodies(host, first.chatId)).toEqual([]);
  await button(page, 'Morning swim, Not sent, Bringing towels').click();
  await expect(page.getByRole('alert')).toHaveText(/^Not sent · ./);
  await button(page, 'Delete').click();
  await expectBubbles(page, []);
  await button(page, 'Back').click();
  await expect(button(page, /^Morning swim/)).toHaveCount(0);
});

test('after a restart offline, Discover, chats and confirmed plans can be read', async ({ server, openAs }) => {
  const { host, guest, chatId } = await planChat(server);
  await newPlan(host, { title: 'Board games' });
  await say(host, chatId, 'I’ll wear a red scarf');
  const page = await openAs(guest, '/app/discover');
  await button(page, /Board games/).click();
  await expect(button(page, 'Request to join')).toBeEnabled();
  const saved = () => page.evaluate(() => localStorage['local-plans.queries']);
  for (const text of ['ferry pier', '"through"', '"attendees":[]']) await expect.poll(saved).toContain(text);

  const line = await faultyLine(page);
  line.down = true;
  await page.goto('/app/discover');
  await expect(banner(page)).toBeVisible();
  await button(page, /Board games/).click();
  await expect(button(page, 'Request to join')).toBeDisabled();
  await button(page, 'Back').click();

  await page.getByRole('tab', { name: 'Chats, 1 new' }).click();
  await button(page, /^Coffee by the river, 1 unread/).click();
  await expectBubbles(page, ['I’ll wear a red scarf']);
  await button(page, 'View plan').click();
  await expect(page.getByText('Kiosk at the ferry pier')).toBeVisible();

  await page.goto('/app/plans/new');
  await expect(banner(page)).toBeVisible();
  await expect(button(page, /^Publish/)).toBeDisabled();
});

test('a reading that was never opened can be read offline, with its rewritten playbook', async ({ server, openAs }) => {
  const host = await newMember(server, { display_name: 'Ana' });
  const guest = await newMember(server, { display_name: 'Ben' });
  const page = await openAs(guest, '/app/discover');
  await expect(page.getByRole('tab', { name: 'Chats' })).toBeVisible();
  const saved = () => page.evaluate(() => localStorage['local-plans.queries']);

  const { plan, path } = await sharedPlan(host, guest);
  const { id } = await readingOf(guest, plan.id);
  const lastAdvice = async () => (await dataOf(guest.get(`/readings/${id}`))).playbook.at(-1).text;
  const forCoffee = await lastAdvice();
  await expect.poll(saved).toContain(forCoffee);
  await dataOf(host.patch(`/plans/${plan.id}`, { category: 'games' }));
  await expect.poll(lastAdvice).not.toBe(forCoffee);
  const forGames = await lastAdvice();
  for (const text of [forGames, 'What you bring']) await expect.poll(saved).toContain(text);

  (await faultyLine(page)).down = true;
  await page.goto(path);
  await expect(banner(page)).toBeVisible();
  await page.getByRole('link', { name: /with Ana/ }).click();
  await expect(page.getByText(forGames)).toBeAttached();
  await expect(page.getByRole('heading', { name: 'What you bring' })).toBeVisible();
});
