// A row of chips that scrolls sideways to the edges of the screen.
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
// React Native's own ScrollView loses its gesture to a bottom sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';

import { SPACING } from '../../theme/layout';

interface ChipRowProps extends PropsWithChildren {
  /** Shows every chip at once, on several lines, instead of scrolling. */
  isWrapped?: boolean;
}

export function ChipRow({ isWrapped, children }: ChipRowProps): ReactElement {
  if (isWrapped) {
    return <View style={styles.wrapped}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -SPACING.l },
  wrapped: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.s,
    rowGap: SPACING.xs,
  },
  content: { gap: SPACING.s, paddingHorizontal: SPACING.l },
});
