// Receives uploads. An upload is one member's copy of one survey.
import {
  extendUploadBounds,
  type BoundingBox,
  type UploadRequest,
} from '@wavetrail/shared';
import type { Pool } from 'pg';

import { ApiError } from '../ApiError';
import type { Transaction } from '../database/transaction';
import { runAsMember, type FleetUser } from './access';
import { addReadings } from './readings';

/** Every heat request resolves and lists all of a fleet's carriers. */
const MAX_REPORTED_CARRIER_COUNT = 250;

interface StoredUpload {
  id: string;
  bounds: BoundingBox | null;
}

async function upsertUpload(
  transaction: Transaction,
  { fleetId, userId }: FleetUser,
  { id, name, signalType, startedAt }: UploadRequest['survey']
): Promise<StoredUpload> {
  const { rows } = await transaction.query<StoredUpload>(
    `INSERT INTO fleet_uploads
       (fleet_id, user_id, survey_id, name, signal_type, started_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (fleet_id, survey_id, user_id) DO UPDATE
       SET name = excluded.name, uploaded_at = now()
       WHERE fleet_uploads.signal_type = excluded.signal_type
     RETURNING id, bounds`,
    [fleetId, userId, id, name, signalType, new Date(startedAt).toISOString()]
  );
  if (rows.length === 0) {
    throw new ApiError(
      'invalidRequest',
      'survey.signalType: Differs from the earlier upload of this survey.'
    );
  }
  return rows[0];
}

async function enforceCarrierLimit(
  transaction: Transaction,
  fleetId: string
): Promise<void> {
  const { rows } = await transaction.query<{ count: number }>(
    `SELECT count(DISTINCT (carrier_code, carrier))::integer
     FROM fleet_heat_aggregates
     WHERE fleet_id = $1 AND zoom_level = 0 AND signal_type = 'cellular'`,
    [fleetId]
  );
  if (rows[0].count > MAX_REPORTED_CARRIER_COUNT) {
    throw new ApiError(
      'invalidRequest',
      `readings: Expected at most ${MAX_REPORTED_CARRIER_COUNT} pairs of carrier and carrierCode in a fleet.`
    );
  }
}

/** Adds to the caller's upload, and returns how many readings the fleet lacked. */
export function uploadSurvey(
  pool: Pool,
  caller: FleetUser,
  upload: UploadRequest
): Promise<number> {
  const { fleetId } = caller;
  return runAsMember(pool, caller, async transaction => {
    const { id, bounds } = await upsertUpload(
      transaction,
      caller,
      upload.survey
    );
    const { addedCount, linkedCount } = await addReadings(
      transaction,
      fleetId,
      id,
      upload
    );
    await enforceCarrierLimit(transaction, fleetId);
    await transaction.query(
      `UPDATE fleet_uploads SET reading_count = reading_count + $2, bounds = $3
       WHERE id = $1`,
      [id, linkedCount, extendUploadBounds(bounds, upload.readings)]
    );
    return addedCount;
  });
}
