// Sign-up and sign-in, with their rate limits.
import type {
  LoginRequest,
  SessionResponse,
  SignupRequest,
} from '@wavetrail/shared';
import type { Pool } from 'pg';

import { ApiError } from '../ApiError';
import { runInTransaction } from '../database/transaction';
import { hashSecret, verifySecret } from '../hashing';
import { RateLimitCounter } from '../RateLimitCounter';
import { createSession } from './sessions';
import { findAndLockUser } from './users';

export async function createAccount(
  pool: Pool,
  { email, password, displayName }: SignupRequest
): Promise<SessionResponse> {
  const passwordHash = await hashSecret(password);
  return runInTransaction(pool, [email], async transaction => {
    const { rows } = await transaction.query<{ id: string }>(
      `INSERT INTO users (email, password_hash, display_name)
       VALUES ($1, $2, $3) ON CONFLICT (email) DO NOTHING RETURNING id`,
      [email, passwordHash, displayName]
    );
    if (rows.length === 0) {
      throw new ApiError(
        'emailInUse',
        'This e-mail address already has an account. Sign in instead.'
      );
    }
    const [{ id }] = rows;
    const sessionToken = await createSession(transaction, id);
    return { sessionToken, user: { id, email, displayName } };
  });
}

/** The row lock keeps a concurrent password change from missing this session. */
function exchangeCredentials(
  pool: Pool,
  { email, password }: LoginRequest
): Promise<SessionResponse> {
  return runInTransaction(pool, [email], async transaction => {
    const user = await findAndLockUser(transaction, 'email', email);
    const isPasswordCorrect = await verifySecret(user?.passwordHash, password);
    if (!user || !isPasswordCorrect) {
      throw new ApiError('invalidCredentials', 'Wrong e-mail or password.');
    }
    const { id, displayName } = user;
    const sessionToken = await createSession(transaction, id);
    return { sessionToken, user: { id, email, displayName } };
  });
}

export async function authenticateUser(
  pool: Pool,
  credentials: LoginRequest,
  clientAddress: string
): Promise<SessionResponse> {
  const { email } = credentials;
  const counters = [
    new RateLimitCounter(
      pool,
      'loginPerEmailAndAddress',
      `${email} ${clientAddress}`
    ),
    new RateLimitCounter(pool, 'loginPerEmail', email),
  ];
  // Counting before verification makes the limits hold for parallel attempts.
  for (const counter of counters) {
    await counter.consumeAttempt();
  }
  const session = await exchangeCredentials(pool, credentials);
  await Promise.all(counters.map(counter => counter.resetCount()));
  return session;
}
