import { expect } from 'vitest';

import { createBatch } from '../../../test/factories';
import { test } from '../../../test/fixtures';

async function captureLog({ logLines }, sendRequest) {
  const startIndex = logLines.length;
  await sendRequest();
  return logLines.slice(startIndex).map(line => JSON.parse(line));
}

test('a request is logged by route, without ids, token or position', async ({
  api,
  server,
}) => {
  const { owner, path } = await api.createFleet();
  expect(await captureLog(server, () => owner.getHeat(path))).toEqual([
    {
      level: 30,
      msg: 'Request completed',
      method: 'GET',
      route: '/fleets/:fleetId/heat',
      status: 200,
      durationMs: expect.any(Number),
      time: expect.any(String),
      pid: process.pid,
      hostname: expect.any(String),
    },
  ]);
});

test('a community request is not logged', async ({ api, server }) => {
  const client = await api.signUp();
  expect(
    await captureLog(server, () =>
      client.post('/community/cells', createBatch({}))
    )
  ).toEqual([]);
});

test('a community failure is logged by day, without row values', async ({
  api,
  server,
  onTestFinished,
}) => {
  const client = await api.signUp();
  await server.pool.query(
    'ALTER TABLE community_cells ADD CONSTRAINT fault CHECK (false)'
  );
  onTestFinished(() =>
    server.pool.query('ALTER TABLE community_cells DROP CONSTRAINT fault')
  );
  const [entry] = await captureLog(server, () =>
    client.post('/community/cells', createBatch({}))
  );
  expect(entry.time).toMatch(/^\d{4}-\d\d-\d\d$/);
  expect(JSON.stringify(entry.err)).not.toContain('23430');
});
