import type { Page } from '@playwright/test';

import { CITY, dataOf, expect, hoursAhead, newMember, plainPhoto, test } from './support';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).and(page.locator('input, textarea'));
const daysAhead = (days: number) => hoursAhead(days * 24).slice(0, 10);

test('a plan is published and edited, and a refusal keeps what was typed', async ({ server, openAs }) => {
  const host = await newMember(server);
  const geolocation = { latitude: 38.7139, longitude: -9.1394 };
  const page = await openAs(host, '/app/discover', { geolocation, permissions: ['geolocation'] });
  await page.getByLabel('Create a plan').click();
  await button(page, 'Publish').click();
  await expect(page.getByText('Give your plan a title.')).toBeInViewport();

  await field(page, 'Title').fill('Sunset picnic');
  await page.getByRole('tab', { name: 'Group' }).click();
  await expect(page.getByRole('radio', { name: 'Date' })).toBeDisabled();
  await button(page, 'More spots').click();
  await page.getByRole('radio', { name: 'Food' }).click();
  await field(page, 'Venue or address').fill('The upper lawn');
  await field(page, 'Pin (optional)').fill("41°09'N 8°37'W");
  await expect(page.getByText(/This pin is about 27\d km from Lisbon/)).toBeVisible();
  await button(page, 'Use where I am now').click();
  await expect(field(page, 'Pin (optional)')).toHaveValue('38.7139, -9.1394');
  await field(page, 'Description (optional)').fill('Bring a blanket.');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add a photo').click();
  await (await chooser).setFiles({ name: 'lawn.jpg', mimeType: 'image/jpeg', buffer: await plainPhoto(640, 360) });
  await expect(button(page, 'Remove photo')).toBeVisible();

  await field(page, 'Day').fill(daysAhead(70));
  await button(page, 'Publish').click();
  await expect(page.getByText('A plan can start at most 60 days from now.')).toBeInViewport();

  // Only the server can refuse this one: by its clock, the day has passed.
  await field(page, 'Day').fill(daysAhead(2));
  server.setClock(hoursAhead(4 * 24));
  await button(page, 'Publish').click();
  await expect(page.getByText('A plan must start at least 30 minutes from now.')).toBeInViewport();
  await expect(field(page, 'Title')).toHaveValue('Sunset picnic');
  await expect(field(page, 'Description (optional)')).toHaveValue('Bring a blanket.');

  server.setClock(null);
  await field(page, 'Starts').fill('23:00');
  await expect(field(page, 'Ends')).toHaveValue('01:00');
  await button(page, 'Publish').click();
  await expect(page.getByText(/11:00.PM – 1:00.AM the next day/)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Photo for Sunset picnic' })).toBeVisible();

  await button(page, 'Edit plan').click();
  await field(page, 'Title').fill('Moonlight picnic');
  await button(page, 'Fewer spots').click();
  await button(page, 'Save changes').click();
  await expect(page.getByRole('heading', { name: 'Moonlight picnic' })).toBeVisible();
  await expect(page.getByText('Pin: 38.7139, -9.1394')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /Moonlight picnic/)).toBeVisible();
  expect(await dataOf(host.get('/me/plans'))).toMatchObject([{ title: 'Moonlight picnic', spots: 4 }]);
});

test('from Los Angeles, a Tokyo plan at 19:00 is stored as 10:00 UTC and shown as Tokyo time', async ({
  server,
  openAs,
}) => {
  const host = await newMember(server, { city_id: CITY.losAngeles });
  const day = daysAhead(5);
  const link = `/app/plans/new?title=Ramen&category=food&starts_local=${day}T19:00`;
  const page = await openAs(host, link, { timezoneId: 'America/Los_Angeles', locale: 'en-GB' });
  await field(page, 'Area').fill('Tokyo');
  await button(page, /^Tokyo/)
    .first()
    .click();
  await expect(page.getByText('These times are Tokyo time, not your phone’s.')).toBeVisible();
  await field(page, 'Venue or address').fill('The counter by the east exit');
  await button(page, 'Publish').click();

  await expect(page.getByText('19:00 – 21:00, Tokyo time')).toBeVisible();
  const [plan] = await dataOf(host.get('/me/plans'));
  expect(new Date(plan.starts_at).toISOString()).toBe(`${day}T10:00:00.000Z`);
});

test("the browser's Back asks before it throws a form away", async ({ server, openAs }) => {
  const page = await openAs(await newMember(server), '/app/discover');
  await page.getByRole('button', { name: 'Create the first plan' }).click();
  await page.getByLabel('Title').fill('Half an idea');
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
  await page.goBack();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByLabel('Title')).toHaveValue('Half an idea');
  await expect(page).toHaveURL(/plans\/new/);

  await page.goBack();
  await page.getByRole('button', { name: 'Discard', exact: true }).click();
  await expect(page).toHaveURL(/discover$/);
  await expect(page.getByLabel('Title')).toHaveCount(0);
});

test('a draft keeps the day that the host chose, and a far-off plan says when it is listed', async ({
  server,
  openAs,
}) => {
  const page = await openAs(await newMember(server), '/app/plans/new');
  const day = hoursAhead(20 * 24).slice(0, 10);
  await page.getByLabel('Day').fill(day);
  await expect(page.getByText(/^People nearby see it in Discover from/)).toBeVisible();
  await page.getByRole('button', { name: 'Draft', exact: true }).click();
  await page.getByRole('dialog').getByRole('textbox').fill('a swim, need 3 more');
  await page.getByRole('button', { name: 'Write a draft' }).click();
  await page.getByRole('button', { name: 'Use', exact: true }).click();
  await expect(page.getByLabel('Title')).toHaveValue(/swim/i);
  await expect(page.getByText('3 guests')).toBeVisible();
  await expect(page.getByLabel('Day')).toHaveValue(day);
});
