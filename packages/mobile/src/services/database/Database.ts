// The app's one SQLite connection. Statements and transactions run one at a
// time, so a read never joins an open transaction.
import { createSerialQueue } from '../../helpers/serialQueue';
import type { SqlConnection, SqlValue } from '../../platform/Storage';
import { attemptCompaction, clearTables, eraseDeletedRows } from './erasure';
import { migrateDatabase } from './migrateDatabase';
import { executeTransaction, type Transaction } from './transaction';

const CONNECTION_PRAGMAS = [
  'PRAGMA busy_timeout = 5000',
  'PRAGMA journal_mode = WAL',
  'PRAGMA foreign_keys = ON',
  'PRAGMA temp_store = MEMORY',
];

export class Database implements SqlConnection {
  private readonly enqueueTask = createSerialQueue();
  private connection: SqlConnection | null = null;
  private isMigrated = false;

  constructor(
    private readonly openConnection: () => Promise<SqlConnection>,
    /** Runs after the migrations, which may have emptied such tables. */
    private readonly rebuildDerivedTables?: (
      connection: SqlConnection
    ) => Promise<void>
  ) {}

  /** Calling this inside runTransaction deadlocks: use the transaction. */
  execute<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
    return this.enqueueTask(async () =>
      (await this.getConnection()).execute<Row>(sql, parameters)
    );
  }

  runTransaction<Result>(
    operation: (transaction: Transaction) => Promise<Result>
  ): Promise<Result> {
    return this.enqueueTask(async () =>
      executeTransaction(await this.getConnection(), operation)
    );
  }

  eraseDeletedRows(): Promise<void> {
    return this.enqueueTask(async () =>
      eraseDeletedRows(await this.getConnection())
    );
  }

  /** Deletes everything but the exclusion zones, and shrinks the file. */
  clearTables(): Promise<void> {
    return this.enqueueTask(async () =>
      clearTables(await this.getConnection())
    );
  }

  /** Opens and migrates on first use, and tries again after a failure. */
  private async getConnection(): Promise<SqlConnection> {
    this.connection ??= await this.openConnection();
    if (!this.isMigrated) {
      await this.prepareConnection(this.connection);
      this.isMigrated = true;
    }
    return this.connection;
  }

  private async prepareConnection(connection: SqlConnection): Promise<void> {
    for (const pragma of CONNECTION_PRAGMAS) {
      await connection.execute(pragma);
    }
    await migrateDatabase(connection);
    await this.rebuildDerivedTables?.(connection);
    await attemptCompaction(connection);
    // Set last, because a migration would otherwise log every page it frees.
    await connection.execute('PRAGMA secure_delete = ON');
  }
}
