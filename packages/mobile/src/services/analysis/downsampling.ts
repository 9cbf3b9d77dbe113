// Reduces a long series to what a screen can show, keeping its dips and gaps.
import { isUsable } from '../../models/reading';
import type {
  ChartPoint,
  SeriesReducer,
  SurveyPoint,
} from '../../models/series';

/** About one bucket for every 2 pt of a phone's chart. */
const BUCKET_COUNT = 160;
/** 11 h at 1 s. The replay and path of a longer survey are downsampled. */
const MAX_DISPLAY_POINT_COUNT = 40_000;
/** The most points that selectRepresentatives returns. */
const MAX_REPRESENTATIVE_COUNT = 7;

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

/** A gap before a dropped point moves to the next point that is kept. */
function downsampleBucket<Point extends ChartPoint>(bucket: Point[]): Point[] {
  const representatives = selectRepresentatives(bucket);
  const keptPoints: Point[] = [];
  let isAfterGap = false;
  for (const point of bucket) {
    isAfterGap ||= point.isAfterGap;
    if (representatives.has(point)) {
      keptPoints.push(isAfterGap ? { ...point, isAfterGap } : point);
      isAfterGap = false;
    }
  }
  return keptPoints;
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
  return points.length <= 2 * BUCKET_COUNT
    ? points
    : splitIntoBuckets(points).flatMap(downsampleBucket);
}

/** Keeps every point of a series, or a bounded selection of a very long one. */
export class DisplayPointCollector implements SeriesReducer<
  SurveyPoint[],
  SurveyPoint
> {
  private readonly keptPoints: SurveyPoint[] = [];
  private bucket: SurveyPoint[] = [];
  /** Null if every point is kept. */
  private readonly bucketSize: number | null;

  constructor(pointCount: number) {
    const excessRatio = pointCount / MAX_DISPLAY_POINT_COUNT;
    this.bucketSize =
      excessRatio > 1
        ? Math.ceil(excessRatio * MAX_REPRESENTATIVE_COUNT)
        : null;
  }

  addPoint(point: SurveyPoint): void {
    this.bucket.push(point);
    if (this.bucket.length === this.bucketSize) {
      this.keptPoints.push(...downsampleBucket(this.bucket));
      this.bucket = [];
    }
  }

  getResult(): SurveyPoint[] {
    return this.keptPoints.concat(this.bucket);
  }
}
