// The fake API's /community routes. A carrier is shown as its MCC and MNC,
// because the fake has no list of names.
import {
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
): { sum: number; count: number } {
  const matches = cells.filter(cell => cell.metric === metric);
  const count = sum(matches, cell => cell.count);
  return count >= MIN_COMMUNITY_SAMPLE_COUNT
    ? { sum: sum(matches, cell => cell.sum), count }
    : { sum: 0, count: 0 };
}

/** All of `cells` have the same geohash, carrier and network type. */
function createSample(cells: CommunityCell[], metric: Metric): HeatSample {
  const [{ geohash7, carrier, networkType }] = cells;
  const totals = getVisibleTotals(networkType === 'none' ? [] : cells, metric);
  const strengthCount = getVisibleTotals(cells, 'signalStrength').count;
  return {
    geohash7,
    carrier,
    networkType,
    ...totals,
    sampleCount: Math.max(totals.count, strengthCount),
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
    return { status: 200, body: await buildHeatResult(samples, request) };
  },
};
