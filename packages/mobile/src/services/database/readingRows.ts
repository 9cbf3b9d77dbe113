// Converts between readings and rows of the readings table.
import {
  FINEST_ZOOM_LEVEL,
  getDaylightPeriod,
  getGridCell,
} from '@wavetrail/shared';

import type { CellDetail, RadioDetail, Reading } from '../../models/reading';
import type { SqlValue } from '../../platform/Storage';

const BASE_COLUMNS = [
  'id',
  'type',
  't',
  'lat',
  'lon',
  'accuracyM',
  'speedMps',
  'value',
  'unit',
  'readingStatus',
] as const satisfies (keyof Reading)[];

const CELL_DETAIL_COLUMNS = [
  'carrier',
  'mcc',
  'mnc',
  'networkType',
  'cellId',
  'tac',
  'pci',
  'arfcn',
  'rsrp',
  'rsrq',
  'rssi',
  'sinr',
  'nrRsrp',
  'nrRsrq',
  'nrSinr',
] as const satisfies (keyof CellDetail)[];

export const RADIO_DETAIL_COLUMNS = [
  'transmitterId',
  'name',
  'rssi',
  'frequencyMHz',
] as const satisfies (keyof RadioDetail)[];

export const READING_COLUMNS = [
  'readingKey',
  'gridRow',
  'gridColumn',
  'daylightPeriod',
  ...BASE_COLUMNS,
  ...CELL_DETAIL_COLUMNS,
] as const;

type ReadingRow = Partial<Record<(typeof READING_COLUMNS)[number], SqlValue>>;

export function createReadingRow(
  reading: Reading,
  readingKey: number
): ReadingRow {
  const { row, column } = getGridCell(reading, FINEST_ZOOM_LEVEL);
  return {
    readingKey,
    gridRow: row,
    gridColumn: column,
    daylightPeriod:
      reading.type === 'light' ? getDaylightPeriod(reading.t, reading) : null,
    ...reading,
    ...(reading.type === 'cellular' ? reading.cellDetail : {}),
  };
}

function buildJsonObject(table: string, columns: readonly string[]): string {
  const pairs = columns.map(column => `'${column}', ${table}.${column}`);
  return `json_object(${pairs.join(',')})`;
}

/** The result columns that parseSelectedReading expects. */
export const READING_SELECTION = `
  ${BASE_COLUMNS.map(column => `readings.${column} AS ${column}`).join(',')},
  CASE
    WHEN readings.type = 'cellular' THEN json_object(
      'cellDetail', ${buildJsonObject('readings', CELL_DETAIL_COLUMNS)}
    )
    WHEN readings.type IN ('wifi', 'ble') THEN (
      SELECT json_object('radioDetails', json_group_array(
        ${buildJsonObject('radioDetails', RADIO_DETAIL_COLUMNS)}
        ORDER BY radioDetails.rssi DESC, radioDetails.transmitterId
      ))
      FROM radioDetails WHERE radioDetails.readingKey = readings.readingKey
    )
    ELSE '{}'
  END AS detailJson`;

export type SelectedReading = Pick<Reading, (typeof BASE_COLUMNS)[number]> & {
  detailJson: string;
};

export function parseSelectedReading(row: SelectedReading): Reading {
  const reading = JSON.parse(row.detailJson);
  for (const column of BASE_COLUMNS) {
    reading[column] = row[column];
  }
  return reading;
}
