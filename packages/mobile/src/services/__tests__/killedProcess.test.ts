import { flushTasks, installFakeTimers } from '../../../test/fakeApi/testPhone';
import { advanceSeconds } from '../../../test/movement';
import { listReadings } from '../../../test/storage';
import {
  createCellularRecords,
  createTransferOptions,
  formatCsv,
} from '../surveyFile/__tests__/transferFixture';
import {
  countFleetReadings,
  createFleet,
  expectStoredReadingCount,
  launchApp,
  listArchivedReadingCounts,
  recordReadings,
  recordSurvey,
  relaunchApp,
  simulateDrive,
} from './faultInjection';

installFakeTimers();

/** A kill at any other statement leaves the same data as at the next of these. */
const KILL_POINT_PATTERN = /^(BEGIN|COMMIT)/;

/**
 * Runs a scenario once for each kill point in `runAction`, then once unkilled.
 * After each run it relaunches the app and recovers any interrupted survey.
 */
async function runAtEachKillPoint({ prepareApp, runAction, checkApp }) {
  let isKilled = true;
  for (let killIndex = 0; isKilled; killIndex += 1) {
    const firstApp = await launchApp();
    const fixture = await prepareApp(firstApp);
    let pointIndex = 0;
    firstApp.killSwitch.shouldKill = sql =>
      KILL_POINT_PATTERN.test(sql) && pointIndex++ === killIndex;
    await runAction(firstApp, fixture);
    isKilled = firstApp.killSwitch.isKilled;

    const app = await relaunchApp(firstApp);
    for (const { id } of app.recoveryStore.getState().interruptedSurveys) {
      await app.surveyRecovery.recoverSurvey(id);
    }
    await checkApp(app, firstApp);
  }
}

it('recovers exactly the readings that a survey showed as saved', () =>
  runAtEachKillPoint({
    prepareApp: app => recordReadings(app, 1),
    async runAction(app) {
      await simulateDrive(app, 1);
      app.surveyRecorder.stopAndSaveSurvey();
      await flushTasks();
    },
    async checkApp(app, killedApp) {
      const { survey, readingCount } = killedApp.liveSurveyStore.getState();
      const expectedCount = survey ? readingCount : 2;
      expect(await listArchivedReadingCounts(app)).toEqual([expectedCount]);
      await expectStoredReadingCount(app, expectedCount);
    },
  }));

it('keeps the exclusion zones through Clear local data', () => {
  const zone = { id: 'home', name: 'Home', lat: 1, lon: 1, radiusM: 300 };
  return runAtEachKillPoint({
    async prepareApp(app) {
      await app.exclusionZoneService.saveZone(zone);
      await recordSurvey(app, 2);
    },
    async runAction(app) {
      app.clearLocalData();
      await flushTasks();
    },
    async checkApp(app) {
      expect(await app.exclusionZoneService.listZones()).toEqual([zone]);
    },
  });
});

it('saves a whole snapshot or none', () =>
  runAtEachKillPoint({
    prepareApp: app => recordReadings(app, 2),
    async runAction(app) {
      app.surveyRecorder.saveSnapshot();
      await flushTasks();
    },
    async checkApp(app) {
      expect([[2], [2, 2]]).toContainEqual(
        await listArchivedReadingCounts(app)
      );
      await expectStoredReadingCount(app, 2);
    },
  }));

it('imports a whole file or nothing', () =>
  runAtEachKillPoint({
    prepareApp({ platform: { fileStorage } }) {
      fileStorage.setPickedFile('a.csv', formatCsv(createCellularRecords(3)));
      return fileStorage.pickFiles();
    },
    async runAction(app, files) {
      app.surveyImporter.importFiles(files, createTransferOptions());
      await flushTasks();
    },
    async checkApp(app) {
      const readingCounts = await listArchivedReadingCounts(app);
      expect([[], [3]]).toContainEqual(readingCounts);
      await expectStoredReadingCount(app, readingCounts[0] ?? 0);
    },
  }));

it('deletes a whole survey or nothing, and keeps its snapshot', () =>
  runAtEachKillPoint({
    async prepareApp(app) {
      await recordReadings(app, 1);
      await app.surveyRecorder.saveSnapshot();
      await simulateDrive(app, 2);
      return app.surveyRecorder.stopAndSaveSurvey();
    },
    async runAction(app, surveyId) {
      app.surveyArchive.deleteSurveys([surveyId]);
      await flushTasks();
    },
    async checkApp(app) {
      const readingCounts = await listArchivedReadingCounts(app);
      expect([[1], [1, 3]]).toContainEqual(readingCounts);
      await expectStoredReadingCount(app, readingCounts.at(-1));
    },
  }));

it('trims a survey wholly or not at all', () =>
  runAtEachKillPoint({
    async prepareApp(app) {
      const surveyId = await recordSurvey(app, 4);
      return { surveyId, readings: await listReadings(app.database, surveyId) };
    },
    async runAction(app, { surveyId, readings }) {
      app.surveyArchive.trimSurvey(surveyId, [readings[1].t, readings[2].t]);
      await flushTasks();
    },
    async checkApp(app) {
      const [{ readingCount, startedAt, endedAt }] =
        await app.surveyArchive.listSurveys();
      expect([
        [4, 4000],
        [2, 1000],
      ]).toContainEqual([readingCount, endedAt - startedAt]);
      await expectStoredReadingCount(app, readingCount);
    },
  }));

it('finishes an upload that had been queued', () =>
  runAtEachKillPoint({
    async prepareApp(app) {
      await createFleet(app);
      app.api.isOffline = true;
      await app.uploadQueue.enqueueUpload(await recordSurvey(app, 2));
      await flushTasks();
      app.api.isOffline = false;
    },
    // The first retry is due after 5 s.
    runAction: () => advanceSeconds(6),
    async checkApp(app) {
      expect(countFleetReadings(app)).toBe(2);
      expect(await app.surveyArchive.listSurveys()).toMatchObject([
        { fleetUploadedAt: expect.any(Number) },
      ]);
    },
  }));
