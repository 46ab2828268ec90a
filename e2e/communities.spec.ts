import type { Page } from '@playwright/test';

import { newCommunity, newCommunityPlan } from '../backend/src/testing/community-scenes';
import { dataOf, expect, newMember, plainPhoto, test } from './support';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const inDialog = (page: Page, name: string) => page.getByRole('dialog').getByRole('button', { name, exact: true });
const text = (page: Page, words: string) => page.getByText(words, { exact: true }).filter({ visible: true });
const members = (server, ...names: string[]) =>
  Promise.all(names.map((display_name) => newMember(server, { display_name })));

test('check 8: someone who is not invited sees "Invite only" and no Join button, until they are', async ({
  server,
  openAs,
}) => {
  const [owner, outsider] = await members(server, 'Ana', 'Ben');
  const { path } = await newCommunity(owner, { join_mode: 'invite' });
  const looking = await openAs(outsider, `/app${path}`);
  await expect(text(looking, 'Invite only')).toBeVisible();
  await expect(looking.getByRole('button', { name: /join|chat/i })).toHaveCount(0);
  await expect(text(looking, 'Ana')).toHaveCount(0);

  const running = await openAs(owner, `/app${path}`);
  await button(running, 'Invite someone').click();
  await running.getByLabel('Username').fill('nobody.here');
  await button(running, 'Send invitation').click();
  await expect(running.getByText('Nobody has that username.')).toBeVisible();
  await running.getByLabel('Username').fill(`@${outsider.username.toUpperCase()}`);
  await button(running, 'Send invitation').click();

  await button(looking, 'Accept invitation').click();
  await expect(text(looking, '2 members')).toBeVisible();
  await expect(looking.getByRole('link', { name: /Ana/ })).toBeVisible();
});

test('a member starts a community with a cover, edits it and posts a plan', async ({ server, openAs }) => {
  const page = await openAs(await newMember(server), '/app/me');
  await button(page, /Communities/).click();
  await button(page, 'Start a community').last().click();
  await button(page, 'Create community').click();
  await expect(page.getByText('Give your community a name.')).toBeVisible();
  await page.getByLabel('Name', { exact: true }).fill('Sunday Sketchers');
  await page.getByRole('tab', { name: 'By approval' }).click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add a photo').click();
  await (await chooser).setFiles({ name: 'cover.jpg', mimeType: 'image/jpeg', buffer: await plainPhoto(640, 360) });
  await expect(button(page, 'Change photo')).toBeVisible();
  await button(page, 'Create community').click();

  await button(page, 'Edit community').click();
  await page.getByLabel('Name', { exact: true }).fill('Saturday Sketchers');
  await button(page, 'Save changes').click();
  await expect(page.getByRole('img', { name: 'Cover of Saturday Sketchers' }).first()).toBeVisible();

  await button(page, 'Post a plan').click();
  await expect(page.getByRole('radio', { name: 'Saturday Sketchers' })).toBeChecked();
  await page.getByLabel('Title').fill('Draw the trams');
  await page.getByRole('radio', { name: 'Culture' }).click();
  await button(page, 'More spots').click();
  await page.getByLabel('Venue or address').fill('The last stop of the 28');
  await button(page, 'Publish').click();
  await expect(text(page, '0 of 25 spots taken')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /Draw the trams/)).toBeVisible();
});

test('a request is cancelled, asked again and approved, and the new member leaves', async ({ server, openAs }) => {
  const [owner, asker] = await members(server, 'Ana', 'Ben');
  const { path } = await newCommunity(owner, { join_mode: 'approval' });
  const asking = await openAs(asker, `/app${path}`);
  for (const name of ['Request to join', 'Cancel request', 'Request to join']) await button(asking, name).click();
  await expect(text(asking, 'Your request is waiting for an admin.')).toBeVisible();

  const running = await openAs(owner, '/app/communities');
  await button(running, /1 waiting/).click();
  await button(running, 'Approve: Ben').click();
  await expect(button(asking, 'Chat')).toBeVisible();

  await button(asking, 'Leave community').click();
  await inDialog(asking, 'Leave community').click();
  await expect(text(asking, 'No communities yet')).toBeVisible();
});

test('an owner promotes, removes and allows back', async ({ server, openAs }) => {
  const [owner, member] = await members(server, 'Ana', 'Ben');
  const { path } = await newCommunity(owner, {}, member);
  const watching = await openAs(member, `/app${path}`);
  const running = await openAs(owner, `/app${path}/members`);
  await button(running, 'Options for Ben').click();
  await running.getByText('Make admin').click();
  await expect(button(watching, 'Post a plan')).toBeVisible();

  await button(running, 'Options for Ben').click();
  await running.getByText('Remove from community').click();
  await expect(running.getByText('Remove Ben?')).toBeVisible();
  await inDialog(running, 'Remove from community').click();
  await expect(text(watching, 'An admin removed you from this community.')).toBeVisible();

  await running.getByRole('radio', { name: 'Removed' }).click();
  await button(running, 'Allow back: Ben').click();
  await expect(text(running, 'Nobody was removed')).toBeVisible();
  expect((await dataOf(member.post(`${path}/join`))).membership.status).toBe('active');
});

test('an open community’s plan leads an outsider to join it first', async ({ server, openAs }) => {
  const [owner, outsider] = await members(server, 'Ana', 'Ben');
  const community = await newCommunity(owner);
  await newCommunityPlan(owner, community);
  const page = await openAs(outsider, '/app/discover');
  await button(page, /Coffee by the river/).click();
  await button(page, 'Join the community').click();
  await button(page, 'Join').click();
  await expect(button(page, 'Chat')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Request to join')).toBeEnabled();
});

test('offline, a community stays readable, and joining and creating are disabled', async ({ server, openAs }) => {
  const [owner, invited] = await members(server, 'Ana', 'Ben');
  const { path } = await newCommunity(owner);
  await dataOf(owner.post(`${path}/invitations`, { username: invited.username }));
  const page = await openAs(invited, '/app/communities');
  await button(page, /Sunrise Runners/).click();
  await expect(button(page, 'Accept invitation')).toBeEnabled();
  await page.context().setOffline(true);
  await expect(button(page, 'Accept invitation')).toBeDisabled();
  await button(page, 'Back').click();
  await expect(button(page, /Sunrise Runners/)).toBeVisible();
  await expect(button(page, 'Start a community')).toBeDisabled();
});
