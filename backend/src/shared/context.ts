import type { Logger } from 'pino';

import type { Settings } from '../config/settings';
import type { Database, OpenDatabase } from '../database/connection';
import { isDeadlock } from '../database/errors';
import type { ImageProcess } from '../modules/photos/image-process';
import type { Gazetteer } from '../modules/places/gazetteer';
import type { SocketServer } from '../socket/types';
import type { FileStore } from './files';
import type { Uploads } from './http/uploads';
import type { JobQueue } from './jobs/queue';
import type { Mailer } from './mail';
import type { RateLimiter } from './rate-limits';

const DEADLOCK_TRIES = 3;

/** Everything outside the process that a service may use. */
export interface Context {
  settings: Settings;
  /** Inside `transact`, this is the transaction. */
  db: Database;
  asOwner: OpenDatabase['asOwner'];
  now(): Date;
  /** When this server started, by the real clock. */
  startedAt: Date;
  log: Logger;
  jobs: JobQueue;
  mail: Mailer;
  files: FileStore;
  uploads: Uploads;
  images: ImageProcess;
  limiter: RateLimiter;
  places: Gazetteer;
  io: SocketServer;
  /** Runs the effect once the current transaction has committed, or at once outside one. */
  afterCommit(effect: () => void): void;
}

/**
 * Runs `work` in a transaction, or joins the one under way. Name its parameter `ctx` so that it hides the outer one:
 * the embedded database has one connection, and using the outer one here would wait for ever.
 */
export async function transact<Result>(ctx: Context, work: (ctx: Context) => Promise<Result>): Promise<Result> {
  if (ctx.db.isTransaction) return work(ctx);

  for (let tries = 1; ; tries++) {
    const effects: (() => void)[] = [];
    const afterCommit: Context['afterCommit'] = (effect) => void effects.push(effect);
    try {
      const result = await ctx.db.transaction().execute((db) => work({ ...ctx, db, afterCommit }));
      for (const effect of effects) effect();
      return result;
    } catch (error) {
      // Blocks and deletions lock across features in no one order. PostgreSQL rolls one side back, and it starts over.
      if (!isDeadlock(error) || tries === DEADLOCK_TRIES) throw error;
    }
  }
}
