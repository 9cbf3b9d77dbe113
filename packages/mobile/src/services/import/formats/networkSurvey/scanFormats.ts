// The WiFi and Bluetooth files of Network Survey. docs/other-apps.md describes them.
import type { ScanType } from '../../../../models/reading';
import type { CsvHeader } from '../../csv/CsvHeader';
import type { CsvRow } from '../../csv/CsvRow';
import type { ImportFormat, RecordReader } from '../../ImportFormat';
import { getOptionalNumber } from '../common/logFields';
import { createScanRecords } from '../common/scanRecords';
import {
  COMMON_FORMAT_FIELDS,
  getMissionId,
  MissionSurveys,
  parseCurrentFix,
} from './missionRows';

const TRANSMITTER_COLUMNS = {
  wifi: { address: 'bssid', name: 'ssid' },
  ble: { address: 'sourceAddress', name: 'otaDeviceName' },
};

/** The rows of a scan can be milliseconds apart, so a scan is one second. */
function getGroupKey(row: CsvRow): string {
  return `${getMissionId(row)}/${row.getToken('deviceTime').replace(/(:\d\d)[.,]\d+/, '$1')}`;
}

/** The `-wifi-probe-` file lists clients, and lacks the columns of a beacon. */
function isProbeRequestFile(header: CsvHeader): boolean {
  return header.hasColumn('nodeType') && !header.hasColumn('encryptionType');
}

function createReader(type: ScanType): RecordReader {
  const columns = TRANSMITTER_COLUMNS[type];
  const missionSurveys = new MissionSurveys();
  return {
    readRecords(rows) {
      rows.forEach(row => row.assertFieldCount());
      const fix = parseCurrentFix(rows[0]);
      const transmitterRows = rows.map(row => ({
        row,
        address: row.getToken(columns.address),
        name: row.getToken(columns.name),
        rssi: getOptionalNumber(row, 'signalStrength'),
        frequencyMHz: getOptionalNumber(row, 'frequencyMhz'),
      }));
      return createScanRecords(
        type,
        transmitterRows,
        fix,
        missionSurveys.getSurvey(rows[0], fix)
      );
    },
  };
}

function createScanFormat(type: ScanType): ImportFormat {
  const { address, name } = TRANSMITTER_COLUMNS[type];
  return {
    ...COMMON_FORMAT_FIELDS,
    matchesHeader: header =>
      ['deviceTime', 'signalStrength', address, name].every(column =>
        header.hasColumn(column)
      ) && !isProbeRequestFile(header),
    fileMerging: { logIdColumn: 'missionId', sequenceColumn: 'recordNumber' },
    getGroupKey,
    createReader: () => createReader(type),
  };
}

export const NETWORK_SURVEY_WIFI_FORMAT = createScanFormat('wifi');
export const NETWORK_SURVEY_BLUETOOTH_FORMAT = createScanFormat('ble');
