// A wrapping row of class swatches with their names.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatShare } from '../../helpers/formatNumber';
import type { ValueClass } from '../../signals/valueClasses';
import { SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { ClassSwatch } from './ClassSwatch';

interface ClassKeyProps {
  entries: { valueClass: ValueClass; share?: number }[];
  variant?: 'caption' | 'secondary';
}

export function ClassKey({
  entries,
  variant = 'secondary',
}: ClassKeyProps): ReactElement {
  return (
    <View style={styles.key}>
      {entries.map(({ valueClass, share }) => (
        <View key={valueClass.label} accessible style={styles.entry}>
          <ClassSwatch valueClass={valueClass} />
          <AppText variant={variant} color="secondaryText">
            {valueClass.label}
          </AppText>
          {share !== undefined && (
            <AppText variant={variant} isNumeric>
              {formatShare(share)}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  key: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.m,
    rowGap: SPACING.xs,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
