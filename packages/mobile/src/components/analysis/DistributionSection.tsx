// Mean, extremes, percentiles and class shares of the chosen metric.
import type { ReactElement } from 'react';

import { formatCount, formatNumber } from '../../helpers/formatNumber';
import { useFormatter } from '../../hooks/common/useFormatter';
import type { SurveyAnalysis } from '../../services/analysis/SurveyAnalyzer';
import { METRIC_DISPLAYS } from '../../signals/signalDefinitions';
import { ShareBar } from '../chart/ShareBar';
import { Section } from '../common/Section';
import { StatisticTiles } from '../common/StatisticTiles';

interface DistributionSectionProps {
  analysis: SurveyAnalysis;
}

export function DistributionSection({
  analysis: { metric, readingCount, distribution, classShares },
}: DistributionSectionProps): ReactElement | null {
  const { formatValue, getUnitSymbol } = useFormatter();
  const title = METRIC_DISPLAYS[metric].label;
  if (readingCount === 0) {
    return null;
  }
  if (!distribution) {
    return (
      <Section
        title={title}
        note="No reading in this survey has a value for it."
      />
    );
  }
  const valueCount = distribution.count;
  const note =
    valueCount < readingCount
      ? `From ${formatNumber(valueCount)} of ${formatCount(readingCount, 'reading')}. The others were stale or had no value.`
      : undefined;
  return (
    <Section title={title} note={note}>
      <StatisticTiles
        statistics={[
          { label: 'Min', value: formatValue(metric, distribution.min) },
          {
            label: `Mean (${getUnitSymbol(metric)})`,
            value: formatValue(metric, distribution.mean),
          },
          { label: 'Max', value: formatValue(metric, distribution.max) },
        ]}
      />
      <StatisticTiles
        statistics={[5, 50, 95].map(percent => ({
          label: `${percent}th percentile`,
          value: formatValue(metric, distribution.getPercentile(percent)),
        }))}
      />
      <ShareBar shares={classShares} />
    </Section>
  );
}
