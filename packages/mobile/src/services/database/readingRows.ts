// Converts between readings and rows of the readings table.
import {
  FINEST_ZOOM_LEVEL,
  getDaylightPeriod,
  getGridCell,
} from '@wavetrail/shared';

import { CELL_DETAIL_FIELDS, type CellDetail } from '../../models/cellDetail';
import type { FollowedSource } from '../../models/followedSource';
import {
  decodeNeighborCell,
  encodeNeighborCell,
} from '../../models/neighborCell';
import { isScan, type RadioDetail, type Reading } from '../../models/reading';
import type { SqlValue } from '../../platform/Storage';

const NUMBER_COLUMNS = [
  't',
  'lat',
  'lon',
  'accuracyM',
  'speedMps',
  'value',
] as const satisfies (keyof Reading)[];

const TEXT_COLUMNS = [
  'type',
  'unit',
  'readingStatus',
] as const satisfies (keyof Reading)[];

const CELL_DETAIL_COLUMNS = CELL_DETAIL_FIELDS.map(field => field.key);

/** Without `rssi`, which is converted when it is stored. */
const RADIO_DETAIL_COLUMNS = [
  'transmitterId',
  'name',
  'frequencyMHz',
] as const satisfies (keyof RadioDetail)[];

export const RADIO_DETAIL_ROW_COLUMNS = [
  'readingKey',
  'rssi',
  ...RADIO_DETAIL_COLUMNS,
] as const;

/** Stored for an RSSI of null, so that it sorts above every valid level. */
export const ABOVE_RANGE_RSSI = 0;

/** The SQL for RadioDetail.rssi. */
export const RADIO_DETAIL_RSSI = `nullif(radioDetails.rssi, ${ABOVE_RANGE_RSSI})`;

/** Resolves two rows for one transmitter in one reading. */
export const KEEP_STRONGER_RSSI =
  'ON CONFLICT DO UPDATE SET rssi = max(rssi, excluded.rssi)';

export const READING_COLUMNS = [
  'readingKey',
  'id',
  'originalId',
  'gridRow',
  'gridColumn',
  'daylightPeriod',
  ...NUMBER_COLUMNS,
  ...TEXT_COLUMNS,
  ...CELL_DETAIL_COLUMNS,
] as const;

type ReadingRow = Partial<Record<(typeof READING_COLUMNS)[number], SqlValue>>;

/** `originalId` makes it a copy, which the heatmap does not count. */
export type NewReading = Reading & { originalId?: string };

function createCellColumns(cellDetail: CellDetail): ReadingRow {
  const tuples = cellDetail.neighborCells.map(encodeNeighborCell);
  const neighborCells = tuples.length > 0 ? JSON.stringify(tuples) : null;
  return { ...cellDetail, neighborCells };
}

export function createReadingRow(
  reading: NewReading,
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
    ...(reading.type === 'cellular'
      ? createCellColumns(reading.cellDetail)
      : {}),
  };
}

export function createRadioDetailRows(
  reading: Reading,
  readingKey: number
): (RadioDetail & { readingKey: number })[] {
  return isScan(reading)
    ? reading.radioDetails.map(radioDetail => ({
        readingKey,
        ...radioDetail,
        rssi: radioDetail.rssi ?? ABOVE_RANGE_RSSI,
      }))
    : [];
}

/**
 * Returns the SQL for getFollowedValue and isAboveRange of a row of `table`,
 * which has the columns of readings. Bind `parameter` to ?1.
 */
export function buildScanLevelSql(
  table: string,
  source: FollowedSource | null
): { followedValue: string; isAboveRange: string; parameter: string | null } {
  const [column, parameter] =
    source?.kind === 'network'
      ? ['name', source.name]
      : ['transmitterId', source?.transmitterId ?? null];
  const strongestRssi = `(
    SELECT max(details.rssi) FROM radioDetails AS details
    WHERE details.readingKey = ${table}.readingKey
      AND (?1 IS NULL OR details.${column} = ?1)
  )`;
  return {
    followedValue: `nullif(${strongestRssi}, ${ABOVE_RANGE_RSSI})`,
    isAboveRange: `(${table}.value IS NULL AND ${strongestRssi} IS ${ABOVE_RANGE_RSSI})`,
    parameter,
  };
}

/** Returns the arguments of json_object for `columns` of `table`. */
function buildJsonMembers(table: string, columns: readonly string[]): string {
  return columns.map(column => `'${column}', ${table}.${column}`).join(',');
}

/** A copy is read under its original's id, so that a fleet counts them once. */
const TEXT_MEMBERS = `'id', coalesce(readings.originalId, readings.id),
  ${buildJsonMembers('readings', TEXT_COLUMNS)}`;

/**
 * The result columns that parseSelectedReading expects. Most fields are in
 * one JSON value, but not NUMBER_COLUMNS, which it may round to 15 digits.
 */
export const READING_SELECTION = `
  ${NUMBER_COLUMNS.map(column => `readings.${column} AS ${column}`).join(',')},
  CASE
    WHEN readings.type = 'cellular' THEN json_object(
      ${TEXT_MEMBERS}, 'cellDetail',
      json_object(${buildJsonMembers('readings', CELL_DETAIL_COLUMNS)})
    )
    WHEN readings.type IN ('wifi', 'ble') THEN (
      SELECT json_object(${TEXT_MEMBERS}, 'radioDetails', json_group_array(
        json_object('rssi', ${RADIO_DETAIL_RSSI},
          ${buildJsonMembers('radioDetails', RADIO_DETAIL_COLUMNS)})
        ORDER BY radioDetails.rssi DESC, radioDetails.transmitterId
      ))
      FROM radioDetails WHERE radioDetails.readingKey = readings.readingKey
    )
    ELSE json_object(${TEXT_MEMBERS})
  END AS partialJson`;

export type SelectedReading = Pick<Reading, (typeof NUMBER_COLUMNS)[number]> & {
  partialJson: string;
};

export function parseSelectedReading(row: SelectedReading): Reading {
  const reading = JSON.parse(row.partialJson);
  for (const column of NUMBER_COLUMNS) {
    reading[column] = row[column];
  }
  if (reading.cellDetail) {
    const tuples = JSON.parse(reading.cellDetail.neighborCells ?? '[]');
    reading.cellDetail.neighborCells = tuples.map(decodeNeighborCell);
  }
  return reading;
}
