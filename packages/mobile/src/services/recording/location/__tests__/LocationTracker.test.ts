import {
  advanceSeconds,
  emitFix,
  getCurrentCoordinate,
  simulateTravel,
} from '../../../../../test/movement';
import {
  installFakeTimers,
  LAUNCH_TIME_MS,
  launchRecording,
  launchSurvey,
} from '../../../../../test/recording';
import { getDistanceM } from '../../../../helpers/geometry';
import { BLOCK_REASON_DESCRIPTIONS } from '../../../../models/blockReasons';

installFakeTimers();

const HOUR_MS = 3_600_000;

describe('positioning a reading', () => {
  it('shows the value but saves nothing on a fix that is 10 minutes old', async () => {
    const app = await launchSurvey();
    emitFix(app.platform, { t: Date.now() - 600_000 });
    await advanceSeconds(2);

    const state = app.getLiveState();
    expect(state).toMatchObject({
      readingCount: 0,
      currentValue: -95,
      chartPoints: [{ value: -95 }],
    });
    expect(BLOCK_REASON_DESCRIPTIONS[state.blockReason].title).toBe(
      'Waiting for GPS'
    );
  });

  it.each([
    ['at 0,0', { lat: 0, lon: 0 }, 'waitingForFix'],
    ['with no accuracy', { accuracyM: -1 }, 'waitingForFix'],
    ['worse than 50 m', { accuracyM: 51 }, 'fixInaccurate'],
    [
      'that repeat an old time',
      { t: LAUNCH_TIME_MS - 600_000 },
      'waitingForFix',
    ],
  ])('saves nothing on fixes %s', async (_, fix, blockReason) => {
    const app = await launchSurvey();
    await simulateTravel(app.platform, 6, fix);

    expect(app.getLiveState()).toMatchObject({ readingCount: 0, blockReason });
  });

  it('accepts an accuracy of exactly 50 m', async () => {
    const app = await launchSurvey();
    await simulateTravel(app.platform, 2, { accuracyM: 50 });

    expect(app.getLiveState().readingCount).toBe(1);
  });

  it('stops saving 10 s after the last fix', async () => {
    const app = await launchSurvey('cellular', 1);
    emitFix(app.platform);
    await advanceSeconds(15);

    expect(app.getLiveState()).toMatchObject({
      readingCount: 10,
      blockReason: 'waitingForFix',
    });
  });

  it('stops saving 50 m after the last fix', async () => {
    const app = await launchSurvey('cellular', 1);
    emitFix(app.platform, { speedMps: 20 });
    await advanceSeconds(5);

    expect(app.getLiveState()).toMatchObject({
      readingCount: 2,
      blockReason: 'fixTooDistant',
    });
  });

  it('uses the following fix at 90 m/s when the last one is too far back', async () => {
    const app = await launchSurvey('cellular', 1);
    // Each fix now arrives 0.8 s, or 72 m, before a sample.
    await advanceSeconds(0.2);
    emitFix(app.platform, { speedMps: 90 });
    await simulateTravel(app.platform, 11, { speedMps: 90 });

    expect(app.getLiveState()).toMatchObject({
      readingCount: 10,
      closedPathSegments: [],
    });
  });

  it('leaves a gap in the path where there was no fix', async () => {
    const app = await launchSurvey();
    await simulateTravel(app.platform, 4, { speedMps: 28 });
    await advanceSeconds(20);
    await simulateTravel(app.platform, 4, { speedMps: 28 });

    const { closedPathSegments, openPathSegment } = app.getLiveState();
    expect(
      openPathSegment.points[0].t - closedPathSegments[0].points.at(-1).t
    ).toBe(20_000);
  });

  it('saves a value measured 8 s ago where the phone was then', async () => {
    const app = await launchSurvey('cellular', 20);
    await simulateTravel(app.platform, 13, { speedMps: 28 });
    const expectedCoordinate = getCurrentCoordinate(app.platform);
    app.setServingCell({ uptimeMs: performance.now() });
    await simulateTravel(app.platform, 8, { speedMps: 28 });

    const [, reading] = await app.listReadings();
    expect(reading).toMatchObject({
      readingStatus: 'fresh',
      t: LAUNCH_TIME_MS + 13_000,
    });
    expect(getDistanceM(reading, expectedCoordinate)).toBeLessThan(1);
  });
});

