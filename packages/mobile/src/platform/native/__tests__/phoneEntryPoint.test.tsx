// Runs index.js and the whole app with only native code mocked.
import './mockNativeLibraries';

import Geolocation from '@react-native-community/geolocation';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Appearance, AppRegistry } from 'react-native';
import { createMMKV } from 'react-native-mmkv';

import { loadSqliteModule } from '../../../../test/sqliteConnection';
import { listReadings } from '../../../../test/storage';
import { createSettingsStore } from '../../../stores/settingsStore';
import { registerApplication } from '../../../registerApplication';
import { createNativePlatform } from '../createNativePlatform';
import { createKeyValueStore } from '../keyValueStore';
import NativeService from '../specs/NativeRecordingServiceAndroid';
import { mapCommands } from './mockMaps';

jest.mock('../specs/NativeCellAndroid', () => {
  const { createModemReport, createRawCell, createSim } = jest.requireActual(
    '../../../../dev/fakes/FakeCellSource'
  );
  // The keys are subscription ids, which differ from the slots.
  const subscriptions = {
    7: { name: 'Northlink', mnc: '01', rsrp: -95 },
    4: { name: 'Skylark', mnc: '02', rsrp: -71 },
  };
  return {
    hasModem: () => true,
    listSims: async () => [
      { ...createSim(1, '00101'), subscriptionId: 7 },
      { ...createSim(2, '00102'), subscriptionId: 4 },
    ],
    requestCells: async id => [
      createRawCell({ ...subscriptions[id], uptimeMs: performance.now() }),
    ],
    getSubscriptionState: async id => ({
      ...createModemReport(),
      networkOperator: {
        name: subscriptions[id].name,
        plmn: `001${subscriptions[id].mnc}`,
      },
      voiceServiceState: 'inService',
      isCellularRegistered: true,
    }),
  };
});
jest.mock('../specs/NativeRecordingServiceAndroid', () => ({
  updateService: jest.fn(),
  stopService: jest.fn(),
  acquireWakeLock: jest.fn(),
  releaseWakeLock: jest.fn(),
  onStopRequest: jest.fn(),
}));
jest.useFakeTimers();

const registerComponent = jest
  .spyOn(AppRegistry, 'registerComponent')
  .mockImplementation();
const registerHeadlessTask = jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation();
const setColorScheme = jest
  .spyOn(Appearance, 'setColorScheme')
  .mockImplementation();

/** Emits one fix a second while moving north at 22 m/s. */
async function emitPositions(durationSec) {
  for (let second = 0; second < durationSec; second++) {
    await jest.advanceTimersByTimeAsync(1000);
    const [emitPosition] = Geolocation.watchPosition.mock.lastCall;
    emitPosition({
      timestamp: Date.now(),
      coords: {
        latitude: 45.4 + second * 0.0002,
        longitude: -75.7,
        accuracy: 5,
        speed: 22,
      },
    });
  }
}

function emitLayouts() {
  const layout = { x: 0, y: 0, width: 390, height: 800 };
  const views = screen.root.findAll(
    view => view.type === 'View' && view.props.onLayout
  );
  act(() =>
    views.forEach(view => view.props.onLayout({ nativeEvent: { layout } }))
  );
}

function emitMapReady() {
  mapCommands.getMapBoundaries.mockResolvedValue({
    southWest: { latitude: 45.39, longitude: -75.71 },
    northEast: { latitude: 45.41, longitude: -75.69 },
  });
  // The first layout mounts the map, and the second gives it a size.
  emitLayouts();
  emitLayouts();
  fireEvent(screen.getByTestId('map-view'), 'mapReady');
}

function getRegisteredSettingsStore() {
  const [, getRoot] = registerComponent.mock.lastCall;
  return getRoot()().props.services.settingsStore;
}

function startHeadlessTask() {
  const [, getTask] = registerHeadlessTask.mock.lastCall;
  return getTask()();
}

// findByRole times out in fake time, so it cannot wait for the module to load.
beforeAll(loadSqliteModule);

beforeEach(() => {
  jest.clearAllMocks();
  jest.clearAllTimers();
  createMMKV().clearAll();
});

function registerNativeApp() {
  registerApplication(createNativePlatform());
}

async function startSurvey(registerApp = registerNativeApp) {
  createSettingsStore(createKeyValueStore()).setState({
    hasCompletedOnboarding: true,
  });
  registerApp();
  const [, getRoot] = registerComponent.mock.lastCall;
  const Root = getRoot();
  render(<Root />);

  fireEvent.press(await screen.findByRole('button', { name: 'Start Survey' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Start' }));
  await screen.findByRole('button', { name: 'Stop & Save' });
  return Root().props.services;
}

test('a survey started from index.js draws its heat cells on the map view', async () => {
  await startSurvey(() => jest.requireActual('../../../../index'));
  await act(() => emitPositions(10));
  emitMapReady();

  await waitFor(() =>
    expect(screen.UNSAFE_getAllByType('Polygon').length).toBeGreaterThan(1)
  );
});

test('a survey records both SIMs', async () => {
  const { database, liveSurveyStore } = await startSurvey();
  await act(() => emitPositions(10));

  const readings = await listReadings(
    database,
    liveSurveyStore.getState().survey.id
  );
  expect(readings.slice(-2)).toMatchObject([
    { value: -95, cellDetail: { simSlot: 1, carrier: 'Northlink' } },
    { value: -71, cellDetail: { simSlot: 2, carrier: 'Skylark' } },
  ]);
});

test('Live Survey offers the second SIM', async () => {
  await startSurvey();
  await act(() => emitPositions(10));

  expect(
    screen.getByRole('button', { name: /SIM 2 · Skylark/ })
  ).toBeOnTheScreen();
});

test('the headless task stops the service if start-up fails', async () => {
  registerApplication({
    ...createNativePlatform(),
    openDatabase: () => Promise.reject(new Error('ENOSPC')),
  });
  await startHeadlessTask();
  expect(NativeService.stopService).toHaveBeenCalled();
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])(
  'the stored %s theme sets the native scheme to %s',
  (themePreference, expected) => {
    createSettingsStore(createKeyValueStore()).setState({ themePreference });
    registerApplication(createNativePlatform());
    expect(setColorScheme.mock.calls).toEqual([[expected]]);
  }
);

test('a theme change sets the native scheme', () => {
  registerApplication(createNativePlatform());
  getRegisteredSettingsStore().setState({ themePreference: 'light' });
  expect(setColorScheme).toHaveBeenLastCalledWith('light');
});

test('a change of another setting does not set the native scheme again', () => {
  registerApplication(createNativePlatform());
  getRegisteredSettingsStore().setState({ distanceUnit: 'imperial' });
  expect(setColorScheme).toHaveBeenCalledTimes(1);
});
