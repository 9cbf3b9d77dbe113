import { advanceSeconds, simulateTravel } from '../../../../../test/movement';
import {
  installFakeTimers,
  launchRecording,
  launchSurvey,
} from '../../../../../test/recording';

installFakeTimers();

async function recordInterval(app, ...levelsDb) {
  levelsDb.forEach(levelDb => app.platform.soundSource.emitLevel(levelDb));
  await simulateTravel(app.platform, 2);
}

it('gives 1 s of 40 dB and 2 s of 80 dB a live Leq of 78.2 dB', async () => {
  const app = await launchSurvey('sound');
  await recordInterval(app, 40);
  await recordInterval(app, 80);

  expect(app.getLiveState().statistics.mean).toBeCloseTo(78.2, 1);
});

it('averages energy within an interval', async () => {
  const app = await launchSurvey('sound');
  await recordInterval(app, 40, 80);

  expect(app.getLiveState().currentValue).toBe(77);
});

it('takes no reading from an RMS of 0', async () => {
  const app = await launchSurvey('sound');
  await recordInterval(app, -Infinity);

  expect(app.getLiveState()).toMatchObject({
    currentValue: null,
    readingCount: 0,
    blockReason: 'microphoneSilent',
  });
});

it('leaves the muted part of an interval out of its level', async () => {
  const app = await launchSurvey('sound');
  await recordInterval(app, 60, -Infinity);

  expect(app.getLiveState().currentValue).toBe(60);
});

it('leaves the muted end of a chunk out of its level', async () => {
  const app = await launchSurvey('sound');
  // An amplitude of 0.01 is −40 dBFS.
  app.platform.soundSource.onSamples(Float32Array.of(0.01, -0.01, 0, 0, 0, 0));
  await recordInterval(app);

  expect(app.getLiveState().currentValue).toBe(72);
});

it('keeps a sample below 0 dB without a value', async () => {
  const app = await launchSurvey('sound');
  await recordInterval(app, -5);

  expect(await app.listReadings()).toMatchObject([
    { value: null, readingStatus: 'outOfRange' },
  ]);
});

it('releases the microphone on pause', async () => {
  const app = await launchSurvey('sound');
  await app.surveyRecorder.pauseSurvey();
  await advanceSeconds(0);

  expect(app.platform.soundSource.onSamples).toBeNull();
});

it('restarts a capture that has stopped delivering samples', async () => {
  const app = await launchSurvey('sound');
  app.platform.soundSource.onSamples = null;
  await advanceSeconds(6);
  await recordInterval(app, 60);

  expect(app.getLiveState().readingCount).toBe(1);
});

it('retries a capture that failed to start', async () => {
  const app = await launchRecording();
  jest
    .spyOn(app.platform.soundSource, 'startCapture')
    .mockRejectedValueOnce(new Error('The input is busy.'));
  await app.surveyRecorder.startSurvey('sound', 2);
  await advanceSeconds(2);
  await recordInterval(app, 60);

  expect(app.getLiveState().readingCount).toBe(1);
});

it('saves the last 58 s of 119 s at an interval of 60 s', async () => {
  const app = await launchSurvey('sound', 60);
  await simulateTravel(app.platform, 119, {
    onStep: index =>
      app.platform.soundSource.emitLevel(index === 0 ? 64.8 : 74.3),
  });
  const { startedAt } = app.getLiveState().survey;

  const surveyId = await app.surveyRecorder.stopAndSaveSurvey();

  expect(await app.listReadings(surveyId)).toMatchObject([
    { t: startedAt + 1000, value: 64.8 },
    { t: startedAt + 61_000, value: 74.3 },
    { t: startedAt + 119_000, value: 74.3 },
  ]);
});
