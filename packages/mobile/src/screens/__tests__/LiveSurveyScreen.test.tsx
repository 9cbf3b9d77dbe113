import { act, screen } from '@testing-library/react-native';

import { advanceSeconds, simulateTravel } from '../../../test/movement';
import { installFakeTimers } from '../../../test/recording';
import {
  createTestServices,
  lockDatabase,
  pressControl,
  renderApp,
  setAppState,
} from '../../../test/renderApp';
import { StartSurveyScreen } from '../survey/StartSurveyScreen';

installFakeTimers();

async function startSurvey(services = createTestServices()) {
  await renderApp(services);
  await pressControl('Start Survey');
  await pressControl('Start');
  return services;
}

test('with location denied, Start leads to the system settings', async () => {
  const services = createTestServices();
  services.platform.permissions.statuses.location = 'denied';

  await startSurvey(services);

  expect(services.platform.permissions.openedPages).toEqual(['application']);
});

test('without a fix the screen says what it waits for', async () => {
  await startSurvey();

  await act(() => advanceSeconds(16));

  expect(screen.getByText('Waiting for GPS')).toBeOnTheScreen();
});

test('without a fix the timer is not labelled Recording', async () => {
  await startSurvey();

  await act(() => advanceSeconds(16));

  expect(screen.getByLabelText(/^Waiting: /)).toBeOnTheScreen();
});

test('the display stays on only while the screen is open', async () => {
  const { device } = (await startSurvey()).platform;
  const wasKeptOn = device.isScreenKeptOn;

  await pressControl('Back to the map');

  expect([wasKeptOn, device.isScreenKeptOn]).toEqual([true, false]);
});

test('a failed write pauses the survey and says so', async () => {
  const { platform, database } = await startSurvey();
  await database.execute('PRAGMA query_only = true');

  await act(() => simulateTravel(platform, 4));

  expect(screen.getByText('Readings can’t be saved')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
});

test('after a saturated light reading, the maximum is a lower limit', async () => {
  const services = createTestServices();
  services.mapSelectionStore.setState({ signalType: 'light' });
  const { platform } = await startSurvey(services);

  act(() =>
    platform.lightSource.listener.onIlluminance(platform.lightSource.maximumLux)
  );
  await act(() => simulateTravel(platform, 5));

  expect(screen.getByLabelText(/^Max: ≥/)).toBeOnTheScreen();
});

test('the lowered sheet follows the light sensor between samples', async () => {
  const services = createTestServices();
  services.mapSelectionStore.setState({ signalType: 'light' });
  const { platform } = await startSurvey(services);
  await pressControl('Show more map');

  act(() => platform.lightSource.listener.onIlluminance(320));
  await act(() => advanceSeconds(0.3));

  expect(screen.getAllByLabelText(/^Light level/).at(-1)).toHaveTextContent(
    /320/
  );
});

test('the distance stays the same on Stop & Save after a lost fix', async () => {
  const { platform } = await startSurvey();
  for (const accuracyM of [5, 90, 5]) {
    await act(() => simulateTravel(platform, 21, { speedMps: 10, accuracyM }));
  }
  const liveLabel = screen.getByLabelText(/^Distance: /).props['aria-label'];

  await pressControl('Stop & Save');

  expect(screen.getByLabelText(/^Distance: /).props['aria-label']).toBe(
    liveLabel
  );
});

test('a second tap where Start was does not end the survey', async () => {
  const { liveSurveyStore } = await startSurvey();

  await pressControl('Stop & Save');

  expect(liveSurveyStore.getState().status).toBe('recording');
});

test('Discard returns to an empty map', async () => {
  const { platform } = await startSurvey();
  await act(() => simulateTravel(platform, 6));

  await pressControl('Discard');

  expect(screen.getByText(/^No readings yet/)).toBeOnTheScreen();
});

describe('after the activity is recreated during a survey', () => {
  beforeEach(async () => {
    const services = await startSurvey();
    await act(() => simulateTravel(services.platform, 4));

    screen.unmount();
    await simulateTravel(services.platform, 5);
    await renderApp(services);
  });

  test('the map leads back to the survey', async () => {
    await pressControl('Back to survey');

    expect(screen.getByLabelText('Readings: 4')).toBeOnTheScreen();
  });

  test('recovery is not offered', () => {
    expect(screen.queryByText('Recover')).toBeNull();
  });
});

test('a render error shows the recovery screen and does not stop the recorder', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const services = createTestServices({
    MapCanvas() {
      throw new Error('render failed');
    },
  });
  await services.startServices();
  await services.surveyRecorder.startSurvey('cellular', 2);

  await renderApp(services);
  await act(() => simulateTravel(services.platform, 5));

  expect(screen.getByText('This screen hit a problem')).toBeOnTheScreen();
  expect(services.liveSurveyStore.getState().readingCount).toBe(2);
});

test('Back while Start is pending stays on the map', async () => {
  const { database } = await renderApp();
  await pressControl('Start Survey');
  const { navigation } = screen.UNSAFE_getByType(StartSurveyScreen).props;
  const unlockDatabase = lockDatabase(database);

  await pressControl('Start');
  act(() => navigation.goBack());
  await unlockDatabase();

  expect(
    screen.getByRole('button', { name: 'Back to survey' })
  ).toBeOnTheScreen();
});

test.each([[['Back to the map']], [['Back to the map', 'Back to survey']]])(
  'pressing %j while Stop & Save is pending ends on the map',
  async labels => {
    const { platform, database } = await startSurvey();
    await act(() => simulateTravel(platform, 4));
    const unlockDatabase = lockDatabase(database);

    await pressControl('Stop & Save');
    for (const label of labels) {
      await pressControl(label);
    }
    await unlockDatabase();

    expect(
      screen.getByRole('button', { name: 'Start Survey' })
    ).toBeOnTheScreen();
  }
);

describe('readings that are saved while the display is off', () => {
  beforeEach(async () => {
    const { platform } = await startSurvey();
    await setAppState('background');
    await act(() => simulateTravel(platform, 7));
  });

  test('do not render the screen', () => {
    expect(screen.getByLabelText('Readings: 0')).toBeOnTheScreen();
  });

  test('are shown once the display is on', async () => {
    await setAppState('active');

    expect(screen.getByLabelText('Readings: 3')).toBeOnTheScreen();
  });
});
