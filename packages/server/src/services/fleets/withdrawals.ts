// Withdraws uploads, or some of their readings, from a fleet.
import {
  encodeGeohash7,
  extendUploadBounds,
  GEOHASH_ZOOM_LEVEL,
  getGridCellCenter,
  type BoundingBox,
  type GridCell,
  type ReadingWithdrawalRequest,
} from '@wavetrail/shared';
import type { Pool } from 'pg';

import { ApiError } from '../ApiError';
import type { Transaction } from '../database/transaction';
import {
  requireOwner,
  runAsMember,
  runWithFleetLock,
  type FleetUser,
} from './access';
import { unlinkReadings, unlinkReadingsBySuffix } from './readings';

/** Deletes the user's upload of `surveyId`, or all, and returns how many. */
export async function deleteUserUploads(
  transaction: Transaction,
  { fleetId, userId }: FleetUser,
  surveyId?: string
): Promise<number> {
  const { rows: uploads } = await transaction.query<{ id: string }>(
    `DELETE FROM fleet_uploads
     WHERE fleet_id = $1 AND user_id = $2
       AND ($3::uuid IS NULL OR survey_id = $3)
     RETURNING id`,
    [fleetId, userId, surveyId]
  );
  if (uploads.length > 0) {
    const uploadIds = uploads.map(({ id }) => id);
    await unlinkReadings(transaction, fleetId, uploadIds);
  }
  return uploads.length;
}

function createMissingUploadError(): ApiError {
  return new ApiError('notFound', 'This survey is no longer in the fleet.');
}

async function deleteExistingUploads(
  transaction: Transaction,
  uploader: FleetUser,
  surveyId?: string
): Promise<void> {
  if ((await deleteUserUploads(transaction, uploader, surveyId)) === 0) {
    throw createMissingUploadError();
  }
}

/** Only the owner may give an `uploaderId` other than their own. */
export function withdrawSurvey(
  pool: Pool,
  caller: FleetUser,
  surveyId: string,
  uploaderId: string = caller.userId
): Promise<void> {
  return runAsMember(pool, caller, async (transaction, role) => {
    if (uploaderId !== caller.userId) {
      requireOwner(role);
    }
    const uploader = { fleetId: caller.fleetId, userId: uploaderId };
    await deleteExistingUploads(transaction, uploader, surveyId);
  });
}

/** Withdraws the caller's upload of `surveyId`, or all. It needs no membership. */
export async function withdrawOwnUploads(
  pool: Pool,
  caller: FleetUser,
  surveyId?: string
): Promise<void> {
  // Without this check, anyone who knows a fleet's id could occupy its lock.
  const { rowCount } = await pool.query(
    'SELECT FROM fleet_uploads WHERE fleet_id = $1 AND user_id = $2 LIMIT 1',
    [caller.fleetId, caller.userId]
  );
  if (rowCount === 0) {
    throw createMissingUploadError();
  }
  await runWithFleetLock(pool, caller.fleetId, transaction =>
    deleteExistingUploads(transaction, caller, surveyId)
  );
}

/** Returns null for an upload without readings. */
async function computeUploadBounds(
  transaction: Transaction,
  uploadId: string
): Promise<BoundingBox | null> {
  const { rows: gridCells } = await transaction.query<GridCell>(
    `SELECT DISTINCT grid_row AS "row", grid_column AS "column"
     FROM fleet_readings WHERE reading_key = ANY(ARRAY(
       SELECT reading_key FROM fleet_upload_readings WHERE upload_id = $1
     ))`,
    [uploadId]
  );
  return extendUploadBounds(
    null,
    gridCells.map(gridCell => ({
      geohash7: encodeGeohash7(getGridCellCenter(gridCell, GEOHASH_ZOOM_LEVEL)),
    }))
  );
}

/** Withdraws readings from the caller's upload, which is deleted if none remain. */
export function withdrawReadings(
  pool: Pool,
  caller: FleetUser,
  surveyId: string,
  { readingIdSuffixes }: ReadingWithdrawalRequest
): Promise<void> {
  const { fleetId, userId } = caller;
  return runAsMember(pool, caller, async transaction => {
    const { rows } = await transaction.query<{ id: string }>(
      `SELECT id FROM fleet_uploads
       WHERE fleet_id = $1 AND user_id = $2 AND survey_id = $3`,
      [fleetId, userId, surveyId]
    );
    if (rows.length === 0) {
      throw createMissingUploadError();
    }
    const [{ id }] = rows;
    const unlinkedCount = await unlinkReadingsBySuffix(
      transaction,
      fleetId,
      id,
      readingIdSuffixes
    );
    if (unlinkedCount === 0) {
      return;
    }
    await transaction.query(
      `UPDATE fleet_uploads SET reading_count = reading_count - $2, bounds = $3
       WHERE id = $1`,
      [id, unlinkedCount, await computeUploadBounds(transaction, id)]
    );
    await transaction.query(
      'DELETE FROM fleet_uploads WHERE id = $1 AND reading_count = 0',
      [id]
    );
  });
}
