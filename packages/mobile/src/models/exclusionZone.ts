// A circle, shown as a "private area", whose readings are never uploaded.
import type { Coordinate, ValueRange } from '@wavetrail/shared';
import { z } from 'zod';

import { getDistanceM } from '../helpers/geometry';

/** The minimum is twice the error of the least accurate fix that is saved. */
export const EXCLUSION_ZONE_RADIUS_RANGE_M: ValueRange = {
  min: 100,
  max: 5000,
};

const MAX_NAME_LENGTH = 60;
const { min: minRadiusM, max: maxRadiusM } = EXCLUSION_ZONE_RADIUS_RANGE_M;
const RADIUS_MESSAGE = `Choose a radius from ${minRadiusM} to ${maxRadiusM} m.`;

export const exclusionZoneSchema = z.object({
  id: z.string(),
  name: z
    .string()
    .trim()
    .min(1, 'Enter a name, such as Home.')
    .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  radiusM: z
    .number()
    .min(minRadiusM, RADIUS_MESSAGE)
    .max(maxRadiusM, RADIUS_MESSAGE),
});

export type ExclusionZone = z.infer<typeof exclusionZoneSchema>;

export type ExclusionCircle = Pick<ExclusionZone, 'lat' | 'lon' | 'radiusM'>;

export function isInExclusionZone(
  coordinate: Coordinate,
  zones: ExclusionCircle[]
): boolean {
  return zones.some(zone => getDistanceM(zone, coordinate) <= zone.radiusM);
}
