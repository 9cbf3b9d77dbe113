// The fake API's /community routes. A carrier is shown as its MCC and MNC,
// because the fake has no list of names.
import {
  combineAggregates,
  communityBatchSchema,
  communityHeatRequestSchema,
  MIN_COMMUNITY_SAMPLE_COUNT,
  type CommunityCell,
  type Metric,
} from '@wavetrail/shared';
import { groups, sum } from 'd3-array';

import { buildHeatResult, type HeatSample } from './heat';
import { parseInput, requireAccount, type Routes } from './routing';

/** Returns zeros while the count of `metric` is too low to publish. */
function getVisibleTotals(
  cells: CommunityCell[],
  metric: Metric
): Pick<HeatSample, 'sum' | 'count' | 'sampleCount'> {
  const matches = cells.filter(cell => cell.metric === metric);
  const isVisible =
    sum(matches, cell => cell.count) >= MIN_COMMUNITY_SAMPLE_COUNT;
  const visibleCells = isVisible ? matches : [];
  return {
    sum: sum(visibleCells, cell => cell.sum),
    count: sum(visibleCells, cell => cell.count),
    sampleCount: sum(visibleCells, cell => cell.sampleCount ?? cell.count),
  };
}

/** All of `cells` have the same geohash, carrier and network type. */
function createSample(cells: CommunityCell[], metric: Metric): HeatSample {
  const [{ geohash7, carrier, networkType }] = cells;
  const totals = getVisibleTotals(networkType === 'none' ? [] : cells, metric);
  const strengthTotals = getVisibleTotals(cells, 'signalStrength');
  return {
    geohash7,
    carrier,
    networkType,
    ...totals,
    sampleCount: Math.max(totals.sampleCount, strengthTotals.sampleCount),
    min: null,
    max: null,
    lastMeasuredAt: null,
  };
}

export const communityRoutes: Routes = {
  'POST /community/cells': context => {
    requireAccount(context);
    const { state, body } = context;
    const { batchId, heatCells } = parseInput(communityBatchSchema, body);
    if (!state.communityBatchIds.has(batchId)) {
      state.communityBatchIds.add(batchId);
      state.communityCells.push(...heatCells);
    }
    return { status: 204 };
  },

  'GET /community/heat': async context => {
    requireAccount(context);
    const request = parseInput(communityHeatRequestSchema, context.query);
    const samples = groups(context.state.communityCells, cell =>
      [cell.geohash7, cell.carrier, cell.networkType].join()
    )
      .map(([, cells]) => createSample(cells, request.metric))
      .filter(sample => sample.sampleCount > 0);
    const body = await buildHeatResult(samples, request, combineAggregates);
    return { status: 200, body };
  },
};
