// The sound part of Survey Detail: the levels that an acoustician reports.
import type { ReactElement } from 'react';

import { useFormatter } from '../../hooks/common/useFormatter';
import type { SurveySectionsProps } from '../analysis/SurveySectionsProps';
import { ShareBar } from '../chart/ShareBar';
import { Section } from '../common/Section';
import { StatisticTiles } from '../common/StatisticTiles';

const EXCEEDED_LEVEL_LABELS: Record<number, string> = {
  10: 'Peaks',
  50: 'Typical',
  90: 'Background',
};

export function SoundSections({
  analysis: { distribution, noiseLevels, classShares },
}: SurveySectionsProps): ReactElement | null {
  const { formatValue } = useFormatter();
  if (!distribution || !noiseLevels) {
    return null;
  }
  return (
    <Section title="Noise levels, in decibels">
      <StatisticTiles
        statistics={[
          { label: 'Min', value: formatValue('sound', distribution.min) },
          {
            label: 'Average (Leq)',
            value: formatValue('sound', noiseLevels.equivalentLevelDb),
          },
          { label: 'Max', value: formatValue('sound', distribution.max) },
        ]}
      />
      <StatisticTiles
        statistics={noiseLevels.exceededLevels.map(({ percent, levelDb }) => ({
          label: `${EXCEEDED_LEVEL_LABELS[percent]} (L${percent})`,
          value: formatValue('sound', levelDb),
        }))}
      />
      <ShareBar shares={classShares} />
    </Section>
  );
}
