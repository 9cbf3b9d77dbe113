import {
  createTestContext,
  listHeatCells,
  listReadings,
} from '../../../../test/storage';
import { BACKLOG_BATCH_SIZE } from '../../heatmap/heatAggregates';
import { listCarriers } from '../../heatmap/personalCarriers';
import { listPointMeasurements } from '../pointMeasurements';
import { findSurvey } from '../surveys';
import released from './fixtures/version3.json';
import { addBleReadings, openReleasedDatabase } from './releasedDatabase';

function createDatabase(openDatabase, onProgress = () => undefined) {
  const { database, migrationStore } = createTestContext({ openDatabase });
  migrationStore.subscribe(({ fraction }) => onProgress(fraction));
  return database;
}

describe('a database of release 1.0.0', () => {
  const database = createDatabase(openReleasedDatabase);

  test.each(released.surveys)(
    'keeps the survey $survey.name',
    async expected => {
      const { id } = expected.survey;

      expect({
        survey: await findSurvey(database, id),
        readings: await listReadings(database, id),
        pointMeasurements: await listPointMeasurements(database, id),
      }).toMatchObject(expected);
    }
  );

  test.each(released.heatmaps)(
    'keeps the heatmap of $filter',
    async ({ filter, heatCells }) => {
      expect(await listHeatCells(database, filter)).toMatchObject(heatCells);
    }
  );

  test.each([
    'communityQueue',
    'uploadQueue',
    'exclusionZones',
    'remoteHeatViewports',
    'remoteHeatAggregates',
  ])('keeps the rows of %s', async table => {
    const original = await openReleasedDatabase();
    const sql = `SELECT * FROM ${table}`;

    expect(await database.execute(sql)).toMatchObject(
      await original.execute(sql)
    );
  });

  test('has one carrier for each network code', async () => {
    expect(await listCarriers(database)).toEqual([
      { name: 'Northlink', sampleCount: 5, noServiceCount: 1 },
      { name: 'Skylark', sampleCount: 1, noServiceCount: 0 },
    ]);
  });

  test('reports no progress if it is small', async () => {
    const onProgress = jest.fn();

    await createDatabase(openReleasedDatabase, onProgress).execute('SELECT 1');

    expect(onProgress).not.toHaveBeenCalled();
  });
});

describe('a large database of release 1.0.0', () => {
  const EXPECTED_BLE_CELLS = [{ count: BACKLOG_BATCH_SIZE + 101 }];

  async function openLargeDatabase() {
    const connection = await openReleasedDatabase();
    await addBleReadings(connection, BACKLOG_BATCH_SIZE + 100);
    return connection;
  }

  function listBleCells(database) {
    return listHeatCells(database, { metric: 'ble' });
  }

  /** Calls `onMatch` in place of statement number `occurrence` with `sqlPart`. */
  function interceptStatement(connection, sqlPart, occurrence, onMatch) {
    let matchCount = 0;
    return createDatabase(async () => ({
      execute(sql, parameters) {
        const isMatch = sql.includes(sqlPart);
        matchCount += isMatch ? 1 : 0;
        return isMatch && matchCount === occurrence
          ? onMatch()
          : connection.execute(sql, parameters);
      },
    }));
  }

  const STEPS = [
    ['the schema change', 'CREATE TABLE storageState', 1],
    ['the first batch', 'SET aggregatedReadingKey', 1],
    ['the second batch', 'SET aggregatedReadingKey', 2],
    ['the compaction', 'VACUUM', 1],
  ];

  test('reports progress after each batch', async () => {
    const onProgress = jest.fn();

    await createDatabase(openLargeDatabase, onProgress).execute('SELECT 1');

    expect(onProgress.mock.calls).toEqual([[expect.closeTo(0.99)], [1]]);
  });

  test.each(STEPS)(
    'loses nothing on a kill in %s',
    async (_step, sqlPart, occurrence) => {
      const connection = await openLargeDatabase();
      await new Promise(onKilled => {
        const killProcess = () => new Promise(() => onKilled());
        listBleCells(
          interceptStatement(connection, sqlPart, occurrence, killProcess)
        );
      });
      // A savepoint opens a transaction if there is none, so ROLLBACK cannot fail.
      await connection.execute('SAVEPOINT kill');
      await connection.execute('ROLLBACK');

      const relaunched = createDatabase(async () => connection);

      expect(await listBleCells(relaunched)).toMatchObject(EXPECTED_BLE_CELLS);
    }
  );

  test.each(STEPS)(
    'loses nothing on a full disk in %s',
    async (_step, sqlPart, occurrence) => {
      const failWrite = jest
        .fn()
        .mockRejectedValue(new Error('database or disk is full'));
      const database = interceptStatement(
        await openLargeDatabase(),
        sqlPart,
        occurrence,
        failWrite
      );

      await Promise.allSettled([listBleCells(database)]);

      expect(failWrite).toHaveBeenCalled();
      expect(await listBleCells(database)).toMatchObject(EXPECTED_BLE_CELLS);
    }
  );
});
