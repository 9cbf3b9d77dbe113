// The fleet calls that need no membership: list, create and join.
import {
  createFleetRequestSchema,
  joinFleetRequestSchema,
} from '@wavetrail/shared';
import { Router } from 'express';
import type { Pool } from 'pg';

import { limitByAccount } from '../middleware/rateLimit';
import { parseInput, readJsonBody } from '../middleware/validation';
import { createFleet, listFleets } from '../services/fleets/fleets';
import { joinFleet } from '../services/fleets/joinFleet';

export function createFleetsRouter(pool: Pool): Router {
  const router = Router();
  const limitWrites = limitByAccount(pool, 'fleetWritePerAccount');

  router.get('/fleets', async (_request, response) => {
    const { userId } = response.locals.session;
    response.json({ fleets: await listFleets(pool, userId) });
  });

  router.post(
    '/fleets',
    limitWrites,
    readJsonBody,
    async (request, response) => {
      const { userId } = response.locals.session;
      const { name } = parseInput(createFleetRequestSchema, request.body);
      response.status(201).json(await createFleet(pool, userId, name));
    }
  );

  router.post(
    '/fleets/join',
    limitWrites,
    readJsonBody,
    async (request, response) => {
      const { userId } = response.locals.session;
      const invitation = parseInput(joinFleetRequestSchema, request.body);
      response.json({ fleet: await joinFleet(pool, userId, invitation) });
    }
  );

  return router;
}
