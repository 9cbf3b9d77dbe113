// The heat cells of a viewport, kept up to date while the screen is visible.
import { getPreferredZoomLevel } from '@wavetrail/shared';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../context/ServicesContext';
import {
  createHeatClassifier,
  type HeatClassifier,
  type HeatView,
} from '../helpers/heatClassifier';
import type { HeatFilter, HeatLayer } from '../models/heatQuery';
import type { MapViewport } from '../platform/MapCanvas';
import type { Heatmap } from '../stores/heatmapStore';
import { useIsVisible } from './useIsVisible';

interface HeatmapView {
  /** Null until this layer and metric have loaded. */
  heatmap: Heatmap | null;
  classifier: HeatClassifier;
  errorMessage: string | null;
}

/** `filter` must keep its identity between renders while it is unchanged. */
export function useHeatmap(
  layer: HeatLayer,
  filter: HeatFilter,
  view: HeatView,
  viewport: MapViewport | null
): HeatmapView {
  const { heatmapService, heatmapStore } = useServices();
  const isVisible = useIsVisible();
  const { metric, daylightPeriod } = filter;

  useEffect(() => {
    if (!isVisible || !viewport) {
      return;
    }
    const { bounds, widthPt } = viewport;
    const maxZoomLevel = getPreferredZoomLevel(bounds, widthPt);
    return heatmapService.watchHeatmap({
      layer,
      query: { ...filter, bounds, maxZoomLevel },
    });
  }, [heatmapService, isVisible, layer, filter, viewport]);

  // The store still holds the previous result while the next one loads.
  const heatmap = useStore(heatmapStore, state =>
    isVisible &&
    state.heatmap?.request.layer === layer &&
    state.heatmap.request.query.metric === metric &&
    state.heatmap.request.query.daylightPeriod === daylightPeriod
      ? state.heatmap
      : null
  );
  const errorMessage = useStore(heatmapStore, state => state.errorMessage);
  const classifier = useMemo(
    () => createHeatClassifier(view, daylightPeriod),
    [view, daylightPeriod]
  );
  return { heatmap, classifier, errorMessage };
}
