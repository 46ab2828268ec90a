import { DateTime } from 'luxon';

import { CITY, expect, hoursAhead, newMember, newPlan, test } from './support';
import { choosePlace, press } from './support/sign-up';

const inDays = (days: number) => DateTime.now().setZone('Europe/Lisbon').plus({ days }).toISODate()!;

test('check 7: a local sees a traveller with a Visiting tag; Exit changes the view, and End trip ends it', async ({
  server,
  openAs,
}) => {
  const local = await newMember(server, { city_id: CITY.london });
  await newPlan(local, { title: 'Thames walk', place_id: CITY.london, starts_at: hoursAhead(48) });
  const page = await openAs(await newMember(server, { display_name: 'Tess' }), '/app/me');
  await press(page, 'Travel mode');
  await choosePlace(page, 'City', 'London');
  await page.getByLabel('First day').fill(inDays(0));
  await page.getByLabel('Last day').fill(inDays(40));
  await press(page, 'Explore this city');
  await expect(page.getByText('A trip can be at most 30 days long.')).toBeVisible();
  await page.getByLabel('Last day').fill(inDays(5));
  await press(page, 'Explore this city');
  await expect(page.getByText('Thames walk')).toBeVisible();
  await press(page, 'Exit travel mode');
  await expect(page.getByText('Nothing nearby yet — create the first plan.')).toBeVisible();

  const people = await openAs(local);
  await people.getByRole('tab', { name: 'People' }).click();
  await expect(people.getByRole('button', { name: /Tess.*Visiting/ })).toBeVisible();

  await page.goto('/app/travel');
  await press(page, 'End trip');
  await page.getByRole('dialog').getByRole('button', { name: 'End trip' }).click();
  await expect(page).toHaveURL(/discover$/);
  expect((await local.get('/discover/people')).data).toEqual([]);
});
