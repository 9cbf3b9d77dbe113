// Undoes known vendor defects in a modem's report of a cell.
import { isLegacyNetworkType } from '@wavetrail/shared';

import type { ModemReport, RawCell } from '../../platform/CellSource';
import { isConnectedCell } from './servingCell';

interface CorrectionContext extends Pick<ModemReport, 'registeredCell'> {
  deviceModel: string;
}

type ModemCorrection = (cell: RawCell, context: CorrectionContext) => RawCell;

/** Zero, and all ones in 28, 31 and 36 bits. */
const PLACEHOLDER_CELL_IDS = ['0', '268435455', '2147483647', '68719476735'];
/** An area code has 24 bits on NR and 16 otherwise. All ones means unknown. */
const NR_TAC_LIMIT = 0xff_ffff;
const TAC_LIMIT = 0xffff;
const PLACEHOLDER_NEIGHBOR_DBM = -51;

/**
 * Sony, Huawei and Samsung phones report LTE values in tenths. Each limit
 * lies beyond Android's range for the field, and for RSRP beyond the sentinels
 * such as −164 too. SinrScaler deals with SINR.
 */
function scaleTenths(cell: RawCell): RawCell {
  const scaleValue = (value: number | null, limit: number): number | null =>
    value !== null && Math.abs(value) > limit ? value / 10 : value;
  return cell.networkType === 'LTE'
    ? {
        ...cell,
        rsrp: scaleValue(cell.rsrp, 439),
        rsrq: scaleValue(cell.rsrq, 34),
      }
    : cell;
}

/** RSRP in ASU is dBm + 140. From 44 up, it is taken for a missing sign. */
function convertAsuRsrp(cell: RawCell): RawCell {
  const { networkType, rsrp } = cell;
  return networkType === 'LTE' && rsrp !== null && rsrp > 0 && rsrp < 44
    ? { ...cell, rsrp: rsrp - 140 }
    : cell;
}

/** Huawei omits the sign. By itself, an RSRQ of up to 3 dB can be genuine. */
function restoreSigns(cell: RawCell): RawCell {
  const { rsrp, rsrq } = cell;
  const isRsrpUnsigned = rsrp !== null && rsrp > 0;
  const isRsrqUnsigned = rsrq !== null && rsrq > (isRsrpUnsigned ? 0 : 3);
  return {
    ...cell,
    rsrp: isRsrpUnsigned ? -rsrp : rsrp,
    rsrq: isRsrqUnsigned ? -rsrq : rsrq,
  };
}

function clearPlaceholderCellId(cell: RawCell): RawCell {
  return cell.cellId !== null && PLACEHOLDER_CELL_IDS.includes(cell.cellId)
    ? { ...cell, cellId: null }
    : cell;
}

/** MediaTek lists an NR cell that does not exist, with the best valid signal. */
function clearPlaceholderNrSignal(cell: RawCell): RawCell {
  const { networkType, cellId, rsrp, rsrq } = cell;
  return networkType === 'NR' && cellId === null && rsrp === -44 && rsrq === -3
    ? { ...cell, rsrp: null, rsrq: null, sinr: null }
    : cell;
}

/** Pixel phones report an unknown TAC as 16777215. */
function clearPlaceholderTac(cell: RawCell): RawCell {
  const limit = cell.networkType === 'NR' ? NR_TAC_LIMIT : TAC_LIMIT;
  return cell.tac !== null && cell.tac >= limit ? { ...cell, tac: null } : cell;
}

/** Samsung copies RSRP into RSSI. A real RSSI spans the band and is higher. */
function clearCopiedRssi(cell: RawCell): RawCell {
  return cell.networkType === 'LTE' && cell.rssi === cell.rsrp
    ? { ...cell, rssi: null }
    : cell;
}

/** Samsung reports an unavailable LTE SINR as 0, which is valid elsewhere. */
function clearSamsungZeroSinr(
  cell: RawCell,
  { deviceModel }: CorrectionContext
): RawCell {
  const isSamsung = /samsung|\bSM-/i.test(deviceModel);
  return isSamsung && cell.networkType === 'LTE' && cell.sinr === 0
    ? { ...cell, sinr: null }
    : cell;
}

/** Some Samsung phones swap a TAC's bytes, but not in the registration. */
function restoreTacByteOrder(
  cell: RawCell,
  { registeredCell }: CorrectionContext
): RawCell {
  if (cell.tac === null || cell.networkType === 'NR') {
    return cell;
  }
  const swappedTac = (cell.tac % 256) * 256 + Math.floor(cell.tac / 256);
  return swappedTac === registeredCell?.tac
    ? { ...cell, tac: swappedTac }
    : cell;
}

/** Samsung reports a 2G or 3G neighbour that it has not measured at −51 dBm. */
function clearPlaceholderNeighborLevel(cell: RawCell): RawCell {
  const isPlaceholder =
    isLegacyNetworkType(cell.networkType) &&
    !isConnectedCell(cell) &&
    cell.dbm === PLACEHOLDER_NEIGHBOR_DBM;
  return isPlaceholder ? { ...cell, dbm: null } : cell;
}

/** Tensor Pixels list a GSM neighbour as LTE, with only a PCI and an RSRP. */
function relabelGsmNeighbor(
  cell: RawCell,
  { deviceModel }: CorrectionContext
): RawCell {
  const isMislabelled =
    cell.networkType === 'LTE' &&
    !isConnectedCell(cell) &&
    [cell.arfcn, cell.rsrq, cell.rssi].every(field => field === null) &&
    /\bPixel\b/.test(deviceModel);
  return isMislabelled
    ? { ...cell, networkType: '2G', dbm: cell.rsrp, rsrp: null }
    : cell;
}

/** Scale and sign come first, because the later checks compare values. */
const MODEM_CORRECTIONS: ModemCorrection[] = [
  scaleTenths,
  convertAsuRsrp,
  restoreSigns,
  clearPlaceholderCellId,
  clearPlaceholderNrSignal,
  clearPlaceholderTac,
  restoreTacByteOrder,
  clearCopiedRssi,
  clearSamsungZeroSinr,
  clearPlaceholderNeighborLevel,
  relabelGsmNeighbor,
];

export function correctCell(
  rawCell: RawCell,
  context: CorrectionContext
): RawCell {
  return MODEM_CORRECTIONS.reduce(
    (cell, applyCorrection) => applyCorrection(cell, context),
    rawCell
  );
}
