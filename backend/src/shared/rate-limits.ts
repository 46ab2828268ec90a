import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { runSql, type Database } from '../database/connection';
import { fingerprint } from './hash';
import { Refusal } from './refusal';

export const MINUTE_SECONDS = 60;
export const HOUR_SECONDS = 60 * MINUTE_SECONDS;
export const DAY_SECONDS = 24 * HOUR_SECONDS;

export interface RateRule {
  name: string;
  most: number;
  seconds: number;
  message: string;
  /** For calls too frequent to spend a query on: a node counts them itself, and tells the others once in so many. */
  batch?: number;
}

export interface RateLimiter {
  /** Refuses with 429 once `key` has used the rule up. It has its own connection, so call it outside a transaction. */
  spend(rule: RateRule, key: string): Promise<void>;
}

interface Counters {
  own: RateLimiterMemory;
  shared: RateLimiterPostgres;
}

export function openRateLimiter(db: Database, enabled: boolean): RateLimiter {
  const storeClient = { query: ({ text, values }: { text: string; values: unknown[] }) => runSql(db, text, values) };
  const store = {
    storeClient,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
  };
  const counters = new Map<RateRule, Counters>();

  function countersFor(rule: RateRule): Counters {
    const options = { keyPrefix: rule.name, points: rule.most, duration: rule.seconds };
    const made = { own: new RateLimiterMemory(options), shared: new RateLimiterPostgres({ ...options, ...store }) };
    counters.set(rule, made);
    return made;
  }

  async function count(rule: RateRule, key: string): Promise<void> {
    const { own, shared } = counters.get(rule) ?? countersFor(rule);
    if (rule.batch && (await own.consume(key)).consumedPoints % rule.batch !== 0) return;
    // Keys are addresses and member ids, which must not outlive an account.
    await shared.consume(fingerprint(key), rule.batch ?? 1).catch(async (outcome: unknown) => {
      if (rule.batch && outcome instanceof RateLimiterRes)
        await own.block(key, Math.ceil(outcome.msBeforeNext / 1000) || 1);
      throw outcome;
    });
  }

  return {
    async spend(rule, key) {
      if (!enabled) return;
      await count(rule, key).catch((outcome: unknown) => {
        throw outcome instanceof RateLimiterRes ? new Refusal(429, 'rate_limited', rule.message) : outcome;
      });
    },
  };
}
