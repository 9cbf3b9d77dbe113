// The values between a scale's classes, under a row of equally wide columns.
import type { Metric } from '@wavetrail/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/common/useFormatter';
import { AppText } from '../common/AppText';

interface ScaleBreaksProps {
  metric: Metric;
  breaks: number[];
}

const TEXT_PROPS = {
  variant: 'caption',
  color: 'secondaryText',
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.3,
  adjustsFontSizeToFit: true,
} as const;

export function ScaleBreaks({
  metric,
  breaks,
}: ScaleBreaksProps): ReactElement {
  const { formatTick, getUnitSymbol } = useFormatter();
  return (
    <View style={styles.row}>
      <View style={styles.margin} />
      {breaks.map(value => (
        <AppText key={value} {...TEXT_PROPS} isCentered style={styles.value}>
          {formatTick(metric, value)}
        </AppText>
      ))}
      <AppText {...TEXT_PROPS} style={[styles.margin, styles.unit]}>
        {getUnitSymbol(metric)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  margin: { flex: 1 },
  value: { flex: 2 },
  unit: { textAlign: 'right' },
});
