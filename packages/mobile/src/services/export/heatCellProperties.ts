// The figures of a heat cell, as GeoJSON properties and as CSV columns.
import {
  classifyHeatCell,
  encodeGeohash7,
  GEOHASH_ZOOM_LEVEL,
  getGridCellCenter,
  METRIC_DEFINITIONS,
  type HeatCell,
} from '@wavetrail/shared';
import { sum } from 'd3-array';

import type { HeatFilter } from '../../models/heatQuery';
import {
  findTopCarrier,
  listCarrierCoverages,
  type CarrierCoverage,
} from '../heatmap/carrierCoverage';
import { isCoverageFilter } from '../heatmap/coverageHoles';
import { getMean } from '../heatmap/heatClassifier';
import { formatIsoTime } from './csvRecords';

export type Properties<Name extends string = string> = Record<
  Name,
  string | number | null
>;

const CELL_PROPERTY_NAMES = [
  'metric',
  'unit',
  'kind',
  'mean',
  'min',
  'max',
  'count',
  'sample_count',
  'no_service_count',
  'last_measured_at',
  'zoom_level',
  'geohash',
  'top_carrier',
] as const;

const CARRIER_PROPERTY_NAMES = [
  'mean',
  'count',
  'sample_count',
  'no_service_count',
  'legacy_count',
  'coverage',
] as const;

/** Flat properties, unlike a nested list, can style a layer in a GIS. */
function getCarrierPropertyName(name: string, carrier: string): string {
  return `${name}:${carrier}`;
}

export function listPropertyNames(carriers: string[]): string[] {
  return [
    ...CELL_PROPERTY_NAMES,
    ...carriers.flatMap(carrier =>
      CARRIER_PROPERTY_NAMES.map(name => getCarrierPropertyName(name, carrier))
    ),
  ];
}

function getCellProperties(
  heatCell: HeatCell,
  zoomLevel: number,
  filter: HeatFilter
): Properties<(typeof CELL_PROPERTY_NAMES)[number]> {
  const kind = classifyHeatCell(heatCell);
  const topCarrier = isCoverageFilter(filter) ? findTopCarrier(heatCell) : null;
  return {
    metric: filter.metric,
    unit: METRIC_DEFINITIONS[filter.metric].unit,
    kind: kind === 'empty' ? 'noValue' : kind,
    mean: getMean(heatCell),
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
    top_carrier: topCarrier?.carrier ?? null,
  };
}

function getCarrierProperties(
  coverage: CarrierCoverage,
  filter: HeatFilter
): Properties<(typeof CARRIER_PROPERTY_NAMES)[number]> {
  const count = sum(coverage.entries, entry => entry.count);
  const canClassifyCoverage =
    filter.metric === 'rsrp' && filter.networkType === null;
  return {
    mean: getMean({ sum: sum(coverage.entries, entry => entry.sum), count }),
    count,
    sample_count: coverage.sampleCount,
    no_service_count: coverage.noServiceCount,
    legacy_count: coverage.legacyCount,
    coverage: canClassifyCoverage ? coverage.status : null,
  };
}

/** Has the properties of each named carrier with fresh samples in the cell. */
export function getHeatCellProperties(
  heatCell: HeatCell,
  zoomLevel: number,
  filter: HeatFilter
): Properties {
  const properties: Properties = getCellProperties(heatCell, zoomLevel, filter);
  for (const coverage of listCarrierCoverages(heatCell)) {
    if (coverage.carrier !== null) {
      const values = getCarrierProperties(coverage, filter);
      for (const name of CARRIER_PROPERTY_NAMES) {
        properties[getCarrierPropertyName(name, coverage.carrier)] =
          values[name];
      }
    }
  }
  return properties;
}
