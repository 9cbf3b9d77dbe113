// Runs SQLite on the origin private file system, which only a worker can use
// synchronously. The data survives a reload, and one tab can open it at a time.
import initializeSqlite, { type Database } from '@sqlite.org/sqlite-wasm';

import type { SqlRequest, SqlResponse } from './WorkerConnection';

/** Resolves when no other worker has the files, and holds them until exit. */
function acquireFileLock(): Promise<void> {
  return new Promise(resolve => {
    navigator.locks.request('database', () => {
      resolve();
      return new Promise(() => {});
    });
  });
}

async function openDatabase(): Promise<Database> {
  const sqlite = await initializeSqlite();
  await acquireFileLock();
  const pool = await sqlite.installOpfsSAHPoolVfs({});
  const database = new pool.OpfsSAHPoolDb('/wavetrail.db');
  // This VFS has no shared memory, so WAL needs the exclusive locking mode.
  database.exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA synchronous = NORMAL');
  return database;
}

const databasePromise = openDatabase();

async function executeRequest({
  sql,
  parameters,
}: SqlRequest): Promise<SqlResponse> {
  try {
    const database = await databasePromise;
    const bind = parameters.length > 0 ? parameters : undefined;
    return { rows: database.selectObjects(sql, bind) };
  } catch (error) {
    return { errorMessage: (error as Error).message };
  }
}

self.onmessage = async ({ data }) =>
  self.postMessage(await executeRequest(data));
