// The PostgreSQL connection pool, and the errors that mean it is unreachable.
import pg from 'pg';
import type { Logger } from 'pino';

import type { Settings } from '../../config/settings';

/** A pool or a transaction. */
export type Queryable = Pick<pg.Pool, 'query'>;

/** The app abandons a request after 15 s, so a longer wait serves nobody. */
export const CONNECTION_TIMEOUT_MS = 15_000;

/** SQLSTATE: connection exception, insufficient resources, server shutdown. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57P)/;

/** pg raises these without a code. */
const CONNECTION_FAILURE_PATTERN =
  /^Connection terminated|^timeout (exceeded|expired)|is not queryable$/;

export function createPool(settings: Settings, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: settings.databaseUrl,
    max: settings.databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // An `error` event without a listener ends the process. The pool covers idle
  // clients only; a client in use also reports the error through its query.
  pool.on('error', error =>
    logger.warn({ err: error }, 'Idle database connection closed')
  );
  pool.on('connect', client => client.on('error', () => {}));
  return pool;
}

export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return UNAVAILABLE_SQLSTATE_PATTERN.test(error.code ?? '');
  }
  if (error instanceof AggregateError) {
    return error.errors.some(isDatabaseUnavailable);
  }
  return (
    error instanceof Error &&
    ('syscall' in error || CONNECTION_FAILURE_PATTERN.test(error.message))
  );
}
