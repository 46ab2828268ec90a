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
  /** Counted in this process only, for calls too frequent to spend a query on. */
  inMemory?: boolean;
}

export interface RateLimiter {
  /** Refuses with 429 once `key` has used the rule up. It has its own connection, so call it outside a transaction. */
  spend(rule: RateRule, key: string): Promise<void>;
}

export function openRateLimiter(db: Database, enabled: boolean): RateLimiter {
  const counters = new Map<RateRule, RateLimiterMemory | RateLimiterPostgres>();
  const storeClient = { query: ({ text, values }: { text: string; values: unknown[] }) => runSql(db, text, values) };

  function counterFor(rule: RateRule): RateLimiterMemory | RateLimiterPostgres {
    const options = { keyPrefix: rule.name, points: rule.most, duration: rule.seconds };
    const counter = rule.inMemory
      ? new RateLimiterMemory(options)
      : new RateLimiterPostgres({
          ...options,
          storeClient,
          storeType: 'pool',
          tableName: 'rate_limits',
          tableCreated: true,
          clearExpiredByTimeout: false,
        });
    counters.set(rule, counter);
    return counter;
  }

  return {
    async spend(rule, key) {
      if (!enabled) return;
      try {
        // Keys are addresses and member ids, which must not outlive an account.
        await (counters.get(rule) ?? counterFor(rule)).consume(rule.inMemory ? key : fingerprint(key));
      } catch (outcome) {
        throw outcome instanceof RateLimiterRes ? new Refusal(429, 'rate_limited', rule.message) : outcome;
      }
    },
  };
}
