import { dataOf, expect, newMember, newPlan, test } from './support';
import { button } from './support/chat';

test('a notice rings the bell, and opens what it is about', async ({ server, openAs }) => {
  const [host, guest] = [await newMember(server), await newMember(server, { display_name: 'Ben' })];
  const plan = await newPlan(host);
  const page = await openAs(host);
  await expect(page.getByText('Coffee by the river')).toBeVisible();
  await dataOf(guest.post(`/plans/${plan.id}/requests`));

  await button(page, /^Inbox.*1/).click();
  await button(page, /Ben asked to join “Coffee by the river”/).click();
  await expect(button(page, /^Confirm/)).toBeVisible();
  await expect.poll(async () => (await dataOf(host.get('/inbox/unread'))).unread).toBe(0);
});

test('an open plan shows the venue as soon as the host confirms', async ({ server, openAs }) => {
  const [host, guest] = [await newMember(server), await newMember(server)];
  const plan = await newPlan(host);
  const request = await dataOf(guest.post(`/plans/${plan.id}/requests`));
  const page = await openAs(guest, `/app/plans/${plan.id}`);
  await expect(button(page, 'Cancel request')).toBeVisible();
  await dataOf(host.post(`/requests/${request.id}/confirm`));
  await expect(page.getByText('Kiosk at the ferry pier')).toBeVisible();
});

test('Settings keeps the switches, and signs out', async ({ server, openAs }) => {
  const member = await newMember(server);
  const page = await openAs(member, '/app/me');
  await button(page, 'Settings').click();
  await button(page, 'Notifications').click();
  await page.getByRole('switch', { name: 'E-mail' }).click();
  await expect.poll(() => dataOf(member.get('/me/notifications'))).toMatchObject({ email: false, plans: true });

  await page.goBack();
  await button(page, /^Sign out/).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL(/welcome/);
  await expect.poll(async () => (await member.get('/me')).status).toBe(401);
});

test('a notice that comes in opens its subject when tapped, and is then read', async ({ server, openAs }) => {
  const [host, guest] = [await newMember(server), await newMember(server, { display_name: 'Gus' })];
  const plan = await newPlan(host);
  const page = await openAs(host, '/app/me');
  await expect.poll(() => server.ctx.io.sockets.sockets.size).toBe(1);
  await dataOf(guest.post(`/plans/${plan.id}/requests`));
  await page.getByText(/^Gus asked to join/).click();
  await expect(page.getByRole('button', { name: 'Confirm Gus' })).toBeInViewport();
  await expect.poll(() => dataOf(host.get('/inbox/unread'))).toEqual({ unread: 0 });
});
