// Says what to do next in a live indoor survey, or why nothing can be measured.
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useVisibleState } from '../../hooks/common/useVisibleState';
import type { PlanMeasuring } from '../../hooks/floorPlan/usePlanMeasuring';
import type { Survey } from '../../models/survey';
import { getDefinitionOfSurvey } from '../../signals/signalDefinitions';
import { Notice } from '../common/Notice';
import { BlockReasonNotice } from '../recording/BlockReasonNotice';

interface LivePlanNoticeProps {
  survey: Survey;
  measuring: PlanMeasuring;
}

export function LivePlanNotice({
  survey,
  measuring: { pendingPosition, plannedCount, remainingPoints, skipNextPoint },
}: LivePlanNoticeProps): ReactElement {
  const { liveSurveyStore, surveyRecorder } = useServices();
  const { blockReason, nextScanDelaySec, isScanThrottled } =
    useVisibleState(liveSurveyStore);
  const { pointMeasurementMessage, targets } = getDefinitionOfSurvey(survey);
  if (blockReason) {
    return <BlockReasonNotice blockReason={blockReason} />;
  }
  if (pendingPosition) {
    return (
      <Notice
        tone="info"
        message={
          isScanThrottled
            ? `Stay here for ${nextScanDelaySec} s, until the next scan.`
            : pointMeasurementMessage
        }
        action={{
          label: 'Cancel',
          onPress: () => surveyRecorder.cancelPointMeasurement(),
        }}
        isCompact
      />
    );
  }
  if (remainingPoints.length > 0) {
    return (
      <Notice
        tone="info"
        message={
          targets.kind === 'lighting'
            ? 'Lay the phone level at the crosshair.'
            : 'Go to the crosshair, then measure.'
        }
        action={{ label: 'Skip', onPress: skipNextPoint }}
        isCompact
      />
    );
  }
  return plannedCount > 0 ? (
    <Notice
      tone="success"
      message="Every point is measured."
      action={{
        label: 'Continue',
        onPress: () => surveyRecorder.setPlannedPoints([]),
      }}
      isCompact
    />
  ) : (
    <Notice tone="info" message="Tap where you stand to measure." isCompact />
  );
}
