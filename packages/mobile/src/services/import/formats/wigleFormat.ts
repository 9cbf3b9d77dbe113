// The CSV export of WiGLE, which mixes WiFi, Bluetooth and cell rows.
// docs/other-apps.md describes it.
import { formatCount } from '../../../helpers/formatNumber';
import type { ScanType } from '../../../models/reading';
import type { CsvRow } from '../csv/CsvRow';
import type { ImportFormat, ImportRecord, RowNote } from '../ImportFormat';
import { InvalidRowError } from '../SkippedRows';
import { getOptionalNumber } from './common/logFields';
import { createFixParser } from './common/parseFix';
import { createScanRecords, type TransmitterRow } from './common/scanRecords';

const SCAN_TYPES_BY_NAME = new Map<string, ScanType>([
  ['WIFI', 'wifi'],
  ['BT', 'ble'],
  ['BLE', 'ble'],
]);
const CELL_TYPE_PATTERN = /^(GSM|W?CDMA|LTE|NR)$/i;

const PARTIAL_SCAN_NOTE: RowNote = {
  severity: 'info',
  formatText: () =>
    'WiGLE logs a network only when it is new or has changed, so a scan can lack the strongest one and look weaker than it was.',
};

const CHANNEL_NOTE: RowNote = {
  severity: 'info',
  formatText: () =>
    'The log has no frequencies, so its WiFi channels were read as 2.4 or 5 GHz.',
};

const INVALID_NAME_NOTE: RowNote = {
  severity: 'info',
  formatText: scanCount =>
    `In ${formatCount(scanCount, 'scan')}, a name is not UTF-8 text. Its unreadable letters show as \ufffd.`,
};

const parseFix = createFixParser({
  appName: 'WiGLE',
  timeColumn: 'FirstSeen',
  defaultTimeZone: 'utc',
  latColumn: 'CurrentLatitude',
  lonColumn: 'CurrentLongitude',
  accuracyColumn: 'AccuracyMeters',
});

function findScanType(row: CsvRow): ScanType | undefined {
  return SCAN_TYPES_BY_NAME.get(row.getToken('Type').toUpperCase());
}

function getChannelFrequencyMHz(channel: number): number | null {
  if (channel >= 1 && channel <= 13) {
    return 2407 + 5 * channel;
  }
  if (channel >= 32 && channel <= 177) {
    return 5000 + 5 * channel;
  }
  return channel === 14 ? 2484 : null;
}

/** Versions before 1.6 have only the channel. */
function parseWifiFrequencyMHz(row: CsvRow): number | null {
  return (
    getOptionalNumber(row, 'Frequency') ||
    getChannelFrequencyMHz(getOptionalNumber(row, 'Channel') ?? 0)
  );
}

function parseTransmitterRow(type: ScanType, row: CsvRow): TransmitterRow {
  return {
    row,
    address: row.getToken('MAC'),
    name: row.getToken('SSID'),
    rssi: getOptionalNumber(row, 'RSSI'),
    // For Bluetooth, the Frequency column holds the device class.
    frequencyMHz: type === 'wifi' ? parseWifiFrequencyMHz(row) : null,
  };
}

function readRecords(rows: CsvRow[]): Iterable<ImportRecord> {
  const [firstRow] = rows;
  const type = findScanType(firstRow);
  if (type === undefined) {
    throw new InvalidRowError(
      CELL_TYPE_PATTERN.test(firstRow.getToken('Type'))
        ? 'WiGLE does not say which cell the phone was using'
        : 'The Type column is not WIFI, BT or BLE'
    );
  }
  const fix = parseFix(firstRow);
  const transmitterRows = rows.map(row => parseTransmitterRow(type, row));
  fix.notes.push(PARTIAL_SCAN_NOTE);
  if (type === 'wifi' && firstRow.header.findColumnIndex('Frequency') === -1) {
    fix.notes.push(CHANNEL_NOTE);
  }
  if (transmitterRows.some(({ name }) => name.includes('\ufffd'))) {
    fix.notes.push(INVALID_NAME_NOTE);
  }
  return createScanRecords(type, transmitterRows, fix, { surveyId: type });
}

export const WIGLE_FORMAT: ImportFormat = {
  appName: 'WiGLE',
  decimalColumns: ['CurrentLatitude', 'CurrentLongitude'],
  requiredColumns: ['CurrentLatitude', 'CurrentLongitude', 'Type'],
  // An SSID is any 32 bytes, and earlier versions of WiGLE wrote ISO 8859-1.
  allowsInvalidText: true,
  matchesHeader: header =>
    ['MAC', 'FirstSeen', 'RSSI'].every(column => header.hasColumn(column)),
  getGroupKey: row =>
    `${findScanType(row) ?? row.getToken('Type')}/${row.getToken('FirstSeen')}`,
  createReader: () => ({ readRecords }),
};
