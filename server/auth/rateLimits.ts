import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { problem } from '@/domain/problem';
import type { Database } from '../db/database';
import { Refusal } from '../http/refusal';
import { sha256 } from './tokens';

const MINUTE = 60;
const HOUR = 3600;

/** How many, in how many seconds. An address gets more, since a mobile network puts many people behind one. */
const allowances = {
  wrongPasswordFromAddressForAccount: [10, 15 * MINUTE],
  wrongPasswordForAccount: [30, 15 * MINUTE],
  wrongPasswordFromAddress: [300, 15 * MINUTE],
  resetForAccount: [5, HOUR],
  resetFromAddress: [200, HOUR],
  diagnosticFromAddress: [60, HOUR],
} as const;

export type Limit = [name: keyof typeof allowances, key: string | undefined];

/** Counts are kept in PostgreSQL, so that every process shares them. Keys are stored hashed. */
export interface RateLimits {
  /** Counts one use of each limit, and refuses if any is exceeded. */
  spend(...limits: Limit[]): Promise<void>;
  /** Refuses if any limit is used up, counting nothing. */
  check(...limits: Limit[]): Promise<void>;
}

function tooMany({ msBeforeNext }: RateLimiterRes): Refusal {
  const retryAfterSeconds = Math.max(1, Math.ceil(msBeforeNext / 1000));
  return new Refusal(problem('too_many_tries', { minutes: Math.ceil(retryAfterSeconds / MINUTE) }), {
    retryAfterSeconds,
  });
}

export function createRateLimits({ pool }: Database): RateLimits {
  function limiter(name: Limit[0]): RateLimiterPostgres {
    const [points, duration] = allowances[name];
    const store = { storeClient: pool, storeType: 'pool', tableName: 'rate_limits', tableCreated: true };
    return new RateLimiterPostgres({ ...store, clearExpiredByTimeout: false, keyPrefix: name, points, duration });
  }

  return {
    async spend(...limits) {
      for (const [name, key = ''] of limits) {
        await limiter(name)
          .consume(sha256(key))
          .catch((error: unknown) => Promise.reject(error instanceof RateLimiterRes ? tooMany(error) : error));
      }
    },
    async check(...limits) {
      const counts = await Promise.all(limits.map(([name, key = '']) => limiter(name).get(sha256(key))));
      const spent = counts.find((count) => count?.remainingPoints === 0);
      if (spent) throw tooMany(spent);
    },
  };
}
