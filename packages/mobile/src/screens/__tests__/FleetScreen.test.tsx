import { act, screen } from '@testing-library/react-native';

import {
  createCellularReadings,
  getUserId,
} from '../../../test/fakeApi/testPhone';
import { installFakeTimers } from '../../../test/recording';
import {
  flushUpdates,
  pressControl,
  renderApp,
  typeText,
} from '../../../test/renderApp';
import {
  renderMemberApp,
  renderOwnerApp,
  renderSignedInApp,
} from '../../../test/renderConnectedApp';
import { storeSurvey } from '../../../test/storage';

installFakeTimers();

async function uploadSurvey({ database, uploadQueue }) {
  const { id } = await storeSurvey(database, createCellularReadings(3));
  await act(() => uploadQueue.enqueueUpload(id));
  await flushUpdates();
}

test('fleet and community are hidden without an account', async () => {
  await renderApp();

  expect(screen.queryByText(/^(Fleet|Community)$/)).toBeNull();
});

test('the fifth wrong PIN shows the lock, with the time left', async () => {
  await renderSignedInApp();
  await pressControl(/Fleet/);
  await pressControl(/^Join/, 'radio');
  await typeText('Token', 'ABCDE-FGHIJ');
  await typeText('PIN', '123456');

  for (let attempt = 0; attempt < 5; attempt += 1) {
    await pressControl('Join fleet');
  }

  expect(screen.getByText(/Try again in 1[45]:\d\d/)).toBeOnTheScreen();
});

test('an expired session asks for sign-in again', async () => {
  const { api } = await renderSignedInApp();
  api.expireSessions();

  await pressControl(/Fleet/);

  expect(
    screen.getByRole('button', { name: 'Sign in again' })
  ).toBeOnTheScreen();
});

test('a PIN that another phone has replaced is no longer shown', async () => {
  const { api } = await renderOwnerApp();
  const [{ pin }] = api.state.fleets;
  await pressControl(/Fleet/);
  await pressControl(/Archive/);
  api.state.fleets[0].pin = pin === '000000' ? '000001' : '000000';

  await pressControl(/Fleet/);

  expect(screen.queryByText(pin)).toBeNull();
  expect(screen.getByText(/The PIN has changed/)).toBeOnTheScreen();
});

test('Regenerate PIN while offline leaves the PIN on screen', async () => {
  const { api } = await renderOwnerApp();
  await pressControl(/Fleet/);
  api.isOffline = true;

  await pressControl('Regenerate PIN');

  expect(screen.getByText(api.state.fleets[0].pin)).toBeOnTheScreen();
});

test('Archive drops "Uploaded" after the owner withdraws the upload', async () => {
  const app = await renderMemberApp();
  await uploadSurvey(app);
  await pressControl(/Archive/);
  expect(screen.getByText('Uploaded')).toBeOnTheScreen();
  await pressControl(/Settings/);
  const [upload] = await app.owner.fleetUploadService.listUploads();
  await app.owner.fleetUploadService.withdrawUpload(upload);

  await pressControl(/Archive/);

  expect(screen.queryByText('Uploaded')).toBeNull();
});

test('the stopped upload of a removed member has no Retry', async () => {
  const app = await renderMemberApp();
  await app.owner.fleetOwnerService.removeMember(getUserId(app));
  await uploadSurvey(app);

  await pressControl(/Fleet/);

  expect(screen.getByText(/^Upload stopped/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Retry/ })).toBeNull();
});

test('Map tells a removed member why it left the Fleet layer', async () => {
  const app = await renderMemberApp();
  await app.owner.fleetOwnerService.removeMember(getUserId(app));

  await pressControl('Fleet', 'radio');

  expect(screen.getByText(/no longer in “North crew”/)).toBeOnTheScreen();
});

test('offline, the community layer has a note', async () => {
  const { api } = await renderSignedInApp();
  api.isOffline = true;

  await pressControl('Community', 'radio');

  expect(screen.getByText(/offline/)).toBeOnTheScreen();
});

test('offline with an empty cache, the note claims no earlier data', async () => {
  const { api } = await renderSignedInApp();
  api.isOffline = true;

  await pressControl('Community', 'radio');

  expect(screen.getByText(/This view couldn’t be loaded/)).toBeOnTheScreen();
});

test('a 500 on a map layer is reported as a server problem', async () => {
  const { api } = await renderSignedInApp();
  api.failNextRequest('internalError', '/heat');

  await pressControl('Community', 'radio');

  expect(screen.getByText(/^The server has a problem/)).toBeOnTheScreen();
});
