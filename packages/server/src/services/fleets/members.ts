// Adds, lists and removes the members of a fleet.
import type {
  FleetMember,
  MemberRemovalRequest,
  PinResponse,
} from '@wavetrail/shared';
import type { Pool } from 'pg';

import { ApiError } from '../ApiError';
import type { Queryable } from '../database/pool';
import type { Transaction } from '../database/transaction';
import {
  requireMember,
  requireOwner,
  runAsMember,
  type FleetRole,
  type FleetUser,
} from './access';
import { replacePin } from './invitations';
import { MEMBER_ACTIVITY_QUERY } from './statistics';
import { deleteUserUploads } from './withdrawals';

type MemberRow = Omit<FleetMember, 'joinedAt'> & { joinedAt: Date };

export async function insertMember(
  transaction: Transaction,
  { fleetId, userId }: FleetUser,
  role: FleetRole
): Promise<void> {
  const { rowCount } = await transaction.query(
    `INSERT INTO fleet_members (fleet_id, user_id, role)
     VALUES ($1, $2, $3) ON CONFLICT (user_id) DO NOTHING`,
    [fleetId, userId, role]
  );
  if (rowCount === 0) {
    throw new ApiError(
      'alreadyInFleet',
      'You are already in a fleet. Leave it first.'
    );
  }
}

export async function listMembers(
  database: Queryable,
  caller: FleetUser
): Promise<FleetMember[]> {
  requireOwner(await requireMember(database, caller));
  const { rows } = await database.query<MemberRow>(
    `SELECT id AS uid, display_name AS "displayName",
       joined_at AS "joinedAt", role, "lastUploadDate",
       coalesce("uploadCount", 0) AS "uploadCount",
       coalesce("readingCount", 0) AS "readingCount"
     FROM fleet_members JOIN users ON id = user_id
       LEFT JOIN (${MEMBER_ACTIVITY_QUERY}) AS activity ON uid = id
     WHERE fleet_id = $1 ORDER BY joined_at, id`,
    [caller.fleetId]
  );
  return rows.map(row => ({ ...row, joinedAt: row.joinedAt.toISOString() }));
}

async function deleteMember(
  transaction: Transaction,
  member: FleetUser,
  { withdrawUploads }: MemberRemovalRequest
): Promise<void> {
  const { rowCount } = await transaction.query(
    'DELETE FROM fleet_members WHERE fleet_id = $1 AND user_id = $2',
    [member.fleetId, member.userId]
  );
  if (rowCount === 0) {
    throw new ApiError('notFound', 'This person is no longer in the fleet.');
  }
  if (withdrawUploads) {
    await deleteUserUploads(transaction, member);
  }
}

export function leaveFleet(
  pool: Pool,
  caller: FleetUser,
  options: MemberRemovalRequest
): Promise<void> {
  return runAsMember(pool, caller, async (transaction, role) => {
    if (role === 'owner') {
      throw new ApiError(
        'ownerCannotLeave',
        'The owner cannot leave. Delete the fleet instead.'
      );
    }
    await deleteMember(transaction, caller, options);
  });
}

/** Also replaces the PIN, so that the removed member cannot join again. */
export function removeMember(
  pool: Pool,
  caller: FleetUser,
  memberId: string,
  options: MemberRemovalRequest
): Promise<PinResponse> {
  const { fleetId } = caller;
  return runAsMember(pool, caller, async (transaction, role) => {
    requireOwner(role);
    await deleteMember(transaction, { fleetId, userId: memberId }, options);
    return { pin: await replacePin(transaction, fleetId) };
  });
}
