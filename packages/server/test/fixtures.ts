// Gives the tests of a file one real server, emptied before each test.
import type { Pool } from 'pg';
import { test as baseTest } from 'vitest';

import { TestClient } from './TestClient';
import { startTestServer, type TestServer } from './testServer';

/** Ordered so that each table precedes those that it references. */
const TABLES = [
  'community_batches',
  'community_cells',
  'community_heat_aggregates',
  'fleet_daily_aggregates',
  'fleet_heat_aggregates',
  'fleet_upload_readings',
  'fleet_readings',
  'fleet_uploads',
  'fleet_members',
  'fleets',
  'rate_limits',
  'sessions',
  'users',
];

/** Returns the rows of each table that has any. */
export async function dumpTables(
  pool: Pool
): Promise<Record<string, object[]>> {
  const dump: Record<string, object[]> = {};
  for (const table of TABLES) {
    const { rows } = await pool.query(`SELECT to_json(${table}) FROM ${table}`);
    if (rows.length > 0) {
      dump[table] = rows.map(row => row.to_json);
    }
  }
  return dump;
}

export const test = baseTest.extend<{ server: TestServer; api: TestClient }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Vitest requires destructuring.
    async ({}, use) => {
      const server = await startTestServer();
      await use(server);
      await server.stop();
    },
    { scope: 'file' },
  ],
  api: async ({ server }, use) => {
    await server.pool.query(
      TABLES.map(table => `DELETE FROM ${table}`).join(';')
    );
    await use(new TestClient(server.url));
  },
});
