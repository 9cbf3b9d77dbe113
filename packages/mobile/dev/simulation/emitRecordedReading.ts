// Converts the CSV rows of one reading back into what the hardware reported.
import type { Advertisement } from '../../src/platform/BleSource';
import type { ModemReport, RawCell } from '../../src/platform/CellSource';
import type { RawAccessPoint } from '../../src/platform/WifiSource';
import { createModemReport, createRawCell } from '../fakes/FakeCellSource';
import type { RecordingRow } from './parseRecording';
import type { SimulatedHardware } from './SimulatedHardware';
import { createNoServiceReport } from './town/cellular';

/** Channel 6, for a file that has no frequency_mhz column. */
const DEFAULT_FREQUENCY_MHZ = 2437;

function toModemReport(row: RecordingRow, uptimeMs: number): ModemReport {
  const operator = { name: row.carrier, plmn: row.mcc + row.mnc };
  if (row.network_type === 'none') {
    return createNoServiceReport(operator);
  }
  const servingCell = createRawCell({
    networkType: row.network_type as RawCell['networkType'],
    uptimeMs,
    cellId: row.cell_id || null,
    dbm: row.value,
    rsrp: row.rsrp,
    rsrq: row.rsrq,
    rssi: row.rssi,
    sinr: row.sinr,
    mcc: row.mcc || null,
    mnc: row.mnc || null,
    tac: row.tac,
    pci: row.pci,
    arfcn: row.arfcn,
  });
  return createModemReport({
    simOperator: operator,
    networkOperator: operator,
    cells: [servingCell],
  });
}

function toAccessPoints(
  rows: RecordingRow[],
  uptimeMs: number
): RawAccessPoint[] {
  return rows.flatMap(({ ap_id, ap_name, rssi, frequency_mhz }) => {
    const frequencyMHz = frequency_mhz ?? DEFAULT_FREQUENCY_MHZ;
    return rssi === null
      ? []
      : { bssid: ap_id, ssid: ap_name, rssi, frequencyMHz, uptimeMs };
  });
}

function toAdvertisements(rows: RecordingRow[]): Advertisement[] {
  return rows.flatMap(({ ap_id, ap_name, rssi }) =>
    rssi === null ? [] : { deviceId: ap_id, name: ap_name || null, rssi }
  );
}

export function emitRecordedReading(
  hardware: SimulatedHardware,
  rows: RecordingRow[],
  uptimeMs: number
): void {
  const [{ type, value }] = rows;
  if (type === 'cellular') {
    hardware.setModemReports([toModemReport(rows[0], uptimeMs)]);
  } else if (type === 'wifi') {
    hardware.emitWifiScan(toAccessPoints(rows, uptimeMs));
  } else if (type === 'ble') {
    hardware.emitAdvertisements(toAdvertisements(rows));
  } else if (type === 'sound' && value !== null) {
    hardware.emitSoundLevel(value);
  } else if (type === 'light' && value !== null) {
    hardware.lightSensor.emitIlluminance(value);
  }
}
