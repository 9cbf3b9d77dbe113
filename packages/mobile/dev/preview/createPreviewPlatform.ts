// Builds the Platform of browser stand-ins.
import type { Network } from '../../src/platform/Network';
import type { Permissions } from '../../src/platform/Permissions';
import type { Platform } from '../../src/platform/Platform';
import type { SecureStore, SqlConnection } from '../../src/platform/Storage';
import { FakeStorageReserve } from '../fakes/FakeStorageReserve';
import {
  hasFault,
  setPermission,
  type SimulationSettings,
  type SimulationStore,
} from '../simulation/simulationStore';
import { BrowserFileStorage } from './BrowserFileStorage';
import { BrowserImageStorage } from './BrowserImageStorage';
import { DatePickerDialog } from './dialogs/DatePickerDialog';
import { showConfirmation } from './dialogs/showConfirmation';
import { LeafletMapCanvas } from './map/LeafletMapCanvas';
import { townSnapshotter } from './map/townSnapshotter';
import type { Simulator } from './simulator';

const secureStore: SecureStore = {
  getSecret: async key => localStorage.getItem(`secret:${key}`),
  setSecret: async (key, secret) =>
    localStorage.setItem(`secret:${key}`, secret),
  removeSecret: async key => localStorage.removeItem(`secret:${key}`),
};

/** A request grants an undetermined permission. */
function createPermissions(store: SimulationStore): Permissions {
  const checkPermission: Permissions['checkPermission'] = async name =>
    store.getState().permissions[name] ?? 'granted';
  return {
    checkPermission,
    async requestPermission(name) {
      if ((await checkPermission(name)) === 'undetermined') {
        setPermission(store, name, 'granted');
      }
      return checkPermission(name);
    },
    async openSettings(page) {
      console.info(`The app opened the system settings page "${page}".`);
    },
  };
}

function isOffline({ faults }: SimulationSettings): boolean {
  return faults.includes('offline') || faults.includes('airplaneMode');
}

function createNetwork(store: SimulationStore): Network {
  return {
    apiBaseUrl: `${location.origin}/api`,
    fetch: (url, options) =>
      isOffline(store.getState())
        ? Promise.reject(new TypeError('Network request failed'))
        : fetch(url, options),
    addReconnectListener: listener =>
      store.subscribe((settings, previous) => {
        if (isOffline(previous) && !isOffline(settings)) {
          listener();
        }
      }),
  };
}

function addDiskFullFault(
  connection: SqlConnection,
  store: SimulationStore
): SqlConnection {
  return {
    execute: (sql, parameters) =>
      hasFault(store, 'diskFull') && /^\s*(INSERT|UPDATE)/i.test(sql)
        ? Promise.reject(new Error('SQLITE_FULL: database or disk is full'))
        : connection.execute(sql, parameters),
  };
}

export function createPreviewPlatform(simulator: Simulator): Platform {
  const { clock, connection, environment, foregroundService } = simulator;
  const { store, hardware } = environment;
  const fileStorage = new BrowserFileStorage();

  // A phone's user returns to the app after changing a system setting.
  store.subscribe(({ permissions, faults }, previous) => {
    const hasChanged =
      permissions !== previous.permissions || faults !== previous.faults;
    if (hasChanged && !faults.includes('screenOff')) {
      hardware.device.foregroundListeners.emit();
    }
  });

  return {
    ...environment.getSources(),
    clock,
    device: hardware.device,
    permissions: createPermissions(store),
    foregroundService,
    network: createNetwork(store),
    openDatabase: async () => addDiskFullFault(connection, store),
    keyValueStore: localStorage,
    secureStore,
    storageReserve: new FakeStorageReserve(),
    fileStorage,
    imageStorage: new BrowserImageStorage(fileStorage),
    shareSheet: fileStorage,
    pdfPrinter: fileStorage,
    mapSnapshotter: townSnapshotter,
    showConfirmation,
    MapCanvas: LeafletMapCanvas,
    DatePicker: DatePickerDialog,
  };
}
