import { createTestPlatform } from '../../../../test/createTestPlatform';
import {
  createRoom,
  createRoute,
  storeMeasuredSurvey,
} from '../../../../test/evaluation';
import {
  createCellularReading,
  createLightReading,
  createRadioDetail,
  createScanReading,
} from '../../../../test/factories';
import { createMinimumTarget } from '../../../models/target';
import { createServices } from '../../createServices';
import { insertReadings } from '../readingWrites';

const createStrongReading = () => createCellularReading({ value: -90 });
const createWeakReading = () => createCellularReading({ value: -110 });
const LOW_TARGET = createMinimumTarget('Low', -115);

let services;
let readings;
beforeEach(() => {
  services = createServices(createTestPlatform());
  readings = createRoute([
    [5, createStrongReading],
    [5, createWeakReading],
  ]);
});

async function loadCoverageShare({ id }) {
  return (await services.surveyPreviewLoader.loadPreview(id)).results[0]
    .coverageShare;
}

async function storePreviewedSurvey(content) {
  const survey = await storeMeasuredSurvey(services.database, content);
  await loadCoverageShare(survey);
  return survey;
}

test('a preview is derived only once', async () => {
  const survey = await storePreviewedSurvey({ readings });
  const loadAnalysis = jest.spyOn(services.surveyReader, 'loadAnalysis');

  expect(await loadCoverageShare(survey)).toBeCloseTo(0.5);
  expect(loadAnalysis).not.toHaveBeenCalled();
});

describe('a cached result follows', () => {
  test('a trim', async () => {
    const survey = await storePreviewedSurvey({ readings });

    await services.surveyArchive.trimSurvey(survey.id, [
      readings[0].t,
      readings[5].t,
    ]);

    expect(await loadCoverageShare(survey)).toBe(1);
  });

  test('a new target', async () => {
    const survey = await storePreviewedSurvey({ readings });

    await services.surveyArchive.setRouteTarget(survey, LOW_TARGET);

    expect(await loadCoverageShare(survey)).toBe(1);
  });

  test('a growing background log', async () => {
    const survey = await storePreviewedSurvey({
      readings: readings.slice(0, 6),
      signalType: 'background',
    });

    await services.database.runTransaction(transaction =>
      insertReadings(transaction, survey.id, readings.slice(6))
    );

    expect(await loadCoverageShare(survey)).toBeCloseTo(0.5);
  });

  test('a deleted point measurement', async () => {
    const pointMeasurements = createRoom(null, [
      createStrongReading(),
      createWeakReading(),
    ]);
    const survey = await storePreviewedSurvey({ pointMeasurements });

    await services.surveyArchive.deletePointMeasurement(
      survey.id,
      pointMeasurements[1].id
    );

    expect(await loadCoverageShare(survey)).toBe(1);
  });

  test('a target that changes while the preview is derived', async () => {
    const survey = await storeMeasuredSurvey(services.database, { readings });
    const evaluations = await services.surveyEvaluator.evaluateSurvey(survey);
    jest
      .spyOn(services.surveyEvaluator, 'evaluateAnalysis')
      .mockImplementationOnce(async () => {
        await services.surveyArchive.setRouteTarget(survey, LOW_TARGET);
        return evaluations;
      });
    await loadCoverageShare(survey);

    expect(await loadCoverageShare(survey)).toBe(1);
  });
});

test('a preview is shown although it cannot be cached', async () => {
  const survey = await storeMeasuredSurvey(services.database, { readings });
  await services.database.execute('PRAGMA query_only = true');

  expect(await loadCoverageShare(survey)).toBeCloseTo(0.5);
});

test('a row that has scrolled away is not derived', async () => {
  const survey = await storeMeasuredSurvey(services.database, { readings });

  expect(
    await services.surveyPreviewLoader.loadPreview(
      survey.id,
      AbortSignal.abort()
    )
  ).toBeNull();
});

test('a bright but uneven room is listed with its uniformity', async () => {
  const pointMeasurements = createRoom(
    null,
    [600, 3000, 4000].map(value => createLightReading({ value }))
  );
  const survey = await storeMeasuredSurvey(services.database, {
    pointMeasurements,
  });

  const { results } = await services.surveyPreviewLoader.loadPreview(survey.id);

  expect(results[0].lightingCheck.quantity).toBe('uniformity');
});

test('a WiFi survey names the network that was strongest most often', async () => {
  const scans = ['Guest', 'Office', 'Office', 'Office'].map(name =>
    createScanReading({
      radioDetails: [
        createRadioDetail({ name }),
        createRadioDetail({ transmitterId: 'far', name: 'Cafe', rssi: -85 }),
      ],
    })
  );
  const survey = await storeMeasuredSurvey(services.database, {
    readings: scans,
  });

  const { network } = await services.surveyPreviewLoader.loadPreview(survey.id);

  expect(network).toEqual({ name: 'Office', share: 0.75 });
});

test('an indoor survey is drawn as its plan, with a dot for a point measurement', async () => {
  const [pointMeasurement] = createRoom(null, [createStrongReading()]);
  const survey = await storeMeasuredSurvey(services.database, {
    pointMeasurements: [
      { ...pointMeasurement, position: null, planPosition: { xM: 10, yM: 5 } },
    ],
    floorPlan: {
      id: 'plan',
      name: 'Hall',
      imageId: null,
      widthM: 20,
      heightM: 10,
      rooms: [],
    },
  });

  const { thumbnail } = await services.surveyPreviewLoader.loadPreview(
    survey.id
  );

  expect(thumbnail).toMatchObject([
    { kind: 'outline' },
    { kind: 'dots', path: 'M50,50h.1' },
  ]);
});

test('a route northwards is drawn upwards in the middle, in two colours', async () => {
  const survey = await storeMeasuredSurvey(services.database, { readings });

  const { thumbnail } = await services.surveyPreviewLoader.loadPreview(
    survey.id
  );

  expect(thumbnail).toMatchObject([
    { path: expect.stringMatching(/^M50,86 .*50,50$/) },
    { path: expect.stringMatching(/^M50,50 .*50,14$/) },
  ]);
});
