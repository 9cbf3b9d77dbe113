// The cells that a modem hears beside the serving one.
import {
  getSignalStrengthRange,
  getValidValue,
  isInRange,
  isLegacyNetworkType,
} from '@wavetrail/shared';
import { groups, max, sort } from 'd3-array';

const MAX_NEIGHBOR_CELL_COUNT = 6;

export const RADIO_NETWORK_TYPES = ['2G', '3G', 'LTE', 'NR'] as const;

export type RadioNetworkType = (typeof RADIO_NETWORK_TYPES)[number];

/** A modem rarely knows a neighbour's cell id, so ARFCN and PCI identify it. */
export interface NeighborCell {
  networkType: RadioNetworkType;
  arfcn: number | null;
  /** The BSIC on 2G and the PSC on 3G. */
  pci: number | null;
  /** RSSI on 2G, RSCP on 3G, otherwise RSRP. */
  strengthDbm: number;
  rsrq: number | null;
}

/** The compact form of a NeighborCell, for the database and for CSV. */
export type NeighborTuple = [
  networkType: RadioNetworkType,
  arfcn: number | null,
  pci: number | null,
  strengthDbm: number,
  rsrq: number | null,
];

interface PhysicalIdentity extends Pick<NeighborCell, 'arfcn' | 'pci'> {
  networkType: string;
}

export function encodeNeighborCell(cell: NeighborCell): NeighborTuple {
  return [cell.networkType, cell.arfcn, cell.pci, cell.strengthDbm, cell.rsrq];
}

export function decodeNeighborCell(tuple: NeighborTuple): NeighborCell {
  const [networkType, arfcn, pci, strengthDbm, rsrq] = tuple;
  return { networkType, arfcn, pci, strengthDbm, rsrq };
}

export function getPhysicalCellKey(cell: PhysicalIdentity): string {
  return `${cell.networkType}/${cell.arfcn}/${cell.pci}`;
}

/**
 * Returns the neighbours that a reading holds, strongest first: each cell once,
 * with a valid strength, and never `servingCell` itself.
 */
export function selectNeighborCells(
  candidates: readonly NeighborCell[],
  servingCell: PhysicalIdentity
): readonly NeighborCell[] {
  if (candidates.length === 0) {
    return candidates;
  }
  const servingKey = getPhysicalCellKey(servingCell);
  const validCells = candidates.filter(cell =>
    isInRange(cell.strengthDbm, getSignalStrengthRange(cell.networkType))
  );
  return groups(
    sort(validCells, cell => -cell.strengthDbm),
    getPhysicalCellKey
  )
    .filter(([key]) => key !== servingKey)
    .slice(0, MAX_NEIGHBOR_CELL_COUNT)
    .map(([, [cell]]) => ({ ...cell, rsrq: getValidValue('rsrq', cell.rsrq) }));
}

/** Returns the RSRP of the strongest LTE or NR neighbour. */
export function getNeighborRsrp(
  neighborCells: readonly NeighborCell[]
): number | null {
  return (
    max(neighborCells, cell =>
      isLegacyNetworkType(cell.networkType) ? null : cell.strengthDbm
    ) ?? null
  );
}
