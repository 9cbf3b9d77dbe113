// The large title of a tab's screen, with its actions.
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, TOUCH_TARGET_PT } from '../../theme/layout';
import { AppText } from './AppText';

interface TabScreenHeaderProps extends PropsWithChildren {
  title: string;
}

export function TabScreenHeader({
  title,
  children,
}: TabScreenHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { marginTop: insets.top + SPACING.m }]}>
      <AppText
        role="heading"
        variant="display"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
    minHeight: TOUCH_TARGET_PT,
    marginBottom: SPACING.xs,
    paddingHorizontal: SPACING.l,
  },
  title: { flex: 1 },
});
