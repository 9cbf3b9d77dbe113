import request from 'supertest';
import { expect } from 'vitest';

import { countStatuses, runConcurrently } from '../../../test/concurrency';
import { dumpTables, test } from '../../../test/fixtures';
import { PASSWORD } from '../../../test/TestClient';
import { startTestServer } from '../../../test/testServer';

function postFromAddress(url, path, clientAddress, body = {}) {
  return request(url)
    .post(path)
    .set('X-Forwarded-For', clientAddress)
    .send(body);
}

function ageSessions({ pool }, dayCount) {
  return pool.query(
    'UPDATE sessions SET last_used_on = last_used_on - $1::integer',
    [dayCount]
  );
}

test('passwords and PINs are stored as Argon2id hashes', async ({
  api,
  server,
}) => {
  await api.createFleet();
  const { users, fleets } = await dumpTables(server.pool);
  expect(users[0].password_hash).toMatch(/^\$argon2id\$/);
  expect(fleets[0].pin_hash).toMatch(/^\$argon2id\$/);
});

test('no table holds a session token or a fleet token', async ({
  api,
  server,
}) => {
  const { owner, invitation } = await api.createFleet();
  const dump = JSON.stringify(await dumpTables(server.pool));
  expect(dump).not.toContain(owner.session.sessionToken);
  expect(dump).not.toContain(invitation.fleetToken);
});

test('a password matches in either Unicode normalization form', async ({
  api,
}) => {
  const email = 'ada@example.com';
  await api.post('/auth/signup', {
    email,
    password: 'caf\u00e9 au lait',
    displayName: 'Ada',
  });
  expect(
    (await api.post('/auth/login', { email, password: 'cafe\u0301 au lait' }))
      .status
  ).toBe(200);
});

test('a session expires after 90 days without use', async ({ api, server }) => {
  const client = await api.signUp();
  await ageSessions(server, 91);
  expect((await client.get('/fleets')).status).toBe(401);
});

test('using a session postpones its expiry', async ({ api, server }) => {
  const client = await api.signUp();
  await ageSessions(server, 80);
  await client.get('/fleets');
  await ageSessions(server, 80);
  expect((await client.get('/fleets')).status).toBe(200);
});

test('60 people behind one address can sign up at once', async ({ api }) => {
  const responses = await runConcurrently(60, index =>
    api.post('/auth/signup', {
      email: `user${index}@example.com`,
      password: PASSWORD,
      displayName: 'Ada',
    })
  );
  expect(countStatuses(responses)).toEqual({ 201: 60 });
});

test.for(['/auth/signup', '/auth/login'])(
  'by default, %s is limited for each client of a proxy on the same host',
  async (path, { api }) => {
    const responses = await runConcurrently(201, () =>
      postFromAddress(api.url, path, '192.0.2.1')
    );
    expect(countStatuses(responses)).toEqual({ 400: 200, 429: 1 });
    await postFromAddress(api.url, path, '192.0.2.2').expect(400);
  }
);

test('a client cannot choose its address through a proxy on the same host', async ({
  api,
}) => {
  const responses = await runConcurrently(201, index =>
    postFromAddress(api.url, '/auth/signup', `198.51.100.${index}, 192.0.2.1`)
  );
  expect(countStatuses(responses)).toEqual({ 400: 200, 429: 1 });
});

test('TRUST_PROXY_HOP_COUNT=0 ignores X-Forwarded-For', async ({
  onTestFinished,
}) => {
  const { url, stop } = await startTestServer({ TRUST_PROXY_HOP_COUNT: '0' });
  onTestFinished(stop);
  const responses = await runConcurrently(201, index =>
    postFromAddress(url, '/auth/signup', `192.0.2.${index}`)
  );
  expect(countStatuses(responses)).toEqual({ 400: 200, 429: 1 });
});

test('10 wrong passwords lock sign-in from that address only', async ({
  api,
}) => {
  const { email } = (await api.signUp()).user;
  const signIn = (address, password) =>
    postFromAddress(api.url, '/auth/login', address, { email, password });
  const responses = await runConcurrently(15, () =>
    signIn('192.0.2.1', 'wrong')
  );
  expect(countStatuses(responses)).toEqual({ 401: 10, 429: 5 });
  await signIn('192.0.2.1', PASSWORD)
    .expect(429)
    .expect('Retry-After', /^\d+$/);
  await signIn('192.0.2.2', PASSWORD).expect(200);
});

test('100 wrong passwords lock sign-in from every address', async ({ api }) => {
  const { email } = (await api.signUp()).user;
  const responses = await runConcurrently(101, index =>
    postFromAddress(api.url, '/auth/login', `192.0.2.${index}`, {
      email,
      password: 'wrong',
    })
  );
  expect(countStatuses(responses)).toEqual({ 401: 100, 429: 1 });
});
