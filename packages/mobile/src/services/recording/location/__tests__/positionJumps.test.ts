import { max, range } from 'd3-array';

import { ORIGIN } from '../../../../../test/factories';
import {
  advanceSeconds,
  emitFix,
  emitSingleFix,
  getCurrentCoordinate,
  simulateTravel,
  simulateWatchedTravel,
} from '../../../../../test/movement';
import {
  installFakeTimers,
  LAUNCH_TIME_MS,
  launchLogging,
  launchSurvey,
} from '../../../../../test/recording';
import { getDistanceM, offsetCoordinate } from '../../../../helpers/geometry';

installFakeTimers();

/** The phone travels east from ORIGIN, so a spike lies north of its route. */
function createSpike(northM) {
  return { ...offsetCoordinate(ORIGIN, 0, northM), accuracyM: 20 };
}

function getMaxRouteOffsetM(coordinates) {
  return max(coordinates, ({ lat }) =>
    getDistanceM(ORIGIN, { ...ORIGIN, lat })
  );
}

describe.each([
  ['one fix 8 km away', [8000]],
  ['two fixes 250 m to the side', [250, 250]],
  ['three fixes that disagree', [8000, -3000, 900]],
])('a 30 m walk with %s', (_, spikeOffsetsM) => {
  const DURATION_SEC = 22;

  async function recordWalk() {
    const app = await launchSurvey('cellular', 1);
    await simulateTravel(app.platform, 10);
    for (const offsetM of spikeOffsetsM) {
      await simulateTravel(app.platform, 1, createSpike(offsetM));
    }
    await simulateTravel(
      app.platform,
      DURATION_SEC - 10 - spikeOffsetsM.length
    );
    return app;
  }

  it('saves every sample on the route', async () => {
    const readings = await (await recordWalk()).listReadings();

    expect(readings).toHaveLength(DURATION_SEC);
    expect(getMaxRouteOffsetM(readings)).toBeLessThan(1);
  });

  it('adds nothing to the distance', async () => {
    const { distanceM } = (await recordWalk()).getLiveState();

    expect(distanceM).toBeGreaterThan(20);
    expect(distanceM).toBeLessThan(31);
  });
});

describe('in a survey', () => {
  it('drops a repeated spike that the elapsed time would allow', async () => {
    const app = await launchSurvey('cellular', 1);
    for (const fix of [{}, createSpike(300), createSpike(300), {}]) {
      emitFix(app.platform, fix);
      await advanceSeconds(2);
    }

    expect(getMaxRouteOffsetM(await app.listReadings())).toBeLessThan(1);
  });

  it('does not move the displayed position to a spike', async () => {
    const app = await launchSurvey();
    await simulateTravel(app.platform, 2);
    const expectedCoordinate = getCurrentCoordinate(app.platform);
    await simulateTravel(app.platform, 1, createSpike(8000));

    expect(app.positionStore.getState().position).toMatchObject(
      expectedCoordinate
    );
  });

  it('positions a point measurement that ends on a spike', async () => {
    const app = await launchSurvey();
    const result = app.surveyRecorder.measurePoint();
    await simulateTravel(app.platform, 2, { speedMps: 0 });
    await simulateTravel(app.platform, 1, {
      ...createSpike(8000),
      speedMps: 0,
    });
    await simulateTravel(app.platform, 2, { speedMps: 0 });

    expect(getDistanceM((await result).position, ORIGIN)).toBeLessThan(1);
  });

  it('follows the true position three fixes after a wrong first fix', async () => {
    const app = await launchSurvey('cellular', 1);
    emitSingleFix(app.platform, createSpike(8000));
    await simulateTravel(app.platform, 3);

    const readings = await app.listReadings();
    expect(readings).toHaveLength(3);
    expect(getMaxRouteOffsetM(readings)).toBeLessThan(1);
  });

  it('saves the sample of a first fix once the second agrees', async () => {
    const app = await launchSurvey('cellular', 1);
    emitSingleFix(app.platform);
    await advanceSeconds(1);
    await simulateTravel(app.platform, 1);

    expect(await app.listReadings()).toHaveLength(2);
  });

  it.each([
    ['the first fix', 0],
    ['the first fix after ten minutes without one', 2],
  ])('saves nothing at %s if that is wrong', async (_, earlierTravelSec) => {
    const app = await launchSurvey();
    await simulateTravel(app.platform, earlierTravelSec);
    await advanceSeconds(600);
    emitSingleFix(app.platform, createSpike(8000));
    await advanceSeconds(8);
    await simulateTravel(app.platform, 4);

    expect(getMaxRouteOffsetM(await app.listReadings())).toBeLessThan(1);
  });

  it('saves each sample at its own fix after a tunnel of 3 km', async () => {
    const app = await launchSurvey('cellular', 1);
    // In the tunnel the receiver repeats its last position.
    await simulateTravel(app.platform, 2, { speedMps: 0 });
    for (const eastM of [3000, 3030, 3060]) {
      await simulateTravel(app.platform, 1, offsetCoordinate(ORIGIN, eastM, 0));
    }

    const readings = await app.listReadings();
    expect(
      readings.map(reading => Math.round(getDistanceM(ORIGIN, reading)))
    ).toEqual([0, 0, 3000, 3030, 3060]);
  });

  it('saves nothing and says why while the position keeps jumping', async () => {
    const app = await launchSurvey('cellular', 1);
    await simulateTravel(app.platform, 1);
    for (const index of range(60)) {
      const northM = index % 2 === 0 ? 1000 : -1000;
      await simulateTravel(app.platform, 1, createSpike(northM));
    }

    expect(app.getLiveState()).toMatchObject({
      readingCount: 1,
      blockReason: 'fixUnconfirmed',
    });
  });

  it('keeps the samples in order while one waits for its position', async () => {
    const app = await launchSurvey('cellular', 1);
    const offsetsSec = [];
    app.events.on('readingSaved', ({ t }) =>
      offsetsSec.push((t - LAUNCH_TIME_MS) / 1000)
    );
    await simulateTravel(app.platform, 1);
    await simulateTravel(app.platform, 2, createSpike(8000));
    await simulateTravel(app.platform, 2);

    expect(offsetsSec).toEqual([1, 2, 3, 4, 5]);
  });
});

