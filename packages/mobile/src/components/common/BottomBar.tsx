// Holds a screen's actions at the bottom, clear of the home bar.
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { SPACING } from '../../theme/layout';

interface BottomBarProps extends PropsWithChildren {
  isAboveTabBar?: boolean;
}

export function BottomBar({
  children,
  isAboveTabBar,
}: BottomBarProps): ReactElement {
  const { colors } = useDesignTokens();
  const insets = useSafeAreaInsets();
  const paddingBottom = SPACING.s + (isAboveTabBar ? 0 : insets.bottom);
  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.background, borderColor: colors.border },
        { paddingBottom },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: SPACING.s,
    paddingTop: SPACING.s,
    paddingHorizontal: SPACING.l,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
