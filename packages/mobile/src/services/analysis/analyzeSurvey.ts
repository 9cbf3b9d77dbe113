// Derives what Survey Detail shows from a survey's points. It yields between
// steps, so that an 8 h survey does not block the screen.
import {
  METRIC_DEFINITIONS,
  type BoundingBox,
  type DaylightPeriod,
  type Metric,
} from '@wavetrail/shared';
import { sum } from 'd3-array';

import { yieldToEventLoop } from '../../helpers/eventLoop';
import { getPaddedBounds } from '../../helpers/geometry';
import { getDistribution, type Distribution } from '../../helpers/statistics';
import {
  hasUsableValue,
  type ChartPoint,
  type SurveyPoint,
} from '../../models/series';
import {
  summarizeServingCells,
  type ServingCellSummary,
} from '../../signals/cellular/servingCells';
import {
  getClassShares,
  getValueShares,
  type ClassShare,
} from '../../signals/classShares';
import {
  collectRouteSamples,
  summarizeIlluminance,
  type IlluminanceSummary,
} from '../../signals/light/illuminance';
import { getValueScale } from '../../signals/signalDefinitions';
import {
  getNetworkClass,
  READING_NETWORK_CLASSES,
  type ValueScale,
} from '../../signals/valueClasses';
import { downsampleChartPoints } from './downsampling';
import { buildPathSections, type PathSection } from './pathSections';

export interface SurveyAnalysis {
  metric: Metric;
  points: SurveyPoint[];
  /** For a light survey that has both periods, only the points after dark. */
  routePoints: SurveyPoint[];
  /** Of `routePoints`. Null unless they are light readings. */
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

async function runStep<Result>(step: () => Result): Promise<Result> {
  await yieldToEventLoop();
  return step();
}

export async function analyzeSurvey(
  points: SurveyPoint[],
  metric: Metric
): Promise<SurveyAnalysis> {
  const afterDarkPoints = points.filter(
    point => point.daylightPeriod === 'afterDark'
  );
  const routePoints = afterDarkPoints.length > 0 ? afterDarkPoints : points;
  const daylightPeriod = routePoints.at(0)?.daylightPeriod ?? null;
  const scale = getValueScale(metric, daylightPeriod);
  const distanceM = sum(points, point => point.distanceM);
  const chartPoints = await runStep(() => downsampleChartPoints(points));
  const pathSections = await runStep(() => buildPathSections(points, scale));
  const values = await runStep(() =>
    points.filter(hasUsableValue).map(point => point.value)
  );
  const distribution = await runStep(() => getDistribution(values));

  const isCellular = METRIC_DEFINITIONS[metric].signalType === 'cellular';
  const cellularPoints = isCellular ? points : [];
  const networkTypeShares = await runStep(() =>
    getClassShares(READING_NETWORK_CLASSES, cellularPoints, getNetworkClass)
  );
  const servingCells = await runStep(() =>
    summarizeServingCells(cellularPoints)
  );

  const lightSamples = await runStep(() =>
    collectRouteSamples(metric === 'light' ? routePoints : [])
  );
  const routeIlluminance = await runStep(() =>
    summarizeIlluminance(lightSamples)
  );

  return runStep(() => ({
    metric,
    points,
    routePoints,
    daylightPeriod,
    scale,
    distanceM,
    chartPoints,
    pathSections,
    distribution,
    networkTypeShares,
    servingCells,
    routeIlluminance,
    bounds: getPaddedBounds(
      pathSections.flat().flatMap(run => run.coordinates)
    ),
    classShares: getValueShares(scale, distribution?.values ?? []),
  }));
}
