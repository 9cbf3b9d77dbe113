import { act, screen } from '@testing-library/react-native';

import { createRoute, storeMeasuredSurvey } from '../../../test/evaluation';
import {
  createCellularReading,
  createScanReading,
  createSoundReading,
} from '../../../test/factories';
import { installFakeTimers } from '../../../test/recording';
import {
  createTestServices,
  flushUpdates,
  lockDatabase,
  pressControl,
  renderApp,
  setAppState,
  typeText,
} from '../../../test/renderApp';
import { storeSurvey } from '../../../test/storage';
import { createMinimumTarget } from '../../models/target';

installFakeTimers();

async function openArchive(platformOverrides = {}) {
  const services = createTestServices(platformOverrides);
  await storeSurvey(services.database, [createScanReading()], {
    name: 'Office WiFi',
  });
  await storeSurvey(services.database, [createSoundReading()], {
    name: 'Street noise',
  });
  await renderApp(services);
  await pressControl(/Archive/);
  return services;
}

function listSurveyNames() {
  return screen
    .queryAllByText(/Office WiFi|Street noise|Harbour walk/)
    .map(element => element.props.children);
}

test('filtering by sound lists only the sound survey', async () => {
  await openArchive();

  await pressControl(/^Signal type/);
  await pressControl('Sound', 'radio');

  expect(listSurveyNames()).toEqual(['Street noise']);
});

describe('a cellular survey that is weak for half of its route', () => {
  async function openWithCellularSurvey() {
    const services = createTestServices();
    const readings = createRoute([
      [5, () => createCellularReading({ value: -90 })],
      [5, () => createCellularReading({ value: -110 })],
    ]);
    const survey = await storeMeasuredSurvey(services.database, {
      readings,
      note: 'In heavy rain',
    });
    await storeSurvey(services.database, [createSoundReading()], {
      name: 'Street noise',
    });
    await renderApp(services);
    await pressControl(/Archive/);
    return { ...services, survey };
  }

  test('is listed with its result and carrier', async () => {
    await openWithCellularSurvey();

    expect(
      screen.getByText('Target not met · 50% · Northlink')
    ).toBeOnTheScreen();
  });

  test('is listed with the result of a new target', async () => {
    const { surveyArchive, survey } = await openWithCellularSurvey();

    await act(() =>
      surveyArchive.setRouteTarget(survey, createMinimumTarget('Low', -115))
    );
    await flushUpdates();

    expect(screen.getByText(/^Target met · 100%/)).toBeOnTheScreen();
  });

  test.each(['harbour', 'rain', 'northlink'])(
    'is found by "%s"',
    async query => {
      await openWithCellularSurvey();

      await typeText('Search', query);

      expect(listSurveyNames()).toEqual(['Harbour walk']);
    }
  );
});

test.each([
  ['confirmed', true, ['Street noise']],
  ['cancelled', false, ['Street noise', 'Office WiFi']],
])(
  'a %s deletion of the selection',
  async (_name, isConfirmed, expectedNames) => {
    await openArchive({ showConfirmation: async () => isConfirmed });
    await pressControl('Select surveys');
    await pressControl(/Office WiFi/, 'checkbox');

    await pressControl('Delete');

    expect(listSurveyNames()).toEqual(expectedNames);
  }
);

test('a file with a wrong header gets an error that lists what can be opened', async () => {
  const { platform } = await openArchive();
  platform.fileStorage.setPickedFile('other.csv', 'time,level\n1,2\n');

  await pressControl('Import file');

  expect(screen.getByText(/Wavetrail, G-NetTrack/)).toBeOnTheScreen();
});

test('a deleted survey leaves the selection', async () => {
  const services = await openArchive();
  await pressControl('Select surveys');
  await pressControl('Select all');

  await act(() => services.clearLocalData());
  await flushUpdates();

  expect(screen.getByText('0 selected')).toBeOnTheScreen();
});

test('leaving the selection cancels its export', async () => {
  const { database, surveyExporter } = await openArchive();
  const exportSurveys = jest.spyOn(surveyExporter, 'exportSurveys');
  await pressControl('Select surveys');
  await pressControl('Select all');
  const unlockDatabase = lockDatabase(database);

  await pressControl('Share');
  await pressControl(/^Export CSV/);
  await pressControl('Done');
  await unlockDatabase();

  const [, , { signal }] = exportSurveys.mock.lastCall;
  expect(signal.aborted).toBe(true);
});

describe('a survey that changes while the display is off', () => {
  async function renameWithDisplayOff() {
    const { surveyArchive } = await openArchive();
    const [survey] = await surveyArchive.listSurveys();
    await setAppState('background');
    const loadList = jest.spyOn(surveyArchive, 'loadList');
    await act(() => surveyArchive.editSurvey(survey.id, { name: 'Renamed' }));
    await flushUpdates();
    return loadList;
  }

  test('does not reload the list', async () => {
    expect(await renameWithDisplayOff()).not.toHaveBeenCalled();
  });

  test('is listed once the display is on', async () => {
    await renameWithDisplayOff();

    await setAppState('active');

    expect(screen.getByText('Renamed')).toBeOnTheScreen();
  });
});
