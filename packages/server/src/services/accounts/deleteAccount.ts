// Deletes an account with its sessions, membership, uploads and owned fleet.
import type { Pool } from 'pg';

import { runInTransaction } from '../database/transaction';
import { findRole } from '../fleets/access';
import { deleteFleetRows } from '../fleets/fleets';
import { deleteUserUploads } from '../fleets/withdrawals';
import { lockUser } from './users';

/** Includes the fleets that user $1 has left, since their uploads stay there. */
const USER_FLEETS_QUERY = `
  SELECT id FROM fleets WHERE id IN (
    SELECT fleet_id FROM fleet_members WHERE user_id = $1
    UNION SELECT fleet_id FROM fleet_uploads WHERE user_id = $1
  ) ORDER BY id`;

export async function deleteAccount(pool: Pool, userId: string): Promise<void> {
  const { rows } = await pool.query<{ id: string }>(USER_FLEETS_QUERY, [
    userId,
  ]);
  const lockKeys = [userId, ...rows.map(fleet => fleet.id)];
  await runInTransaction(pool, lockKeys, async transaction => {
    await lockUser(transaction, userId);
    const { rows: fleets } = await transaction.query<{ id: string }>(
      `${USER_FLEETS_QUERY} FOR UPDATE`,
      [userId]
    );
    for (const { id: fleetId } of fleets) {
      if ((await findRole(transaction, { fleetId, userId })) === 'owner') {
        await deleteFleetRows(transaction, fleetId);
      } else {
        await deleteUserUploads(transaction, { fleetId, userId });
      }
    }
    await transaction.query('DELETE FROM users WHERE id = $1', [userId]);
  });
}
