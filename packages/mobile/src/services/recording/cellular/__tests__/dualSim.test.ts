import { createRawNeighbor } from '../../../../../dev/fakes/FakeCellSource';
import { createNoServiceReport } from '../../../../../dev/simulation/town/cellular';
import {
  createServiceReport,
  NORTHLINK,
  setModemReports,
  SKYLARK,
} from '../../../../../test/modem';
import {
  simulateTravel,
  simulateWatchedTravel,
} from '../../../../../test/movement';
import {
  advanceUntilSettled,
  installFakeTimers,
  LAUNCH_TIME_MS,
  launchLogging,
  launchSurvey,
} from '../../../../../test/recording';
import { SurveyReader } from '../../../analysis/SurveyReader';
import { createPhone } from '../../../surveyFile/__tests__/transferFixture';

installFakeTimers();

const HOUR_MS = 3_600_000;
const FIRST_SIM = createServiceReport(NORTHLINK, [{ rsrp: -95 }]);
const SECOND_SIM = createServiceReport(SKYLARK, [{ rsrp: -71 }]);
const SECOND_SIM_OUTAGE = createNoServiceReport(SKYLARK);

const listSlots = readings =>
  readings.map(reading => reading.cellDetail.simSlot);

async function recordSample(app, ...reports) {
  setModemReports(app.platform, ...reports);
  await simulateTravel(app.platform, 2);
}

it('saves a reading for each SIM', async () => {
  const app = await launchSurvey();
  await recordSample(app, FIRST_SIM, SECOND_SIM);

  expect(await app.listReadings()).toMatchObject([
    {
      value: -95,
      readingStatus: 'fresh',
      cellDetail: { simSlot: 1, mnc: '01' },
    },
    {
      value: -71,
      readingStatus: 'fresh',
      cellDetail: { simSlot: 2, mnc: '02' },
    },
  ]);
});

it('saves only the data SIM if the setting says so', async () => {
  const app = await launchSurvey();
  app.settingsStore.setState({ isDataSimOnly: true });
  await recordSample(app, FIRST_SIM, SECOND_SIM);

  expect(listSlots(await app.listReadings())).toEqual([1]);
});

it('keeps recording one SIM while the other fails', async () => {
  const app = await launchSurvey();
  jest
    .spyOn(app.platform.cellSource, 'readModemReport')
    .mockRejectedValueOnce(new Error('Timed out.'));
  await recordSample(app, FIRST_SIM, SECOND_SIM);

  expect(listSlots(await app.listReadings())).toEqual([2]);
});

describe('a second SIM without service', () => {
  it.each([
    [23, [1, 2]],
    [24, [1]],
  ])(
    '%d h after it last registered gives readings on slots %j',
    async (hourCount, expected) => {
      const firstApp = await launchSurvey();
      await recordSample(firstApp, FIRST_SIM, SECOND_SIM);
      jest.setSystemTime(Date.now() + hourCount * HOUR_MS);
      const app = await firstApp.relaunchProcess();
      await app.surveyRecorder.startSurvey('cellular', 2);
      await recordSample(
        app,
        createNoServiceReport(NORTHLINK),
        SECOND_SIM_OUTAGE
      );

      expect(listSlots(await app.listReadings())).toEqual(expected);
    }
  );

  it('is left out until it first registers', async () => {
    const app = await launchSurvey();
    for (const report of [SECOND_SIM_OUTAGE, SECOND_SIM, SECOND_SIM_OUTAGE]) {
      await recordSample(app, FIRST_SIM, report);
    }

    expect(listSlots(await app.listReadings())).toEqual([1, 1, 2, 1, 2]);
  });
});

