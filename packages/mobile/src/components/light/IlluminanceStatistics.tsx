// Mean, median, extremes, uniformity and a histogram of a route or a room.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatShare } from '../../helpers/formatNumber';
import { useFormatter } from '../../hooks/common/useFormatter';
import type { IlluminanceSummary } from '../../models/evaluation';
import {
  listIlluminanceStatistics,
  WITHHELD_NOTES,
} from '../../signals/light/illuminanceLabels';
import { getValueClass, type ValueScale } from '../../signals/valueClasses';
import { Histogram } from '../chart/Histogram';
import { ScaleBreaks } from '../chart/ScaleBreaks';
import { AppText } from '../common/AppText';
import { StatisticTiles } from '../common/StatisticTiles';

interface IlluminanceStatisticsProps {
  summary: IlluminanceSummary;
  scale: ValueScale;
}

export function IlluminanceStatistics({
  summary,
  scale,
}: IlluminanceStatisticsProps): ReactElement {
  const formatter = useFormatter();
  const { withheldReason, histogram } = summary;
  const [mainRow, extremesRow] = listIlluminanceStatistics(summary, formatter);
  return (
    <>
      <StatisticTiles statistics={mainRow} />
      <StatisticTiles statistics={extremesRow} />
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
