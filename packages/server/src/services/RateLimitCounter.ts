// One subject's count against a rate limit, shared by all server processes.
import { RateLimiterPostgres } from 'rate-limiter-flexible';

import { RATE_LIMITS, type RateLimitName } from '../config/rateLimits';
import { ApiError } from './ApiError';
import type { Queryable } from './database/pool';
import { hashLookupKey } from './hashing';

export class RateLimitCounter {
  private readonly limiter: RateLimiterPostgres;
  private readonly key: string;

  constructor(database: Queryable, name: RateLimitName, subject: string) {
    this.key = hashLookupKey(subject);
    this.limiter = new RateLimiterPostgres({
      storeClient: database,
      storeType: 'client',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: RATE_LIMITS[name].maxCount,
      duration: RATE_LIMITS[name].durationSec,
    });
  }

  /** Counts one attempt atomically, and throws if it exceeds the limit. */
  async consumeAttempt(): Promise<void> {
    const { consumedPoints, msBeforeNext } = await this.limiter.penalty(
      this.key
    );
    if (consumedPoints > this.limiter.points) {
      throw new ApiError(
        'rateLimited',
        'Too many attempts. Try again later.',
        msBeforeNext
      );
    }
  }

  /** The failure that reaches the limit starts a lock of the full duration. */
  async recordFailure(): Promise<void> {
    const { remainingPoints } = await this.limiter.penalty(this.key);
    if (remainingPoints === 0) {
      await this.limiter.block(this.key, this.limiter.duration);
    }
  }

  async getRemainingLockMs(): Promise<number> {
    const state = await this.limiter.get(this.key);
    return state?.remainingPoints === 0 ? state.msBeforeNext : 0;
  }

  async resetCount(): Promise<void> {
    await this.limiter.delete(this.key);
  }
}

export async function deleteExpiredRateLimits(
  database: Queryable
): Promise<void> {
  await database.query('DELETE FROM rate_limits WHERE expire <= $1', [
    Date.now(),
  ]);
}
