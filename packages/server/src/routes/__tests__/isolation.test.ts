import pg from 'pg';
import { expect } from 'vitest';

import { runConcurrently } from '../../../test/concurrency';
import { createReadings, createUpload } from '../../../test/factories';
import { test } from '../../../test/fixtures';

const TEAMMATE_COUNT = 10;

function waitForRowCount(connection, sql, rowCount) {
  return expect
    .poll(() => connection.query(sql), { timeout: 30_000 })
    .toMatchObject({ rowCount });
}

test('a long account deletion with ten uploading teammates blocks no other fleet', async ({
  api,
  server,
  onTestFinished,
}) => {
  const otherFleet = await api.createFleet();
  const { path, addMember } = await api.createFleet();
  const member = await addMember();
  const teammates = await runConcurrently(TEAMMATE_COUNT, addMember);
  await member.post(`${path}/readings`, createUpload(createReadings(1)));

  // A lock on the member's reading makes the deletion last until the commit.
  const connection = new pg.Client(server.databaseUrl);
  await connection.connect();
  onTestFinished(() => connection.end());
  await connection.query('BEGIN; SELECT FROM fleet_readings FOR UPDATE');
  const deletion = member.delete('/account');
  await waitForRowCount(
    connection,
    'SELECT FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid)) AND NOT granted',
    1
  );
  const uploads = teammates.map(teammate =>
    teammate.post(`${path}/readings`, createUpload(createReadings(1)))
  );
  await waitForRowCount(
    connection,
    `SELECT FROM rate_limits WHERE key LIKE 'uploadPerAccount:%'`,
    TEAMMATE_COUNT + 1
  );

  const otherUpload = await otherFleet.owner.post(
    `${otherFleet.path}/readings`,
    createUpload(createReadings(1))
  );
  expect(otherUpload.status).toBe(200);
  expect((await api.get('/health')).status).toBe(200);

  await connection.query('COMMIT');
  await Promise.all([deletion, ...uploads]);
});
