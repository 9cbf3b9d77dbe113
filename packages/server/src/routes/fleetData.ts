// One fleet's uploads and heat.
import {
  fleetSurveyListRequestSchema,
  heatRequestSchema,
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
import { listUploads, uploadSurvey } from '../services/fleets/uploads';
import { withdrawSurvey } from '../services/fleets/withdrawals';
import { queryFleetHeat } from '../services/heat/fleetHeat';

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
    const { uploadedBy } = parseInput(
      fleetSurveyListRequestSchema,
      request.query
    );
    response.json({ surveys: await listUploads(pool, fleetId, uploadedBy) });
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

  router.get('/fleets/:fleetId/heat', async (request, response) => {
    const { fleetId } = response.locals.caller;
    const heatRequest = parseInput(heatRequestSchema, request.query);
    response.json(await queryFleetHeat(pool, fleetId, heatRequest));
  });

  return router;
}
