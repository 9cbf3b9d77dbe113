import {
  formatGNetTrackLog,
  importLog,
  importLogs,
  START_TIME_MS,
} from './logFixtures';

const NO_SERVICE = {
  Operatorname: 'NO_COVERAGE',
  Operator: '',
  Node: '',
  CellID: -1,
  NetworkTech: '--',
  Level: -200,
};
const SKYLARK = { Operatorname: 'Skylark', Operator: '00102' };

function importRows(...rows) {
  return importLog(formatGNetTrackLog(rows));
}

async function importRow(row) {
  return (await importRows(row)).readings[0];
}

test.each([
  ['tabs', '\t'],
  ['commas', ','],
])('reads a 4G row separated by %s', async (_name, delimiter) => {
  const { readings } = await importLog(formatGNetTrackLog([{}], delimiter));

  expect(readings).toMatchObject([
    {
      lat: 52.3701,
      lon: 4.8952,
      value: -95,
      readingStatus: 'fresh',
      cellDetail: {
        carrier: 'Northlink',
        mcc: '001',
        mnc: '01',
        networkType: 'LTE',
        tac: 410,
        pci: 88,
        arfcn: 1300,
        rsrp: -95,
        rsrq: -11,
        sinr: 12,
        rssi: -67,
      },
    },
  ]);
});

describe('time', () => {
  test('is read in the phone’s zone, with a note', async () => {
    const { readings, notes } = await importRows({
      Timestamp: '2026.07.18_22.11.36',
    });

    expect(readings[0].t).toBe(new Date(2026, 6, 18, 22, 11, 36).getTime());
    expect(notes).toContainEqual(
      expect.stringMatching(/local time \(UTC[+-]\d\d:\d\d\)/)
    );
  });

  test('keeps an offset that was added to it', async () => {
    expect(
      (await importRow({ Timestamp: '2026-06-15 15:30:00+05:30' })).t
    ).toBe(START_TIME_MS);
  });

  test('keeps the first row of each second, and counts the others in a note', async () => {
    const result = await importRows(
      { Level: -90 },
      { second: 0, Level: -100 },
      { Level: -91 }
    );

    expect(result.readings.map(({ value }) => value)).toEqual([-90, -91]);
    expect(result.skippedRowCount).toBe(0);
    expect(result.notes).toContainEqual(
      expect.stringContaining('leaves out 1 row')
    );
  });
});

describe('position', () => {
  test('has an assumed accuracy, which the survey keeps as a note', async () => {
    const { readings, surveys } = await importRows({}, { Accuracy: 4 });

    expect(readings.map(({ accuracyM }) => accuracyM)).toEqual([10, 4]);
    expect(surveys[0].importNotes).toContain(
      'The log gives no GPS accuracy for 1 reading, so 10 m was assumed.'
    );
  });

  test.each([
    [36, 10],
    [-99, null],
  ])('converts a Speed of %s to %s m/s', async (Speed, expectedMps) => {
    expect((await importRow({ Speed })).speedMps).toBe(expectedMps);
  });

  test.each(['', '-', 0])(
    'of "%s" in every row gives an error that says so',
    async field => {
      await expect(
        importRows({ Latitude: field, Longitude: field })
      ).rejects.toThrow('drive.txt has no GPS positions');
    }
  );
});

describe('values', () => {
  test.each(['-', '--', ''])('are unavailable when "%s"', async field => {
    const { cellDetail } = await importRow({
      Qual: field,
      SNR: field,
      LTERSSI: field,
    });

    expect(cellDetail).toMatchObject({
      rsrp: -95,
      rsrq: null,
      sinr: null,
      rssi: null,
    });
  });

  test.each([
    ['2G', { rsrp: null, rsrq: null, rssi: -95 }],
    ['3G', { rsrp: null, rsrq: null, rssi: null }],
    ['5G', { networkType: 'NR', rsrp: -95, rsrq: -11, rssi: null }],
  ])(
    'have the meaning that they have on %s',
    async (NetworkTech, cellDetail) => {
      expect(await importRow({ NetworkTech })).toMatchObject({
        value: -95,
        cellDetail,
      });
    }
  );

  test.each([
    ['3G', -24, '3G'],
    ['4G', -164, 'LTE'],
    ['4G', -200, 'LTE'],
    ['4G', -340, 'LTE'],
  ])(
    'on %s at %s give a sample without a value',
    async (NetworkTech, Level, networkType) => {
      expect(await importRow({ NetworkTech, Level })).toMatchObject({
        readingStatus: 'outOfRange',
        value: null,
        cellDetail: { networkType, rsrp: null },
      });
    }
  );

  test('include an SNR of 0 only after the log has had another', async () => {
    const { readings } = await importRows(
      { SNR: '0.0' },
      { SNR: '3.0' },
      { SNR: '0.0' }
    );

    expect(readings.map(({ cellDetail }) => cellDetail.sinr)).toEqual([
      null,
      3,
      0,
    ]);
  });

  test('of a 5G row with a second cell are an LTE anchor and its NR leg', async () => {
    const reading = await importRow({
      NetworkTech: '5G',
      SecondCell_RSRP: -80,
      SecondCell_RSRQ: -7,
      SecondCell_SNR: 21,
    });

    expect(reading).toMatchObject({
      value: -80,
      cellDetail: {
        networkType: 'LTE',
        cellId: '256007',
        pci: 88,
        rsrp: -80,
        rsrq: -7,
        sinr: 21,
        nrRsrp: -95,
        nrRsrq: -11,
        nrSinr: 12,
        nrPci: null,
      },
    });
  });
});

