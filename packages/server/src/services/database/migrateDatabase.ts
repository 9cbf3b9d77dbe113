// Applies the pending SQL migrations, in one transaction.
import { runner } from 'node-pg-migrate';
import type { Logger } from 'pino';

import { MIGRATIONS_DIRECTORY } from '../../paths';
import { CONNECTION_TIMEOUT_MS } from './pool';

export async function migrateDatabase(
  databaseUrl: string,
  logger: Logger
): Promise<void> {
  const migrations = await runner({
    databaseUrl: {
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    },
    dir: MIGRATIONS_DIRECTORY,
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    // Processes that start together wait for the first one to finish.
    advisoryLockMode: 'wait',
    log: message => logger.debug(message),
  });
  for (const { name } of migrations) {
    logger.info({ migration: name }, 'Migration applied');
  }
}
