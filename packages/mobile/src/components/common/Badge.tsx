// A short status word on a tinted pill.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { RADII, SPACING } from '../../theme/layout';
import { AppText } from './AppText';

const TONES = {
  neutral: { fill: 'grouped', text: 'secondaryText' },
  success: { fill: 'successTint', text: 'successText' },
  warning: { fill: 'warningTint', text: 'warningText' },
  error: { fill: 'errorTint', text: 'errorText' },
} as const;

interface BadgeProps {
  label: string;
  tone: keyof typeof TONES;
}

export function Badge({ label, tone }: BadgeProps): ReactElement {
  const { colors } = useDesignTokens();
  return (
    <View style={[styles.badge, { backgroundColor: colors[TONES[tone].fill] }]}>
      <AppText variant="caption" color={TONES[tone].text}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingVertical: 3,
    paddingHorizontal: SPACING.s,
    borderRadius: RADII.s,
  },
});
