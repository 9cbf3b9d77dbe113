// Creates, lists and deletes fleets.
import type { CreateFleetResponse, Fleet } from '@wavetrail/shared';
import type { Pool } from 'pg';

import { lockUser } from '../accounts/users';
import type { Queryable } from '../database/pool';
import { runInTransaction, type Transaction } from '../database/transaction';
import { hashLookupKey, hashSecret } from '../hashing';
import { requireOwner, runAsMember, type FleetUser } from './access';
import { generateFleetToken, generatePin } from './invitations';
import { insertMember } from './members';

/** Returns at most one fleet. */
export async function listFleets(
  database: Queryable,
  userId: string
): Promise<Fleet[]> {
  const { rows } = await database.query<Fleet>(
    `SELECT id, name, role, (
       SELECT count(*)::integer FROM fleet_members WHERE fleet_id = fleets.id
     ) AS "memberCount"
     FROM fleet_members JOIN fleets ON id = fleet_id WHERE user_id = $1`,
    [userId]
  );
  return rows;
}

export async function createFleet(
  pool: Pool,
  userId: string,
  name: string
): Promise<CreateFleetResponse> {
  const fleetToken = generateFleetToken();
  const pin = generatePin();
  const pinHash = await hashSecret(pin);
  return runInTransaction(pool, [userId], async transaction => {
    await lockUser(transaction, userId);
    const { rows } = await transaction.query<{ id: string }>(
      `INSERT INTO fleets (name, token_hash, pin_hash)
       VALUES ($1, $2, $3) RETURNING id`,
      [name, hashLookupKey(fleetToken), pinHash]
    );
    await insertMember(transaction, { fleetId: rows[0].id, userId }, 'owner');
    const [fleet] = await listFleets(transaction, userId);
    return { fleet, fleetToken, pin };
  });
}

export async function deleteFleetRows(
  transaction: Transaction,
  fleetId: string
): Promise<void> {
  const statements = [
    // An array is scanned in key order. IN visits the readings in hash order,
    // which for a large fleet takes longer than the app's request timeout.
    `WITH links AS (
       DELETE FROM fleet_upload_readings
       WHERE upload_id IN (SELECT id FROM fleet_uploads WHERE fleet_id = $1)
       RETURNING reading_key
     )
     DELETE FROM fleet_readings
     WHERE reading_key = ANY(ARRAY(SELECT reading_key FROM links))`,
    'DELETE FROM fleet_heat_aggregates WHERE fleet_id = $1',
    'DELETE FROM fleet_daily_aggregates WHERE fleet_id = $1',
    'DELETE FROM fleet_uploads WHERE fleet_id = $1',
    'DELETE FROM fleets WHERE id = $1',
  ];
  for (const statement of statements) {
    await transaction.query(statement, [fleetId]);
  }
}

export function deleteFleet(pool: Pool, caller: FleetUser): Promise<void> {
  return runAsMember(pool, caller, async (transaction, role) => {
    requireOwner(role);
    await deleteFleetRows(transaction, caller.fleetId);
  });
}
