// The heat cells of the map that is on screen.
import type { HeatResult } from '@wavetrail/shared';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { HeatLayer, HeatQuery } from '../models/heatQuery';

export interface HeatmapRequest {
  layer: HeatLayer;
  query: HeatQuery;
}

export interface Heatmap extends HeatResult {
  /** The request that these cells answer. */
  request: HeatmapRequest;
  /** True if the server could not be reached and the cells are cached ones. */
  isOffline: boolean;
}

interface HeatmapState {
  heatmap: Heatmap | null;
  errorMessage: string | null;
}

export type HeatmapStore = StoreApi<HeatmapState>;

export function createHeatmapStore(): HeatmapStore {
  return createStore<HeatmapState>(() => ({
    heatmap: null,
    errorMessage: null,
  }));
}
