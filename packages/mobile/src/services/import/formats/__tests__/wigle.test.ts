import { range } from 'd3-array';

import {
  formatIsoTime,
  formatWigleLog,
  importLog,
  START_TIME_MS,
} from './logFixtures';

function importRows(...rows) {
  return importLog(formatWigleLog(rows));
}

test('rows of one type and time are one scan, also when they are apart', async () => {
  const { readings } = await importRows(
    { RSSI: -70 },
    { FirstSeen: '2026-06-15 10:00:05' },
    { RSSI: -50 }
  );

  expect(readings).toMatchObject([
    {
      t: START_TIME_MS,
      lat: 52.3701,
      accuracyM: 6,
      value: -50,
      radioDetails: [{ rssi: -50 }, { rssi: -70, name: 'Office' }],
    },
    { value: -60 },
  ]);
});

test('WiFi rows and Bluetooth rows give a survey each', async () => {
  const { surveys } = await importRows({}, { Type: 'BLE' }, {}, { Type: 'BT' });

  expect(surveys).toMatchObject([
    { signalType: 'wifi', readingCount: 1 },
    { signalType: 'ble', readingCount: 1 },
  ]);
});

test('cell rows are counted and left out', async () => {
  const cellRows = ['GSM', 'WCDMA', 'LTE', 'NR'].map(Type => ({ Type }));

  expect(await importRows({}, ...cellRows)).toMatchObject({
    readingCount: 1,
    skippedRowGroups: [
      {
        reason: 'WiGLE does not say which cell the phone was using',
        rowCount: 4,
      },
    ],
  });
});

test('a time without zero padding is UTC', async () => {
  const { readings } = await importRows({ FirstSeen: '2026-6-5 9:4:3' });

  expect(readings[0].t).toBe(Date.UTC(2026, 5, 5, 9, 4, 3));
});

test.each([
  [{ Channel: 6 }, 2437],
  [{ Channel: 14 }, 2484],
  [{ Channel: 36 }, 5180],
  [{ Channel: 5, Frequency: 5975 }, 5975],
  [{ Type: 'BLE', Channel: 0, Frequency: 7936 }, null],
])('%j has the frequency %s', async (row, frequencyMHz) => {
  expect((await importRows(row)).readings).toMatchObject([
    { radioDetails: [{ frequencyMHz }] },
  ]);
});

test('the result says that times are UTC and scans can be partial', async () => {
  expect((await importRows({ Frequency: 2437 })).notes).toEqual([
    expect.stringContaining('read as UTC'),
    expect.stringContaining('a scan can lack the strongest'),
  ]);
});

test('a repeated address keeps its strongest row', async () => {
  const { readings } = await importRows(
    { MAC: '02:00:00:00:00:AA', RSSI: -50 },
    { MAC: '02:00:00:00:00:aa' }
  );

  expect(readings[0].radioDetails).toMatchObject([
    { transmitterId: '02:00:00:00:00:aa', rssi: -50 },
  ]);
});

test('a transmitter above the range stays in its scan without a level', async () => {
  const { readings } = await importRows({ RSSI: -22 }, {});

  expect(readings).toMatchObject([
    { value: null, radioDetails: [{ rssi: null }, { rssi: -60 }] },
  ]);
});

test('an unavailable RSSI gives no empty scan', async () => {
  const result = await importRows(
    {},
    { FirstSeen: '2026-06-15 10:00:05', RSSI: 0 }
  );

  expect(result).toMatchObject({ readingCount: 1, skippedRowCount: 1 });
});

test('a name that is not UTF-8 does not reject the log', async () => {
  const { readings } = await importLog(
    Buffer.from(formatWigleLog([{ SSID: 'Café' }]), 'latin1')
  );

  expect(readings[0].radioDetails[0].name).toBe('Caf\ufffd');
});

test('a long log that is sorted by name is rejected, not split into partial scans', async () => {
  const rows = ['A', 'B'].flatMap(SSID =>
    range(4000).map(second => ({ SSID, FirstSeen: formatIsoTime(second) }))
  );

  await expect(importLog(formatWigleLog(rows))).rejects.toThrow(
    'are not in time order'
  );
});
