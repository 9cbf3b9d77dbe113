// Logs each request by its route pattern, never by its URL, user or address.
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Excludes a request from the log, where its position alone gives its time. */
export const markAnonymous: RequestHandler = (_request, response, next) => {
  response.locals.isAnonymous = true;
  next();
};

export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTimeMs = performance.now();
    response.on('close', () => {
      if (response.locals.isAnonymous) {
        return;
      }
      logger.info(
        {
          method: request.method,
          route: request.route?.path,
          status: response.headersSent ? response.statusCode : undefined,
          durationMs: Math.round(performance.now() - startTimeMs),
        },
        response.writableFinished ? 'Request completed' : 'Request aborted'
      );
    });
    next();
  };
}
