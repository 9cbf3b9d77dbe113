// Opens a database file with native SQLite, for benchmarks and command-line
// tools.
import NativeDatabase from 'libsql';

import type { SqlConnection, SqlValue } from '../src/platform/Storage';

export interface FileConnection extends SqlConnection {
  close(): void;
}

/** Like op-sqlite on the phone, it prepares a statement on every call. */
export async function openFileConnection(
  path: string
): Promise<FileConnection> {
  const database = new NativeDatabase(path);
  return {
    async execute<Row>(sql: string, parameters: SqlValue[] = []) {
      return database.prepare(sql).all(parameters) as Row[];
    },
    close: () => void database.close(),
  };
}
