// The levels that an acoustician reports, as labelled figures.
import type { Distribution } from '../../helpers/Distribution';
import type { Statistic } from '../statisticLabels';
import type { UnitFormatter } from '../unitFormatter';
import type { NoiseLevels } from './SoundSummarizer';

export const NOISE_LEVELS_TITLE = 'Noise levels, in decibels';

const EXCEEDED_LEVEL_LABELS: Record<number, string> = {
  10: 'Peaks',
  50: 'Typical',
  90: 'Background',
};

/** Returns two rows: the extremes with Leq, and the exceeded levels. */
export function listNoiseStatistics(
  distribution: Distribution,
  { equivalentLevelDb, exceededLevels }: NoiseLevels,
  { formatValue }: UnitFormatter
): Statistic[][] {
  return [
    [
      { label: 'Min', value: formatValue('sound', distribution.min) },
      {
        label: 'Average (Leq)',
        value: formatValue('sound', equivalentLevelDb),
      },
      { label: 'Max', value: formatValue('sound', distribution.max) },
    ],
    exceededLevels.map(({ percent, levelDb }) => ({
      label: `${EXCEEDED_LEVEL_LABELS[percent]} (L${percent})`,
      value: formatValue('sound', levelDb),
    })),
  ];
}
