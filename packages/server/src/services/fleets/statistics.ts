// Counts what a fleet, and each person in it, has measured.
import {
  getRecentStartDate,
  type FleetTotals,
  type FleetUploader,
} from '@wavetrail/shared';

import type { Queryable } from '../database/pool';

/** Selects `uid` and the fields of MemberActivity for each uploader in fleet $1. */
export const MEMBER_ACTIVITY_QUERY = `
  SELECT uploads.*, coalesce(reading_count, 0)::integer AS "readingCount"
  FROM (
    SELECT user_id AS uid, count(*)::integer AS "uploadCount",
      to_char(max(uploaded_at) AT TIME ZONE 'UTC', 'YYYY-MM-DD')
        AS "lastUploadDate"
    FROM fleet_uploads WHERE fleet_id = $1 GROUP BY user_id
  ) AS uploads LEFT JOIN (
    SELECT uid, sum(sample_count) AS reading_count
    FROM (
      SELECT uploader_ids, sum(sample_count) AS sample_count
      FROM fleet_daily_aggregates WHERE fleet_id = $1 GROUP BY uploader_ids
    ) AS aggregates, unnest(uploader_ids) AS uid
    GROUP BY uid
  ) AS readings USING (uid)`;

/** Includes former members whose uploads remain. Ordered by name. */
export async function listUploaders(
  database: Queryable,
  fleetId: string
): Promise<FleetUploader[]> {
  const { rows } = await database.query<FleetUploader>(
    `SELECT activity.*, display_name AS "displayName", EXISTS (
       SELECT FROM fleet_members WHERE fleet_id = $1 AND user_id = uid
     ) AS "isMember"
     FROM (${MEMBER_ACTIVITY_QUERY}) AS activity JOIN users ON id = uid
     ORDER BY lower(display_name), uid`,
    [fleetId]
  );
  return rows;
}

/** Covers every signal type. What is new depends on the day of measurement. */
export async function getFleetTotals(
  database: Queryable,
  fleetId: string
): Promise<FleetTotals> {
  const { rows } = await database.query<FleetTotals>(
    `SELECT count(first_measured_on)::integer AS "heatCellCount",
       coalesce(sum(reading_count), 0)::integer AS "readingCount",
       count(*) FILTER (WHERE first_measured_on >= $2)::integer
         AS "newHeatCellCount",
       coalesce(sum(new_reading_count), 0)::integer AS "newReadingCount"
     FROM (
       SELECT sum(sample_count) AS reading_count,
         sum(sample_count) FILTER (WHERE measured_on >= $2) AS new_reading_count,
         min(measured_on) FILTER (WHERE last_measured_at IS NOT NULL)
           AS first_measured_on
       FROM fleet_daily_aggregates WHERE fleet_id = $1
       GROUP BY grid_row, grid_column
     ) AS heat_cells`,
    [fleetId, getRecentStartDate(Date.now())]
  );
  return rows[0];
}
