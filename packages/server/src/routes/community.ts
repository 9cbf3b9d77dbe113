// The community layer. Its services never receive the caller's session.
import {
  communityBatchSchema,
  communityHeatRequestSchema,
} from '@wavetrail/shared';
import { Router } from 'express';
import type { Pool } from 'pg';

import { parseInput, readBatchBody } from '../middleware/validation';
import { addCommunityBatch } from '../services/community/contributions';
import { queryCommunityHeat } from '../services/heat/communityHeat';

export function createCommunityRouter(pool: Pool): Router {
  const router = Router();

  router.post('/community/cells', readBatchBody, async (request, response) => {
    const batch = parseInput(communityBatchSchema, request.body);
    await addCommunityBatch(pool, batch);
    response.status(204).end();
  });

  router.get('/community/heat', async (request, response) => {
    const heatRequest = parseInput(communityHeatRequestSchema, request.query);
    response.json(await queryCommunityHeat(pool, heatRequest));
  });

  return router;
}
