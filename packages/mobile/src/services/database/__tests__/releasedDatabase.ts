// Loads the fixed dump of a database that release 1.0.0 wrote.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { openMemoryConnection } from '../../../../test/sqliteConnection';

const DUMP = readFileSync(join(__dirname, 'fixtures/version3.sql'), 'utf8');

export async function openReleasedDatabase(
  openConnection = openMemoryConnection
) {
  const connection = await openConnection();
  for (const statement of DUMP.trim().split(';\n')) {
    await connection.execute(statement);
  }
  return connection;
}

/** Adds BLE readings to the fixture's one, in the same survey and heat cell. */
export async function addBleReadings(connection, readingCount) {
  await connection.execute(
    `WITH RECURSIVE counter (n) AS (
       SELECT 1 UNION ALL SELECT n + 1 FROM counter WHERE n < ?
     )
     INSERT INTO readings (id, type, t, lat, lon, accuracyM, value, unit,
       readingStatus, gridRow, gridColumn)
     SELECT 'added-' || n, type, t + n, lat, lon, accuracyM, value, unit,
       readingStatus, gridRow, gridColumn
     FROM counter, readings WHERE type = 'ble'`,
    [readingCount]
  );
  await connection.execute(
    `INSERT OR IGNORE INTO surveyReadings SELECT surveyKey, t, readingKey
     FROM surveys JOIN readings ON type = signalType WHERE type = 'ble'`
  );
}
