import { advanceSeconds } from '../../../../../test/movement';
import {
  installFakeTimers,
  launchRecording,
} from '../../../../../test/recording';

installFakeTimers();

async function showLiveValue(app, signalType, value) {
  const stopLiveValue = app.calibrator.startLiveValue(signalType);
  await advanceSeconds(0);
  app.platform.lightSource.listener?.onIlluminance(value);
  app.platform.soundSource.emitLevel(value);
  await advanceSeconds(1);
  return stopLiveValue;
}

it.each([
  ['lux', '500', 1.25],
  ['footCandle', '46,45', 1.25],
])(
  'sets the light factor from a reference in %s',
  async (lightUnit, text, expectedFactor) => {
    const app = await launchRecording();
    app.settingsStore.setState({ lightUnit });
    await showLiveValue(app, 'light', 400);
    app.calibrator.applyReference('light', text);

    expect(app.settingsStore.getState().lightCalibrationFactor).toBe(
      expectedFactor
    );
  }
);

it('makes the next sound survey agree with the reference', async () => {
  const app = await launchRecording();
  await showLiveValue(app, 'sound', 60);
  app.calibrator.applyReference('sound', '64.5');
  await app.surveyRecorder.startSurvey('sound', 1);
  app.platform.soundSource.emitLevel(60);
  await advanceSeconds(1);

  expect(app.getLiveState()).toMatchObject({
    currentValue: 64.5,
    survey: { soundCalibrationOffsetDb: 116.5 },
  });
});

describe('during a calibrated survey', () => {
  async function launchCalibratedSurvey() {
    const app = await launchRecording();
    app.settingsStore.setState({ lightCalibrationFactor: 2 });
    await app.surveyRecorder.startSurvey('light', 1);
    return { app, stopLiveValue: await showLiveValue(app, 'light', 100) };
  }

  it('shows the uncalibrated value', async () => {
    const { app } = await launchCalibratedSurvey();

    expect(app.calibrationStore.getState().uncalibratedMeasurement.value).toBe(
      100
    );
  });

  it('leaves the survey with the factor that it started with', async () => {
    const { app, stopLiveValue } = await launchCalibratedSurvey();
    app.calibrator.applyReference('light', '300');
    stopLiveValue();
    await app.surveyRecorder.pauseSurvey();
    await app.surveyRecorder.resumeSurvey();
    app.platform.lightSource.listener.onIlluminance(50);
    await advanceSeconds(1);

    expect(app.getLiveState().currentValue).toBe(100);
    expect(app.lightMeterStore.getState().lux).toBe(100);
  });
});

it('refuses to calibrate a saturated sensor', async () => {
  const app = await launchRecording();
  await showLiveValue(app, 'light', 50_000);

  expect(() => app.calibrator.applyReference('light', '80000')).toThrow(
    'at its limit'
  );
});

it('resets one calibration and keeps the other', async () => {
  const app = await launchRecording();
  app.settingsStore.setState({
    lightCalibrationFactor: 2,
    soundCalibrationOffsetDb: 115,
  });
  app.calibrator.resetCalibration('light');

  expect(app.settingsStore.getState()).toMatchObject({
    lightCalibrationFactor: null,
    soundCalibrationOffsetDb: 115,
  });
});

it('releases the microphone when the live value stops', async () => {
  const app = await launchRecording();
  const stopLiveValue = await showLiveValue(app, 'sound', 60);
  stopLiveValue();
  await advanceSeconds(0);

  expect(app.platform.soundSource.onSamples).toBeNull();
});

it('does not open the microphone if stopped during the permission prompt', async () => {
  const app = await launchRecording();
  app.calibrator.startLiveValue('sound')();
  await advanceSeconds(1);

  expect(app.platform.soundSource.onSamples).toBeNull();
});

it('says that the microphone is denied', async () => {
  const app = await launchRecording();
  app.platform.permissions.statuses.microphone = 'denied';
  app.calibrator.startLiveValue('sound');
  await advanceSeconds(2);

  expect(app.calibrationStore.getState().blockReason).toBe('microphoneDenied');
});
