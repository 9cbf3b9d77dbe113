import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { range } from 'd3-array';

import { openFileConnection } from '../../../../dev/openFileConnection';
import {
  createCellularReading,
  createPointMeasurement,
  createRadioDetail,
  createScanReading,
  ORIGIN,
  START_TIME_MS,
} from '../../../../test/factories';
import { createTestContext, storeSurvey } from '../../../../test/storage';
import { offsetCoordinate } from '../../../helpers/geometry';
import { SurveyEvaluator } from '../../analysis/evaluation/SurveyEvaluator';
import { SurveyReader } from '../../analysis/SurveyReader';
import { SurveyArchive } from '../../archive/SurveyArchive';
import { SurveyPreviewLoader } from '../../archive/SurveyPreviewLoader';
import { ExclusionZoneService } from '../../upload/ExclusionZoneService';
import { requestCompaction, truncateLog } from '../erasure';
import { openReleasedDatabase } from './releasedDatabase';

let directory;
let connection;

beforeEach(async () => {
  directory = mkdtempSync(join(tmpdir(), 'wavetrail-'));
  connection = await openFileConnection(join(directory, 'test.sqlite'));
});

afterEach(() => {
  connection.close();
  rmSync(directory, { recursive: true });
});

function launchArchive(execute = connection.execute) {
  const context = createTestContext({
    openDatabase: async () => ({ execute }),
  });
  return { archive: new SurveyArchive(context), database: context.database };
}

function executeExceptVacuum(sql, parameters) {
  return sql === 'VACUUM'
    ? Promise.reject(new Error('interrupted'))
    : connection.execute(sql, parameters);
}

/** Returns the content of the database file and its log. */
function readDatabaseFiles() {
  return Buffer.concat(
    readdirSync(directory).map(name => readFileSync(join(directory, name)))
  );
}

async function listNonEmptyTables() {
  const tables = await connection.execute(
    "SELECT name FROM sqlite_schema WHERE type = 'table'"
  );
  const rows = await connection.execute(
    tables
      .map(({ name }) => `SELECT '${name}' AS name FROM ${name}`)
      .join(' UNION ')
  );
  return rows.map(({ name }) => name);
}

function createWalk(readingCount, startNorthM) {
  return range(readingCount).map(index =>
    createCellularReading({
      ...offsetCoordinate(ORIGIN, 0, startNorthM + index),
      t: START_TIME_MS + index * 1000,
    })
  );
}

/** SQLite stores a REAL as a big-endian double. */
function countPositionsInFiles(readings) {
  const content = readDatabaseFiles();
  return readings.filter(({ lat }) => {
    const bytes = Buffer.alloc(8);
    bytes.writeDoubleBE(lat);
    return content.includes(bytes);
  }).length;
}

describe('deleting a survey', () => {
  test.each([
    ['with', undefined],
    ['without', executeExceptVacuum],
  ])(
    'leaves none of its positions in the files, %s compaction',
    async (_name, execute) => {
      const { archive, database } = launchArchive(execute);
      const readings = createWalk(200, 1000);
      await storeSurvey(database, createWalk(200, 0));
      const survey = await storeSurvey(database, readings);
      await storeSurvey(database, createWalk(200, 2000));
      expect(countPositionsInFiles(readings)).toBe(200);

      await archive.deleteSurveys([survey.id]);

      expect(countPositionsInFiles(readings)).toBe(0);
    }
  );

  test('leaves none of its names in the files', async () => {
    const { archive, database } = launchArchive();
    const name = 'Clinic';
    const survey = await storeSurvey(
      database,
      [
        createScanReading({ radioDetails: [createRadioDetail({ name })] }),
        createCellularReading({ cellDetail: { carrier: name } }),
      ],
      { name }
    );
    await archive.savePointMeasurement(
      survey.id,
      createPointMeasurement({ label: name })
    );

    await archive.deleteSurveys([survey.id]);

    expect(readDatabaseFiles().includes(name)).toBe(false);
  });

  test('leaves no row in any table but storageState', async () => {
    const { archive, database } = launchArchive();
    const survey = await storeSurvey(database, createWalk(40, 0));
    await archive.savePointMeasurement(survey.id, createPointMeasurement());
    await new SurveyPreviewLoader(
      database,
      new SurveyReader(database),
      new SurveyEvaluator(database)
    ).loadPreview(survey.id);

    await archive.deleteSurveys([survey.id]);

    expect(await listNonEmptyTables()).toEqual(['storageState']);
  });

  test('returns its space', async () => {
    const { archive, database } = launchArchive();
    await archive.listSurveys();
    const emptySizeBytes = readDatabaseFiles().length;
    const survey = await storeSurvey(database, createWalk(1000, 0));

    await archive.deleteSurveys([survey.id]);

    expect(readDatabaseFiles().length).toBe(emptySizeBytes);
  });
});

