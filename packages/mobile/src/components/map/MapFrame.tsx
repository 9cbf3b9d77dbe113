// A rounded frame for a map inside a scrolling screen.
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADII } from '../../theme/layout';

export function MapFrame({ children }: PropsWithChildren): ReactElement {
  const height = 0.32 * useWindowDimensions().height;
  return <View style={[styles.frame, { height }]}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADII.xl, overflow: 'hidden' },
});
