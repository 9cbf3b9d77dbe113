import { SIGNAL_TYPES } from '@wavetrail/shared';

import { advanceSeconds, simulateTravel } from '../../../../../test/movement';
import {
  installFakeTimers,
  LAUNCH_TIME_MS,
  launchRecording,
  launchSurvey,
} from '../../../../../test/recording';
import { listHeatCells } from '../../../../../test/storage';

installFakeTimers();

const listInterruptedSurveys = app =>
  app.recoveryStore.getState().interruptedSurveys;

async function relaunchAfterReadings(readingCount) {
  const app = await launchSurvey('cellular', 1);
  await simulateTravel(app.platform, readingCount);
  app.killProcess();
  await advanceSeconds(600);
  return app.relaunchProcess();
}

describe('after the process is killed', () => {
  it('recovers all 100 readings, ending at the last one', async () => {
    const app = await relaunchAfterReadings(100);
    await app.surveyRecovery.recoverSurvey(listInterruptedSurveys(app)[0].id);

    expect(await app.surveyArchive.listSurveys()).toMatchObject([
      { readingCount: 100, endedAt: LAUNCH_TIME_MS + 100_000 },
    ]);
    expect(listInterruptedSurveys(app)).toEqual([]);
  });

  it('discards the survey and its heat cells', async () => {
    const app = await relaunchAfterReadings(5);
    await app.surveyRecovery.discardSurvey(listInterruptedSurveys(app)[0].id);

    expect(await listHeatCells(app.database)).toEqual([]);
    expect(listInterruptedSurveys(await app.relaunchProcess())).toEqual([]);
  });

  it('ignores Discard straight after Recover', async () => {
    const app = await relaunchAfterReadings(5);
    const [{ id }] = listInterruptedSurveys(app);
    await Promise.all([
      app.surveyRecovery.recoverSurvey(id),
      app.surveyRecovery.discardSurvey(id),
    ]);

    expect(await app.surveyArchive.listSurveys()).toHaveLength(1);
  });

  it('offers a paused survey', async () => {
    const app = await launchSurvey();
    await simulateTravel(app.platform, 4);
    await app.surveyRecorder.pauseSurvey();

    expect(listInterruptedSurveys(await app.relaunchProcess())).toMatchObject([
      { status: 'paused', readingCount: 2 },
    ]);
  });

  it('offers a survey that has only point measurements', async () => {
    const app = await launchSurvey();
    app.surveyRecorder.measurePoint();
    await advanceSeconds(3);

    expect(listInterruptedSurveys(await app.relaunchProcess())).toMatchObject([
      { readingCount: 0 },
    ]);
  });

  it('does not offer a survey that has no data', async () => {
    expect(listInterruptedSurveys(await relaunchAfterReadings(0))).toEqual([]);
  });
});

describe.each(SIGNAL_TYPES)(
  'after 50 starts and stops of a %s survey',
  signalType => {
    async function launchAndCycle() {
      const app = await launchRecording();
      for (let cycleIndex = 0; cycleIndex < 50; cycleIndex += 1) {
        await app.surveyRecorder.startSurvey(signalType, 1);
        await app.surveyRecorder.stopAndSaveSurvey();
      }
      await advanceSeconds(0);
      return app;
    }

    function listActiveListeners(platform) {
      return [
        platform.locationSource.watch,
        platform.wifiSource.scanListeners.size,
        platform.bleSource.onAdvertisement,
        platform.soundSource.onSamples,
        platform.lightSource.listener,
      ].filter(Boolean);
    }

    function emitEverySignal(platform) {
      platform.wifiSource.scanListeners.emit([]);
      platform.bleSource.onAdvertisement?.({
        deviceId: 'A',
        name: null,
        rssi: -60,
      });
      platform.soundSource.emitLevel(60);
      platform.lightSource.listener?.onIlluminance(500);
    }

    it('no listener or ticker remains', async () => {
      const app = await launchAndCycle();

      expect(listActiveListeners(app.platform)).toEqual([]);
      expect(jest.getTimerCount()).toBe(0);
    });

    it('one reading arrives in each interval', async () => {
      const app = await launchAndCycle();
      const onStep = () => emitEverySignal(app.platform);
      await app.surveyRecorder.startSurvey(signalType, 1);
      // BLE first waits out the system's limit on scan starts.
      await simulateTravel(app.platform, 31, { onStep });
      const { readingCount } = app.getLiveState();
      await simulateTravel(app.platform, 5, { onStep });

      expect(app.getLiveState().readingCount).toBe(readingCount + 5);
    });
  }
);
