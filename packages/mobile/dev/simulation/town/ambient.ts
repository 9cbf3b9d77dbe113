// Illuminance and traffic noise in the town.
import type { DaylightPeriod } from '@wavetrail/shared';

import { listIntegers, toPoint } from './grid';
import { getPlaneDistanceM, getSmoothNoise, type Point } from './plane';
import { getRoutePoint, ROUTE_LENGTH_M } from './route';

/** The distances along the route between which there is no street lamp. */
export const UNLIT_SEGMENT = { startM: 150, endM: 330 };

const LAMP_SPACING_M = 28;
const LAMP_HEIGHT_M = 10;
const LAMP_INTENSITY_CANDELA = 2400;
const NIGHT_SKY_LUX = 0.1;

const LAMPS = listIntegers(0, Math.floor(ROUTE_LENGTH_M / LAMP_SPACING_M) - 1)
  .map(index => index * LAMP_SPACING_M)
  .filter(
    distanceM =>
      distanceM < UNLIT_SEGMENT.startM || distanceM > UNLIT_SEGMENT.endM
  )
  .map(getRoutePoint);

const BUSY_JUNCTIONS = [
  toPoint([0, 0]),
  toPoint([4, 0]),
  toPoint([0, 5]),
  toPoint([-6, 0]),
];

/** Horizontal illuminance, by the inverse-square and cosine laws. */
function getLampLux(lamp: Point, point: Point): number {
  const distanceM = Math.hypot(getPlaneDistanceM(lamp, point), LAMP_HEIGHT_M);
  const outputRatio = 1 + 0.4 * getSmoothNoise(lamp, 220, 3);
  return (
    (outputRatio * LAMP_INTENSITY_CANDELA * LAMP_HEIGHT_M) / distanceM ** 3
  );
}

export function getIlluminanceLux(
  point: Point,
  daylightPeriod: DaylightPeriod
): number {
  const lux =
    daylightPeriod === 'daylight'
      ? 7000 * 6 ** getSmoothNoise(point, 70, 1)
      : LAMPS.reduce(
          (sum, lamp) => sum + getLampLux(lamp, point),
          NIGHT_SKY_LUX
        );
  return Math.round(lux * 10) / 10;
}

/** Falls with the distance from a busy junction, and peaks as vehicles pass. */
export function getSoundLevelDb(point: Point, timeMs: number): number {
  const junctionDistanceM = Math.min(
    ...BUSY_JUNCTIONS.map(junction => getPlaneDistanceM(junction, point))
  );
  const vehicleDb =
    9 * (Math.sin(timeMs / 2900) * Math.sin(timeMs / 7100)) ** 2;
  return (
    80 -
    26 * Math.log10(1 + junctionDistanceM / 25) +
    2 * getSmoothNoise(point, 12, 5) +
    vehicleDb
  );
}
