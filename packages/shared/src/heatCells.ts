// Combines stored aggregates into the cells that a heatmap shows.
import { getGridCellKey, type GridCell } from './heatGrid';
import { isLegacyNetworkType, type NetworkType } from './signalTypes';

/** One carrier and network type in a cell. Both are null unless cellular. */
export interface HeatBreakdownEntry {
  carrier: string | null;
  networkType: NetworkType | null;
  /** Sum of the metric's values. */
  sum: number;
  /** Number of values in `sum`. */
  count: number;
  /** Number of samples, including stale ones and those without the metric. */
  sampleCount: number;
  /** False if every sample was stale. One without service is never stale. */
  hasFreshSamples: boolean;
}

/** All three are null when unknown, as on the community layer. */
interface HeatExtremes {
  min: number | null;
  max: number | null;
  /** Epoch milliseconds of the newest sample that was not stale. */
  lastMeasuredAt: number | null;
}

export type HeatAggregate = GridCell & HeatBreakdownEntry & HeatExtremes;

export interface HeatCell extends GridCell, HeatExtremes {
  sum: number;
  count: number;
  sampleCount: number;
  noServiceCount: number;
  breakdown: HeatBreakdownEntry[];
}

/** The cells of one viewport, and the filter values that the layer holds. */
export interface HeatResult {
  zoomLevel: number;
  heatCells: HeatCell[];
  carriers: string[];
  /** Remote layers only: the code of each name in `carriers` that has one. */
  carrierCodes?: Record<string, string>;
  networkTypes: NetworkType[];
}

/** `legacyOnly`: only 2G or 3G was seen, and neither reports the metric. */
export type HeatCellKind = 'measured' | 'noService' | 'legacyOnly' | 'empty';

export function classifyHeatCell(heatCell: HeatCell): HeatCellKind {
  const { count, sampleCount, noServiceCount, breakdown } = heatCell;
  if (noServiceCount > 0 && noServiceCount * 2 >= sampleCount) {
    return 'noService';
  }
  if (count > 0) {
    return 'measured';
  }
  const hasOnlyLegacyService = breakdown.every(
    ({ networkType }) =>
      networkType === 'none' || isLegacyNetworkType(networkType)
  );
  return hasOnlyLegacyService ? 'legacyOnly' : 'empty';
}

export type ServiceState = 'inService' | 'mostlyLegacy' | 'noService';

/**
 * `noService`: at least half of the samples had none. `mostlyLegacy`: at least
 * half of those with service were 2G or 3G.
 */
export function getServiceState(entries: HeatBreakdownEntry[]): ServiceState {
  let serviceCount = 0;
  let legacyCount = 0;
  let noServiceCount = 0;
  for (const { networkType, sampleCount } of entries) {
    noServiceCount += networkType === 'none' ? sampleCount : 0;
    serviceCount += networkType === 'none' ? 0 : sampleCount;
    legacyCount += isLegacyNetworkType(networkType) ? sampleCount : 0;
  }
  if (noServiceCount >= serviceCount) {
    return 'noService';
  }
  return legacyCount * 2 >= serviceCount ? 'mostlyLegacy' : 'inService';
}

/** Returns the entries of each carrier that has fresh samples in the cell. */
export function groupByCarrier({
  breakdown,
}: HeatCell): HeatBreakdownEntry[][] {
  // A cell has few entries, so a search is several times faster than a Map.
  const groups: HeatBreakdownEntry[][] = [];
  for (const entry of breakdown) {
    const group = groups.find(entries => entries[0].carrier === entry.carrier);
    if (group) {
      group.push(entry);
    } else {
      groups.push([entry]);
    }
  }
  return groups.filter(entries => entries.some(entry => entry.hasFreshSamples));
}

function hasOutage(heatCell: HeatCell): boolean {
  return groupByCarrier(heatCell).some(
    entries => getServiceState(entries) !== 'inService'
  );
}

function combineNullable(
  combine: (first: number, second: number) => number,
  first: number | null,
  second: number | null
): number | null {
  return first === null || second === null
    ? (first ?? second)
    : combine(first, second);
}

function createEmptyHeatCell({ row, column }: GridCell): HeatCell {
  return {
    row,
    column,
    sum: 0,
    count: 0,
    min: null,
    max: null,
    sampleCount: 0,
    noServiceCount: 0,
    lastMeasuredAt: null,
    breakdown: [],
  };
}

function addToBreakdown(
  breakdown: HeatBreakdownEntry[],
  aggregate: HeatAggregate
): void {
  const { carrier, networkType, sum, count, sampleCount, hasFreshSamples } =
    aggregate;
  const entry = breakdown.find(
    other => other.networkType === networkType && other.carrier === carrier
  );
  if (entry) {
    entry.sum += sum;
    entry.count += count;
    entry.sampleCount += sampleCount;
    entry.hasFreshSamples ||= hasFreshSamples;
  } else {
    breakdown.push({
      carrier,
      networkType,
      sum,
      count,
      sampleCount,
      hasFreshSamples,
    });
  }
}

function addAggregate(heatCell: HeatCell, aggregate: HeatAggregate): void {
  const { networkType, sum, count, sampleCount } = aggregate;
  heatCell.sum += sum;
  heatCell.count += count;
  heatCell.sampleCount += sampleCount;
  heatCell.noServiceCount += networkType === 'none' ? sampleCount : 0;
  heatCell.min = combineNullable(Math.min, heatCell.min, aggregate.min);
  heatCell.max = combineNullable(Math.max, heatCell.max, aggregate.max);
  heatCell.lastMeasuredAt = combineNullable(
    Math.max,
    heatCell.lastMeasuredAt,
    aggregate.lastMeasuredAt
  );
  addToBreakdown(heatCell.breakdown, aggregate);
}

/**
 * Groups `aggregates` by grid cell and omits all-stale and `empty` cells.
 * `includeOutages` keeps an `empty` one in which a carrier lacks service or LTE.
 */
export function buildHeatCells(
  aggregates: HeatAggregate[],
  includeOutages: boolean = true
): HeatCell[] {
  const heatCellsByKey = new Map<string, HeatCell>();
  let heatCell: HeatCell | undefined;
  for (const aggregate of aggregates) {
    // Most aggregates follow one of the same cell, and building a key is slow.
    if (
      heatCell?.row !== aggregate.row ||
      heatCell.column !== aggregate.column
    ) {
      const key = getGridCellKey(aggregate);
      heatCell = heatCellsByKey.get(key) ?? createEmptyHeatCell(aggregate);
      heatCellsByKey.set(key, heatCell);
    }
    addAggregate(heatCell, aggregate);
  }
  return [...heatCellsByKey.values()].filter(
    heatCell =>
      heatCell.breakdown.some(entry => entry.hasFreshSamples) &&
      (classifyHeatCell(heatCell) !== 'empty' ||
        (includeOutages && hasOutage(heatCell)))
  );
}
