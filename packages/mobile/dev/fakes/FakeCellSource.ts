// A modem that returns the reports that the caller set.
import type {
  CellSource,
  ModemReport,
  RawCell,
  Sim,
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
    bands: [],
    dbm: overrides.rsrp ?? -95,
    rsrp: -95,
    rsrq: -11,
    rssi: -67,
    sinr: 12,
    ...overrides,
  };
}

/** A modem knows only a neighbour's channel, PCI and signal. */
export function createRawNeighbor(overrides: Partial<RawCell> = {}): RawCell {
  return createRawCell({
    isRegistered: false,
    connectionStatus: 'none',
    mcc: null,
    mnc: null,
    cellId: null,
    tac: null,
    sinr: null,
    ...overrides,
  });
}

/** The SIM in slot 1 is the data SIM, and a subscription id equals its slot. */
export function createSim(
  simSlot: number,
  networkPlmn: string = TEST_OPERATOR.plmn
): Sim {
  return {
    subscriptionId: simSlot,
    simSlot,
    isDataSim: simSlot === 1,
    networkPlmn,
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
    registeredCell: null,
    lteSignal: null,
    nrSignal: null,
    signalUptimeMs: null,
    ...overrides,
  };
}

export class FakeCellSource implements CellSource {
  sims: Sim[] = [createSim(1)];

  constructor(public createReport: (subscriptionId: number) => ModemReport) {}

  async listSims(): Promise<Sim[]> {
    return this.sims;
  }

  async readModemReport(subscriptionId: number): Promise<ModemReport> {
    return this.createReport(subscriptionId);
  }
}
