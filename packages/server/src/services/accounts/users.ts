// Reads and locks rows of the users table.
import type { User } from '@wavetrail/shared';

import type { Queryable } from '../database/pool';
import type { Transaction } from '../database/transaction';
import { createInvalidSessionError } from './sessions';

interface UserRecord extends User {
  passwordHash: string;
}

/** NO KEY UPDATE does not block the foreign key checks of other transactions. */
export async function findAndLockUser(
  transaction: Transaction,
  column: 'id' | 'email',
  value: string
): Promise<UserRecord | undefined> {
  const { rows } = await transaction.query<UserRecord>(
    `SELECT id, email, display_name AS "displayName",
       password_hash AS "passwordHash"
     FROM users WHERE ${column} = $1 FOR NO KEY UPDATE`,
    [value]
  );
  return rows.at(0);
}

/** Throws if the account was deleted after its session was authenticated. */
export async function lockUser(
  transaction: Transaction,
  userId: string
): Promise<UserRecord> {
  const user = await findAndLockUser(transaction, 'id', userId);
  if (!user) {
    throw createInvalidSessionError();
  }
  return user;
}

export async function isAccountDeleted(
  database: Queryable,
  userId: string
): Promise<boolean> {
  const { rowCount } = await database.query('SELECT FROM users WHERE id = $1', [
    userId,
  ]);
  return rowCount === 0;
}
