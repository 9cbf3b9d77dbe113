// The network on which each SIM last had service. It persists between launches.
import type { StoreApi } from 'zustand/vanilla';

import type { Operator } from '../platform/CellSource';
import type { KeyValueStore } from '../platform/Storage';
import { createPersistedStore } from './createPersistedStore';

interface SimRegistration {
  operator: Operator;
  registeredAt: number;
}

/** The keys are subscription ids. */
export type SimRegistrationStore = StoreApi<
  Partial<Record<number, SimRegistration>>
>;

export function createSimRegistrationStore(
  storage: KeyValueStore
): SimRegistrationStore {
  return createPersistedStore(storage, 'simRegistrations', {});
}
