// Adapts the live survey's values to the series that charts and paths draw.
import { isTimeGap, type ChartPoint } from '../models/series';
import type { Survey } from '../models/survey';
import type { MapPolyline } from '../platform/MapCanvas';
import type {
  LiveChartPoint,
  LivePathSegment,
  LiveValue,
} from '../stores/liveSurveyStore';
import { buildPathSections, createPathPolylines } from './pathSections';
import type { ValueScale } from './valueClasses';

function isNoService({ value }: LiveValue, survey: Survey): boolean {
  return survey.signalType === 'cellular' && value === null;
}

export function getLiveChartPoints(
  points: LiveChartPoint[],
  survey: Survey
): ChartPoint[] {
  return points.map((point, index) => {
    const isAfterGap =
      index > 0 && isTimeGap(point.t - points[index - 1].t, survey.intervalSec);
    return {
      ...point,
      isNoService: isNoService(point, survey),
      isAfterGap,
      isHandover: point.isHandover && !isAfterGap,
    };
  });
}

export function buildLivePolylines(
  segments: LivePathSegment[],
  survey: Survey,
  scale: ValueScale,
  idPrefix: string
): MapPolyline[] {
  const points = segments.flatMap((segment, segmentIndex) => {
    const previousEnd = segments[segmentIndex - 1]?.points.at(-1);
    return segment.points.map((point, index) => ({
      t: point.t,
      lat: point.lat,
      lon: point.lon,
      value: point.value,
      readingStatus: point.readingStatus,
      isNoService: isNoService(point, survey),
      isAfterGap: index === 0 && point.readingId !== previousEnd?.readingId,
    }));
  });
  return createPathPolylines(buildPathSections(points, scale), idPrefix);
}
