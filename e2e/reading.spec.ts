import { readFile } from 'node:fs/promises';

import AxeBuilder from '@axe-core/playwright';
import sharp from 'sharp';

import { DIMENSIONS } from '../contract/zodiac';
import { confirmGuest, dataOf, expect, newMember, newPlan, readingOf, test } from './support';

const BREAK_WRITING = 'alter table reading_sides add constraint fault check (false) not valid';
const MEND_WRITING = 'alter table reading_sides drop constraint fault';

async function twoMembers(server) {
  const host = await newMember(server, { display_name: 'Inês', birth_date: '1993-12-05' });
  const guest = await newMember(server, { display_name: 'Tomás', birth_date: '1990-04-02' });
  return { host, guest };
}

async function pairWithReading(server, status = 'ready') {
  const { host, guest } = await twoMembers(server);
  const plan = await newPlan(host);
  await confirmGuest(host, guest, plan.id);
  const reading = await readingOf(host, plan.id, status);
  return { host, guest, plan, reading, path: `/app/readings/${reading.id}` };
}

async function shownScores(page) {
  const rows = page.getByRole('button', { name: /, \d+ out of 100$/ });
  await expect(rows).toHaveCount(7);
  const labels: string[] = await rows.evaluateAll((all) => all.map((row) => row.ariaLabel));
  return labels.map((label) => Number(label.match(/\d+/)![0]));
}

const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const button = (page, name) => page.getByRole('button', { name, exact: true });

test('check 4: after a confirm, both see seven scores and their rounded mean', async ({ server, openAs }) => {
  const { host, guest } = await twoMembers(server);
  const plan = await newPlan(host);
  await dataOf(guest.post(`/plans/${plan.id}/requests`));
  const pages = [await openAs(host, `/app/plans/${plan.id}`), await openAs(guest, '/app/readings')] as const;
  await expect(pages[1].getByText('No readings yet')).toBeVisible();

  await pages[0].getByRole('button', { name: /^Confirm/ }).click();
  const { scores } = await readingOf(host, plan.id);

  for (const page of pages) {
    await page.getByRole('link', { name: /^Cosmic Tea with/ }).click();
    const shown = await shownScores(page);
    expect(shown).toEqual(DIMENSIONS.map((key) => scores[key]));
    const mean = Math.round(shown.reduce((sum, score) => sum + score) / 7);
    await expect(page.getByRole('img', { name: `Overall score ${mean} out of 100` })).toBeVisible();
  }
});

test('check 5: a side, with its mood and note, is for its owner only', async ({ server, openAs }) => {
  const { host, guest, reading, path } = await pairWithReading(server);
  const own = await openAs(host, path);
  await own.getByRole('radio', { name: 'Nervous' }).click();
  await expect(heading(own, 'Since you are feeling nervous')).toBeVisible();
  await own.getByLabel('Private note').fill('Ask about the chess club.');
  await button(own, 'Save note').click();
  await expect(own.getByText('Saved, for your eyes only.')).toBeVisible();

  const side = `/readings/${reading.id}/sides/${host.id}`;
  const { your_side, ...kept } = await dataOf(host.get(side));
  expect(kept).toEqual({ mood: 'nervous', note: 'Ask about the chess club.' });
  expect((await guest.get(side)).status).toBe(403);

  const other = await openAs(guest, path);
  await expect(other.getByText('Only you can see this. Inês can’t.')).toBeVisible();
  await expect(other.getByLabel('Private note')).toHaveValue('');
  await expect(other.getByRole('radio', { checked: true })).toHaveCount(0);
  await expect(other.getByText(your_side[0].text)).toHaveCount(0);

  await own.getByRole('radio', { name: 'Nervous' }).click();
  await expect(heading(own, 'Since you are feeling nervous')).toBeHidden();
});

test('a failed reading is retried, brews, and appears by itself', async ({ server, openAs }) => {
  await server.ownerSql(BREAK_WRITING);
  const { host, path } = await pairWithReading(server, 'failed');
  const page = await openAs(host, path);
  await expect(heading(page, 'Reading unavailable, try again')).toBeVisible();

  await button(page, 'Retry').click();
  await expect(heading(page, 'Brewing…')).toBeVisible();
  await server.ownerSql(MEND_WRITING);
  await shownScores(page);
});

