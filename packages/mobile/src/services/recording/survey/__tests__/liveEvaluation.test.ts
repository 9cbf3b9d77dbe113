import fc from 'fast-check';

import {
  evaluateStoredSurvey,
  NIGHT_TIME_MS,
} from '../../../../../test/evaluation';
import { simulateTravel } from '../../../../../test/movement';
import {
  advanceUntilSettled,
  installFakeTimers,
  launchRecording,
  launchSurvey,
} from '../../../../../test/recording';
import { roundToDecimals } from '../../../../helpers/rounding';
import { createMinimumTarget } from '../../../../models/target';
import { SurveyExporter } from '../../../export/SurveyExporter';
import {
  createPhone,
  createTransferOptions,
} from '../../../surveyFile/__tests__/transferFixture';

installFakeTimers();

const SOUND_TARGET = {
  ...createMinimumTarget('Custom target', 65),
  kind: 'maximum',
};
const BLE_TARGET = createMinimumTarget('Custom target', -75);
const OFFICE_NETWORK = { kind: 'network', name: 'Office' };

/** Each sets its source from `level`, 0 to 1, as measured at `uptimeMs`. */
const LEVEL_EMITTERS = {
  cellular: (app, level, uptimeMs) =>
    app.setServingCell({ rsrp: Math.round(-120 + 40 * level), uptimeMs }),
  wifi: ({ platform }, level, uptimeMs) =>
    platform.wifiSource.scanListeners.emit(
      [
        { bssid: 'a', ssid: 'Guest', rssi: -50 },
        { bssid: 'b', ssid: 'Office', rssi: Math.round(-85 + 40 * level) },
      ].map(entry => ({ ...entry, frequencyMHz: 2437, uptimeMs }))
    ),
  ble: ({ platform }, level) =>
    platform.bleSource.onAdvertisement?.({
      deviceId: 'A',
      name: 'Tag',
      rssi: Math.round(-95 + 40 * level),
    }),
  sound: ({ platform }, level) =>
    platform.soundSource.emitLevel(40 + 40 * level),
  light: ({ platform }, level) =>
    platform.lightSource.listener?.onIlluminance(12 * level),
};

const phaseArbitrary = fc.record({
  durationSec: fc.integer({ min: 3, max: 50 }),
  speedMps: fc.constantFrom(0, 1.4, 12),
  level: fc.constantFrom(0, 0.3, 0.6, 1),
  condition: fc.constantFrom(
    'normal',
    'lateReports',
    'noReports',
    'noFix',
    'paused'
  ),
});

async function recordPhase(
  app,
  { durationSec, speedMps, level, condition = 'normal' }
) {
  const emitLevel = LEVEL_EMITTERS[app.getLiveState().survey.signalType];
  await (condition === 'paused'
    ? app.surveyRecorder.pauseSurvey()
    : app.surveyRecorder.resumeSurvey());
  await simulateTravel(app.platform, durationSec, {
    speedMps,
    accuracyM: condition === 'noFix' ? 90 : 5,
    onStep(stepIndex) {
      if (condition === 'lateReports' && stepIndex % 6 === 5) {
        emitLevel(app, level, performance.now() - 2500);
      } else if (!condition.endsWith('Reports')) {
        emitLevel(app, level, performance.now());
      }
    },
  });
}

async function evaluateSurvey({ database }, surveyId) {
  return (
    await advanceUntilSettled(evaluateStoredSurvey(database, surveyId))
  )[0];
}

async function evaluateReimport(app, surveyId, format) {
  await advanceUntilSettled(
    new SurveyExporter(app).exportSurveys(
      [surveyId],
      format,
      createTransferOptions()
    )
  );
  const phone = createPhone();
  await advanceUntilSettled(
    phone.importContent(app.platform.fileStorage.sharedFiles.at(-1).content)
  );
  return evaluateSurvey(phone.context, surveyId);
}

/** SQLite's JSON keeps 15 digits of a position, which moves it by nanometres. */
function roundNumbers(result) {
  return JSON.parse(JSON.stringify(result), (_key, value) =>
    typeof value === 'number' ? roundToDecimals(value, 6) : value
  );
}

