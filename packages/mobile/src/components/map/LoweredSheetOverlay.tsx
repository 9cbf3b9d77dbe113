// Covers the top of a map sheet while it is lowered, and fades as it rises.
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { SPACING } from '../../theme/layout';

interface LoweredSheetOverlayProps extends PropsWithChildren {
  /** The sheet's position: −1 before its layout, 0 lowered, 1 at rest. */
  animatedIndex: SharedValue<number>;
  heightPt: number;
  isLowered: boolean;
}

export function LoweredSheetOverlay({
  animatedIndex,
  heightPt,
  isLowered,
  children,
}: LoweredSheetOverlayProps): ReactElement {
  const { colors } = useDesignTokens();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0, 0.3], [0, 1, 0], 'clamp'),
  }));
  return (
    <Animated.View
      aria-hidden={!isLowered}
      style={[
        styles.overlay,
        !isLowered && styles.inactive,
        { height: heightPt, backgroundColor: colors.background },
        fadeStyle,
      ]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    left: SPACING.s,
    right: SPACING.s,
    paddingHorizontal: SPACING.s,
  },
  inactive: { pointerEvents: 'none' },
});
