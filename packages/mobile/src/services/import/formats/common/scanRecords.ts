// Builds a WiFi or Bluetooth scan from a log that has one row for each transmitter.
import type { ScanType } from '../../../../models/reading';
import {
  createScanMeasurement,
  isReceivedRssi,
  type RawRadioDetail,
} from '../../../../models/validRange';
import type { CsvRow } from '../../csv/CsvRow';
import type { ImportRecord, SurveyRecord } from '../../ImportFormat';
import type { LoggedFix } from './parseFix';

export interface TransmitterRow {
  row: CsvRow;
  /** Is '' if unknown, as is `name`. */
  address: string;
  name: string;
  rssi: number | null;
  frequencyMHz: number | null;
}

/** Uses Android's letter case, so that a transmitter matches recorded scans. */
function normalizeAddress(type: ScanType, address: string): string {
  return type === 'wifi' ? address.toLowerCase() : address.toUpperCase();
}

/**
 * Yields the scan, and a skipped row for each unusable transmitter. It yields
 * no empty scan, because that would mean that nothing was in range.
 */
export function* createScanRecords(
  type: ScanType,
  transmitterRows: TransmitterRow[],
  { t, ...fixFields }: LoggedFix,
  survey: Omit<SurveyRecord, 'row'>
): Iterable<ImportRecord> {
  const detailsById = new Map<string, RawRadioDetail>();
  const sourceRows: CsvRow[] = [];
  for (const { row, address, name, rssi, frequencyMHz } of transmitterRows) {
    if (address === '') {
      yield { kind: 'skippedRow', row, reason: 'The address is missing' };
    } else if (rssi === null || !isReceivedRssi(rssi)) {
      yield {
        kind: 'skippedRow',
        row,
        reason: 'The RSSI is missing or outside the valid range',
      };
    } else {
      const transmitterId = normalizeAddress(type, address);
      if (rssi > (detailsById.get(transmitterId)?.rssi ?? -Infinity)) {
        detailsById.set(transmitterId, {
          transmitterId,
          name: name || null,
          rssi,
          frequencyMHz,
        });
      }
      sourceRows.push(row);
    }
  }
  if (sourceRows.length > 0) {
    const measurement = createScanMeasurement(type, t, [
      ...detailsById.values(),
    ]);
    yield {
      kind: 'reading',
      row: sourceRows[0],
      sourceRows,
      measurement,
      ...fixFields,
      ...survey,
    };
  }
}
