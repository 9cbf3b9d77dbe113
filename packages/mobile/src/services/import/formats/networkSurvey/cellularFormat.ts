// The cellular files of Network Survey, one for each technology. A reading can
// have rows in several of them. docs/other-apps.md describes the format.
import type { NetworkType } from '@wavetrail/shared';

import type { CsvHeader } from '../../csv/CsvHeader';
import type { CsvRow } from '../../csv/CsvRow';
import type {
  ImportFormat,
  ImportRecord,
  RecordReader,
} from '../../ImportFormat';
import { InvalidRowError } from '../../SkippedRows';
import { listCarrierCodeNotes, parseCarrierCode } from '../common/carrierCode';
import { getBoolean } from '../common/logFields';
import {
  collectSimCells,
  createCellularMeasurement,
  listServingRows,
  parseCell,
  type CellColumns,
  type CellRow,
} from '../common/loggedCells';
import { SIM_NUMBERING_NOTE } from '../common/simNote';
import {
  COMMON_FORMAT_FIELDS,
  getMissionId,
  MissionSurveys,
  parseCurrentFix,
} from './missionRows';

interface FileLayout extends CellColumns {
  networkType: NetworkType;
}

const FILE_LAYOUTS: FileLayout[] = [
  {
    networkType: 'LTE',
    cellId: 'eci',
    tac: 'tac',
    pci: 'pci',
    arfcn: 'earfcn',
    strength: 'rsrp',
    rsrq: 'rsrq',
    sinr: 'snr',
    rssi: 'signalStrength',
  },
  {
    networkType: 'NR',
    cellId: 'nci',
    tac: 'tac',
    pci: 'pci',
    arfcn: 'narfcn',
    strength: 'ssRsrp',
    rsrq: 'ssRsrq',
    sinr: 'ssSinr',
  },
  {
    networkType: '3G',
    cellId: 'cid',
    tac: 'lac',
    pci: 'psc',
    arfcn: 'uarfcn',
    strength: 'rscp',
    fallbackStrength: 'signalStrength',
  },
  {
    networkType: '2G',
    cellId: 'ci',
    tac: 'lac',
    pci: 'bsic',
    arfcn: 'arfcn',
    strength: 'signalStrength',
  },
];

/** Each technology has its own name for the channel column. */
function findFileLayout(header: CsvHeader): FileLayout | undefined {
  return FILE_LAYOUTS.find(
    ({ arfcn, strength }) =>
      header.hasColumn(arfcn) && header.hasColumn(strength)
  );
}

function parseRole(row: CsvRow): CellRow['role'] {
  if (row.getToken('connectionStatus').toUpperCase() === 'SECONDARY_SERVING') {
    return 'secondary';
  }
  return getBoolean(row, 'servingCell') ? 'serving' : 'neighbor';
}

/**
 * Returns '' if two networks have the name, because an unnamed cell of the other
 * SIM is logged under the name of this SIM's network.
 */
function parseCarrierName(row: CsvRow, servingRows: CellRow[]): string {
  const name = row.getToken('provider');
  const isAmbiguous = servingRows.some(
    other => other.row !== row && other.row.getToken('provider') === name
  );
  return isAmbiguous ? '' : name;
}

interface Sim {
  simSlot: number;
  /** The network on which it was last registered. */
  carrierCode: string | null;
}

class CellularReader implements RecordReader {
  private readonly missionSurveys = new MissionSurveys();
  private readonly layoutsByHeader = new Map<CsvHeader, FileLayout>();
  private readonly simsBySubscriptionId = new Map<string, Sim>();

  readRecords(rows: CsvRow[]): ImportRecord[] {
    const cellRows = rows.map(row => this.parseCellRow(row));
    const servingRows = listServingRows(cellRows);
    if (servingRows.length === 0) {
      throw new InvalidRowError(
        'The serving cell is missing, or is in a file that was not chosen'
      );
    }
    const sim = this.getSim(rows[0].getToken('slot'));
    const servingRow = this.selectServingRow(sim, servingRows);
    const { row, carrierCode } = servingRow;
    sim.carrierCode = carrierCode;
    const fix = parseCurrentFix(row);
    const { t, ...fixFields } = fix;
    fix.notes.push(...listCarrierCodeNotes(row));
    if (sim.simSlot > 1) {
      fix.notes.push(SIM_NUMBERING_NOTE);
    }
    const measurement = createCellularMeasurement(
      t,
      collectSimCells(servingRow, cellRows),
      { code: carrierCode, name: parseCarrierName(row, servingRows) },
      sim.simSlot
    );
    const survey = this.missionSurveys.getSurvey(row, fix);
    return [
      {
        kind: 'reading',
        row,
        sourceRows: rows,
        measurement,
        ...fixFields,
        ...survey,
      },
    ];
  }

  private parseCellRow(row: CsvRow): CellRow {
    row.assertFieldCount();
    // matchesHeader has found a layout for each file.
    const layout =
      this.layoutsByHeader.get(row.header) ?? findFileLayout(row.header)!;
    this.layoutsByHeader.set(row.header, layout);
    return {
      row,
      cell: parseCell(row, layout.networkType, layout),
      carrierCode: parseCarrierCode(row),
      role: parseRole(row),
    };
  }

  private getSim(subscriptionId: string): Sim {
    const sims = this.simsBySubscriptionId;
    const sim = sims.get(subscriptionId) ?? {
      simSlot: sims.size + 1,
      carrierCode: null,
    };
    sims.set(subscriptionId, sim);
    return sim;
  }

  /**
   * Some phones list the serving cells of both SIMs for each. A SIM then keeps
   * its network, or else takes one that no other SIM has.
   */
  private selectServingRow(sim: Sim, servingRows: CellRow[]): CellRow {
    const usedCodes = [...this.simsBySubscriptionId.values()].map(
      other => other.carrierCode
    );
    return (
      servingRows.find(({ carrierCode }) => carrierCode === sim.carrierCode) ??
      servingRows.find(({ carrierCode }) => !usedCodes.includes(carrierCode)) ??
      servingRows[0]
    );
  }
}

export const NETWORK_SURVEY_CELLULAR_FORMAT: ImportFormat = {
  ...COMMON_FORMAT_FIELDS,
  matchesHeader: header =>
    header.hasColumn('groupNumber') &&
    header.hasColumn('servingCell') &&
    findFileLayout(header) !== undefined,
  fileMerging: { logIdColumn: 'missionId', sequenceColumn: 'groupNumber' },
  getGroupKey: row =>
    `${getMissionId(row)}/${row.getToken('groupNumber')}/${row.getToken('slot')}`,
  createReader: () => new CellularReader(),
};
