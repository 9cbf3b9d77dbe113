// Renders the whole app against a FakeApi, under Jest's fake timers.
import { FakeApi } from './fakeApi/FakeApi';
import { joinFleetOf, launchOwnerPhone, signUp } from './fakeApi/testPhone';
import { createTestServices, renderApp } from './renderApp';

/** `prepareServices` runs before the first render. Every dialog is accepted. */
export async function renderConnectedApp(prepareServices = undefined) {
  const api = new FakeApi();
  const services = createTestServices({
    showConfirmation: jest.fn(async () => true),
  });
  services.platform.network.fetch = (url, options) => api.fetch(url, options);
  await prepareServices?.(services, api);
  await renderApp(services);
  return { api, ...services };
}

export function renderSignedInApp() {
  return renderConnectedApp(services => signUp(services, 'Ada'));
}

export function renderOwnerApp() {
  return renderConnectedApp(async services => {
    await signUp(services, 'Ada');
    await services.fleetService.createFleet({ name: 'North crew' });
  });
}

/** `owner` is the phone of the fleet's owner. */
export async function renderMemberApp() {
  let owner;
  const app = await renderConnectedApp(async (services, api) => {
    owner = await launchOwnerPhone(api);
    await signUp(services, 'Ada');
    await joinFleetOf(services, owner);
  });
  return { ...app, owner };
}

export function getLastConfirmation({ platform }) {
  return platform.showConfirmation.mock.lastCall[0];
}
