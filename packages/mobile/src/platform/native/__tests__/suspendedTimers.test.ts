// Runs index.js as Android does without an activity: native events, tickers and
// idle callbacks arrive, and no JavaScript timer ever fires.
import {
  createModemReport,
  createRawCell,
  createSim,
} from '../../../../dev/fakes/FakeCellSource';
import { ORIGIN } from '../../../../test/factories';
import { yieldToEventLoop } from '../../../helpers/eventLoop';
import { offsetCoordinate } from '../../../helpers/geometry';
import { QueueWorker } from '../../../services/upload/QueueWorker';
import { createSettingsStore } from '../../../stores/settingsStore';
import { createMockEvent } from './createMockEvent';

const FIX_INTERVAL_MS = 30_000;
const SPEED_MPS = 20;

jest.useFakeTimers();
const { setInterval: setNativeInterval, setImmediate: scheduleNativeTask } =
  globalThis;

function createNativeTicker() {
  const timers = new Map();
  const onTick = createMockEvent();
  return {
    onTick,
    startTicker(tickerId, intervalMs) {
      const emitTick = () => onTick.emit({ tickerId });
      timers.set(tickerId, setNativeInterval(emitTick, intervalMs));
    },
    stopTicker: tickerId => clearInterval(timers.get(tickerId)),
  };
}

function createNativeModem() {
  return {
    hasModem: () => true,
    listSims: async () => [createSim(1)],
    requestCells: jest.fn(async () => [
      createRawCell({ uptimeMs: performance.now() }),
    ]),
    getSubscriptionState: async () => ({
      ...createModemReport(),
      voiceServiceState: 'inService',
      isCellularRegistered: true,
    }),
  };
}

/** Starts a new process as the recording service does after a reboot. */
async function launchWithoutActivity() {
  jest.resetModules();
  jest.requireActual('./mockNativeLibraries');
  const { AppRegistry } = jest.requireActual('react-native');
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  const activeTasks = new Set();
  async function startHeadlessTask(taskKey) {
    const getTask = new Map(registerTask.mock.calls).get(taskKey);
    const task = getTask()();
    activeTasks.add(task);
    await task;
    activeTasks.delete(task);
  }
  const modem = createNativeModem();
  jest.doMock('../specs/NativeCellAndroid', () => modem);
  jest.doMock('../specs/NativeTickerAndroid', () => ({
    ...createNativeTicker(),
    startHeadlessTask,
  }));
  const { createKeyValueStore } = jest.requireActual('../keyValueStore');
  createSettingsStore(createKeyValueStore()).setState({
    isBackgroundLoggingEnabled: true,
  });

  jest.requireActual('../../../../index');
  startHeadlessTask('WavetrailRecording');
  const [, getRoot] = registerComponent.mock.lastCall;
  const { services } = getRoot()().props;
  await services.startServices();
  await jest.advanceTimersByTimeAsync(0);
  const geolocation = jest.requireMock('@react-native-community/geolocation');
  return { ...services, activeTasks, geolocation, modem };
}

async function simulateDrive({ geolocation }, fixCount) {
  for (let index = 0; index < fixCount; index += 1) {
    const eastM = (SPEED_MPS * performance.now()) / 1000;
    const { lat, lon } = offsetCoordinate(ORIGIN, eastM, 0);
    const [emitPosition] = geolocation.watchPosition.mock.lastCall;
    const coords = {
      latitude: lat,
      longitude: lon,
      accuracy: 5,
      speed: SPEED_MPS,
    };
    if (index === 0) {
      // The first position needs two fixes that agree.
      emitPosition({ timestamp: Date.now() - 1, coords });
    }
    emitPosition({ timestamp: Date.now(), coords });
    await jest.advanceTimersByTimeAsync(FIX_INTERVAL_MS);
  }
}

beforeEach(() => {
  jest.clearAllTimers();
  jest.spyOn(globalThis, 'setTimeout').mockImplementation();
  jest.spyOn(globalThis, 'setInterval').mockImplementation();
  jest.spyOn(globalThis, 'requestAnimationFrame').mockImplementation();
  globalThis.requestIdleCallback = callback => scheduleNativeTask(callback);
});

test('the headless task finishes once the services have started', async () => {
  const app = await launchWithoutActivity();
  expect(app.activeTasks.size).toBe(0);
});

test('background logging samples throughout a 10-minute drive', async () => {
  const app = await launchWithoutActivity();
  await simulateDrive(app, 20);

  expect(await app.surveyArchive.listSurveys()).toMatchObject([
    { signalType: 'background', readingCount: 20 },
  ]);
});

test('logging recovers from three modem requests that are never answered', async () => {
  const app = await launchWithoutActivity();
  await app.modem.requestCells.withImplementation(
    () => new Promise(() => {}),
    () => simulateDrive(app, 3)
  );
  await simulateDrive(app, 2);

  expect(app.modem.requestCells).toHaveBeenCalledTimes(5);
  expect(await app.surveyArchive.listSurveys()).toMatchObject([
    { readingCount: 2 },
  ]);
});

test('a location watch that has had no event can be replaced', async () => {
  const app = await launchWithoutActivity();
  app.settingsStore.setState({ backgroundIntervalSec: 10 });
  await jest.advanceTimersByTimeAsync(2000);

  const [, , options] = app.geolocation.watchPosition.mock.lastCall;
  expect(options.interval).toBe(10_000);
});

test('an upload queue retries after its backoff, and drains', async () => {
  const app = await launchWithoutActivity();
  const processStep = jest
    .fn()
    .mockRejectedValueOnce(new Error('offline'))
    .mockResolvedValueOnce(true)
    .mockResolvedValueOnce(false);
  new QueueWorker(app.platform.clock, processStep).drainNow();
  await jest.advanceTimersByTimeAsync(5000);

  expect(processStep).toHaveBeenCalledTimes(3);
});

test.each(['resolve', 'reject'])(
  'a request holds a headless task only until fetch calls %s',
  async outcome => {
    const app = await launchWithoutActivity();
    let settlers;
    jest.spyOn(globalThis, 'fetch').mockReturnValueOnce(
      new Promise((resolve, reject) => {
        settlers = { resolve, reject };
      })
    );
    const request = app.platform.network.fetch('/health', {});
    await jest.advanceTimersByTimeAsync(1000);
    expect(app.activeTasks.size).toBe(1);

    settlers[outcome]();
    await Promise.allSettled([request]);
    await jest.advanceTimersByTimeAsync(0);
    expect(app.activeTasks.size).toBe(0);
  }
);

test('work that yields to the event loop continues', async () => {
  const onResume = jest.fn();
  yieldToEventLoop().then(onResume);
  await jest.advanceTimersByTimeAsync(0);

  expect(onResume).toHaveBeenCalled();
});
