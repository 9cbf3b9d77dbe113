// Deletes expired sessions and rate-limit counters. Queries ignore such rows
// already, so any number of processes may run this job at any time.
import type { Pool } from 'pg';
import type { Logger } from 'pino';

import { deleteExpiredSessions } from '../services/accounts/sessions';
import { deleteExpiredRateLimits } from '../services/RateLimitCounter';

const INTERVAL_MS = 5 * 60 * 1000;

/** Returns a function that stops the job. */
export function startExpiryJob(pool: Pool, logger: Logger): () => void {
  const timer = setInterval(async () => {
    try {
      await deleteExpiredSessions(pool);
      await deleteExpiredRateLimits(pool);
    } catch (error) {
      logger.warn({ err: error }, 'Expiry job failed');
    }
  }, INTERVAL_MS);
  return () => clearInterval(timer);
}
