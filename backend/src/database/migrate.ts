import { Migrator, sql, type Kysely, type Migration } from 'kysely';

import { MIGRATIONS } from './migrations';
import type { Tables } from './tables';

export async function migrate(owner: Kysely<Tables>): Promise<void> {
  const migrations = Object.entries(MIGRATIONS).map(([name, script]): [string, Migration] => [
    name,
    { up: async (db) => void (await sql.raw(script).execute(db)) },
  ]);
  const provider = { getMigrations: async () => Object.fromEntries(migrations) };
  const { error } = await new Migrator({ db: owner, provider, allowUnorderedMigrations: true }).migrateToLatest();
  if (error) throw error;
}
