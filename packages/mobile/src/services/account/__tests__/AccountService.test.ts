import { FakeApi } from '../../../../test/fakeApi/FakeApi';
import {
  createCellularReadings,
  flushTasks,
  installFakeTimers,
  launchOwnerPhone,
  launchPhone,
  launchSignedInPhone,
  PASSWORD,
  relaunchPhone,
  signIn,
  signUp,
} from '../../../../test/fakeApi/testPhone';
import { createHeatQuery, storeSurvey } from '../../../../test/storage';
import { REQUEST_TIMEOUT_MS } from '../../api/HttpClient';
import { findSurvey } from '../../database/surveys';

installFakeTimers();

let api;
beforeEach(() => {
  api = new FakeApi();
});

const getStatus = phone => phone.accountStore.getState().status;

async function expireSession(phone) {
  api.expireSessions();
  phone.platform.device.foregroundListeners.emit();
  await flushTasks();
}

test('makes no call without an account', async () => {
  const phone = await launchPhone(api);
  phone.platform.device.foregroundListeners.emit();
  phone.network.reconnectListeners.emit();
  phone.events.emit('surveysChanged');
  await phone.remoteHeatSource.queryHeat('community', createHeatQuery());
  await phone.accountService.signOut();
  await flushTasks();

  expect(phone.network.fetch).not.toHaveBeenCalled();
});

test('shows the error for wrong credentials and stays signed out', async () => {
  const phone = await launchPhone(api);
  await expect(signIn(phone, 'Nobody')).rejects.toThrow(
    'Wrong e-mail or password.'
  );
  expect(getStatus(phone)).toBe('signedOut');
});

test('restores the session at launch without waiting for the server', async () => {
  const previousPhone = await launchSignedInPhone(api);
  api.failNextRequest('timeout');
  const phone = await relaunchPhone(api, previousPhone);

  await phone.fleetService.createFleet({ name: 'North crew' });
  expect(api.state.fleets[0].members[0].displayName).toBe('Ada');
});

test('deletes the secrets that outlive a reinstall', async () => {
  const { secureStore } = (await launchOwnerPhone(api)).platform;
  const phone = await launchPhone(api, { secureStore });
  await flushTasks();

  expect(getStatus(phone)).toBe('signedOut');
  expect(await secureStore.getSecret('sessionToken')).toBeNull();
  expect(await secureStore.getSecret('fleetInvitation')).toBeNull();
});

test('asks for sign-in when the secure store has lost the token', async () => {
  const phone = await launchSignedInPhone(api);
  await phone.platform.secureStore.removeSecret('sessionToken');
  expect(getStatus(await relaunchPhone(api, phone))).toBe('sessionExpired');
});

test('a 401 asks for sign-in and keeps the fleet', async () => {
  const phone = await launchOwnerPhone(api);
  await expireSession(phone);

  expect(getStatus(phone)).toBe('sessionExpired');
  expect(phone.fleetStore.getState().fleet.name).toBe('North crew');
});

test('another account inherits no fleet from an expired one', async () => {
  const phone = await launchOwnerPhone(api);
  await expireSession(phone);
  await signUp(phone, 'Grace');

  expect(phone.fleetStore.getState()).toMatchObject({
    fleet: null,
    removedFromFleetName: null,
  });
});

test('another account inherits no consent from an expired one', async () => {
  const phone = await launchSignedInPhone(api);
  await phone.communityContributor.setContributionEnabled(true);
  await expireSession(phone);
  await signUp(phone, 'Grace');

  expect(phone.settingsStore.getState().isCommunityContributionEnabled).toBe(
    false
  );
});

test('signing out revokes the session on the server', async () => {
  const phone = await launchSignedInPhone(api);
  await phone.accountService.signOut();
  await flushTasks();
  expect(api.state.sessions).toEqual([]);
});

test('signing out does not wait for an unreachable server', async () => {
  const phone = await launchSignedInPhone(api);
  api.failNextRequest('timeout');
  await phone.accountService.signOut();

  expect(getStatus(phone)).toBe('signedOut');
  expect(await phone.platform.secureStore.getSecret('sessionToken')).toBeNull();
});

test('a changed password signs in on another phone', async () => {
  const { accountService } = await launchSignedInPhone(api);
  await accountService.changePassword({
    currentPassword: PASSWORD,
    newPassword: 'battery staple',
  });

  const otherPhone = await launchPhone(api);
  await signIn(otherPhone, 'Ada', 'battery staple');
  expect(getStatus(otherPhone)).toBe('signedIn');
});

test('deleting the account signs out', async () => {
  const phone = await launchSignedInPhone(api);
  await phone.accountService.deleteAccount();

  expect(api.state.accounts).toEqual([]);
  expect(getStatus(phone)).toBe('signedOut');
});

test('deleting the account leaves its surveys as local ones', async () => {
  const phone = await launchOwnerPhone(api);
  const { id } = await storeSurvey(phone.database, createCellularReadings(3), {
    fleetUploadedAt: Date.now(),
  });
  await phone.accountService.deleteAccount();

  expect(await findSurvey(phone.database, id)).toMatchObject({
    readingCount: 3,
    fleetUploadedAt: null,
  });
});

test('a deletion whose response is lost succeeds', async () => {
  const phone = await launchSignedInPhone(api);
  api.failNextRequest('timeoutAfterCommit');
  await Promise.all([
    phone.accountService.deleteAccount(),
    jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS),
  ]);
  expect(getStatus(phone)).toBe('signedOut');
});

test('a deletion that a kill interrupted is detected at the next launch', async () => {
  const phone = await launchSignedInPhone(api);
  api.failNextRequest('timeoutAfterCommit');
  phone.accountService.deleteAccount();
  await flushTasks();
  expect(getStatus(await relaunchPhone(api, phone))).toBe('deleted');
});

test('a 401 is not reported as a successful deletion', async () => {
  const phone = await launchSignedInPhone(api);
  api.expireSessions();
  await expect(phone.accountService.deleteAccount()).rejects.toThrow(
    'Sign in again'
  );
});

test('stays signed in when the account cannot be deleted', async () => {
  const phone = await launchSignedInPhone(api);
  api.isOffline = true;
  await expect(phone.accountService.deleteAccount()).rejects.toThrow(
    'Check your connection'
  );
  expect(getStatus(phone)).toBe('signedIn');
});
