import { screen } from '@testing-library/react-native';

import { FakeApi } from '../../../test/fakeApi/FakeApi';
import { installFakeTimers } from '../../../test/recording';
import {
  createTestServices,
  pressControl,
  renderApp,
  typeText,
} from '../../../test/renderApp';

installFakeTimers();

function connectServices() {
  const api = new FakeApi();
  const services = createTestServices();
  services.platform.network.fetch = (url, options) => api.fetch(url, options);
  return { api, services };
}

async function renderSignedInApp() {
  const { api, services } = connectServices();
  await services.accountService.signUp({
    email: 'ada@example.com',
    password: 'correct horse',
    displayName: 'Ada',
  });
  await renderApp(services);
  return api;
}

describe('without an account', () => {
  test('fleet and community are hidden', async () => {
    await renderApp();

    expect(screen.queryByText(/^(Fleet|Community)$/)).toBeNull();
  });

  test('wrong credentials show the error', async () => {
    await renderApp(connectServices().services);
    await pressControl(/Settings/);
    await pressControl(/^Sign in/);
    await typeText('E-mail', 'ada@example.com');
    await typeText('Password', 'wrong');

    await pressControl('Sign in');

    expect(screen.getByText(/e-mail.*password/i)).toBeOnTheScreen();
  });
});

test('five wrong PINs lock joining, with the time left', async () => {
  await renderSignedInApp();
  await pressControl(/Fleet/);
  await pressControl(/^Join/, 'radio');
  await typeText('Token', 'ABCDE-FGHIJ');
  await typeText('PIN', '123456');

  for (let attempt = 0; attempt < 6; attempt += 1) {
    await pressControl('Join fleet');
  }

  expect(screen.getByText(/Try again in 1[45]:\d\d/)).toBeOnTheScreen();
});

test('an expired session asks for sign-in again', async () => {
  const api = await renderSignedInApp();
  api.expireSessions();

  await pressControl(/Fleet/);

  expect(
    screen.getByRole('button', { name: 'Sign in again' })
  ).toBeOnTheScreen();
});

test('offline, the community layer has a note', async () => {
  const api = await renderSignedInApp();
  api.isOffline = true;

  await pressControl('Community', 'radio');

  expect(screen.getByText(/offline/)).toBeOnTheScreen();
});