describe('a row without a network type', () => {
  test.each([-200, -201])(
    'at %s is an outage of the last carrier',
    async Level => {
      const { readings } = await importRows(
        {},
        SKYLARK,
        { ...NO_SERVICE, Level },
        {}
      );

      expect(readings[2]).toMatchObject({
        value: null,
        cellDetail: {
          networkType: 'none',
          carrier: 'Skylark',
          mnc: '02',
          rsrq: null,
        },
      });
    }
  );

  test('at the start is an outage of the first carrier', async () => {
    const { readings } = await importRows(NO_SERVICE, SKYLARK);

    expect(readings[0].cellDetail).toMatchObject({
      networkType: 'none',
      carrier: 'Skylark',
    });
  });

  test('is kept in a log that never has service', async () => {
    expect((await importRows(NO_SERVICE, NO_SERVICE)).readingCount).toBe(2);
  });

  test('with a valid level is a cell that is not identified yet', async () => {
    expect(await importRow({ NetworkTech: '--' })).toMatchObject({
      value: -95,
      cellDetail: { networkType: 'unknown', rsrp: null },
    });
  });
});

describe('identity', () => {
  test.each([
    [{ RAWCELLID: 123456 }, '123456'],
    [{}, String(1000 * 256 + 7)],
    [{ NetworkTech: '3G', Node: 2 }, String(2 * 65536 + 7)],
    [{ NetworkTech: '2G' }, '7'],
    [{ NetworkTech: '2G', CellID: 0 }, ''],
    [{ NetworkTech: '5G' }, ''],
    [{ CellID: 2147483647 }, ''],
  ])('of %j has the cell id "%s"', async (row, expectedId) => {
    expect((await importRow(row)).cellDetail.cellId).toBe(expectedId);
  });

  test('keeps the carrier’s name in a row that omits it', async () => {
    const { readings } = await importRows({}, { Operatorname: '' });

    expect(readings[1].cellDetail.carrier).toBe('Northlink');
  });
});

describe('neighbours', () => {
  function createNeighbor(number, networkTech, pci, level) {
    return {
      [`NTech${number}`]: networkTech,
      [`NCell${number}`]: pci,
      [`NARFCN${number}`]: 1300,
      [`NRxLev${number}`]: level,
      [`NQual${number}`]: -14,
    };
  }

  test('are read up to the eighteenth', async () => {
    const { cellDetail } = await importRow({
      ...createNeighbor(1, '3G', 5, -101),
      ...createNeighbor(18, '4G', 6, -99),
    });

    expect(cellDetail.neighborCells).toEqual([
      { networkType: 'LTE', arfcn: 1300, pci: 6, strengthDbm: -99, rsrq: -14 },
      { networkType: '3G', arfcn: 1300, pci: 5, strengthDbm: -101, rsrq: null },
    ]);
  });

  test.each([
    ['the serving cell', createNeighbor(1, '4G', 88, -95)],
    ['a 3G cell at -51', createNeighbor(1, '3G', 5, -51)],
  ])('exclude %s', async (_name, row) => {
    expect((await importRow(row)).cellDetail.neighborCells).toEqual([]);
  });
});

describe('file', () => {
  const [HEADER, FIRST_ROW, SECOND_ROW] = formatGNetTrackLog([{}, {}]).split(
    '\r\n'
  );
  const takeFields = (line, count) =>
    line.split('\t').slice(0, count).join('\t');

  test.each([
    ['a row with more fields', `${SECOND_ROW}\t\textra`],
    ['a row with fewer fields', takeFields(SECOND_ROW, 10)],
    ['a repeated header', `${HEADER}\n${SECOND_ROW}`],
  ])('can have %s', async (_name, lines) => {
    const result = await importLog(`${HEADER}\n${FIRST_ROW}\n${lines}\n`);

    expect(result).toMatchObject({ readingCount: 2, skippedRowCount: 0 });
  });

  test.each([
    ['ends inside its level', takeFields(SECOND_ROW, 10).slice(0, -1)],
    [
      'is misaligned',
      `${SECOND_ROW.replace('\tNorthlink', '\t\tNorthlink')}\n`,
    ],
  ])('skips a row that %s', async (_name, line) => {
    const result = await importLog(`${HEADER}\n${FIRST_ROW}\n${line}`);

    expect(result).toMatchObject({ readingCount: 1, skippedRowCount: 1 });
  });

  test('that joins the logs of two phones gives two surveys', async () => {
    const { surveys } = await importLog(
      formatGNetTrackLog([{}, {}, {}]) + formatGNetTrackLog([SKYLARK, SKYLARK])
    );

    expect(surveys.map(({ readingCount }) => readingCount)).toEqual([3, 2]);
  });

  test.each([
    ['drive_events.txt', formatGNetTrackLog([{ EventType: 'HANDOVER' }])],
    ['drive_datatest.txt', formatGNetTrackLog([{ PINGAVG: 40 }])],
    ['drive_stats.txt', 'Event\tStats\nVoice Calls\t2\n'],
    [
      'renamed.txt',
      'Timestamp\tLongitude\tLatitude\tOperatorname\tNetworkTech\tLevel\tEventType\n',
    ],
  ])('%s beside a log is ignored', async (name, content) => {
    const { surveys, notes } = await importLogs({
      'drive.txt': formatGNetTrackLog([{ PINGAVG: 40 }]),
      [name]: content,
    });

    expect(surveys).toMatchObject([{ name: 'drive' }]);
    expect(notes).toContainEqual(
      expect.stringContaining(`${name} was ignored`)
    );
  });
});
