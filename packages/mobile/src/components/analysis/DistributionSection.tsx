// Mean, extremes, percentiles and class shares of the chosen metric.
import type { ReactElement } from 'react';

import { useFormatter } from '../../hooks/common/useFormatter';
import type { SurveyAnalysis } from '../../services/analysis/SurveyAnalyzer';
import { METRIC_DISPLAYS } from '../../signals/signalDefinitions';
import {
  describeValueCount,
  listDistributionStatistics,
} from '../../signals/statisticLabels';
import { ShareBar } from '../chart/ShareBar';
import { Section } from '../common/Section';
import { StatisticTiles } from '../common/StatisticTiles';

interface DistributionSectionProps {
  analysis: SurveyAnalysis;
}

export function DistributionSection({
  analysis,
}: DistributionSectionProps): ReactElement | null {
  const { metric, readingCount, distribution, classShares } = analysis;
  const formatter = useFormatter();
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
  const [mainRow, percentileRow] = listDistributionStatistics(
    distribution,
    metric,
    formatter
  );
  return (
    <Section title={title} note={describeValueCount(distribution, analysis)}>
      <StatisticTiles statistics={mainRow} />
      <StatisticTiles statistics={percentileRow} />
      <ShareBar shares={classShares} />
    </Section>
  );
}
