// Requests and responses for what a fleet has measured: filtered heat, the
// pages of an export, and the totals of the fleet and of each uploader.
import { z } from 'zod';

import { DAY_DURATION_MS, formatUtcDate } from '../utcDate';
import { memberActivitySchema } from './fleets';
import {
  heatFilterSchema,
  heatRequestSchema,
  heatResponseSchema,
} from './heat';
import { daySchema, idParameterSchema } from './limits';

export const RECENT_DAY_COUNT = 30;
const DEFAULT_PAGE_SIZE = 500;
const MAX_PAGE_SIZE = 2000;

/** Selects the readings that match every given field. Each counts once. */
const readingFilterSchema = z.object({
  uploadedBy: idParameterSchema.optional(),
  /** With `uploadedBy`, selects one upload. */
  surveyId: idParameterSchema.optional(),
  /** The first and last UTC day of measurement, both included. */
  startDate: daySchema.optional(),
  endDate: daySchema.optional(),
});

const dateOrderCheck = z.refine<FleetReadingFilter>(
  ({ startDate, endDate }) => !startDate || !endDate || startDate <= endDate,
  { path: ['endDate'], error: 'Expected a day on or after startDate.' }
);

/** The query of GET /fleets/{id}/heat. */
export const fleetHeatRequestSchema = heatRequestSchema
  .extend(readingFilterSchema.shape)
  .check(dateOrderCheck);

/** The query of GET /fleets/{id}/cells. */
export const heatPageRequestSchema = heatFilterSchema
  .extend({
    ...readingFilterSchema.shape,
    /** The previous page's `nextCursor`: the key of its last grid cell. */
    cursor: z
      .string()
      .regex(/^\d{1,6}\/\d{1,6}$/, 'Expected the nextCursor of a response.')
      .transform(text => {
        const [row, column] = text.split('/').map(Number);
        return { row, column };
      })
      .optional(),
    pageSize: z.coerce
      .number()
      .int()
      .min(1)
      .max(MAX_PAGE_SIZE)
      .default(DEFAULT_PAGE_SIZE),
  })
  .check(dateOrderCheck);

/** A page can hold fewer cells than `pageSize`, or none, and not be the last. */
export const heatPageResponseSchema = heatResponseSchema.extend({
  /** Null on the last page. */
  nextCursor: z.string().nullable(),
  /** On the first page only, because counting reads every cell. */
  pageCount: z.number().optional(),
});

export const fleetTotalsResponseSchema = z.object({
  /** Geohash-7 cells that have a sample that was not stale. */
  heatCellCount: z.number(),
  readingCount: z.number(),
  /** Those first measured in the last RECENT_DAY_COUNT days. */
  newHeatCellCount: z.number(),
  newReadingCount: z.number(),
});

/** Returns the first of the RECENT_DAY_COUNT UTC days that end at `timeMs`. */
export function getRecentStartDate(timeMs: number): string {
  return formatUtcDate(timeMs - (RECENT_DAY_COUNT - 1) * DAY_DURATION_MS);
}

const fleetUploaderSchema = memberActivitySchema.extend({
  uid: z.string(),
  displayName: z.string(),
  /** False for someone who has left or was removed. */
  isMember: z.boolean(),
});

export const uploaderListResponseSchema = z.object({
  uploaders: z.array(fleetUploaderSchema),
});

export type FleetReadingFilter = z.infer<typeof readingFilterSchema>;
export type FleetHeatRequest = z.infer<typeof fleetHeatRequestSchema>;
export type HeatPageRequest = z.infer<typeof heatPageRequestSchema>;
export type HeatPage = z.infer<typeof heatPageResponseSchema>;
export type FleetTotals = z.infer<typeof fleetTotalsResponseSchema>;
export type FleetUploader = z.infer<typeof fleetUploaderSchema>;
