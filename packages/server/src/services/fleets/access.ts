// Who may read or change a fleet, and the lock that serializes its changes.
import type { Fleet } from '@wavetrail/shared';

import { ApiError } from '../ApiError';
import type { Queryable } from '../database/pool';
import type { Transaction } from '../database/transaction';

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

/** Returns the caller's role, read after the lock so that it cannot change. */
export async function lockFleet(
  transaction: Transaction,
  caller: FleetUser
): Promise<FleetRole> {
  await transaction.query('SELECT FROM fleets WHERE id = $1 FOR UPDATE', [
    caller.fleetId,
  ]);
  return requireMember(transaction, caller);
}
