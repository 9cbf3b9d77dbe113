// The live serving strength, with its carrier, network type and cell.
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useVisibleState } from '../../hooks/common/useVisibleState';
import { STRENGTH_LABELS } from '../../signals/cellular/cellularMetrics';
import { LiveValue } from '../recording/LiveValue';
import type { LiveView } from '../recording/LiveView';
import { MeasurementCaption } from '../recording/MeasurementCaption';

export function CellularHeadline(view: LiveView): ReactElement {
  const { measurement } = useVisibleState(useServices().liveSurveyStore);
  const title =
    measurement?.type === 'cellular'
      ? STRENGTH_LABELS[measurement.cellDetail.networkType]
      : undefined;
  return (
    <>
      <LiveValue {...view} title={title} showsOtherSim />
      <MeasurementCaption measurement={measurement} maxLineCount={2} />
    </>
  );
}