describe('a spot', () => {
  async function measurePoints(pointCount) {
    const app = await launchSurvey();
    setModemReports(app.platform, FIRST_SIM, SECOND_SIM);
    for (let index = 0; index < pointCount; index += 1) {
      await Promise.all([
        app.surveyRecorder.measurePoint(),
        simulateTravel(app.platform, 4),
      ]);
    }
    const surveyId = app.getLiveState().survey.id;
    return {
      archive: app.surveyArchive,
      surveyId,
      listPoints: () => app.surveyArchive.listPointMeasurements(surveyId),
    };
  }

  it('is measured on each SIM under one label', async () => {
    const { listPoints } = await measurePoints(2);

    expect(
      (await listPoints()).map(pointMeasurement => [
        pointMeasurement.label,
        pointMeasurement.measurement.value,
      ])
    ).toEqual([
      ['Spot 1', -95],
      ['Spot 1', -71],
      ['Spot 2', -95],
      ['Spot 2', -71],
    ]);
  });

  it('is renamed on both SIMs', async () => {
    const { archive, surveyId, listPoints } = await measurePoints(2);
    const [, pointMeasurement] = await listPoints();

    await archive.savePointMeasurement(surveyId, {
      ...pointMeasurement,
      label: 'Desk',
    });

    expect((await listPoints()).map(({ label }) => label)).toEqual([
      'Desk',
      'Desk',
      'Spot 2',
      'Spot 2',
    ]);
  });

  it('is deleted on both SIMs', async () => {
    const { archive, surveyId, listPoints } = await measurePoints(2);
    const [pointMeasurement] = await listPoints();

    await archive.deletePointMeasurement(surveyId, pointMeasurement.id);

    expect((await listPoints()).map(({ label }) => label)).toEqual([
      'Spot 2',
      'Spot 2',
    ]);
  });
});

it('background logging saves both SIMs at each interval', async () => {
  const app = await launchLogging();
  setModemReports(app.platform, FIRST_SIM, SECOND_SIM);
  await simulateWatchedTravel(app.platform, 65, { speedMps: 10 });

  const [survey] = await app.surveyArchive.listSurveys();
  expect(listSlots(await app.listReadings(survey.id)).join('')).toMatch(
    /^(12){2,}$/
  );
});

describe('a drive with handovers and neighbours', () => {
  /** For each SIM, the cell id and RSRP of consecutive samples. */
  const DRIVES = [
    [
      NORTHLINK,
      [
        ['1', -80],
        ['1', -90],
        ['2', -100],
        ['2', -95],
      ],
    ],
    [
      SKYLARK,
      [
        ['7', -110],
        ['8', -70],
        ['7', -75],
        ['9', -143],
      ],
    ],
  ];

  async function recordDrive(drives) {
    jest.useFakeTimers({ now: LAUNCH_TIME_MS });
    const app = await launchSurvey();
    for (let index = 0; index < 4; index += 1) {
      const reports = drives.map(([operator, samples]) => {
        const [cellId, rsrp] = samples[index];
        return createServiceReport(operator, [
          { cellId, rsrp },
          createRawNeighbor({ pci: index, rsrp: -100.5 }),
        ]);
      });
      await recordSample(app, ...reports);
    }
    return app;
  }

  async function saveSurvey(app) {
    return app.surveyArchive.findSurvey(
      await app.surveyRecorder.stopAndSaveSurvey()
    );
  }

  function getLiveFigures(app, simSlot) {
    app.surveyRecorder.selectSim(simSlot);
    const { statistics, readingCount, distanceM, chartPoints } =
      app.getLiveState();
    return {
      statistics,
      readingCount,
      distanceM,
      handovers: chartPoints.map(point => point.isHandover),
    };
  }

  async function loadSavedFigures(app, simSlot) {
    const survey = await saveSurvey(app);
    const { distribution, readingCount, distanceM, servingCells, handovers } =
      await advanceUntilSettled(
        new SurveyReader(app.database).loadAnalysis(survey, null, simSlot)
      );
    return { distribution, readingCount, distanceM, servingCells, handovers };
  }

  describe.each([
    ['live', getLiveFigures],
    ['saved', loadSavedFigures],
  ])('%s', (_, getFigures) => {
    it.each([1, 2])(
      'SIM %d has the figures of a one-SIM survey',
      async simSlot => {
        const expected = await getFigures(
          await recordDrive([DRIVES[simSlot - 1]]),
          1
        );

        expect(await getFigures(await recordDrive(DRIVES), simSlot)).toEqual({
          ...expected,
          readingCount: 4,
        });
      }
    );
  });

  it.each(['csv', 'zip'])('survives a %s round trip', async format => {
    const app = await recordDrive(DRIVES);
    const readings = await app.listReadings();
    jest.useRealTimers();
    const [source, target] = [createPhone(), createPhone()];
    const survey = await source.storeSurvey(readings);

    await target.importContent(await source.exportContent([survey], format));

    expect(
      readings.map(reading => reading.cellDetail.neighborCells.length)
    ).toEqual(Array(8).fill(1));
    expect(await target.listReadings(survey)).toEqual(readings);
  });
});
