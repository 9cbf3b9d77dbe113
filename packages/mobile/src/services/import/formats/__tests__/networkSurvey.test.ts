import { range } from 'd3-array';

import {
  createNetworkSurveyFiles,
  formatIsoTime,
  formatNetworkSurveyLog,
  importLog,
  importLogs,
  START_TIME_MS,
} from './logFixtures';

const NEIGHBOR = { servingCell: false, mcc: '', mnc: '', plmn: '' };
const NR_LEG = { ...NEIGHBOR, connectionStatus: 'SECONDARY_SERVING' };
const SKYLARK = { mnc: 2, plmn: '001-02', provider: 'Skylark', pci: 99 };

function importFiles(rowsByTechnology) {
  return importLogs(createNetworkSurveyFiles(rowsByTechnology));
}

async function importRow(row, technology = 'lte') {
  return (await importFiles({ [technology]: [row] })).readings[0];
}

describe('a cellular row', () => {
  test.each([
    [
      'lte',
      -95,
      {
        networkType: 'LTE',
        cellId: '256007',
        tac: 410,
        arfcn: 1300,
        pci: 88,
        rsrq: -11,
        sinr: 12,
        rssi: -67,
      },
    ],
    [
      'nr',
      -88,
      {
        networkType: 'NR',
        cellId: '60000000001',
        arfcn: 632000,
        rsrp: -88,
        rsrq: -10,
        sinr: 20,
      },
    ],
    [
      'umts',
      -85,
      { networkType: '3G', cellId: '140000', tac: 30, pci: 145, rsrp: null },
    ],
    [
      'gsm',
      -75,
      { networkType: '2G', cellId: '4321', arfcn: 60, pci: 33, rssi: -75 },
    ],
  ])('of the %s file is read', async (technology, value, cellDetail) => {
    expect(await importRow({}, technology)).toMatchObject({
      value,
      accuracyM: 6,
      speedMps: 2,
      cellDetail: { carrier: 'Northlink', ...cellDetail },
    });
  });

  test('has its time at the stated offset, with nothing assumed', async () => {
    const { readings, notes } = await importFiles({
      lte: [{ deviceTime: '2026-06-15T06:00:00.250-04:00' }],
    });

    expect(readings[0].t).toBe(START_TIME_MS + 250);
    expect(notes).toEqual([]);
  });

  test('can have decimal commas in its position and points in its signal', async () => {
    const reading = await importRow({
      latitude: '38,889484',
      longitude: '-77,035278',
      accuracy: '4,5',
      rsrp: '-95.5',
    });

    expect(reading).toMatchObject({
      lat: 38.889484,
      lon: -77.035278,
      accuracyM: 4.5,
      value: -95.5,
    });
  });

  test.each([
    [{ mcc: 405, mnc: 25, plmn: '405-025' }, '025'],
    [{ mcc: 262, mnc: 1, plmn: '' }, '01'],
    [{ mcc: 334, mnc: 20, plmn: '' }, '020'],
  ])('with %j has the MNC %s', async (row, expectedMnc) => {
    expect((await importRow(row)).cellDetail.mnc).toBe(expectedMnc);
  });

  test.each([
    [
      { latitude: '0.000000', longitude: '0.000000' },
      'The position is missing',
    ],
    [{ locationAge: 61_000, speed: 0 }, 'The GPS position is too old'],
    [{ locationAge: 15_000, speed: 20 }, 'The GPS position is too old'],
  ])('with %j is skipped with its neighbour', async (row, reason) => {
    const { skippedRowGroups } = await importFiles({
      lte: [row, NEIGHBOR, { groupNumber: 2 }],
    });

    expect(skippedRowGroups).toMatchObject([
      { reason, firstLineNumbers: [4, 5] },
    ]);
  });

  test('keeps a fix of 30 s at which the phone stood still', async () => {
    expect(await importRow({ locationAge: 30_000, speed: 0 })).toMatchObject({
      lat: 52.3701,
    });
  });
});

