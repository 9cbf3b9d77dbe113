import { act, screen } from '@testing-library/react-native';

import { launchSignedInPhone, PASSWORD } from '../../../test/fakeApi/testPhone';
import { advanceSeconds } from '../../../test/movement';
import { installFakeTimers } from '../../../test/recording';
import { flushUpdates, pressControl, typeText } from '../../../test/renderApp';
import {
  renderConnectedApp,
  renderSignedInApp,
} from '../../../test/renderConnectedApp';

installFakeTimers();

async function enterCredentials(password) {
  await pressControl(/Settings/);
  await pressControl(/^Sign in/);
  await typeText('E-mail', 'ada@example.com');
  await typeText('Password', password);
}

test('wrong credentials show the error', async () => {
  await renderConnectedApp();
  await enterCredentials('wrong');

  await pressControl('Sign in');

  expect(screen.getByText(/e-mail.*password/i)).toBeOnTheScreen();
});

test('switching to Sign in clears the error of Create account', async () => {
  await renderConnectedApp((_services, api) => launchSignedInPhone(api, 'Ada'));
  await enterCredentials(PASSWORD);
  await pressControl('I need an account');
  await typeText('Your name', 'Ada');
  await pressControl('Create account');
  expect(screen.getByText(/address already/)).toBeOnTheScreen();

  await pressControl('I already have an account');

  expect(screen.queryByText(/address already/)).toBeNull();
});

test('Change password rejects the current password as the new one', async () => {
  await renderSignedInApp();
  await pressControl(/Settings/);
  await pressControl('Change password');
  await typeText('Current password', PASSWORD);
  await typeText('New password', PASSWORD);

  await pressControl('Change password');

  expect(screen.getByText(/^Choose a password other than/)).toBeOnTheScreen();
});

test('a deletion during which the connection was lost is reported on reconnection', async () => {
  const { api, platform } = await renderSignedInApp();
  await pressControl(/Settings/);
  api.failNextRequest('timeoutAfterCommit', '/account');
  await pressControl('Delete account and cloud data');
  api.isOffline = true;
  await act(() => advanceSeconds(20));

  api.isOffline = false;
  platform.network.reconnectListeners.emit();
  await flushUpdates();

  expect(screen.getByText('Your account was deleted')).toBeOnTheScreen();
});
