// One row of a list: an icon or mark, a title with a subtitle, and a value.
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/common/useIsLargeText';
import { SPACING } from '../../theme/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TouchTarget } from './TouchTarget';

interface ListRowProps {
  title: string;
  /** Shown at the right of the title. */
  titleBadge?: ReactNode;
  subtitle?: string;
  value?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A control of its own, outside the row's touch target. */
  accessory?: ReactNode;
  /** Like `accessory`, for a control with a text label. */
  button?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  /** Tells a screen reader whether the details that the row toggles are shown. */
  isExpanded?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  titleBadge,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  accessory,
  button,
  hasChevron,
  isDestructive,
  isExpanded,
  onPress,
}: ListRowProps): ReactElement {
  const isStacked = useIsLargeText();
  const valueText = value !== undefined && (
    <AppText color="secondaryText" isNumeric style={!isStacked && styles.value}>
      {value}
    </AppText>
  );
  const content = (
    <>
      {icon && (
        <Icon
          glyph={icon}
          color={isDestructive ? 'errorText' : 'primaryText'}
        />
      )}
      {leading}
      <View style={styles.text}>
        <View style={styles.row}>
          <AppText
            variant="list"
            color={isDestructive ? 'errorText' : 'text'}
            numberOfLines={3}
          >
            {title}
          </AppText>
          {titleBadge}
        </View>
        {subtitle !== undefined && (
          <AppText variant="secondary" color="secondaryText">
            {subtitle}
          </AppText>
        )}
        {isStacked && valueText}
      </View>
      {!isStacked && valueText}
      {trailing}
      {hasChevron && <Icon glyph={ChevronRight} color="control" size={18} />}
    </>
  );
  return (
    <View>
      <View style={styles.row}>
        {onPress ? (
          <TouchTarget
            aria-expanded={isExpanded}
            onPress={onPress}
            style={styles.content}
          >
            {content}
          </TouchTarget>
        ) : (
          <View accessible style={styles.content}>
            {content}
          </View>
        )}
        {accessory}
        {!isStacked && button}
      </View>
      {isStacked && button}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.s },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.m,
    minHeight: 50,
    paddingVertical: SPACING.s,
  },
  text: { flex: 1, gap: 2 },
  value: { maxWidth: '50%', textAlign: 'right' },
});
