// Removes deleted data from the database file and its write-ahead log.
// `secure_delete` overwrites a deleted row, but not a copy that an earlier page
// split left behind. Only VACUUM removes those.
import type { SqlConnection } from '../../platform/Storage';
import { JSON_LIST } from './sql';
import { executeTransaction, type Transaction } from './transaction';

/** clearTables empties every other table, including any that is added later. */
const RETAINED_TABLES = ['exclusionZones', 'storageState'];

/** A larger VACUUM would delay a running survey, so it waits for the launch. */
const MAX_IMMEDIATE_VACUUM_SIZE_BYTES = 32_000_000;

/** The log holds earlier versions of pages until it is truncated. */
export async function truncateLog(connection: SqlConnection): Promise<void> {
  await connection.execute('PRAGMA wal_checkpoint(TRUNCATE)');
}

async function getDataSizeBytes(connection: SqlConnection): Promise<number> {
  const [{ sizeBytes }] = await connection.execute<{ sizeBytes: number }>(
    `SELECT (page_count - freelist_count) * page_size AS sizeBytes
     FROM pragma_page_count, pragma_freelist_count, pragma_page_size`
  );
  return sizeBytes;
}

/** VACUUM copies all data to the temporary store, for which memory is too small. */
async function vacuumDatabase(connection: SqlConnection): Promise<void> {
  await connection.execute('PRAGMA temp_store = FILE');
  try {
    await connection.execute('VACUUM');
  } finally {
    await connection.execute('PRAGMA temp_store = MEMORY');
  }
}

/** The request is stored, so it persists if the process is killed. */
export async function requestCompaction(
  transaction: Transaction
): Promise<void> {
  await transaction.execute('UPDATE storageState SET isCompactionDue = 1');
}

async function compactIfDue(connection: SqlConnection): Promise<void> {
  const [{ isCompactionDue }] = await connection.execute(
    'SELECT isCompactionDue FROM storageState'
  );
  if (isCompactionDue) {
    await vacuumDatabase(connection);
    await connection.execute('UPDATE storageState SET isCompactionDue = 0');
  }
  await truncateLog(connection);
}

/** Never rejects: on a full disk, the compaction stays due for the next launch. */
export async function attemptCompaction(
  connection: SqlConnection
): Promise<void> {
  try {
    await compactIfDue(connection);
  } catch {
    // Returns the space that the failed attempt has taken.
    await truncateLog(connection).catch(() => undefined);
  }
}

/** Call this after the last transaction of a deletion. */
export async function eraseDeletedRows(
  connection: SqlConnection
): Promise<void> {
  await truncateLog(connection);
  if ((await getDataSizeBytes(connection)) <= MAX_IMMEDIATE_VACUUM_SIZE_BYTES) {
    await attemptCompaction(connection);
  }
}

/** Empties every table but RETAINED_TABLES in one transaction, then compacts. */
export async function clearTables(connection: SqlConnection): Promise<void> {
  const tables = await connection.execute<{ name: string }>(
    `SELECT name FROM sqlite_schema
     WHERE type = 'table' AND name NOT LIKE 'sqlite%' AND name NOT IN ${JSON_LIST}`,
    [JSON.stringify(RETAINED_TABLES)]
  );
  // With foreign keys on, SQLite deletes row by row. With secure_delete on, it
  // logs every page that it frees, for which a full disk has no space.
  await connection.execute('PRAGMA foreign_keys = OFF');
  await connection.execute('PRAGMA secure_delete = OFF');
  try {
    await executeTransaction(connection, async transaction => {
      for (const { name } of tables) {
        await transaction.execute(`DELETE FROM ${name}`);
      }
      await transaction.execute(
        'UPDATE storageState SET aggregatedReadingKey = 0'
      );
      await requestCompaction(transaction);
    });
    await compactIfDue(connection);
  } finally {
    await connection.execute('PRAGMA foreign_keys = ON');
    await connection.execute('PRAGMA secure_delete = ON');
  }
}
