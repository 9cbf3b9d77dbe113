// Migrates the database, then serves the app and runs its job until stopped.
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Pool } from 'pg';
import type { Logger } from 'pino';

import { createApp } from './app';
import type { Settings } from './config/settings';
import { startExpiryJob } from './jobs/expiryJob';
import { migrateDatabase } from './services/database/migrateDatabase';
import { createPool } from './services/database/pool';

/** Above the 60 s for which common load balancers reuse an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
/** Below the 30 s after which Kubernetes sends SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 100;

interface RunningServer {
  port: number;
  pool: Pool;
  /** Finishes the requests in progress, then closes the pool. */
  stop(): Promise<void>;
}

async function drainConnections(server: Server): Promise<void> {
  // close() leaves a busy keep-alive connection open after its response.
  const idleTimer = setInterval(
    () => server.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS
  );
  const deadlineTimer = setTimeout(
    () => server.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS
  );
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

export async function startServer(
  settings: Settings,
  logger: Logger
): Promise<RunningServer> {
  await migrateDatabase(settings.databaseUrl, logger);
  const pool = createPool(settings, logger);
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createApp(settings, pool, logger)
  );
  await once(server.listen(settings.port, settings.host), 'listening');
  const stopExpiryJob = startExpiryJob(pool, logger);
  const { port } = server.address() as AddressInfo;
  logger.info({ host: settings.host, port }, 'Server listening');

  return {
    port,
    pool,
    async stop() {
      stopExpiryJob();
      await drainConnections(server);
      await pool.end();
      logger.info('Server stopped');
    },
  };
}

/** Later signals are ignored, since npm forwards a copy of the terminal's. */
export function waitForShutdownSignal(): Promise<unknown> {
  return new Promise(resolve => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
}
