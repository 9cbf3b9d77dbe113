// Password change and account deletion.
import { changePasswordRequestSchema } from '@wavetrail/shared';
import { Router } from 'express';
import type { Pool } from 'pg';

import { limitByAccount } from '../middleware/rateLimit';
import { parseInput, readJsonBody } from '../middleware/validation';
import { deleteAccount } from '../services/accounts/deleteAccount';
import { changePassword } from '../services/accounts/passwords';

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

  router.delete('/account', async (_request, response) => {
    await deleteAccount(pool, response.locals.session.userId);
    response.status(204).end();
  });

  return router;
}
