// Completes a serving LTE cell from the subscription's signal strength. Android
// caches that value, so it counts only if it is about as recent as the cell.
import { getValidValue } from '@wavetrail/shared';

import type { ModemReport, RawCell } from '../../platform/CellSource';

/** An older SINR would describe another street. */
const MAX_SINR_AGE_MS = 10_000;
/** Longer, because the modem reports an unchanged signal only now and then. */
const MAX_NR_SIGNAL_AGE_MS = 30_000;

/** Many modems give 0, 1 or nothing as an LTE cell's own SINR. */
export function getPreferredSinr(
  cell: RawCell,
  { lteSignal, signalUptimeMs }: ModemReport
): number | null {
  const cellSinr = getValidValue('sinr', cell.sinr);
  if (cell.networkType !== 'LTE' || !lteSignal) {
    return cellSinr;
  }
  const signalSinr = getValidValue('sinr', lteSignal.sinr);
  if (signalUptimeMs === null) {
    return cellSinr ?? signalSinr;
  }
  const isRecent = cell.uptimeMs - signalUptimeMs <= MAX_SINR_AGE_MS;
  return isRecent ? (signalSinr ?? cellSinr) : cellSinr;
}

/** Many modems leave the NR leg out of their list of cells. */
export function createUnlistedNrCell(
  anchorCell: RawCell,
  { nrSignal, signalUptimeMs }: ModemReport
): RawCell | null {
  const isOutdated =
    signalUptimeMs !== null &&
    anchorCell.uptimeMs - signalUptimeMs > MAX_NR_SIGNAL_AGE_MS;
  if (!nrSignal || isOutdated) {
    return null;
  }
  return {
    ...anchorCell,
    ...nrSignal,
    networkType: 'NR',
    connectionStatus: 'secondary',
    cellId: null,
    pci: null,
    arfcn: null,
    bands: [],
  };
}