describe('in background logging', () => {
  async function listLoggedReadings(app) {
    const [survey] = await app.surveyArchive.listSurveys();
    return app.listReadings(survey.id);
  }

  it.each([
    ['a car', { speedMps: 36 }],
    ['a high-speed train', { speedMps: 83 }],
    [
      'a train whose fixes have no speed',
      { speedMps: 83, reportedSpeedMps: 0 },
    ],
  ])('saves a reading every 30 s in %s', async (_, travel) => {
    const app = await launchLogging();
    await simulateWatchedTravel(app.platform, 600, travel);

    expect((await listLoggedReadings(app)).length).toBeGreaterThanOrEqual(18);
  });

  it('takes the sample that a spike would cost from the next fix', async () => {
    const app = await launchLogging();
    await simulateWatchedTravel(app.platform, 30, { speedMps: 13 });
    emitFix(app.platform, createSpike(8000));
    await simulateWatchedTravel(app.platform, 5, { speedMps: 13 });

    const readings = await listLoggedReadings(app);
    expect(readings).toHaveLength(2);
    expect(getMaxRouteOffsetM(readings)).toBeLessThan(1);
  });

  it('does not count a spike as movement', async () => {
    const app = await launchLogging();
    await simulateWatchedTravel(app.platform, 240, { speedMps: 0 });
    emitFix(app.platform, createSpike(8000));
    await simulateWatchedTravel(app.platform, 5, { speedMps: 0 });

    expect(app.backgroundLoggingStore.getState()).toMatchObject({
      status: 'stationary',
      todayReadingCount: 1,
    });
  });

  it('saves nothing at a wrong first fix', async () => {
    const app = await launchLogging();
    emitSingleFix(app.platform, createSpike(8000));
    await simulateWatchedTravel(app.platform, 5, { speedMps: 13 });

    expect(getMaxRouteOffsetM(await listLoggedReadings(app))).toBeLessThan(1);
  });

  it('confirms a true jump within seconds, not within three intervals', async () => {
    const app = await launchLogging();
    await simulateTravel(app.platform, 2, createSpike(8000));
    await advanceSeconds(28);
    await simulateWatchedTravel(app.platform, 6, { speedMps: 13 });

    const [, reading] = await listLoggedReadings(app);
    expect(getMaxRouteOffsetM([reading])).toBeLessThan(1);
  });
});
