// Separates light readings taken in daylight from those taken after dark.
import { getPosition } from 'suncalc';

import type { Coordinate } from './boundingBox';

export const DAYLIGHT_PERIODS = ['daylight', 'afterDark'] as const;

export type DaylightPeriod = (typeof DAYLIGHT_PERIODS)[number];

/** Civil twilight ends when the sun's geometric altitude reaches -6°. */
const CIVIL_TWILIGHT_ALTITUDE_DEGREES = -6;

/** suncalc adds this constant refraction to any altitude below the horizon. */
const HORIZON_REFRACTION_DEGREES = 0.484;

export function getDaylightPeriod(
  timeMs: number,
  { lat, lon }: Coordinate
): DaylightPeriod {
  const { altitude } = getPosition(new Date(timeMs), lat, lon);
  return altitude - HORIZON_REFRACTION_DEGREES < CIVIL_TWILIGHT_ALTITUDE_DEGREES
    ? 'afterDark'
    : 'daylight';
}
