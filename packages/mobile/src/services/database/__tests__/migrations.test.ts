import { createCellularReading } from '../../../../test/factories';
import { openMemoryConnection } from '../../../../test/sqliteConnection';
import { storeSurvey } from '../../../../test/storage';
import { migrateDatabase } from '../migrateDatabase';
import { SURVEY_SCHEMA } from '../migrations/001-surveys';
import { SHARING_SCHEMA } from '../migrations/002-sharing';
import { executeTransaction } from '../transaction';

async function createVersion2Database(values) {
  const connection = await openMemoryConnection();
  for (const statement of [...SURVEY_SCHEMA, ...SHARING_SCHEMA]) {
    await connection.execute(statement);
  }
  await connection.execute('PRAGMA user_version = 2');
  await storeSurvey(
    { runTransaction: operation => executeTransaction(connection, operation) },
    values.map(value => createCellularReading({ value }))
  );
  return connection;
}

describe('migrating from version 2', () => {
  test('keeps every heat aggregate', async () => {
    const connection = await createVersion2Database([-90, -95.5]);
    const expected = await connection.execute('SELECT * FROM heatAggregates');

    await migrateDatabase(connection);

    expect(await connection.execute('SELECT * FROM heatAggregates')).toEqual(
      expected
    );
  });

  test('stores whole sums as integers', async () => {
    const connection = await createVersion2Database([-90, -95]);

    await migrateDatabase(connection);

    expect(
      await connection.execute(
        `SELECT DISTINCT typeof(valueSum) AS storageClass
         FROM heatAggregates WHERE metric = 'rsrp'`
      )
    ).toEqual([{ storageClass: 'integer' }]);
  });
});
