// A rounded frame for a map inside a scrolling screen.
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '../../theme/layout';

export function MapFrame({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.frame}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1.3, borderRadius: RADII.xl, overflow: 'hidden' },
});
