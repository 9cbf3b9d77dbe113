// Password change, the account's uploads and account deletion.
import { changePasswordRequestSchema } from '@wavetrail/shared';
import { Router } from 'express';
import type { Pool } from 'pg';

import { limitByAccount } from '../middleware/rateLimit';
import {
  parseIdParameter,
  parseInput,
  readJsonBody,
} from '../middleware/validation';
import { deleteAccount } from '../services/accounts/deleteAccount';
import { changePassword } from '../services/accounts/passwords';
import { listAccountUploads } from '../services/fleets/uploadLists';
import { withdrawOwnUploads } from '../services/fleets/withdrawals';

export function createAccountRouter(pool: Pool): Router {
  const router = Router();

  router.post(
    '/account/password',
    limitByAccount(pool, 'passwordChangePerAccount'),
    readJsonBody,
    async (request, response) => {
      const passwords = parseInput(changePasswordRequestSchema, request.body);
      await changePassword(pool, response.locals.session, passwords);
      response.status(204).end();
    }
  );

  router.get('/account/uploads', async (_request, response) => {
    const { userId } = response.locals.session;
    response.json({ uploads: await listAccountUploads(pool, userId) });
  });

  router.delete(
    '/account/uploads/:fleetId{/:surveyId}',
    async (request, response) => {
      const { userId } = response.locals.session;
      const fleetId = parseIdParameter(request, 'fleetId');
      const surveyId =
        request.params.surveyId && parseIdParameter(request, 'surveyId');
      await withdrawOwnUploads(pool, { fleetId, userId }, surveyId);
      response.status(204).end();
    }
  );

  router.delete('/account', async (_request, response) => {
    await deleteAccount(pool, response.locals.session.userId);
    response.status(204).end();
  });

  return router;
}
