import { MAX_CARRIER_LENGTH, surveyNameSchema } from '@wavetrail/shared';

import {
  createCellularRecord,
  createCellularRecords,
  createPhone,
  createWifiRecord,
  formatCsv,
  importReadings,
} from '../../surveyFile/__tests__/transferFixture';

async function importCellDetail(overrides) {
  const [reading] = await importReadings(
    formatCsv([createCellularRecord(overrides)])
  );
  return reading.cellDetail;
}

test.each([
  [{ survey_id: '' }, 'survey ID is missing'],
  [{ t: '2026-02-30T10:00:00Z' }, 'not a date and time'],
  [{ t: '6/15/2026 10:00' }, 'with seconds'],
  [{ lat: 91 }, 'latitude or longitude'],
  [{ lat: 0, lon: 0 }, 'position is missing'],
  [{ lon: '' }, 'latitude or longitude'],
  [{ accuracy_m: 50.1 }, 'worse than 50 m'],
  [{ accuracy_m: '' }, 'accuracy is missing'],
  [{ type: 'radar' }, 'cellular, wifi, ble, sound or light'],
  [{ value: '0x10' }, 'not a number'],
  [{ value: '' }, 'value is missing'],
  [{ value: -43 }, 'outside the valid range'],
  [{ value: -121, network_type: '3G' }, 'outside the valid range'],
  [{ network_type: 'none' }, 'had no service'],
  [{ network_type: 'WiMAX' }, 'network type'],
  [{ type: 'light', value: 50, unit: 'fc' }, 'unit column is not lux'],
  [{ reading_status: 'occluded' }, 'fresh, stale or outOfRange'],
  [{ reading_status: 'outOfRange' }, 'although it was out of range'],
  [{ reading_status: 'outOfRange', value: -143 }, 'outside the valid range'],
  [createWifiRecord({ rssi: '' }), 'RSSI'],
  [createWifiRecord({ rssi: -22 }), 'RSSI'],
  [createWifiRecord({ rssi: 127 }), 'RSSI'],
])('skips a row with %j', async (overrides, expectedReason) => {
  const result = await createPhone().importContent(
    formatCsv([createCellularRecord(), createCellularRecord(overrides)])
  );

  expect(result).toMatchObject({
    readingCount: 1,
    skippedRowCount: 1,
    skippedRowGroups: [
      {
        reason: expect.stringContaining(expectedReason),
        firstLineNumbers: [3],
        fileName: 'drive.csv',
      },
    ],
  });
});

test('keeps a 3G row without a value', async () => {
  const record = createCellularRecord({
    network_type: '3G',
    value: '',
    rsrp: '',
  });

  expect(await importReadings(formatCsv([record]))).toMatchObject([
    { value: null, cellDetail: { networkType: '3G' } },
  ]);
});

test('groups skipped rows by reason, largest first', async () => {
  const records = [
    createCellularRecord(),
    createCellularRecord({ lat: 91 }),
    ...createCellularRecords(2, { value: 0 }),
  ];

  const result = await createPhone().importContent(formatCsv(records));

  expect(result.skippedRowGroups.map(group => group.rowCount)).toEqual([2, 1]);
});

test('lists the first five line numbers of a reason', async () => {
  const records = [
    createCellularRecord(),
    ...createCellularRecords(7, { value: 0 }),
  ];

  const result = await createPhone().importContent(formatCsv(records));

  expect(result.skippedRowGroups[0].firstLineNumbers).toEqual([3, 4, 5, 6, 7]);
});

test('line numbers count a title, empty lines and line breaks in a name', async () => {
  const records = [
    createWifiRecord({ ap_name: 'two\nlines' }),
    ...createCellularRecords(600),
    createCellularRecord({ lat: 91 }),
  ];

  const result = await createPhone().importContent(
    `Title\n\n${formatCsv(records)}`
  );

  expect(result.skippedRowGroups[0].firstLineNumbers).toEqual([606]);
});

test.each([
  ['is cut off in its cell id', csv => csv.slice(0, csv.lastIndexOf('321'))],
  ['has an extra field', csv => `${csv.trimEnd()},extra\n`],
])('skips a last row that %s', async (_, damage) => {
  const result = await createPhone().importContent(
    damage(formatCsv(createCellularRecords(2)))
  );

  expect(result).toMatchObject({ readingCount: 1, skippedRowCount: 1 });
});

test('an out-of-range field other than the value becomes null', async () => {
  expect(await importCellDetail({ rsrq: -2, sinr: 2147483647 })).toMatchObject({
    rsrp: -95,
    rsrq: null,
    sinr: null,
  });
});

test.each([
  ['6.87E+10', ''],
  ['6,87195E+10', ''],
  ['6.8719476734E+10', '68719476734'],
  ['68719476734.0', '68719476734'],
  ['68,719,476,734', '68719476734'],
  ['2.744.000', '2744000'],
])('reads the cell id %s as %j', async (field, expected) => {
  expect((await importCellDetail({ cell_id: field })).cellId).toBe(expected);
});

test('leaves out a neighbour that is malformed or out of range', async () => {
  const { neighborCells } = await importCellDetail({
    neighbor_cells: 'LTE/1300/7/-164/ WiMAX/1/2/-90/ lte/6300//-101/-14',
  });

  expect(neighborCells).toEqual([
    {
      networkType: 'LTE',
      arfcn: 6300,
      pci: null,
      strengthDbm: -101,
      rsrq: -14,
    },
  ]);
});

test('a one-digit MNC without a plmn is unknown', async () => {
  expect(await importCellDetail({ mcc: 1, mnc: 1 })).toMatchObject({
    mcc: '001',
    mnc: '',
  });
});

test('an edited MNC overrides the plmn', async () => {
  expect(
    (await importCellDetail({ mcc: 234, mnc: 15, plmn: '234_10' })).mnc
  ).toBe('15');
});

test('shortens a carrier to what can be uploaded', async () => {
  expect(
    (await importCellDetail({ carrier: 'x'.repeat(300) })).carrier
  ).toHaveLength(MAX_CARRIER_LENGTH);
});

test.each(['two\nlines\0', `x${'📶'.repeat(100)}`, '\0'])(
  'makes the survey name %j valid for upload',
  async name => {
    const { surveys } = await createPhone().importContent(
      formatCsv([createCellularRecord({ survey_name: name })])
    );

    expect(surveyNameSchema.parse(surveys[0].name)).toBe(surveys[0].name);
  }
);
