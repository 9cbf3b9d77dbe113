// The simulation's settings, which the dev panel and Playwright change.
import type { DaylightPeriod } from '@wavetrail/shared';
import type { StoreApi } from 'zustand/vanilla';

import type {
  PermissionName,
  PermissionStatus,
} from '../../src/platform/Permissions';
import type { KeyValueStore } from '../../src/platform/Storage';
import type { Unsubscribe } from '../../src/platform/Unsubscribe';
import { createPersistedStore } from '../../src/stores/createPersistedStore';

export const SIMULATION_STORAGE_KEY = 'simulation';

export type Movement = 'still' | 'walk' | 'cycle' | 'drive';

export type Fault =
  | 'noGpsFix'
  | 'poorAccuracy'
  | 'gpsSpikes'
  | 'locationOff'
  | 'airplaneMode'
  | 'frozenModem'
  | 'lateHandover'
  | 'screenOff'
  | 'lowBattery'
  | 'radiosOff'
  | 'coveredSensor'
  | 'tilt'
  | 'mutedMicrophone'
  | 'diskFull'
  | 'offline'
  | 'manyBleDevices';

export interface SimulationSettings {
  movement: Movement;
  /** Simulated seconds per real second. 0 stops the clock. */
  timeRate: number;
  /** The period that the clock is kept in. Null leaves the clock alone. */
  daylightPeriod: DaylightPeriod | null;
  operatingSystem: 'android' | 'ios';
  /** The data SIM's carrier, as an index into SIM_CARRIERS. */
  carrierIndex: number;
  /** Null if the second slot is empty. */
  secondCarrierIndex: number | null;
  /** A permission that is absent is granted. */
  permissions: Partial<Record<PermissionName, PermissionStatus>>;
  faults: Fault[];
  luxOverride: number | null;
  /** A survey CSV that replaces the town. */
  recording: { name: string; csv: string } | null;
}

const DEFAULT_SETTINGS: SimulationSettings = {
  movement: 'drive',
  timeRate: 1,
  daylightPeriod: null,
  operatingSystem: 'android',
  carrierIndex: 0,
  secondCarrierIndex: null,
  permissions: {},
  faults: [],
  luxOverride: null,
  recording: null,
};

export type SimulationStore = StoreApi<SimulationSettings>;

export function createSimulationStore(storage: KeyValueStore): SimulationStore {
  return createPersistedStore(
    storage,
    SIMULATION_STORAGE_KEY,
    DEFAULT_SETTINGS
  );
}

export function hasFault(store: SimulationStore, fault: Fault): boolean {
  return store.getState().faults.includes(fault);
}

/** Calls `listener` each time `fault` starts or ends. */
export function addFaultListener(
  store: SimulationStore,
  fault: Fault,
  listener: (isActive: boolean) => void
): Unsubscribe {
  return store.subscribe(({ faults }, previous) => {
    if (faults.includes(fault) !== previous.faults.includes(fault)) {
      listener(faults.includes(fault));
    }
  });
}

export function setPermission(
  store: SimulationStore,
  name: PermissionName,
  status: PermissionStatus
): void {
  store.setState(({ permissions }) => ({
    permissions: { ...permissions, [name]: status },
  }));
}
