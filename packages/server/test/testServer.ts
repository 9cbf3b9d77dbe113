// The real server on a loopback port, with a throwaway database.
import type { Pool } from 'pg';

import { createLogger } from '../src/config/logger';
import { parseSettings } from '../src/config/settings';
import { startServer } from '../src/startServer';
import { createEmptyDatabase, type TestDatabase } from './testDatabase';

export interface TestServer {
  url: string;
  databaseUrl: string;
  pool: Pool;
  logLines: string[];
  /** Also drops the database. */
  stop(): Promise<void>;
}

/** `variables` are settings, such as PORT. The default port is ephemeral. */
export async function startTestServer(
  variables: NodeJS.ProcessEnv = {},
  existingDatabase?: TestDatabase
): Promise<TestServer> {
  const database = existingDatabase ?? (await createEmptyDatabase());
  const logLines: string[] = [];
  try {
    const server = await startServer(
      parseSettings({ PORT: '0', ...variables, DATABASE_URL: database.url }),
      createLogger('info', { write: line => logLines.push(line) })
    );
    return {
      url: `http://127.0.0.1:${server.port}`,
      databaseUrl: database.url,
      pool: server.pool,
      logLines,
      async stop() {
        await server.stop();
        await database.drop();
      },
    };
  } catch (error) {
    await database.drop();
    throw error;
  }
}
