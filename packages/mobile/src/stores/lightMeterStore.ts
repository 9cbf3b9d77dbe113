// The light sensor's current state, updated about ten times a second while the
// sensor is on.
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { GravityVector } from '../platform/LightSource';

export interface LightMeterState {
  /** With the survey's calibration. Null while the sensor may be stopped. */
  lux: number | null;
  isCovered: boolean;
  isSaturated: boolean;
  gravity: GravityVector | null;
  /** 0 when the display faces straight up. */
  tiltDegrees: number | null;
}

export type LightMeterStore = StoreApi<LightMeterState>;

export function createLightMeterStore(): LightMeterStore {
  return createStore<LightMeterState>(() => ({
    lux: null,
    isCovered: false,
    isSaturated: false,
    gravity: null,
    tiltDegrees: null,
  }));
}
