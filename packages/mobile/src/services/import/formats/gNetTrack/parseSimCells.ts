// Reads the serving cell, the NR leg and the neighbours in a G-NetTrack row.
import type { NetworkType } from '@wavetrail/shared';
import { range } from 'd3-array';

import type { NeighborCell } from '../../../../models/neighborCell';
import type { CsvRow } from '../../csv/CsvRow';
import { InvalidRowError } from '../../SkippedRows';
import {
  findNetworkType,
  getIdentifier,
  getOptionalNumber,
} from '../common/logFields';
import {
  createNeighborCell,
  parseCell,
  type CellColumns,
  type LoggedCell,
  type SimCells,
} from '../common/loggedCells';

const NO_SERVICE_LEVELS = [-200, -201];
const UNAVAILABLE_3G_NEIGHBOR_LEVEL = -51;
const MAX_LOGGED_NEIGHBOR_COUNT = 18;

const CELL_COLUMNS: CellColumns = {
  cellId: 'RAWCELLID',
  tac: 'LAC',
  pci: 'PSC',
  arfcn: 'ARFCN',
  strength: 'Level',
  rsrq: 'Qual',
  sinr: 'SNR',
  rssi: 'LTERSSI',
};

const NEIGHBOR_COLUMNS = range(1, MAX_LOGGED_NEIGHBOR_COUNT + 1).map(
  number => ({
    networkType: `NTech${number}`,
    pci: `NCell${number}`,
    arfcn: `NARFCN${number}`,
    strength: `NRxLev${number}`,
    rsrq: `NQual${number}`,
  })
);

/** `Node` is the eNB on LTE and the RNC on 3G. */
const CELL_COUNTS_PER_NODE: Partial<Record<NetworkType, number>> = {
  LTE: 256,
  '3G': 65_536,
};

const NO_SERVICE_CELL: LoggedCell = {
  networkType: 'none',
  cellId: null,
  tac: null,
  pci: null,
  arfcn: null,
  strengthDbm: null,
  rsrq: null,
  sinr: null,
  rssi: null,
};

/** Returns null on NR, where the length of the node's part is not logged. */
function composeCellId(row: CsvRow, networkType: NetworkType): number | null {
  const localId = getIdentifier(row, 'CellID', 'cellId');
  if (networkType === '2G') {
    // A 2G cell that is not identified yet has the id 0.
    return localId || null;
  }
  const nodeId = getIdentifier(row, 'Node', 'cellId');
  const cellCount = CELL_COUNTS_PER_NODE[networkType];
  return nodeId === null || localId === null || cellCount === undefined
    ? null
    : nodeId * cellCount + localId;
}

function parseNeighborCells(row: CsvRow): NeighborCell[] {
  const neighborCells: NeighborCell[] = [];
  for (const columns of NEIGHBOR_COLUMNS) {
    const strengthDbm = getOptionalNumber(row, columns.strength);
    if (strengthDbm === null) {
      continue;
    }
    const cell = createNeighborCell({
      networkType: findNetworkType(row, columns.networkType) ?? 'unknown',
      arfcn: getIdentifier(row, columns.arfcn, 'arfcn'),
      pci: getIdentifier(row, columns.pci, 'pci'),
      strengthDbm,
      rsrq: getOptionalNumber(row, columns.rsrq),
    });
    const isUnavailable =
      cell?.networkType === '3G' &&
      strengthDbm === UNAVAILABLE_3G_NEIGHBOR_LEVEL;
    if (cell && !isUnavailable) {
      neighborCells.push(cell);
    }
  }
  return neighborCells;
}

/** On NSA, `cell` has the NR leg's values and the LTE anchor's identity. */
function splitNsaCell(
  row: CsvRow,
  cell: LoggedCell
): Omit<SimCells, 'neighborCells'> {
  const anchorRsrp =
    cell.networkType === 'NR'
      ? getOptionalNumber(row, 'SecondCell_RSRP')
      : null;
  if (anchorRsrp === null) {
    return { servingCell: cell };
  }
  return {
    servingCell: {
      ...cell,
      networkType: 'LTE',
      strengthDbm: anchorRsrp,
      rsrq: getOptionalNumber(row, 'SecondCell_RSRQ'),
      sinr: getOptionalNumber(row, 'SecondCell_SNR'),
    },
    nrLeg: { ...cell, pci: null, arfcn: null },
  };
}

export function parseSimCells(row: CsvRow): SimCells {
  const networkType = findNetworkType(row, 'NetworkTech');
  if (networkType === undefined) {
    throw new InvalidRowError('The NetworkTech column is not 2G, 3G, 4G or 5G');
  }
  const cell = parseCell(row, networkType, CELL_COLUMNS);
  if (networkType === 'unknown') {
    if (cell.strengthDbm === null) {
      throw new InvalidRowError('The row has no network type and no level');
    }
    if (NO_SERVICE_LEVELS.includes(cell.strengthDbm)) {
      return { servingCell: NO_SERVICE_CELL, neighborCells: [] };
    }
  }
  const { servingCell, nrLeg } = splitNsaCell(row, cell);
  servingCell.cellId ??= composeCellId(row, servingCell.networkType);
  return { servingCell, nrLeg, neighborCells: parseNeighborCells(row) };
}
