import AxeBuilder from '@axe-core/playwright';

import { confirmGuest, dataOf, expect, newMember, newPlan, readingOf, test } from './support';
import { button, composer, expectBubbles, planChat, say, storedBodies, write } from './support/chat';

test('check 3: a waiting guest has no chat, even by its link, until the host confirms', async ({ server, openAs }) => {
  const [host, guest] = [await newMember(server), await newMember(server)];
  const plan = await newPlan(host);
  const { conversation_id } = await dataOf(host.get(`/plans/${plan.id}`));
  await say(host, conversation_id, 'Meet me at the kiosk');
  const request = await dataOf(guest.post(`/plans/${plan.id}/requests`));

  const page = await openAs(guest, `/app/chats/${conversation_id}`);
  await expect(page.getByText('This chat isn’t available')).toBeVisible();
  await expect(composer(page)).toHaveCount(0);
  await button(page, 'See your chats').click();
  await expect(page.getByText('No chats yet')).toBeVisible();
  await page.goto(`/app/plans/${plan.id}`);
  await expect(page.getByText(/^Request sent/)).toBeVisible();
  await expect(button(page, 'Chat')).toHaveCount(0);

  await dataOf(host.post(`/requests/${request.id}/confirm`));
  await button(page, 'Chat').click();
  await expect(composer(page)).toBeVisible();
  await button(page, 'View plan').click();
  await expect(page).toHaveURL(new RegExp(`/plans/${plan.id}$`));
});

