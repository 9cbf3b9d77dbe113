// The heat cells of the map that is on screen.
import type { HeatResult } from '@wavetrail/shared';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { HeatLayer, HeatQuery } from '../models/heatQuery';

export interface HeatmapRequest {
  layer: HeatLayer;
  query: HeatQuery;
}

/** `offline`: no response arrived. `serverError`: a transient error did. */
export type FetchFailure = 'offline' | 'serverError';

export interface Heatmap extends HeatResult {
  /** The request that these cells answer. */
  request: HeatmapRequest;
  /** Why the cells come from the cache, or null if they are current. */
  fetchFailure: FetchFailure | null;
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
