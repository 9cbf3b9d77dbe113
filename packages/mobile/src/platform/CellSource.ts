// The modem's uncorrected report for each SIM. A field that the platform
// marks as unavailable is null.
import type { RadioNetworkType } from '../models/neighborCell';

export interface RawSignal {
  rsrp: number | null;
  rsrq: number | null;
  sinr: number | null;
}

export interface RawCell extends RawSignal {
  networkType: RadioNetworkType;
  isRegistered: boolean;
  connectionStatus: 'primary' | 'secondary' | 'none' | 'unknown';
  /** When the modem measured, on the base of Clock.getUptimeMs. */
  uptimeMs: number;
  mcc: string | null;
  mnc: string | null;
  cellId: string | null;
  /** The LAC on 2G and 3G. */
  tac: number | null;
  /** The BSIC on 2G and the PSC on 3G. */
  pci: number | null;
  arfcn: number | null;
  /** LTE or NR band numbers. Empty when unknown, as on Android 10. */
  bands: number[];
  /** The platform's strength: RSSI on 2G, RSCP on 3G, otherwise RSRP. */
  dbm: number | null;
  rssi: number | null;
}

export interface Operator {
  /** Empty when unknown. */
  name: string;
  /** MCC followed by MNC. Empty when unknown. */
  plmn: string;
}

export interface ModemReport {
  isSimReady: boolean;
  serviceState:
    'inService' | 'outOfService' | 'emergencyOnly' | 'powerOff' | 'unknown';
  simOperator: Operator;
  networkOperator: Operator;
  /** Serving and neighbouring cells. Some phones include the other SIM's. */
  cells: RawCell[];
  /** The cell in this SIM's registration. Null on Android 10. */
  registeredCell: Pick<RawCell, 'cellId' | 'tac'> | null;
  /** The parts of the subscription's cached signal strength. */
  lteSignal: RawSignal | null;
  nrSignal: RawSignal | null;
  /** When the modem measured those two. Null on Android 10. */
  signalUptimeMs: number | null;
}

export interface Sim {
  /** Stays the same for a SIM across launches and slots. */
  subscriptionId: number;
  /** Counts from 1. */
  simSlot: number;
  isDataSim: boolean;
  /** The network on which it is registered. Empty when there is none. */
  networkPlmn: string;
}

export interface CellSource {
  /**
   * The active SIMs in slot order. Without any it gives one placeholder, whose
   * report tells airplane mode from a missing SIM.
   */
  listSims(): Promise<Sim[]>;
  /** Requests an update from the modem. Rejects on an error or a timeout. */
  readModemReport(subscriptionId: number): Promise<ModemReport>;
}
