// Says where a measurement came from, on the headline card. A long name is cut
// off before the measurement's status is.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCarrierName } from '../../hooks/heatmap/useCarrierName';
import type { Measurement } from '../../models/reading';
import {
  describeSource,
  describeStatus,
} from '../../signals/measurementLabels';
import { SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';

interface MeasurementCaptionProps {
  measurement: Measurement | null;
  maxLineCount: number;
  /** Shown while `measurement` is null. */
  placeholder?: string;
}

export function MeasurementCaption({
  measurement,
  maxLineCount,
  placeholder = 'Waiting for a reading…',
}: MeasurementCaptionProps): ReactElement {
  const getCarrierName = useCarrierName();
  const status = measurement && describeStatus(measurement);
  return (
    <View accessible style={styles.caption}>
      <AppText
        variant="secondary"
        color="headlineText"
        numberOfLines={maxLineCount}
      >
        {measurement
          ? describeSource(measurement, getCarrierName)
          : placeholder}
      </AppText>
      {status !== null && (
        <AppText
          variant="secondary"
          color="headlineText"
          style={styles.status}
        >{`· ${status}`}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', gap: SPACING.xs },
  status: { flexShrink: 0, maxWidth: '70%' },
});
