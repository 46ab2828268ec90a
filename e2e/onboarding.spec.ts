import { CITY, dataOf, expect, newMember, plainPhoto, signUp, test } from './support';
import {
  choosePlace,
  continueTo,
  pickFiles,
  press,
  signInAsNew,
  signUpThroughScreens,
  textbox,
} from './support/sign-up';

const NAMED = { display_name: 'Ana', username: 'ana' };
const keptOnDevice = (page) => page.evaluate(() => JSON.stringify(localStorage));

test('acceptance 1: a 17-year-old is refused, and no account exists', async ({ page, server }) => {
  await signInAsNew(page, 'young@example.com', `${new Date().getFullYear() - 17}-01-01`);
  await expect(page.getByText('Local Plans is for adults')).toBeVisible();
  expect(await server.ownerSql('select id from users union all select user_id from profiles')).toEqual([]);
  expect(await keptOnDevice(page)).not.toContain('young@example.com');
});

test('a reload while fetching the code comes back to the code, for as long as it is good', async ({ page, server }) => {
  await newMember(server, { email: 'ana@example.com' });
  await page.goto('/app/sign-in');
  await textbox(page, 'E-mail').fill('late@example.com');
  await press(page, 'Send code');
  await expect(textbox(page, 'Code')).toBeVisible();

  await page.clock.setSystemTime(Date.now() + 11 * 60_000);
  await page.reload();
  await expect.poll(() => keptOnDevice(page)).not.toContain('late@example.com');
  await textbox(page, 'E-mail').fill('ana@example.com');
  await press(page, 'Send code');
  await expect(textbox(page, 'Code')).toBeVisible();

  await page.reload();
  await expect(page.getByText(/ana@example\.com/)).toBeVisible();
  await textbox(page, 'Code').fill('000000');
  await expect(page).toHaveURL(/\/app\/discover$/);
  expect(await keptOnDevice(page)).not.toContain('sent-code');
});

test('a new member signs up through the screens, with every optional sign left off', async ({ page, server }) => {
  await signUpThroughScreens(page, 'Ana', '1992-08-10');
  expect(await server.ownerSql('select * from profiles')).toMatchObject([
    {
      ...NAMED,
      city_id: CITY.lisbon,
      intent: 'friends',
      interests: ['hiking', 'coffee', 'jazz'],
      prompt_id: 1,
      sun_sign: 'leo',
      moon_sign: null,
      rising_sign: null,
    },
  ]);
});

test('a taken username is named beside its field, and onboarding resumes', async ({ server, openAs }) => {
  await newMember(server, { username: 'zoe.lind' });
  const page = await openAs(await signUp(server));
  await textbox(page, 'Name').fill('Zoë Lind');
  await expect(textbox(page, 'Username')).toHaveValue('zoe.lind');
  await press(page, 'Continue');
  await expect(page.getByRole('alert')).toHaveText(/username is taken/);
  await expect(textbox(page, 'Username')).toHaveAttribute('aria-invalid', 'true');
  await textbox(page, 'Username').fill(' @Zoe_L ');
  for (const step of [2, 3, 4]) await continueTo(page, step);

  await page.reload();
  await expect(page.getByText('Step 4 of 6')).toBeVisible();
  for (let steps = 0; steps < 3; steps++) await press(page, 'Back');
  await expect(textbox(page, 'Username')).toHaveValue('zoe_l');

  await press(page, 'Sign out');
  await page.getByRole('button', { name: 'Sign out' }).last().click();
  await expect(page).toHaveURL(/\/app\/welcome$/);
});

test('the last steps say what is missing, and keep what was typed', async ({ server, openAs }) => {
  const member = await signUp(server);
  await dataOf(member.put('/me/profile', { ...NAMED, city_id: CITY.lisbon }));
  const page = await openAs(member);
  await press(page, 'Continue');
  await expect(page.getByText('Choose what you’re here for.')).toBeVisible();
  await expect(page.getByText('Choose at least 3 interests.')).toBeVisible();
  await page.getByRole('radio', { name: 'Open' }).click();
  const interests = page.getByRole('checkbox');
  for (let at = 0; at < 10; at++) await interests.nth(at).click();
  await expect(interests.nth(10)).toBeDisabled();
  await continueTo(page, 6);

  await textbox(page, 'Your answer').fill('Pancakes.');
  await press(page, 'Back');
  await continueTo(page, 6);
  await expect(textbox(page, 'Your answer')).toHaveValue('Pancakes.');
  await press(page, 'Finish');
  await expect(page.getByText('Add at least one photo.')).toBeVisible();
  await pickFiles(page, Buffer.from('a shopping list'));
  await expect(page.getByRole('alert')).toHaveText(/not a photo/);
  await pickFiles(page, await plainPhoto());
  await expect(page.getByRole('button', { name: /^Photo 1/ })).toBeEnabled();
  await press(page, 'Finish');
  await press(page, 'Skip for now');
  await expect(page).toHaveURL(/\/app\/discover$/);
});

test('with location granted, only the cell leaves the device', async ({ server, openAs }) => {
  const member = await signUp(server);
  await dataOf(member.put('/me/profile', NAMED));
  const geolocation = { latitude: 38.73691, longitude: -9.13943 };
  const page = await openAs(member, '/app', { geolocation, permissions: ['geolocation'] });
  const sent: string[] = [];
  page.on('request', (request) => sent.push(`${request.url()} ${request.postData()}`));
  for (const step of [3, 4]) await continueTo(page, step);
  await press(page, 'Use my location');
  await expect(textbox(page, 'City')).toHaveValue(/Lisbon/);
  await continueTo(page, 5);

  expect(await dataOf(member.get('/me'))).toMatchObject({ geohash5: 'eycs2', timezone: 'Europe/Lisbon' });
  expect(sent.join()).toContain('geohash5=eycs2');
  expect(sent.join()).not.toMatch(/38\.73|9\.13/);
});

test('with location denied, the member types a city', async ({ server, openAs }) => {
  const member = await signUp(server);
  await dataOf(member.put('/me/profile', NAMED));
  const page = await openAs(member);
  await page.context().grantPermissions([]);
  for (const step of [3, 4]) await continueTo(page, step);
  await press(page, 'Use my location');
  await expect(page.getByText('Location is off for this app')).toBeVisible();
  await choosePlace(page, 'City', 'Tokyo');
  await continueTo(page, 5);
  expect(await dataOf(member.get('/me'))).toMatchObject({ city_id: CITY.tokyo, timezone: 'Asia/Tokyo' });
});

test('a birth date is the same day at UTC−8 and UTC+9', async ({ server, openAs }) => {
  const member = await signUp(server, { birth_date: '1990-07-23' });
  await dataOf(member.put('/me/profile', NAMED));
  for (const timezoneId of ['Etc/GMT+8', 'Asia/Tokyo']) {
    const page = await openAs(member, '/app', { timezoneId });
    await expect(page.getByText('23 July 1990')).toBeVisible();
  }
});

test("the browser's Back on the code step returns to the address", async ({ page }) => {
  await page.goto('/app');
  await page.getByRole('button', { name: 'Continue with e-mail' }).click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill('ana@exmaple.com');
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText(/the code is 000000/)).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toHaveValue('ana@exmaple.com');
});
