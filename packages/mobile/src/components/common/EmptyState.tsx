// Fills the space of missing content, and says what to do next.
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/layout';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';
import type { LabelledAction } from './Notice';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: LabelledAction;
  /** Shown under the message. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} size={64} />
      <View style={styles.text}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText color="secondaryText" isCentered>
          {message}
        </AppText>
      </View>
      {children}
      {action && <Button {...action} variant="secondary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.l,
    padding: SPACING.xl,
  },
  text: { alignSelf: 'stretch', gap: SPACING.s },
});
