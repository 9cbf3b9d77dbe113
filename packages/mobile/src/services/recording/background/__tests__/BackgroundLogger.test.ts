import { ORIGIN } from '../../../../../test/factories';
import {
  advanceSeconds,
  emitFix,
  simulateTravel,
} from '../../../../../test/movement';
import {
  installFakeTimers,
  LAUNCH_TIME_MS,
  launchLogging,
} from '../../../../../test/recording';
import { listHeatCells } from '../../../../../test/storage';
import { offsetCoordinate } from '../../../../helpers/geometry';

installFakeTimers();

/** Emits one fix every 30 s, as the system does, on a drive at 10 m/s. */
async function simulateDriveIntervals(app, intervalCount) {
  for (let index = 0; index < intervalCount; index += 1) {
    await advanceSeconds(30);
    const coordinate = offsetCoordinate(ORIGIN, performance.now() / 100, 0);
    emitFix(app.platform, { ...coordinate, speedMps: 10 });
    await advanceSeconds(0);
  }
}

/** Emits fixes that jump by 30 m, which is within their accuracy. */
async function simulateStationaryIntervals(app, intervalCount) {
  for (let index = 0; index < intervalCount; index += 1) {
    emitFix(app.platform, {
      ...offsetCoordinate(ORIGIN, 30 * (index % 2), 0),
      accuracyM: 20,
    });
    await advanceSeconds(30);
  }
}

const getLoggingState = app => app.backgroundLoggingStore.getState();

describe('sampling', () => {
  it('adds heat cells along a 10-minute drive', async () => {
    const app = await launchLogging();
    await simulateDriveIntervals(app, 20);

    expect(await listHeatCells(app.database)).toHaveLength(20);
    expect(getLoggingState(app)).toMatchObject({
      status: 'logging',
      todayReadingCount: 20,
    });
  });

  it('adds nothing after the first reading in an hour without moving', async () => {
    const app = await launchLogging();
    await simulateStationaryIntervals(app, 120);

    expect(getLoggingState(app)).toMatchObject({
      status: 'stationary',
      todayReadingCount: 1,
    });
  });

  it('uses low-power location while stationary', async () => {
    const app = await launchLogging();
    await simulateStationaryIntervals(app, 10);

    expect(app.platform.locationSource.watch.options.isHighAccuracy).toBe(
      false
    );
  });

  it('returns to high-accuracy location on movement', async () => {
    const app = await launchLogging();
    await simulateStationaryIntervals(app, 10);
    await simulateDriveIntervals(app, 1);

    expect(app.platform.locationSource.watch.options.isHighAccuracy).toBe(true);
  });

  it('holds a wake lock only during a sample', async () => {
    const app = await launchLogging();
    const { foregroundService } = app.platform;
    const wakeLockCounts = [];
    app.events.on('readingSaved', () =>
      wakeLockCounts.push(foregroundService.wakeLockCount)
    );
    await simulateDriveIntervals(app, 2);

    expect(wakeLockCounts).toEqual([1, 1]);
    expect(foregroundService).toMatchObject({
      wakeLockCount: 0,
      state: { isSurveyRecording: false },
    });
  });

  it('applies a new distance filter', async () => {
    const app = await launchLogging();
    app.settingsStore.setState({ distanceFilterM: 500 });
    await simulateDriveIntervals(app, 6);

    expect(getLoggingState(app).todayReadingCount).toBe(3);
  });

  it('applies a new interval', async () => {
    const app = await launchLogging();
    app.settingsStore.setState({ backgroundIntervalSec: 10 });

    expect(app.platform.locationSource.watch.options.intervalMs).toBe(10_000);
  });

  it('keeps its interval beside a survey that gets a fix every second', async () => {
    const app = await launchLogging();
    await app.surveyRecorder.startSurvey('light', 2);
    await simulateTravel(app.platform, 290, { speedMps: 10 });

    expect(getLoggingState(app).todayReadingCount).toBe(10);
  });
});

