// Stores each reading once in a fleet, linked to the uploads that hold it.
import {
  decodeGeohash7,
  GEOHASH_ZOOM_LEVEL,
  getDaylightPeriod,
  getGridCell,
  getPrimaryMetric,
  getUploadSignalType,
  READING_ID_SUFFIX_LENGTH,
  type GridCell,
  type SignalType,
  type UploadedReading,
  type UploadRequest,
} from '@wavetrail/shared';

import type { Transaction } from '../database/transaction';
import { DIMENSIONS } from '../heat/aggregateColumns';
import {
  buildDailyAggregateInsertion,
  rebuildDailyAggregates,
  removeUploadsFromDailyAggregates,
} from '../heat/dailyAggregates';
import {
  buildAggregateIncrement,
  rebuildAggregates,
} from '../heat/fleetAggregates';

const READING_COLUMNS = `id, t, grid_row, grid_column, value, rsrp, rsrq, rssi,
  sinr, is_out_of_range, ${DIMENSIONS}`;

function createReadingRow(
  reading: UploadedReading,
  signalType: SignalType
): object {
  const { id, geohash7, carrier, networkType, daylightPeriod, values } =
    reading;
  const time = new Date(reading.t);
  const coordinate = decodeGeohash7(geohash7);
  const { row, column } = getGridCell(coordinate, GEOHASH_ZOOM_LEVEL);
  const isCellular = signalType === 'cellular';
  return {
    id,
    t: time.toISOString(),
    grid_row: row,
    grid_column: column,
    value: values[getPrimaryMetric(signalType)],
    rsrp: values.rsrp,
    rsrq: values.rsrq,
    rssi: values.rssi,
    sinr: values.sinr,
    is_out_of_range: reading.readingStatus === 'outOfRange',
    signal_type: signalType,
    carrier: isCellular ? (carrier ?? '') : '',
    carrier_code: isCellular ? (reading.carrierCode ?? '') : '',
    network_type: isCellular ? (networkType ?? '') : '',
    daylight_period:
      signalType === 'light'
        ? (daylightPeriod ?? getDaylightPeriod(time.getTime(), coordinate))
        : '',
  };
}

async function insertMissingReadings(
  transaction: Transaction,
  fleetId: string,
  uploadId: string,
  { survey, readings }: UploadRequest
): Promise<number> {
  const signalType = getUploadSignalType(survey);
  const readingRows = readings.map(reading =>
    createReadingRow(reading, signalType)
  );
  const { rows } = await transaction.query<{ count: number }>(
    `WITH
       inserted AS (
         INSERT INTO fleet_readings (fleet_id, ${READING_COLUMNS})
         SELECT $1, ${READING_COLUMNS}
         FROM json_populate_recordset(NULL::fleet_readings, $2)
         ON CONFLICT (id, fleet_id) DO NOTHING
         RETURNING *, ARRAY[$3::bigint] AS upload_ids
       ),
       linked AS (
         INSERT INTO fleet_upload_readings (upload_id, reading_key)
         SELECT $3, reading_key FROM inserted
       ),
       aggregated AS (${buildAggregateIncrement('inserted')}),
       aggregated_daily AS (${buildDailyAggregateInsertion('inserted')})
     SELECT count(*)::integer FROM inserted`,
    [fleetId, JSON.stringify(readingRows), uploadId]
  );
  return rows[0].count;
}

async function linkStoredReadings(
  transaction: Transaction,
  fleetId: string,
  uploadId: string,
  readings: UploadedReading[]
): Promise<number> {
  const { rows } = await transaction.query<{ readingKey: string }>(
    `INSERT INTO fleet_upload_readings (upload_id, reading_key)
     SELECT $2, reading_key FROM fleet_readings
     WHERE fleet_id = $1 AND id = ANY($3) ORDER BY reading_key
     ON CONFLICT DO NOTHING RETURNING reading_key AS "readingKey"`,
    [fleetId, uploadId, readings.map(({ id }) => id)]
  );
  if (rows.length > 0) {
    const readingKeys = rows.map(row => row.readingKey);
    await rebuildDailyAggregates(transaction, fleetId, readingKeys);
  }
  return rows.length;
}

/** `addedCount` readings were new to the fleet, `linkedCount` to the upload. */
export async function addReadings(
  transaction: Transaction,
  fleetId: string,
  uploadId: string,
  upload: UploadRequest
): Promise<{ addedCount: number; linkedCount: number }> {
  const addedCount = await insertMissingReadings(
    transaction,
    fleetId,
    uploadId,
    upload
  );
  let linkedCount = addedCount;
  if (addedCount < upload.readings.length) {
    linkedCount += await linkStoredReadings(
      transaction,
      fleetId,
      uploadId,
      upload.readings
    );
  }
  return { addedCount, linkedCount };
}

/**
 * Unlinks the readings of the deleted uploads `uploadIds`, and deletes those
 * that no other upload holds, from the heat too.
 */
export async function unlinkReadings(
  transaction: Transaction,
  fleetId: string,
  uploadIds: string[]
): Promise<void> {
  const { rows: gridCells } = await transaction.query<GridCell>(
    `WITH deleted AS (
       DELETE FROM fleet_readings WHERE reading_key = ANY(ARRAY(
         SELECT reading_key FROM fleet_upload_readings AS link
         WHERE upload_id = ANY($1) AND (
           SELECT bool_and(upload_id = ANY($1)) FROM fleet_upload_readings
           WHERE reading_key = link.reading_key
         )
       ))
       RETURNING grid_row, grid_column
     )
     SELECT DISTINCT grid_row AS "row", grid_column AS "column" FROM deleted`,
    [uploadIds]
  );
  await transaction.query(
    'DELETE FROM fleet_upload_readings WHERE upload_id = ANY($1)',
    [uploadIds]
  );
  await removeUploadsFromDailyAggregates(transaction, uploadIds);
  await rebuildAggregates(transaction, fleetId, gridCells);
}

/** Like unlinkReadings, for part of one upload. Returns the unlinked count. */
export async function unlinkReadingsBySuffix(
  transaction: Transaction,
  fleetId: string,
  uploadId: string,
  readingIdSuffixes: string[]
): Promise<number> {
  const { rows } = await transaction.query<{ readingKey: string }>(
    `DELETE FROM fleet_upload_readings AS link
     WHERE upload_id = $1 AND (
       SELECT right(id::text, ${READING_ID_SUFFIX_LENGTH}) FROM fleet_readings
       WHERE reading_key = link.reading_key
     ) = ANY($2)
     RETURNING reading_key AS "readingKey"`,
    [uploadId, readingIdSuffixes]
  );
  if (rows.length === 0) {
    return 0;
  }
  const readingKeys = rows.map(row => row.readingKey);
  const { rows: gridCells } = await transaction.query<GridCell>(
    `WITH deleted AS (
       DELETE FROM fleet_readings WHERE reading_key = ANY(ARRAY(
         SELECT unnest($1::bigint[]) EXCEPT
         SELECT reading_key FROM fleet_upload_readings WHERE reading_key = ANY($1)
       ))
       RETURNING grid_row, grid_column
     )
     SELECT DISTINCT grid_row AS "row", grid_column AS "column" FROM deleted`,
    [readingKeys]
  );
  await rebuildDailyAggregates(transaction, fleetId, readingKeys);
  await rebuildAggregates(transaction, fleetId, gridCells);
  return rows.length;
}
