// The modem's uncorrected report for the data SIM. A field that the platform
// marks as unavailable is null.

export interface RawSignal {
  rsrp: number | null;
  rsrq: number | null;
  sinr: number | null;
}

export interface RawCell extends RawSignal {
  networkType: '2G' | '3G' | 'LTE' | 'NR';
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
  /** The NR part of the subscription's signal strength, if it has one. */
  nrSignal: RawSignal | null;
}

export interface CellSource {
  /** Requests an update from the modem. Rejects on an error or a timeout. */
  readModemReport(): Promise<ModemReport>;
}
