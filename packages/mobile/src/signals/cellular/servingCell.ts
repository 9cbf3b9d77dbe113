// Picks the data SIM's serving cell, and its NR leg on 5G NSA, from a modem's
// list of cells.
import { getValidValue } from '@wavetrail/shared';
import { sort } from 'd3-array';

import type { ModemReport, RawCell } from '../../platform/CellSource';
import { correctCell } from './modemCorrections';

/** LTE precedes NR because Pixel 7 and Xiaomi mark an NSA leg as primary. */
const NETWORK_TYPE_PRIORITY: RawCell['networkType'][] = [
  'LTE',
  'NR',
  '3G',
  '2G',
];

export interface ServingCells {
  servingCell: RawCell;
  nrLeg: RawCell | null;
}

export function getCellPlmn({ mcc, mnc }: RawCell): string | null {
  return mcc && mnc ? mcc + mnc : null;
}

/** False only if the cell is known to be on another network than `plmn`. */
function canBelongToNetwork(cell: RawCell, plmn: string): boolean {
  // Modems differ in how they pad an MNC, so it is compared as a number.
  return (
    plmn === '' ||
    getCellPlmn(cell) === null ||
    (cell.mcc === plmn.slice(0, 3) &&
      Number(cell.mnc) === Number(plmn.slice(3)))
  );
}

function isPrimaryCell(cell: RawCell): boolean {
  return (
    cell.connectionStatus === 'primary' ||
    (cell.isRegistered && cell.connectionStatus !== 'secondary')
  );
}

function findNrLeg(
  cells: RawCell[],
  anchorCell: RawCell,
  { nrSignal }: ModemReport,
  deviceModel: string
): RawCell | null {
  const candidates = cells.filter(
    cell =>
      cell.networkType === 'NR' &&
      (isPrimaryCell(cell) || cell.connectionStatus === 'secondary')
  );
  if (nrSignal) {
    const unlistedCell: RawCell = {
      ...anchorCell,
      ...nrSignal,
      networkType: 'NR',
      cellId: null,
    };
    candidates.push(correctCell(unlistedCell, deviceModel));
  }
  return (
    candidates.find(cell => getValidValue('rsrp', cell.rsrp) !== null) ?? null
  );
}

/** The result does not depend on the order of the report's cells. */
export function findServingCells(
  report: ModemReport,
  plmn: string,
  deviceModel: string
): ServingCells | null {
  const cells = sort(
    report.cells
      .filter(cell => canBelongToNetwork(cell, plmn))
      .map(cell => correctCell(cell, deviceModel)),
    cell => cell.networkType === 'NR' && cell.cellId === null,
    cell => getCellPlmn(cell) === null,
    cell => NETWORK_TYPE_PRIORITY.indexOf(cell.networkType),
    cell => cell.connectionStatus !== 'primary',
    cell => cell.cellId ?? undefined
  );
  const servingCell = cells.find(isPrimaryCell);
  if (!servingCell) {
    return null;
  }
  return {
    servingCell,
    nrLeg:
      servingCell.networkType === 'LTE'
        ? findNrLeg(cells, servingCell, report, deviceModel)
        : null,
  };
}
