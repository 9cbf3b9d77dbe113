// Replays a survey CSV so that a 1 s survey measures each reading once, at its
// recorded position.
import type { ModemReport, RawCell } from '../../src/platform/CellSource';
import type { Clock } from '../../src/platform/Clock';
import { createModemReport, createRawCell } from '../fakes/FakeCellSource';
import { parseRecording, type RecordingRow } from './parseRecording';
import { POOR_ACCURACY_M, type SimulatedHardware } from './SimulatedHardware';
import { createNoServiceReport } from './town/cellular';

const SURVEY_INTERVAL_MS = 1000;
/** The 16 required columns have no frequency, so each network is on channel 6. */
const WIFI_FREQUENCY_MHZ = 2437;

export interface ReplayProgress {
  emittedCount: number;
  totalCount: number;
  isFinished: boolean;
}

function toModemReport(row: RecordingRow, uptimeMs: number): ModemReport {
  const operator = { name: row.carrier, plmn: '' };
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
    sinr: null,
    mcc: null,
    mnc: null,
    tac: null,
    pci: null,
    arfcn: null,
  });
  return createModemReport({
    simOperator: operator,
    networkOperator: operator,
    cells: [servingCell],
  });
}

/**
 * A reading with a hardware timestamp lasts until the next, and the app marks
 * its repeats as stale. Any other would count again, so it lasts one interval.
 */
function getReadingDurationMs(row: RecordingRow, next?: RecordingRow): number {
  const hasHardwareTimestamp =
    (row.type === 'cellular' || row.type === 'wifi') && row.value !== null;
  const gapMs = next && hasHardwareTimestamp ? next.t - row.t : 0;
  const intervalCount = Math.max(1, Math.round(gapMs / SURVEY_INTERVAL_MS));
  return intervalCount * SURVEY_INTERVAL_MS;
}

export class RecordingFeed {
  private readonly readings: RecordingRow[][];
  private emittedCount = 0;
  /** The time until the current reading ends. */
  private remainingMs = 0;
  private isFinished = false;

  constructor(
    private readonly hardware: SimulatedHardware,
    private readonly clock: Clock,
    csv: string
  ) {
    this.readings = parseRecording(csv);
    hardware.setModemReport(null);
  }

  getProgress(): ReplayProgress {
    const { emittedCount, isFinished } = this;
    return { emittedCount, totalCount: this.readings.length, isFinished };
  }

  /** Returns the first row until the replay starts. */
  getCurrentRow(): RecordingRow {
    return this.readings[Math.max(0, this.emittedCount - 1)][0];
  }

  /** Advances only while a survey is recording. */
  runStep(durationMs: number, isSurveyRecording: boolean): void {
    if (isSurveyRecording) {
      if (this.remainingMs <= 0) {
        this.startNextReading();
      }
      this.remainingMs -= durationMs;
    }
    const { lat, lon, accuracy_m } = this.getCurrentRow();
    // An unusable fix keeps the survey from saving anything after the end.
    const accuracyM = this.isFinished ? POOR_ACCURACY_M : accuracy_m;
    this.hardware.emitFix({ lat, lon, accuracyM, speedMps: null });
  }

  private startNextReading(): void {
    if (this.emittedCount === this.readings.length) {
      this.isFinished = true;
      return;
    }
    const rows = this.readings[this.emittedCount];
    this.emittedCount += 1;
    const nextRow = this.readings[this.emittedCount]?.[0];
    this.remainingMs = getReadingDurationMs(rows[0], nextRow);
    this.emitReading(rows);
  }

  private emitReading(rows: RecordingRow[]): void {
    const { hardware } = this;
    const [{ type, value }] = rows;
    const uptimeMs = this.clock.getUptimeMs();
    const transmitters = rows.flatMap(({ ap_id, ap_name, rssi }) =>
      rssi === null ? [] : { id: ap_id, name: ap_name, rssi }
    );
    if (type === 'cellular') {
      hardware.setModemReport(toModemReport(rows[0], uptimeMs));
    } else if (type === 'wifi') {
      hardware.emitWifiScan(
        transmitters.map(({ id, name, rssi }) => ({
          bssid: id,
          ssid: name,
          rssi,
          frequencyMHz: WIFI_FREQUENCY_MHZ,
          uptimeMs,
        }))
      );
    } else if (type === 'ble') {
      hardware.emitAdvertisements(
        transmitters.map(({ id, name, rssi }) => ({
          deviceId: id,
          name: name || null,
          rssi,
        }))
      );
    } else if (type === 'sound' && value !== null) {
      hardware.emitSoundLevel(value);
    } else if (type === 'light' && value !== null) {
      hardware.lightSensor.emitIlluminance(value);
    }
  }
}
