// Builds the Express app from its middleware and routers.
import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { Settings } from './config/settings';
import { requireFleetMember, requireSession } from './middleware/authorization';
import { handleErrors } from './middleware/errorHandler';
import { logRequests, markAnonymous } from './middleware/requestLog';
import { createAccountRouter } from './routes/account';
import { createAuthRouter } from './routes/auth';
import { createCommunityRouter } from './routes/community';
import { createFleetDataRouter } from './routes/fleetData';
import { createFleetManagementRouter } from './routes/fleetManagement';
import { createFleetsRouter } from './routes/fleets';
import { createHealthRouter } from './routes/health';
import { ApiError } from './services/ApiError';

/** Compresses a heat response in one pass, in a third of the default's time. */
const COMPRESSION_OPTIONS = { level: 1, chunkSize: 128 * 1024 };

export function createApp(
  settings: Settings,
  pool: Pool,
  logger: Logger
): Express {
  const app = express();
  app.set('trust proxy', settings.trustProxyHopCount ?? 'loopback');
  app.disable('etag');

  app.use('/community', markAnonymous);
  app.use(logRequests(logger), helmet(), compression(COMPRESSION_OPTIONS));
  // A phone's HTTP cache would otherwise keep fleet data after sign-out.
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  app.use(createHealthRouter(pool), createAuthRouter(pool));

  app.use(['/account', '/community', '/fleets'], requireSession(pool));
  app.use(
    createAccountRouter(pool),
    createCommunityRouter(pool),
    createFleetsRouter(pool)
  );

  app.use('/fleets/:fleetId', requireFleetMember(pool));
  app.use(createFleetManagementRouter(pool), createFleetDataRouter(pool));

  app.use(() => {
    throw new ApiError('notFound', 'No endpoint matches this method and path.');
  });
  app.use(handleErrors(logger));
  return app;
}
