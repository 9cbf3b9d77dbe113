// One fleet's uploads, heat and totals.
import {
  compactHeatResponse,
  fleetHeatRequestSchema,
  fleetSurveyListRequestSchema,
  heatPageRequestSchema,
  readingWithdrawalRequestSchema,
  uploadRequestSchema,
  withdrawalRequestSchema,
} from '@wavetrail/shared';
import { Router } from 'express';
import type { Pool } from 'pg';

import { limitByAccount } from '../middleware/rateLimit';
import {
  parseIdParameter,
  parseInput,
  readBatchBody,
} from '../middleware/validation';
import { getFleetTotals, listUploaders } from '../services/fleets/statistics';
import { listFleetUploads } from '../services/fleets/uploadLists';
import { uploadSurvey } from '../services/fleets/uploads';
import {
  withdrawReadings,
  withdrawSurvey,
} from '../services/fleets/withdrawals';
import { queryFleetHeat, queryFleetHeatPage } from '../services/heat/fleetHeat';

export function createFleetDataRouter(pool: Pool): Router {
  const router = Router();

  router.post(
    '/fleets/:fleetId/readings',
    limitByAccount(pool, 'uploadPerAccount'),
    readBatchBody,
    async (request, response) => {
      const { caller } = response.locals;
      const upload = parseInput(uploadRequestSchema, request.body);
      const addedReadingCount = await uploadSurvey(pool, caller, upload);
      response.json({ addedReadingCount });
    }
  );

  router.get('/fleets/:fleetId/surveys', async (request, response) => {
    const { fleetId } = response.locals.caller;
    const filter = parseInput(fleetSurveyListRequestSchema, request.query);
    response.json({ surveys: await listFleetUploads(pool, fleetId, filter) });
  });

  router.delete(
    '/fleets/:fleetId/surveys/:surveyId',
    async (request, response) => {
      const surveyId = parseIdParameter(request, 'surveyId');
      const { uploadedBy } = parseInput(withdrawalRequestSchema, request.query);
      await withdrawSurvey(pool, response.locals.caller, surveyId, uploadedBy);
      response.status(204).end();
    }
  );

  router.post(
    '/fleets/:fleetId/surveys/:surveyId/withdrawals',
    limitByAccount(pool, 'uploadPerAccount'),
    readBatchBody,
    async (request, response) => {
      const surveyId = parseIdParameter(request, 'surveyId');
      const body = parseInput(readingWithdrawalRequestSchema, request.body);
      await withdrawReadings(pool, response.locals.caller, surveyId, body);
      response.status(204).end();
    }
  );

  router.get('/fleets/:fleetId/heat', async (request, response) => {
    const { fleetId } = response.locals.caller;
    const heatRequest = parseInput(fleetHeatRequestSchema, request.query);
    const result = await queryFleetHeat(pool, fleetId, heatRequest);
    response.json(compactHeatResponse(result));
  });

  router.get('/fleets/:fleetId/cells', async (request, response) => {
    const { fleetId } = response.locals.caller;
    const pageRequest = parseInput(heatPageRequestSchema, request.query);
    const page = await queryFleetHeatPage(pool, fleetId, pageRequest);
    response.json(compactHeatResponse(page));
  });

  router.get('/fleets/:fleetId/totals', async (_request, response) => {
    response.json(await getFleetTotals(pool, response.locals.caller.fleetId));
  });

  router.get('/fleets/:fleetId/uploaders', async (_request, response) => {
    const { fleetId } = response.locals.caller;
    response.json({ uploaders: await listUploaders(pool, fleetId) });
  });

  return router;
}
