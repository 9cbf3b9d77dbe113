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

/** At most one field is set. With neither, the map shows every reading. */
export interface MapPeriod {
  /** The number of local days to show, ending today. */
  periodDayCount: number | null;
  /** Local days in the form `yyyy-MM-dd`. Both are included. */
  dateRange: { startDate: string; endDate: string } | null;
}

export interface MapSelection extends MapPeriod {
  layer: HeatLayer;
  /** Null until the user chooses one. */
  signalType: SignalType | null;
  cellularView: CellularMetric | 'networkType' | 'topCarrier';
  carrier: string | null;
  networkType: NetworkType | null;
  /** The user id that the fleet layer is limited to. */
  uploadedBy: string | null;
}

export const EMPTY_MAP_FILTERS = {
  carrier: null,
  networkType: null,
  uploadedBy: null,
  periodDayCount: null,
  dateRange: null,
} satisfies Partial<MapSelection>;

export const DEFAULT_MAP_SELECTION: MapSelection = {
  layer: 'personal',
  signalType: null,
  cellularView: 'rsrp',
  ...EMPTY_MAP_FILTERS,
};

export type MapSelectionStore = StoreApi<MapSelection>;

export function createMapSelectionStore(
  storage: KeyValueStore
): MapSelectionStore {
  return createPersistedStore(storage, 'mapSelection', DEFAULT_MAP_SELECTION);
}
