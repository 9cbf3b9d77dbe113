// Reads the cellular columns of a row. An identifier whose digits a spreadsheet
// has lost becomes unknown; it is never guessed.
import {
  getValidValue,
  MAX_CARRIER_LENGTH,
  NETWORK_TYPES,
  type NetworkType,
} from '@wavetrail/shared';

import {
  buildCellDetail,
  type CellDetail,
  type CellDetailField,
  type CellDetailValue,
} from '../../../../models/cellDetail';
import { PLMN_SEPARATOR, type CsvColumn } from '../../../surveyFile/columns';
import type { CsvRow } from '../../csv/CsvRow';
import { sanitizeText } from '../../sanitizeText';
import { InvalidRowError } from '../../SkippedRows';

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

function parseIdentifier(row: CsvRow, column: CsvColumn): string {
  const token = row.getToken(column);
  const integerMatch = FORMATTED_INTEGER_PATTERN.exec(token);
  if (integerMatch) {
    return integerMatch[1].replace(/\D/g, '');
  }
  const scientificMatch = SCIENTIFIC_PATTERN.exec(token);
  if (scientificMatch) {
    const [, firstDigit, decimals = '', exponent] = scientificMatch;
    return decimals.length === Number(exponent) ? firstDigit + decimals : '';
  }
  return row.getText(column) ?? '';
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

/** Takes the leading zeros from `plmn`, unless the column has been edited. */
function restoreCode(row: CsvRow, column: 'mcc' | 'mnc'): string {
  const [mcc, mnc = ''] = row.getToken('plmn').split(PLMN_SEPARATOR);
  const plmnPart = column === 'mcc' ? mcc : mnc;
  return plmnPart !== '' && Number(plmnPart) === row.getNumberOrNaN(column)
    ? plmnPart
    : row.getToken(column);
}

function parseMcc(row: CsvRow): string {
  const mcc = restoreCode(row, 'mcc');
  return /^\d{1,3}$/.test(mcc) ? mcc.padStart(3, '0') : '';
}

/** An MNC is not padded as an MCC is, because 1 may have been 01 or 001. */
function parseMnc(row: CsvRow): string {
  const mnc = restoreCode(row, 'mnc');
  return /^\d{2,3}$/.test(mnc) ? mnc : '';
}

function parseNetworkType(row: CsvRow): NetworkType {
  const networkType = NETWORK_TYPES_BY_NAME.get(
    row.getToken('network_type').toLowerCase()
  );
  if (!networkType) {
    throw new InvalidRowError(
      'The network type is not 2G, 3G, LTE, NR, unknown or none'
    );
  }
  return networkType;
}

function parseCellField(
  row: CsvRow,
  field: CellDetailField,
  networkType: NetworkType
): CellDetailValue {
  switch (field.kind) {
    case 'name':
      return sanitizeText(row.getText(field.csvColumn), MAX_CARRIER_LENGTH);
    case 'mcc':
      return parseMcc(row);
    case 'mnc':
      return parseMnc(row);
    case 'networkType':
      return networkType;
    case 'identifier':
      return parseIdentifier(row, field.csvColumn);
    case 'unsignedInteger':
      return parseUnsignedInteger(row, field.csvColumn);
    case 'metric':
      return networkType === 'none'
        ? null
        : getValidValue(field.metric, row.getNumber(field.csvColumn));
  }
}

export function parseCellDetail(row: CsvRow): CellDetail {
  const networkType = parseNetworkType(row);
  return buildCellDetail(field => parseCellField(row, field, networkType));
}
