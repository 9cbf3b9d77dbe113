// The user's words for a coverage hole: what fails, for how long, and where.
import type { Coordinate } from '@wavetrail/shared';

import { joinDetails } from '../../helpers/formatNumber';
import { getBearingDegrees, getDistanceM } from '../../helpers/geometry';
import type { UnitFormatter } from '../../signals/unitFormatter';
import { NO_SERVICE_CLASS } from '../../signals/valueClasses';
import { findNearestCoordinate, type CoverageHole } from './coverageHoles';

const COMPASS_POINTS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

/** Half the diagonal of a geohash-7 cell. */
const MIN_DISTANCE_M = 110;

/** Returns text such as "No service for about 400 m". */
export function getCoverageHoleTitle(
  { cause, lengthM, isClipped }: CoverageHole,
  formatter: UnitFormatter
): string {
  return `${cause.label} for ${isClipped ? 'at least' : 'about'} ${formatter.formatApproximateDistance(lengthM)}`;
}

function describeDirection(
  origin: Coordinate,
  target: Coordinate,
  formatter: UnitFormatter
): string {
  const distanceM = getDistanceM(origin, target);
  const index = Math.round(getBearingDegrees(origin, target) / 45) % 8;
  return distanceM < MIN_DISTANCE_M
    ? 'Here'
    : `${formatter.formatApproximateDistance(distanceM)} ${COMPASS_POINTS[index]}`;
}

/** Returns text such as "Northlink · 1.2 km north-east", seen from `origin`. */
export function getCoverageHoleDetails(
  hole: CoverageHole,
  origin: Coordinate,
  formatter: UnitFormatter
): string {
  const hasMinorityWithoutService =
    hole.cause !== NO_SERVICE_CLASS &&
    hole.causeShares[0].valueClass === NO_SERVICE_CLASS;
  return joinDetails(
    hole.carrier,
    describeDirection(origin, findNearestCoordinate(hole, origin), formatter),
    hasMinorityWithoutService && 'partly no service'
  );
}
