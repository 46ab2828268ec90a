import { CITY, dataOf, expect, newMember, signUp, test } from './support';
import { choosePlace, continueTo, press } from './support/sign-up';

test('London, 20 March 2000: both sun signs are offered, and a time settles it', async ({ server, openAs }) => {
  const member = await signUp(server, { birth_date: '2000-03-20' });
  await dataOf(member.put('/me/profile', { display_name: 'Ana', username: 'ana' }));
  const page = await openAs(member);
  await page.getByLabel('Birth place (optional)', { exact: true }).fill('Lond');
  await press(page, 'Continue');
  await expect(page.getByText('Choose your birth place from the list, or clear this field.')).toBeVisible();
  await choosePlace(page, 'Birth place (optional)', 'London');
  await continueTo(page, 3);
  await expect(page.getByRole('radio')).toHaveText(['Pisces', 'Aries']);

  await press(page, 'Back');
  await page.getByLabel('Birth time (optional)', { exact: true }).fill('05:00');
  await continueTo(page, 3);
  await expect(page.getByRole('radio', { name: 'Pisces' })).toBeChecked();
  await page.getByRole('radio', { name: 'Aries' }).click();
  await continueTo(page, 4);
  expect(await dataOf(member.get('/me'))).toMatchObject({ sun_sign: 'aries', birth_place_id: CITY.london });
});

test('suggested signs are never guessed, and count only once accepted and saved', async ({ server, openAs }) => {
  const birth = { birth_date: '2000-03-20', birth_place_id: CITY.london };
  const member = await newMember(server, birth);
  const page = await openAs(member, '/app/signs');
  await expect(page.getByText('Someone determined could still work them out')).toBeVisible();
  await press(page, 'Work them out for me');
  const moons = page.getByRole('group', { name: 'Moon' }).getByRole('checkbox', { checked: false });
  await expect(moons).toHaveText(['Virgo', 'Libra']);
  await expect(page.getByText('Needs your birth time and place.')).toBeVisible();
  await press(page, 'Use these 3 signs');
  expect(await dataOf(member.get('/me'))).toMatchObject({ mercury_sign: null, venus_sign: null, mars_sign: null });

  await press(page, /^Mars/);
  await press(page, 'Turn off Mars');
  await press(page, /^Rising/);
  await page.getByRole('radio', { name: 'Leo' }).click();
  await press(page, 'Save');
  await expect(page.getByText('Signs saved')).toBeVisible();
  expect(await dataOf(member.get('/me'))).toMatchObject({
    moon_sign: null,
    rising_sign: 'leo',
    mercury_sign: 'pisces',
    venus_sign: 'pisces',
    mars_sign: null,
  });
});

test('a rising sign from before 1970 is offered for checking', async ({ server, openAs }) => {
  const page = await openAs(await newMember(server, { birth_date: '1965-05-05' }), '/app/signs');
  await press(page, 'Work them out for me');
  await press(page, 'Add time and place');
  await page.getByLabel('Birth time (optional)', { exact: true }).fill('14:30');
  await choosePlace(page, 'Birth place (optional)', 'London');
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Please check this one.')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Rising' }).getByRole('checkbox')).not.toBeChecked();
});
