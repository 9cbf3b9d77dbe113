// Says where the latest measurement came from, on the headline card.
import type { ReactElement } from 'react';

import { useCarrierName } from '../../hooks/heatmap/useCarrierName';
import type { Measurement } from '../../models/reading';
import { describeMeasurement } from '../../signals/measurementLabels';
import { AppText } from '../common/AppText';

interface MeasurementCaptionProps {
  measurement: Measurement | null;
  maxLineCount: number;
}

export function MeasurementCaption({
  measurement,
  maxLineCount,
}: MeasurementCaptionProps): ReactElement {
  const getCarrierName = useCarrierName();
  return (
    <AppText
      variant="secondary"
      color="headlineText"
      numberOfLines={maxLineCount}
    >
      {measurement
        ? describeMeasurement(measurement, getCarrierName)
        : 'Waiting for a reading…'}
    </AppText>
  );
}
