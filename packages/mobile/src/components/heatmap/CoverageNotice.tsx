// The one most important thing to say about the map, if there is any.
import type { SignalType } from '@wavetrail/shared';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import type { CoverageCamera } from '../../hooks/heatmap/useCoverageCamera';
import { useFormerFleetName } from '../../hooks/heatmap/useFormerFleetName';
import type { HeatSelection } from '../../hooks/heatmap/useHeatSelection';
import { SIGNAL_DEFINITIONS } from '../../signals/signalDefinitions';
import type { FetchFailure, Heatmap } from '../../stores/heatmapStore';
import { AccountDeletedNotice } from '../account/AccountDeletedNotice';
import { SessionExpiredNotice } from '../account/SessionExpiredNotice';
import { Notice } from '../common/Notice';
import { BlockReasonNotice } from '../recording/BlockReasonNotice';

export interface CoverageNoticeProps {
  selection: HeatSelection;
  camera: CoverageCamera;
  heatmap: Heatmap | null;
  errorMessage: string | null;
}

const FETCH_FAILURE_CAUSES: Record<FetchFailure, string> = {
  offline: 'You’re offline.',
  serverError: 'The server has a problem.',
};

export function describeFetchFailure(
  fetchFailure: FetchFailure,
  cachedCellCount: number
): string {
  const consequence =
    cachedCellCount > 0
      ? 'This is what was loaded earlier.'
      : 'This view couldn’t be loaded.';
  return `${FETCH_FAILURE_CAUSES[fetchFailure]} ${consequence}`;
}

function getEmptyMessage(
  signalType: SignalType,
  canRecordCellular: boolean
): string {
  if (!canRecordCellular) {
    return 'No readings yet — this phone can survey Bluetooth and sound, and show any survey that you import.';
  }
  return SIGNAL_DEFINITIONS[signalType].hasBackgroundLogging
    ? 'No readings yet — start a survey or enable background logging.'
    : 'No readings yet — start a survey.';
}

export function CoverageNotice({
  selection: { layer, filter, signalType, latestReading, updateSelection },
  camera,
  heatmap,
  errorMessage,
}: CoverageNoticeProps): ReactElement | null {
  const { platform, heatmapService, accountStore, liveSurveyStore } =
    useServices();
  const surveyBlockReason = useStore(
    liveSurveyStore,
    state => state.blockReason
  );
  const accountStatus = useStore(accountStore, state => state.status);
  const formerFleetName = useFormerFleetName();
  const retryAction = {
    label: 'Try again',
    onPress: () => heatmapService.refreshHeatmap(),
  };

  if (surveyBlockReason) {
    return <BlockReasonNotice blockReason={surveyBlockReason} />;
  }
  if (accountStatus === 'deleted') {
    return <AccountDeletedNotice />;
  }
  if (formerFleetName !== null) {
    return (
      <Notice
        tone="info"
        message={`You are no longer in “${formerFleetName}”. This is your personal map.`}
        onDismiss={() => updateSelection({ layer: 'personal' })}
      />
    );
  }
  if (layer !== 'personal' && accountStatus === 'sessionExpired') {
    return <SessionExpiredNotice />;
  }
  if (errorMessage !== null) {
    return <Notice tone="error" message={errorMessage} action={retryAction} />;
  }
  if (layer === 'personal' && latestReading === null) {
    return (
      <Notice
        tone="info"
        message={getEmptyMessage(signalType, platform.cellSource !== null)}
      />
    );
  }
  if (!heatmap) {
    // Only a remote layer or a period can take long enough to notice.
    return layer === 'personal' && filter.startTimeMs === null ? null : (
      <Notice tone="info" message="Loading the map…" />
    );
  }
  if (heatmap.fetchFailure) {
    return (
      <Notice
        tone="warning"
        message={describeFetchFailure(
          heatmap.fetchFailure,
          heatmap.heatCells.length
        )}
        action={retryAction}
      />
    );
  }
  if (heatmap.heatCells.length === 0) {
    return (
      <Notice
        tone="info"
        message="No readings in this view."
        action={{ label: 'Show all', onPress: camera.showAllHeatCells }}
      />
    );
  }
  return null;
}
