import { FakeApi } from '../../../../test/fakeApi/FakeApi';
import {
  deferNextResponse,
  flushTasks,
  getUserId,
  installFakeTimers,
  joinFleetOf,
  launchMemberPhone,
  launchOwnerPhone,
  launchSignedInPhone,
  relaunchPhone,
  signUp,
} from '../../../../test/fakeApi/testPhone';
import { REQUEST_TIMEOUT_MS } from '../../api/HttpClient';

installFakeTimers();

let api;
let owner;
beforeEach(async () => {
  api = new FakeApi();
  owner = await launchOwnerPhone(api);
});

const getFleet = phone => phone.fleetStore.getState().fleet;

async function joinWithWrongPin(phone) {
  const { fleetToken, pin } = await owner.fleetOwnerService.getInvitation();
  const wrongPin = pin === '000000' ? '000001' : '000000';
  return phone.fleetService.joinFleet({ fleetToken, pin: wrongPin });
}

test('joining with the token and PIN makes the member count 2', async () => {
  const member = await launchMemberPhone(api, owner);
  expect(getFleet(member)).toMatchObject({ memberCount: 2, role: 'member' });
});

test('a wrong PIN gives an error', async () => {
  const phone = await launchSignedInPhone(api);
  await expect(joinWithWrongPin(phone)).rejects.toThrow('Wrong token or PIN.');
  expect(getFleet(phone)).toBeNull();
});

test('five failures lock joining for 15 minutes', async () => {
  const phone = await launchSignedInPhone(api);
  for (let attempt = 0; attempt < 5; attempt += 1) {
    await expect(joinWithWrongPin(phone)).rejects.toMatchObject({
      status: 403,
    });
  }

  await expect(joinFleetOf(phone, owner)).rejects.toMatchObject({
    status: 429,
  });
  expect(phone.fleetStore.getState().joinLockedUntil).toBe(
    Date.now() + 15 * 60_000
  );
});

test('the 51st member gets "Fleet full (50)"', async () => {
  const phone = await launchSignedInPhone(api);
  for (let memberCount = 1; memberCount < 50; memberCount += 1) {
    await joinFleetOf(phone, owner);
    await phone.accountService.signOut();
    await signUp(phone, `Member${memberCount}`);
  }
  await expect(joinFleetOf(phone, owner)).rejects.toThrow('Fleet full (50)');
});

test('shows the fleet after an offline launch', async () => {
  api.isOffline = true;
  expect(getFleet(await relaunchPhone(api, owner)).name).toBe('North crew');
});

test('refreshes the fleet at launch', async () => {
  await launchMemberPhone(api, owner);
  expect(getFleet(await relaunchPhone(api, owner)).memberCount).toBe(2);
});

test('refreshes the fleet on return to the foreground', async () => {
  await launchMemberPhone(api, owner);
  owner.platform.device.foregroundListeners.emit();
  await flushTasks();
  expect(getFleet(owner).memberCount).toBe(2);
});

test('a refresh that was answered before a join does not undo it', async () => {
  const phone = await launchSignedInPhone(api);
  const releaseResponse = deferNextResponse(api, phone);
  const refresh = phone.fleetService.refreshFleet();
  await flushTasks();
  await joinFleetOf(phone, owner);
  releaseResponse();
  await refresh;

  expect(getFleet(phone).name).toBe('North crew');
});

test('finds the fleet whose creation timed out after the commit', async () => {
  const phone = await launchSignedInPhone(api);
  const createFleet = () =>
    phone.fleetService.createFleet({ name: 'South crew' }).catch(() => {});
  api.failNextRequest('timeoutAfterCommit');
  createFleet();
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  await createFleet();
  await flushTasks();

  expect(getFleet(phone).name).toBe('South crew');
});

test('a 403 clears the fleet of a removed member and says so', async () => {
  const member = await launchMemberPhone(api, owner);
  await owner.fleetOwnerService.removeMember(getUserId(member));

  await expect(member.fleetUploadService.listUploads()).rejects.toMatchObject({
    status: 403,
  });
  expect(member.fleetStore.getState()).toMatchObject({
    fleet: null,
    removedFromFleetName: 'North crew',
  });
});

test('a 403 for an owner action keeps the fleet of a member', async () => {
  const member = await launchMemberPhone(api, owner);
  await expect(member.fleetService.deleteFleet()).rejects.toMatchObject({
    status: 403,
  });
  expect(getFleet(member)).not.toBeNull();
});

test('leaving clears the fleet without a removal notice', async () => {
  const member = await launchMemberPhone(api, owner);
  await member.fleetService.leaveFleet();

  expect(api.state.fleets[0].members).toHaveLength(1);
  expect(member.fleetStore.getState()).toMatchObject({
    fleet: null,
    removedFromFleetName: null,
  });
});

test('deleting the fleet removes its invitation from the phone', async () => {
  await owner.fleetService.deleteFleet();

  expect(api.state.fleets).toEqual([]);
  expect(
    await owner.platform.secureStore.getSecret('fleetInvitation')
  ).toBeNull();
});
