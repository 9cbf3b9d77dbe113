import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';

import { dumpTables } from '../../test/fixtures';
import { createEmptyDatabase } from '../../test/testDatabase';

/** Runs the entry point until it has reported its test logins. */
async function runDevelopmentServer(databaseUrl) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/index.ts'], {
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: '0',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  createInterface(child.stdout).on('line', line => {
    if (line.startsWith('Test logins:')) {
      child.kill();
    }
  });
  await once(child, 'close');
}

async function openDatabase() {
  const database = await createEmptyDatabase();
  const pool = new pg.Pool({ connectionString: database.url });
  // Dropping the database terminates the connections that are still closing.
  pool.on('error', () => {});
  onTestFinished(() => pool.end().then(database.drop));
  return { ...database, pool };
}

test('a database that the development server creates is seeded', async () => {
  const { url, pool, drop } = await openDatabase();
  await drop();
  await runDevelopmentServer(url);
  expect((await dumpTables(pool)).users).toHaveLength(3);
});

test('a database that it did not create stays empty', async () => {
  const { url, pool } = await openDatabase();
  const name = new URL(url).pathname.slice(1);
  await pool.query(`COMMENT ON DATABASE ${name} IS NULL`);
  await runDevelopmentServer(url);
  expect(await dumpTables(pool)).toEqual({});
});
