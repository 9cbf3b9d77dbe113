import { installFakeTimers } from '../../../test/fakeApi/testPhone';
import { getErrorMessage } from '../../helpers/errors';
import {
  createCellularRecords,
  formatCsv,
} from '../surveyFile/__tests__/transferFixture';
import {
  expectStoredReadingCount,
  fillDisk,
  freeDiskSpace,
  importContent,
  launchApp,
  listArchivedReadingCounts,
  recordReadings,
  recordSurvey,
  relaunchApp,
  simulateDrive,
} from './faultInjection';

installFakeTimers();

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

/** Readings fit into the pages that SQLite already has, until one is full. */
async function driveUntilWriteFails(app, store) {
  await fillDisk(app);
  while (store.getState().blockReason !== 'writeFailed') {
    await simulateDrive(app, 1);
  }
}

describe('a survey', () => {
  async function launchAndFillDisk() {
    const app = await launchApp();
    await recordReadings(app, 2);
    await driveUntilWriteFails(app, app.liveSurveyStore);
    return app;
  }

  it('keeps exactly the readings that it showed as saved', async () => {
    const app = await launchAndFillDisk();

    const { readingCount } = app.liveSurveyStore.getState();
    await expectStoredReadingCount(app, readingCount);
  });

  it('resumes once there is space', async () => {
    const app = await launchAndFillDisk();
    const { readingCount } = app.liveSurveyStore.getState();
    await freeDiskSpace(app);
    await app.surveyRecorder.resumeSurvey();
    await simulateDrive(app, 3);

    await expectStoredReadingCount(app, readingCount + 3);
  });
});

it('background logging says in its notification what to do', async () => {
  const app = await launchApp();
  await app.backgroundLogger.enableLogging();
  await driveUntilWriteFails(app, app.backgroundLoggingStore);

  expect(app.platform.foregroundService.state.notificationText).toContain(
    'Free some space'
  );
});

describe('Clear local data', () => {
  /** No transaction can commit unless the storage reserve has been released. */
  async function clearOnFullDisk() {
    const app = await launchApp();
    await recordReadings(app, 2);
    await fillDisk(app);
    const { execute } = app.connection;
    app.connection.execute = (sql, parameters) =>
      sql === 'COMMIT' && app.platform.storageReserve.isReserved
        ? Promise.reject(new Error('database or disk is full'))
        : execute(sql, parameters);
    app.events.on('surveysChanged', () => {
      app.connection.execute = execute;
    });
    await app.clearLocalData();
    return app;
  }

  it('deletes the readings, also during a survey', async () => {
    await expectStoredReadingCount(await clearOnFullDisk(), 0);
  });

  it('reserves space again afterwards', async () => {
    const { platform } = await clearOnFullDisk();

    expect(platform.storageReserve.isReserved).toBe(true);
  });
});

describe('an import', () => {
  async function importOnFullDisk() {
    const app = await launchApp();
    await recordSurvey(app, 2);
    await fillDisk(app);
    const csv = formatCsv(createCellularRecords(200));
    return { app, error: await importContent(app, csv).catch(error => error) };
  }

  it('says what to do', async () => {
    const { error } = await importOnFullDisk();

    expect(getErrorMessage(error)).toContain('Free some space');
  });

  it('leaves only the earlier readings', async () => {
    const { app } = await importOnFullDisk();

    await expectStoredReadingCount(app, 2);
  });
});

it('a launch still recovers an interrupted survey', async () => {
  const firstApp = await launchApp();
  await firstApp.backgroundLogger.enableLogging();
  await recordReadings(firstApp, 2);
  await fillDisk(firstApp);
  const app = await relaunchApp(firstApp);
  const [{ id }] = app.recoveryStore.getState().interruptedSurveys;
  await app.surveyRecovery.recoverSurvey(id);

  expect(await listArchivedReadingCounts(app)).toEqual([2]);
});
