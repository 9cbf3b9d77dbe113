// Commits a group of statements together or not at all.
import type { SqlConnection } from '../../platform/Storage';

/** A connection inside a transaction. Every write function takes one. */
export interface Transaction extends SqlConnection {
  readonly isTransaction: true;
}

export async function executeTransaction<Result>(
  connection: SqlConnection,
  operation: (transaction: Transaction) => Promise<Result>
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await operation({
      isTransaction: true,
      execute: (sql, parameters) => connection.execute(sql, parameters),
    });
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL, SQLite may have rolled back already, and ROLLBACK
    // then fails. The original error is the one to report.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
