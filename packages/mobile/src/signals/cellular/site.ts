// Derives the base station and the sector from an LTE cell id.
import type { CellDetail } from '../../models/cellDetail';

/** An LTE cell id is a 20-bit eNB id followed by an 8-bit sector id. */
const SECTOR_ID_COUNT = 2 ** 8;
const CELL_ID_COUNT = 2 ** 28;

export interface Site {
  enbId: number;
  sectorId: number;
}

/** Null on other network types. On NR, each operator chooses its own split. */
export function getSite({
  networkType,
  cellId,
}: Pick<CellDetail, 'networkType' | 'cellId'>): Site | null {
  const id = Number(cellId);
  // Some logs hold only the sector's part of the id.
  const isWholeId =
    /^\d+$/.test(cellId) && id >= SECTOR_ID_COUNT && id < CELL_ID_COUNT;
  if (networkType !== 'LTE' || !isWholeId) {
    return null;
  }
  return {
    enbId: Math.floor(id / SECTOR_ID_COUNT),
    sectorId: id % SECTOR_ID_COUNT,
  };
}

export function describeSite({ enbId, sectorId }: Site): string {
  return `eNB ${enbId} · sector ${sectorId}`;
}
