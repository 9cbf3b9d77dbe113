// Floats controls, and a notice under them, at the top of a full-bleed map.
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_SHADOW, RADII, SPACING } from '../../theme/layout';

interface MapTopBarProps extends PropsWithChildren {
  notice: ReactNode;
}

export function MapTopBar({ notice, children }: MapTopBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { top: insets.top + SPACING.s }]}>
      {children}
      <View style={styles.notice}>{notice}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: SPACING.l,
    right: SPACING.l,
    gap: SPACING.s,
    pointerEvents: 'box-none',
  },
  notice: { borderRadius: RADII.m, boxShadow: FLOATING_SHADOW },
});
