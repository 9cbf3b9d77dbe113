// The names of the carriers that this phone has readings of.
import { CarrierDirectory } from '@wavetrail/shared';
import { createStore, type StoreApi } from 'zustand/vanilla';

interface CarrierState {
  directory: CarrierDirectory;
}

export type CarrierStore = StoreApi<CarrierState>;

export function createCarrierStore(): CarrierStore {
  return createStore<CarrierState>(() => ({
    directory: new CarrierDirectory([]),
  }));
}
