// Lays out the distributions of a comparison as SVG paths: for each value, the
// share of the common route or points that is at least that good.
import { cumsum, extent, range } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';

import type {
  LevelDistribution,
  SurveyComparison,
} from '../../models/comparison';
import { getChartTargetValue } from '../../signals/evaluation/surveyTargets';
import { getDefinitionOfMetric } from '../../signals/signalDefinitions';
import { createValueAxis, type PlotArea } from '../analysis/chartGeometry';

const SHARE_TICKS = [0, 0.5, 1];

export interface DistributionGeometry {
  valueTicks: { value: number; x: number }[];
  shareTicks: { share: number; y: number }[];
  /** One for each series. */
  linePaths: string[];
  targetX: number | null;
}

export function describeDistribution({
  basis,
  isLowWorse,
  metric,
}: SurveyComparison): string {
  const caption = `The share of the ${basis === 'heatCells' ? 'route' : 'spots'} at or ${isLowWorse ? 'above' : 'below'} each level`;
  return getDefinitionOfMetric(metric).hasCarriers
    ? `${caption}, without falling back to 2G or 3G. A higher line is better.`
    : `${caption}. A higher line is better.`;
}

/** Returns null if no series has a value. */
export function buildDistributionGeometry(
  comparison: SurveyComparison,
  { left, right, top, bottom }: PlotArea
): DistributionGeometry | null {
  const { series, metric, isLowWorse, target } = comparison;
  const distributions = series.map(({ distribution }) => distribution);
  const [minValue, maxValue] = extent(
    distributions.flatMap(({ values }) =>
      values.count > 0 ? [values.min, values.max] : []
    )
  );
  if (minValue === undefined) {
    return null;
  }
  const [{ survey, evaluation }] = series;
  const targetValue = target && getChartTargetValue(survey, evaluation, metric);
  const [valueScale, ticks] = createValueAxis(
    [{ value: minValue }, { value: maxValue }],
    metric,
    targetValue
  );
  const getX = valueScale.range([left, right]);
  const getY = scaleLinear([0, 1], [bottom, top]);
  const drawLine = line().digits(1);

  function drawSeries({ values, outageWeight }: LevelDistribution): string {
    const xs = range(left, right + 1);
    const lowerShares = cumsum(values.getShares(xs.map(x => getX.invert(x))));
    const signalShare =
      values.totalWeight / (values.totalWeight + outageWeight);
    const vertices = xs.map((x, index): [number, number] => {
      const upperShare =
        values.count > 0 ? signalShare * (1 - lowerShares[index]) : 0;
      return [x, getY(isLowWorse ? upperShare : 1 - upperShare)];
    });
    return drawLine(vertices) ?? '';
  }

  return {
    valueTicks: ticks.map(value => ({ value, x: getX(value) })),
    shareTicks: SHARE_TICKS.map(share => ({ share, y: getY(share) })),
    linePaths: distributions.map(drawSeries),
    targetX: targetValue === null ? null : getX(targetValue),
  };
}
