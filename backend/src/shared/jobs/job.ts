import type { Context } from '../context';

/** Declared by the service that queues it, while its handler lives in the module's `.jobs.ts`. */
export interface JobKind<Data> {
  name: string;
  /** Tries after the first. */
  retries: number;
  /** The wait before each of them. */
  retrySeconds: number;
  /** Only there to carry the type. */
  data?: Data;
}

export interface JobHandler<Data = never> {
  kind: JobKind<unknown>;
  /** May run twice for the same data, so it must be safe to repeat. */
  run(ctx: Context, data: Data): Promise<unknown>;
  /** Called when the last try has failed. */
  giveUp?(ctx: Context, data: Data): Promise<unknown>;
  /** In UTC. A recurring job also runs at every start, which makes up for time spent down. */
  cron?: string;
}

export function handleJob<Data>(
  kind: JobKind<Data>,
  handler: Omit<JobHandler<Data>, 'kind' | 'cron'>,
): JobHandler<Data> {
  return { kind, ...handler };
}

export function recurringJob(name: string, cron: string, run: (ctx: Context) => Promise<unknown>): JobHandler {
  return { kind: { name, retries: 0, retrySeconds: 0 }, cron, run };
}
