// The live value on a calibration screen.
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BlockReason } from '../models/blockReasons';
import type { Measurement } from '../models/reading';

interface CalibrationState {
  /** The sensor's own lux, or the sound level with the default offset. */
  uncalibratedMeasurement: Measurement | null;
  /** Why there is no measurement. Both are null until the first sample. */
  blockReason: BlockReason | null;
}

export type CalibrationStore = StoreApi<CalibrationState>;

export function createCalibrationStore(): CalibrationStore {
  return createStore<CalibrationState>(() => ({
    uncalibratedMeasurement: null,
    blockReason: null,
  }));
}
