import { createRoute, storeMeasuredSurvey } from '../../../../test/evaluation';
import {
  createCellularReading,
  createNoServiceReading,
} from '../../../../test/factories';
import {
  createFloorPlan,
  createPlanMeasurements,
} from '../../../../test/indoor';
import {
  createReportServices,
  ESCAPED_HOSTILE_TEXT,
  getSharedReport,
  HOSTILE_TEXT,
} from '../../../../test/reports';
import { createTransferOptions } from '../../surveyFile/__tests__/transferFixture';

function createRouteContent(name, value) {
  return {
    name,
    readings: createRoute([[40, () => createCellularReading({ value })]]),
  };
}

function createHallContent(name, levelsLux, overrides = {}) {
  const points = createPlanMeasurements(
    levelsLux.map((lux, index) => [2 + 4 * index, 5, lux])
  );
  return {
    name,
    floorPlan: createFloorPlan(),
    pointMeasurements: points.map(point => ({ ...point, roomName: 'Hall' })),
    ...overrides,
  };
}

async function shareComparison(...contents) {
  const services = createReportServices();
  const selectors = [];
  for (const content of contents) {
    const { id } = await storeMeasuredSurvey(services.database, content);
    selectors.push({ surveyId: id });
  }
  await services.startServices();
  await services.reportExporter.shareComparisonReport(
    await services.surveyComparer.compareSurveys(selectors),
    createTransferOptions()
  );
  return getSharedReport(services);
}

test('opens with the outcome and the overlap', async () => {
  const { text } = await shareComparison(
    createRouteContent('Before', -110),
    createRouteContent('After', -101)
  );

  expect(text).toMatch(
    /After is better than Before Better in (\d) of \1 squares, worse in none; median \+9 dB\. \1 squares in common/
  );
});

test('lists losses before gains, with the numbers of the map', async () => {
  const readings = createRoute([
    [30, createCellularReading],
    [10, createNoServiceReading],
  ]);

  const { text, badges } = await shareComparison(
    createRouteContent('Before', -110),
    { name: 'After', readings }
  );

  expect(text).toMatch(
    /worse than Before .*? 1 52\S+ N, \S+ E −110 dBm No service Worse .* −110 dBm −95 dBm \+15 dB/
  );
  expect(badges.find(badge => badge.number === 1).y).toBeLessThan(524 / 2);
});

test('three surveys get a map for each one against the first', async () => {
  const { figures } = await shareComparison(
    createRouteContent('May', -110),
    createRouteContent('June', -100),
    createRouteContent('July', -90)
  );

  expect(figures).toEqual([
    expect.stringContaining('June against May'),
    expect.stringContaining('July against May'),
  ]);
});

test('an indoor comparison has the change of each room', async () => {
  const { text } = await shareComparison(
    createHallContent('Before', [300, 400, 500]),
    createHallContent('After', [500, 600, 700])
  );

  expect(text).toMatch(
    /Hall Brighter at 3 of 3 spots, darker at none 400 lx → 600 lx .*?\+50%/
  );
});

test('points out that the calibrations differ', async () => {
  const { text } = await shareComparison(
    createHallContent('Before', [400]),
    createHallContent('After', [600], { lightCalibrationFactor: 1.5 })
  );

  expect(text).toContain('The calibrations differ');
});

test('surveys with nothing in common get no drawing', async () => {
  const { text, figures } = await shareComparison(
    createRouteContent('Here', -100),
    { readings: [createCellularReading({ lat: 10 })] }
  );

  expect(text).toContain('Nothing in common');
  expect(figures).toEqual([]);
});

test('names and notes stay text', async () => {
  const { html, text } = await shareComparison(
    createRouteContent('<script>', -110),
    { ...createRouteContent('<b>', -100), note: HOSTILE_TEXT }
  );

  expect(text).toContain(`Note on &lt;b&gt; ${ESCAPED_HOSTILE_TEXT}`);
  expect(html).not.toContain('<script');
});
