import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { sql } from 'kysely';
import pg from 'pg';

import { readSettings } from '../config/settings';
import { startServer, type RunningServer } from '../server';

/** A real server on a database of its own: embedded, or a new one on the PostgreSQL at TEST_DATABASE_URL. */
export interface TestServer extends RunningServer {
  /** Moves the server's clock to this instant, from which it runs on. Null goes back to the real time. */
  setClock(instant: Date | string | null): void;
  /** Runs SQL as the tables' owner, to set a scene or inject a fault. */
  ownerSql<Row = Record<string, unknown>>(text: string): Promise<Row[]>;
  /** Stops and starts on the same port and data. */
  restart(whileDown?: () => Promise<unknown>): Promise<void>;
}

async function onPostgres(statement: string): Promise<void> {
  const admin = new pg.Client(process.env.TEST_DATABASE_URL);
  await admin.connect();
  await admin.query(statement).finally(() => admin.end());
}

async function newDatabase(dataDir: string): Promise<{ url?: string; drop(): Promise<void> }> {
  const { TEST_DATABASE_URL, TEST_TEMPLATE_DIR } = process.env;
  if (!TEST_DATABASE_URL) {
    if (TEST_TEMPLATE_DIR) await cp(TEST_TEMPLATE_DIR, dataDir, { recursive: true });
    return { drop: async () => {} };
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await onPostgres(`create database ${name}`);
  return { url: new URL(name, TEST_DATABASE_URL).href, drop: () => onPostgres(`drop database ${name} with (force)`) };
}

export async function startTestServer(variables: Record<string, string> = {}): Promise<TestServer> {
  const dataDir = await mkdtemp(join(tmpdir(), 'local-plans-test-'));
  const database = await newDatabase(dataDir);
  const settings = readSettings({
    PORT: '0',
    DATA_DIR: dataDir,
    DATABASE_URL: database.url,
    SAMPLE_DATA: 'off',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    ...variables,
  });

  let clockOffset = 0;
  const now = () => new Date(Date.now() + clockOffset);
  let running = await startServer(settings, now);

  return {
    url: running.url,
    get ctx() {
      return running.ctx;
    },
    setClock(instant) {
      clockOffset = instant ? new Date(instant).getTime() - Date.now() : 0;
    },
    ownerSql: <Row>(text: string) =>
      running.ctx.asOwner(async (owner) => (await sql.raw<Row>(text).execute(owner)).rows),
    async restart(whileDown) {
      await running.stop();
      await whileDown?.();
      running = await startServer({ ...settings, port: Number(new URL(running.url).port) }, now);
    },
    async stop() {
      await running.stop();
      await database.drop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
