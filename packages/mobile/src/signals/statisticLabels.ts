// The statistics of a survey as labelled figures, for the screens and for reports.
import type { Metric } from '@wavetrail/shared';

import type { Distribution } from '../helpers/Distribution';
import { formatCount, formatNumber } from '../helpers/formatNumber';
import type { UnitFormatter } from './unitFormatter';

export interface Statistic {
  label: string;
  value: string;
}

/** Returns two rows: the extremes with the mean, and the percentiles. */
export function listDistributionStatistics(
  distribution: Distribution,
  metric: Metric,
  { formatValue, getUnitSymbol }: UnitFormatter
): Statistic[][] {
  return [
    [
      { label: 'Min', value: formatValue(metric, distribution.min) },
      {
        label: `Mean (${getUnitSymbol(metric)})`,
        value: formatValue(metric, distribution.mean),
      },
      { label: 'Max', value: formatValue(metric, distribution.max) },
    ],
    [5, 50, 95].map(percent => ({
      label: `${percent}th percentile`,
      value: formatValue(metric, distribution.getPercentile(percent)),
    })),
  ];
}

/** Returns undefined if every reading has a value in `distribution`. */
export function describeValueCount(
  { count }: Distribution,
  readingCount: number
): string | undefined {
  return count < readingCount
    ? `From ${formatNumber(count)} of ${formatCount(readingCount, 'reading')}. The others were stale or had no value.`
    : undefined;
}
