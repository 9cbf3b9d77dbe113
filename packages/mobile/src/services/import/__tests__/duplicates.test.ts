import { range } from 'd3-array';
import { z } from 'zod';

import {
  createCellularReading,
  createScanReading,
  START_TIME_MS,
} from '../../../../test/factories';
import { listHeatCells } from '../../../../test/storage';
import {
  createCellularRecord,
  createCellularRecords,
  createPhone,
  createWifiRecord,
  formatCsv,
  importReadings,
  SURVEY_ID,
} from '../../surveyFile/__tests__/transferFixture';

let phone;

beforeEach(() => {
  phone = createPhone();
});

async function importReadingIds(records) {
  return (await importReadings(formatCsv(records))).map(reading => reading.id);
}

test('a duplicate survey id gets a new id', async () => {
  await phone.storeSurvey([], { id: SURVEY_ID });

  const { surveys } = await phone.importContent(
    formatCsv(createCellularRecords(2))
  );

  expect(surveys[0].id).not.toBe(SURVEY_ID);
});

test('a duplicate survey id leaves the stored survey unchanged', async () => {
  const stored = await phone.storeSurvey([], { id: SURVEY_ID });

  await phone.importContent(formatCsv(createCellularRecords(2)));

  expect(await phone.archive.findSurvey(SURVEY_ID)).toEqual(stored);
});

test('importing a file twice counts each reading once in the heatmap', async () => {
  const content = formatCsv(createCellularRecords(3));
  await phone.importContent(content);

  const { readingCount } = await phone.importContent(content);

  expect(readingCount).toBe(3);
  expect(await listHeatCells(phone.context.database)).toMatchObject([
    { count: 3 },
  ]);
});

test('a row whose position a spreadsheet has rounded links to the stored reading', async () => {
  const reading = createCellularReading({ lat: 52.370100004321 });
  await phone.storeSurvey([reading]);

  const { surveys } = await phone.importContent(
    formatCsv([createCellularRecord()])
  );

  expect(await phone.listReadings(surveys[0])).toEqual([reading]);
});

test.each([
  { carrier: 'Aurora' },
  { value: -96 },
  { lat: 52.37011 },
  { lon: 4.89521 },
])('rows that differ in %j are two readings', async difference => {
  expect(
    await importReadingIds([
      createCellularRecord(),
      createCellularRecord(difference),
    ])
  ).toHaveLength(2);
});

test('a reading id that is stored with other content gets a new id', async () => {
  const reading = createCellularReading();
  const stored = await phone.storeSurvey([reading]);

  const { surveys } = await phone.importContent(
    formatCsv([createCellularRecord({ reading_id: reading.id, value: -80 })])
  );

  const [imported] = await phone.listReadings(surveys[0]);
  expect(imported.value).toBe(-80);
  expect(imported.id).not.toBe(reading.id);
  expect(await phone.listReadings(stored)).toEqual([reading]);
});

test('rows that share one reading id all get an id of their own', async () => {
  const ids = await importReadingIds(
    createCellularRecords(4, { reading_id: SURVEY_ID })
  );

  expect(new Set(ids).size).toBe(4);
});

test.each([SURVEY_ID, 'walk 1'])(
  'two phones derive the same UUIDs for the readings of survey %s',
  async surveyId => {
    const records = [
      ...createCellularRecords(3, { survey_id: surveyId }),
      createCellularRecord({ survey_id: surveyId, value: -96 }),
    ];

    const ids = await importReadingIds(records);

    expect(z.array(z.guid()).parse(ids)).toHaveLength(4);
    expect(await importReadingIds(records)).toEqual(ids);
  }
);

test('readings of different surveys at the same time get different ids', async () => {
  expect(
    await importReadingIds([createCellularRecord({ survey_id: 'a' })])
  ).not.toEqual(
    await importReadingIds([createCellularRecord({ survey_id: 'b' })])
  );
});

test('scans are reassembled from a file that is sorted by transmitter', async () => {
  const records = range(400).flatMap(scanIndex =>
    range(3).map(index =>
      createWifiRecord({
        t: new Date(START_TIME_MS + scanIndex * 1000).toISOString(),
        ap_id: `02:00:00:00:00:0${index}`,
        rssi: -60 - index,
      })
    )
  );
  const sortedRecords = [...records].sort(
    (first, second) => first.rssi - second.rssi
  );

  const readings = await importReadings(formatCsv(sortedRecords));

  expect(readings.map(scan => scan.radioDetails.length)).toEqual(
    Array(400).fill(3)
  );
  expect(readings).toEqual(await importReadings(formatCsv(records)));
});

test('a stored scan gains the transmitters that only the file has', async () => {
  await phone.storeSurvey([createScanReading()]);

  const { surveys } = await phone.importContent(
    formatCsv([
      createWifiRecord(),
      createWifiRecord({ ap_id: '02:00:00:00:00:02', rssi: -70 }),
    ])
  );

  expect(await phone.listReadings(surveys[0])).toMatchObject([
    { radioDetails: [{ rssi: -60 }, { rssi: -70 }] },
  ]);
});
