// Lays out the distributions of a comparison as SVG paths: for each value, the
// share of the common locations that are at least that good.
import { extent, sort } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { curveStepAfter, line } from 'd3-shape';

import type { SurveyComparison } from '../../models/comparison';
import { LOCATION_NOUNS } from '../../signals/comparison/changeLabels';
import { getDefinitionOfMetric } from '../../signals/signalDefinitions';
import { getChartTargetValue } from '../../signals/surveyTargets';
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
  const caption = `The share of the ${LOCATION_NOUNS[basis]}s that ${isLowWorse ? 'reach' : 'stay within'} each level`;
  return getDefinitionOfMetric(metric).hasCarriers
    ? `${caption}, without falling back to 2G or 3G. A higher line is better.`
    : `${caption}. A higher line is better.`;
}

/** A location without signal, or on 2G or 3G, reaches no value. */
function listSortedValues(
  { locations }: SurveyComparison,
  seriesIndex: number
): number[] {
  return sort(
    locations.flatMap(({ levels }) => {
      const { state, value } = levels[seriesIndex];
      const hasSignal = state === 'signal' || state === 'unknownNetwork';
      return hasSignal && value !== null ? value : [];
    })
  );
}

/** Returns null if no series has a value. */
export function buildDistributionGeometry(
  comparison: SurveyComparison,
  { left, right, top, bottom }: PlotArea
): DistributionGeometry | null {
  const { series, locations, metric, isLowWorse, target } = comparison;
  const valuesBySeries = series.map((_, index) =>
    listSortedValues(comparison, index)
  );
  const [minValue, maxValue] = extent(valuesBySeries.flat());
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
  const drawLine = line().curve(curveStepAfter).digits(1);

  function drawSeries(values: number[]): string {
    const getCountY = (passedCount: number): number =>
      getY(
        (isLowWorse ? values.length - passedCount : passedCount) /
          locations.length
      );
    // Values on the same pixel share one vertex, which bounds the path's size.
    const yByX = new Map([[left, getCountY(0)]]);
    values.forEach((value, index) =>
      yByX.set(Math.round(getX(value)), getCountY(index + 1))
    );
    return drawLine([...yByX, [right, getCountY(values.length)]]) ?? '';
  }

  return {
    valueTicks: ticks.map(value => ({ value, x: getX(value) })),
    shareTicks: SHARE_TICKS.map(share => ({ share, y: getY(share) })),
    linePaths: valuesBySeries.map(drawSeries),
    targetX: targetValue === null ? null : getX(targetValue),
  };
}
