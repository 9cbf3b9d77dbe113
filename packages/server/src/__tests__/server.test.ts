// Runs the production bundle: two processes that share one database.
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import pg from 'pg';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { countStatuses, runConcurrently } from '../../test/concurrency';
import { startDatabaseProxy } from '../../test/databaseProxy';
import {
  createBatch,
  createReading,
  createReadings,
  createUpload,
  createWrongInvitation,
  NEARBY_GEOHASH,
} from '../../test/factories';
import { startServerProcess } from '../../test/serverProcess';
import { TestClient } from '../../test/TestClient';
import { createEmptyDatabase } from '../../test/testDatabase';

const runCommand = promisify(execFile);
const POLL_OPTIONS = { timeout: 30_000 };

let database;
let servers;
let api;

/** Returns `client`'s session on the process that `index` selects. */
function routeClient(client, index) {
  return new TestClient(servers[index % 2].url, fetch, client.session);
}

function runBundle(commandArguments, databaseUrl = database.url) {
  return runCommand(process.execPath, commandArguments, {
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
}

beforeAll(async () => {
  await runCommand('npm', ['run', 'build']);
  database = await createEmptyDatabase();
  servers = await runConcurrently(2, () => startServerProcess(database.url));
  api = new TestClient(servers[0].url);
  return async () => {
    await Promise.all(servers.map(server => server.stop()));
    await database.drop();
  };
});

describe('two processes', () => {
  test('share a session after migrating an empty database together', async () => {
    const client = await api.signUp();
    expect((await routeClient(client, 1).get('/fleets')).status).toBe(200);
  });

  test('admit exactly 49 of 60 simultaneous joins', async () => {
    const { owner, path, invitation } = await api.createFleet();
    const clients = await runConcurrently(60, () => api.signUp());
    const responses = await runConcurrently(60, index =>
      routeClient(clients[index], index).post('/fleets/join', invitation)
    );
    expect(countStatuses(responses)).toEqual({ 200: 49, 409: 11 });
    expect((await owner.get(`${path}/members`)).body.members).toHaveLength(50);
  });

  test('verify exactly 5 of 20 simultaneous wrong PINs', async () => {
    const { invitation } = await api.createFleet();
    const client = await api.signUp();
    const responses = await runConcurrently(20, index =>
      routeClient(client, index).post(
        '/fleets/join',
        createWrongInvitation(invitation)
      )
    );
    expect(countStatuses(responses)).toEqual({ 403: 5, 429: 15 });
  });

  test('count all of 50 simultaneous uploads of one area', async () => {
    const { owner, path, addMember } = await api.createFleet();
    const members = [owner, ...(await runConcurrently(49, addMember))];
    const responses = await runConcurrently(50, index => {
      const readings = [
        ...createReadings(100),
        createReading({ geohash7: NEARBY_GEOHASH }),
      ];
      const upload = createUpload(index % 2 ? readings : readings.toReversed());
      return routeClient(members[index], index).post(
        `${path}/readings`,
        upload
      );
    });
    expect(countStatuses(responses)).toEqual({ 200: 50 });
    expect((await owner.getHeat(path)).heatCells).toMatchObject([
      { count: 5000 },
      { count: 50 },
    ]);
  });

  test('count a community batch once when both receive it', async () => {
    const client = await api.signUp();
    const batches = Array.from({ length: 20 }, () => createBatch({ count: 1 }));
    await runConcurrently(40, index =>
      routeClient(client, index).post(
        '/community/cells',
        batches[Math.floor(index / 2)]
      )
    );
    expect((await client.getHeat('/community')).heatCells).toMatchObject([
      { count: 20 },
    ]);
  });

  test('keep no reading of accounts that are deleted while uploading', async () => {
    const { owner, path, addMember } = await api.createFleet();
    const members = await runConcurrently(10, addMember);
    const responses = await Promise.all(
      members.flatMap((member, index) => [
        routeClient(member, index).post(
          `${path}/readings`,
          createUpload(createReadings(20))
        ),
        routeClient(member, index + 1).delete('/account'),
      ])
    );
    expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
    expect((await owner.getHeat(path)).heatCells).toEqual([]);
  });
});

/** Starts an upload, and returns once it waits for a lock in mid-transaction. */
async function startBlockedUpload({ owner, path }, upload) {
  const connection = new pg.Client(database.url);
  await connection.connect();
  await connection.query('BEGIN; LOCK fleet_upload_readings');
  const response = owner.post(`${path}/readings`, upload);
  await expect
    .poll(
      () =>
        connection.query(
          `SELECT FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid)) AND NOT granted`
        ),
      POLL_OPTIONS
    )
    .toMatchObject({ rowCount: 1 });
  return { response, releaseLock: () => connection.end() };
}

test('a database outage answers 503, and a retry afterwards counts once', async () => {
  const proxy = await startDatabaseProxy(database.url);
  onTestFinished(proxy.stop);
  const server = await startServerProcess(proxy.url);
  onTestFinished(server.stop);
  const { owner, path } = await new TestClient(server.url).createFleet();
  const upload = createUpload(createReadings(10));
  const { response, releaseLock } = await startBlockedUpload(
    { owner, path },
    upload
  );

  proxy.stop();
  await releaseLock();
  expect((await response).errorCode).toBe('databaseUnavailable');
  expect((await owner.get('/health')).status).toBe(503);

  await proxy.restart();
  expect((await owner.get('/health')).status).toBe(200);
  await owner.post(`${path}/readings`, upload);
  expect((await owner.getHeat(path)).heatCells).toMatchObject([{ count: 10 }]);
});

test('SIGTERM lets a request in progress finish', async () => {
  const server = await startServerProcess(database.url);
  onTestFinished(server.stop);
  const fleet = await new TestClient(server.url).createFleet();
  const { response, releaseLock } = await startBlockedUpload(
    fleet,
    createUpload(createReadings(10))
  );

  const exitCode = server.stop();
  const isListening = () =>
    fleet.owner.get('/health').then(
      () => true,
      () => false
    );
  await expect
    .poll(isListening, { ...POLL_OPTIONS, interval: 250 })
    .toBe(false);
  await releaseLock();

  expect((await response).body).toEqual({ addedReadingCount: 10 });
  expect(await exitCode).toBe(0);
});

test('an invalid setting stops the server and is named', async () => {
  await expect(runBundle(['dist/server.js'], '')).rejects.toMatchObject({
    code: 1,
    stdout: expect.stringContaining('DATABASE_URL'),
  });
});

describe('reset-password', () => {
  test('prints a working password and revokes the sessions', async () => {
    const client = await api.signUp();
    const { email } = client.user;
    const { stdout } = await runBundle([
      'dist/resetPassword.js',
      email.toUpperCase(),
    ]);
    const password = stdout.trim().split(' ').at(-1);
    expect((await client.get('/fleets')).status).toBe(401);
    expect((await api.signIn(email, password)).user).toEqual(client.user);
  });

  test('fails for an unknown e-mail address', async () => {
    await expect(
      runBundle(['dist/resetPassword.js', 'bo@example.com'])
    ).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('No account'),
    });
  });
});
