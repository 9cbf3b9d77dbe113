// The heat cells of a viewport, kept up to date while the screen is visible.
import { getGridRanges, getPreferredZoomLevel } from '@wavetrail/shared';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '../../context/ServicesContext';
import type { HeatFilter, HeatLayer } from '../../models/heatQuery';
import type { MapViewport } from '../../platform/MapCanvas';
import { findTopCarrier } from '../../services/heatmap/carrierCoverage';
import {
  createHeatClassifier,
  MAX_CARRIER_CLASS_COUNT,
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

/** After a larger jump in zoom, one of the previous cells would fill the map. */
const MAX_ZOOM_LEVEL_LAG = 2;

/** A layer with few carriers keeps their colours wherever the map is moved. */
function listColoredCarriers({ carriers, heatCells }: Heatmap): string[] {
  if (carriers.length <= MAX_CARRIER_CLASS_COUNT) {
    return carriers;
  }
  const carriersInView = new Set(
    heatCells.map(heatCell => findTopCarrier(heatCell)?.carrier)
  );
  return carriers.filter(carrier => carriersInView.has(carrier));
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
  viewport: MapViewport | null,
  maxCellWidthPt?: number
): HeatmapView {
  const { heatmapService, heatmapStore } = useServices();
  const isVisible = useIsVisible();
  const area = viewport && {
    bounds: viewport.bounds,
    maxZoomLevel: getPreferredZoomLevel(
      viewport.bounds,
      viewport.widthPt,
      maxCellWidthPt
    ),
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
  const minZoomLevel = (area?.maxZoomLevel ?? Infinity) - MAX_ZOOM_LEVEL_LAG;
  const heatmap = useStore(heatmapStore, state =>
    isVisible &&
    state.heatmap &&
    matchesSelection(state.heatmap, layer, filter) &&
    state.heatmap.request.query.maxZoomLevel >= minZoomLevel
      ? state.heatmap
      : null
  );
  const errorMessage = useStore(heatmapStore, state => state.errorMessage);
  const coloredCarriers = useStore(
    heatmapStore,
    useShallow(state =>
      view === 'topCarrier' && state.heatmap
        ? listColoredCarriers(state.heatmap)
        : []
    )
  );
  const classifier = useMemo(
    () => createHeatClassifier(view, filter.daylightPeriod, coloredCarriers),
    [view, filter.daylightPeriod, coloredCarriers]
  );
  return { heatmap, classifier, errorMessage };
}
