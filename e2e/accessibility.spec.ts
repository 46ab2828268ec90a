import { readdirSync } from 'node:fs';

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { livedInScene } from '../backend/src/testing/lived-in';
import { expect, signUp, test } from './support';
import { press } from './support/sign-up';

test.use({
  serverSettings: { SAMPLE_DATA: 'on', STAFF_EMAILS: 'ottoline@example.com' },
  contextOptions: { reducedMotion: 'reduce' },
});

const CHECKED_APART = ['/', '/create', '/welcome', '/sign-in', '/onboarding'];

const memberLinks = readdirSync('app', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !/(_layout|\+[\w-]+)\.tsx$/.test(file))
  .map((file) => `/${file.replaceAll('\\', '/')}`.replace(/\/\([^)]+\)/g, '').replace(/(\/index)?\.tsx$/, '') || '/')
  .filter((link) => !CHECKED_APART.includes(link));

async function check(page: Page, name: string) {
  await expect(page.getByRole('button').or(page.getByRole('tab')).first()).toBeVisible();
  await expect(page.getByLabel('Loading')).toHaveCount(0);
  await page.waitForLoadState('networkidle');
  const { violations } = await new AxeBuilder({ page }).analyze();
  await page.screenshot({ path: test.info().outputPath(`${name.replace(/\W+/g, '-')}.png`) });
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(
      serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`)),
      name,
    )
    .toEqual([]);
}

test('axe finds nothing serious on any member’s screen', async ({ server, openAs }) => {
  test.setTimeout(400_000);
  const { owner, partner, ids } = await livedInScene(server);
  const idFor = { ...ids, chats: ids.conversations, people: partner.id } as Record<string, string>;
  const page = await openAs(owner);
  for (const link of memberLinks) {
    await page.goto(`/app${link.replace('[id]', idFor[link.split('/')[1]])}`);
    await check(page, link);
  }

  await page.goto('/app/discover');
  for (const name of ['Communities', 'People']) {
    await page.getByRole('tab', { name }).click();
    await check(page, name);
  }
  await page.getByRole('button', { name: /Marta/ }).click();
  await press(page, 'Connect');
  await check(page, 'a sheet');
});

test('axe finds nothing serious on the way in', async ({ page, server, openAs }) => {
  for (const link of ['/welcome', '/sign-in', '/no-such-page']) {
    await page.goto(`/app${link}`);
    await check(page, link);
  }
  await check(await openAs(await signUp(server)), '/onboarding');
});
