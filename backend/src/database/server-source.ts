import pg from 'pg';
import type { Logger } from 'pino';

import { APP_ROLE, VALUE_PARSERS, type DatabaseSource, type Role, type SqlPool } from './source';

const POOL_SIZE = 10;
const MOST_PREPARED_STATEMENTS = 1000;

const statementNames = new Map<string, string>();

/** A named statement is planned once for each connection, and planning costs more than most of our queries. */
function statementName(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < MOST_PREPARED_STATEMENTS) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return statementNames.get(text);
}

export function openPgPool(connectionString: string, role: Role, log: Logger, size = POOL_SIZE): pg.Pool {
  const types = new pg.TypeOverrides();
  for (const [oid, parse] of Object.entries(VALUE_PARSERS)) types.setTypeParser(Number(oid), parse);

  const pool = new pg.Pool({
    connectionString,
    types,
    max: size,
    idleTimeoutMillis: 5 * 60_000,
    connectionTimeoutMillis: 10_000,
    // Set by a statement: an `options` parameter in the address would replace start-up options of ours.
    onConnect: async (client) => {
      // Without a listener, a connection that drops while checked out ends the process.
      client.on('error', (err) => log.warn({ err }, 'database connection lost'));
      await client.query(`set timezone = 'UTC'; set jit = off; ${role === 'app' ? `set role ${APP_ROLE}` : ''}`);
    },
  });
  pool.on('error', () => log.debug('idle database connection dropped'));
  return pool;
}

function withPreparedStatements(pool: pg.Pool): SqlPool {
  return {
    async connect() {
      const client = await pool.connect();
      return {
        query: (text, values) => client.query(values?.length ? { name: statementName(text), text, values } : { text }),
        release: client.release,
      };
    },
    end: () => pool.end(),
  };
}

export function serverSource(connectionString: string, log: Logger): DatabaseSource {
  return { poolFor: (role) => withPreparedStatements(openPgPool(connectionString, role, log)), close: async () => {} };
}