describe.each([HOUR_MS, -HOUR_MS, 15_000])(
  'a system clock that is wrong by %d ms',
  clockErrorMs => {
    it('saves every reading from the second GNSS fix on', async () => {
      const app = await launchSurvey('cellular', 1);
      await simulateTravel(app.platform, 10, { speedMps: 28, clockErrorMs });

      expect(app.getLiveState().readingCount).toBe(9);
    });

    it('still rejects an old first fix', async () => {
      const app = await launchSurvey();
      emitFix(app.platform, { t: Date.now() - clockErrorMs - 600_000 });
      await advanceSeconds(4);

      expect(app.getLiveState().readingCount).toBe(0);
    });

    it.each([
      ['GNSS', clockErrorMs],
      ['system', 0],
    ])(
      'changes nothing when set during a survey with fixes in %s time',
      async (_, fixOffsetMs) => {
        const app = await launchSurvey('cellular', 1);
        await simulateTravel(app.platform, 5, { speedMps: 28 });
        jest.setSystemTime(Date.now() + clockErrorMs);
        await simulateTravel(app.platform, 5, {
          speedMps: 28,
          clockErrorMs: fixOffsetMs,
        });
        const { elapsedSec } = app.getLiveState();
        const surveyId = await app.surveyRecorder.stopAndSaveSurvey();

        const { startedAt, endedAt } =
          await app.surveyArchive.findSurvey(surveyId);
        const readings = await app.listReadings(surveyId);
        expect(readings.map(({ t }) => (t - startedAt) / 1000)).toEqual([
          1, 2, 3, 4, 5, 6, 7, 8, 9, 10,
        ]);
        expect([elapsedSec, endedAt - startedAt]).toEqual([10, 10_000]);
      }
    );
  }
);

describe('the shared watch', () => {
  it('runs until its last holder releases it', async () => {
    const app = await launchSurvey();
    const releaseWatch = app.locationTracker.acquireWatch();
    const { watch } = app.platform.locationSource;
    await app.surveyRecorder.discardSurvey();
    expect(app.platform.locationSource.watch).toBe(watch);

    releaseWatch();
    expect(app.platform.locationSource.watch).toBeNull();
  });

  it('starts for a map once the locate button has obtained permission', async () => {
    const app = await launchRecording();
    app.platform.permissions.statuses.location = 'undetermined';
    await app.returnToForeground();
    app.locationTracker.acquireWatch();
    expect(app.platform.locationSource.watch).toBeNull();

    await app.availabilityMonitor.requestLocationAccess();
    emitFix(app.platform);
    expect(app.positionStore.getState().position).toMatchObject(
      getCurrentCoordinate(app.platform)
    );
  });

  it('restarts a minute after a failure that no fix follows', async () => {
    const app = await launchSurvey();
    const watchPosition = jest.spyOn(
      app.platform.locationSource,
      'watchPosition'
    );
    app.platform.locationSource.watch.onFailure('unavailable');
    await advanceSeconds(65);

    expect(watchPosition).toHaveBeenCalledTimes(1);
  });

  it('notices location switched off in a survey, with no foreground event', async () => {
    const app = await launchSurvey();
    app.platform.locationSource.isSwitchedOn = false;
    await advanceSeconds(6);

    expect(app.getLiveState().blockReason).toBe('locationOff');
  });

  it('restarts when location is switched on again', async () => {
    const app = await launchSurvey();
    app.platform.locationSource.isSwitchedOn = false;
    await advanceSeconds(6);
    app.platform.locationSource.isSwitchedOn = true;
    await simulateTravel(app.platform, 6);

    expect(app.getLiveState()).toMatchObject({
      blockReason: null,
      readingCount: 1,
    });
  });
});
