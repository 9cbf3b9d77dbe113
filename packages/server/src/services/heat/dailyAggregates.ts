// Keeps fleet_daily_aggregates equal to an aggregation of fleet_readings by UTC
// day and by the uploads that hold them. The caller holds the fleet's lock.
import {
  GEOHASH_ZOOM_LEVEL,
  getGridCellKey,
  type GridCell,
} from '@wavetrail/shared';

import type { Transaction } from '../database/transaction';
import {
  DIMENSIONS,
  IS_SAMPLE,
  STATISTIC_NAMES,
  STATISTICS_OF_READINGS,
} from './aggregateColumns';

const READING_DATE = `(t AT TIME ZONE 'UTC')::date`;
const GROUP_COLUMNS = `grid_row, grid_column, fleet_id, upload_ids, ${DIMENSIONS}`;

/** The readings of fleet $1 on the days $2, in the cells at rows $3, columns $4. */
const LINKED_READINGS = `(
  SELECT readings.*, ARRAY(
    SELECT upload_id FROM fleet_upload_readings
    WHERE reading_key = readings.reading_key ORDER BY upload_id
  ) AS upload_ids
  FROM unnest($3::integer[], $4::integer[]) AS cell (grid_row, grid_column)
    JOIN fleet_readings AS readings USING (grid_row, grid_column)
  WHERE fleet_id = $1 AND ${READING_DATE} = ANY($2)
) AS linked_readings`;

/** `relation` has the columns of fleet_readings, and upload_ids. */
export function buildDailyAggregateInsertion(relation: string): string {
  return `
    INSERT INTO fleet_daily_aggregates
      (zoom_level, uploader_ids, measured_on, ${GROUP_COLUMNS}, ${STATISTIC_NAMES})
    SELECT ${GEOHASH_ZOOM_LEVEL},
      ARRAY(SELECT DISTINCT user_id FROM fleet_uploads WHERE id = ANY(upload_ids)),
      aggregates.*
    FROM (
      SELECT ${READING_DATE}, ${GROUP_COLUMNS}, ${STATISTICS_OF_READINGS}
      FROM ${relation} WHERE ${IS_SAMPLE}
      GROUP BY ${READING_DATE}, ${GROUP_COLUMNS}
    ) AS aggregates`;
}

/** Recomputes the cells and days of stored readings that joined another upload. */
export async function rebuildDailyAggregates(
  transaction: Transaction,
  fleetId: string,
  readingKeys: string[]
): Promise<void> {
  const { rows: gridCells } = await transaction.query<
    GridCell & { dates: string[] }
  >(
    `SELECT grid_row AS "row", grid_column AS "column",
       json_agg(DISTINCT ${READING_DATE}) AS dates
     FROM fleet_readings WHERE reading_key = ANY($1)
     GROUP BY grid_row, grid_column`,
    [readingKeys]
  );
  const dates = [...new Set(gridCells.flatMap(gridCell => gridCell.dates))];
  const rows = gridCells.map(({ row }) => row);
  const columns = gridCells.map(({ column }) => column);
  await transaction.query(
    `DELETE FROM fleet_daily_aggregates
     WHERE fleet_id = $1 AND measured_on = ANY($2)
       AND grid_row || '/' || grid_column = ANY($3)`,
    [fleetId, dates, gridCells.map(getGridCellKey)]
  );
  await transaction.query(buildDailyAggregateInsertion(LINKED_READINGS), [
    fleetId,
    dates,
    rows,
    columns,
  ]);
}

/** The rows of `uploadIds` in fleet_uploads must be deleted already. */
export async function removeUploadsFromDailyAggregates(
  transaction: Transaction,
  uploadIds: string[]
): Promise<void> {
  await transaction.query(
    'DELETE FROM fleet_daily_aggregates WHERE upload_ids <@ $1',
    [uploadIds]
  );
  await transaction.query(
    `UPDATE fleet_daily_aggregates SET (upload_ids, uploader_ids) = (
       SELECT array_agg(id), array_agg(DISTINCT user_id) FROM fleet_uploads
       WHERE id = ANY(upload_ids)
     )
     WHERE upload_ids && $1`,
    [uploadIds]
  );
}
