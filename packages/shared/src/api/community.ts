// The anonymous cellular aggregates that a phone contributes.
import { z } from 'zod';

import { CELLULAR_METRICS, getValidValue } from '../metrics';
import { NETWORK_TYPES } from '../signalTypes';
import { geohash7Schema, heatRequestSchema } from './heat';
import { createListSchema, daySchema } from './limits';

export const MAX_COMMUNITY_CELL_COUNT = 20_000;

/** A stored aggregate with a lower count is part of no response. */
export const MIN_COMMUNITY_SAMPLE_COUNT = 5;

const communityCellSchema = z.object({
  geohash7: geohash7Schema,
  /** MCC followed by MNC, such as `302720`. */
  carrier: z
    .string()
    .regex(/^\d{5,6}$/, 'Expected MCC and MNC as 5 or 6 digits.'),
  networkType: z.enum(NETWORK_TYPES),
  metric: z.enum(CELLULAR_METRICS),
  /** No service is networkType `none`, metric `signalStrength` and sum 0. */
  sum: z.number(),
  count: z.int().min(1).max(86_400),
  day: daySchema,
});

function hasValidSum({
  networkType,
  metric,
  sum,
  count,
}: CommunityCell): boolean {
  return networkType === 'none'
    ? metric === 'signalStrength' && sum === 0
    : getValidValue(metric, sum / count) !== null;
}

export const communityBatchSchema = z.object({
  batchId: z.guid(),
  heatCells: createListSchema(
    communityCellSchema.refine(hasValidSum, {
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
