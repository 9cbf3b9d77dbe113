// The fake API's /auth and /account routes.
import { randomUUID } from 'node:crypto';

import {
  changePasswordRequestSchema,
  loginRequestSchema,
  signupRequestSchema,
  type SessionResponse,
} from '@wavetrail/shared';

import { parseInput, requireAccount, RouteError, type Routes } from './routing';
import { deleteUploads, type FakeApiState, type StoredAccount } from './state';

function createSession(
  state: FakeApiState,
  account: StoredAccount
): SessionResponse {
  const sessionToken = randomUUID();
  state.sessions.push({ sessionToken, account });
  return { sessionToken, user: account.user };
}

export const accountRoutes: Routes = {
  'POST /auth/signup': ({ state, body }) => {
    const { password, ...profile } = parseInput(signupRequestSchema, body);
    if (state.accounts.some(({ user }) => user.email === profile.email)) {
      throw new RouteError(
        'emailInUse',
        'An account with this e-mail address already exists.'
      );
    }
    const account = {
      user: { id: randomUUID(), ...profile },
      password,
      joinFailureCount: 0,
      joinLockedUntil: 0,
    };
    state.accounts.push(account);
    return { status: 201, body: createSession(state, account) };
  },

  'POST /auth/login': ({ state, body }) => {
    const { email, password } = parseInput(loginRequestSchema, body);
    const account = state.accounts.find(({ user }) => user.email === email);
    if (!account || account.password !== password) {
      throw new RouteError('invalidCredentials', 'Wrong e-mail or password.');
    }
    return { status: 200, body: createSession(state, account) };
  },

  'POST /auth/logout': context => {
    requireAccount(context);
    context.state.sessions = context.state.sessions.filter(
      ({ sessionToken }) => sessionToken !== context.sessionToken
    );
    return { status: 204 };
  },

  'GET /auth/accounts/:uid': ({ state, parameters }) => {
    const isDeleted = !state.accounts.some(
      ({ user }) => user.id === parameters.uid
    );
    return { status: 200, body: { isDeleted } };
  },

  'POST /account/password': context => {
    const account = requireAccount(context);
    const request = parseInput(changePasswordRequestSchema, context.body);
    if (account.password !== request.currentPassword) {
      throw new RouteError('wrongPassword', 'The current password is wrong.');
    }
    account.password = request.newPassword;
    context.state.sessions = context.state.sessions.filter(
      session =>
        session.account !== account ||
        session.sessionToken === context.sessionToken
    );
    return { status: 204 };
  },

  'DELETE /account': context => {
    const { state } = context;
    const account = requireAccount(context);
    const userId = account.user.id;
    state.accounts = state.accounts.filter(other => other !== account);
    state.sessions = state.sessions.filter(other => other.account !== account);
    state.fleets = state.fleets.filter(
      ({ members }) =>
        !members.some(({ uid, role }) => uid === userId && role === 'owner')
    );
    for (const fleet of state.fleets) {
      fleet.members = fleet.members.filter(({ uid }) => uid !== userId);
      deleteUploads(fleet, { uploadedBy: userId });
    }
    return { status: 204 };
  },
};
