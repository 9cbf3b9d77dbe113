// Converts between a time of a survey's replay and a coordinate on its path.
import { normalizeLongitude, type Coordinate } from '@wavetrail/shared';
import { bisector } from 'd3-array';

import { getDistanceM, interpolateCoordinate } from '../../helpers/geometry';
import type { PathPoint } from '../../models/series';

const timeBisector = bisector((point: PathPoint) => point.t);

/** Returns the index of the last point at or before `timeMs`, at least 0. */
export function findPointIndex(points: PathPoint[], timeMs: number): number {
  return Math.max(0, timeBisector.right(points, timeMs) - 1);
}

/**
 * Returns the point that describes `timeMs`, in a series that may not cover it.
 * Null in a gap or beyond either end, further than `toleranceMs` from that point.
 */
export function findCurrentPoint<Point extends PathPoint>(
  points: Point[],
  timeMs: number,
  toleranceMs: number
): Point | null {
  const index = findPointIndex(points, timeMs);
  const point = points[index];
  const isOnPath =
    point.t <= timeMs && points.at(index + 1)?.isAfterGap === false;
  return isOnPath || Math.abs(timeMs - point.t) <= toleranceMs ? point : null;
}

/** Interpolates between readings, but never across a gap. */
export function getReplayCoordinate(
  points: PathPoint[],
  timeMs: number
): Coordinate {
  const index = findPointIndex(points, timeMs);
  const point = points[index];
  const next = points.at(index + 1);
  if (!next || next.isAfterGap || timeMs <= point.t) {
    return point;
  }
  return interpolateCoordinate(
    point,
    next,
    (timeMs - point.t) / (next.t - point.t)
  );
}

/**
 * Returns the time at which the path was nearest to `coordinate`, or null if it
 * never came within `maxDistanceM`.
 */
export function findNearestTime(
  points: PathPoint[],
  coordinate: Coordinate,
  maxDistanceM: number
): number | null {
  // The search works on a plane with `coordinate` as its origin.
  const lonScale = Math.cos((coordinate.lat * Math.PI) / 180);
  const getX = ({ lon }: Coordinate): number =>
    normalizeLongitude(lon - coordinate.lon) * lonScale;
  const getY = ({ lat }: Coordinate): number => lat - coordinate.lat;
  let nearest = { squaredDistance: Infinity, timeMs: points[0].t };
  points.forEach((point, index) => {
    const previous =
      index === 0 || point.isAfterGap ? point : points[index - 1];
    const x = getX(previous);
    const y = getY(previous);
    const stepX = getX(point) - x;
    const stepY = getY(point) - y;
    const projection =
      -(x * stepX + y * stepY) / (stepX ** 2 + stepY ** 2 || 1);
    const fraction = Math.min(1, Math.max(0, projection));
    const squaredDistance =
      (x + fraction * stepX) ** 2 + (y + fraction * stepY) ** 2;
    if (squaredDistance < nearest.squaredDistance) {
      nearest = {
        squaredDistance,
        timeMs: previous.t + fraction * (point.t - previous.t),
      };
    }
  });
  const distanceM = getDistanceM(
    coordinate,
    getReplayCoordinate(points, nearest.timeMs)
  );
  return distanceM <= maxDistanceM ? nearest.timeMs : null;
}

/** Moves `timeMs` forwards, skipping gaps and stopping at the last point. */
export function advanceReplayTime(
  points: PathPoint[],
  timeMs: number,
  stepMs: number
): number {
  const index = findPointIndex(points, timeMs + stepMs);
  const next = points.at(index + 1);
  if (!next) {
    return points[index].t;
  }
  return next.isAfterGap ? next.t : timeMs + stepMs;
}
