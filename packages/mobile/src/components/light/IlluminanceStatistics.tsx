// Mean, median, extremes, uniformity and a histogram of a route or a room.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  formatRatio,
  formatShare,
  MISSING_VALUE,
} from '../../helpers/formatNumber';
import { useFormatter } from '../../hooks/common/useFormatter';
import type {
  IlluminanceSummary,
  UniformityWithheldReason,
} from '../../models/evaluation';
import { getValueClass, type ValueScale } from '../../signals/valueClasses';
import { Histogram } from '../chart/Histogram';
import { ScaleBreaks } from '../chart/ScaleBreaks';
import { AppText } from '../common/AppText';
import { StatisticTiles } from '../common/StatisticTiles';

interface IlluminanceStatisticsProps {
  summary: IlluminanceSummary;
  scale: ValueScale;
}

const WITHHELD_NOTES: Record<UniformityWithheldReason, string> = {
  tooFewSamples: 'Uniformity (U0) needs at least three measurements.',
  zeroMean: 'Uniformity (U0) has no meaning in complete darkness.',
  saturated:
    'The sensor reached its limit, so the mean and max are at least these values and uniformity (U0) is withheld.',
};

export function IlluminanceStatistics({
  summary,
  scale,
}: IlluminanceStatisticsProps): ReactElement {
  const { formatValue, getUnitSymbol } = useFormatter();
  const { uniformity, withheldReason, histogram } = summary;
  const unit = getUnitSymbol('light');
  const limitPrefix = summary.isSaturated ? '≥' : '';
  return (
    <>
      <StatisticTiles
        statistics={[
          {
            label: `Mean (${unit})`,
            value: limitPrefix + formatValue('light', summary.meanLux),
          },
          {
            label: 'U0 (min ÷ mean)',
            value:
              uniformity === null ? MISSING_VALUE : formatRatio(uniformity),
          },
        ]}
      />
      <StatisticTiles
        statistics={[
          { label: 'Min', value: formatValue('light', summary.minLux) },
          { label: 'Median', value: formatValue('light', summary.medianLux) },
          {
            label: 'Max',
            value: limitPrefix + formatValue('light', summary.maxLux),
          },
        ]}
      />
      {withheldReason && (
        <AppText variant="secondary" color="secondaryText">
          {WITHHELD_NOTES[withheldReason]}
        </AppText>
      )}
      <View accessible role="img" aria-label="Histogram of light levels">
        <Histogram
          bars={histogram.shares.map((share, index) => ({
            size: share,
            caption: formatShare(share),
            color: getValueClass(
              scale,
              histogram.breaks[index - 1] ?? summary.minLux
            ).color,
          }))}
        />
        <ScaleBreaks metric="light" breaks={histogram.breaks} />
      </View>
    </>
  );
}
