// Builds a cellular measurement from the cells that another app logged together.
import {
  isLegacyNetworkType,
  type NetworkType,
  type ReportedCarrier,
} from '@wavetrail/shared';
import { groups, least } from 'd3-array';

import {
  UNKNOWN_CELL_DETAIL,
  type CellDetail,
} from '../../../../models/cellDetail';
import type { NeighborCell } from '../../../../models/neighborCell';
import type { CellularMeasurement } from '../../../../models/reading';
import { applyValueRange } from '../../../../models/validRange';
import type { CsvRow } from '../../csv/CsvRow';
import {
  getEssentialNumber,
  getIdentifier,
  getOptionalNumber,
} from './logFields';

/** LTE precedes NR, because some phones report an NSA leg as registered. */
const SERVING_PRIORITY: NetworkType[] = ['LTE', 'NR', '3G', '2G', 'unknown'];

/** The columns that describe a cell of one network type. */
export interface CellColumns {
  cellId: string;
  tac: string;
  pci: string;
  arfcn: string;
  /** RSSI on 2G, RSCP on 3G, otherwise RSRP. */
  strength: string;
  /** Read if `strength` is unavailable. */
  fallbackStrength?: string;
  rsrq?: string;
  sinr?: string;
  rssi?: string;
}

/** A cell with its values as logged, valid or not. */
export interface LoggedCell extends Pick<
  CellDetail,
  'networkType' | 'tac' | 'pci' | 'arfcn' | 'rsrq' | 'sinr' | 'rssi'
> {
  cellId: number | null;
  strengthDbm: number | null;
}

/** A cell of a log that has one row for each cell. */
export interface CellRow {
  row: CsvRow;
  cell: LoggedCell;
  /** MCC and MNC, or '' if unknown, as it is for most neighbours. */
  carrierCode: string;
  role: 'serving' | 'secondary' | 'neighbor';
}

/** What one SIM received at one time. */
export interface SimCells {
  servingCell: LoggedCell;
  nrLeg?: Pick<LoggedCell, 'strengthDbm' | 'rsrq' | 'sinr' | 'pci' | 'arfcn'>;
  neighborCells: NeighborCell[];
}

export function parseCell(
  row: CsvRow,
  networkType: NetworkType,
  columns: CellColumns
): LoggedCell {
  return {
    networkType,
    cellId: getIdentifier(row, columns.cellId, 'cellId'),
    tac: getIdentifier(row, columns.tac, 'tac'),
    pci: getIdentifier(row, columns.pci, 'pci'),
    arfcn: getIdentifier(row, columns.arfcn, 'arfcn'),
    strengthDbm:
      getEssentialNumber(row, columns.strength) ??
      getOptionalNumber(row, columns.fallbackStrength),
    rsrq: getOptionalNumber(row, columns.rsrq),
    sinr: getOptionalNumber(row, columns.sinr),
    rssi: getOptionalNumber(row, columns.rssi),
  };
}

/** Returns null for a cell without a network type or a strength. */
export function createNeighborCell({
  networkType,
  arfcn,
  pci,
  strengthDbm,
  rsrq,
}: Pick<LoggedCell, keyof NeighborCell>): NeighborCell | null {
  if (
    networkType === 'unknown' ||
    networkType === 'none' ||
    strengthDbm === null
  ) {
    return null;
  }
  return {
    networkType,
    arfcn,
    pci,
    strengthDbm,
    rsrq: isLegacyNetworkType(networkType) ? null : rsrq,
  };
}

/** Returns one serving row for each network on which the phone was registered. */
export function listServingRows(cellRows: CellRow[]): CellRow[] {
  const servingRows = cellRows.filter(({ role }) => role === 'serving');
  const rowsWithCode = servingRows.filter(
    ({ carrierCode }) => carrierCode !== ''
  );
  return groups(
    rowsWithCode.length > 0 ? rowsWithCode : servingRows,
    ({ carrierCode }) => carrierCode
  ).flatMap(
    ([, sameNetwork]) =>
      least(sameNetwork, ({ cell }) =>
        SERVING_PRIORITY.indexOf(cell.networkType)
      ) ?? []
  );
}

/** Sorts the other cells of the network of `servingRow` into NR leg and neighbours. */
export function collectSimCells(
  servingRow: CellRow,
  cellRows: CellRow[]
): SimCells {
  const otherRows = cellRows.filter(
    other =>
      other !== servingRow &&
      ['', servingRow.carrierCode].includes(other.carrierCode)
  );
  const nrLegRow =
    servingRow.cell.networkType === 'LTE'
      ? otherRows.find(
          ({ cell, role }) => cell.networkType === 'NR' && role !== 'neighbor'
        )
      : undefined;
  return {
    servingCell: servingRow.cell,
    nrLeg: nrLegRow?.cell,
    neighborCells: otherRows
      .filter(other => other !== nrLegRow)
      .flatMap(({ cell }) => createNeighborCell(cell) ?? []),
  };
}

/** A serving cell without a valid strength gives an `outOfRange` measurement. */
export function createCellularMeasurement(
  t: number,
  { servingCell, nrLeg, neighborCells }: SimCells,
  carrier: ReportedCarrier,
  simSlot: number | null
): CellularMeasurement {
  const { networkType, strengthDbm } = servingCell;
  const hasRsrp = networkType === 'LTE' || networkType === 'NR';
  const lteRssi = networkType === 'LTE' ? servingCell.rssi : null;
  return applyValueRange<CellularMeasurement>({
    type: 'cellular',
    t,
    readingStatus: 'fresh',
    value: strengthDbm,
    unit: 'dBm',
    cellDetail: {
      ...UNKNOWN_CELL_DETAIL,
      carrier: carrier.name,
      mcc: carrier.code.slice(0, 3),
      mnc: carrier.code.slice(3),
      networkType,
      cellId: String(servingCell.cellId ?? ''),
      tac: servingCell.tac,
      pci: servingCell.pci,
      arfcn: servingCell.arfcn,
      rsrp: hasRsrp ? strengthDbm : null,
      rsrq: hasRsrp ? servingCell.rsrq : null,
      sinr: hasRsrp ? servingCell.sinr : null,
      rssi: networkType === '2G' ? strengthDbm : lteRssi,
      nrRsrp: nrLeg?.strengthDbm ?? null,
      nrRsrq: nrLeg?.rsrq ?? null,
      nrSinr: nrLeg?.sinr ?? null,
      nrPci: nrLeg?.pci ?? null,
      nrArfcn: nrLeg?.arfcn ?? null,
      simSlot,
      neighborCells,
    },
  });
}
