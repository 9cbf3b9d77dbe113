// The query and the response of the fleet and community heat endpoints.
import { z } from 'zod';

import type { BoundingBox } from '../boundingBox';
import { DAYLIGHT_PERIODS } from '../daylightPeriod';
import type { HeatResult } from '../heatCells';
import { GEOHASH_ZOOM_LEVEL } from '../heatGrid';
import { METRICS } from '../metrics';
import { NETWORK_TYPES } from '../signalTypes';
import { createTextSchema } from './text';

export const MAX_CARRIER_LENGTH = 100;
const MAX_CARRIER_PARAMETER_LENGTH = MAX_CARRIER_LENGTH + ' (001-001)'.length;

export const MCC_MNC_PATTERN = /^\d{5,6}$/;

/** MCC followed by MNC, such as `302720`. */
export const carrierCodeSchema = z
  .string()
  .regex(MCC_MNC_PATTERN, 'Expected MCC and MNC as 5 or 6 digits.');

export const geohash7Schema = z
  .string()
  .regex(
    /^[0-9b-hjkmnp-z]{7}$/,
    'Expected a lowercase geohash of 7 characters.'
  );

const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);

export const boundingBoxSchema = z.object({
  west: longitudeSchema,
  south: latitudeSchema,
  east: longitudeSchema,
  north: latitudeSchema,
});

const bboxParameterSchema = z
  .string()
  .regex(/^[^,\s]+(,[^,\s]+){3}$/, 'Expected west,south,east,north.')
  .transform(text => {
    const [west, south, east, north] = text.split(',').map(Number);
    return { west, south, east, north };
  })
  .pipe(
    boundingBoxSchema.refine(
      ({ south, north }) => south <= north,
      'south must not exceed north.'
    )
  );

export function formatBboxParameter(bounds: BoundingBox): string {
  return [bounds.west, bounds.south, bounds.east, bounds.north].join(',');
}

export const heatFilterSchema = z.object({
  metric: z.enum(METRICS),
  /** A name from the response's `carriers`, a code, or "Name (MCC-MNC)". */
  carrier: createTextSchema(MAX_CARRIER_PARAMETER_LENGTH).optional(),
  networkType: z.enum(NETWORK_TYPES).optional(),
  /** Applies to the `light` metric. The periods are never combined. */
  daylightPeriod: z.enum(DAYLIGHT_PERIODS).default('daylight'),
  /** Passed to buildHeatCells. Version 1.0 of the app cannot draw those cells. */
  includeOutages: z.stringbool().default(false),
});

export const heatRequestSchema = heatFilterSchema.extend({
  bbox: bboxParameterSchema,
  maxZoomLevel: z
    .string()
    .regex(/^\d+$/, `Expected an integer from 0 to ${GEOHASH_ZOOM_LEVEL}.`)
    .transform(Number)
    .pipe(z.number().max(GEOHASH_ZOOM_LEVEL))
    .default(GEOHASH_ZOOM_LEVEL),
});

const heatTotalsShape = {
  sum: z.number(),
  count: z.number(),
  sampleCount: z.number(),
};

export const heatResponseSchema = z.object({
  zoomLevel: z.number(),
  heatCells: z.array(
    z.object({
      ...heatTotalsShape,
      row: z.number(),
      column: z.number(),
      min: z.number().nullable(),
      max: z.number().nullable(),
      noServiceCount: z.number(),
      lastMeasuredAt: z.number().nullable(),
      breakdown: z.array(
        z.object({
          ...heatTotalsShape,
          carrier: z.string().nullable(),
          networkType: z.enum(NETWORK_TYPES).nullable(),
          hasFreshSamples: z.boolean().default(true),
        })
      ),
    })
  ),
  carriers: z.array(z.string()),
  carrierCodes: z.record(z.string(), z.string()).optional(),
  networkTypes: z.array(z.enum(NETWORK_TYPES)),
}) satisfies z.ZodType<HeatResult>;

/** Omits `hasFreshSamples` where it is true, which is a fifth of the JSON. */
export function compactHeatResponse(
  result: HeatResult
): z.input<typeof heatResponseSchema> {
  return {
    ...result,
    heatCells: result.heatCells.map(heatCell => ({
      ...heatCell,
      breakdown: heatCell.breakdown.map(entry => {
        const { carrier, networkType, sum, count, sampleCount } = entry;
        return entry.hasFreshSamples
          ? { carrier, networkType, sum, count, sampleCount }
          : entry;
      }),
    })),
  };
}

export type HeatRequestFilter = z.infer<typeof heatFilterSchema>;
export type HeatRequest = z.infer<typeof heatRequestSchema>;
