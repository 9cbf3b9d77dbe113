// Transactions. To rule out deadlocks, each one locks at most one user row
// first, and then fleet rows in id order.
import type { Pool, PoolClient } from 'pg';

import { runInQueues } from './lockQueue';

export type Transaction = PoolClient;

type Operation<Result> = (transaction: Transaction) => Promise<Result>;

/**
 * JIT compilation of the wide aggregations takes longer than running them. The
 * timeout releases the locks of a process that lost its network.
 */
const TRANSACTION_SETTINGS = `
  SET LOCAL jit = off;
  SET LOCAL idle_in_transaction_session_timeout = '60s'`;

async function runTransaction<Result>(
  pool: Pool,
  mode: string,
  operation: Operation<Result>
): Promise<Result> {
  const client = await pool.connect();
  let isConnectionBroken = false;
  try {
    await client.query(`BEGIN ${mode}; ${TRANSACTION_SETTINGS}`);
    const result = await operation(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => {
      isConnectionBroken = true;
    });
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}

/**
 * `lockKeys` identify what `operation` locks, such as a user id and a fleet id,
 * in locking order. No connection is taken while one of them is in use.
 */
export function runInTransaction<Result>(
  pool: Pool,
  lockKeys: string[],
  operation: Operation<Result>
): Promise<Result> {
  return runInQueues(lockKeys, () =>
    runTransaction(pool, 'ISOLATION LEVEL READ COMMITTED', operation)
  );
}

/** Every query in `operation` sees the same committed state. */
export function runInSnapshot<Result>(
  pool: Pool,
  operation: Operation<Result>
): Promise<Result> {
  return runTransaction(
    pool,
    'ISOLATION LEVEL REPEATABLE READ READ ONLY',
    operation
  );
}
