// Derives the foreground service and its notification from what is recording.
import {
  describeBlockReason,
  STALLED_INTERVAL_COUNT,
  type BlockReason,
} from '../../../models/blockReasons';
import type { ForegroundServiceState } from '../../../platform/ForegroundService';
import { getDefinitionOfSurvey } from '../../../signals/signalDefinitions';
import type { BackgroundLoggingState } from '../../../stores/backgroundLoggingStore';
import type { LiveSurveyState } from '../../../stores/liveSurveyStore';

type NotificationContent = Pick<
  ForegroundServiceState,
  'notificationTitle' | 'notificationText'
>;

function createContent(
  title: string,
  text: string,
  blockReason: BlockReason | null
): NotificationContent {
  return {
    notificationTitle: title,
    notificationText: blockReason ? describeBlockReason(blockReason) : text,
  };
}

function describeSurvey(
  { status, blockReason, unsavedSampleCount, readingCount }: LiveSurveyState,
  surveyName: string
): NotificationContent {
  if (status === 'paused') {
    return createContent('Survey paused', surveyName, blockReason);
  }
  // Waiting for the first fix is routine, but a later wait is a loss of GPS.
  const isGpsLost =
    blockReason === 'locationOff' ||
    (blockReason === 'waitingForFix' && readingCount > 0);
  return isGpsLost || unsavedSampleCount >= STALLED_INTERVAL_COUNT
    ? createContent('Survey isn’t saving readings', surveyName, blockReason)
    : createContent('Recording a survey', surveyName, null);
}

function describeLogging({
  status,
  blockReason,
}: BackgroundLoggingState): NotificationContent {
  return createContent(
    status === 'paused'
      ? 'Background logging paused'
      : 'Background logging is on',
    status === 'stationary'
      ? 'Saving battery until you move.'
      : 'Mapping cellular signal as you travel.',
    blockReason
  );
}

/** Returns null if nothing needs the service. */
export function deriveServiceState(
  liveSurvey: LiveSurveyState,
  logging: BackgroundLoggingState
): ForegroundServiceState | null {
  const { survey } = liveSurvey;
  const isSurveyRecording = liveSurvey.status === 'recording';
  const isBackgroundLoggingEnabled = logging.status !== 'off';
  if (!survey && !isBackgroundLoggingEnabled) {
    return null;
  }
  return {
    ...(survey
      ? describeSurvey(liveSurvey, survey.name)
      : describeLogging(logging)),
    isSurveyRecording,
    isMicrophoneInUse:
      isSurveyRecording &&
      survey !== null &&
      getDefinitionOfSurvey(survey).usesMicrophone,
    isBackgroundLoggingEnabled,
  };
}
