import { screen } from '@testing-library/react-native';

import { createSoundReading } from '../../../test/factories';
import { installFakeTimers } from '../../../test/recording';
import {
  createTestServices,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import { storeSurvey } from '../../../test/storage';
import {
  formatGNetTrackLog,
  formatWigleLog,
} from '../../services/import/formats/__tests__/logFixtures';

installFakeTimers();

const DRIVE = { 'drive.txt': formatGNetTrackLog([{}, {}]) };
const WALK = { 'walk.csv': formatWigleLog([{}]) };

async function openArchive(pickedFiles) {
  const services = createTestServices();
  await storeSurvey(services.database, [createSoundReading()]);
  services.platform.fileStorage.setPickedFiles(pickedFiles);
  await renderApp(services);
  await pressControl(/Archive/);
}

async function importFiles(pickedFiles) {
  await openArchive(pickedFiles);
  await pressControl('Import file');
}

test('the result names the formats and the assumptions', async () => {
  await importFiles({ ...DRIVE, ...WALK });

  expect(
    screen.getByText('3 readings from G-NetTrack and WiGLE')
  ).toBeOnTheScreen();
  expect(screen.getByText(/10 m was assumed/)).toBeOnTheScreen();
});

test.each([
  ['Open', 'Open', DRIVE],
  ['a row of the list', /2026 · WiFi/, { ...DRIVE, ...WALK }],
])('%s closes the result and opens the survey', async (_name, label, files) => {
  await importFiles(files);

  await pressControl(label);

  expect(screen.queryByText('Import finished')).toBeNull();
  expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen();
});

test('Show on map opens Map on the imported signal type', async () => {
  await importFiles(WALK);

  await pressControl('Show on map');

  expect(screen.getByRole('tab', { name: /WiFi/ })).toBeSelected();
});

test('the result says that a filter hides the survey, and can clear it', async () => {
  await openArchive(DRIVE);
  await pressControl(/^Signal type/);
  await pressControl('Sound', 'radio');
  await pressControl('Import file');
  expect(
    screen.getByText('Archive’s filters hide this survey.')
  ).toBeOnTheScreen();

  await pressControl('Clear filters');

  expect(screen.queryByText(/filters hide/)).toBeNull();
});
