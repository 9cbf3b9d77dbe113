import {
  createModemReport,
  createRawCell,
} from '../../../../../dev/fakes/FakeCellSource';
import { simulateTravel } from '../../../../../test/movement';
import { installFakeTimers, launchSurvey } from '../../../../../test/recording';
import { listHeatCells } from '../../../../../test/storage';

installFakeTimers();

const countHandovers = app =>
  app.getLiveState().chartPoints.filter(point => point.isHandover).length;

it('leaves the heatmap unchanged while the modem repeats its timestamp for 1 km', async () => {
  const app = await launchSurvey();
  app.setServingCell({ uptimeMs: performance.now() + 500 });
  await simulateTravel(app.platform, 2, { speedMps: 20 });
  await simulateTravel(app.platform, 50, { speedMps: 20 });

  const statuses = (await app.listReadings()).map(
    reading => reading.readingStatus
  );
  expect(statuses).toEqual(['fresh', ...Array(25).fill('stale')]);
  expect(await listHeatCells(app.database)).toMatchObject([
    { sum: -95, count: 1 },
  ]);
});

it.each([
  [2, [0.3, 2.3, 4.3, 6.3, 8.3, 10.3]],
  [10, [0.3, 10.3]],
])(
  'counts each report once in a 1 s survey when the modem updates every %d s',
  async (updateIntervalSec, expectedTimesSec) => {
    const app = await launchSurvey('cellular', 1);
    await simulateTravel(app.platform, 12, {
      onStep: stepIndex => {
        const updateSec = stepIndex - (stepIndex % updateIntervalSec);
        app.setServingCell({ uptimeMs: updateSec * 1000 + 300 });
      },
    });

    const { startedAt } = app.getLiveState().survey;
    const freshTimesSec = (await app.listReadings())
      .filter(reading => reading.readingStatus === 'fresh')
      .map(({ t }) => (t - startedAt) / 1000);
    expect(freshTimesSec).toEqual(expectedTimesSec);
  }
);

it('does not count a report again after a pause', async () => {
  const app = await launchSurvey();
  app.setServingCell({ uptimeMs: performance.now() + 500 });
  await simulateTravel(app.platform, 2);
  await app.surveyRecorder.pauseSurvey();
  await app.surveyRecorder.resumeSurvey();
  await simulateTravel(app.platform, 2);

  expect(await app.listReadings()).toMatchObject([
    { readingStatus: 'fresh' },
    { readingStatus: 'stale' },
  ]);
});

it('marks one handover from LTE to 3G while standing still', async () => {
  const app = await launchSurvey();
  await simulateTravel(app.platform, 6, { speedMps: 0 });
  app.setServingCell({ networkType: '3G', dbm: -80 });
  await simulateTravel(app.platform, 6, { speedMps: 0 });

  expect(countHandovers(app)).toBe(1);
});

it('marks no handover when the same cells change order', async () => {
  const app = await launchSurvey();
  const cells = [
    { cellId: '100' },
    { cellId: '200' },
    { networkType: 'NR', cellId: '0', rsrp: -44, rsrq: -3 },
  ];
  app.platform.cellSource.createReport = () =>
    createModemReport({
      cells: cells
        .reverse()
        .map(cell => createRawCell({ ...cell, uptimeMs: performance.now() })),
    });
  await simulateTravel(app.platform, 10);

  expect(app.getLiveState().readingCount).toBe(5);
  expect(countHandovers(app)).toBe(0);
});

it.each(['00', '01', '001'])(
  'stores MNC %s and a 36-bit cell id unchanged',
  async mnc => {
    const app = await launchSurvey();
    const identity = {
      networkType: 'NR',
      mcc: '310',
      mnc,
      cellId: '68719476734',
    };
    app.platform.cellSource.createReport = () =>
      createModemReport({
        networkOperator: { name: 'Northlink', plmn: '310' + mnc },
        cells: [createRawCell(identity)],
      });
    await simulateTravel(app.platform, 2);

    expect(await app.listReadings()).toMatchObject([{ cellDetail: identity }]);
  }
);

describe('a modem error', () => {
  async function launchWithModemError() {
    const app = await launchSurvey();
    jest
      .spyOn(app.platform.cellSource, 'readModemReport')
      .mockRejectedValueOnce(new Error('Timed out.'));
    await simulateTravel(app.platform, 2);
    return app;
  }

  it('is reported', async () => {
    const app = await launchWithModemError();

    expect(app.getLiveState().blockReason).toBe('sensorFailed');
  });

  it('does not stop the survey', async () => {
    const app = await launchWithModemError();
    await simulateTravel(app.platform, 2);

    expect(app.getLiveState()).toMatchObject({
      blockReason: null,
      readingCount: 1,
    });
  });
});
