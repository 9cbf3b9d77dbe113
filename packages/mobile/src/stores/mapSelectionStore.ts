// What the Map screen shows. It persists between launches.
import type {
  CellularMetric,
  NetworkType,
  SignalType,
} from '@wavetrail/shared';
import type { StoreApi } from 'zustand/vanilla';

import type { HeatLayer } from '../models/heatQuery';
import type { KeyValueStore } from '../platform/Storage';
import { createPersistedStore } from './createPersistedStore';

export interface MapSelection {
  layer: HeatLayer;
  /** Null until the user chooses one. */
  signalType: SignalType | null;
  cellularView: CellularMetric | 'networkType';
  carrier: string | null;
  networkType: NetworkType | null;
  /** The number of local days to show, ending today. Null shows all. */
  periodDayCount: number | null;
}

export const EMPTY_MAP_FILTERS = {
  carrier: null,
  networkType: null,
  periodDayCount: null,
} satisfies Partial<MapSelection>;

export type MapSelectionStore = StoreApi<MapSelection>;

export function createMapSelectionStore(
  storage: KeyValueStore
): MapSelectionStore {
  return createPersistedStore<MapSelection>(storage, 'mapSelection', {
    layer: 'personal',
    signalType: null,
    cellularView: 'rsrp',
    ...EMPTY_MAP_FILTERS,
  });
}
