// Reads the fields of other apps' logs, which mark an unavailable value with
// dashes or with a sentinel such as Android's 2147483647.
import type { NetworkType } from '@wavetrail/shared';

import type { CsvRow } from '../../csv/CsvRow';

const ANDROID_UNAVAILABLE = 2 ** 31 - 1;

/** The greatest value of each identifier on any network type. */
const MAX_IDENTIFIERS = {
  cellId: 2 ** 36 - 1,
  tac: 2 ** 24 - 1,
  pci: 1007,
  arfcn: 3_279_165,
  networkCodePart: 999,
};

const NETWORK_TYPES_BY_NAME = new Map<string, NetworkType>([
  ['', 'unknown'],
  ['UNKNOWN', 'unknown'],
  ['2G', '2G'],
  ['GSM', '2G'],
  ['3G', '3G'],
  ['UMTS', '3G'],
  ['TD-SCDMA', '3G'],
  ['CDMA', '3G'],
  ['4G', 'LTE'],
  ['LTE', 'LTE'],
  ['5G', 'NR'],
  ['NR', 'NR'],
]);

/** Returns '' if the field is unavailable. */
export function getLogToken(row: CsvRow, column: string): string {
  const token = row.getToken(column);
  return token === '-' || token === '--' ? '' : token;
}

/** For a position or main value. Text that is not a number skips the row. */
export function getEssentialNumber(row: CsvRow, column: string): number | null {
  return getLogToken(row, column) === '' ? null : row.getNumber(column);
}

/** Returns null unless the format has `column` and the field is a number. */
export function getOptionalNumber(
  row: CsvRow,
  column: string | undefined
): number | null {
  if (column === undefined || getLogToken(row, column) === '') {
    return null;
  }
  const value = row.getNumberOrNaN(column);
  return Number.isFinite(value) ? value : null;
}

/**
 * Returns null for a sentinel, for a number that a spreadsheet has rounded
 * (6.87E+10), and for an IMEI or IMSI that a misaligned row puts in `column`.
 */
export function getIdentifier(
  row: CsvRow,
  column: string,
  kind: keyof typeof MAX_IDENTIFIERS
): number | null {
  const value = getOptionalNumber(row, column);
  const isValid =
    value !== null &&
    Number.isInteger(value) &&
    value >= 0 &&
    value <= MAX_IDENTIFIERS[kind] &&
    value !== ANDROID_UNAVAILABLE &&
    !/e/i.test(row.getField(column));
  return isValid ? value : null;
}

/** Returns undefined if the field holds text that names no network type. */
export function findNetworkType(
  row: CsvRow,
  column: string
): NetworkType | undefined {
  return NETWORK_TYPES_BY_NAME.get(getLogToken(row, column).toUpperCase());
}

/** Returns null unless the field is true or false, in any case, or 1 or 0. */
export function getBoolean(row: CsvRow, column: string): boolean | null {
  const token = row.getToken(column).toLowerCase();
  if (token === 'true' || token === '1') {
    return true;
  }
  return token === 'false' || token === '0' ? false : null;
}
