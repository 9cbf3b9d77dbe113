// Runs the sharing services against a FakeApi, under Jest's fake timers.
import { randomUUID } from 'node:crypto';

import { ListenerSet } from '../../dev/fakes/ListenerSet';
import { createSharingServices } from '../../src/services/createSharingServices';
import { createCellularReading, ORIGIN, START_TIME_MS } from '../factories';
import { createTestContext } from '../storage';

export const PASSWORD = 'correct horse';

/** Call at the top of a test file. Response bodies need the real nextTick. */
export function installFakeTimers() {
  beforeEach(() => {
    jest.useFakeTimers({
      now: START_TIME_MS,
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
    });
  });
}

/** Runs background work, but not for long enough to reach a retry. */
export function flushTasks() {
  return jest.advanceTimersByTimeAsync(100);
}

export async function launchPhone(api, platformOverrides = {}) {
  const reconnectListeners = new ListenerSet();
  const network = {
    apiBaseUrl: 'https://api.wavetrail.test',
    fetch: jest.fn((url, options) => api.fetch(url, options)),
    reconnectListeners,
    addReconnectListener: listener => reconnectListeners.add(listener),
  };
  const context = createTestContext({ network, ...platformOverrides });
  const services = createSharingServices(context);
  await services.startSharingServices();
  return { ...context, ...services, context, network };
}

/** Simulates a kill: drops every timer and keeps only what was stored. */
export async function relaunchPhone(api, { platform }) {
  jest.clearAllTimers();
  const { openDatabase, keyValueStore, secureStore } = platform;
  const phone = await launchPhone(api, {
    openDatabase,
    keyValueStore,
    secureStore,
  });
  await flushTasks();
  return phone;
}

export async function signUp(phone, displayName) {
  const email = `${displayName}@example.com`;
  await phone.accountService.signUp({ email, password: PASSWORD, displayName });
  await flushTasks();
}

export async function signIn(phone, displayName, password = PASSWORD) {
  const email = `${displayName}@example.com`;
  await phone.accountService.signIn({ email, password });
  await flushTasks();
}

export async function launchSignedInPhone(api, displayName = 'Ada') {
  const phone = await launchPhone(api);
  await signUp(phone, displayName);
  return phone;
}

export async function launchOwnerPhone(api) {
  const phone = await launchSignedInPhone(api, 'Owner');
  await phone.fleetService.createFleet({ name: 'North crew' });
  await flushTasks();
  return phone;
}

export async function joinFleetOf(phone, owner) {
  const { fleetToken, pin } = await owner.fleetOwnerService.getInvitation();
  await phone.fleetService.joinFleet({ fleetToken, pin });
  await flushTasks();
}

export async function launchMemberPhone(api, owner, displayName = 'Member') {
  const phone = await launchSignedInPhone(api, displayName);
  await joinFleetOf(phone, owner);
  return phone;
}

export function getUserId(phone) {
  return phone.accountStore.getState().user.id;
}

/** Delays the next response until the returned function is called. */
export function deferNextResponse(api, phone) {
  let releaseResponse;
  const release = new Promise(resolve => (releaseResponse = resolve));
  phone.network.fetch.mockImplementationOnce(async (url, options) => {
    const response = await api.fetch(url, options);
    await release;
    return response;
  });
  return releaseResponse;
}

export function createCellularReadings(readingCount, overrides = {}) {
  return Array.from({ length: readingCount }, (_, index) =>
    createCellularReading({ t: Date.now() + index * 1000, ...overrides })
  );
}

export function createExclusionZone(overrides = {}) {
  return {
    id: randomUUID(),
    name: 'Home',
    ...ORIGIN,
    radiusM: 200,
    ...overrides,
  };
}
