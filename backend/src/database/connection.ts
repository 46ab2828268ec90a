import { CompiledQuery, Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import type { Logger } from 'pino';

import { StartupError, type Settings } from '../config/settings';
import { migrate } from './migrate';
import { serverSource } from './server-source';
import type { DatabaseSource, Role } from './source';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;

export interface OpenDatabase {
  db: Database;
  /** Runs work as the tables' owner, which only migrations and upkeep need. */
  asOwner<Result>(work: (owner: Database) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

function connect(source: DatabaseSource, role: Role): Database {
  // The dialect's pool type also has cursors, which we don't use.
  return new Kysely({ dialect: new PostgresDialect({ pool: source.poolFor(role) as PostgresPool }) });
}

export async function openDatabase(settings: Settings, log: Logger): Promise<OpenDatabase> {
  const source = settings.databaseUrl
    ? serverSource(settings.databaseUrl, log)
    : await (await import('./embedded-source')).embeddedSource(settings.dataDir);

  const asOwner: OpenDatabase['asOwner'] = async (work) => {
    const owner = connect(source, 'owner');
    return work(owner).finally(() => owner.destroy());
  };
  await asOwner(migrate).catch((error: NodeJS.ErrnoException) => {
    if (!settings.databaseUrl) throw error;
    throw new StartupError(`DATABASE_URL can't be used: ${error.message || error.code}`);
  });

  const db = connect(source, 'app');
  return { db, asOwner, close: () => db.destroy().then(source.close) };
}

/** For libraries that bring their own SQL. It joins the transaction when `db` is one. */
export function runSql(db: Database, text: string, values: unknown[] = []): Promise<{ rows: unknown[] }> {
  return db.executeQuery(CompiledQuery.raw(text, values));
}
