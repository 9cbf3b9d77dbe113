// Opens the SQLite database with op-sqlite.
import { open } from '@op-engineering/op-sqlite';

import type { SqlConnection, SqlValue } from '../Storage';
import { DATA_DIRECTORY, prepareDataDirectory } from './dataDirectory';

export async function openDatabase(): Promise<SqlConnection> {
  await prepareDataDirectory();
  const database = open({ name: 'wavetrail.sqlite', location: DATA_DIRECTORY });
  return {
    async execute<Row>(sql: string, parameters?: SqlValue[]) {
      const { rows } = await database.execute(sql, parameters);
      return rows as Row[];
    },
  };
}
