// A modem that returns the report that the caller set.
import type {
  CellSource,
  ModemReport,
  RawCell,
} from '../../src/platform/CellSource';

/** MCC 001 is reserved for test networks. */
const TEST_OPERATOR = { name: 'Northlink', plmn: '00101' };

export function createRawCell(overrides: Partial<RawCell> = {}): RawCell {
  return {
    networkType: 'LTE',
    isRegistered: true,
    connectionStatus: 'primary',
    uptimeMs: 0,
    mcc: '001',
    mnc: '01',
    cellId: '2744321',
    tac: 4021,
    pci: 118,
    arfcn: 1300,
    dbm: overrides.rsrp ?? -95,
    rsrp: -95,
    rsrq: -11,
    rssi: -67,
    sinr: 12,
    ...overrides,
  };
}

export function createModemReport(
  overrides: Partial<ModemReport> = {}
): ModemReport {
  return {
    isSimReady: true,
    serviceState: 'inService',
    simOperator: TEST_OPERATOR,
    networkOperator: TEST_OPERATOR,
    cells: [],
    nrSignal: null,
    ...overrides,
  };
}

export class FakeCellSource implements CellSource {
  constructor(public createReport: () => ModemReport) {}

  async readModemReport(): Promise<ModemReport> {
    return this.createReport();
  }
}
