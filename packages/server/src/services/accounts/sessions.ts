// Sessions: random bearer tokens that are stored hashed and expire when unused.
import { randomBytes } from 'node:crypto';

import { ApiError } from '../ApiError';
import type { Queryable } from '../database/pool';
import type { Transaction } from '../database/transaction';
import { hashLookupKey } from '../hashing';

const MAX_IDLE_DAY_COUNT = 90;
const TOKEN_BYTE_COUNT = 32;
const IS_EXPIRED = `last_used_on < current_date - ${MAX_IDLE_DAY_COUNT}`;

export interface Session {
  userId: string;
  tokenHash: string;
}

export function createInvalidSessionError(): ApiError {
  return new ApiError('invalidSession', 'Sign in again to continue.');
}

/** Returns the session token, which cannot be recovered afterwards. */
export async function createSession(
  transaction: Transaction,
  userId: string
): Promise<string> {
  const sessionToken = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await transaction.query(
    'INSERT INTO sessions (token_hash, user_id) VALUES ($1, $2)',
    [hashLookupKey(sessionToken), userId]
  );
  return sessionToken;
}

/** Also postpones the session's expiry, with at most one write a day. */
export async function authenticateSession(
  database: Queryable,
  sessionToken: string
): Promise<Session> {
  const tokenHash = hashLookupKey(sessionToken);
  const { rows } = await database.query<{
    userId: string;
    isUsedToday: boolean;
  }>(
    `SELECT user_id AS "userId", last_used_on = current_date AS "isUsedToday"
     FROM sessions WHERE token_hash = $1 AND NOT (${IS_EXPIRED})`,
    [tokenHash]
  );
  if (rows.length === 0) {
    throw createInvalidSessionError();
  }
  const [{ userId, isUsedToday }] = rows;
  if (!isUsedToday) {
    await database.query(
      'UPDATE sessions SET last_used_on = current_date WHERE token_hash = $1',
      [tokenHash]
    );
  }
  return { userId, tokenHash };
}

export async function revokeSession(
  database: Queryable,
  { tokenHash }: Session
): Promise<void> {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [
    tokenHash,
  ]);
}

export async function revokeUserSessions(
  transaction: Transaction,
  userId: string,
  retainedTokenHash: string | null = null
): Promise<void> {
  await transaction.query(
    'DELETE FROM sessions WHERE user_id = $1 AND token_hash IS DISTINCT FROM $2',
    [userId, retainedTokenHash]
  );
}

export async function deleteExpiredSessions(
  database: Queryable
): Promise<void> {
  await database.query(`DELETE FROM sessions WHERE ${IS_EXPIRED}`);
}
