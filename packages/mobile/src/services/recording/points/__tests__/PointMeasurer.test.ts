import { ORIGIN } from '../../../../../test/factories';
import {
  advanceSeconds,
  emitFix,
  simulateTravel,
} from '../../../../../test/movement';
import { installFakeTimers, launchSurvey } from '../../../../../test/recording';

installFakeTimers();

/** Calls `onSecond(index)` at the start of each of the three seconds. */
async function measurePoint(app, onSecond = undefined) {
  async function runSeconds() {
    await advanceSeconds(0);
    for (const index of [0, 1, 2]) {
      onSecond?.(index);
      await advanceSeconds(1);
    }
  }
  const [result] = await Promise.all([
    app.surveyRecorder.measurePoint(),
    runSeconds(),
  ]);
  return result;
}

it('saves a three-second light average with no fix', async () => {
  const app = await launchSurvey('light');
  await measurePoint(app, index =>
    app.platform.lightSource.listener.onIlluminance(400 + 100 * index)
  );
  const surveyId = await app.surveyRecorder.stopAndSaveSurvey();

  expect(await app.surveyArchive.listPointMeasurements(surveyId)).toMatchObject(
    [{ label: 'Spot 1', position: null, measurement: { value: 500 } }]
  );
});

it('averages the modem’s reports', async () => {
  const app = await launchSurvey();
  const { measurement } = await measurePoint(app, index =>
    app.setServingCell({ rsrp: -90 - 3 * index })
  );

  expect(measurement).toMatchObject({ value: -93, cellDetail: { rsrp: -93 } });
});

it('does not average across a handover', async () => {
  const app = await launchSurvey();
  const cells = [
    { networkType: '3G', dbm: -70 },
    { rsrp: -100 },
    { rsrp: -102 },
  ];
  const { measurement } = await measurePoint(app, index =>
    app.setServingCell(cells[index])
  );

  expect(measurement.value).toBe(-101);
});

it('opens the microphone only for the measurement while paused', async () => {
  const app = await launchSurvey('sound');
  const { soundSource } = app.platform;
  await app.surveyRecorder.pauseSurvey();
  const { measurement } = await measurePoint(app, () =>
    soundSource.emitLevel(55)
  );

  expect(measurement.value).toBe(55);
  expect(soundSource.onSamples).toBeNull();
});

it('has a position when there is a fix', async () => {
  const app = await launchSurvey();
  const { position } = await measurePoint(app, () => emitFix(app.platform));

  expect(position.lat).toBe(ORIGIN.lat);
});

it('does not hold up the survey’s readings', async () => {
  const app = await launchSurvey('cellular', 1);
  app.surveyRecorder.measurePoint();
  await simulateTravel(app.platform, 2);

  expect(app.getLiveState()).toMatchObject({
    isMeasuringPoint: true,
    statistics: { count: 2 },
  });
});

it('takes the room of the previous one', async () => {
  const app = await launchSurvey();
  const first = await measurePoint(app);
  await app.surveyArchive.savePointMeasurement(app.getLiveState().survey.id, {
    ...first,
    label: 'Desk',
    roomName: 'Office',
  });

  expect(await measurePoint(app)).toMatchObject({
    label: 'Spot 2',
    roomName: 'Office',
  });
});

it('does not repeat a label after a deletion', async () => {
  const app = await launchSurvey();
  const first = await measurePoint(app);
  await measurePoint(app);
  await app.surveyArchive.deletePointMeasurement(
    app.getLiveState().survey.id,
    first.id
  );

  expect((await measurePoint(app)).label).toBe('Spot 3');
});

it('saves one for a double tap', async () => {
  const app = await launchSurvey();
  await Promise.all([app.surveyRecorder.measurePoint(), measurePoint(app)]);

  expect(
    await app.surveyArchive.listPointMeasurements(app.getLiveState().survey.id)
  ).toHaveLength(1);
});

it('refuses a covered light sensor', async () => {
  const app = await launchSurvey('light');
  app.platform.lightSource.listener.onIlluminance(2);
  app.platform.lightSource.listener.onProximity(true);

  await expect(measurePoint(app)).rejects.toThrow('sensor was covered');
});

it('says why there is no value', async () => {
  await expect(measurePoint(await launchSurvey('sound'))).rejects.toThrow(
    'The microphone is silent'
  );
});

it('is cancelled when the survey ends', async () => {
  const app = await launchSurvey();
  const result = app.surveyRecorder.measurePoint();
  await app.surveyRecorder.discardSurvey();

  expect(await result).toBeNull();
  expect(jest.getTimerCount()).toBe(0);
});

describe('Stop & Save during a measurement', () => {
  async function stopDuringMeasurement(signalType) {
    const app = await launchSurvey(signalType);
    app.setServingCell({ rsrp: -90 });
    app.surveyRecorder.measurePoint();
    await advanceSeconds(1);
    return { app, saving: app.surveyRecorder.stopAndSaveSurvey() };
  }

  it('finishes it first', async () => {
    const { app, saving } = await stopDuringMeasurement('cellular');
    await advanceSeconds(2);

    expect(
      await app.surveyArchive.listPointMeasurements(await saving)
    ).toMatchObject([{ measurement: { value: -90 } }]);
  });

  it('stops waiting for a scan once it is cancelled', async () => {
    const { app, saving } = await stopDuringMeasurement('wifi');
    await app.surveyRecorder.cancelPointMeasurement();
    await saving;

    expect(app.getLiveState().status).toBe('idle');
  });
});
