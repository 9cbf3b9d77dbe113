// A labelled button. `primary` is for a screen's one main action.
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useDesignTokens } from '../../context/DesignTokensContext';
import type { ColorName } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TouchTarget } from './TouchTarget';

const VARIANTS = {
  primary: { fill: 'primary', text: 'onPrimary' },
  secondary: { fill: 'primaryTint', text: 'primaryText' },
  plain: { fill: 'transparent', text: 'primaryText' },
  destructive: { fill: 'transparent', text: 'errorText' },
} as const satisfies Record<string, { fill: ColorName; text: ColorName }>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isPending?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isPending,
  isDisabled,
  accessibilityLabel = label,
}: ButtonProps): ReactElement {
  const { colors } = useDesignTokens();
  const { fill, text } = VARIANTS[variant];
  return (
    <TouchTarget
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={onPress}
      style={[
        styles.button,
        fill !== 'transparent' && styles.filled,
        { backgroundColor: colors[fill] },
        isDisabled && styles.disabled,
      ]}
    >
      {isPending && <ActivityIndicator color={colors[text]} />}
      {icon && !isPending && <Icon glyph={icon} color={text} size={18} />}
      <AppText variant="body" color={text} isCentered>
        {label}
      </AppText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
    paddingHorizontal: SPACING.s,
  },
  filled: {
    minHeight: 50,
    paddingVertical: SPACING.s,
    paddingHorizontal: SPACING.l,
    borderRadius: RADII.l,
  },
  disabled: { opacity: 0.4 },
});
