// A row of chips that scrolls sideways to the edges of the screen.
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
// React Native's own ScrollView loses its gesture to a bottom sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';

import { SPACING } from '../../theme/layout';

export function ChipRow({ children }: PropsWithChildren): ReactElement {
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
  content: { gap: SPACING.s, paddingHorizontal: SPACING.l },
});
