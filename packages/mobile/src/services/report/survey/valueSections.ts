// The distribution and the time chart of a survey's values.
import type { Metric } from '@wavetrail/shared';

import { formatCount } from '../../../helpers/formatNumber';
import { joinSentences } from '../../../helpers/formatText';
import { getPrimaryMetricOfSurvey } from '../../../models/survey';
import { getClassShares, type ClassShare } from '../../../signals/classShares';
import { getChartTargetValue } from '../../../signals/evaluation/surveyTargets';
import { METRIC_DISPLAYS } from '../../../signals/signalDefinitions';
import {
  describeValueCount,
  listDistributionStatistics,
  type Statistic,
} from '../../../signals/statisticLabels';
import type { UnitFormatter } from '../../../signals/unitFormatter';
import type { ValueScale } from '../../../signals/valueClasses';
import { ValueStatistics } from '../../../signals/ValueStatistics';
import { renderHistogram, type HistogramBar } from '../charts/histogram';
import { renderTimeChart } from '../charts/timeChart';
import { renderStatistics, type ReportSection } from '../document/layout';
import { describeQuantity, formatClassRange } from '../drawings/legend';
import {
  listNumberedSegments,
  type ReportPoint,
  type SimReport,
} from './SimReport';

export interface ValueSummary {
  /** The first row also appears on the opening page. */
  statistics: Statistic[][];
  bars: HistogramBar[];
  /** Says what the bars are shares of. */
  note: string;
}

function listClassBars(
  scale: ValueScale,
  shares: ClassShare[],
  metric: Metric,
  formatter: UnitFormatter
): HistogramBar[] {
  const otherBars = shares
    .filter(({ valueClass }) => !scale.classes.includes(valueClass))
    .map(({ valueClass, share }) => ({ ...valueClass, size: share }));
  const scaleBars = scale.classes.map((valueClass, index) => ({
    ...valueClass,
    size: shares.find(entry => entry.valueClass === valueClass)?.share ?? 0,
    detail: formatClassRange(scale.breaks, index, metric, formatter),
  }));
  return [...otherBars, ...scaleBars];
}

export function summarizeRouteValues({
  analysis,
  formatter,
}: SimReport): ValueSummary | null {
  const { distribution, metric, scale, classShares } = analysis;
  return (
    distribution && {
      statistics: listDistributionStatistics(distribution, metric, formatter),
      bars: listClassBars(scale, classShares, metric, formatter),
      note: joinSentences(
        `${describeQuantity(metric, formatter)}, as shares of the readings.`,
        describeValueCount(distribution, analysis)
      ),
    }
  );
}

export function collectPointValues(points: ReportPoint[]): ValueStatistics {
  const values = new ValueStatistics();
  for (const { measurement, ratedValue } of points) {
    values.addPoint({ ...ratedValue, t: measurement.t });
  }
  return values;
}

export function summarizePointValues({
  survey,
  points,
  pointScale,
  formatter,
}: SimReport): ValueSummary | null {
  const values = collectPointValues(points);
  if (values.count === 0) {
    return null;
  }
  const metric = getPrimaryMetricOfSurvey(survey);
  const unit = formatter.getUnitSymbol(metric);
  const classes = points.map(point => point.valueClass);
  const shares = getClassShares(
    [...new Set(classes)],
    classes,
    valueClass => valueClass
  );
  return {
    statistics: [
      [
        { label: 'Min', value: formatter.formatValue(metric, values.min) },
        {
          label: `Median (${unit})`,
          value: formatter.formatValue(metric, values.getWeightedMedian()),
        },
        { label: 'Max', value: formatter.formatValue(metric, values.max) },
      ],
    ],
    bars: listClassBars(pointScale, shares, metric, formatter),
    note: joinSentences(
      `${describeQuantity(metric, formatter)}, as shares of the spots.`,
      values.count < points.length &&
        `Min, median and max are of the ${formatCount(values.count, 'spot')} with a value.`
    ),
  };
}

/** Summarizes the route, or the point measurements if the route has no value. */
export function summarizeSurveyValues(report: SimReport): ValueSummary | null {
  return summarizeRouteValues(report) ?? summarizePointValues(report);
}

export function createDistributionSection(
  summary: ValueSummary | null
): ReportSection | null {
  return (
    summary && {
      title: 'Distribution',
      content: [
        renderStatistics(summary.statistics.flat()),
        renderHistogram(summary.bars),
      ],
      note: summary.note,
    }
  );
}

export function createTimeSection(report: SimReport): ReportSection | null {
  const { survey, analysis, evaluation, formatter } = report;
  const { metric, chartPoints } = analysis;
  if (chartPoints.at(0)?.t === chartPoints.at(-1)?.t) {
    return null;
  }
  return {
    title: `${METRIC_DISPLAYS[metric].label} over time (${formatter.getUnitSymbol(metric)})`,
    content: renderTimeChart(
      analysis,
      getChartTargetValue(survey, evaluation, metric),
      listNumberedSegments(report),
      formatter
    ),
    note: chartPoints.some(point => point.value === null)
      ? 'The line breaks where there was no value.'
      : undefined,
  };
}
