import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { readSettings } from '../config/settings';
import { openDatabase } from '../database/connection';
import { openLog } from '../shared/log';

/** Making an embedded database takes seconds and copying one doesn't, so each test server starts from a copy. */
export default async function makeTemplate() {
  if (process.env.TEST_DATABASE_URL) return;
  const folder = await mkdtemp(join(tmpdir(), 'local-plans-template-'));
  await (await openDatabase(readSettings({ DATA_DIR: folder }), openLog('silent'))).close();
  process.env.TEST_TEMPLATE_DIR = folder;
  return () => rm(folder, { recursive: true, force: true });
}
