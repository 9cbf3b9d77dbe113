// The statistics of a survey as labelled figures, for the screens and for reports.
import type { Metric, NetworkType } from '@wavetrail/shared';
import { sum } from 'd3-array';

import type { Distribution } from '../helpers/Distribution';
import { formatCount, formatNumber } from '../helpers/formatNumber';
import type { ClassShare } from './classShares';
import { METRIC_DISPLAYS } from './signalDefinitions';
import type { UnitFormatter } from './unitFormatter';
import { MOSTLY_LEGACY_CLASS, NETWORK_TYPE_CLASSES } from './valueClasses';

export interface Statistic {
  label: string;
  value: string;
}

interface ReadingTotals {
  metric: Metric;
  readingCount: number;
  networkTypeShares?: ClassShare[];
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
  { metric, readingCount, networkTypeShares = [] }: ReadingTotals
): string | undefined {
  if (count === readingCount) {
    return undefined;
  }
  const countReadings = (...networkTypes: NetworkType[]): number =>
    Math.round(
      readingCount *
        sum(networkTypeShares, ({ valueClass, share }) =>
          networkTypes.some(type => NETWORK_TYPE_CLASSES[type] === valueClass)
            ? share
            : 0
        )
    );
  const needsLte =
    METRIC_DISPLAYS[metric].heatSymbolClasses.includes(MOSTLY_LEGACY_CLASS);
  const legacyCount = needsLte ? countReadings('2G', '3G') : 0;
  const noServiceCount = countReadings('none');
  const reasons = [
    legacyCount > 0 && 'were on 2G or 3G',
    noServiceCount > 0 && 'had no service',
    count + legacyCount + noServiceCount < readingCount &&
      'were stale or had no value',
  ];
  return `From ${formatNumber(count)} of ${formatCount(readingCount, 'reading')}. The others ${reasons.filter(Boolean).join(', or ')}.`;
}