describe('the daily survey', () => {
  it('is not offered for recovery', async () => {
    const firstApp = await launchLogging();
    await simulateDriveIntervals(firstApp, 1);
    const app = await firstApp.relaunchProcess();

    expect(app.recoveryStore.getState().interruptedSurveys).toEqual([]);
  });

  it('is one Archive entry across a relaunch', async () => {
    const firstApp = await launchLogging();
    await simulateDriveIntervals(firstApp, 2);
    const app = await firstApp.relaunchProcess();
    await simulateDriveIntervals(app, 2);

    expect(await app.surveyArchive.listSurveys()).toMatchObject([
      {
        signalType: 'background',
        readingCount: 4,
        startedAt: LAUNCH_TIME_MS + 30_000,
        endedAt: LAUNCH_TIME_MS + 120_000,
      },
    ]);
  });

  it('ends at local midnight', async () => {
    jest.setSystemTime(new Date(2026, 5, 15, 23, 58, 15));
    const app = await launchLogging();
    await simulateDriveIntervals(app, 5);

    expect(await app.surveyArchive.listSurveys()).toMatchObject([
      { name: 'Background log, 16 Jun 2026', readingCount: 2 },
      { name: 'Background log, 15 Jun 2026', readingCount: 3 },
    ]);
    expect(getLoggingState(app).todayReadingCount).toBe(2);
  });

  it('starts again after the user deletes it', async () => {
    const app = await launchLogging();
    await simulateDriveIntervals(app, 3);
    const [survey] = await app.surveyArchive.listSurveys();
    await app.surveyArchive.deleteSurveys([survey.id]);
    await simulateDriveIntervals(app, 1);

    expect(await app.surveyArchive.listSurveys()).toMatchObject([
      { readingCount: 1 },
    ]);
    expect(getLoggingState(app).todayReadingCount).toBe(1);
  });

  it('starts again when the clock is set back, to keep readings in order', async () => {
    const app = await launchLogging();
    await simulateDriveIntervals(app, 3);
    jest.setSystemTime(Date.now() - 3_600_000);
    await simulateDriveIntervals(app, 2);

    expect(await app.surveyArchive.listSurveys()).toMatchObject([
      { readingCount: 3 },
      { readingCount: 2 },
    ]);
  });
});

describe('pausing', () => {
  it('records nothing during a cellular survey', async () => {
    const app = await launchLogging();
    await app.surveyRecorder.startSurvey('cellular', 2);
    await simulateDriveIntervals(app, 2);

    expect(getLoggingState(app)).toMatchObject({
      blockReason: 'cellularSurveyRecording',
      todayReadingCount: 0,
    });
  });

  it('resumes after a cellular survey', async () => {
    const app = await launchLogging();
    await app.surveyRecorder.startSurvey('cellular', 2);
    await app.surveyRecorder.stopAndSaveSurvey();
    await simulateDriveIntervals(app, 2);

    expect(getLoggingState(app)).toMatchObject({
      status: 'logging',
      todayReadingCount: 2,
    });
  });

  it('stops location at 14% battery and says so', async () => {
    const app = await launchLogging();
    app.platform.device.setBatteryState({ level: 0.14, isCharging: false });
    await advanceSeconds(0);

    expect(getLoggingState(app)).toMatchObject({
      status: 'paused',
      blockReason: 'batteryLow',
    });
    expect(app.platform.foregroundService.state.notificationText).toContain(
      'Battery is low'
    );
    expect(app.platform.locationSource.watch).toBeNull();
  });

  it('resumes on charge', async () => {
    const app = await launchLogging();
    app.platform.device.setBatteryState({ level: 0.14, isCharging: false });
    app.platform.device.setBatteryState({ level: 0.14, isCharging: true });
    await simulateDriveIntervals(app, 1);

    expect(getLoggingState(app)).toMatchObject({
      status: 'logging',
      todayReadingCount: 1,
    });
  });

  it('pauses when location is switched off', async () => {
    const app = await launchLogging();
    app.platform.locationSource.isSwitchedOn = false;
    await advanceSeconds(30);

    expect(getLoggingState(app)).toMatchObject({
      status: 'paused',
      blockReason: 'locationOff',
    });
  });

  it('resumes when location is switched on again', async () => {
    const app = await launchLogging();
    app.platform.locationSource.isSwitchedOn = false;
    await advanceSeconds(30);
    app.platform.locationSource.isSwitchedOn = true;
    await advanceSeconds(30);

    expect(getLoggingState(app).status).toBe('logging');
  });

  it('reports a failed write', async () => {
    const app = await launchLogging();
    await app.setDatabaseWritable(false);
    await simulateDriveIntervals(app, 1);

    expect(getLoggingState(app)).toMatchObject({
      status: 'paused',
      blockReason: 'writeFailed',
    });
  });

  it('resumes after a failed write once there is space', async () => {
    const app = await launchLogging();
    await app.setDatabaseWritable(false);
    await simulateDriveIntervals(app, 1);
    await app.setDatabaseWritable(true);
    await simulateDriveIntervals(app, 1);

    expect(getLoggingState(app)).toMatchObject({
      status: 'logging',
      todayReadingCount: 1,
    });
  });
});
