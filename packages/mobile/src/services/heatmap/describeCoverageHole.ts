// The user's words for a coverage hole: what fails, for how long, and where.
import type { Coordinate } from '@wavetrail/shared';
import { max } from 'd3-array';

import { joinDetails } from '../../helpers/formatNumber';
import { uncapitalizeText } from '../../helpers/formatText';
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
/** A cause with a smaller share of the hole's cells is qualified by "Mostly". */
const MIN_UNQUALIFIED_SHARE = 0.8;

function describeCause({ cause, causeShares }: CoverageHole): string {
  const { label } = cause;
  const causeShare = max(causeShares, ({ share }) => share) ?? 1;
  return causeShare < MIN_UNQUALIFIED_SHARE
    ? `Mostly ${uncapitalizeText(label)}`
    : label;
}

/** Returns text such as "No service for about 400 m". */
export function getCoverageHoleTitle(
  hole: CoverageHole,
  formatter: UnitFormatter
): string {
  return `${describeCause(hole)} for ${hole.isClipped ? 'at least' : 'about'} ${formatter.formatApproximateDistance(hole.lengthM)}`;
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
    hole.cause !== NO_SERVICE_CLASS && hole.noServiceLengthM > 0;
  return joinDetails(
    hole.carrier,
    describeDirection(origin, findNearestCoordinate(hole, origin), formatter),
    hasMinorityWithoutService &&
      `no service for about ${formatter.formatApproximateDistance(hole.noServiceLengthM)} of it`
  );
}
