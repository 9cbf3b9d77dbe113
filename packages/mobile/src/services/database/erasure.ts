// Removes deleted data from the database file and its write-ahead log.
import type { SqlConnection } from '../../platform/Storage';
import { JSON_LIST } from './sql';
import { executeTransaction } from './transaction';

/** clearTables empties every other table, including any that is added later. */
const RETAINED_TABLES = ['exclusionZones', 'storageState'];

/** VACUUM builds its copy of the data in memory, because of `temp_store`. */
const MAX_COMPACTED_SIZE_BYTES = 256_000_000;

/** The log holds earlier versions of pages until it is truncated. */
export async function truncateLog(connection: SqlConnection): Promise<void> {
  await connection.execute('PRAGMA wal_checkpoint(TRUNCATE)');
}

/**
 * Rewrites the file without its free pages if rows were deleted while
 * `secure_delete` was off. It stays due until it succeeds.
 */
export async function compactIfDue(connection: SqlConnection): Promise<void> {
  const [{ shouldCompact }] = await connection.execute<{
    shouldCompact: 0 | 1;
  }>(
    `SELECT isCompactionDue AND (page_count - freelist_count) * page_size <= ?
       AS shouldCompact
     FROM storageState, pragma_page_count, pragma_freelist_count, pragma_page_size`,
    [MAX_COMPACTED_SIZE_BYTES]
  );
  if (shouldCompact) {
    await connection.execute('VACUUM');
    await connection.execute('UPDATE storageState SET isCompactionDue = 0');
  }
  await truncateLog(connection);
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
        'UPDATE storageState SET aggregatedReadingKey = 0, isCompactionDue = 1'
      );
    });
    await compactIfDue(connection);
  } finally {
    await connection.execute('PRAGMA foreign_keys = ON');
    await connection.execute('PRAGMA secure_delete = ON');
  }
}
