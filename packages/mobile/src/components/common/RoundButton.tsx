// A round icon button, either floating over the map or flat in a sheet.
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { FLOATING_SHADOW, TOUCH_TARGET_PT } from '../../theme/layout';
import { Icon } from './Icon';
import { TouchTarget } from './TouchTarget';

interface RoundButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  isFloating?: boolean;
  isHighlighted?: boolean;
}

export function RoundButton({
  icon,
  label,
  onPress,
  isFloating,
  isHighlighted,
}: RoundButtonProps): ReactElement {
  const { colors } = useDesignTokens();
  const restingColor = isFloating ? colors.card : colors.grouped;
  return (
    <TouchTarget
      aria-label={label}
      onPress={onPress}
      style={[
        styles.button,
        isFloating && styles.floating,
        { backgroundColor: isHighlighted ? colors.primary : restingColor },
      ]}
    >
      <Icon glyph={icon} color={isHighlighted ? 'onPrimary' : 'text'} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_PT,
    height: TOUCH_TARGET_PT,
    borderRadius: TOUCH_TARGET_PT / 2,
    alignItems: 'center',
  },
  floating: { boxShadow: FLOATING_SHADOW },
});
