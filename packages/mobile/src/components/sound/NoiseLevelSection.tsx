// The levels of a sound survey that an acoustician reports.
import type { ReactElement } from 'react';

import type { Distribution } from '../../helpers/Distribution';
import { useFormatter } from '../../hooks/common/useFormatter';
import { Section } from '../common/Section';
import { StatisticTiles } from '../common/StatisticTiles';

interface NoiseLevelSectionProps {
  distribution: Distribution;
  equivalentLevelDb: number | null;
}

export function NoiseLevelSection({
  distribution,
  equivalentLevelDb,
}: NoiseLevelSectionProps): ReactElement {
  const { formatValue } = useFormatter();
  return (
    <Section
      title="Noise levels"
      note="Leq is the steady level with the same energy. L10, L50 and L90 are the levels exceeded 10%, 50% and 90% of the time: the peaks, the typical level and the background."
    >
      <StatisticTiles
        statistics={[
          { label: 'Leq', value: formatValue('sound', equivalentLevelDb) },
          ...[10, 50, 90].map(percent => ({
            label: `L${percent}`,
            value: formatValue(
              'sound',
              distribution.getPercentile(100 - percent)
            ),
          })),
        ]}
      />
    </Section>
  );
}
