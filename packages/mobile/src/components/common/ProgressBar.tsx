// A horizontal bar that is filled to a fraction.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '../../context/DesignTokensContext';

interface ProgressBarProps {
  /** 0 to 1. */
  fraction: number;
  color?: string;
}

export function ProgressBar({
  fraction,
  color,
}: ProgressBarProps): ReactElement {
  const { colors } = useDesignTokens();
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.border }]}>
      <View
        style={[
          styles.bar,
          { width: `${fraction * 100}%` },
          { backgroundColor: color ?? colors.primaryText },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: 3, overflow: 'hidden' },
});
