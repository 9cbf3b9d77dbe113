import { SIGNAL_TYPES } from '@wavetrail/shared';
import { range } from 'd3-array';

import { createCellularReading } from '../../../../test/factories';
import { openMemoryConnection } from '../../../../test/sqliteConnection';
import { listHeatCells, storeSurvey } from '../../../../test/storage';
import { Database } from '../../database/Database';
import { findLatestReading } from '../../database/readingQueries';
import { MIN_AGGREGATION_BATCH_SIZE } from '../heatAggregates';

/** Returns the query plan steps of `operation` that read the readings table. */
async function listReadingAccesses(operation) {
  const connection = await openMemoryConnection();
  const database = new Database(async () => connection);
  await storeSurvey(database, [createCellularReading()]);
  const execute = jest.spyOn(connection, 'execute');
  await operation(database);
  const steps = await Promise.all(
    execute.mock.calls.map(([sql, parameters]) =>
      connection.execute(`EXPLAIN QUERY PLAN ${sql}`, parameters)
    )
  );
  return steps
    .flat()
    .map(step => step.detail)
    .filter(detail => /^(SCAN|SEARCH) readings\b/.test(detail));
}

test.each([
  [
    'aggregating new readings',
    database =>
      storeSurvey(
        database,
        range(MIN_AGGREGATION_BATCH_SIZE).map(() => createCellularReading())
      ),
  ],
  [
    'a heat query',
    database => listHeatCells(database, { carrier: 'Northlink' }),
  ],
])('%s reads no older readings', async (_name, operation) => {
  const accesses = await listReadingAccesses(operation);

  expect(accesses).not.toEqual([]);
  expect(
    accesses.filter(
      detail => !/PRIMARY KEY \(rowid[=>]|^SEARCH readings$/.test(detail)
    )
  ).toEqual([]);
});

test.each(SIGNAL_TYPES)(
  '%s readings have an index on time',
  async signalType => {
    expect(
      await listReadingAccesses(database =>
        findLatestReading(database, signalType)
      )
    ).toEqual([expect.stringMatching(/USING INDEX \w+ByTime/)]);
  }
);
