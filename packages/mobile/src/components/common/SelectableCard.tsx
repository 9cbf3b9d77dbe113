// An outlined option. Selection shows as a border and a check mark.
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { RADII, SPACING } from '../../theme/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { TouchTarget } from './TouchTarget';

interface SelectableCardProps {
  title: string;
  description?: string;
  icon?: LucideIcon;
  isSelected: boolean;
  isDisabled?: boolean;
  /** A control beside the option, which stays usable while it is disabled. */
  accessory?: ReactNode;
  onPress(): void;
}

export function SelectableCard({
  title,
  description,
  icon,
  isSelected,
  isDisabled,
  accessory,
  onPress,
}: SelectableCardProps): ReactElement {
  const { colors } = useDesignTokens();
  const borderColor = isSelected ? colors.primaryText : colors.border;
  return (
    <View style={[styles.card, { borderColor }]}>
      <TouchTarget
        role="radio"
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={onPress}
        style={styles.target}
      >
        {icon && <IconTile icon={icon} isMuted={isDisabled} />}
        <View style={styles.text}>
          <AppText variant="body" color={isDisabled ? 'secondaryText' : 'text'}>
            {title}
          </AppText>
          {description !== undefined && (
            <AppText variant="secondary" color="secondaryText">
              {description}
            </AppText>
          )}
        </View>
        {isSelected && <Icon glyph={CircleCheck} color="primaryText" />}
      </TouchTarget>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderWidth: 1.5,
    borderRadius: RADII.m,
  },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.m,
    paddingVertical: SPACING.m,
    paddingHorizontal: SPACING.s,
  },
  text: { flex: 1, gap: 2 },
});
