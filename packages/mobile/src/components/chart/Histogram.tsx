// Vertical bars of equal width, each with its figure above it.
import { max } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { AppText } from '../common/AppText';

interface HistogramProps {
  bars: { size: number; caption: string; color: string }[];
}

const MAX_BAR_HEIGHT_PT = 56;

export function Histogram({ bars }: HistogramProps): ReactElement {
  const { colors } = useDesignTokens();
  const maxSize = max(bars, bar => bar.size) || 1;
  return (
    <View style={[styles.histogram, { borderColor: colors.control }]}>
      {bars.map(({ size, caption, color }, index) => (
        <View key={index} style={styles.column}>
          {size > 0 && (
            <>
              <AppText
                variant="caption"
                isCentered
                numberOfLines={1}
                allowFontScaling={false}
              >
                {caption}
              </AppText>
              <View
                style={[
                  styles.bar,
                  {
                    height: (size / maxSize) * MAX_BAR_HEIGHT_PT,
                    backgroundColor: color,
                  },
                ]}
              />
            </>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  histogram: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderBottomWidth: 1,
  },
  column: { flex: 1, gap: 2 },
  bar: {
    minHeight: 2,
    marginHorizontal: 1,
    borderTopLeftRadius: 4,
    borderTopRightRadius: 4,
  },
});
