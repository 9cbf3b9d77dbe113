// A user's password change and an operator's password reset.
import { randomBytes } from 'node:crypto';

import type { ChangePasswordRequest } from '@wavetrail/shared';
import type { Pool } from 'pg';

import { ApiError } from '../ApiError';
import { runInTransaction, type Transaction } from '../database/transaction';
import { hashSecret, verifySecret } from '../hashing';
import { revokeUserSessions, type Session } from './sessions';
import { findAndLockUser, lockUser } from './users';

const GENERATED_PASSWORD_BYTE_COUNT = 12;

async function storePassword(
  transaction: Transaction,
  userId: string,
  password: string
): Promise<void> {
  await transaction.query('UPDATE users SET password_hash = $2 WHERE id = $1', [
    userId,
    await hashSecret(password),
  ]);
}

/** Revokes every session of the account except the caller's. */
export function changePassword(
  pool: Pool,
  { userId, tokenHash }: Session,
  { currentPassword, newPassword }: ChangePasswordRequest
): Promise<void> {
  return runInTransaction(pool, [userId], async transaction => {
    const { passwordHash } = await lockUser(transaction, userId);
    if (!(await verifySecret(passwordHash, currentPassword))) {
      throw new ApiError('wrongPassword', 'Your current password is wrong.');
    }
    await storePassword(transaction, userId, newPassword);
    await revokeUserSessions(transaction, userId, tokenHash);
  });
}

/** Revokes every session of the account and returns a random password. */
export function resetPassword(pool: Pool, email: string): Promise<string> {
  return runInTransaction(pool, [email], async transaction => {
    const user = await findAndLockUser(transaction, 'email', email);
    if (!user) {
      throw new Error(`No account has the e-mail address ${email}.`);
    }
    const password = randomBytes(GENERATED_PASSWORD_BYTE_COUNT).toString(
      'base64url'
    );
    await storePassword(transaction, user.id, password);
    await revokeUserSessions(transaction, user.id);
    return password;
  });
}
