// Takes uploads out of a fleet.
import type { Pool } from 'pg';

import { ApiError } from '../ApiError';
import type { Transaction } from '../database/transaction';
import {
  requireOwner,
  runAsMember,
  runWithFleetLock,
  type FleetUser,
} from './access';
import { unlinkReadings } from './readings';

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
