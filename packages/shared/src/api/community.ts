// The anonymous cellular aggregates that a phone contributes.
import { z } from 'zod';

import { CELLULAR_METRICS } from '../metrics';
import { NETWORK_TYPES } from '../signalTypes';
import { geohash7Schema } from './heat';

export const MAX_COMMUNITY_CELL_COUNT = 20_000;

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
  day: z.iso.date(),
});

export const communityBatchSchema = z.object({
  batchId: z.guid(),
  heatCells: z.array(communityCellSchema).max(MAX_COMMUNITY_CELL_COUNT),
});

export type CommunityCell = z.infer<typeof communityCellSchema>;
export type CommunityBatch = z.infer<typeof communityBatchSchema>;
