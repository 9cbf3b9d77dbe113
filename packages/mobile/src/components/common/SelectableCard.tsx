// An outlined option. Selection shows as a border and a check mark.
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { useIsLargeText } from '../../hooks/common/useIsLargeText';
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
  /** Stays usable while the option is disabled. */
  button?: ReactNode;
  onPress(): void;
}

export function SelectableCard({
  title,
  description,
  icon,
  isSelected,
  isDisabled,
  button,
  onPress,
}: SelectableCardProps): ReactElement {
  const { colors } = useDesignTokens();
  const isStacked = useIsLargeText();
  const borderColor = isSelected ? colors.primaryText : colors.border;
  return (
    <View
      style={[styles.card, !isStacked && styles.inlineCard, { borderColor }]}
    >
      <TouchTarget
        role="radio"
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={onPress}
        style={[styles.target, !isStacked && styles.inlineTarget]}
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
      {button}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: SPACING.xs,
    borderWidth: 1.5,
    borderRadius: RADII.m,
  },
  inlineCard: { flexDirection: 'row', alignItems: 'center' },
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.m,
    paddingVertical: SPACING.m,
    paddingHorizontal: SPACING.s,
  },
  inlineTarget: { flex: 1 },
  text: { flex: 1, gap: 2 },
});
