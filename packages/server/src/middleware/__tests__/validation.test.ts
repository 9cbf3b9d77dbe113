import { gzipSync } from 'node:zlib';

import fc from 'fast-check';
import request from 'supertest';
import { expect } from 'vitest';

import {
  createBatch,
  createReading,
  createUpload,
} from '../../../test/factories';
import { test } from '../../../test/fixtures';

test.for([
  ['malformed JSON', '{"email":', {}],
  ['a JSON array', '[]', {}],
  ['corrupt gzip', '{}', { 'Content-Encoding': 'gzip' }],
  ['an unknown encoding', '{}', { 'Content-Encoding': 'rot13' }],
])('%s answers 400', async ([, body, headers], { api }) => {
  const response = await request(api.url)
    .post('/auth/login')
    .type('json')
    .set(headers)
    .send(body)
    .expect(400);
  expect(response.body.error.message).toMatch(/^body: /);
});

test("a JSON body is read under curl's default Content-Type", async ({
  api,
}) => {
  const { owner, path } = await api.createFleet();
  const response = await request(api.url)
    .post(`${path}/pin`)
    .auth(owner.session.sessionToken, { type: 'bearer' })
    .type('form')
    .send('{"regenerateFleetToken":true}');
  expect(response.body).toHaveProperty('fleetToken');
});

test.for([3, 39])(
  'a gzip body that inflates to %d MB answers 413',
  async (sizeMb, { api }) => {
    const { owner, path } = await api.createFleet();
    const body = gzipSync(
      `{"readings":[${'{},'.repeat((sizeMb * 1e6) / 3)}{}]}`
    );
    for (const requestPath of [`${path}/readings`, '/community/cells']) {
      expect(await owner.post(requestPath, body)).toMatchObject({
        status: 413,
        errorCode: 'payloadTooLarge',
      });
    }
  }
);

test.for([
  ['/fleets/7/surveys', /^fleetId: /],
  ['/fleets/%E0/surveys', /^path: /],
])('%s answers 400', async ([path, message], { api }) => {
  const client = await api.signUp();
  const { status, body } = await client.get(path);
  expect(status).toBe(400);
  expect(body.error.message).toMatch(message);
});

test('an unknown path answers 404 in the error format', async ({ api }) => {
  expect(await api.get('/unknown')).toMatchObject({
    status: 404,
    errorCode: 'notFound',
  });
});

const FIELD_VALUES = [
  ...[
    undefined,
    null,
    [null],
    {},
    '',
    '\u0000',
    '\ud800',
    '"\\',
    1e308,
    5e-324,
  ],
  ...['9999-12-31T23:59:59-23:59', '2026-01-01T00:00:00+23:59', '2026-02-30'],
  ...fc.sample(fc.jsonValue(), { seed: 1, numRuns: 5 }),
];

/** Returns copies of `body`, each with one field, at any depth, set to `value`. */
function listMutations(body, value) {
  if (typeof body !== 'object') {
    return [];
  }
  return Object.keys(body).flatMap(key =>
    [value, ...listMutations(body[key], value)].map(child =>
      Object.assign(structuredClone(body), { [key]: child })
    )
  );
}

test.for(FIELD_VALUES.map(value => [value]))(
  '%j in any field causes no 5xx',
  async ([value], { api }) => {
    const { owner, path, invitation } = await api.createFleet();
    const bodiesByPath = {
      '/auth/signup': {
        email: 'ada@example.com',
        password: 'a password',
        displayName: 'Ada',
      },
      '/auth/login': { email: owner.user.email, password: 'a password' },
      '/account/password': {
        currentPassword: 'wrong',
        newPassword: 'a password',
      },
      '/fleets': { name: 'Crew' },
      '/fleets/join': invitation,
      '/community/cells': createBatch({ metric: 'sinr', sum: 10 }),
      [`${path}/pin`]: { regenerateFleetToken: false },
      [`${path}/readings`]: createUpload([
        createReading({ values: { sinr: 1 } }),
      ]),
    };
    for (const [requestPath, validBody] of Object.entries(bodiesByPath)) {
      for (const body of listMutations(validBody, value)) {
        const { status } = await owner.post(requestPath, body);
        expect(status, JSON.stringify(body)).toBeLessThan(500);
      }
    }
  }
);
