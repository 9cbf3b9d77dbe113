// A platform of fakes around a fresh SQLite database. Creating services twice
// on one test platform simulates a relaunch.
import { FakeBleSource } from '../dev/fakes/FakeBleSource';
import {
  createModemReport,
  createRawCell,
  FakeCellSource,
} from '../dev/fakes/FakeCellSource';
import { FakeDevice } from '../dev/fakes/FakeDevice';
import { FakeForegroundService } from '../dev/fakes/FakeForegroundService';
import { FakeImageStorage } from '../dev/fakes/FakeImageStorage';
import { FakeLightSource } from '../dev/fakes/FakeLightSource';
import { FakeLocationSource } from '../dev/fakes/FakeLocationSource';
import { FakePermissions } from '../dev/fakes/FakePermissions';
import { FakeSoundSource } from '../dev/fakes/FakeSoundSource';
import { FakeStorageReserve } from '../dev/fakes/FakeStorageReserve';
import { FakeWifiSource } from '../dev/fakes/FakeWifiSource';
import { ListenerSet } from '../dev/fakes/ListenerSet';
import { MemoryFileStorage } from './MemoryFileStorage';
import { openMemoryConnection } from './sqliteConnection';

/** Follows Jest's fake timers when a test enables them. */
const clock = {
  getTimeMs: () => Date.now(),
  getUptimeMs: () => performance.now(),
  startTicker(intervalMs, onTick) {
    const timer = setInterval(onTick, intervalMs);
    return () => clearInterval(timer);
  },
};

function createKeyValueStore() {
  const items = new Map();
  return {
    getItem: key => items.get(key) ?? null,
    setItem: (key, value) => void items.set(key, value),
    removeItem: key => void items.delete(key),
  };
}

function createSecureStore() {
  const store = createKeyValueStore();
  return {
    getSecret: async key => store.getItem(key),
    setSecret: async (key, secret) => store.setItem(key, secret),
    removeSecret: async key => store.removeItem(key),
  };
}

function createOfflineNetwork() {
  const reconnectListeners = new ListenerSet();
  return {
    apiBaseUrl: 'https://api.wavetrail.test',
    fetch: () => Promise.reject(new TypeError('Network request failed')),
    reconnectListeners,
    addReconnectListener: listener => reconnectListeners.add(listener),
  };
}

export function createTestPlatform(overrides = {}) {
  const device = new FakeDevice();
  const fileStorage = overrides.fileStorage ?? new MemoryFileStorage();
  let connection;
  return {
    clock,
    device,
    permissions: new FakePermissions(),
    foregroundService: new FakeForegroundService(),
    network: createOfflineNetwork(),
    locationSource: new FakeLocationSource(),
    cellSource: new FakeCellSource(() =>
      createModemReport({
        cells: [createRawCell({ uptimeMs: clock.getUptimeMs() })],
      })
    ),
    wifiSource: new FakeWifiSource(),
    bleSource: new FakeBleSource(device),
    soundSource: new FakeSoundSource(),
    lightSource: new FakeLightSource(),
    openDatabase: () => (connection ??= openMemoryConnection()),
    keyValueStore: createKeyValueStore(),
    secureStore: createSecureStore(),
    storageReserve: new FakeStorageReserve(),
    fileStorage,
    imageStorage: new FakeImageStorage(fileStorage),
    shareSheet: fileStorage,
    // The file holds the HTML, so that tests can read it.
    pdfPrinter: {
      printDocument: (html, outputPath) =>
        fileStorage.appendChunk(outputPath, Buffer.from(html)),
    },
    mapSnapshotter: null,
    showConfirmation: async () => true,
    MapCanvas: () => null,
    DatePicker: () => null,
    ...overrides,
  };
}
