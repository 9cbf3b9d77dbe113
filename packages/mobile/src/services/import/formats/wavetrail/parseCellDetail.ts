// Reads the cellular columns of a row. An identifier whose digits a spreadsheet
// has lost becomes unknown; it is never guessed.
import { NETWORK_TYPES, type NetworkType } from '@wavetrail/shared';

import {
  buildCellDetail,
  type CellDetail,
  type CellDetailField,
  type CellDetailValue,
} from '../../../../models/cellDetail';
import { PLMN_SEPARATOR, type CsvColumn } from '../../../surveyFile/columns';
import { parseNeighborCells } from '../../../surveyFile/neighborCellText';
import { InvalidRowError } from '../../SkippedRows';
import { parseText, type WavetrailRow } from './parseText';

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

function parseIdentifier(row: WavetrailRow, column: CsvColumn): string {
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
  return parseText(row, column) ?? '';
}

/** Takes the leading zeros from `plmn`, unless the column has been edited. */
function restoreCode(row: WavetrailRow, column: 'mcc' | 'mnc'): string {
  const [mcc, mnc = ''] = row.getToken('plmn').split(PLMN_SEPARATOR);
  const plmnPart = column === 'mcc' ? mcc : mnc;
  return plmnPart !== '' && Number(plmnPart) === row.getNumberOrNaN(column)
    ? plmnPart
    : row.getToken(column);
}

function parseNetworkType(row: WavetrailRow): NetworkType {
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
  row: WavetrailRow,
  field: CellDetailField,
  networkType: NetworkType
): CellDetailValue {
  switch (field.kind) {
    case 'name':
      return parseText(row, field.csvColumn) ?? '';
    case 'mcc':
    case 'mnc':
      return restoreCode(row, field.csvColumn);
    case 'networkType':
      return networkType;
    case 'identifier':
      return parseIdentifier(row, field.csvColumn);
    case 'unsignedInteger':
      return row.getNumber(field.csvColumn);
    case 'metric':
      return networkType === 'none' ? null : row.getNumber(field.csvColumn);
    case 'neighborCells':
      return parseNeighborCells(row.getToken(field.csvColumn));
  }
}

export function parseCellDetail(row: WavetrailRow): CellDetail {
  const networkType = parseNetworkType(row);
  return buildCellDetail(field => parseCellField(row, field, networkType));
}
