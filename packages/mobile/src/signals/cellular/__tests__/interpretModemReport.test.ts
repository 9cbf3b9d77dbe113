import {
  createModemReport,
  createRawCell,
  createRawNeighbor,
} from '../../../../dev/fakes/FakeCellSource';
import { interpretModemReport } from '../interpretModemReport';

const NO_IDENTITY = { mcc: null, mnc: null, cellId: null, tac: null };

function interpretCells(cells, reportOverrides = {}, deviceModel = 'Pixel 7') {
  const report = createModemReport({
    cells: cells.map(cell => createRawCell(cell)),
    ...reportOverrides,
  });
  const { cellDetail, ...fields } = interpretModemReport(report, {
    deviceModel,
    lastOperator: null,
    otherSimPlmns: ['00102'],
  });
  return { ...fields, ...cellDetail };
}

describe('vendor corrections', () => {
  it.each([
    [
      'Samsung SM-G935V: RSRP in unsigned tenths',
      { rsrp: 1025 },
      { value: -102.5 },
    ],
    ['Sony E2003: RSRQ in tenths', { rsrq: -115 }, { rsrq: -11.5 }],
    ['any modem that reports RSRP in ASU', { rsrp: 30 }, { value: -110 }],
    [
      'Huawei: NR values without a sign',
      { networkType: 'NR', rsrp: 95, rsrq: 11, sinr: 12 },
      { value: -95, rsrq: -11, sinr: 12 },
    ],
    [
      'Samsung: RSRP copied into RSSI',
      { rsrp: -97, rssi: -97 },
      { rsrp: -97, rssi: null },
    ],
    [
      'Pixel: TAC 16777215 on NR',
      { networkType: 'NR', tac: 16777215 },
      { tac: null, value: -95 },
    ],
    [
      'Pixel: TAC 16777215 on LTE',
      { tac: 16777215 },
      { tac: null, value: -95 },
    ],
    [
      'MediaTek: a placeholder cell id',
      { networkType: 'NR', cellId: '268435455' },
      { cellId: '', value: -95 },
    ],
  ])('corrects %s', (_, cell, expected) => {
    expect(interpretCells([cell])).toMatchObject(expected);
  });

  it.each(['0', '268435455'])(
    'ignores MediaTek’s placeholder NR cell %s',
    cellId => {
      const placeholder = { networkType: 'NR', cellId, rsrp: -44, rsrq: -3 };

      expect(interpretCells([placeholder, { rsrp: -101 }])).toMatchObject({
        networkType: 'LTE',
        value: -101,
        nrRsrp: null,
      });
    }
  );

  it.each([
    ['SM-G991B', null],
    ['Pixel 7', 0],
  ])('reads SINR 0 on the %s as %s', (deviceModel, expectedSinr) => {
    expect(interpretCells([{ sinr: 0 }], {}, deviceModel).sinr).toBe(
      expectedSinr
    );
  });

  it('ignores Samsung’s SINR of 0 in the signal strength too', () => {
    const report = {
      lteSignal: { rsrp: -95, rsrq: -11, sinr: 0 },
      signalUptimeMs: 0,
    };

    expect(interpretCells([{ sinr: 9 }], report, 'SM-G991B').sinr).toBe(9);
  });

  it('reads a Tensor Pixel’s LTE neighbour without a channel as GSM', () => {
    const neighbor = createRawNeighbor({
      pci: 33,
      rsrp: -81,
      arfcn: null,
      rsrq: null,
      rssi: null,
    });

    expect(interpretCells([{}, neighbor]).neighborCells).toMatchObject([
      { networkType: '2G', pci: 33, strengthDbm: -81 },
    ]);
  });

  it('ignores Samsung’s 3G neighbour at −51 dBm', () => {
    const neighbor = createRawNeighbor({ networkType: '3G', dbm: -51 });

    expect(interpretCells([{}, neighbor]).neighborCells).toEqual([]);
  });

  it('keeps the LTE anchor when a Pixel 7 marks the NR leg as primary', () => {
    expect(
      interpretCells([{ networkType: 'NR', rsrp: -105 }, { rsrp: -98 }])
    ).toMatchObject({
      networkType: 'LTE',
      value: -98,
      nrRsrp: -105,
    });
  });
});

