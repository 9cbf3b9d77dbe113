// Reads the measurement in a row.
import { SIGNAL_TYPES, type SignalType, type Unit } from '@wavetrail/shared';

import type {
  Measurement,
  RadioDetail,
  ReadingStatus,
} from '../../../../models/reading';
import { SIGNAL_DEFINITIONS } from '../../../../signals/signalDefinitions';
import type { CsvColumn } from '../../../surveyFile/columns';
import { InvalidRowError } from '../../SkippedRows';
import { parseCellDetail } from './parseCellDetail';
import { parseText, type WavetrailRow } from './parseText';

/** Returns the one of `keywords` that the field holds, in any letter case. */
function parseKeyword<Keyword extends string>(
  row: WavetrailRow,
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
  row: WavetrailRow,
  ...units: Expected[]
): Expected {
  return parseKeyword(row, 'unit', units);
}

function parseReadingStatus(
  row: WavetrailRow,
  type: SignalType
): ReadingStatus {
  if (row.getToken('reading_status') === '') {
    return 'fresh';
  }
  return parseKeyword(
    row,
    'reading_status',
    SIGNAL_DEFINITIONS[type].readingStatuses
  );
}

/** Returns the row's one transmitter, or none for an empty scan. */
function parseRadioDetails(row: WavetrailRow): RadioDetail[] {
  const transmitterId = parseText(row, 'ap_id')?.trim();
  if (transmitterId === undefined) {
    return [];
  }
  return [
    {
      transmitterId,
      name: parseText(row, 'ap_name'),
      rssi: row.getNumber('rssi'),
      frequencyMHz: row.getNumber('frequency_mhz'),
    },
  ];
}

export function parseMeasurement(row: WavetrailRow): Measurement {
  const t = row.getTime('t');
  if (t === null) {
    throw new InvalidRowError(
      'The time is not a date and time with seconds, such as 2026-06-15 10:00:00'
    );
  }
  const type = parseKeyword(row, 'type', SIGNAL_TYPES);
  const readingStatus = parseReadingStatus(row, type);
  const value = row.getNumber('value');
  switch (type) {
    case 'cellular': {
      const cellDetail = parseCellDetail(row);
      const unit = value === null ? 'dBm' : parseUnit(row, 'dBm');
      return { type, t, readingStatus, value, unit, cellDetail };
    }
    case 'wifi':
    case 'ble': {
      const radioDetails = parseRadioDetails(row);
      const unit = parseUnit(row, 'dBm');
      return { type, t, readingStatus, value, unit, radioDetails };
    }
    case 'sound': {
      const unit = parseUnit(row, 'dB', 'dBA');
      return { type, t, readingStatus, value, unit };
    }
    case 'light': {
      const unit = parseUnit(row, 'lux');
      return { type, t, readingStatus, value, unit };
    }
  }
}
