// Places round buttons at the right edge of a map, just above its sheet.
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/layout';

interface MapButtonsProps extends PropsWithChildren {
  bottomInsetPt: number;
}

export function MapButtons({
  bottomInsetPt,
  children,
}: MapButtonsProps): ReactElement {
  return (
    <View style={[styles.buttons, { bottom: bottomInsetPt + SPACING.m }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    right: SPACING.l,
    flexDirection: 'row',
    gap: SPACING.m,
  },
});
