// The anonymous cellular aggregates that a phone contributes.
import { z } from 'zod';

import { CELLULAR_METRICS, getValidValue } from '../metrics';
import { NETWORK_TYPES } from '../signalTypes';
import { geohash7Schema, heatRequestSchema } from './heat';
import { createListSchema, daySchema } from './limits';

const MAX_COMMUNITY_CELL_COUNT = 20_000;

/** A stored aggregate with a lower `count` is part of no response. */
export const MIN_COMMUNITY_SAMPLE_COUNT = 5;

export const MCC_MNC_PATTERN = /^\d{5,6}$/;

/** One day at the shortest interval, 1 s. */
const MAX_DAILY_SAMPLE_COUNT = 86_400;

const communityCellSchema = z.object({
  geohash7: geohash7Schema,
  /** MCC followed by MNC, such as `302720`. */
  carrier: z
    .string()
    .regex(MCC_MNC_PATTERN, 'Expected MCC and MNC as 5 or 6 digits.'),
  networkType: z.enum(NETWORK_TYPES),
  metric: z.enum(CELLULAR_METRICS),
  /** No service is networkType `none`, metric `signalStrength` and sum 0. */
  sum: z.number(),
  /** Number of values in `sum`, or of samples without service. */
  count: z.int().min(0).max(MAX_DAILY_SAMPLE_COUNT),
  /** `count` plus the samples without a value, such as stale ones. */
  sampleCount: z.int().min(1).max(MAX_DAILY_SAMPLE_COUNT).optional(),
  day: daySchema,
});

function hasValidCount({ count, sampleCount }: CommunityCell): boolean {
  return sampleCount === undefined ? count > 0 : count <= sampleCount;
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
