import { expect } from 'vitest';

import { runConcurrently } from '../../../test/concurrency';
import {
  createReadings,
  createUpload,
  createWrongInvitation,
} from '../../../test/factories';
import { dumpTables, test } from '../../../test/fixtures';

function failToJoin(client, invitation, attemptCount) {
  return runConcurrently(attemptCount, () =>
    client.post('/fleets/join', createWrongInvitation(invitation))
  );
}

function ageRateLimits({ pool }, minuteCount) {
  return pool.query('UPDATE rate_limits SET expire = expire - $1', [
    minuteCount * 60_000,
  ]);
}

test('the lock ends 15 minutes after the fifth failure', async ({
  api,
  server,
}) => {
  const { invitation } = await api.createFleet();
  const client = await api.signUp();
  await failToJoin(client, invitation, 4);
  await ageRateLimits(server, 10);
  await failToJoin(client, invitation, 1);
  await ageRateLimits(server, 14);
  expect((await client.post('/fleets/join', invitation)).status).toBe(429);
  await ageRateLimits(server, 1);
  expect((await client.post('/fleets/join', invitation)).status).toBe(200);
});

test("one account's lock does not affect another account", async ({ api }) => {
  const { invitation } = await api.createFleet();
  await failToJoin(await api.signUp(), invitation, 60);
  const client = await api.signUp();
  expect((await client.post('/fleets/join', invitation)).status).toBe(200);
});

test.for([
  ['a fleet', {}],
  ['an unknown token', { fleetToken: 'AAAAAAAAAA' }],
])('50 failures lock %s for every account', async ([, overrides], { api }) => {
  const invitation = { ...(await api.createFleet()).invitation, ...overrides };
  await runConcurrently(10, async () =>
    failToJoin(await api.signUp(), invitation, 5)
  );
  const client = await api.signUp();
  expect((await client.post('/fleets/join', invitation)).errorCode).toBe(
    'joinLocked'
  );
});

test("deleting the owner's account leaves only expiring counters", async ({
  api,
  server,
}) => {
  const { owner, path } = await api.createFleet();
  await owner.post(`${path}/readings`, createUpload(createReadings(3)));
  await owner.delete('/account');
  expect(Object.keys(await dumpTables(server.pool))).toEqual(['rate_limits']);
});
