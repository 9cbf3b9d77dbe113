// The lighting targets that the user chose for routes and for named rooms.
import type { StoreApi } from 'zustand/vanilla';

import type { LightTarget } from '../models/lightTarget';
import type { KeyValueStore } from '../platform/Storage';
import { createPersistedStore } from './createPersistedStore';

interface LightTargetState {
  routeTarget: LightTarget | null;
  /** A null `roomName` stands for the point measurements that have no room. */
  roomTargets: { roomName: string | null; target: LightTarget }[];
}

export type LightTargetStore = StoreApi<LightTargetState>;

export function createLightTargetStore(
  storage: KeyValueStore
): LightTargetStore {
  return createPersistedStore<LightTargetState>(storage, 'lightTargets', {
    routeTarget: null,
    roomTargets: [],
  });
}
