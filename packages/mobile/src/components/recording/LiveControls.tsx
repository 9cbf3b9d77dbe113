// The actions on the survey in progress.
import { StackActions, useNavigation } from '@react-navigation/native';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Save from 'lucide-react-native/icons/save';
import Square from 'lucide-react-native/icons/square';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import type { ToolbarAction } from '../../hooks/common/ToolbarAction';
import { useAction, useConfirmedAction } from '../../hooks/common/useAction';
import { useFormatter } from '../../hooks/common/useFormatter';
import { formatPointValue } from '../../signals/pointMeasurementLabels';
import { getDefinitionOfSurvey } from '../../signals/signalDefinitions';
import { BottomBar } from '../common/BottomBar';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { DoubleTapGuard } from '../common/DoubleTapGuard';
import { Notice } from '../common/Notice';
import { Toolbar } from '../common/Toolbar';
import { DISCARD_SURVEY_CONFIRMATION } from './discardConfirmation';

interface LiveControlsProps {
  /** Leaves only Stop & Save while recording, to give the map more room. */
  isCompact?: boolean;
  /** Indoors, these replace Pause and Mark spot. */
  planActions?: ToolbarAction[];
  /** Stands beside Stop & Save, as the main action. */
  mainButton?: ReactElement | false;
}

export function LiveControls({
  isCompact,
  planActions,
  mainButton,
}: LiveControlsProps): ReactElement {
  const { surveyRecorder, liveSurveyStore } = useServices();
  const navigation = useNavigation();
  const showToast = useToast();
  const formatter = useFormatter();
  const status = useStore(liveSurveyStore, state => state.status);
  const isPaused = status === 'paused';
  const isMeasuringPoint = useStore(
    liveSurveyStore,
    state => state.isMeasuringPoint
  );
  // Stop & Save appears where Start was, so a double tap on Start would hit it.
  const hasJustStarted = useStore(
    liveSurveyStore,
    state => state.status === 'recording' && state.elapsedSec < 1
  );
  const survey = useStore(liveSurveyStore, state => state.survey);

  const [pauseTapCount, setPauseTapCount] = useState(0);
  const pauseToggle = useAction(() => {
    setPauseTapCount(count => count + 1);
    return isPaused
      ? surveyRecorder.resumeSurvey()
      : surveyRecorder.pauseSurvey();
  });

  const pointMeasuring = useAction(async () => {
    const pointMeasurement = await surveyRecorder.measurePoint();
    if (pointMeasurement) {
      const { label, measurement } = pointMeasurement;
      const { followedSource } = liveSurveyStore.getState();
      showToast({
        tone: 'success',
        text: `${label} saved: ${formatPointValue(measurement, followedSource, formatter)}`,
      });
    }
  });

  const snapshot = useAction(async () => {
    await surveyRecorder.saveSnapshot();
    showToast({ tone: 'success', text: 'Snapshot saved to Archive.' });
  });

  const stop = useAction(async () => {
    const surveyId = await surveyRecorder.stopAndSaveSurvey();
    if (!surveyId) {
      showToast({
        tone: 'error',
        text: 'The survey had no readings or spots, so there was nothing to save.',
      });
    } else if (navigation.isFocused()) {
      navigation.dispatch(
        StackActions.replace('SurveyDetail', { surveyId, isJustSaved: true })
      );
    }
  });

  const discard = useConfirmedAction(DISCARD_SURVEY_CONFIRMATION, () =>
    surveyRecorder.discardSurvey()
  );

  // Closes the screen when the survey ends without opening Survey Detail.
  const hasSurveyEnded = status === 'idle' && !stop.isPending;
  useEffect(() => {
    if (hasSurveyEnded && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [hasSurveyEnded, navigation]);

  const routeActions: ToolbarAction[] = [
    {
      label: isPaused ? 'Resume' : 'Pause',
      icon: isPaused ? Play : Pause,
      onPress: pauseToggle.run,
    },
    { label: 'Mark spot', icon: MapPinPlus, onPress: pointMeasuring.run },
  ];
  const stopButton = (
    <Button
      label="Stop & Save"
      icon={Square}
      variant={mainButton ? 'secondary' : 'primary'}
      isDisabled={hasJustStarted}
      isPending={stop.isPending}
      onPress={stop.run}
    />
  );

  return (
    <BottomBar>
      {(!isCompact || isPaused || isMeasuringPoint) && (
        <DoubleTapGuard tapCount={pauseTapCount}>
          {survey && isMeasuringPoint && !planActions ? (
            <Notice
              tone="info"
              message={getDefinitionOfSurvey(survey).pointMeasurementMessage}
              action={{
                label: 'Cancel',
                onPress: () => surveyRecorder.cancelPointMeasurement(),
              }}
            />
          ) : (
            <Toolbar
              actions={[
                ...(planActions ?? routeActions),
                {
                  label: 'Save snapshot',
                  icon: Save,
                  isPending: snapshot.isPending,
                  onPress: snapshot.run,
                },
                {
                  label: 'Discard',
                  icon: Trash,
                  isDestructive: true,
                  onPress: discard.run,
                },
              ]}
            />
          )}
        </DoubleTapGuard>
      )}
      {mainButton ? (
        <ButtonRow>
          {stopButton}
          {mainButton}
        </ButtonRow>
      ) : (
        stopButton
      )}
    </BottomBar>
  );
}