test.each(Object.keys(LEVEL_EMITTERS))(
  'the live, saved and re-imported results of a %s survey are equal',
  signalType =>
    fc.assert(
      fc.asyncProperty(
        fc.array(phaseArbitrary, { minLength: 4, maxLength: 7 }),
        fc.constantFrom('csv', 'zip'),
        async (phases, format) => {
          jest.setSystemTime(NIGHT_TIME_MS);
          const app = await launchRecording();
          app.targetStore.setState({
            ble: { routeTarget: BLE_TARGET },
            sound: { routeTarget: SOUND_TARGET },
          });
          await app.surveyRecorder.startSurvey(signalType, 2);
          await recordPhase(app, { durationSec: 6, speedMps: 1.4, level: 1 });
          for (const [index, phase] of phases.entries()) {
            await recordPhase(app, phase);
            if (signalType === 'wifi' && index === 2) {
              await app.surveyRecorder.followSource(OFFICE_NETWORK);
            }
          }
          await app.surveyRecorder.pauseSurvey();
          const { routeEvaluation } = app.getLiveState();
          const surveyId = await app.surveyRecorder.stopAndSaveSurvey();

          const savedEvaluation = await evaluateSurvey(app, surveyId);

          expect(routeEvaluation).not.toBeNull();
          expect(roundNumbers(savedEvaluation.route)).toEqual(
            roundNumbers(routeEvaluation)
          );
          expect(await evaluateReimport(app, surveyId, format)).toEqual(
            savedEvaluation
          );
        }
      ),
      { seed: 15, numRuns: 5, endOnFailure: true }
    )
);

test('a 2 min wait under a lamp does not raise the live mean above the saved one', async () => {
  const app = await launchSurvey('light');
  await recordPhase(app, { durationSec: 60, speedMps: 5, level: 0.25 });
  await recordPhase(app, { durationSec: 120, speedMps: 0, level: 1 });
  const liveMeanLux = app.getLiveState().statistics.mean;

  const { lighting } = await evaluateSurvey(
    app,
    await app.surveyRecorder.stopAndSaveSurvey()
  );

  expect(liveMeanLux).toBeCloseTo(lighting.illuminance.meanLux, 6);
  expect(liveMeanLux).toBeLessThan(4);
});

test.each([
  ['paused', 'met'],
  ['noFix', 'incomplete'],
])('a route whose middle is %s is %s', async (condition, expectedVerdict) => {
  const app = await launchSurvey();
  const phase = { durationSec: 30, speedMps: 5, level: 1 };

  await recordPhase(app, phase);
  await recordPhase(app, { ...phase, condition });
  await recordPhase(app, phase);

  expect(app.getLiveState().routeEvaluation.verdict).toBe(expectedVerdict);
});

describe('the target, pauses and followed source of a survey', () => {
  const routeTarget = createMinimumTarget('Browsing', -75);
  let app;
  let expectedFields;

  beforeEach(async () => {
    app = await launchRecording();
    app.targetStore.setState({ wifi: { routeTarget } });
    await app.surveyRecorder.startSurvey('wifi', 2);
    const { survey } = app.getLiveState();
    for (const condition of ['normal', 'paused', 'normal']) {
      await recordPhase(app, {
        durationSec: 5,
        speedMps: 1,
        level: 1,
        condition,
      });
    }
    await app.surveyRecorder.followSource(OFFICE_NETWORK);
    await app.surveyArchive.setRoomTarget(survey, 'Hall', routeTarget);
    expectedFields = {
      routeTarget,
      roomTargets: [{ roomName: 'Hall', target: routeTarget }],
      pauses: [[survey.startedAt + 5000, survey.startedAt + 10_000]],
      followedSource: OFFICE_NETWORK,
    };
  });

  test('are in its snapshot', async () => {
    await app.surveyRecorder.saveSnapshot();

    expect(await app.surveyArchive.listSurveys()).toMatchObject([
      expectedFields,
    ]);
  });

  test('are recovered after a crash', async () => {
    const surveyId = app.getLiveState().survey.id;
    const { surveyRecovery, surveyArchive } = await app.relaunchProcess();

    await surveyRecovery.recoverSurvey(surveyId);

    expect(await surveyArchive.listSurveys()).toMatchObject([expectedFields]);
  });
});
