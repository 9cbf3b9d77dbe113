// The fake API's /community routes. The fake has no quota and no list of
// networks, so it accepts every MCC and names each carrier by its code.
import {
  buildBatchTotals,
  communityBatchSchema,
  communityHeatRequestSchema,
  getPublishedTotals,
  type CommunityTotal,
  type Metric,
} from '@wavetrail/shared';
import { groups } from 'd3-array';

import { FakeHeatLayer, type GeohashAggregate } from './heat';
import { parseInput, requireAccount, type Routes } from './routing';

/** All of `totals` have the same geohash, carrier and network type. */
function createAggregate(
  totals: CommunityTotal[],
  metric: Metric
): GeohashAggregate {
  const [{ geohash7, carrier, networkType }] = totals;
  const metricTotal = totals.find(total => total.metric === metric);
  return {
    geohash7,
    code: carrier,
    name: '',
    networkType,
    sum: metricTotal?.sum ?? 0,
    count: metricTotal?.count ?? 0,
    sampleCount: Math.max(...totals.map(total => total.sampleCount)),
    hasFreshSamples: totals.some(total => total.freshSampleCount > 0),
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
      state.communityCells.push(...buildBatchTotals(heatCells, Date.now()));
    }
    return { status: 204 };
  },

  'GET /community/heat': async context => {
    requireAccount(context);
    const request = parseInput(communityHeatRequestSchema, context.query);
    const aggregates = groups(
      getPublishedTotals(context.state.communityCells),
      total => [total.geohash7, total.carrier, total.networkType].join()
    ).map(([, totals]) => createAggregate(totals, request.metric));
    const layer = new FakeHeatLayer(aggregates, aggregates);
    return { status: 200, body: await layer.queryViewport(request) };
  },
};
