// Reads the cellular columns of a row. An identifier whose digits a spreadsheet
// has lost becomes unknown; it is never guessed.
import {
  getValidValue,
  MAX_CARRIER_LENGTH,
  NETWORK_TYPES,
  type Metric,
  type NetworkType,
} from '@wavetrail/shared';

import type { CellDetail } from '../../models/reading';
import { PLMN_SEPARATOR, type CsvColumn } from '../surveyFile/columns';
import type { CsvRow } from './CsvRow';
import { sanitizeText } from './sanitizeText';
import { InvalidRowError } from './SkippedRows';

const NETWORK_TYPES_BY_NAME = new Map<string, NetworkType>([
  ...NETWORK_TYPES.map(type => [type.toLowerCase(), type] as const),
  ['', 'unknown'],
  ['4g', 'LTE'],
  ['5g', 'NR'],
]);

const SCIENTIFIC_PATTERN = /^(\d)(?:[.,](\d+))?e\+(\d+)$/i;
/** An integer with digit grouping or zero decimals: 2,744,321 or 2744321.0. */
const FORMATTED_INTEGER_PATTERN =
  /^(\d{1,3}(?:[.,\s'’]\d{3})+|\d+)(?:[.,]0+)?$/;

function parseCellId(row: CsvRow): string {
  const token = row.getToken('cell_id');
  const integerMatch = FORMATTED_INTEGER_PATTERN.exec(token);
  if (integerMatch) {
    return integerMatch[1].replace(/\D/g, '');
  }
  const scientificMatch = SCIENTIFIC_PATTERN.exec(token);
  if (scientificMatch) {
    const [, firstDigit, decimals = '', exponent] = scientificMatch;
    return decimals.length === Number(exponent) ? firstDigit + decimals : '';
  }
  return row.getText('cell_id') ?? '';
}

/** Returns null unless the field is a whole number of zero or more. */
export function parseUnsignedInteger(
  row: CsvRow,
  column: CsvColumn
): number | null {
  const value = row.getNumber(column);
  return value !== null && Number.isSafeInteger(value) && value >= 0
    ? value
    : null;
}

/** Takes the leading zeros from `plmnPart`, unless the column has been edited. */
function restoreCode(
  row: CsvRow,
  column: CsvColumn,
  plmnPart: string = ''
): string {
  return plmnPart !== '' && Number(plmnPart) === row.getNumberOrNaN(column)
    ? plmnPart
    : row.getToken(column);
}

function parseNetworkCodes(row: CsvRow): Pick<CellDetail, 'mcc' | 'mnc'> {
  const [plmnMcc, plmnMnc] = row.getToken('plmn').split(PLMN_SEPARATOR);
  const mcc = restoreCode(row, 'mcc', plmnMcc);
  const mnc = restoreCode(row, 'mnc', plmnMnc);
  // An MCC always has three digits, but MNC 1 may have been 01 or 001.
  return {
    mcc: /^\d{1,3}$/.test(mcc) ? mcc.padStart(3, '0') : '',
    mnc: /^\d{2,3}$/.test(mnc) ? mnc : '',
  };
}

export function parseCellDetail(row: CsvRow): CellDetail {
  const networkType = NETWORK_TYPES_BY_NAME.get(
    row.getToken('network_type').toLowerCase()
  );
  if (!networkType) {
    throw new InvalidRowError(
      'The network type is not 2G, 3G, LTE, NR, unknown or none'
    );
  }
  const parseMetric = (metric: Metric, column: CsvColumn): number | null =>
    networkType === 'none'
      ? null
      : getValidValue(metric, row.getNumber(column));
  const { mcc, mnc } = parseNetworkCodes(row);
  return {
    carrier: sanitizeText(row.getText('carrier'), MAX_CARRIER_LENGTH),
    mcc,
    mnc,
    networkType,
    cellId: parseCellId(row),
    tac: parseUnsignedInteger(row, 'tac'),
    pci: parseUnsignedInteger(row, 'pci'),
    arfcn: parseUnsignedInteger(row, 'arfcn'),
    rsrp: parseMetric('rsrp', 'rsrp'),
    rsrq: parseMetric('rsrq', 'rsrq'),
    rssi: parseMetric('rssi', 'rssi'),
    sinr: parseMetric('sinr', 'sinr'),
    nrRsrp: parseMetric('rsrp', 'nr_rsrp'),
    nrRsrq: parseMetric('rsrq', 'nr_rsrq'),
    nrSinr: parseMetric('sinr', 'nr_sinr'),
  };
}
