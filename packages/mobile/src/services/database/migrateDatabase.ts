// Brings the database to the current schema. `user_version` holds the number
// of migrations that have been applied.
import { UserFacingError } from '../../helpers/errors';
import type { SqlConnection } from '../../platform/Storage';
import { SURVEY_SCHEMA } from './migrations/001-surveys';
import { SHARING_SCHEMA } from './migrations/002-sharing';
import { NUMERIC_HEAT_VALUES } from './migrations/003-numericHeatValues';
import { COMPACT_HEAT_AGGREGATES } from './migrations/004-compactHeatAggregates';
import { ADDED_COLUMNS } from './migrations/005-addedColumns';
import { executeTransaction } from './transaction';

/** Append to this list. Never edit a migration that has been released. */
const MIGRATIONS: string[][] = [
  SURVEY_SCHEMA,
  SHARING_SCHEMA,
  NUMERIC_HEAT_VALUES,
  COMPACT_HEAT_AGGREGATES,
  ADDED_COLUMNS,
];

export async function migrateDatabase(
  connection: SqlConnection
): Promise<void> {
  const [{ user_version: storedVersion }] = await connection.execute<{
    user_version: number;
  }>('PRAGMA user_version');
  if (storedVersion > MIGRATIONS.length) {
    throw new UserFacingError(
      'Your surveys were saved by a newer version of Wavetrail. Update the app to open them.'
    );
  }
  for (let index = storedVersion; index < MIGRATIONS.length; index += 1) {
    await executeTransaction(connection, async transaction => {
      for (const statement of MIGRATIONS[index]) {
        await transaction.execute(statement);
      }
      await transaction.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
