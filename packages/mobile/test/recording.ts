// Launches the recording services on a test platform, under fake timers.
import { createModemReport, createRawCell } from '../dev/fakes/FakeCellSource';
import { SurveyArchive } from '../src/services/archive/SurveyArchive';
import { createRecordingServices } from '../src/services/recording/createRecordingServices';
import { createServiceContext } from '../src/services/ServiceContext';
import { createTestPlatform } from './createTestPlatform';
import { listReadings } from './storage';

/** 09:00 local time, so that names and days are the same in every time zone. */
export const LAUNCH_TIME_MS = new Date(2026, 5, 15, 9).getTime();

/** Never restores real timers, which unfinished background work would leak. */
export function installFakeTimers() {
  beforeEach(() => jest.useFakeTimers({ now: LAUNCH_TIME_MS }));
}

export function callTwice(action) {
  return Promise.all([action(), action()]);
}

/** Awaits work that yields through timers, as paging, import and export do. */
export async function advanceUntilSettled(promise) {
  let isSettled = false;
  Promise.allSettled([promise]).then(() => {
    isSettled = true;
  });
  while (!isSettled) {
    await jest.advanceTimersByTimeAsync(1);
  }
  return promise;
}

/** Returns the services, their context and shortcuts for common steps. */
export async function launchRecording(platformOverrides = {}) {
  const platform = createTestPlatform(platformOverrides);
  const { startTicker } = platform.clock;
  let isProcessAlive = true;
  platform.clock = {
    ...platform.clock,
    startTicker: (intervalMs, onTick) =>
      startTicker(intervalMs, () => isProcessAlive && onTick()),
  };
  const context = createServiceContext(platform);
  const surveyArchive = new SurveyArchive(context);
  const services = createRecordingServices(context, surveyArchive);
  await services.startRecordingServices();
  const getLiveState = services.liveSurveyStore.getState;

  return {
    ...context,
    ...services,
    surveyArchive,
    getLiveState,

    /** Defaults to the survey in progress. */
    listReadings: (surveyId = getLiveState().survey.id) =>
      advanceUntilSettled(listReadings(context.database, surveyId)),

    /** The modem reports this cell, with a new timestamp unless one is given. */
    setServingCell(overrides) {
      platform.cellSource.createReport = () =>
        createModemReport({
          cells: [createRawCell({ uptimeMs: performance.now(), ...overrides })],
        });
    },

    /** While false, SQLite refuses every write, as it does on a full disk. */
    setDatabaseWritable: isWritable =>
      context.database.execute(`PRAGMA query_only = ${!isWritable}`),

    async returnToForeground() {
      platform.device.foregroundListeners.emit();
      await jest.advanceTimersByTimeAsync(0);
    },

    killProcess() {
      isProcessAlive = false;
    },

    /** Kills the process and starts another on the same storage. */
    relaunchProcess(overrides = {}) {
      isProcessAlive = false;
      const { openDatabase, keyValueStore, permissions } = platform;
      return launchRecording({
        openDatabase,
        keyValueStore,
        permissions,
        ...overrides,
      });
    },
  };
}

export async function launchSurvey(signalType = 'cellular', intervalSec = 2) {
  const app = await launchRecording();
  await app.surveyRecorder.startSurvey(signalType, intervalSec);
  await jest.advanceTimersByTimeAsync(0);
  return app;
}

export async function launchLogging() {
  const app = await launchRecording();
  await app.backgroundLogger.enableLogging();
  await jest.advanceTimersByTimeAsync(0);
  return app;
}
