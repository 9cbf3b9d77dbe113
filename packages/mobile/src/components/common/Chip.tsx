// A filter chip. It is tinted while its filter is in effect.
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { FLOATING_SHADOW, RADII, SPACING } from '../../theme/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TouchTarget } from './TouchTarget';

interface ChipProps {
  label: string;
  icon: LucideIcon;
  onPress(): void;
  isActive?: boolean;
  isFloating?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  icon,
  onPress,
  isActive,
  isFloating,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const { colors } = useDesignTokens();
  const color = isActive ? 'primaryText' : 'text';
  const backgroundColor = isActive ? colors.primaryTint : colors.grouped;
  return (
    <TouchTarget aria-label={accessibilityLabel} onPress={onPress}>
      <View
        style={[
          styles.chip,
          isFloating && styles.floating,
          { backgroundColor },
        ]}
      >
        <AppText variant="secondary" color={color} numberOfLines={1}>
          {label}
        </AppText>
        <Icon glyph={icon} color={color} size={14} />
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: 260,
    paddingVertical: SPACING.s,
    paddingLeft: SPACING.m,
    paddingRight: SPACING.s,
    borderRadius: RADII.xl,
  },
  floating: { boxShadow: FLOATING_SHADOW },
});
