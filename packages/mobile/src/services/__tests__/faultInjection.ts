// Runs all of the services on real SQLite that can be killed or filled, against
// the fake API and under fake timers.
import { FINEST_ZOOM_LEVEL, getGridRanges } from '@wavetrail/shared';
import { range, sum } from 'd3-array';

import { createTestPlatform } from '../../../test/createTestPlatform';
import { FakeApi } from '../../../test/fakeApi/FakeApi';
import { listFleetReadings } from '../../../test/fakeApi/state';
import { flushTasks, signUp } from '../../../test/fakeApi/testPhone';
import { simulateTravel } from '../../../test/movement';
import { advanceUntilSettled } from '../../../test/recording';
import { createHeatQuery } from '../../../test/storage';
import { createServices } from '../createServices';
import { queryHeatInRange } from '../heatmap/heatQueries';
import { createTransferOptions } from '../surveyFile/__tests__/transferFixture';

/** `storage` is a test platform whose three stores outlive the process. */
export async function launchApp(
  storage = createTestPlatform(),
  api = new FakeApi()
) {
  const { keyValueStore, secureStore } = storage;
  const connection = await storage.openDatabase();
  const killSwitch = { isKilled: false, shouldKill: () => false };
  const platform = createTestPlatform({
    keyValueStore,
    secureStore,
    openDatabase: async () => ({
      execute(sql, parameters) {
        killSwitch.isKilled ||= killSwitch.shouldKill(sql);
        return killSwitch.isKilled
          ? new Promise(() => undefined)
          : connection.execute(sql, parameters);
      },
    }),
  });
  platform.network.fetch = (url, options) => api.fetch(url, options);
  const services = createServices(platform);
  await services.startServices();
  await flushTasks();
  return { ...services, storage, api, connection, killSwitch };
}

/** Loses what a killed process loses: its timers and its open transaction. */
export async function relaunchApp({ storage, api, connection, killSwitch }) {
  killSwitch.isKilled = true;
  jest.clearAllTimers();
  // A savepoint opens a transaction if there is none, so ROLLBACK cannot fail.
  await connection.execute('SAVEPOINT kill');
  await connection.execute('ROLLBACK');
  return launchApp(storage, api);
}

/** Leaves SQLite no free page, and makes the key-value store fail as MMKV does. */
export async function fillDisk({ connection, storage }) {
  await connection.execute('VACUUM');
  await connection.execute('PRAGMA max_page_count = 1');
  jest.spyOn(storage.keyValueStore, 'setItem').mockImplementation(key => {
    throw new Error(`Failed to set value for key "${key}"!`);
  });
}

export async function freeDiskSpace({ connection, storage }) {
  await connection.execute('PRAGMA max_page_count = 1000000');
  storage.keyValueStore.setItem.mockRestore();
}

/** At this speed, a few readings span several heat cells. */
export function simulateDrive(app, durationSec) {
  return simulateTravel(app.platform, durationSec, { speedMps: 30 });
}

/** Leaves the survey recording. */
export async function recordReadings(app, readingCount) {
  await app.surveyRecorder.startSurvey('cellular', 1);
  await simulateDrive(app, readingCount);
}

export async function recordSurvey(app, readingCount) {
  await recordReadings(app, readingCount);
  return app.surveyRecorder.stopAndSaveSurvey();
}

export async function importContent({ platform, surveyImporter }, content) {
  platform.fileStorage.setPickedFile('drive.csv', content);
  const files = await platform.fileStorage.pickFiles();
  return advanceUntilSettled(
    surveyImporter.importFiles(files, createTransferOptions())
  );
}

export async function createFleet(app) {
  await signUp(app, 'Owner');
  await app.fleetService.createFleet({ name: 'North crew' });
  await flushTasks();
}

export function countFleetReadings({ api }) {
  return listFleetReadings(api.state.fleets[0]).length;
}

export async function listArchivedReadingCounts({ surveyArchive }) {
  const surveys = await surveyArchive.listSurveys();
  return surveys.map(survey => survey.readingCount);
}

async function sumRsrpHeat(database, zoomLevel) {
  const query = createHeatQuery();
  const [gridRange] = getGridRanges(query.bounds, zoomLevel);
  const { heatCells } = await queryHeatInRange(
    database,
    query,
    zoomLevel,
    gridRange
  );
  return {
    count: sum(heatCells, heatCell => heatCell.count),
    sum: sum(heatCells, heatCell => heatCell.sum),
  };
}

/** Also checks the surveys' counts, and the RSRP heat totals of each level. */
export async function expectStoredReadingCount({ database }, expectedCount) {
  const [readingTotals] = await database.execute(
    'SELECT count(*) AS count, total(rsrp) AS sum FROM readings'
  );
  const zoomLevels = range(FINEST_ZOOM_LEVEL + 1);
  const heatTotals = await Promise.all(
    zoomLevels.map(zoomLevel => sumRsrpHeat(database, zoomLevel))
  );
  const miscountedSurveys = await database.execute(
    `SELECT id FROM surveys WHERE readingCount != (
       SELECT count(*) FROM surveyReadings
       WHERE surveyReadings.surveyKey = surveys.surveyKey)`
  );

  expect(readingTotals.count).toBe(expectedCount);
  expect(heatTotals).toEqual(zoomLevels.map(() => readingTotals));
  expect(miscountedSurveys).toEqual([]);
}
