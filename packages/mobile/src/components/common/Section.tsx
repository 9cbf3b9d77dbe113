// A titled part of a screen or sheet, with an optional note under it.
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/layout';
import { AppText } from './AppText';

interface SectionProps extends PropsWithChildren {
  title: string;
  note?: string;
}

export function Section({ title, note, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="section" color="secondaryText">
        {title}
      </AppText>
      {children}
      {note !== undefined && (
        <AppText variant="secondary" color="secondaryText">
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.s, marginTop: SPACING.m },
});
