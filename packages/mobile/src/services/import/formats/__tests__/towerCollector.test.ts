import {
  formatTowerCollectorLog,
  importLog,
  START_TIME_MS,
} from './logFixtures';

function importRows(...rows) {
  return importLog(formatTowerCollectorLog(rows));
}

test('the rows of one time are a serving cell and its neighbours', async () => {
  const { readings } = await importRows(
    { neighboring: true, psc: 7, rsrp: -104 },
    {}
  );

  expect(readings).toMatchObject([
    {
      t: START_TIME_MS,
      value: -95,
      accuracyM: 6,
      speedMps: 2,
      cellDetail: {
        cellId: '256007',
        tac: 410,
        pci: 88,
        rsrq: -11,
        rssi: -67,
        sinr: 12,
        neighborCells: [{ pci: 7, strengthDbm: -104 }],
      },
    },
  ]);
});

test.each([
  [{ net_type: 'GSM', dbm: -71 }, '2G', -71],
  [{ net_type: 'UMTS', dbm: -83 }, '3G', -83],
  [{ net_type: 'TD-SCDMA', rscp: -84 }, '3G', -84],
  [{ net_type: 'CDMA', mcc: '', mnc: 4100, dbm: -85 }, '3G', -85],
  [{ net_type: 'LTE', dbm: -113, rsrp: -133 }, 'LTE', -133],
  [{ net_type: 'NR', ss_rsrp: -87 }, 'NR', -87],
  [{ net_type: 'UNKNOWN', dbm: -88 }, 'unknown', -88],
])('%j is %s at %s dBm', async (row, networkType, value) => {
  expect((await importRows(row)).readings).toMatchObject([
    { value, cellDetail: { networkType } },
  ]);
});

test('dbm never stands in for a missing RSRP', async () => {
  const { readings, notes } = await importRows({ rsrp: '' });

  expect(readings).toMatchObject([
    { value: null, cellDetail: { networkType: 'LTE' } },
  ]);
  expect(notes).toEqual([expect.stringContaining('no RSRP for 1 reading')]);
});

test('the carrier is a network code, whose restored zero is noted', async () => {
  const { readings, notes } = await importRows({ mcc: 262, mnc: 1 });

  expect(readings[0].cellDetail).toMatchObject({
    carrier: '',
    mcc: '262',
    mnc: '01',
  });
  expect(notes).toEqual([expect.stringContaining('as in 262-01')]);
});

test('serving LTE and NR cells of one network are 5G NSA', async () => {
  const { readings } = await importRows({ net_type: 'NR', ss_rsrp: -87 }, {});

  expect(readings).toMatchObject([{ cellDetail: { rsrp: -95, nrRsrp: -87 } }]);
});

test('serving cells of two networks are two SIMs, in any order', async () => {
  const { readings } = await importRows(
    {},
    { mnc: 20 },
    { second: 9, mnc: 20 },
    { second: 9 }
  );

  const sims = readings.map(
    ({ cellDetail }) => `${cellDetail.mnc} in ${cellDetail.simSlot}`
  );
  expect(sims.sort()).toEqual(['10 in 1', '10 in 1', '20 in 2', '20 in 2']);
});

test('roaming to another network keeps the SIM', async () => {
  const { readings } = await importRows({}, { second: 9, mnc: 20 });

  expect(readings.map(({ cellDetail }) => cellDetail.simSlot)).toEqual([1, 1]);
});

test('a measurement of neighbours alone is skipped', async () => {
  expect(await importRows({}, { second: 9, neighboring: true })).toMatchObject({
    readingCount: 1,
    skippedRowCount: 1,
  });
});
