import { sql } from 'kysely';

import type { Context } from './context';

/** For start-up work that deadlocks or doubles when two nodes do it at once. The embedded database has only one node. */
export function oneNodeAtATime({ settings, asOwner }: Context, work: () => Promise<void>): Promise<void> {
  if (!settings.databaseUrl) return work();
  return asOwner((owner) =>
    owner.transaction().execute(async (holder) => {
      await sql`select pg_advisory_xact_lock(hashtext('local-plans start'))`.execute(holder);
      await work();
    }),
  );
}
