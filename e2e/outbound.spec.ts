import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { startServerProcess } from '../backend/scripts/server-process';
import { say } from '../backend/src/testing/chats';
import { facePhoto } from '../backend/src/testing/faces';
import { openMailbox } from '../backend/src/testing/mailbox';
import { confirmGuest, dataOf, eventually, expect, newMember, newPlan, readingOf } from './support';
import { test } from '@playwright/test';

test('the server and its image process connect to nothing but the configured mail server', async () => {
  test.slow();
  const [folder, mailbox] = [await mkdtemp(join(tmpdir(), 'local-plans-outbound-')), await openMailbox()];
  const [log, mailAddress] = [join(folder, 'connections.log'), new URL(mailbox.url).host];
  const { bin } = JSON.parse(await readFile('package.json', 'utf8'));
  const server = await startServerProcess(bin['local-plans'], {
    NODE_OPTIONS: `--require ${JSON.stringify(resolve('e2e/support/record-connections.cjs'))}`,
    CONNECTION_LOG: log,
    ALLOWED_ADDRESS: mailAddress,
    DATA_DIR: join(folder, 'data'),
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'hello@example.com',
    SAMPLE_DATA: 'off',
  });

  try {
    const [host, guest] = [await newMember(server), await newMember(server)];
    const plan = await newPlan(host);
    await confirmGuest(host, guest, plan.id);
    await readingOf(guest, plan.id);
    await say(await guest.connect(), plan.conversation_id, 'See you there');
    await dataOf(guest.upload('/verification', await facePhoto()));
    await eventually(async () => (await dataOf(guest.get('/me'))).photos[0].moderation === 'approved');
    await eventually(async () => mailbox.letters.length);

    const recorded = new Set((await readFile(log, 'utf8')).trim().split('\n'));
    expect(recorded).toEqual(new Set(['watching the server', 'watching the image process', `connect ${mailAddress}`]));
  } finally {
    await server.stop();
    await mailbox.close();
    await rm(folder, { recursive: true, force: true });
  }
});
