import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createInterface } from 'node:readline';

import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';

import { dumpTables } from '../../test/fixtures';
import { createEmptyDatabase } from '../../test/testDatabase';
import { TEST_LOGINS } from '../seedDatabase';

/** Runs the entry point until it exits or lists its logins. Returns its output. */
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
  let output = '';
  createInterface(child.stdout).on('line', line => {
    output += line;
    if (line.startsWith('Test logins:')) {
      child.kill();
    }
  });
  await once(child, 'close');
  return output;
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
  expect((await dumpTables(pool)).users.map(({ email }) => email)).toEqual(
    expect.arrayContaining(Object.values(TEST_LOGINS).map(({ email }) => email))
  );
});

describe('a database that it did not create', () => {
  async function openExternalDatabase() {
    const database = await openDatabase();
    const name = new URL(database.url).pathname.slice(1);
    await database.pool.query(`COMMENT ON DATABASE ${name} IS NULL`);
    return database;
  }

  test('stays empty', async () => {
    const { url, pool } = await openExternalDatabase();
    await runDevelopmentServer(url);
    expect(await dumpTables(pool)).toEqual({});
  });

  test('keeps the schema of release 1.0.0', async () => {
    const { url, pool } = await openExternalDatabase();
    await pool.query(await readFile('test/releases/1.0.0.sql', 'utf8'));
    expect(await runDevelopmentServer(url)).toContain('needs a migration');
    const { rowCount } = await pool.query('SELECT FROM public.migrations');
    expect(rowCount).toBe(3);
  });
});
