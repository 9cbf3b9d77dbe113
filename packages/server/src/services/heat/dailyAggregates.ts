// Keeps fleet_daily_aggregates equal to an aggregation of fleet_readings by UTC
// day and by the uploads that hold them. The caller holds the fleet's lock.
import { GEOHASH_ZOOM_LEVEL } from '@wavetrail/shared';

import type { Transaction } from '../database/transaction';
import {
  DIMENSIONS,
  IS_SAMPLE,
  STATISTIC_NAMES,
  STATISTICS_OF_READINGS,
} from './aggregateColumns';

/** Consecutive values of reading_key. It is stored, so it must not change. */
const BLOCK_SIZE = 256;

const GROUP_COLUMNS = `grid_row, grid_column, fleet_id, upload_ids, ${DIMENSIONS}`;
const GROUP_EXPRESSIONS = `(t AT TIME ZONE 'UTC')::date,
  reading_key / ${BLOCK_SIZE}, ${GROUP_COLUMNS}`;

/** The readings of fleet $1 in the blocks $2. */
const LINKED_READINGS = `(
  SELECT readings.*, ARRAY(
    SELECT upload_id FROM fleet_upload_readings
    WHERE reading_key = readings.reading_key ORDER BY upload_id
  ) AS upload_ids
  FROM fleet_readings AS readings
  WHERE fleet_id = $1 AND reading_key = ANY(ARRAY(
    SELECT block * ${BLOCK_SIZE} + generate_series(0, ${BLOCK_SIZE - 1})
    FROM unnest($2::bigint[]) AS block
  ))
) AS linked_readings`;

/** `relation` has the columns of fleet_readings, and upload_ids. */
export function buildDailyAggregateInsertion(relation: string): string {
  return `
    INSERT INTO fleet_daily_aggregates (zoom_level, uploader_ids, measured_on,
      reading_block, ${GROUP_COLUMNS}, ${STATISTIC_NAMES})
    SELECT ${GEOHASH_ZOOM_LEVEL},
      ARRAY(SELECT DISTINCT user_id FROM fleet_uploads WHERE id = ANY(upload_ids)),
      aggregates.*
    FROM (
      SELECT ${GROUP_EXPRESSIONS}, ${STATISTICS_OF_READINGS}
      FROM ${relation} WHERE ${IS_SAMPLE} GROUP BY ${GROUP_EXPRESSIONS}
    ) AS aggregates`;
}

/**
 * Recomputes the blocks of stored readings whose set of uploads changed. The
 * cost does not depend on how many readings their cells hold.
 */
export async function rebuildDailyAggregates(
  transaction: Transaction,
  fleetId: string,
  readingKeys: string[]
): Promise<void> {
  const blocks = new Set(
    readingKeys.map(readingKey => Math.floor(Number(readingKey) / BLOCK_SIZE))
  );
  const parameters = [fleetId, [...blocks]];
  await transaction.query(
    `DELETE FROM fleet_daily_aggregates
     WHERE fleet_id = $1 AND reading_block = ANY($2)`,
    parameters
  );
  await transaction.query(
    buildDailyAggregateInsertion(LINKED_READINGS),
    parameters
  );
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
