import type { Page } from '@playwright/test';

import { confirmGuest, dataOf, expect, hoursAhead, newMember, newPlan, test } from './support';

const VENUE = 'Kiosk at the ferry pier';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const agree = (page: Page, name: string) => page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
const members = (server: { url: string }, ...names: string[]) =>
  Promise.all(names.map((display_name) => newMember(server, { display_name })));

test('check 2: the last confirm fills a group plan, and others get a disabled Request button', async ({
  server,
  openAs,
}) => {
  const [host, first, second, other] = await members(server, 'Ana', 'Ben', 'Cleo', 'Dev');
  const plan = await newPlan(host, { kind: 'group', spots: 2 });
  await confirmGuest(host, first, plan.id);
  await dataOf(second.post(`/plans/${plan.id}/requests`));

  const hosting = await openAs(host, '/app/my-plans');
  await button(hosting, /1 waiting/).click();
  await button(hosting, 'Confirm Cleo').click();
  await expect(hosting.getByText('2 of 2 spots taken')).toBeVisible();
  await button(hosting, 'Back').click();
  await expect(button(hosting, /Full.*Hosting/)).toBeVisible();

  const looking = await openAs(other, `/app/plans/${plan.id}`);
  await expect(looking.getByText('This plan is full.')).toBeVisible();
  await expect(button(looking, 'Request to join')).toBeDisabled();
});

test('check 3: a waiting guest sees no chat and no place, until the host confirms', async ({ server, openAs }) => {
  const [host, guest] = await members(server, 'Ana', 'Ben');
  const plan = await newPlan(host, { lat: 38.7057, lng: -9.1443 });

  const asking = await openAs(guest, '/app/discover');
  await button(asking, /Coffee by the river/).click();
  await button(asking, 'Request to join').click();
  await asking.getByLabel('Message (optional)').fill('I know that kiosk!');
  await button(asking, 'Send request').click();
  await expect(asking.getByText('Request sent. Ana hasn’t answered yet.')).toBeVisible();
  await expect(asking.getByText('The exact place shows once the host confirms you.')).toBeVisible();
  await expect(button(asking, /chat/i)).toHaveCount(0);
  expect(await asking.content()).not.toMatch(/ferry pier|38\.7057/);

  const hosting = await openAs(host, `/app/plans/${plan.id}`);
  await expect(hosting.getByText('I know that kiosk!')).toBeVisible();
  await button(hosting, 'Confirm Ben').click();

  await expect(asking.getByText(VENUE)).toBeVisible();
  await expect(asking.getByText('Pin: 38.7057, -9.1443')).toBeVisible();
});

test('a host declines one guest, removes another and cancels the plan', async ({ server, openAs }) => {
  const [host, declined, removed] = await members(server, 'Ana', 'Ben', 'Cleo');
  const plan = await newPlan(host, { kind: 'group', spots: 3 });
  const path = `/app/plans/${plan.id}`;
  await dataOf(declined.post(`/plans/${plan.id}/requests`));
  await confirmGuest(host, removed, plan.id);
  const going = await openAs(removed, path);
  await expect(going.getByText(VENUE)).toBeVisible();

  const hosting = await openAs(host, path);
  await button(hosting, 'Decline Ben').click();
  await agree(hosting, 'Decline');
  await button(hosting, 'Remove Cleo').click();
  await agree(hosting, 'Remove');
  await expect(hosting.getByText('3 spots left')).toBeVisible();

  await going.reload();
  await expect(going.getByText('You’re no longer in this plan.')).toBeVisible();
  await expect(going.getByText(VENUE)).toHaveCount(0);
  const refused = await openAs(declined, path);
  await expect(refused.getByText('The host couldn’t take your request this time.')).toBeVisible();
  await expect(button(refused, 'Request to join')).toBeDisabled();

  await button(hosting, 'Cancel plan').click();
  await agree(hosting, 'Cancel plan');
  await expect(hosting.getByText('This plan was cancelled.')).toBeVisible();
  await expect(button(hosting, 'Edit plan')).toHaveCount(0);
  expect(await dataOf(declined.get('/discover/plans'))).toEqual([]);
});

