import {
  createCellularReading,
  createLightReading,
  createNoServiceReading,
  createRadioDetail,
  createScanReading,
  ORIGIN,
  START_TIME_MS,
} from '../../../../test/factories';
import { createTestContext, storeSurvey } from '../../../../test/storage';
import { offsetCoordinate } from '../../../helpers/geometry';
import { NO_SERVICE_CLASS } from '../../../signals/valueClasses';
import { SurveyReader } from '../SurveyReader';

function getFields(elapsedSec, eastM = 0) {
  return {
    t: START_TIME_MS + elapsedSec * 1000,
    ...offsetCoordinate(ORIGIN, eastM, 0),
  };
}

async function openSurvey(readings, surveyOverrides = {}) {
  const { database } = createTestContext();
  return {
    survey: await storeSurvey(database, readings, surveyOverrides),
    reader: new SurveyReader(database),
  };
}

async function analyzeReadings(readings, metric = null, transmitterId = null) {
  const { survey, reader } = await openSurvey(readings);
  const followedSource = transmitterId && {
    kind: 'transmitter',
    transmitterId,
  };
  return reader.loadAnalysis({ ...survey, followedSource }, metric);
}

test('a stale value stays out of the statistics', async () => {
  const { distribution } = await analyzeReadings([
    createCellularReading({ ...getFields(0), value: -90 }),
    createCellularReading({
      ...getFields(2),
      value: -50,
      readingStatus: 'stale',
    }),
    createCellularReading({ ...getFields(4), value: -100 }),
  ]);

  expect(distribution).toMatchObject({ mean: -95, min: -100, max: -90 });
});

test('a value on a break counts in the class above it', async () => {
  const { classShares } = await analyzeReadings(
    [-96, -95, -90, -86].map((value, index) =>
      createCellularReading({ ...getFields(index), value })
    )
  );

  expect(classShares).toMatchObject([
    { valueClass: { label: 'Good' }, share: 0.75 },
    { valueClass: { label: 'Fair' }, share: 0.25 },
  ]);
});

test('a pause is a gap whose distance does not count', async () => {
  const { distanceM } = await analyzeReadings(
    [
      getFields(0, 0),
      getFields(2, 30),
      getFields(600, 5000),
      getFields(602, 5030),
    ].map(createCellularReading)
  );

  expect(distanceM).toBeCloseTo(60, 0);
});

test('a survey without RSRP opens on signal strength', async () => {
  const reading = createCellularReading({
    cellDetail: { networkType: '3G', rsrp: null },
  });

  expect((await analyzeReadings([reading])).metric).toBe('signalStrength');
});

test('the no-service share counts every sample', async () => {
  const { networkTypeShares } = await analyzeReadings([
    createNoServiceReading(getFields(0)),
    ...[2, 4, 6].map(elapsedSec =>
      createCellularReading({
        ...getFields(elapsedSec),
        readingStatus: 'stale',
      })
    ),
  ]);

  expect(networkTypeShares).toContainEqual({
    valueClass: NO_SERVICE_CLASS,
    share: 0.25,
  });
});

test('5G NSA has its own share beside LTE', async () => {
  const { networkTypeShares } = await analyzeReadings(
    [-105, null].map((nrRsrp, index) =>
      createCellularReading({ ...getFields(index), cellDetail: { nrRsrp } })
    )
  );

  expect(networkTypeShares.map(({ valueClass }) => valueClass.label)).toEqual([
    '5G NSA',
    'LTE',
  ]);
});

test('each serving cell counts its readings', async () => {
  const { servingCells } = await analyzeReadings(
    ['A', 'A', 'B', 'A', 'B'].map((cellId, index) =>
      createCellularReading({ ...getFields(index), cellDetail: { cellId } })
    )
  );

  expect(servingCells).toMatchObject([
    { cellId: 'A', readingCount: 3 },
    { cellId: 'B', readingCount: 2 },
  ]);
});

test('a different serving cell after a gap is not a handover', async () => {
  const { displayPoints } = await analyzeReadings([
    createCellularReading({ ...getFields(0), cellDetail: { cellId: 'A' } }),
    createCellularReading({ ...getFields(600), cellDetail: { cellId: 'B' } }),
  ]);

  expect(displayPoints[1].isHandover).toBe(false);
});

test.each([
  [260, 260],
  [3000, 0],
])(
  'background readings 210 s and %d m apart give a distance of %d m',
  async (eastM, expectedDistanceM) => {
    const { survey, reader } = await openSurvey(
      [getFields(0), getFields(210, eastM)].map(createCellularReading),
      { signalType: 'background', intervalSec: 30 }
    );

    const { distanceM } = await reader.loadAnalysis(survey, null);

    expect(distanceM).toBeCloseTo(expectedDistanceM, 0);
  }
);

test('a survey longer than one page has every point once', async () => {
  const readings = Array.from({ length: 6100 }, (_, index) =>
    createLightReading({ ...getFields(index), value: index })
  );

  const { displayPoints } = await analyzeReadings(readings);

  expect(displayPoints.map(point => point.value)).toEqual(
    readings.map(reading => reading.value)
  );
});

describe('scans', () => {
  const createScans = () => [
    createScanReading({
      ...getFields(0),
      radioDetails: [
        createRadioDetail({ transmitterId: 'neighbour', rssi: -40 }),
        createRadioDetail({ transmitterId: 'own', rssi: -70 }),
      ],
    }),
    createScanReading({
      ...getFields(2),
      radioDetails: [
        createRadioDetail({ transmitterId: 'neighbour', rssi: -30 }),
      ],
    }),
  ];

  test('following a transmitter shows its RSSI, and nothing where it was not heard', async () => {
    const { displayPoints } = await analyzeReadings(createScans(), null, 'own');

    expect(displayPoints.map(point => point.value)).toEqual([-70, null]);
  });

  test('a transmitter that changes its name is listed under one of its names', async () => {
    const { survey, reader } = await openSurvey(
      [null, 'Tag', 'Tag 2'].map((name, index) =>
        createScanReading({
          ...getFields(index),
          radioDetails: [createRadioDetail({ name })],
        })
      )
    );

    const [transmitter] = await reader.listTransmitters(survey.id);

    expect(['Tag', 'Tag 2']).toContain(transmitter.name);
  });

  test('a transmitter has its best and mean RSSI and the time of the best', async () => {
    const { survey, reader } = await openSurvey(createScans());

    const [strongest] = await reader.listTransmitters(survey.id);

    expect(strongest).toMatchObject({
      transmitterId: 'neighbour',
      bestRssi: -30,
      meanRssi: -35,
      strongestAt: START_TIME_MS + 2000,
    });
  });
});
