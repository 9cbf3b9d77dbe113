// Decides what the community layer stores of a batch, and what it publishes.
import { groups, max, sum } from 'd3-array';

import type { CommunityCell } from './api/community';
import { formatUtcDate } from './utcDate';

/** One metric of a heat cell, carrier and network type. `day` is the latest. */
export type CommunityTotal = Required<CommunityCell>;

/** Publishing a heat cell, or a metric in it, needs this many fresh samples. */
const MIN_COMMUNITY_SAMPLE_COUNT = 5;

/** The most samples that one batch adds to a carrier's heat cell. */
const MAX_BATCH_WEIGHT = 60;

/** `day` is local to the phone, and the greatest UTC offset is 14 hours. */
const MAX_UTC_OFFSET_MS = 14 * 3_600_000;

function getTotalKey(cell: CommunityCell): string {
  return [cell.geohash7, cell.carrier, cell.networkType, cell.metric].join();
}

/** Returns one list for each carrier in each heat cell. */
function groupByCarrierCell(totals: CommunityTotal[]): CommunityTotal[][] {
  return groups(totals, total => total.geohash7 + total.carrier).map(
    ([, carrierTotals]) => carrierTotals
  );
}

/** The metrics of a network type describe the same samples. */
function countSamples(
  carrierTotals: CommunityTotal[],
  field: 'sampleCount' | 'freshSampleCount'
): number {
  return sum(
    groups(carrierTotals, total => total.networkType),
    ([, metricTotals]) => max(metricTotals, total => total[field])
  );
}

/** Adds up the totals of each heat cell, carrier, network type and metric. */
export function mergeTotals(totals: CommunityTotal[]): CommunityTotal[] {
  return groups(totals, getTotalKey).map(([, addends]) =>
    addends.reduce((first, second) => ({
      ...first,
      sum: first.sum + second.sum,
      count: first.count + second.count,
      freshSampleCount: first.freshSampleCount + second.freshSampleCount,
      sampleCount: first.sampleCount + second.sampleCount,
      day: first.day > second.day ? first.day : second.day,
    }))
  );
}

/** A publishable count stays publishable, and a positive one stays positive. */
function scaleCount(count: number, factor: number): number {
  const minCount =
    count >= MIN_COMMUNITY_SAMPLE_COUNT
      ? MIN_COMMUNITY_SAMPLE_COUNT
      : Math.min(count, 1);
  return Math.max(Math.round(count * factor), minCount);
}

function scaleTotal(total: CommunityTotal, factor: number): CommunityTotal {
  const count = scaleCount(total.count, factor);
  return {
    ...total,
    sum: count === total.count ? total.sum : (total.sum * count) / total.count,
    count,
    freshSampleCount: scaleCount(total.freshSampleCount, factor),
    sampleCount: scaleCount(total.sampleCount, factor),
  };
}

/** Lowers `targetWeight` while counts that were rounded up exceed the limit. */
function limitWeight(
  carrierTotals: CommunityTotal[],
  targetWeight: number
): CommunityTotal[] {
  const weight = countSamples(carrierTotals, 'sampleCount');
  const factor = Math.min(targetWeight / weight, 1);
  const scaledTotals = carrierTotals.map(total => scaleTotal(total, factor));
  return countSamples(scaledTotals, 'sampleCount') <= MAX_BATCH_WEIGHT
    ? scaledTotals
    : limitWeight(carrierTotals, targetWeight - 1);
}

/**
 * Returns what a batch adds to the layer. An entry that repeats an earlier one's
 * key and day, or whose day has not begun at `timeMs`, is omitted.
 */
export function buildBatchTotals(
  heatCells: CommunityCell[],
  timeMs: number
): CommunityTotal[] {
  const latestDay = formatUtcDate(timeMs + MAX_UTC_OFFSET_MS);
  const dailyTotals = groups(heatCells, cell => getTotalKey(cell) + cell.day)
    .map(([, [firstCell]]) => firstCell)
    .filter(cell => cell.day <= latestDay)
    .map(cell => ({
      ...cell,
      freshSampleCount: cell.freshSampleCount ?? cell.count,
      sampleCount: cell.sampleCount ?? cell.count,
    }));
  return groupByCarrierCell(mergeTotals(dailyTotals)).flatMap(carrierTotals =>
    limitWeight(carrierTotals, MAX_BATCH_WEIGHT)
  );
}

/**
 * Publishes all of a carrier's samples in a heat cell or none, so that its
 * shares are right. `totals` must hold every total of each such heat cell.
 */
export function getPublishedTotals(totals: CommunityTotal[]): CommunityTotal[] {
  return groupByCarrierCell(mergeTotals(totals))
    .filter(
      carrierTotals =>
        countSamples(carrierTotals, 'freshSampleCount') >=
        MIN_COMMUNITY_SAMPLE_COUNT
    )
    .flat()
    .map(total =>
      total.count >= MIN_COMMUNITY_SAMPLE_COUNT && total.networkType !== 'none'
        ? total
        : { ...total, sum: 0, count: 0 }
    );
}
