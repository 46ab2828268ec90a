import { facePhoto, wallPhoto } from '../backend/src/testing/faces';
import { dataOf, expect, newMember, test } from './support';
import { pointCameraAt, withFakeCamera } from './support/camera';
import { press } from './support/sign-up';

test.use(withFakeCamera);
const allowed = { permissions: ['camera'] };

test('check 11: a photo of a wall is blocked with "No face detected"', async ({ server, openAs }) => {
  pointCameraAt(await wallPhoto());
  const member = await newMember(server);
  const page = await openAs(member, '/app/me', allowed);
  await press(page, 'Verification');
  await press(page, 'Open the camera');
  await press(page, 'Take selfie');
  await expect(page.getByText('No face detected')).toBeVisible({ timeout: 40_000 });
  expect((await dataOf(member.get('/me'))).verification).toBe('none');
});

test('a face waits for staff, whose approval gives the badge', async ({ server, openAs }) => {
  pointCameraAt(await facePhoto());
  const member = await newMember(server);
  const page = await openAs(member, '/app/verification', allowed);
  await press(page, 'Open the camera');
  await press(page, 'Take selfie');
  await expect(page.getByText('Verification pending')).toBeVisible({ timeout: 40_000 });

  const staff = await openAs(await newMember(server, { email: 'staff@example.com' }), '/app/staff');
  await staff.getByRole('tab', { name: /^Selfies/ }).click();
  await expect(staff.getByRole('img', { name: 'Selfie' })).toBeVisible();
  await press(staff, 'Approve');
  await expect(page.getByRole('heading', { name: 'You are verified' })).toBeVisible();
  const visitor = await openAs(await newMember(server), `/app/people/${member.id}`);
  await expect(visitor.getByRole('img', { name: 'Verified' })).toBeVisible();
});

test('a denied camera says how to allow it', async ({ server, openAs }) => {
  const page = await openAs(await newMember(server), '/app/verification', { permissions: [] });
  await press(page, 'Open the camera');
  await expect(page.getByText('The camera is off for Local Plans')).toBeVisible();
});
