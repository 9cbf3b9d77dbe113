import { advanceSeconds, simulateTravel } from '../../../../../test/movement';
import {
  installFakeTimers,
  launchRecording,
  launchSurvey,
} from '../../../../../test/recording';

installFakeTimers();

/** Returns just after the first sample, at the start of a 4 s interval. */
async function launchLightSurvey(lux, lightCalibrationFactor = null) {
  const app = await launchRecording();
  app.settingsStore.setState({ lightCalibrationFactor });
  await app.surveyRecorder.startSurvey('light', 4);
  const sensor = app.platform.lightSource.listener;
  sensor.onIlluminance(lux);
  await simulateTravel(app.platform, 1);
  return { app, sensor };
}

function getLastSample(app) {
  const { value, readingStatus } = app.getLiveState().measurement;
  return [value, readingStatus];
}

describe('readings', () => {
  it('are the time-weighted mean of the interval', async () => {
    const { app, sensor } = await launchLightSurvey(100);
    await advanceSeconds(3);
    sensor.onIlluminance(500);
    await advanceSeconds(1);

    expect(getLastSample(app)).toEqual([200, 'fresh']);
  });

  it('treat silence as steady light, 0 lx included', async () => {
    const { app } = await launchLightSurvey(0);
    await simulateTravel(app.platform, 60);

    expect(app.getLiveState().statistics).toEqual({
      min: 0,
      mean: 0,
      max: 0,
      count: 16,
      isSaturated: false,
    });
  });

  it('wait for the sensor’s first value', async () => {
    const app = await launchSurvey('light');
    await simulateTravel(app.platform, 2);

    expect(app.getLiveState().blockReason).toBe('waitingForLightSensor');
  });

  it('have no value above 100,000 lx', async () => {
    const { app } = await launchLightSurvey(100_001);

    expect(await app.listReadings()).toMatchObject([
      { value: null, readingStatus: 'outOfRange' },
    ]);
  });

  it.each([
    [50_000, null, [50_000, 'saturated']],
    [50_000, 0.8, [40_000, 'saturated']],
    [40_000, 1.5, [60_000, 'fresh']],
  ])(
    'are saturated only at the sensor’s own maximum: %d lx, factor %s',
    async (lux, calibrationFactor, expectedSample) => {
      const { app } = await launchLightSurvey(lux, calibrationFactor);

      expect(getLastSample(app)).toEqual(expectedSample);
    }
  );

  it('are occluded if the sensor was covered for part of the interval', async () => {
    const { app, sensor } = await launchLightSurvey(100);
    sensor.onProximity(true);
    await advanceSeconds(1);
    sensor.onProximity(false);
    await advanceSeconds(7);

    const statuses = app
      .getLiveState()
      .chartPoints.map(point => point.readingStatus);
    expect(statuses).toEqual(['fresh', 'occluded', 'fresh']);
  });
});

describe('with the display off', () => {
  it('the last value is stale', async () => {
    const { app, sensor } = await launchLightSurvey(100);
    sensor.onScreenChange(false);
    await advanceSeconds(4);

    expect(getLastSample(app)).toEqual([100, 'stale']);
  });

  it('a sensor that keeps reporting stays fresh', async () => {
    const { app, sensor } = await launchLightSurvey(100);
    sensor.onScreenChange(false);
    await simulateTravel(app.platform, 8, {
      onStep: () => sensor.onIlluminance(40),
    });

    expect(getLastSample(app)).toEqual([40, 'fresh']);
  });

  it('the time that the sensor was stopped is left out of the next mean', async () => {
    const { app, sensor } = await launchLightSurvey(100);
    sensor.onScreenChange(false);
    await advanceSeconds(3);
    sensor.onScreenChange(true);
    sensor.onIlluminance(8);
    await advanceSeconds(1);

    expect(getLastSample(app)).toEqual([8, 'fresh']);
  });

  it('a value just before the screen-on event does not confirm the old one', async () => {
    const { app, sensor } = await launchLightSurvey(100);
    sensor.onScreenChange(false);
    await advanceSeconds(3);
    sensor.onIlluminance(8);
    sensor.onScreenChange(true);
    sensor.onIlluminance(8);
    await advanceSeconds(1);

    expect(getLastSample(app)).toEqual([8, 'fresh']);
  });
});

describe('the light meter', () => {
  it('shows the last value of a burst, in about ten updates a second', async () => {
    const { app, sensor } = await launchLightSurvey(0);
    const onUpdate = jest.fn();
    app.lightMeterStore.subscribe(onUpdate);
    for (let lux = 1; lux <= 100; lux += 1) {
      sensor.onIlluminance(lux);
      await advanceSeconds(0.01);
    }
    await advanceSeconds(1);

    expect(onUpdate).toHaveBeenCalledTimes(11);
    expect(app.lightMeterStore.getState().lux).toBe(100);
  });

  it('shows the tilt from level', async () => {
    const { app, sensor } = await launchLightSurvey(100);
    sensor.onGravity({ x: 0, y: 6.9, z: 6.9 });

    expect(app.lightMeterStore.getState().tiltDegrees).toBeCloseTo(45);
  });
});
