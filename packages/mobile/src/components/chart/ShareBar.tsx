// A stacked bar of class shares, with each share written under it.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '../../context/DesignTokensContext';
import type { ClassShare } from '../../signals/classShares';
import { RADII, SPACING } from '../../theme/layout';
import { ClassKey } from './ClassKey';
import { getSwatchColor } from './ClassSwatch';

interface ShareBarProps {
  shares: ClassShare[];
}

export function ShareBar({ shares }: ShareBarProps): ReactElement {
  const { colors } = useDesignTokens();
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.bar}>
        {shares.map(({ valueClass, share }) => (
          <View
            key={valueClass.label}
            style={[
              styles.segment,
              { flexGrow: share * 100 },
              { backgroundColor: getSwatchColor(valueClass, colors.text) },
            ]}
          />
        ))}
      </View>
      <ClassKey entries={shares} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.s },
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: 14,
    borderRadius: RADII.s,
    overflow: 'hidden',
  },
  segment: { minWidth: 2 },
});
