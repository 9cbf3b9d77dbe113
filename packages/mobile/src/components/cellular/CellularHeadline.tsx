// The live serving strength, with its carrier, network type and cell.
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useVisibleState } from '../../hooks/common/useVisibleState';
import { STRENGTH_LABELS } from '../../signals/cellular/cellularMetrics';
import { LiveValue } from '../recording/LiveValue';
import type { LiveView } from '../recording/LiveView';
import { MeasurementCaption } from '../recording/MeasurementCaption';
import { SimSwitch } from './SimSwitch';

export function CellularHeadline(view: LiveView): ReactElement {
  const { liveSurveyStore, surveyRecorder } = useServices();
  const { measurement, simSlot, simSamples } = useVisibleState(liveSurveyStore);
  const title =
    measurement?.type === 'cellular'
      ? STRENGTH_LABELS[measurement.cellDetail.networkType]
      : undefined;
  return (
    <>
      <LiveValue {...view} title={title} />
      <SimSwitch
        simSamples={simSamples}
        metric={view.metric}
        selectedSimSlot={simSlot}
        onSelect={slot => surveyRecorder.selectSim(slot)}
      />
      <MeasurementCaption measurement={measurement} maxLineCount={2} />
    </>
  );
}
