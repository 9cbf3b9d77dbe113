// Reduces a long series to what a screen can show, keeping its dips and gaps.
import { isUsable } from '../../models/reading';
import type {
  ChartPoint,
  SeriesReducer,
  SurveyPoint,
} from '../../models/series';
import type { TimeRange } from '../../models/timeRange';
import { createTimeScale } from './timeAxis';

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

/** The buckets are equally wide on a chart that shortens `idlePeriods`. */
function splitIntoBuckets(
  points: ChartPoint[],
  idlePeriods: TimeRange[]
): ChartPoint[][] {
  const getPosition = createTimeScale(
    [points[0].t, points[points.length - 1].t],
    idlePeriods,
    [0, BUCKET_COUNT - 1]
  );
  const buckets = Array.from({ length: BUCKET_COUNT }, (): ChartPoint[] => []);
  for (const point of points) {
    buckets[Math.round(getPosition(point.t))].push(point);
  }
  return buckets;
}

export function downsampleChartPoints(
  points: ChartPoint[],
  idlePeriods: TimeRange[] = []
): ChartPoint[] {
  return points.length <= 2 * BUCKET_COUNT
    ? points
    : splitIntoBuckets(points, idlePeriods).flatMap(downsampleBucket);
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
