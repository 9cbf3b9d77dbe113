// Turns every error into the API's error body.
import { API_ERROR_STATUSES } from '@wavetrail/shared';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';

import { ApiError } from '../services/ApiError';
import { isDatabaseUnavailable } from '../services/database/pool';

/** The body parser's errors carry a 4xx status, and the limit if exceeded. */
const bodyErrorSchema = z.object({
  status: z.number().min(400).max(499),
  limit: z.number().optional(),
});

function convertError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof URIError) {
    return new ApiError('invalidRequest', 'path: Invalid percent-encoding.');
  }
  const { data: bodyError } = bodyErrorSchema.safeParse(error);
  if (bodyError?.limit) {
    return new ApiError(
      'payloadTooLarge',
      `body: Expected at most ${bodyError.limit} bytes after inflation.`
    );
  }
  if (bodyError) {
    return new ApiError(
      'invalidRequest',
      'body: Expected a JSON object in UTF-8, optionally compressed with gzip.'
    );
  }
  return isDatabaseUnavailable(error)
    ? new ApiError(
        'databaseUnavailable',
        'The server is unavailable. Try again in a moment.'
      )
    : new ApiError(
        'internalError',
        'Something went wrong on the server. Try again later.'
      );
}

export function handleErrors(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const { code, message, retryAfterMs } = convertError(error);
    const status = API_ERROR_STATUSES[code];
    if (status >= 500) {
      const timestamp = new Date().toISOString();
      const [day] = timestamp.split('T');
      const time = response.locals.isAnonymous ? day : timestamp;
      logger.error({ err: error, time }, 'Request failed');
    }
    if (status === 401) {
      response.set('WWW-Authenticate', 'Bearer');
    }
    if (retryAfterMs !== undefined) {
      const retryAfterSec = Math.max(1, Math.ceil(retryAfterMs / 1000));
      response.set('Retry-After', String(retryAfterSec));
    }
    response.status(status).json({ error: { code, message } });
  };
}
