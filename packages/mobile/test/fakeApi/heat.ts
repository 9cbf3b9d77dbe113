// Answers a heat request from samples, by the shared heat rules.
import {
  decodeGeohash7,
  getGridCell,
  getGridCellKey,
  getGridRanges,
  NETWORK_TYPES,
  selectZoomLevel,
  type BoundingBox,
  type HeatAggregate,
  type HeatCell,
  type HeatRequest,
  type HeatResult,
} from '@wavetrail/shared';
import { groups, max, min, sum } from 'd3-array';

export type HeatSample = Omit<HeatAggregate, 'row' | 'column'> & {
  geohash7: string;
};

function aggregateSamples(
  samples: HeatSample[],
  bounds: BoundingBox,
  zoomLevel: number
): HeatAggregate[] {
  const gridRanges = getGridRanges(bounds, zoomLevel);
  const visibleSamples = samples
    .map(sample => ({
      ...sample,
      ...getGridCell(decodeGeohash7(sample.geohash7), zoomLevel),
    }))
    .filter(({ row, column }) =>
      gridRanges.some(
        range =>
          row >= range.minRow &&
          row <= range.maxRow &&
          column >= range.minColumn &&
          column <= range.maxColumn
      )
    );
  return groups(visibleSamples, sample =>
    [getGridCellKey(sample), sample.networkType, sample.carrier].join()
  ).map(([, group]) => ({
    ...group[0],
    sum: sum(group, sample => sample.sum),
    count: sum(group, sample => sample.count),
    sampleCount: sum(group, sample => sample.sampleCount),
    min: min(group, sample => sample.min) ?? null,
    max: max(group, sample => sample.max) ?? null,
    lastMeasuredAt: max(group, sample => sample.lastMeasuredAt) ?? null,
  }));
}

export async function buildHeatResult(
  samples: HeatSample[],
  { bbox, maxZoomLevel, carrier, networkType }: HeatRequest,
  buildCells: (aggregates: HeatAggregate[]) => HeatCell[]
): Promise<HeatResult> {
  const matches = samples.filter(
    sample =>
      (!carrier || sample.carrier === carrier) &&
      (!networkType || sample.networkType === networkType)
  );
  const zoomLevel = await selectZoomLevel(
    bbox,
    maxZoomLevel,
    async level =>
      new Set(aggregateSamples(matches, bbox, level).map(getGridCellKey)).size
  );
  const carriers = new Set(samples.flatMap(sample => sample.carrier ?? []));
  return {
    zoomLevel,
    heatCells: buildCells(aggregateSamples(matches, bbox, zoomLevel)),
    carriers: [...carriers].sort(),
    networkTypes: NETWORK_TYPES.filter(type =>
      samples.some(sample => sample.networkType === type)
    ),
  };
}
