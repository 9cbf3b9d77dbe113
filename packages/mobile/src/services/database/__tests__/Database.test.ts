import { createSurvey } from '../../../../test/factories';
import { openMemoryConnection } from '../../../../test/sqliteConnection';
import { Database } from '../Database';
import { findSurvey, insertSurvey } from '../surveys';

async function insertThenFail(database, survey) {
  await database.runTransaction(async transaction => {
    await insertSurvey(transaction, survey);
    throw new Error('write failed');
  });
}

test('a failed transaction is rolled back', async () => {
  const database = new Database(openMemoryConnection);
  const survey = createSurvey();

  await expect(insertThenFail(database, survey)).rejects.toThrow(
    'write failed'
  );

  expect(await findSurvey(database, survey.id)).toBeNull();
});

test('a read does not see the writes of an open transaction', async () => {
  const database = new Database(openMemoryConnection);
  const survey = createSurvey();

  const [, read] = await Promise.allSettled([
    insertThenFail(database, survey),
    findSurvey(database, survey.id),
  ]);

  expect(read.value).toBeNull();
});

test('reopening a migrated database keeps its data', async () => {
  const connection = await openMemoryConnection();
  const survey = createSurvey();
  await new Database(async () => connection).runTransaction(transaction =>
    insertSurvey(transaction, survey)
  );

  const reopened = new Database(async () => connection);

  expect(await findSurvey(reopened, survey.id)).toEqual(survey);
});

test('a database from a newer release is refused', async () => {
  const connection = await openMemoryConnection();
  await connection.execute('PRAGMA user_version = 999');

  const database = new Database(async () => connection);

  await expect(database.execute('SELECT 1')).rejects.toThrow('newer version');
});
