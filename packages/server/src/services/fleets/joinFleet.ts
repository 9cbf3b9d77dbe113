// Joins a fleet by token and PIN. The locks on the user's and the fleet's rows
// make the member limit and the failure limits exact across processes.
import {
  MAX_FLEET_MEMBER_COUNT,
  type Fleet,
  type JoinFleetRequest,
} from '@wavetrail/shared';
import type { Pool } from 'pg';

import { lockUser } from '../accounts/users';
import { ApiError } from '../ApiError';
import { runInTransaction, type Transaction } from '../database/transaction';
import { hashLookupKey, verifySecret } from '../hashing';
import { RateLimitCounter } from '../RateLimitCounter';
import { findRole, type FleetUser } from './access';
import { listFleets } from './fleets';
import { insertMember } from './members';

async function requireUnlocked(counter: RateLimitCounter): Promise<void> {
  const remainingLockMs = await counter.getRemainingLockMs();
  if (remainingLockMs > 0) {
    throw new ApiError(
      'joinLocked',
      'Too many wrong attempts. Try again later.',
      remainingLockMs
    );
  }
}

/** The error for the failure that starts a lock has the lock's duration. */
async function recordJoinFailure(
  counters: RateLimitCounter[]
): Promise<ApiError> {
  let lockDurationMs = 0;
  for (const counter of counters) {
    await counter.recordFailure();
    lockDurationMs = Math.max(
      lockDurationMs,
      await counter.getRemainingLockMs()
    );
  }
  return new ApiError(
    'invalidInvitation',
    'Wrong token or PIN. Check both with the owner of the fleet.',
    lockDurationMs > 0 ? lockDurationMs : undefined
  );
}

/** Returns the id of the locked fleet, or the error of a recorded failure. */
async function verifyInvitation(
  transaction: Transaction,
  userId: string,
  { fleetToken, pin }: JoinFleetRequest
): Promise<string | ApiError> {
  const accountCounter = new RateLimitCounter(
    transaction,
    'joinFailurePerAccount',
    userId
  );
  // An unknown token locks too, or the lock would reveal which tokens exist.
  const tokenCounter = new RateLimitCounter(
    transaction,
    'joinFailurePerFleetToken',
    fleetToken
  );

  await lockUser(transaction, userId);
  await requireUnlocked(accountCounter);
  const { rows } = await transaction.query<{ id: string; pinHash: string }>(
    `SELECT id, pin_hash AS "pinHash" FROM fleets
     WHERE token_hash = $1 FOR UPDATE`,
    [hashLookupKey(fleetToken)]
  );
  await requireUnlocked(tokenCounter);

  if (await verifySecret(rows.at(0)?.pinHash, pin)) {
    return rows[0].id;
  }
  return recordJoinFailure([accountCounter, tokenCounter]);
}

/** Succeeds for an existing member, so that a request can be retried. */
async function admitMember(
  transaction: Transaction,
  member: FleetUser
): Promise<Fleet> {
  if (!(await findRole(transaction, member))) {
    await insertMember(transaction, member, 'member');
  }
  const [fleet] = await listFleets(transaction, member.userId);
  if (fleet.memberCount > MAX_FLEET_MEMBER_COUNT) {
    throw new ApiError('fleetFull', `Fleet full (${MAX_FLEET_MEMBER_COUNT})`);
  }
  return fleet;
}

export async function joinFleet(
  pool: Pool,
  userId: string,
  invitation: JoinFleetRequest
): Promise<Fleet> {
  const lockKeys = [userId, invitation.fleetToken];
  const result = await runInTransaction(pool, lockKeys, async transaction => {
    const fleetIdOrError = await verifyInvitation(
      transaction,
      userId,
      invitation
    );
    return fleetIdOrError instanceof ApiError
      ? fleetIdOrError
      : admitMember(transaction, { fleetId: fleetIdOrError, userId });
  });
  // Thrown after the commit, since a rollback would discard the failure count.
  if (result instanceof ApiError) {
    throw result;
  }
  return result;
}
