// Converts heat cells to a GeoJSON FeatureCollection (RFC 7946).
import {
  classifyHeatCell,
  encodeGeohash7,
  GEOHASH_ZOOM_LEVEL,
  getGridCellBounds,
  getGridCellCenter,
  METRIC_DEFINITIONS,
  type HeatCell,
  type HeatResult,
  type Metric,
} from '@wavetrail/shared';

import { formatIsoTime } from './csvRecords';

function createFeature(
  heatCell: HeatCell,
  zoomLevel: number,
  metric: Metric
): object {
  const { west, south, east, north } = getGridCellBounds(heatCell, zoomLevel);
  // An exterior ring is closed and runs counterclockwise.
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return {
    type: 'Feature',
    geometry: { type: 'Polygon', coordinates: [ring] },
    properties: {
      metric,
      unit: METRIC_DEFINITIONS[metric].unit,
      kind: classifyHeatCell(heatCell),
      mean: heatCell.count > 0 ? heatCell.sum / heatCell.count : null,
      min: heatCell.min,
      max: heatCell.max,
      count: heatCell.count,
      sample_count: heatCell.sampleCount,
      no_service_count: heatCell.noServiceCount,
      last_measured_at: formatIsoTime(heatCell.lastMeasuredAt),
      zoom_level: zoomLevel,
      geohash:
        zoomLevel === GEOHASH_ZOOM_LEVEL
          ? encodeGeohash7(getGridCellCenter(heatCell, zoomLevel))
          : null,
    },
  };
}

export function formatHeatGeoJson(
  { heatCells, zoomLevel }: HeatResult,
  metric: Metric
): string {
  return JSON.stringify({
    type: 'FeatureCollection',
    features: heatCells
      .filter(heatCell => classifyHeatCell(heatCell) !== 'empty')
      .map(heatCell => createFeature(heatCell, zoomLevel, metric)),
  });
}
