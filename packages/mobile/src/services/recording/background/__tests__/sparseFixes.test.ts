import { max, pairs } from 'd3-array';

import {
  createModemReport,
  createRawCell,
} from '../../../../../dev/fakes/FakeCellSource';
import { ORIGIN } from '../../../../../test/factories';
import {
  advanceSeconds,
  simulateWatchedTravel,
} from '../../../../../test/movement';
import {
  installFakeTimers,
  LAUNCH_TIME_MS,
  launchLogging,
} from '../../../../../test/recording';
import { getDistanceM } from '../../../../helpers/geometry';

installFakeTimers();

const CAR_SPEED_MPS = 28;
const WALKING_SPEED_MPS = 1.4;

/** The modem answers after `latencyMs`, with a value that is `ageMs` old. */
async function launchWithModem({ latencyMs = 0, ageMs = 0 }) {
  const app = await launchLogging();
  app.platform.cellSource.readModemReport = async () => {
    await new Promise(resolve => setTimeout(resolve, latencyMs));
    const uptimeMs = performance.now() - ageMs;
    return createModemReport({ cells: [createRawCell({ uptimeMs })] });
  };
  return app;
}

async function listFreshReadings(app) {
  const [survey] = await app.surveyArchive.listSurveys();
  const readings = survey ? await app.listReadings(survey.id) : [];
  return readings.filter(reading => reading.readingStatus === 'fresh');
}

describe.each([
  ['by car', { speedMps: CAR_SPEED_MPS }, {}],
  [
    'by car, with a slow modem',
    { speedMps: CAR_SPEED_MPS },
    { latencyMs: 2000 },
  ],
  ['by car, with values 8 s old', { speedMps: CAR_SPEED_MPS }, { ageMs: 8000 }],
  [
    'by car, with values 8 s old and fixes without a speed',
    { speedMps: CAR_SPEED_MPS, reportedSpeedMps: 0 },
    { ageMs: 8000 },
  ],
  [
    'on foot, with values 12 s old',
    { speedMps: WALKING_SPEED_MPS },
    { ageMs: 12_000 },
  ],
])('five minutes %s', (_, travel, modem) => {
  async function recordRouteReadings() {
    const app = await launchWithModem(modem);
    await simulateWatchedTravel(app.platform, 300, travel);
    return listFreshReadings(app);
  }

  it('give a reading at least every 45 s', async () => {
    const timesMs = (await recordRouteReadings()).map(reading => reading.t);

    const gapsMs = pairs(
      [LAUNCH_TIME_MS, ...timesMs, Date.now()],
      (startMs, endMs) => endMs - startMs
    );
    expect(max(gapsMs)).toBeLessThanOrEqual(45_000);
  });

  it('put each value within 50 m of where it was measured', async () => {
    const errorsM = (await recordRouteReadings()).map(reading => {
      const expectedM = ((reading.t - LAUNCH_TIME_MS) / 1000) * travel.speedMps;
      return Math.abs(getDistanceM(ORIGIN, reading) - expectedM);
    });

    expect(max(errorsM)).toBeLessThanOrEqual(50);
  });
});

it('keeps the 30 s watch while each value is near its fix', async () => {
  const app = await launchWithModem({ ageMs: 500 });
  const { watch } = app.platform.locationSource;
  await simulateWatchedTravel(app.platform, 120, { speedMps: CAR_SPEED_MPS });

  expect(app.platform.locationSource.watch).toBe(watch);
});

it('releases the watch and the wake lock when turned off during a retry', async () => {
  const app = await launchWithModem({ ageMs: 8000 });
  await simulateWatchedTravel(app.platform, 33, { speedMps: CAR_SPEED_MPS });
  await app.backgroundLogger.disableLogging();
  await advanceSeconds(0);

  expect(app.platform.locationSource.watch).toBeNull();
  expect(app.platform.foregroundService.wakeLockCount).toBe(0);
});

describe.each([
  ['accurate to 20 m', 20],
  ['accurate to 1.5 km', 1500],
  ['missing', null],
])('when low-power fixes are %s', (_, lowPowerAccuracyM) => {
  const simulateStop = (app, durationSec) =>
    simulateWatchedTravel(app.platform, durationSec, {
      speedMps: 0,
      lowPowerAccuracyM,
    });

  it('logs a walk after a long stop within 300 m', async () => {
    const app = await launchLogging();
    await simulateStop(app, 400);
    await simulateWatchedTravel(app.platform, 210, {
      speedMps: WALKING_SPEED_MPS,
      lowPowerAccuracyM,
    });

    expect((await listFreshReadings(app)).length).toBeGreaterThan(1);
  });

  it('uses high accuracy for under 5% of a long stop', async () => {
    const app = await launchLogging();
    await simulateStop(app, 200);
    let highAccuracySec = 0;
    for (let elapsedSec = 0; elapsedSec < 400; elapsedSec += 1) {
      await simulateStop(app, 1);
      if (app.platform.locationSource.watch.options.isHighAccuracy) {
        highAccuracySec += 1;
      }
    }

    expect(highAccuracySec).toBeLessThan(20);
  });
});