test('cancelling a request and leaving are final, and say so first', async ({ server, openAs }) => {
  const [host, waiting, confirmed] = await members(server, 'Ana', 'Ben', 'Cleo');
  const plan = await newPlan(host, { kind: 'group', spots: 2 });
  await dataOf(waiting.post(`/plans/${plan.id}/requests`));
  await confirmGuest(host, confirmed, plan.id);

  for (const [member, action] of [
    [waiting, 'Cancel request'],
    [confirmed, 'Leave plan'],
  ] as const) {
    const page = await openAs(member, `/app/plans/${plan.id}`);
    await button(page, action).click();
    await expect(page.getByText(/This is final/)).toBeVisible();
    await agree(page, action);
    await expect(page.getByText('You withdrew from this plan, so you can’t ask again.')).toBeVisible();
    await expect(button(page, 'Request to join')).toBeDisabled();
  }
});

test('Discover says when it is empty or broken, then filters and pages', async ({ server, openAs }) => {
  const [host, member] = await members(server, 'Ana', 'Ben');
  const page = await openAs(member, '/app/discover');
  await expect(page.getByText('Nothing nearby yet — create the first plan.')).toBeVisible();

  for (let hour = 2; hour < 23; hour += 1)
    await newPlan(host, { title: `Coffee ${hour}`, starts_at: hoursAhead(hour) });
  await newPlan(host, { title: 'Chess in the park', category: 'games', starts_at: hoursAhead(48) });
  await server.ownerSql('alter table plans rename to plans_away');
  const broken = await openAs(member, '/app/discover');
  await expect(broken.getByText('That didn’t load')).toBeVisible();
  await server.ownerSql('alter table plans_away rename to plans');
  await button(broken, 'Try again').click();

  await broken.getByText('Coffee 2', { exact: true }).hover();
  await expect(async () => {
    await broken.mouse.wheel(0, 2000);
    await expect(broken.getByText('Chess in the park')).toBeVisible({ timeout: 300 });
  }).toPass();
  await button(broken, 'Category').click();
  await broken.getByRole('radio', { name: 'Games' }).click();
  await expect(broken.getByText('Chess in the park')).toBeInViewport();
  await expect(broken.getByText(/^Coffee \d/)).toHaveCount(0);
});

test('offline, a confirmed plan that was never opened still shows its place', async ({ server, openAs }) => {
  const [host, guest] = await members(server, 'Ana', 'Ben');
  const confirmed = await newPlan(host, { kind: 'group', spots: 3 });
  await confirmGuest(host, guest, confirmed.id);
  const other = await newPlan(host, { title: 'Chess in the park', place_name: 'The bandstand' });

  const page = await openAs(guest, '/app/discover');
  await button(page, /Chess in the park/).click();
  await expect(button(page, 'Request to join')).toBeEnabled();
  await page.waitForFunction(
    (wanted) => wanted.every((text) => localStorage['local-plans.queries']?.includes(text)),
    [VENUE, other.id],
  );

  await page.context().setOffline(true);
  await expect(page.getByText('You’re offline. Reconnect to ask to join.')).toBeVisible();
  await expect(button(page, 'Request to join')).toBeDisabled();
  await button(page, 'Back').click();
  await button(page, /Coffee by the river/).click();
  await expect(page.getByText(VENUE)).toBeVisible();
});

test('Discover narrows plans by distance and intent', async ({ server, openAs }) => {
  const [friendly, dating] = [
    await newMember(server, { intent: 'friends' }),
    await newMember(server, { intent: 'dating' }),
  ];
  const [coast] = await dataOf(friendly.get('/places?q=Oeiras, Portugal'));
  await newPlan(friendly, { title: 'Walk in town' });
  await newPlan(friendly, { title: 'Walk by the sea', place_id: coast.id });
  await newPlan(dating, { title: 'Walk for two' });
  await newPlan(await newMember(server, { intent: 'both' }), { title: 'Walk and see' });
  const page = await openAs(await newMember(server), '/app/discover');
  const plans = page.getByText(/^Walk /);
  await expect(plans).toHaveCount(4);

  await page.getByRole('button', { name: /^Distance/ }).click();
  await page.getByText('Up to about 10 km').click();
  await expect(plans).toHaveCount(3);
  await page.getByRole('button', { name: /^Intent/ }).click();
  await page.getByText('Dating', { exact: true }).click();
  await expect(plans).toHaveText(['Walk for two', 'Walk and see']);
});
