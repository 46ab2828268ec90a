import type { Logger } from 'pino';
import PgBoss from 'pg-boss';

import { runSql, type Database } from '../../database/connection';
import type { Context } from '../context';
import type { JobHandler, JobKind } from './job';

const BATCH_SIZE = 100;
// Jobs queued here wake their worker at once. Polling finds retries, and what other nodes left.
const POLL_SECONDS = 2;
const RECURRING_POLL_SECONDS = 20;

export interface JobQueue {
  /** Joins the transaction in `ctx`, so the jobs exist exactly if its other changes do. */
  add<Data extends object>(ctx: Context, kind: JobKind<Data>, items: Data[]): Promise<void>;
  /** After this, jobs can be added. They run once `work` is called. */
  install(handlers: JobHandler[]): Promise<void>;
  work(ctx: Context, handlers: JobHandler[]): Promise<void>;
  stop(): Promise<void>;
}

function executorFor(db: Database): PgBoss.Db {
  return { executeSql: (text, values) => runSql(db, text, values) };
}

export function openJobQueue(db: Database, log: Logger): JobQueue {
  let phase: 'working' | 'stopping' | 'stopped' = 'working';
  // pg-boss doesn't wait for its last queries, which would fail unheard on a closed database. Their jobs run again.
  const executeSql: PgBoss.Db['executeSql'] = async (text, values) =>
    phase === 'stopped' ? new Promise<never>(() => {}) : runSql(db, text, values);
  const boss = new PgBoss({ db: { executeSql }, archiveCompletedAfterSeconds: 600, deleteAfterHours: 24 });
  boss.on('error', (err) => log.error({ err }, 'job queue failed'));
  const workerIds = new Map<string, string>();
  const wake = (name: string): void => boss.notifyWorker(workerIds.get(name) ?? '');

  async function runBatch(ctx: Context, handler: JobHandler, jobs: PgBoss.JobWithMetadata<never>[]): Promise<void> {
    for (const [position, { id, name, data, retryCount, retryLimit }] of jobs.entries()) {
      // The rest go back as new jobs, so that a shutdown is quick and costs none of them a try.
      if (phase !== 'working')
        return add(
          ctx,
          handler.kind as JobKind<object>,
          jobs.slice(position).map((job) => job.data),
        );
      try {
        await handler.run(ctx, data);
      } catch (err) {
        log.error({ err, job: name, try: retryCount + 1 }, 'job failed');
        if (retryCount >= retryLimit) await handler.giveUp?.(ctx, data);
        await boss.fail(name, id);
      }
    }
    if (jobs.length === BATCH_SIZE) wake(handler.kind.name);
  }

  const add: JobQueue['add'] = async (ctx, { name, retries, retrySeconds }, items) => {
    if (items.length === 0) return;
    const jobs = items.map((data) => ({ name, data, retryLimit: retries, retryDelay: retrySeconds }));
    await boss.insert(jobs, { db: executorFor(ctx.db) });
    ctx.afterCommit(() => wake(name));
  };

  return {
    add,
    async install(handlers) {
      await boss.start();
      for (const { kind } of handlers) await boss.createQueue(kind.name);
    },
    async work(ctx, handlers) {
      for (const handler of handlers) {
        const { kind, cron } = handler;
        if (cron) {
          await boss.schedule(kind.name, cron, {}, { retryLimit: 0 });
          await add(ctx, kind as JobKind<object>, [{}]);
        }
        const pollingIntervalSeconds = cron ? RECURRING_POLL_SECONDS : POLL_SECONDS;
        const options = { batchSize: BATCH_SIZE, includeMetadata: true, pollingIntervalSeconds } as const;
        workerIds.set(kind.name, await boss.work<never>(kind.name, options, (jobs) => runBatch(ctx, handler, jobs)));
      }
    },
    async stop() {
      phase = 'stopping';
      await boss.stop({ timeout: 10_000, close: false });
      phase = 'stopped';
    },
  };
}