describe('ranges', () => {
  it.each([
    [2147483647, null],
    [-1, -1],
  ])('keeps RSRP and reads SINR %d as %s', (sinr, expectedSinr) => {
    expect(interpretCells([{ rsrp: -118, sinr }])).toMatchObject({
      rsrp: -118,
      sinr: expectedSinr,
    });
  });

  it.each([-34, 3])('does not rescue a genuine RSRQ of %d dB', rsrq => {
    expect(interpretCells([{ rsrq }]).rsrq).toBeNull();
  });

  it.each([
    ['2G', -85],
    ['3G', null],
  ])('gives %s a strength but no RSRP', (networkType, expectedRssi) => {
    expect(
      interpretCells([{ networkType, dbm: -85, rssi: null }])
    ).toMatchObject({
      value: -85,
      rsrp: null,
      rssi: expectedRssi,
    });
  });
});

describe('5G NSA', () => {
  const nrCell = {
    ...NO_IDENTITY,
    networkType: 'NR',
    isRegistered: false,
    rsrp: -105,
  };

  it('joins an NR leg without an identity to its anchor', () => {
    const nrLeg = { ...nrCell, connectionStatus: 'secondary' };

    expect(interpretCells([{ rsrp: -98 }, nrLeg])).toMatchObject({
      networkType: 'LTE',
      value: -98,
      nrRsrp: -105,
    });
  });

  it('keeps the channel, PCI and band of a listed NR leg', () => {
    const nrLeg = {
      ...nrCell,
      connectionStatus: 'secondary',
      arfcn: 632_000,
      pci: 511,
      bands: [78],
    };

    expect(interpretCells([{}, nrLeg])).toMatchObject({
      nrArfcn: 632_000,
      nrPci: 511,
      nrBandHint: 78,
      neighborCells: [],
    });
  });

  it('falls back to the subscription’s NR signal', () => {
    const nrSignal = { rsrp: -105, rsrq: -12, sinr: 35 };

    expect(interpretCells([{}], { nrSignal })).toMatchObject({
      nrRsrp: -105,
      nrRsrq: -12,
      nrSinr: 35,
    });
  });

  it('gives no NR value when 5G is only nearby', () => {
    const neighbor = { ...nrCell, connectionStatus: 'none' };
    const nrSignal = { rsrp: null, rsrq: null, sinr: null };

    expect(interpretCells([{}, neighbor], { nrSignal }).nrRsrp).toBeNull();
  });
});

describe('operators', () => {
  const otherSimCell = { mnc: '02', cellId: '1', rsrp: -70 };

  it('gives a 3G cell without an MNC the subscription’s operator', () => {
    expect(
      interpretCells([{ networkType: '3G', dbm: -85, mnc: null }])
    ).toMatchObject({
      value: -85,
      carrier: 'Northlink',
      mcc: '001',
      mnc: '01',
    });
  });

  it('records only this SIM’s cell when two share a channel', () => {
    expect(interpretCells([otherSimCell, { rsrp: -99 }])).toMatchObject({
      value: -99,
      mnc: '01',
    });
  });

  it('records nothing when only the other SIM’s cell is listed', () => {
    expect(interpretCells([otherSimCell]).blockReason).toBe('noServingCell');
  });

  it('keeps the MCC and MNC of a carrier without a name', () => {
    const networkOperator = { name: '', plmn: '00101' };

    expect(interpretCells([{}], { networkOperator })).toMatchObject({
      carrier: '',
      mcc: '001',
      mnc: '01',
    });
  });
});

describe('service states', () => {
  it.each(['outOfService', 'emergencyOnly'])(
    'records %s as no service on the SIM’s carrier',
    serviceState => {
      const networkOperator = { name: 'Other', plmn: '00102' };

      expect(
        interpretCells([{ mnc: '02' }], { serviceState, networkOperator })
      ).toMatchObject({
        value: null,
        networkType: 'none',
        carrier: 'Northlink',
      });
    }
  );

  it.each([
    ['airplaneMode', { serviceState: 'powerOff' }],
    ['noSim', { isSimReady: false, serviceState: 'emergencyOnly' }],
    ['noServingCell', { serviceState: 'inService' }],
  ])('gives no reading for %s', (blockReason, report) => {
    expect(interpretCells([], report)).toEqual({ blockReason });
  });
});
