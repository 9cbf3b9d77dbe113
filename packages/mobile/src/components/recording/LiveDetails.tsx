// The live transmitters, statistics, point measurements and radio details.
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { useIsShortWindow } from '../../hooks/common/useIsShortWindow';
import { useLiveEvaluation } from '../../hooks/evaluation/useLiveEvaluation';
import { usePointMeasurements } from '../../hooks/pointMeasurement/usePointMeasurements';
import { LiveResult } from '../evaluation/LiveResult';
import { RoomSection } from '../evaluation/RoomSection';
import { MetricGlossary } from '../signal/MetricGlossary';
import { SIGNAL_VIEWS } from '../signalViews';
import { LiveStatistics } from './LiveStatistics';
import type { LiveView } from './LiveView';

export function LiveDetails(view: LiveView): ReactElement {
  const { signalType, scale } = view;
  const { LiveList, LiveSourceSection } = SIGNAL_VIEWS[signalType];
  const { survey, evaluation } = useLiveEvaluation(view.survey);
  const simSlot = useStore(
    useServices().liveSurveyStore,
    state => state.simSlot
  );
  const { pointMeasurements } = usePointMeasurements(survey.id, simSlot);
  const isWindowShort = useIsShortWindow();
  return (
    <>
      {isWindowShort && <LiveResult survey={survey} isStandalone />}
      {LiveList && <LiveList {...view} />}
      <LiveStatistics {...view} />
      <RoomSection
        survey={survey}
        evaluation={evaluation}
        pointMeasurements={[...pointMeasurements].reverse()}
        scale={scale}
      />
      {LiveSourceSection && <LiveSourceSection {...view} />}
      <MetricGlossary signalType={signalType} />
    </>
  );
}
