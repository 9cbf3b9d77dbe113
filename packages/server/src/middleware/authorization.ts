// Rejects a request without a session or a membership, before its body is read.
import type { RequestHandler } from 'express';
import type { Pool } from 'pg';

import {
  authenticateSession,
  createInvalidSessionError,
} from '../services/accounts/sessions';
import { requireMember } from '../services/fleets/access';
import { parseIdParameter } from './validation';

export function requireSession(pool: Pool): RequestHandler {
  return async (request, response, next) => {
    const match = request.get('Authorization')?.match(/^Bearer +(\S+)$/i);
    if (!match) {
      throw createInvalidSessionError();
    }
    response.locals.session = await authenticateSession(pool, match[1]);
    next();
  };
}

export function requireFleetMember(pool: Pool): RequestHandler {
  return async (request, response, next) => {
    const caller = {
      fleetId: parseIdParameter(request, 'fleetId'),
      userId: response.locals.session.userId,
    };
    await requireMember(pool, caller);
    response.locals.caller = caller;
    next();
  };
}
