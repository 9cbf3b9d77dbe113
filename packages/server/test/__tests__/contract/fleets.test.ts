import { memberListResponseSchema } from '@wavetrail/shared';
import { describe, expect } from 'vitest';

import { countStatuses, runConcurrently } from '../../concurrency';
import { createWrongInvitation } from '../../factories';
import { IMPLEMENTATIONS } from './implementations';

describe.each(IMPLEMENTATIONS)('fleets on the $name', ({ test }) => {
  test('a new fleet has a base32 token and a 6-digit PIN', async ({ api }) => {
    const owner = await api.signUp();
    const { status, body } = await owner.post('/fleets', { name: 'Crew' });
    expect(status).toBe(201);
    expect(body).toEqual({
      fleet: {
        id: expect.any(String),
        name: 'Crew',
        memberCount: 1,
        role: 'owner',
      },
      fleetToken: expect.stringMatching(/^[A-Z2-7]{10}$/),
      pin: expect.stringMatching(/^\d{6}$/),
    });
  });

  test('joining raises the member count to 2', async ({ api }) => {
    const { fleet, invitation } = await api.createFleet();
    const client = await api.signUp();
    const { body } = await client.post('/fleets/join', invitation);
    expect(body.fleet).toEqual({ ...fleet, memberCount: 2, role: 'member' });
  });

  test('a retried join succeeds without adding a member', async ({ api }) => {
    const { invitation, addMember } = await api.createFleet();
    const member = await addMember();
    const { body } = await member.post('/fleets/join', invitation);
    expect(body.fleet.memberCount).toBe(2);
  });

  test('the token ignores case, spaces and dashes', async ({ api }) => {
    const { invitation } = await api.createFleet();
    const fleetToken = invitation.fleetToken
      .toLowerCase()
      .replace(/^.{5}/, ' $&-');
    const client = await api.signUp();
    expect(
      (await client.post('/fleets/join', { ...invitation, fleetToken })).status
    ).toBe(200);
  });

  test('a wrong token and a wrong PIN get the same 403', async ({ api }) => {
    const { invitation } = await api.createFleet();
    const client = await api.signUp();
    const wrongPin = await client.post(
      '/fleets/join',
      createWrongInvitation(invitation)
    );
    const wrongToken = await client.post('/fleets/join', {
      ...invitation,
      fleetToken: 'AAAAAAAAAA',
    });
    expect(wrongPin).toMatchObject({
      status: 403,
      errorCode: 'invalidInvitation',
    });
    expect(wrongToken.body).toEqual(wrongPin.body);
  });

  test('5 failures lock joining for 15 minutes', async ({ api }) => {
    const { invitation } = await api.createFleet();
    const client = await api.signUp();
    const failures = await runConcurrently(5, () =>
      client.post('/fleets/join', createWrongInvitation(invitation))
    );
    const response = await client.post('/fleets/join', invitation);
    expect(countStatuses(failures)).toEqual({ 403: 5 });
    expect(response).toMatchObject({ status: 429, errorCode: 'joinLocked' });
    expect(Math.ceil(Number(response.headers.get('Retry-After')) / 60)).toBe(
      15
    );
  });

  test('only the failure that starts the lock has Retry-After', async ({
    api,
  }) => {
    const { invitation } = await api.createFleet();
    const client = await api.signUp();
    const failures = await runConcurrently(5, () =>
      client.post('/fleets/join', createWrongInvitation(invitation))
    );
    const lockDurationsMin = failures.map(({ headers }) =>
      Math.ceil(Number(headers.get('Retry-After')) / 60)
    );
    expect(lockDurationsMin.sort()).toEqual([0, 0, 0, 0, 15]);
  });

  test('the 51st member is rejected', async ({ api }) => {
    const { invitation, addMember } = await api.createFleet();
    await runConcurrently(49, addMember);
    const client = await api.signUp();
    const { status, body } = await client.post('/fleets/join', invitation);
    expect(status).toBe(409);
    expect(body.error).toEqual({
      code: 'fleetFull',
      message: 'Fleet full (50)',
    });
  });

  test('an account in a fleet cannot join another', async ({ api }) => {
    const { owner } = await api.createFleet();
    const { invitation } = await api.createFleet();
    expect((await owner.post('/fleets/join', invitation)).errorCode).toBe(
      'alreadyInFleet'
    );
  });

  test('an account in a fleet cannot create another', async ({ api }) => {
    const { owner } = await api.createFleet();
    expect((await owner.post('/fleets', { name: 'Second' })).errorCode).toBe(
      'alreadyInFleet'
    );
  });

  test('the owner lists members in joining order', async ({ api }) => {
    const { owner, path, addMember } = await api.createFleet();
    const member = await addMember();
    const { body } = await owner.get(`${path}/members`);
    expect(memberListResponseSchema.parse(body).members).toMatchObject([
      { uid: owner.user.id, role: 'owner' },
      { uid: member.user.id, role: 'member' },
    ]);
  });

  test.for([
    ['GET', '/members'],
    ['GET', '/surveys'],
    ['GET', '/heat'],
    ['GET', '/cells'],
    ['GET', '/totals'],
    ['GET', '/uploaders'],
    ['POST', '/readings'],
    ['POST', '/surveys/0b6f1c1e-5a0c-4d59-9a51-3f0f6f1d2a10/withdrawals'],
    ['POST', '/pin'],
    ['DELETE', ''],
  ])(
    '%s /fleets/{id}%s rejects a non-member',
    async ([method, suffix], { api }) => {
      const { path } = await api.createFleet();
      const { owner: otherOwner } = await api.createFleet();
      expect(await otherOwner.sendRequest(method, path + suffix)).toMatchObject(
        { status: 403, errorCode: 'notFleetMember' }
      );
    }
  );

  test.for([
    ['GET', '/members'],
    ['POST', '/pin'],
    ['DELETE', ''],
    ['DELETE', '/members/{uid}'],
  ])(
    '%s /fleets/{id}%s is for the owner only',
    async ([method, suffix], { api }) => {
      const { owner, path, addMember } = await api.createFleet();
      const member = await addMember();
      const response = await member.sendRequest(
        method,
        path + suffix.replace('{uid}', owner.user.id)
      );
      expect(response).toMatchObject({
        status: 403,
        errorCode: 'notFleetOwner',
      });
    }
  );

  test('a regenerated PIN replaces the old one', async ({ api }) => {
    const { owner, path, invitation } = await api.createFleet();
    const { pin } = (await owner.post(`${path}/pin`)).body;
    const client = await api.signUp();
    expect((await client.post('/fleets/join', invitation)).status).toBe(403);
    expect(
      (await client.post('/fleets/join', { ...invitation, pin })).status
    ).toBe(200);
  });

  test('regenerating the PIN keeps the members', async ({ api }) => {
    const { owner, path, addMember } = await api.createFleet();
    const member = await addMember();
    await owner.post(`${path}/pin`);
    expect((await member.get('/fleets')).body.fleets).toHaveLength(1);
  });

  test('a current knownFleetToken is kept', async ({ api }) => {
    const { owner, path, invitation } = await api.createFleet();
    const { body } = await owner.post(`${path}/pin`, {
      knownFleetToken: invitation.fleetToken,
    });
    expect(body).toEqual({ pin: expect.any(String) });
  });

  test('an outdated knownFleetToken is replaced', async ({ api }) => {
    const { owner, path } = await api.createFleet();
    const { body } = await owner.post(`${path}/pin`, {
      knownFleetToken: 'AAAAAAAAAA',
    });
    const client = await api.signUp();
    expect((await client.post('/fleets/join', body)).status).toBe(200);
  });

  test('a regenerated token replaces the old one', async ({ api }) => {
    const { owner, path, invitation } = await api.createFleet();
    const { body } = await owner.post(`${path}/pin`, {
      regenerateFleetToken: true,
    });
    const client = await api.signUp();
    expect(
      (await client.post('/fleets/join', { ...invitation, pin: body.pin }))
        .status
    ).toBe(403);
    expect((await client.post('/fleets/join', body)).status).toBe(200);
  });

  test('the current invitation passes the check', async ({ api }) => {
    const { owner, path, invitation } = await api.createFleet();
    const { body } = await owner.post(`${path}/invitation/check`, invitation);
    expect(body).toEqual({ isValid: true });
  });

  test.for(['pin', 'fleetToken'] as const)(
    'an invitation with a replaced %s fails the check',
    async (field, { api }) => {
      const { owner, path, invitation } = await api.createFleet();
      const regeneration = await owner.post(`${path}/pin`, {
        regenerateFleetToken: true,
      });
      const { body } = await owner.post(`${path}/invitation/check`, {
        ...regeneration.body,
        [field]: invitation[field],
      });
      expect(body).toEqual({ isValid: false });
    }
  );

  test('a member cannot check an invitation', async ({ api }) => {
    const { path, invitation, addMember } = await api.createFleet();
    const member = await addMember();
    const response = await member.post(`${path}/invitation/check`, invitation);
    expect(response.errorCode).toBe('notFleetOwner');
  });

  test('a removed member cannot read the fleet', async ({ api }) => {
    const { owner, path, addMember } = await api.createFleet();
    const member = await addMember();
    await owner.delete(`${path}/members/${member.user.id}`);
    expect((await member.get(`${path}/surveys`)).status).toBe(403);
  });

  test('removing a member replaces the PIN', async ({ api }) => {
    const { owner, path, invitation, addMember } = await api.createFleet();
    const member = await addMember();
    const { body } = await owner.delete(`${path}/members/${member.user.id}`);
    expect(body).toEqual({ pin: expect.stringMatching(/^\d{6}$/) });
    expect((await member.post('/fleets/join', invitation)).status).toBe(403);
  });

  test('a member can leave', async ({ api }) => {
    const { path, addMember } = await api.createFleet();
    const member = await addMember();
    expect(
      (await member.delete(`${path}/members/${member.user.id}`)).status
    ).toBe(204);
    expect((await member.get('/fleets')).body.fleets).toEqual([]);
  });

  test('the owner cannot leave', async ({ api }) => {
    const { owner, path } = await api.createFleet();
    expect(
      await owner.delete(`${path}/members/${owner.user.id}`)
    ).toMatchObject({ status: 409, errorCode: 'ownerCannotLeave' });
  });

  test('deleting a fleet releases its members', async ({ api }) => {
    const { owner, path, addMember } = await api.createFleet();
    const member = await addMember();
    expect((await owner.delete(path)).status).toBe(204);
    expect((await member.get('/fleets')).body.fleets).toEqual([]);
  });
});
