// What point measurements show on a plan.
import { createCellularReading } from '../../../../test/factories';
import {
  createFloorPlan,
  createPlanMeasurements,
  createScan,
} from '../../../../test/indoor';
import {
  createLevelHeatmap,
  listPlanPoints,
  listPlanSamples,
} from '../planPoints';
import {
  classifyByTransmitter,
  createCategoryHeatmap,
  listTransmitters,
} from '../strongestTransmitters';
import { listBandLabelsAt } from './planProbes';

const OFFICE_NETWORK = { kind: 'network', name: 'Office' };
const SCANS = createPlanMeasurements([
  [2, 5, createScan({ 'Office/0a:01': -45, 'Office/0a:02': -70 })],
  [8, 5, createScan({ 'Office/0a:02': -55, 'Guest/0b:01': -40 })],
  [14, 5, createScan({ 'Guest/0b:01': -50 })],
]);

function listValues(pointMeasurements, metric, followedSource = null) {
  const points = listPlanPoints(pointMeasurements, metric, followedSource);
  return listPlanSamples(points, metric).map(({ value }) => value);
}

function createCellularPoints(value, cellDetail) {
  const reading = createCellularReading();
  return createPlanMeasurements([
    [
      1,
      1,
      {
        ...reading,
        value,
        cellDetail: { ...reading.cellDetail, ...cellDetail },
      },
    ],
  ]);
}

test('a followed network takes its strongest access point at each spot', () => {
  expect(listValues(SCANS, 'wifi', OFFICE_NETWORK)).toEqual([-45, -55, -120]);
});

test('a spot where the followed network is not heard is a dead area', async () => {
  const points = listPlanPoints(SCANS, 'wifi', OFFICE_NETWORK);

  const heatmap = await createLevelHeatmap(createFloorPlan(), points, 'wifi');

  expect(listBandLabelsAt(heatmap, 14, 5)).toEqual(['Very poor']);
});

test('a transmitter above the valid range enters at its top', () => {
  const scan = {
    ...createScan({ 'Office/0a:01': null }),
    readingStatus: 'outOfRange',
  };

  expect(listValues(createPlanMeasurements([[1, 1, scan]]), 'wifi')).toEqual([
    -25,
  ]);
});

test('a cellular spot gives the chosen metric', () => {
  expect(listValues(createCellularPoints(-95, { sinr: 7 }), 'sinr')).toEqual([
    7,
  ]);
});

test('no service enters at the bottom of the chosen metric', () => {
  const points = createCellularPoints(null, {
    networkType: 'none',
    rsrq: null,
  });

  expect(listValues(points, 'rsrq')).toEqual([-20]);
});

test('a 3G spot on an LTE metric is marked as such', () => {
  const points = createCellularPoints(-80, { networkType: '3G', rsrp: null });

  expect(listPlanPoints(points, 'rsrp', null)[0].valueClass.label).toMatch(
    '2G/3G'
  );
});

test('a 3G spot is not coloured with the LTE level of its neighbour', async () => {
  const [lte] = createCellularPoints(-70, { rsrp: -70 });
  const [legacy] = createCellularPoints(-80, { networkType: '3G', rsrp: null });
  const points = listPlanPoints(
    [lte, { ...legacy, planPosition: { xM: 2.5, yM: 1 } }],
    'rsrp',
    null
  );

  const heatmap = await createLevelHeatmap(createFloorPlan(), points, 'rsrp');

  expect([1, 2.5].map(xM => listBandLabelsAt(heatmap, xM, 1))).toEqual([
    ['Excellent'],
    [],
  ]);
});

test('indoor light has a class limit at each lighting target', () => {
  const rows = [450, 520, 800].map(lux => [1, 1, lux]);

  const points = listPlanPoints(createPlanMeasurements(rows), 'light', null);

  expect(new Set(points.map(point => point.valueClass.color)).size).toBe(3);
});

test('each access point of the followed network gets the area where it is strongest', async () => {
  const points = classifyByTransmitter(
    listPlanPoints(SCANS, 'wifi', OFFICE_NETWORK),
    OFFICE_NETWORK
  );

  const heatmap = await createCategoryHeatmap(createFloorPlan(), points);

  expect([4, 6, 13].flatMap(xM => listBandLabelsAt(heatmap, xM, 5))).toEqual([
    'Office …0a:01',
    'Office …0a:02',
    'Out of range',
  ]);
});

test('each transmitter is offered once, at its strongest', () => {
  const transmitters = listTransmitters(
    SCANS.map(({ measurement }) => measurement)
  );

  expect(transmitters.map(({ rssi }) => rssi)).toEqual([-40, -45, -55]);
});
