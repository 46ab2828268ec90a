import { seedHeldAnswer, seedHeldPhoto, seedManyReports, seedReport } from '../backend/src/testing/staff-scenes';
import { dataOf, expect, newMember, newPlan, signUp, test } from './support';

const DESKTOP = { viewport: { width: 1280, height: 800 } };

const moderator = (server) => signUp(server, { email: 'staff@example.com' });
const pair = (server) => Promise.all(['Ana', 'Bo'].map((display_name) => newMember(server, { display_name })));
const button = (page, name) => page.getByRole('button', { name, exact: true });
const tab = (page, name) => page.getByRole('tab', { name: new RegExp(`^${name}`) });

test('a report leads to a suspension and a hide, and the log undoes both', async ({ server, openAs }) => {
  const [ana, bo] = await pair(server);
  const { id } = await newPlan(bo);
  await seedReport(server, {
    by: ana,
    about: bo,
    target: { type: 'plan', id },
    reason: 'threat',
    note: 'It scared me',
  });
  const page = await openAs(await moderator(server));
  await button(page, 'Open the staff console instead').click();
  await expect(page.getByText('It scared me')).toBeVisible();
  await button(page, 'Suspend').click();
  await page.getByLabel('Reason').fill('Threats');
  await button(page, 'Suspend account').click();
  await expect(page.getByText('Suspended', { exact: true })).toBeVisible();
  await button(page, 'Hide').click();
  await expect(tab(page, 'Reports')).toHaveText('Reports 0');

  await tab(page, 'Log').click();
  await button(page, 'Restore').click();
  await expect(page.getByText('Plan: Restored')).toBeVisible();
  await button(page, 'Lift suspension').click();
  await expect(page.getByText('Undone')).toHaveCount(2);
});

test('held text, photos and selfies are decided in turn', async ({ server, openAs }) => {
  const [ana, bo] = await pair(server);
  await seedHeldAnswer(server, ana, 'Send me a postcard');
  await seedHeldAnswer(server, bo, 'Pay or else', true);
  await seedHeldPhoto(server, bo, 'profile');
  await seedHeldPhoto(server, ana, 'selfie');
  const page = await openAs(await newMember(server, { email: 'staff@example.com' }), '/app/me');
  await button(page, 'Staff').click();

  await tab(page, 'Text').click();
  await expect(page.getByText('Pay or else')).toBeVisible();
  await button(page, 'Skip').click();
  await expect(page.getByText('Send me a postcard')).toBeVisible();
  await button(page, 'Approve').click();
  await expect(page.getByText('Pay or else')).toBeVisible();
  await button(page, 'Reject').click();
  await expect(page.getByText('Nothing is waiting')).toBeVisible();

  await tab(page, 'Photos').click();
  await expect(page.getByRole('img', { name: 'Profile photo' })).toBeVisible();
  await button(page, 'Reject').click();
  await expect(tab(page, 'Photos')).toHaveText('Photos 0');

  await tab(page, 'Selfies').click();
  for (const name of ['Selfie', 'Profile photo 1']) await expect(page.getByRole('img', { name })).toBeVisible();
  await button(page, 'Approve').click();
  await expect(tab(page, 'Selfies')).toHaveText('Selfies 0');
  expect(await dataOf(ana.get('/me'))).toMatchObject({ verification: 'verified', prompt_answer: 'Send me a postcard' });
  expect((await dataOf(bo.get('/me'))).photos[1].moderation).toBe('rejected');
});

test('a ticket gets a corrected birth date and an answer, whose draft outlives a change of tab', async ({
  server,
  openAs,
}) => {
  const ana = await newMember(server);
  const { id } = await dataOf(ana.post('/support/tickets', { subject: 'Wrong age', body: 'I was born on 1 May 1990' }));
  const page = await openAs(await moderator(server), '/app/staff', DESKTOP);
  await tab(page, 'Tickets').click();
  await page.getByLabel('Your answer').fill('That is corrected.');
  await button(page, 'Correct birth date').click();
  await page.getByLabel('Birth date', { exact: true }).fill('1990-05-01');
  await button(page, 'Save').click();
  await tab(page, 'Log').click();
  await expect(page.getByText('Profile: Birth date corrected')).toBeVisible();
  await tab(page, 'Tickets').click();
  await button(page, 'Send answer').click();
  await expect(page.getByText('Nothing is waiting')).toBeVisible();
  expect((await dataOf(ana.get(`/support/tickets/${id}`))).replies).toMatchObject([{ body: 'That is corrected.' }]);
  expect((await dataOf(ana.get('/me'))).birth_date).toBe('1990-05-01');
});

test('a moderator who comes second is told, and moves on', async ({ server, openAs }) => {
  const [ana, bo] = await pair(server);
  const staff = await moderator(server);
  await seedReport(server, { by: ana, about: bo });
  const page = await openAs(staff, '/app/staff');
  await expect(button(page, 'Hide')).toBeEnabled();
  await dataOf(staff.post(`/staff/reports/${bo.id}/dismiss`));
  await button(page, 'Hide').click();
  await expect(page.getByText('Someone else decided it')).toBeVisible();
  await expect(page.getByText('Nothing is waiting')).toBeVisible();
});

test('a member is turned away, and a visitor is asked to sign in', async ({ server, openAs, page }) => {
  const member = await openAs(await newMember(server), '/app/staff');
  await expect(member.getByText('This is for staff only.')).toBeVisible();
  await page.goto('/app/staff');
  await expect(page).toHaveURL(/welcome/);
});

test('one moderator works through 200 reports, urgent ones first', async ({ server, openAs }) => {
  test.setTimeout(400_000);
  const [ana, bo] = await pair(server);
  const inOrder = await seedManyReports(server, ana, bo, 200, 25);
  const page = await openAs(await moderator(server), '/app/staff');
  await expect(tab(page, 'Reports')).toHaveText('Reports 200');
  for (const text of inOrder) {
    // Checks at every frame, where a locator would back off and take several times as long.
    await page.waitForFunction(
      (text) =>
        document.body.innerText.split('\n').includes(text) &&
        document.querySelector('[aria-label="Dismiss"]:not([aria-disabled="true"])'),
      text,
    );
    await button(page, 'Dismiss').click();
  }
  await expect(page.getByText('Nothing is waiting')).toBeVisible();
  expect(await server.ownerSql('select from staff_actions')).toHaveLength(200);
});
