// The letter that identifies a compared survey, on its colour.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SeriesLabel } from '../../signals/comparison/seriesLabels';
import { COLORS } from '../../theme/colors';
import { AppText } from '../common/AppText';

const SIZE_PT = 22;

interface SeriesBadgeProps {
  label: SeriesLabel;
}

export function SeriesBadge({ label }: SeriesBadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: label.color }]}>
      <AppText variant="caption" allowFontScaling={false} style={styles.letter}>
        {label.letter}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: SIZE_PT,
    height: SIZE_PT,
    borderRadius: SIZE_PT / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  letter: { color: COLORS.light.text, fontWeight: '700' },
});
