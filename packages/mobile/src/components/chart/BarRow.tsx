// A bar between its label and its figure.
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';

interface BarRowProps extends PropsWithChildren {
  label: string;
  value: string;
}

export function BarRow({ label, value, children }: BarRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <AppText variant="secondary" numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
      <View style={styles.bar}>{children}</View>
      <AppText variant="secondary" isNumeric style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.s },
  label: { flex: 4 },
  bar: { flex: 4 },
  value: { flex: 3, textAlign: 'right' },
});
