// The development entry point: creates the database if it is missing, and serves
// the API. It upgrades and seeds only a database that it has created.
import { createLogger } from '../src/config/logger';
import { startServer, waitForShutdownSignal } from '../src/startServer';
import {
  createDatabaseIfMissing,
  hasOutdatedSchema,
  loadDevelopmentSettings,
} from './localDatabase';
import { seedDatabase, TEST_LOGINS, TEST_PASSWORD } from './seedDatabase';

/** Status 0 keeps `npm run dev` from reporting a failure. */
function exitWithoutApi(reason: string): never {
  console.log(`${reason} The API is off, and the app runs on the device only.`);
  process.exit(0);
}

const settings = loadDevelopmentSettings();

const isDevelopmentDatabase = await createDatabaseIfMissing(
  settings.databaseUrl
).catch(({ message, code }: NodeJS.ErrnoException) =>
  exitWithoutApi(
    `PostgreSQL can't be reached at DATABASE_URL (${message || code}).`
  )
);
if (!isDevelopmentDatabase && (await hasOutdatedSchema(settings.databaseUrl))) {
  exitWithoutApi(
    'The database at DATABASE_URL needs a migration, but npm run dev did not create it. Name a new database there, or upgrade this one as docs/deployment.md describes.'
  );
}

const server = await startServer(settings, createLogger(settings.logLevel));
console.log(`API: http://${settings.host}:${server.port}`);
if (isDevelopmentDatabase) {
  await seedDatabase(server.pool);
  const emails = Object.values(TEST_LOGINS).map(({ email }) => email);
  console.log(`Test logins: ${emails.join(', ')} (password: ${TEST_PASSWORD})`);
} else {
  console.log(
    'Test logins: none were added, because npm run dev did not create the database at DATABASE_URL.'
  );
}

await waitForShutdownSignal();
await server.stop();
