// Takes uploads out of a fleet.
import type { Pool } from 'pg';

import { ApiError } from '../ApiError';
import { runInTransaction, type Transaction } from '../database/transaction';
import { lockFleet, requireOwner, type FleetUser } from './access';
import { unlinkReadings } from './readings';

async function deleteUploads(
  transaction: Transaction,
  fleetId: string,
  uploads: { id: string }[]
): Promise<void> {
  const uploadIds = uploads.map(({ id }) => id);
  await unlinkReadings(transaction, fleetId, uploadIds);
  await transaction.query('DELETE FROM fleet_uploads WHERE id = ANY($1)', [
    uploadIds,
  ]);
}

export async function deleteUserUploads(
  transaction: Transaction,
  { fleetId, userId }: FleetUser
): Promise<void> {
  const { rows: uploads } = await transaction.query<{ id: string }>(
    'SELECT id FROM fleet_uploads WHERE fleet_id = $1 AND user_id = $2',
    [fleetId, userId]
  );
  await deleteUploads(transaction, fleetId, uploads);
}

/**
 * Withdraws the upload of `surveyId` by `uploaderId`. Without `uploaderId` it
 * withdraws the caller's own upload or, if there is none, every other one.
 */
export function withdrawSurvey(
  pool: Pool,
  caller: FleetUser,
  surveyId: string,
  uploaderId?: string
): Promise<void> {
  const { fleetId, userId } = caller;
  return runInTransaction(pool, async transaction => {
    const role = await lockFleet(transaction, caller);
    const { rows: uploads } = await transaction.query<{
      id: string;
      isOwn: boolean;
    }>(
      `SELECT id, user_id = $3 AS "isOwn" FROM fleet_uploads
       WHERE fleet_id = $1 AND survey_id = $2
         AND ($4::uuid IS NULL OR user_id = $4)`,
      [fleetId, surveyId, userId, uploaderId]
    );
    if (uploads.length === 0) {
      throw new ApiError('notFound', 'This survey is no longer in the fleet.');
    }
    const ownUpload = uploads.find(({ isOwn }) => isOwn);
    if (!ownUpload) {
      requireOwner(role);
    }
    await deleteUploads(
      transaction,
      fleetId,
      ownUpload ? [ownUpload] : uploads
    );
  });
}
