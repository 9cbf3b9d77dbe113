// The community layer. Only the quota, which stores nothing, receives the caller.
import {
  buildBatchTotals,
  communityBatchSchema,
  communityHeatRequestSchema,
  compactHeatResponse,
} from '@wavetrail/shared';
import { Router } from 'express';
import type { Pool } from 'pg';

import { parseInput, readBatchBody } from '../middleware/validation';
import { hasAssignedMcc } from '../services/community/carrierRegistry';
import { ContributionQuota } from '../services/community/ContributionQuota';
import { addCommunityBatch } from '../services/community/contributions';
import { queryCommunityHeat } from '../services/heat/communityHeat';

export function createCommunityRouter(pool: Pool): Router {
  const router = Router();
  const quota = new ContributionQuota();

  router.post('/community/cells', readBatchBody, async (request, response) => {
    const batch = parseInput(communityBatchSchema, request.body);
    const { userId } = response.locals.session;
    const timeMs = Date.now();
    // A phone discards a rejected batch whole, so implausible entries are
    // omitted without an error.
    const totals = buildBatchTotals(batch.heatCells, timeMs).filter(total =>
      hasAssignedMcc(total.carrier)
    );
    const admittedTotals = quota.admitTotals(userId, totals, timeMs);
    await addCommunityBatch(pool, batch.batchId, admittedTotals);
    response.status(204).end();
  });

  router.get('/community/heat', async (request, response) => {
    const heatRequest = parseInput(communityHeatRequestSchema, request.query);
    const result = await queryCommunityHeat(pool, heatRequest);
    response.json(compactHeatResponse(result));
  });

  return router;
}
