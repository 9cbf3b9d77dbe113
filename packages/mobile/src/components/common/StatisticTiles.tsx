// A row of rounded tiles, each with one figure and its label.
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useDesignTokens } from '../../context/DesignTokensContext';
import type { Statistic } from '../../signals/statisticLabels';
import { RADII, SPACING } from '../../theme/layout';
import { AppText } from './AppText';

interface StatisticTilesProps {
  statistics: Statistic[];
}

/** Four tiles fit a 360 pt screen. With larger text they wrap. */
const MIN_TILE_WIDTH_PT = 72;

export function StatisticTiles({
  statistics,
}: StatisticTilesProps): ReactElement {
  const { colors } = useDesignTokens();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {statistics.map(({ label, value }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[
            styles.tile,
            { backgroundColor: colors.grouped },
            { flexBasis: MIN_TILE_WIDTH_PT * fontScale },
          ]}
        >
          <AppText
            variant="title"
            isNumeric
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {value}
          </AppText>
          <AppText variant="caption" color="secondaryText" isCentered>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.s },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.m,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.l,
  },
});