test('deleting a point measurement leaves its label in no file', async () => {
  const { archive, database } = launchArchive();
  const survey = await storeSurvey(database, []);
  const pointMeasurement = createPointMeasurement({ label: 'Clinic' });
  await archive.savePointMeasurement(survey.id, pointMeasurement);

  await archive.deletePointMeasurement(survey.id, pointMeasurement.id);

  expect(readDatabaseFiles().includes('Clinic')).toBe(false);
});

test('deleting an exclusion zone leaves its centre in no file', async () => {
  const service = new ExclusionZoneService(launchArchive().database);
  const zone = { id: 'home', name: 'Home', ...ORIGIN, radiusM: 200 };
  await service.saveZone(zone);

  await service.deleteZone(zone.id);

  expect(countPositionsInFiles([zone])).toBe(0);
});

describe('a database of 2 GB', () => {
  const FILE_TEMP_STORE = { temp_store: 1 };

  /** Returns the `temp_store` of each VACUUM that a launch runs. */
  async function listVacuumTempStores() {
    const tempStores = [];
    const { archive } = launchArchive(async (sql, parameters) => {
      if (sql === 'VACUUM') {
        tempStores.push(...(await connection.execute('PRAGMA temp_store')));
      }
      return sql.includes('AS sizeBytes')
        ? [{ sizeBytes: 2_000_000_000 }]
        : connection.execute(sql, parameters);
    });
    await archive.listSurveys();
    return tempStores;
  }

  test('is compacted at launch, through a temporary file', async () => {
    await launchArchive().database.runTransaction(requestCompaction);

    expect(await listVacuumTempStores()).toEqual([FILE_TEMP_STORE]);
  });
});

test('migration erases what release 1.0.0 left in free pages', async () => {
  await openReleasedDatabase(async () => connection);
  await connection.execute('DELETE FROM radioDetails WHERE name IS NOT NULL');
  expect(readDatabaseFiles().includes('Café')).toBe(true);

  await launchArchive().archive.listSurveys();

  expect(readDatabaseFiles().includes('Café')).toBe(false);
});

describe('deleting all surveys', () => {
  test('leaves no position in the files', async () => {
    const { archive, database } = launchArchive();
    const readings = createWalk(200, 0);
    await storeSurvey(database, readings);

    await archive.deleteAllSurveys();

    expect(countPositionsInFiles(readings)).toBe(0);
  });

  test('returns the space', async () => {
    const { archive, database } = launchArchive();
    await archive.listSurveys();
    const emptySizeBytes = readDatabaseFiles().length;
    await storeSurvey(database, createWalk(1000, 0));

    await archive.deleteAllSurveys();

    expect(readDatabaseFiles().length).toBe(emptySizeBytes);
  });

  test('needs less free space than a quarter of what it deletes', async () => {
    await storeSurvey(launchArchive().database, createWalk(5000, 0));
    await truncateLog(connection);
    const sizesBytes = [];
    const observed = launchArchive((sql, parameters) => {
      sizesBytes.push(readDatabaseFiles().length);
      return connection.execute(sql, parameters);
    });

    await observed.archive.deleteAllSurveys();

    expect(Math.max(...sizesBytes)).toBeLessThan(1.25 * sizesBytes[0]);
  });

  test('is completed by the next launch if it ends before the compaction', async () => {
    const readings = createWalk(200, 0);
    await storeSurvey(launchArchive().database, readings);
    const interrupted = launchArchive(executeExceptVacuum);
    await expect(interrupted.archive.deleteAllSurveys()).rejects.toThrow(
      'interrupted'
    );

    await launchArchive().archive.listSurveys();

    expect(countPositionsInFiles(readings)).toBe(0);
  });
});
