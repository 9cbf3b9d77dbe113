// The anonymous cellular aggregates that a phone contributes.
import { z } from 'zod';

import { CELLULAR_METRICS, getValidValue } from '../metrics';
import { NETWORK_TYPES } from '../signalTypes';
import { carrierCodeSchema, geohash7Schema, heatRequestSchema } from './heat';
import { createListSchema, daySchema } from './limits';

const MAX_COMMUNITY_CELL_COUNT = 2000;

/** One day at the shortest interval, 1 s. */
const MAX_DAILY_SAMPLE_COUNT = 86_400;

const communityCellSchema = z.object({
  geohash7: geohash7Schema,
  carrier: carrierCodeSchema,
  networkType: z.enum(NETWORK_TYPES),
  metric: z.enum(CELLULAR_METRICS),
  /** No service is networkType `none`, metric `signalStrength` and sum 0. */
  sum: z.number(),
  /** Number of values in `sum`, or of samples without service. */
  count: z.int().min(0).max(MAX_DAILY_SAMPLE_COUNT),
  /** `count` plus the samples without a value, such as stale ones. */
  sampleCount: z.int().min(1).max(MAX_DAILY_SAMPLE_COUNT).optional(),
  /** `count` plus the samples that lack a value but were not stale. */
  freshSampleCount: z.int().optional(),
  day: daySchema,
});

function hasValidCount({ count, sampleCount }: CommunityCell): boolean {
  return sampleCount === undefined ? count > 0 : count <= sampleCount;
}

function hasValidFreshSampleCount({
  count,
  sampleCount = count,
  freshSampleCount = count,
}: CommunityCell): boolean {
  return freshSampleCount >= count && freshSampleCount <= sampleCount;
}

function hasValidSum({
  networkType,
  metric,
  sum,
  count,
}: CommunityCell): boolean {
  if (networkType === 'none') {
    return metric === 'signalStrength' && sum === 0;
  }
  return count === 0 ? sum === 0 : getValidValue(metric, sum / count) !== null;
}

export const communityBatchSchema = z.object({
  batchId: z.guid(),
  heatCells: createListSchema(
    communityCellSchema
      .refine(hasValidCount, {
        path: ['count'],
        error: 'Expected 0 to sampleCount, or at least 1 without sampleCount.',
      })
      .refine(hasValidFreshSampleCount, {
        path: ['freshSampleCount'],
        error: 'Expected count to sampleCount.',
      })
      .refine(hasValidSum, {
        path: ['sum'],
        error:
          'Expected sum / count in the range of the metric, or a signalStrength sum of 0 for networkType none.',
      }),
    MAX_COMMUNITY_CELL_COUNT
  ),
});

/** The community layer holds only cellular metrics. */
export const communityHeatRequestSchema = heatRequestSchema.extend({
  metric: z.enum(CELLULAR_METRICS),
});

export type CommunityCell = z.infer<typeof communityCellSchema>;
export type CommunityBatch = z.infer<typeof communityBatchSchema>;
