import { describe, expect } from 'vitest';

import { createBatch, createReadings, createUpload } from '../../factories';
import { PASSWORD } from '../../TestClient';
import { IMPLEMENTATIONS } from './implementations';

const SIGNUP = {
  email: 'ada@example.com',
  password: PASSWORD,
  displayName: 'Ada',
};
const PASSWORD_CHANGE = {
  currentPassword: PASSWORD,
  newPassword: 'a new password',
};

describe.each(IMPLEMENTATIONS)('accounts on the $name', ({ test }) => {
  test('sign-up answers 201 with a session and the user', async ({ api }) => {
    const { status, body } = await api.post('/auth/signup', SIGNUP);
    expect(status).toBe(201);
    expect(body).toEqual({
      sessionToken: expect.any(String),
      user: { id: expect.any(String), email: SIGNUP.email, displayName: 'Ada' },
    });
  });

  test('e-mail ignores case and surrounding spaces', async ({ api }) => {
    const { user } = await api.signUp('Ada@Example.com');
    expect((await api.signIn(' ADA@example.com ')).user).toEqual(user);
  });

  test('an e-mail address can sign up once', async ({ api }) => {
    await api.signUp(SIGNUP.email);
    expect(await api.post('/auth/signup', SIGNUP)).toMatchObject({
      status: 409,
      errorCode: 'emailInUse',
    });
  });

  test('invalid input names the field', async ({ api }) => {
    const { status, body } = await api.post('/auth/signup', {
      ...SIGNUP,
      password: 'short',
    });
    expect(status).toBe(400);
    expect(body.error.message).toMatch(/^password: /);
  });

  test('a wrong password and an unknown e-mail get the same 401', async ({
    api,
  }) => {
    await api.signUp(SIGNUP.email);
    const wrongPassword = await api.post('/auth/login', {
      ...SIGNUP,
      password: 'wrong',
    });
    const unknownEmail = await api.post('/auth/login', {
      ...SIGNUP,
      email: 'bo@example.com',
    });
    expect(wrongPassword).toMatchObject({
      status: 401,
      errorCode: 'invalidCredentials',
    });
    expect(unknownEmail.body).toEqual(wrongPassword.body);
  });

  test.for([
    ['GET', '/fleets'],
    ['POST', '/fleets'],
    ['POST', '/fleets/join'],
    ['GET', '/fleets/any/heat'],
    ['GET', '/community/heat'],
    ['POST', '/community/cells'],
    ['POST', '/account/password'],
    ['GET', '/account/uploads'],
    ['DELETE', '/account/uploads/any'],
    ['DELETE', '/account'],
    ['POST', '/auth/logout'],
  ])('%s %s requires a session', async ([method, path], { api }) => {
    expect(await api.sendRequest(method, path)).toMatchObject({
      status: 401,
      errorCode: 'invalidSession',
    });
  });

  test('sign-out revokes only its own session', async ({ api }) => {
    const first = await api.signUp();
    const second = await api.signIn(first.user.email);
    expect((await first.post('/auth/logout')).status).toBe(204);
    expect((await first.get('/fleets')).status).toBe(401);
    expect((await second.get('/fleets')).status).toBe(200);
  });

  test('a password change replaces the password', async ({ api }) => {
    const client = await api.signUp(SIGNUP.email);
    expect(
      (await client.post('/account/password', PASSWORD_CHANGE)).status
    ).toBe(204);
    expect((await api.post('/auth/login', SIGNUP)).status).toBe(401);
    expect(
      (await api.signIn(SIGNUP.email, PASSWORD_CHANGE.newPassword)).user
    ).toEqual(client.user);
  });

  test('a password change revokes the other sessions', async ({ api }) => {
    const first = await api.signUp();
    const second = await api.signIn(first.user.email);
    await first.post('/account/password', PASSWORD_CHANGE);
    expect((await first.get('/fleets')).status).toBe(200);
    expect((await second.get('/fleets')).status).toBe(401);
  });

  test('a password change requires the current password', async ({ api }) => {
    const client = await api.signUp();
    const response = await client.post('/account/password', {
      ...PASSWORD_CHANGE,
      currentPassword: 'wrong',
    });
    expect(response).toMatchObject({ status: 403, errorCode: 'wrongPassword' });
  });

  test('a password change rejects the current password as the new one', async ({
    api,
  }) => {
    const client = await api.signUp();
    const response = await client.post('/account/password', {
      ...PASSWORD_CHANGE,
      newPassword: PASSWORD_CHANGE.currentPassword,
    });
    expect(response).toMatchObject({
      status: 400,
      errorCode: 'invalidRequest',
    });
  });

  test('an account without a session is not reported as deleted', async ({
    api,
  }) => {
    const client = await api.signUp();
    await client.post('/auth/logout');
    const { body } = await api.get(`/auth/accounts/${client.user.id}`);
    expect(body).toEqual({ isDeleted: false });
  });

  test('a deleted account is reported as deleted', async ({ api }) => {
    const client = await api.signUp();
    await client.delete('/account');
    const { body } = await api.get(`/auth/accounts/${client.user.id}`);
    expect(body).toEqual({ isDeleted: true });
  });

  test('account deletion removes the membership', async ({ api }) => {
    const { owner, addMember } = await api.createFleet();
    const member = await addMember();
    expect((await member.delete('/account')).status).toBe(204);
    expect((await owner.get('/fleets')).body.fleets[0].memberCount).toBe(1);
  });

  test('account deletion removes the uploads', async ({ api }) => {
    const { owner, path, addMember } = await api.createFleet();
    const member = await addMember();
    await member.post(`${path}/readings`, createUpload(createReadings(3)));
    await member.delete('/account');
    expect(await owner.listSurveys(path)).toEqual([]);
    expect((await owner.getHeat(path)).heatCells).toEqual([]);
  });

  test('account deletion removes uploads from a former fleet', async ({
    api,
  }) => {
    const { owner, path, addMember } = await api.createFleet();
    const member = await addMember();
    await member.post(`${path}/readings`, createUpload(createReadings(3)));
    await member.delete(`${path}/members/${member.user.id}`);
    await member.delete('/account');
    expect((await owner.getHeat(path)).heatCells).toEqual([]);
  });

  test('account deletion removes an owned fleet', async ({ api }) => {
    const { owner, addMember } = await api.createFleet();
    const member = await addMember();
    await owner.delete('/account');
    expect((await member.get('/fleets')).body.fleets).toEqual([]);
  });

  test('account deletion keeps community aggregates', async ({ api }) => {
    const contributor = await api.signUp();
    await contributor.post('/community/cells', createBatch({}));
    await contributor.delete('/account');
    const viewer = await api.signUp();
    expect((await viewer.getHeat('/community')).heatCells).toHaveLength(1);
  });
});
