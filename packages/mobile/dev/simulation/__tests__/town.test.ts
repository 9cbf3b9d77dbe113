import { max, pairs, range } from 'd3-array';

import { getDistanceM } from '../../../src/helpers/geometry';
import { getIlluminanceLux, UNLIT_SEGMENT } from '../town/ambient';
import { CARRIERS, getModemReport } from '../town/cellular';
import { getRoutePoint, ROUTE_LENGTH_M } from '../town/route';
import { SPIKE_SEGMENT } from '../TownFeed';
import { startSimulatedSurvey } from './simulatedApp';

const DISTANCES_M = range(0, ROUTE_LENGTH_M, 10);

test('the route passes through 5G NSA, LTE, 3G and a dead zone', () => {
  const networkTypes = DISTANCES_M.map(distanceM => {
    const report = getModemReport(getRoutePoint(distanceM), CARRIERS[0]);
    return report.nrSignal ? 'NSA' : (report.cells[0]?.networkType ?? 'none');
  });

  expect(new Set(networkTypes)).toEqual(new Set(['NSA', 'LTE', '3G', 'none']));
});

test('the reseller’s SIM is recorded under its host, beside a second SIM', async () => {
  const app = await startSimulatedSurvey('cellular', {
    carrierIndex: 3,
    secondCarrierIndex: 1,
  });

  await app.clock.advanceTime(2000);

  expect((await app.listSavedReadings()).slice(0, 2)).toMatchObject([
    { cellDetail: { simSlot: 1, carrier: 'Northlink', mnc: '01' } },
    { cellDetail: { simSlot: 2, carrier: 'Skylark', mnc: '02' } },
  ]);
});

test.each([
  [[], false],
  [['lateHandover'], true],
])(
  'with the faults %j, a neighbour is 6 dB stronger: %s',
  async (faults, expected) => {
    const app = await startSimulatedSurvey('cellular', { faults });

    await app.clock.advanceTime(45_000);

    const maxLeadDb = max(
      await app.listSavedReadings(),
      ({ value, cellDetail }) => cellDetail.neighborCells[0].strengthDbm - value
    );
    expect(maxLeadDb >= 6).toBe(expected);
  }
);

test('after dark, only the unlit segment is below 1 lx', () => {
  const darkDistancesM = DISTANCES_M.filter(
    distanceM => getIlluminanceLux(getRoutePoint(distanceM), 'afterDark') < 1
  );

  expect(darkDistancesM[0]).toBeGreaterThan(UNLIT_SEGMENT.startM);
  expect(darkDistancesM.at(-1)).toBeLessThan(UNLIT_SEGMENT.endM);
});

test.each([
  ['noGpsFix', 'cellular', 'waitingForFix'],
  ['poorAccuracy', 'cellular', 'fixInaccurate'],
  ['locationOff', 'cellular', 'locationOff'],
  ['airplaneMode', 'cellular', 'airplaneMode'],
  ['radiosOff', 'wifi', 'wifiOff'],
  ['radiosOff', 'ble', 'bluetoothOff'],
  ['screenOff', 'ble', 'scanSuspended'],
  ['mutedMicrophone', 'sound', 'microphoneSilent'],
])('%s blocks a %s survey with %s', async (fault, signalType, blockReason) => {
  const app = await startSimulatedSurvey(signalType);

  app.simulationStore.setState({ faults: [fault] });
  await app.clock.advanceTime(3000);

  expect(app.liveSurveyStore.getState().blockReason).toBe(blockReason);
});

test.each([
  ['frozenModem', 'cellular', 'stale'],
  ['screenOff', 'light', 'stale'],
  ['coveredSensor', 'light', 'occluded'],
])('%s makes %s readings %s', async (fault, signalType, readingStatus) => {
  const app = await startSimulatedSurvey(signalType);
  await app.clock.advanceTime(1000);

  app.simulationStore.setState({ faults: [fault] });
  await app.clock.advanceTime(3000);

  expect((await app.listSavedReadings()).at(-1)).toMatchObject({
    readingStatus,
  });
});

test('a drive past the GPS spike saves every sample on the route', async () => {
  const app = await startSimulatedSurvey('cellular');

  await app.clock.advanceTime(60_000);

  const readings = await app.listSavedReadings();
  expect(app.liveSurveyStore.getState().distanceM).toBeGreaterThan(
    SPIKE_SEGMENT.endM
  );
  expect(readings).toHaveLength(60);
  expect(max(pairs(readings, getDistanceM))).toBeLessThan(30);
});

test('gpsSpikes blocks a survey with fixUnconfirmed', async () => {
  const app = await startSimulatedSurvey('cellular');
  await app.clock.advanceTime(1000);

  app.simulationStore.setState({ faults: ['gpsSpikes'] });
  await app.clock.advanceTime(8000);

  expect(app.liveSurveyStore.getState().blockReason).toBe('fixUnconfirmed');
});
