// Explains the cut corner, if a heat cell in view has one.
import type { HeatResult } from '@wavetrail/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HeatClassifier } from '../../services/heatmap/heatClassifier';
import { NO_VALUE_CLASS } from '../../signals/valueClasses';
import { SPACING } from '../../theme/layout';
import { ClassSwatch } from '../chart/ClassSwatch';
import { AppText } from '../common/AppText';

interface PartialOutageKeyProps {
  heatResult: HeatResult | null;
  classifier: HeatClassifier;
}

export function PartialOutageKey({
  heatResult,
  classifier,
}: PartialOutageKeyProps): ReactElement | null {
  if (!heatResult?.heatCells.some(classifier.hasPartialOutage)) {
    return null;
  }
  return (
    <View accessible style={styles.key}>
      <ClassSwatch valueClass={{ ...NO_VALUE_CLASS, shape: 'notchedSquare' }} />
      <AppText variant="secondary" color="secondaryText">
        Cut corner: some carriers lack service or LTE
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  key: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
