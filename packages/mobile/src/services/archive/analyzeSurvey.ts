// Derives what Survey Detail shows from a survey's points. It yields between
// steps, so that an 8 h survey does not block the screen.
import {
  getDaylightPeriod,
  METRIC_DEFINITIONS,
  type BoundingBox,
  type DaylightPeriod,
  type Metric,
} from '@wavetrail/shared';
import { sum } from 'd3-array';

import {
  getClassShares,
  getNetworkTypeShares,
  type ClassShare,
} from '../../helpers/classShares';
import { downsampleChartPoints } from '../../helpers/downsampling';
import { yieldToEventLoop } from '../../helpers/eventLoop';
import { getPaddedBounds } from '../../helpers/geometry';
import {
  summarizeRoute,
  type IlluminanceSummary,
} from '../../helpers/illuminance';
import {
  summarizeServingCells,
  type ServingCellSummary,
} from '../../helpers/servingCells';
import {
  buildPathSections,
  type PathSection,
} from '../../helpers/pathSections';
import { getDistribution, type Distribution } from '../../helpers/statistics';
import {
  getValueClass,
  getValueScale,
  type ValueScale,
} from '../../helpers/valueClasses';
import {
  hasUsableValue,
  type ChartPoint,
  type SurveyPoint,
} from '../../models/series';

export interface SurveyAnalysis {
  metric: Metric;
  points: SurveyPoint[];
  /** Of the middle of the survey. Null without points. */
  daylightPeriod: DaylightPeriod | null;
  scale: ValueScale;
  bounds: BoundingBox | null;
  distanceM: number;
  chartPoints: ChartPoint[];
  pathSections: PathSection[];
  /** Of the usable values. Null if there are none. */
  distribution: Distribution | null;
  classShares: ClassShare[];
  /** Both are empty unless the survey is cellular. */
  networkTypeShares: ClassShare[];
  servingCells: ServingCellSummary[];
  /** Null unless the survey has usable light readings. */
  routeIlluminance: IlluminanceSummary | null;
}

export async function analyzeSurvey(
  points: SurveyPoint[],
  metric: Metric
): Promise<SurveyAnalysis> {
  const middlePoint = points.at(points.length / 2);
  const daylightPeriod = middlePoint
    ? getDaylightPeriod(middlePoint.t, middlePoint)
    : null;
  const scale = getValueScale(metric, daylightPeriod);
  const bounds = getPaddedBounds(points);
  const distanceM = sum(points, point => point.distanceM);
  await yieldToEventLoop();

  const chartPoints = downsampleChartPoints(points);
  await yieldToEventLoop();

  const pathSections = buildPathSections(points, scale);
  await yieldToEventLoop();

  const values = points.filter(hasUsableValue).map(point => point.value);
  const distribution = getDistribution(values);
  await yieldToEventLoop();

  const classShares = getClassShares(
    [...scale.classes].reverse(),
    values,
    value => getValueClass(scale, value)
  );
  await yieldToEventLoop();

  const cellularPoints =
    METRIC_DEFINITIONS[metric].signalType === 'cellular' ? points : [];
  return {
    metric,
    points,
    daylightPeriod,
    scale,
    bounds,
    distanceM,
    chartPoints,
    pathSections,
    distribution,
    classShares,
    networkTypeShares: getNetworkTypeShares(cellularPoints),
    servingCells: summarizeServingCells(cellularPoints),
    routeIlluminance: metric === 'light' ? summarizeRoute(points) : null,
  };
}
