import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../db/database.js';
import { rateLimits } from '../db/schema.js';
import { hashSha256 } from '../hash.js';
import { RateLimitError } from './errors.js';

export interface RateLimit {
  maxCount: number;
  windowMs: number;
}

export interface RateLimiter {
  /** Counts one use of `key`. Throws RateLimitError, without counting, when over the limit. */
  consume(key: string): Promise<void>;
  /** Reverts one `consume`. */
  refund(key: string): Promise<void>;
}

/** A fixed window, shared by all instances. Keys are hashed because they are personal data. */
export function createRateLimiter(
  database: Database,
  limitName: string,
  limit: RateLimit,
): RateLimiter {
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limitName,
    points: limit.maxCount,
    duration: limit.windowMs / 1000,
  });

  async function refund(key: string): Promise<void> {
    await limiter.reward(hashSha256(key));
  }

  async function consume(key: string): Promise<void> {
    try {
      await limiter.consume(hashSha256(key));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) {
        throw rejection;
      }
      await refund(key);
      throw new RateLimitError(limitName, Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)));
    }
  }

  return { consume, refund };
}
