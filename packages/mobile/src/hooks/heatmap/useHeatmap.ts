// The heat cells of a viewport, kept up to date while the screen is visible.
import { getGridRanges, getPreferredZoomLevel } from '@wavetrail/shared';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import type { HeatFilter, HeatLayer } from '../../models/heatQuery';
import type { MapViewport } from '../../platform/MapCanvas';
import {
  createHeatClassifier,
  type HeatClassifier,
  type HeatView,
} from '../../services/heatmap/heatClassifier';
import type { Heatmap } from '../../stores/heatmapStore';
import { useIsVisible } from '../common/useIsVisible';

interface HeatmapView {
  /** Null until this layer and filter have loaded. */
  heatmap: Heatmap | null;
  classifier: HeatClassifier;
  errorMessage: string | null;
}

function matchesSelection(
  { request }: Heatmap,
  layer: HeatLayer,
  filter: HeatFilter
): boolean {
  const filterKeys = Object.keys(filter) as (keyof HeatFilter)[];
  return (
    request.layer === layer &&
    filterKeys.every(key => request.query[key] === filter[key])
  );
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
  const area = viewport && {
    bounds: viewport.bounds,
    maxZoomLevel: getPreferredZoomLevel(viewport.bounds, viewport.widthPt),
  };
  // Follow mode moves the viewport with every fix. Only a viewport that covers
  // other grid cells needs a new query.
  const areaKey =
    area &&
    JSON.stringify([
      area.maxZoomLevel,
      getGridRanges(area.bounds, area.maxZoomLevel),
    ]);
  const watchHeatmap = useEffectEvent(() =>
    area
      ? heatmapService.watchHeatmap({ layer, query: { ...filter, ...area } })
      : undefined
  );
  useEffect(
    () => (isVisible ? watchHeatmap() : undefined),
    [isVisible, layer, filter, areaKey]
  );

  // The store still holds the previous result while the next one loads.
  const heatmap = useStore(heatmapStore, state =>
    isVisible && state.heatmap && matchesSelection(state.heatmap, layer, filter)
      ? state.heatmap
      : null
  );
  const errorMessage = useStore(heatmapStore, state => state.errorMessage);
  const classifier = useMemo(
    () => createHeatClassifier(view, filter.daylightPeriod),
    [view, filter.daylightPeriod]
  );
  return { heatmap, classifier, errorMessage };
}
