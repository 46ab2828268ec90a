import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { serverForSuite } from '../testing/suite';
import { transact } from './context';

const server = serverForSuite();

test('a transaction that loses a deadlock starts over, and only the winning try has effects', async () => {
  const effects = [];
  let tries = 0;
  await transact(server.ctx, async (ctx) => {
    const current = ++tries;
    ctx.afterCommit(() => effects.push(current));
    if (current === 1) await sql`do $$ begin raise deadlock_detected; end $$`.execute(ctx.db);
  });
  expect(effects).toEqual([2]);
});
