// One fleet's members, invitation and deletion.
import {
  joinFleetRequestSchema,
  memberRemovalRequestSchema,
  regeneratePinRequestSchema,
} from '@wavetrail/shared';
import { Router } from 'express';
import type { Pool } from 'pg';

import { limitByAccount } from '../middleware/rateLimit';
import {
  parseIdParameter,
  parseInput,
  readJsonBody,
} from '../middleware/validation';
import { deleteFleet } from '../services/fleets/fleets';
import {
  isInvitationValid,
  regenerateInvitation,
} from '../services/fleets/invitations';
import {
  leaveFleet,
  listMembers,
  removeMember,
} from '../services/fleets/members';

export function createFleetManagementRouter(pool: Pool): Router {
  const router = Router();

  router.delete('/fleets/:fleetId', async (_request, response) => {
    await deleteFleet(pool, response.locals.caller);
    response.status(204).end();
  });

  router.post(
    '/fleets/:fleetId/pin',
    limitByAccount(pool, 'fleetWritePerAccount'),
    readJsonBody,
    async (request, response) => {
      const { caller } = response.locals;
      const options = parseInput(regeneratePinRequestSchema, request.body);
      response.json(await regenerateInvitation(pool, caller, options));
    }
  );

  router.post(
    '/fleets/:fleetId/invitation/check',
    limitByAccount(pool, 'fleetWritePerAccount'),
    readJsonBody,
    async (request, response) => {
      const { caller } = response.locals;
      const invitation = parseInput(joinFleetRequestSchema, request.body);
      const isValid = await isInvitationValid(pool, caller, invitation);
      response.json({ isValid });
    }
  );

  router.get('/fleets/:fleetId/members', async (_request, response) => {
    response.json({ members: await listMembers(pool, response.locals.caller) });
  });

  router.delete('/fleets/:fleetId/members/:uid', async (request, response) => {
    const { caller } = response.locals;
    const memberId = parseIdParameter(request, 'uid');
    const options = parseInput(memberRemovalRequestSchema, request.query);
    if (memberId === caller.userId) {
      await leaveFleet(pool, caller, options);
      response.status(204).end();
    } else {
      response.json(await removeMember(pool, caller, memberId, options));
    }
  });

  return router;
}
