// Who may read or change a fleet, and the lock that serializes its changes.
import type { Fleet } from '@wavetrail/shared';
import type { Pool } from 'pg';

import { ApiError } from '../ApiError';
import type { Queryable } from '../database/pool';
import { runInTransaction, type Transaction } from '../database/transaction';

export type FleetRole = Fleet['role'];

/** A user and the fleet that they address, of which they may not be a member. */
export interface FleetUser {
  fleetId: string;
  userId: string;
}

export async function findRole(
  database: Queryable,
  { fleetId, userId }: FleetUser
): Promise<FleetRole | undefined> {
  const { rows } = await database.query<{ role: FleetRole }>(
    'SELECT role FROM fleet_members WHERE fleet_id = $1 AND user_id = $2',
    [fleetId, userId]
  );
  return rows.at(0)?.role;
}

/** A fleet that does not exist gives the same error as somebody else's. */
export async function requireMember(
  database: Queryable,
  caller: FleetUser
): Promise<FleetRole> {
  const role = await findRole(database, caller);
  if (!role) {
    throw new ApiError('notFleetMember', 'You are not a member of this fleet.');
  }
  return role;
}

export function requireOwner(role: FleetRole): void {
  if (role !== 'owner') {
    throw new ApiError(
      'notFleetOwner',
      'Only the owner of the fleet can do this.'
    );
  }
}

/** Runs `operation` in a transaction that holds the fleet's lock. */
export function runWithFleetLock<Result>(
  pool: Pool,
  fleetId: string,
  operation: (transaction: Transaction) => Promise<Result>
): Promise<Result> {
  return runInTransaction(pool, [fleetId], async transaction => {
    await transaction.query('SELECT FROM fleets WHERE id = $1 FOR UPDATE', [
      fleetId,
    ]);
    return operation(transaction);
  });
}

/** `role` is read under the fleet's lock, so it holds until the commit. */
export function runAsMember<Result>(
  pool: Pool,
  caller: FleetUser,
  operation: (transaction: Transaction, role: FleetRole) => Promise<Result>
): Promise<Result> {
  return runWithFleetLock(pool, caller.fleetId, async transaction =>
    operation(transaction, await requireMember(transaction, caller))
  );
}
