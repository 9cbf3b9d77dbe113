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

it('reports a modem error and carries on', async () => {
  const app = await launchSurvey();
  jest
    .spyOn(app.platform.cellSource, 'readModemReport')
    .mockRejectedValueOnce(new Error('Timed out.'));
  await simulateTravel(app.platform, 2);
  expect(app.getLiveState().blockReason).toBe('sensorFailed');

  await simulateTravel(app.platform, 2);
  expect(app.getLiveState()).toMatchObject({
    blockReason: null,
    readingCount: 1,
  });
});
