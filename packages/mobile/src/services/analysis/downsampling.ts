// Reduces a long series to what a chart can show, keeping its dips and gaps.
import { isUsable } from '../../models/reading';
import type { ChartPoint } from '../../models/series';

/** About one bucket for every 2 pt of a phone's chart. */
const BUCKET_COUNT = 160;

/** Returns the extremes of `points`, and one point of each other kind. */
function selectRepresentatives(
  points: ChartPoint[]
): Set<ChartPoint | undefined> {
  let lowest: ChartPoint | undefined;
  let highest: ChartPoint | undefined;
  let unusable: ChartPoint | undefined;
  let valueless: ChartPoint | undefined;
  for (const point of points) {
    if (point.value === null) {
      valueless = valueless?.hasNoSignal ? valueless : point;
    } else if (isUsable(point)) {
      lowest = point.value < (lowest?.value ?? Infinity) ? point : lowest;
      highest = point.value > (highest?.value ?? -Infinity) ? point : highest;
    } else {
      unusable = point;
    }
  }
  const handover = points.find(point => point.isHandover);
  return new Set([
    points[0],
    points.at(-1),
    lowest,
    highest,
    unusable,
    valueless,
    handover,
  ]);
}

function splitIntoBuckets(points: ChartPoint[]): ChartPoint[][] {
  const startMs = points[0].t;
  const bucketMs = (points[points.length - 1].t - startMs + 1) / BUCKET_COUNT;
  const buckets = Array.from({ length: BUCKET_COUNT }, (): ChartPoint[] => []);
  for (const point of points) {
    buckets[Math.floor((point.t - startMs) / bucketMs)].push(point);
  }
  return buckets;
}

export function downsampleChartPoints(points: ChartPoint[]): ChartPoint[] {
  if (points.length <= 2 * BUCKET_COUNT) {
    return points;
  }
  const keptPoints: ChartPoint[] = [];
  let isAfterGap = false;
  for (const bucket of splitIntoBuckets(points)) {
    const representatives = selectRepresentatives(bucket);
    for (const point of bucket) {
      isAfterGap ||= point.isAfterGap;
      if (representatives.has(point)) {
        keptPoints.push({ ...point, isAfterGap });
        isAfterGap = false;
      }
    }
  }
  return keptPoints;
}