test('"ok" twice is two messages, and a slow clock changes nobody’s order', async ({ server, openAs }) => {
  const { host, guest, path } = await planChat(server);
  const [ana, ben] = [await openAs(host, path), await openAs(guest, path)];
  await ben.clock.setSystemTime(Date.now() - 10 * 60_000);

  await write(ana, 'Ten o’clock?');
  await expectBubbles(ben, ['Ten o’clock?']);
  await write(ben, 'ok', 'ok');
  await expectBubbles(ana, ['Ten o’clock?', 'ok', 'ok']);
  await write(ana, '<b>Great</b> {{name}}');

  for (const page of [ana, ben]) {
    await expectBubbles(page, ['Ten o’clock?', 'ok', 'ok', '<b>Great</b> {{name}}']);
    await expect(page.getByText('Sending…')).toHaveCount(0);
  }
  expect((await new AxeBuilder({ page: ben }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations).toEqual([]);
});

test('the list and the tab count three unread messages, until they are read', async ({ server, openAs }) => {
  const { host, guest, chatId } = await planChat(server);
  const page = await openAs(guest, '/app/chats');
  await expect(button(page, /No messages yet/)).toBeVisible();

  await say(host, chatId, 'One', 'Two', 'Three');
  await expect(page.getByRole('tab', { name: 'Chats, 3 new' })).toBeVisible();
  await button(page, /^Coffee by the river, 3 unread, Ana: Three/).click();
  await expectBubbles(page, ['One', 'Two', 'Three']);
  await expect.poll(async () => (await dataOf(guest.get('/conversations/unread'))).unread_count).toBe(0);
  await button(page, 'Back').click();
  await expect(button(page, /^Coffee by the river, Ana: Three/)).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Chats', exact: true })).toBeVisible();
});

test('a guest who is removed with the chat open loses it, and hears nothing more', async ({ server, openAs }) => {
  const { host, guest, chatId, requestId, path } = await planChat(server, { kind: 'group', spots: 3 });
  await say(host, chatId, 'See you at the pier');
  const page = await openAs(guest, path);
  await write(page, 'Lovely');
  await expect.poll(() => storedBodies(host, chatId)).toHaveLength(2);

  await dataOf(host.post(`/requests/${requestId}/remove`));
  await say(host, chatId, 'New venue: the old tram depot');
  await expect(page.getByText('This chat isn’t available')).toBeVisible();
  await expectBubbles(page, []);
  await button(page, 'See your chats').click();
  await expect(page.getByText('No chats yet')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/See you at the pier|tram depot/);
});

test('an over-long message stays in the composer, also after leaving and a restart', async ({ server, openAs }) => {
  const { host, guest, chatId } = await planChat(server);
  const page = await openAs(guest, '/app/chats');
  await button(page, /^Coffee by the river/).click();
  await write(page, '🙂'.repeat(2003));
  await expect(page.getByText('3 characters too long to send.')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();

  await button(page, 'Back').click();
  await page.reload();
  await button(page, /^Coffee by the river, Draft/).click();
  await expect(composer(page)).toHaveValue('🙂'.repeat(2003));

  await composer(page).fill('Two');
  await composer(page).press('Shift+Enter');
  await composer(page).pressSequentially('lines');
  await button(page, 'Send').click();
  await expect.poll(() => storedBodies(host, chatId)).toEqual(['Two\nlines']);
});

test('scrolling up pages through the history', async ({ server, openAs }) => {
  const { host, guest, chatId, path } = await planChat(server);
  await say(host, chatId, ...Array.from({ length: 70 }, (_, at) => `Line ${at + 1}`));
  const page = await openAs(guest, path);
  await expect(page.getByText('Line 70', { exact: true })).toBeInViewport();
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(page.getByText('Line 1', { exact: true })).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test('a message’s menu opens by mouse, keyboard and touch', async ({ server, openAs }) => {
  const { host, guest, chatId, path } = await planChat(server);
  await say(host, chatId, 'Hello');
  const page = await openAs(guest, path, { hasTouch: true });
  const message = button(page, 'Ana: Hello');
  const ways = [
    () => message.click({ delay: 900 }),
    () => message.click({ button: 'right' }),
    () => message.press('Enter'),
    () => message.tap(),
  ];
  for (const open of ways) {
    await open();
    await expect(button(page, 'View profile')).toBeVisible();
    await button(page, 'Close').click();
  }
  await message.click();
  await button(page, 'View profile').click();
  await expect(page).toHaveURL(new RegExp(`/people/${host.id}$`));
});

test('the chat links to the reading, whose opener goes into the composer, unsent', async ({ server, openAs }) => {
  const { host, guest, plan, chatId, path } = await planChat(server);
  const { playbook } = await readingOf(guest, plan.id);
  const { line } = playbook.find(({ key }) => key === 'opener');
  const page = await openAs(guest, path);
  await page.getByRole('link', { name: 'Cosmic Tea with Ana' }).click();
  await button(page, 'Put it in the chat').click();
  await expect(composer(page)).toHaveValue(line);
  expect(await storedBodies(host, chatId)).toEqual([]);

  await button(page, 'Send').click();
  await expect.poll(() => storedBodies(host, chatId)).toEqual([line]);
});

test('a host is told what a replacement guest cannot read, and a guest that the plan is off', async ({
  server,
  openAs,
}) => {
  const { host, chatId, path, plan, requestId } = await planChat(server);
  await say(host, chatId, 'Meet at the north door');
  await dataOf(host.post(`/requests/${requestId}/remove`));
  const replacement = await newMember(server);
  await confirmGuest(host, replacement, plan.id);
  await expect((await openAs(host, path)).getByText(/^Your guest sees only/)).toBeVisible();

  await dataOf(host.post(`/plans/${plan.id}/cancel`));
  const page = await openAs(replacement, '/app/chats');
  await button(page, /^Coffee by the river, Cancelled/).click();
  await expect(page.getByText('This plan was cancelled.')).toBeVisible();
  await expect(page.getByText(/^Your guest sees only/)).toHaveCount(0);
});

test("another member's message can be copied", async ({ server, openAs }) => {
  const { host, guest, chatId, path } = await planChat(server);
  await say(host, chatId, 'Rua das Flores 12');
  const page = await openAs(guest, path, { permissions: ['clipboard-read', 'clipboard-write'] });
  await page.getByText('Rua das Flores 12').click({ delay: 700 });
  await button(page, 'Copy').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('Rua das Flores 12');
});
