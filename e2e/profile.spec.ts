import { decidePhoto } from '../backend/src/modules/photos/review.service';
import { CITY, dataOf, expect, newMember, plainPhoto, test } from './support';
import { choosePlace, pickFiles, press, textbox } from './support/sign-up';

test('edits survive Back and a failed save, and a new city moves cell and zone', async ({ server, openAs }) => {
  const member = await newMember(server);
  const page = await openAs(member, '/app/me');
  await press(page, /Edit profile/);
  await textbox(page, 'Name').fill('Robin Ito');
  await choosePlace(page, 'City', 'Tokyo');
  await page.getByRole('radio', { name: 'Dating' }).click();
  await press(page, 'More interests');
  await page.getByRole('checkbox', { name: 'Chess' }).click();
  await press(page, /^Change the prompt/);
  await press(page, /A plan I never turn down/);
  await press(page, 'Back');
  await press(page, 'Keep editing');

  await page.route('**/me/profile', (route) => route.abort(), { times: 1 });
  await press(page, 'Save');
  await expect(page.getByText('Check your connection and try again.')).toBeVisible();
  await press(page, 'Save');
  await expect(page.getByText(/^Robin Ito, \d+$/)).toBeVisible();
  expect(await dataOf(member.get('/me'))).toMatchObject({
    username: member.username,
    city_id: CITY.tokyo,
    geohash5: expect.stringMatching(/^xn7/),
    timezone: 'Asia/Tokyo',
    intent: 'dating',
    interests: ['running', 'film', 'jazz', 'chess'],
    prompt_id: 2,
  });
});

test('photos are added, put first and removed, and show their state', async ({ server, openAs }) => {
  const member = await newMember(server);
  const photoIds = async () => (await dataOf(member.get('/me'))).photos.map(({ id }: { id: string }) => id);
  const page = await openAs(member, '/app/edit-profile');
  await press(page, /^Photo 1/);
  await press(page, /Remove photo/);
  await expect(page.getByText('A profile needs one photo.')).toBeVisible();

  await pickFiles(page, await plainPhoto(), await plainPhoto());
  await expect(page.getByText('3 of 6')).toBeVisible();
  const [first, second, third] = await photoIds();
  await expect(page.getByRole('button', { name: 'Photo 3', exact: true })).toBeVisible();
  await server.ownerSql(`update photos set moderation = 'pending', held_for = 'doubtful' where id = '${third}'`);
  await decidePhoto(server.ctx, second, false);
  await press(page, 'Photo 3, In review');
  await press(page, /Make it my main photo/);
  await press(page, 'Photo 3, Rejected');
  await press(page, /Remove photo/);
  await expect.poll(photoIds).toEqual([third, first]);
});
