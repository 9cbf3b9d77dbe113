// Calls to /auth and /account.
import {
  accountStatusResponseSchema,
  sessionResponseSchema,
  type ChangePasswordRequest,
  type LoginRequest,
  type SessionResponse,
  type SignupRequest,
} from '@wavetrail/shared';

import type { HttpClient } from './HttpClient';

export function createAccount(
  client: HttpClient,
  body: SignupRequest
): Promise<SessionResponse> {
  return client.fetchJson(
    { method: 'POST', path: '/auth/signup', body },
    sessionResponseSchema
  );
}

export function createSession(
  client: HttpClient,
  body: LoginRequest
): Promise<SessionResponse> {
  return client.fetchJson(
    { method: 'POST', path: '/auth/login', body },
    sessionResponseSchema
  );
}

export function revokeSession(client: HttpClient): Promise<void> {
  return client.sendRequest({ method: 'POST', path: '/auth/logout' });
}

export function changePassword(
  client: HttpClient,
  body: ChangePasswordRequest
): Promise<void> {
  return client.sendRequest({
    method: 'POST',
    path: '/account/password',
    body,
  });
}

export function deleteAccount(client: HttpClient): Promise<void> {
  return client.sendRequest({ method: 'DELETE', path: '/account' });
}

/** Needs no session. */
export async function isAccountDeleted(
  client: HttpClient,
  userId: string
): Promise<boolean> {
  const { isDeleted } = await client.fetchJson(
    { method: 'GET', path: `/auth/accounts/${userId}` },
    accountStatusResponseSchema
  );
  return isDeleted;
}
