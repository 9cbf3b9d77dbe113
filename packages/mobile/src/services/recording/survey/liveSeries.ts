// Adapts the live survey's values to the series that charts and paths draw.
import { sum } from 'd3-array';

import type { ChartPoint } from '../../../models/series';
import type { MapPolyline } from '../../../platform/MapCanvas';
import type { PathColoring } from '../../../signals/pathColoring';
import type { LivePathSegment } from '../../../stores/liveSurveyStore';
import { getMaxStepMs } from '../../analysis/gaps';
import {
  buildPathSections,
  createPathPolylines,
} from '../../analysis/pathSections';

/** Shortens each gap by moving the earlier points forwards in time. */
export function getLiveChartPoints(
  points: ChartPoint[],
  intervalSec: number
): ChartPoint[] {
  const excessesMs = points.map((point, index) =>
    index === 0
      ? 0
      : Math.max(0, point.t - points[index - 1].t - getMaxStepMs(intervalSec))
  );
  let shiftMs = sum(excessesMs);
  return points.map((point, index) => {
    shiftMs -= excessesMs[index];
    return { ...point, t: point.t + shiftMs };
  });
}

export function buildLivePolylines(
  segments: LivePathSegment[],
  coloring: PathColoring,
  idPrefix: string
): MapPolyline[] {
  const points = segments.flatMap((segment, segmentIndex) => {
    const previousEnd = segments[segmentIndex - 1]?.points.at(-1);
    return segment.points.map((point, index) => ({
      ...point,
      isAfterGap: index === 0 && point.readingId !== previousEnd?.readingId,
    }));
  });
  return createPathPolylines(buildPathSections(points, coloring), idPrefix);
}
