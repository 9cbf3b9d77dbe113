// Sign-up, sign-in, sign-out and the status of an account.
import { loginRequestSchema, signupRequestSchema } from '@wavetrail/shared';
import { Router } from 'express';
import type { Pool } from 'pg';

import { requireSession } from '../middleware/authorization';
import { getClientAddress, limitByAddress } from '../middleware/rateLimit';
import {
  parseIdParameter,
  parseInput,
  readJsonBody,
} from '../middleware/validation';
import {
  authenticateUser,
  createAccount,
} from '../services/accounts/authentication';
import { revokeSession } from '../services/accounts/sessions';
import { isAccountDeleted } from '../services/accounts/users';

export function createAuthRouter(pool: Pool): Router {
  const router = Router();

  router.post(
    '/auth/signup',
    limitByAddress(pool, 'signupPerAddress'),
    readJsonBody,
    async (request, response) => {
      const signup = parseInput(signupRequestSchema, request.body);
      response.status(201).json(await createAccount(pool, signup));
    }
  );

  router.post(
    '/auth/login',
    limitByAddress(pool, 'loginPerAddress'),
    readJsonBody,
    async (request, response) => {
      const credentials = parseInput(loginRequestSchema, request.body);
      const clientAddress = getClientAddress(request);
      response.json(await authenticateUser(pool, credentials, clientAddress));
    }
  );

  router.post(
    '/auth/logout',
    requireSession(pool),
    async (_request, response) => {
      await revokeSession(pool, response.locals.session);
      response.status(204).end();
    }
  );

  router.get(
    '/auth/accounts/:uid',
    limitByAddress(pool, 'loginPerAddress'),
    async (request, response) => {
      const userId = parseIdParameter(request, 'uid');
      response.json({ isDeleted: await isAccountDeleted(pool, userId) });
    }
  );

  return router;
}
