// The dark gradient card that holds a screen's headline figure.
import { useId, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { RADII, SPACING } from '../../theme/layout';

interface HeadlineCardProps extends PropsWithChildren {
  /** For a card that shares a resting sheet with a result. */
  isCompact?: boolean;
}

export function HeadlineCard({
  isCompact,
  children,
}: HeadlineCardProps): ReactElement {
  const { colors } = useDesignTokens();
  const gradientId = useId();
  return (
    <View
      style={[
        styles.card,
        isCompact && styles.compact,
        { borderColor: colors.headlineBorder },
      ]}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 1 1"
          preserveAspectRatio="none"
        >
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={colors.headlineStart} />
              <Stop offset="1" stopColor={colors.headlineEnd} />
            </LinearGradient>
          </Defs>
          <Rect width="1" height="1" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.s,
    padding: SPACING.l,
    borderRadius: RADII.xl,
    borderWidth: StyleSheet.hairlineWidth,
    overflow: 'hidden',
  },
  compact: { gap: SPACING.xs, paddingVertical: SPACING.m },
});
