// The sound part of Survey Detail: the levels that an acoustician reports.
import type { ReactElement } from 'react';

import { useFormatter } from '../../hooks/common/useFormatter';
import {
  listNoiseStatistics,
  NOISE_LEVELS_TITLE,
} from '../../signals/sound/noiseLabels';
import type { SurveySectionsProps } from '../analysis/SurveySectionsProps';
import { ShareBar } from '../chart/ShareBar';
import { Section } from '../common/Section';
import { StatisticTiles } from '../common/StatisticTiles';

export function SoundSections({
  analysis: { distribution, noiseLevels, classShares },
}: SurveySectionsProps): ReactElement | null {
  const formatter = useFormatter();
  if (!distribution || !noiseLevels) {
    return null;
  }
  const [mainRow, exceededRow] = listNoiseStatistics(
    distribution,
    noiseLevels,
    formatter
  );
  return (
    <Section title={NOISE_LEVELS_TITLE}>
      <StatisticTiles statistics={mainRow} />
      <StatisticTiles statistics={exceededRow} />
      <ShareBar shares={classShares} />
    </Section>
  );
}
