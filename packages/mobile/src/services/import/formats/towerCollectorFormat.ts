// The CSV export of Tower Collector, which has one row for each cell of a
// measurement. docs/other-apps.md describes it.
import type { NetworkType } from '@wavetrail/shared';

import { formatCount } from '../../../helpers/formatNumber';
import type { CsvRow } from '../csv/CsvRow';
import type {
  ImportFormat,
  ImportRecord,
  ReadingRecord,
  RecordReader,
  RowNote,
} from '../ImportFormat';
import { InvalidRowError } from '../SkippedRows';
import { listCarrierCodeNotes, parseCarrierCode } from './common/carrierCode';
import { findNetworkType, getBoolean } from './common/logFields';
import {
  collectSimCells,
  createCellularMeasurement,
  listServingRows,
  parseCell,
  type CellColumns,
  type CellRow,
} from './common/loggedCells';
import { createFixParser } from './common/parseFix';
import { SIM_NUMBERING_NOTE } from './common/simNote';

const DEFAULT_COLUMNS: CellColumns = {
  cellId: 'cell_id',
  tac: 'lac',
  pci: 'psc',
  arfcn: 'arfcn',
  strength: 'dbm',
};

/** On LTE and NR, `dbm` can be 20 dB above the RSRP, so it is not read. */
const COLUMNS_BY_NETWORK_TYPE: Partial<Record<NetworkType, CellColumns>> = {
  LTE: {
    ...DEFAULT_COLUMNS,
    strength: 'rsrp',
    rsrq: 'rsrq',
    sinr: 'rssnr',
    rssi: 'rssi',
  },
  NR: {
    ...DEFAULT_COLUMNS,
    strength: 'ss_rsrp',
    rsrq: 'ss_rsrq',
    sinr: 'ss_sinr',
  },
  '3G': { ...DEFAULT_COLUMNS, strength: 'rscp', fallbackStrength: 'dbm' },
};

const MISSING_RSRP_NOTE: RowNote = {
  severity: 'info',
  formatText: readingCount =>
    `The log gives no RSRP for ${formatCount(readingCount, 'reading')} on 4G or 5G. Its dbm column can be far from RSRP, so it was not used.`,
};

const parseFix = createFixParser({
  appName: 'Tower Collector',
  timeColumn: 'measured_at',
  defaultTimeZone: 'utc',
  latColumn: 'lat',
  lonColumn: 'lon',
  accuracyColumn: 'accuracy',
  speedColumn: 'speed',
});

function parseCellRow(row: CsvRow): CellRow {
  row.assertFieldCount();
  const networkType = findNetworkType(row, 'net_type');
  if (networkType === undefined) {
    throw new InvalidRowError('The net_type column is not a network type');
  }
  return {
    row,
    cell: parseCell(
      row,
      networkType,
      COLUMNS_BY_NETWORK_TYPE[networkType] ?? DEFAULT_COLUMNS
    ),
    carrierCode: parseCarrierCode(row),
    role: getBoolean(row, 'neighboring') === false ? 'serving' : 'neighbor',
  };
}

function createRecord(
  servingRow: CellRow,
  cellRows: CellRow[],
  simSlot: number
): ReadingRecord {
  const { row, cell, carrierCode } = servingRow;
  const { t, position, notes } = parseFix(row);
  notes.push(...listCarrierCodeNotes(row));
  if (simSlot > 1) {
    notes.push(SIM_NUMBERING_NOTE);
  }
  if (cell.strengthDbm === null && row.getToken('dbm') !== '') {
    notes.push(MISSING_RSRP_NOTE);
  }
  return {
    kind: 'reading',
    row,
    sourceRows: cellRows
      .filter(other => other.carrierCode === carrierCode)
      .map(other => other.row),
    surveyId: 'towerCollector',
    measurement: createCellularMeasurement(
      t,
      collectSimCells(servingRow, cellRows),
      { code: carrierCode, name: '' },
      simSlot
    ),
    position,
    notes,
  };
}

class TowerCollectorReader implements RecordReader {
  /** The last network of each SIM. The log tells SIMs apart in no other way. */
  private readonly simCarrierCodes: string[] = [];

  readRecords(rows: CsvRow[]): ImportRecord[] {
    const cellRows = rows.map(parseCellRow);
    const servingRows = listServingRows(cellRows);
    if (servingRows.length === 0) {
      throw new InvalidRowError(
        'No cell of the measurement has “false” in the neighboring column'
      );
    }
    const activeCodes = servingRows.map(({ carrierCode }) => carrierCode);
    return servingRows.map(servingRow =>
      createRecord(
        servingRow,
        cellRows,
        this.assignSimSlot(servingRow.carrierCode, activeCodes)
      )
    );
  }

  /** A new network replaces one that is not in `activeCodes`, as in roaming. */
  private assignSimSlot(carrierCode: string, activeCodes: string[]): number {
    const codes = this.simCarrierCodes;
    if (!codes.includes(carrierCode)) {
      const inactiveIndex = codes.findIndex(
        code => !activeCodes.includes(code)
      );
      codes[inactiveIndex === -1 ? codes.length : inactiveIndex] = carrierCode;
    }
    return codes.indexOf(carrierCode) + 1;
  }
}

export const TOWER_COLLECTOR_FORMAT: ImportFormat = {
  appName: 'Tower Collector',
  decimalColumns: ['lat', 'lon'],
  requiredColumns: ['lat', 'lon', 'neighboring', 'dbm'],
  matchesHeader: header =>
    header.hasColumn('measured_at') && header.hasColumn('net_type'),
  getGroupKey: row => row.getToken('measured_at'),
  createReader: () => new TowerCollectorReader(),
};
