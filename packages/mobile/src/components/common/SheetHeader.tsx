// The title of a sheet, with its Close button.
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, TOUCH_TARGET_PT } from '../../theme/layout';
import { AppText } from './AppText';
import { RoundButton } from './RoundButton';

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  onClose?(): void;
}

export function SheetHeader({
  title,
  subtitle,
  onClose,
}: SheetHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="secondary" color="secondaryText">
            {subtitle}
          </AppText>
        )}
      </View>
      {onClose && <RoundButton icon={X} label="Close" onPress={onClose} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.m,
    minHeight: TOUCH_TARGET_PT,
  },
  text: { flex: 1, gap: 2 },
});
