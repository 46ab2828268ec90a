import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { startServerProcess } from '../backend/scripts/server-process';
import { distPath } from '../backend/src/config/paths';
import { confirmGuest, expect, newMember, newPlan, readingOf, test } from './support';

test('the built command serves the app, writes a reading and shuts down cleanly', async ({ page }) => {
  const dataDir = await mkdtemp(join(tmpdir(), 'local-plans-command-'));
  const command = await startServerProcess(distPath('server', 'cli.js'), { DATA_DIR: dataDir });
  try {
    await page.goto(command.url);
    await expect(page.getByRole('button', { name: 'Continue with e-mail' })).toBeVisible();

    const [host, guest] = [await newMember(command), await newMember(command)];
    const plan = await newPlan(host);
    await confirmGuest(host, guest, plan.id);
    expect(await readingOf(guest, plan.id)).toMatchObject({ status: 'ready', plan_id: plan.id });
  } finally {
    expect.soft(await command.stop()).toBe(0);
    await rm(dataDir, { recursive: true });
  }
});

test('two members are signed in side by side', async ({ server, openAs }) => {
  for (const name of ['Amara', 'Bruno']) {
    const page = await openAs(await newMember(server, { display_name: name }), '/app/me');
    await expect(page.getByText(name).first()).toBeVisible();
  }
});
