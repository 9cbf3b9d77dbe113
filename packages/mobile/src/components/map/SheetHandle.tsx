// The grip of a map sheet. A tap expands or collapses it, without a drag.
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { TOUCH_TARGET_PT } from '../../theme/layout';

export const SHEET_HANDLE_HEIGHT_PT = 26;

interface SheetHandleProps {
  isExpanded: boolean;
  onPress(): void;
}

export function SheetHandle({
  isExpanded,
  onPress,
}: SheetHandleProps): ReactElement {
  const { colors } = useDesignTokens();
  return (
    <Pressable
      role="button"
      aria-label={isExpanded ? 'Hide details' : 'Show details'}
      onPress={onPress}
      style={styles.handle}
    >
      <View style={[styles.grip, { backgroundColor: colors.control }]} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // The touch target extends above the sheet's edge.
  handle: {
    height: TOUCH_TARGET_PT,
    marginTop: SHEET_HANDLE_HEIGHT_PT - TOUCH_TARGET_PT,
    paddingTop: TOUCH_TARGET_PT - SHEET_HANDLE_HEIGHT_PT,
    width: 160,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  grip: { width: 56, height: 4, borderRadius: 2 },
});
