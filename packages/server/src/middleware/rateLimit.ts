// Applies a rate limit to a route, by client address or by account.
import type { Request, RequestHandler } from 'express';
import type { Pool } from 'pg';

import type { RateLimitName } from '../config/rateLimits';
import { RateLimitCounter } from '../services/RateLimitCounter';

/** Express reports no address once the client has disconnected. */
export function getClientAddress(request: Request): string {
  return request.ip ?? 'disconnected';
}

export function limitByAddress(
  pool: Pool,
  name: RateLimitName
): RequestHandler {
  return async (request, _response, next) => {
    const clientAddress = getClientAddress(request);
    await new RateLimitCounter(pool, name, clientAddress).consumeAttempt();
    next();
  };
}

export function limitByAccount(
  pool: Pool,
  name: RateLimitName
): RequestHandler {
  return async (_request, response, next) => {
    const { userId } = response.locals.session;
    await new RateLimitCounter(pool, name, userId).consumeAttempt();
    next();
  };
}
