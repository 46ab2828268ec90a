import { sql } from 'kysely';

import { recurringJob, type JobHandler } from './jobs/job';

export const upkeepJobs: JobHandler[] = [
  recurringJob('drop-expired-rows', '7 * * * *', async ({ db, now }) => {
    await db.deleteFrom('sign_in_codes').where('expires_at', '<', now().toISOString()).execute();
    await db.deleteFrom('trips').where('ends_at', '<', now().toISOString()).execute();
    await sql`delete from rate_limits where expire < ${Date.now()}`.execute(db);
  }),

  // The embedded database has no autovacuum.
  recurringJob('vacuum-embedded', '37 * * * *', async ({ settings, asOwner }) => {
    if (!settings.databaseUrl) await asOwner((owner) => sql`vacuum analyze`.execute(owner));
  }),
];