test('in a group, a reading appears only once two people have both opted in', async ({ server, openAs }) => {
  const { host, guest } = await twoMembers(server);
  const plan = await newPlan(host, { kind: 'group', spots: 3 });
  await confirmGuest(host, guest, plan.id);
  const optIn = (page) => page.getByRole('switch', { name: 'Cosmic Tea readings' });

  const first = await openAs(host, `/app/plans/${plan.id}`);
  await optIn(first).click();
  await expect(first.getByText('A reading will appear here as soon as it’s mutual.')).toBeVisible();
  await expect(optIn(first)).toBeChecked();
  expect(await dataOf(host.get('/readings'))).toEqual([]);

  const second = await openAs(guest, `/app/plans/${plan.id}`);
  await expect(optIn(second)).not.toBeChecked();
  await optIn(second).click();
  await expect(second.getByRole('link', { name: /^Cosmic Tea with Inês/ })).toBeVisible();
  await first.getByRole('link', { name: /^Cosmic Tea with Tomás/ }).click();
  await shownScores(first);
});

test('at 320 wide the labels are whole, and an axis opens its reasons', async ({ server, openAs }) => {
  const { host, plan, reading, path } = await pairWithReading(server);
  await dataOf(host.post(`/plans/${plan.id}/cancel`));
  const page = await openAs(host, path, { viewport: { width: 320, height: 900 } });
  await expect(page.getByText('Not going ahead')).toBeVisible();
  await expect(page.getByLabel('Private note')).toBeVisible();
  expect((await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations).toEqual([]);

  for (const key of DIMENSIONS) {
    const label = page.getByTestId(`axis-${key}`);
    await expect(label).toBeInViewport({ ratio: 0.99 });
    const linesAndWords = await label.evaluate((box) => {
      const range = document.createRange();
      range.selectNodeContents(box.lastElementChild!);
      const lines = new Set([...range.getClientRects()].map(({ top }) => top));
      return [lines.size, range.toString().split(' ').length];
    });
    expect(linesAndWords[0], `no word of ${key} is split`).toBeLessThanOrEqual(linesAndWords[1]!);
  }

  await page.getByTestId('axis-growth').click();
  const { reasons } = reading.dimensions.find(({ key }) => key === 'growth');
  await expect(page.getByRole('dialog').getByRole('listitem')).toHaveText([
    'Every pair starts here50',
    ...reasons.map(({ text, points }) => `${text}${points < 0 ? '−' : '+'}${Math.abs(points)}`),
    `Your score${reading.scores.growth}`,
  ]);
  await button(page, 'Open Your signs').click();
  await expect(page).toHaveURL(/\/app\/signs$/);
});

test('the share image has the headline, signs and disclaimer, and names nobody', async ({ server, openAs }) => {
  const { host, reading, path } = await pairWithReading(server);
  const page = await openAs(host, path);
  await button(page, 'Share this reading').click();
  const card = page.getByTestId('share-card');
  for (const text of [reading.headline, 'Sagittarius', 'Aries', reading.disclaimer])
    await expect(card).toContainText(text);
  await expect(card).not.toContainText(/Inês|Tomás|river|Kiosk|Lisbon/);
  await expect(card.locator('img')).toHaveCount(0);

  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Save image').click()]);
  const picture = sharp(await readFile(await download.path()));
  expect(await picture.metadata()).toMatchObject({ format: 'png', width: 1080, height: 1920 });
  // Below the headline, only the radar is this bright.
  const radar = await picture.extract({ left: 490, top: 1130, width: 100, height: 100 }).toBuffer();
  expect((await sharp(radar).stats()).channels[0]!.mean).toBeGreaterThan(120);
});

test('a reading opens without the server, and a note typed then is kept', async ({ server, openAs }) => {
  const { host, reading, path } = await pairWithReading(server);
  const page = await openAs(host, path);
  await page.waitForFunction(() => localStorage.getItem('local-plans.queries')?.includes('What you bring'));

  // The app's own files still load, as they do on a phone.
  await page.route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => route.abort(),
  );
  await page.reload();
  await expect(heading(page, reading.headline)).toBeVisible();
  await expect(heading(page, 'What you bring')).toBeVisible();
  await page.getByLabel('Private note').fill('Typed on the metro.');
  await button(page, 'Save note').click();
  await expect(page.getByRole('alert')).toContainText('Can’t reach the server');

  await page.unrouteAll();
  await page.reload();
  await expect(page.getByLabel('Private note')).toHaveValue('Typed on the metro.');
  await button(page, 'Save note').click();
  await expect(page.getByText('Saved, for your eyes only.')).toBeVisible();
  expect((await dataOf(host.get(`/readings/${reading.id}/sides/${host.id}`))).note).toBe('Typed on the metro.');
});
