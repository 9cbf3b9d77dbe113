// Picks a SIM's serving cell, NR leg and neighbours from a modem's list of cells,
// which on some phones includes those of the other SIM.
import { sort } from 'd3-array';

import type { RawCell } from '../../platform/CellSource';

/** LTE precedes NR because Pixel 7 and Xiaomi mark an NSA leg as primary. */
const NETWORK_TYPE_PRIORITY: RawCell['networkType'][] = [
  'LTE',
  'NR',
  '3G',
  '2G',
];

/** What tells one SIM's cells from another's. */
interface Registration {
  /** Empty when unknown. */
  plmn: string;
  cellId: string | null;
  otherSimPlmns: string[];
}

export function getCellPlmn({ mcc, mnc }: RawCell): string | null {
  return mcc && mnc ? mcc + mnc : null;
}

function hasPlmn({ mcc, mnc }: RawCell, plmn: string): boolean {
  // Modems differ in how they pad an MNC, so it is compared as a number.
  return (
    mnc !== null &&
    mcc === plmn.slice(0, 3) &&
    Number(mnc) === Number(plmn.slice(3))
  );
}

function hasOtherPlmn(cell: RawCell, plmn: string): boolean {
  return plmn !== '' && getCellPlmn(cell) !== null && !hasPlmn(cell, plmn);
}

function isPrimaryCell(cell: RawCell): boolean {
  return (
    cell.connectionStatus === 'primary' ||
    (cell.isRegistered && cell.connectionStatus !== 'secondary')
  );
}

/** True also for an aggregated carrier and for an NR leg. */
export function isConnectedCell(cell: RawCell): boolean {
  return isPrimaryCell(cell) || cell.connectionStatus === 'secondary';
}

/**
 * A shared cell can report the first of its PLMNs, so another PLMN excludes a
 * cell only if another SIM is on it. The order of `cells` has no effect.
 */
export function findServingCell(
  cells: RawCell[],
  { plmn, cellId, otherSimPlmns }: Registration
): RawCell | null {
  const isRegisteredCell = (cell: RawCell): boolean =>
    cellId !== null && cell.cellId === cellId;
  const servesOtherSim = (cell: RawCell): boolean =>
    !isRegisteredCell(cell) &&
    hasOtherPlmn(cell, plmn) &&
    otherSimPlmns.some(otherPlmn => hasPlmn(cell, otherPlmn));
  const candidates = sort(
    cells.filter(cell => isPrimaryCell(cell) && !servesOtherSim(cell)),
    cell => !isRegisteredCell(cell),
    cell => cell.networkType === 'NR' && cell.cellId === null,
    cell => hasOtherPlmn(cell, plmn),
    cell => getCellPlmn(cell) === null,
    cell => NETWORK_TYPE_PRIORITY.indexOf(cell.networkType),
    cell => cell.connectionStatus !== 'primary',
    cell => cell.cellId ?? undefined
  );
  return candidates.at(0) ?? null;
}

function isForeignCell(
  cell: RawCell,
  servingCell: RawCell,
  plmn: string
): boolean {
  return (
    hasOtherPlmn(cell, plmn) && getCellPlmn(cell) !== getCellPlmn(servingCell)
  );
}

/** If `cells` includes another SIM's, a leg without a PLMN could be that SIM's. */
export function listNrLegs(
  cells: RawCell[],
  anchorCell: RawCell,
  plmn: string
): RawCell[] {
  const includesOtherSim = cells.some(
    cell => isPrimaryCell(cell) && isForeignCell(cell, anchorCell, plmn)
  );
  return cells.filter(
    cell =>
      cell.networkType === 'NR' &&
      isConnectedCell(cell) &&
      !isForeignCell(cell, anchorCell, plmn) &&
      !(includesOtherSim && getCellPlmn(cell) === null)
  );
}

/**
 * Returns the cells that the SIM on `plmn` hears and does not use. A neighbour
 * rarely has a PLMN, so it is taken to share that of the cells on its channel.
 */
export function listUnconnectedCells(
  cells: RawCell[],
  servingCell: RawCell,
  plmn: string
): RawCell[] {
  const foreignCells = cells.filter(cell =>
    isForeignCell(cell, servingCell, plmn)
  );
  const isOnForeignChannel = ({ networkType, arfcn }: RawCell): boolean =>
    arfcn !== servingCell.arfcn &&
    foreignCells.some(
      cell => cell.networkType === networkType && cell.arfcn === arfcn
    );
  return cells.filter(
    cell =>
      !isConnectedCell(cell) &&
      !foreignCells.includes(cell) &&
      !isOnForeignChannel(cell)
  );
}
