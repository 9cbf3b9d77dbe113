// The development entry point: creates and migrates the database, seeds it if
// it was created here, and serves the API.
import { createLogger } from '../src/config/logger';
import { startServer, waitForShutdownSignal } from '../src/startServer';
import {
  createDatabaseIfMissing,
  loadDevelopmentSettings,
} from './localDatabase';
import { seedDatabase, TEST_LOGINS, TEST_PASSWORD } from './seedDatabase';

const settings = loadDevelopmentSettings();

const isDevelopmentDatabase = await createDatabaseIfMissing(
  settings.databaseUrl
).catch(({ message, code }: NodeJS.ErrnoException) => {
  console.log(
    `PostgreSQL can't be reached at DATABASE_URL (${message || code}), so the API is off and the app runs on the device only.`
  );
  process.exit(0);
});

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
