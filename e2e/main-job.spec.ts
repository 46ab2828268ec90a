import { expect, test } from './support';
import { press, signUpThroughScreens, textbox } from './support/sign-up';

test('two new members go from sign-up to their first reading', async ({ page: host, browser, watchForErrors }) => {
  test.slow();
  const guestContext = await browser.newContext();
  watchForErrors(guestContext);
  const guest = await guestContext.newPage();
  await signUpThroughScreens(host, 'Ana', '1992-08-10');

  await host.getByRole('tab', { name: 'Create a plan' }).click();
  await textbox(host, 'Title').fill('Coffee by the river');
  await host.getByRole('radio', { name: 'Coffee' }).click();
  await textbox(host, 'Venue or address').fill('Kiosk at the ferry pier');
  await press(host, 'Publish');
  await expect(host.getByText('Plan published')).toBeVisible();

  await signUpThroughScreens(guest, 'Ben', '1989-12-05');
  await guest.getByText('Coffee by the river').click();
  await press(guest, 'Request to join');
  await press(guest, 'Send request');
  await expect(guest.getByText('Request sent.')).toBeVisible();

  await host.reload();
  await press(host, 'Confirm Ben');
  await expect(host.getByText('Ben is going')).toBeVisible();
  await guest.reload();
  await expect(guest.getByText('Kiosk at the ferry pier')).toBeVisible();

  const overall = [];
  for (const page of [host, guest]) {
    await page.getByRole('link', { name: /^Cosmic Tea with/ }).click();
    overall.push(await page.getByLabel(/^Overall score \d+/).getAttribute('aria-label'));
    await expect(page.getByRole('region', { name: 'Your Side' })).toBeVisible();
  }
  expect(overall[0]).toBe(overall[1]);
  await guestContext.close();
});
