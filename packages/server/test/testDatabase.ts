// Throwaway databases on the PostgreSQL server that DATABASE_URL names.
import { randomBytes } from 'node:crypto';

import {
  createDatabaseIfMissing,
  dropDatabase,
  loadDevelopmentSettings,
  replaceDatabaseName,
} from '../dev/localDatabase';

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

export async function createEmptyDatabase(): Promise<TestDatabase> {
  const name = `wavetrail_test_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(loadDevelopmentSettings().databaseUrl, name);
  await createDatabaseIfMissing(url);
  return { url, drop: () => dropDatabase(url) };
}
