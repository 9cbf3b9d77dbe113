import Papa from 'papaparse';

import { isUsable } from '../../../src/models/reading';
import { REQUIRED_COLUMNS } from '../../../src/services/surveyFile/columns';
import { parseRecording } from '../parseRecording';
import { startSimulatedSurvey } from './simulatedApp';

/** One gap is shorter than the survey's interval, and one is longer. */
const ROW_OFFSETS_MS = [0, 300, 4300];
const VALUES_BY_TYPE = {
  cellular: [-80, -95, -110],
  wifi: [-50, -60, -70],
  ble: [-55, -65, -75],
  sound: [45, 80, 60],
  light: [10, 5000, 300],
};

function listExpectedReadings(type) {
  return VALUES_BY_TYPE[type].map((value, index) => ({
    type,
    value,
    lat: 45 + index / 1000,
    lon: 7,
  }));
}

function createCsv(type, overrides = {}) {
  const rows = listExpectedReadings(type).map((reading, index) => ({
    ...reading,
    t: new Date(Date.UTC(2024, 5, 1) + ROW_OFFSETS_MS[index]).toISOString(),
    accuracy_m: 5,
    network_type: 'LTE',
    rsrp: reading.value,
    rssi: reading.value,
    ap_id: '02:00:00:00:00:01',
    ...overrides,
  }));
  return Papa.unparse(rows, { columns: [...REQUIRED_COLUMNS] });
}

function startReplay(type, overrides = {}) {
  const recording = { name: 'survey.csv', csv: createCsv(type, overrides) };
  return startSimulatedSurvey(type, { recording });
}

describe.each(Object.keys(VALUES_BY_TYPE))('a %s replay', type => {
  test('saves each reading once, at its own position', async () => {
    const app = await startReplay(type);

    await app.clock.advanceTime(20_000);

    const readings = await app.listSavedReadings();
    expect(readings.filter(isUsable)).toMatchObject(listExpectedReadings(type));
  });

  test('loses no reading to a pause', async () => {
    const app = await startReplay(type);

    await app.clock.advanceTime(1600);
    await app.surveyRecorder.pauseSurvey();
    await app.clock.advanceTime(5100);
    await app.surveyRecorder.resumeSurvey();
    await app.clock.advanceTime(20_000);

    const readings = await app.listSavedReadings();
    expect(readings.filter(isUsable)).toMatchObject(listExpectedReadings(type));
  });
});

test('a modem report is stale until the next row is due', async () => {
  const app = await startReplay('cellular');

  await app.clock.advanceTime(20_000);

  const readings = await app.listSavedReadings();
  expect(readings.map(reading => reading.readingStatus)).toEqual([
    'fresh',
    'fresh',
    'stale',
    'stale',
    'stale',
    'fresh',
  ]);
});

test('a row without service counts once', async () => {
  const app = await startReplay('cellular', {
    network_type: 'none',
    value: '',
  });

  await app.clock.advanceTime(20_000);

  const readings = await app.listSavedReadings();
  expect(readings.map(reading => reading.value)).toEqual([null, null, null]);
});

test('the next survey replays from the first row', async () => {
  const app = await startReplay('sound');
  await app.clock.advanceTime(2000);
  await app.surveyRecorder.discardSurvey();

  await app.surveyRecorder.startSurvey('sound', 1);
  await app.clock.advanceTime(20_000);

  expect(await app.listSavedReadings()).toMatchObject(
    listExpectedReadings('sound')
  );
});

test('a malformed row is reported with its number and column', () => {
  expect(() => parseRecording(createCsv('light', { lat: 'north' }))).toThrow(
    'Row 1 has no valid "lat".'
  );
});
