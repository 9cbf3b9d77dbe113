// Where a survey's replay is at a given time.
import type { Coordinate } from '@wavetrail/shared';
import { bisector } from 'd3-array';

import { interpolateCoordinate } from '../../helpers/geometry';
import type { PathPoint } from '../../models/series';

const timeBisector = bisector((point: PathPoint) => point.t);

/** Returns the index of the last point at or before `timeMs`, at least 0. */
export function findPointIndex(points: PathPoint[], timeMs: number): number {
  return Math.max(0, timeBisector.right(points, timeMs) - 1);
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
