import { createTestPlatform } from '../../../../../test/createTestPlatform';
import { simulateWatchedTravel } from '../../../../../test/movement';
import {
  installFakeTimers,
  launchLogging,
  launchRecording,
} from '../../../../../test/recording';

installFakeTimers();

const STOP = { speedMps: 0, lowPowerAccuracyM: null };
const WALK = { speedMps: 1.4, lowPowerAccuracyM: null };

const getStatus = app => app.backgroundLoggingStore.getState().status;

describe('while the heartbeat alarm is deferred, as in Doze', () => {
  async function launchStationary() {
    const { clock } = createTestPlatform();
    const app = await launchRecording({
      clock: { ...clock, startTicker: () => () => {} },
    });
    await app.backgroundLogger.enableLogging();
    await simulateWatchedTravel(app.platform, 200, STOP);
    return app;
  }

  it('a coarse fix starts the probe that detects a walk', async () => {
    const app = await launchStationary();
    await simulateWatchedTravel(app.platform, 210, {
      ...WALK,
      lowPowerAccuracyM: 1500,
    });

    expect(getStatus(app)).toBe('logging');
  });

  it('significant motion starts the probe that detects a walk', async () => {
    const app = await launchStationary();
    app.platform.device.motionListeners.emit();
    await simulateWatchedTravel(app.platform, 35, WALK);

    expect(getStatus(app)).toBe('logging');
  });
});

it('returns to low power and the motion sensor after motion without travel', async () => {
  const app = await launchLogging();
  const { device, locationSource } = app.platform;
  await simulateWatchedTravel(app.platform, 200, STOP);
  device.motionListeners.emit();
  await simulateWatchedTravel(app.platform, 90, STOP);

  expect(locationSource.watch.options.isHighAccuracy).toBe(false);
  expect(device.motionListeners.size).toBe(1);
});

it('cancels the motion trigger when logging is turned off', async () => {
  const app = await launchLogging();
  await simulateWatchedTravel(app.platform, 200, STOP);
  await app.backgroundLogger.disableLogging();

  expect(app.platform.device.motionListeners.size).toBe(0);
});