describe('a group', () => {
  test('is one reading, with its NR leg and neighbours from other files', async () => {
    const { readings } = await importFiles({
      nr: [NR_LEG],
      lte: [{ ...NEIGHBOR, pci: 7, rsrp: '-101.0' }, {}],
      gsm: [NEIGHBOR],
    });

    expect(readings).toMatchObject([
      {
        value: -95,
        cellDetail: {
          networkType: 'LTE',
          nrRsrp: -88,
          nrPci: 500,
          nrArfcn: 632000,
          neighborCells: [
            { networkType: '2G', strengthDbm: -75 },
            { networkType: 'LTE', pci: 7 },
          ],
        },
      },
    ]);
  });

  test('has an NR leg if both cells are marked as serving', async () => {
    const { readings } = await importFiles({ nr: [{}], lte: [{}] });

    expect(readings).toMatchObject([
      { cellDetail: { networkType: 'LTE', nrRsrp: -88 } },
    ]);
  });

  test('has no NR leg if the NR cell is only heard', async () => {
    const { readings } = await importFiles({ nr: [NEIGHBOR], lte: [{}] });

    expect(readings[0].cellDetail).toMatchObject({
      nrRsrp: null,
      neighborCells: [{ networkType: 'NR' }],
    });
  });

  test('stays whole in long files of unequal density', async () => {
    const groupNumbers = range(1, 1201);
    const { readings } = await importFiles({
      lte: groupNumbers.flatMap(groupNumber => [
        { groupNumber },
        ...range(3).map(pci => ({ ...NEIGHBOR, groupNumber, pci })),
      ]),
      nr: [1, 600, 1200].map(groupNumber => ({ ...NR_LEG, groupNumber })),
    });

    const nsaReadings = readings.filter(
      ({ cellDetail }) => cellDetail.nrRsrp !== null
    );
    expect(nsaReadings.map(({ t }) => (t - START_TIME_MS) / 1000)).toEqual([
      1, 600, 1200,
    ]);
  });

  test('without its serving cell’s file gives an error that says so', async () => {
    await expect(importFiles({ nr: [NR_LEG] })).rejects.toThrow(
      'is in a file that was not chosen'
    );
  });
});

describe('SIMs', () => {
  async function listSims(lteRows) {
    const { readings } = await importFiles({ lte: lteRows });
    return readings.map(({ cellDetail }) => [
      cellDetail.simSlot,
      cellDetail.mnc,
      cellDetail.neighborCells.length,
    ]);
  }

  test('are numbered from 1, whatever their subscription ids', async () => {
    const sims = await listSims([
      { slot: 3 },
      { ...SKYLARK, slot: 8, groupNumber: 2 },
      { slot: 3, groupNumber: 3 },
    ]);

    expect(sims).toEqual([
      [1, '01', 0],
      [2, '02', 0],
      [1, '01', 0],
    ]);
  });

  test('that both list both serving cells get one each', async () => {
    const secondGroup = { slot: 8, groupNumber: 2 };

    const sims = await listSims([
      {},
      SKYLARK,
      secondGroup,
      { ...SKYLARK, ...secondGroup },
    ]);

    expect(sims).toEqual([
      [1, '01', 0],
      [2, '02', 0],
    ]);
  });
});

describe('a mission', () => {
  test('is one survey across its cellular files', async () => {
    const { surveys } = await importFiles({
      lte: [{}],
      umts: [{ groupNumber: 2 }],
    });

    expect(surveys).toMatchObject([
      { name: 'Network Survey 20260615-120000', readingCount: 2 },
    ]);
  });

  test('shares no group with another phone’s files', async () => {
    const { surveys } = await importFiles({
      lte: [{}],
      nr: [{ missionId: 'NS other' }],
    });

    expect(surveys).toMatchObject([{ readingCount: 1 }, { readingCount: 1 }]);
  });

  test('is a survey apart from the next one in its file', async () => {
    const { surveys } = await importFiles({
      lte: [{}, { missionId: 'NS next', groupNumber: 2 }],
    });

    expect(surveys).toHaveLength(2);
  });
});

describe('scans', () => {
  test('are the WiFi rows of one second', async () => {
    const { readings } = await importFiles({
      wifi: [
        {},
        {
          deviceTime: formatIsoTime(1.004),
          bssid: '02:00:00:00:00:02',
          ssid: '',
          signalStrength: '-50.0',
        },
        { deviceTime: formatIsoTime(9) },
      ],
    });

    expect(readings).toMatchObject([
      {
        type: 'wifi',
        value: -50,
        radioDetails: [
          { name: null },
          { name: 'Office', rssi: -60, frequencyMHz: 5180 },
        ],
      },
      { value: -60 },
    ]);
  });

  test('are read from the Bluetooth file', async () => {
    expect(await importRow({}, 'bluetooth')).toMatchObject({
      type: 'ble',
      radioDetails: [
        { transmitterId: '02:00:00:00:00:AA', name: 'Beacon', rssi: -70 },
      ],
    });
  });

  test('are not read from the file of probe requests', async () => {
    const content = formatNetworkSurveyLog('wifi', [{}]).replace(
      'encryptionType',
      'standard'
    );

    await expect(importLog(content)).rejects.toThrow(
      'does not have the header row'
    );
  });
});
