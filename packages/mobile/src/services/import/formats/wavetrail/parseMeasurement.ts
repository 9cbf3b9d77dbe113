// Reads the measurement in a row, and applies the valid ranges to it.
import {
  getPrimaryMetric,
  getSignalStrengthRange,
  getValidValue,
  isInRange,
  METRIC_DEFINITIONS,
  SIGNAL_TYPES,
  type SignalType,
  type Unit,
  type ValueRange,
} from '@wavetrail/shared';

import {
  READING_STATUSES,
  type CellDetail,
  type Measurement,
  type RadioDetail,
  type ReadingStatus,
} from '../../../../models/reading';
import type { CsvColumn } from '../../../surveyFile/columns';
import type { CsvRow } from '../../csv/CsvRow';
import { InvalidRowError } from '../../SkippedRows';
import { parseCellDetail, parseUnsignedInteger } from './parseCellDetail';

/** Returns the one of `keywords` that the field holds, in any letter case. */
function parseKeyword<Keyword extends string>(
  row: CsvRow,
  column: CsvColumn,
  keywords: readonly Keyword[]
): Keyword {
  const token = row.getToken(column).toLowerCase();
  const keyword = keywords.find(candidate => candidate.toLowerCase() === token);
  if (keyword === undefined) {
    const expected = keywords.join(', ').replace(/, (\w+)$/, ' or $1');
    throw new InvalidRowError(`The ${column} column is not ${expected}`);
  }
  return keyword;
}

function parseUnit<Expected extends Unit>(
  row: CsvRow,
  ...units: Expected[]
): Expected {
  return parseKeyword(row, 'unit', units);
}

function parseReadingStatus(row: CsvRow, type: SignalType): ReadingStatus {
  if (row.getToken('reading_status') === '') {
    return 'fresh';
  }
  return parseKeyword(
    row,
    'reading_status',
    type === 'light' ? READING_STATUSES : ['fresh', 'stale']
  );
}

function parseValue(row: CsvRow, range: ValueRange): number {
  const value = row.getNumber('value');
  if (value === null) {
    throw new InvalidRowError('The value is missing');
  }
  if (!isInRange(value, range)) {
    throw new InvalidRowError('The value is outside the valid range');
  }
  return value;
}

function parseSignalStrength(
  row: CsvRow,
  { networkType }: CellDetail
): number | null {
  if (networkType !== 'none') {
    return parseValue(row, getSignalStrengthRange(networkType));
  }
  if (row.getNumber('value') !== null) {
    throw new InvalidRowError('The row has a value although it had no service');
  }
  return null;
}

/** Returns the row's one transmitter, or none for an empty scan. */
function parseRadioDetails(row: CsvRow, type: 'wifi' | 'ble'): RadioDetail[] {
  const transmitterId = row.getText('ap_id')?.trim();
  if (transmitterId === undefined) {
    return [];
  }
  const rssi = getValidValue(type, row.getNumber('rssi'));
  if (rssi === null) {
    throw new InvalidRowError('The RSSI is missing or outside the valid range');
  }
  const frequencyMHz = parseUnsignedInteger(row, 'frequency_mhz');
  return [{ transmitterId, name: row.getText('ap_name'), rssi, frequencyMHz }];
}

export function parseMeasurement(row: CsvRow): Measurement {
  const t = row.getTime('t');
  if (t === null) {
    throw new InvalidRowError(
      'The time is not a date and time with seconds, such as 2026-06-15 10:00:00'
    );
  }
  const type = parseKeyword(row, 'type', SIGNAL_TYPES);
  const readingStatus = parseReadingStatus(row, type);
  const { range } = METRIC_DEFINITIONS[getPrimaryMetric(type)];
  switch (type) {
    case 'cellular': {
      const cellDetail = parseCellDetail(row);
      const value = parseSignalStrength(row, cellDetail);
      const unit = value === null ? 'dBm' : parseUnit(row, 'dBm');
      return { type, t, readingStatus, value, unit, cellDetail };
    }
    case 'wifi':
    case 'ble': {
      const radioDetails = parseRadioDetails(row, type);
      const isEmpty = radioDetails.length === 0 && row.getToken('value') === '';
      const value = isEmpty ? null : parseValue(row, range);
      const unit = parseUnit(row, 'dBm');
      return { type, t, readingStatus, value, unit, radioDetails };
    }
    case 'sound': {
      const unit = parseUnit(row, 'dB', 'dBA');
      return { type, t, readingStatus, value: parseValue(row, range), unit };
    }
    case 'light': {
      const unit = parseUnit(row, 'lux');
      return { type, t, readingStatus, value: parseValue(row, range), unit };
    }
  }
}
