// Live Survey indoors: the plan, the live value and the controls.
import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Grip from 'lucide-react-native/icons/grip';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import type { ToolbarAction } from '../../hooks/common/ToolbarAction';
import { useAction } from '../../hooks/common/useAction';
import { useVisibleState } from '../../hooks/common/useVisibleState';
import { useLiveEvaluation } from '../../hooks/evaluation/useLiveEvaluation';
import { usePlanEditor } from '../../hooks/floorPlan/usePlanEditor';
import { usePlanMeasuring } from '../../hooks/floorPlan/usePlanMeasuring';
import { usePointMeasurements } from '../../hooks/pointMeasurement/usePointMeasurements';
import type { Room } from '../../models/floorPlan';
import type { FollowedSource } from '../../models/followedSource';
import {
  getPrimaryMetricOfSurvey,
  getRecordedSignalType,
  isIndoorSurvey,
  type IndoorSurvey,
} from '../../models/survey';
import { getIndoorScale } from '../../signals/indoorScale';
import { isIlluminance } from '../../signals/unitFormatter';
import { findLastChange } from '../../stores/planHistoryStore';
import { FLOATING_SHADOW, RADII, SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { HeadlineCard } from '../common/HeadlineCard';
import { COMPACT_NOTICE_MAX_FONT_SCALE } from '../common/Notice';
import { RoundButton } from '../common/RoundButton';
import { LiveResult } from '../evaluation/LiveResult';
import { MapTopBar } from '../map/MapTopBar';
import { LiveControls } from '../recording/LiveControls';
import { LIVE_HEADER_HEIGHT_PT } from '../recording/LiveHeader';
import { LiveValue } from '../recording/LiveValue';
import { LoweredLiveValue } from '../recording/LoweredLiveValue';
import { MetricGlossary } from '../signal/MetricGlossary';
import { SIGNAL_VIEWS } from '../signalViews';
import { GridMenu } from './GridMenu';
import { LivePlanNotice } from './LivePlanNotice';
import { NextPointButton } from './NextPointButton';
import { PlanEditorNotice } from './PlanEditorNotice';
import { PlanSurveyLayout } from './PlanSurveyLayout';

interface LivePlanSurveyProps {
  startedSurvey: IndoorSurvey;
}

export function LivePlanSurvey({
  startedSurvey,
}: LivePlanSurveyProps): ReactElement {
  const { surveyRecorder, floorPlanEditor, liveSurveyStore } = useServices();
  const navigation = useNavigation();
  // The inset is not measured, so that a new notice never moves the plan.
  const noticeScale = Math.min(
    useWindowDimensions().fontScale,
    COMPACT_NOTICE_MAX_FONT_SCALE
  );
  const topInsetPt =
    useSafeAreaInsets().top + LIVE_HEADER_HEIGHT_PT * Math.max(1, noticeScale);
  const { measurement, simSlot, isScanThrottled } =
    useVisibleState(liveSurveyStore);
  const { survey: storedSurvey, evaluation } = useLiveEvaluation(startedSurvey);
  const survey = isIndoorSurvey(storedSurvey) ? storedSurvey : startedSurvey;
  const { query, pointMeasurements } = usePointMeasurements(survey.id, simSlot);
  const allSimMeasurements = query.data ?? pointMeasurements;
  const editor = usePlanEditor(survey, allSimMeasurements);
  const measuring = usePlanMeasuring(allSimMeasurements);
  const [isGridMenuOpen, setIsGridMenuOpen] = useState(false);
  const [gridRoom, setGridRoom] = useState<Room>();
  const lastChange = useStore(floorPlanEditor.historyStore, state =>
    findLastChange(state, survey.id)
  );
  const undo = useAction(() => floorPlanEditor.undoLastChange(survey.id));
  const following = useAction((source: FollowedSource | null) =>
    surveyRecorder.followSource(source)
  );

  const { rooms } = survey.floorPlan;
  const signalType = getRecordedSignalType(survey.signalType);
  const metric = getPrimaryMetricOfSurvey(survey);
  const liveView = {
    survey,
    signalType,
    metric,
    scale: getIndoorScale(metric),
  };
  const { IndoorHeadline = LiveValue, LiveSourceSection } =
    SIGNAL_VIEWS[signalType];
  const isMeasuring = measuring.pendingPosition !== null;
  const planActions: ToolbarAction[] = [
    {
      label: 'Undo',
      icon: Undo2,
      isDisabled: isMeasuring || !lastChange,
      onPress: undo.run,
    },
    {
      label: rooms.length > 0 ? 'Rooms' : 'Add room',
      icon: SquareDashed,
      isDisabled: isMeasuring,
      onPress: editor.openRooms,
    },
  ];
  if (isIlluminance(metric) && rooms.length > 0) {
    planActions.push({
      label: 'Grid',
      icon: Grip,
      isDisabled: isMeasuring,
      onPress: () => setIsGridMenuOpen(true),
    });
  }

  return (
    <>
      <PlanSurveyLayout
        survey={survey}
        evaluation={evaluation}
        pointMeasurements={pointMeasurements}
        allSimMeasurements={allSimMeasurements}
        editor={editor}
        measuring={measuring}
        liveMeasurement={measurement}
        focus={measuring.plannedCount > 0 ? gridRoom : undefined}
        simSlot={simSlot}
        onSimChange={slot => surveyRecorder.selectSim(slot)}
        onFollow={following.run}
        topInsetPt={topInsetPt}
        loweredHeadline={<LoweredLiveValue {...liveView} />}
        topBar={
          <MapTopBar notice={null}>
            <View style={styles.topRow}>
              <RoundButton
                icon={ArrowLeft}
                label="Back to the map"
                isFloating
                onPress={navigation.goBack}
              />
              <View style={styles.notice}>
                <PlanEditorNotice editor={editor}>
                  <LivePlanNotice survey={survey} measuring={measuring} />
                </PlanEditorNotice>
              </View>
            </View>
          </MapTopBar>
        }
        headline={
          <HeadlineCard>
            <IndoorHeadline {...liveView} />
            {isMeasuring && isScanThrottled ? (
              <AppText variant="secondary" color="headlineText">
                To skip this wait, turn off “Wi-Fi scan throttling” in Android’s
                Developer options.
              </AppText>
            ) : (
              <LiveResult survey={survey} />
            )}
          </HeadlineCard>
        }
      >
        {LiveSourceSection && <LiveSourceSection {...liveView} />}
        <MetricGlossary signalType={signalType} />
      </PlanSurveyLayout>
      <LiveControls
        planActions={planActions}
        mainButton={
          measuring.plannedCount > 0 && (
            <NextPointButton measuring={measuring} />
          )
        }
      />
      {isGridMenuOpen && (
        <GridMenu
          rooms={rooms}
          onSelect={(room, points) => {
            setIsGridMenuOpen(false);
            setGridRoom(room);
            surveyRecorder.setPlannedPoints(points);
          }}
          onClose={() => setIsGridMenuOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  topRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.s },
  notice: { flex: 1, borderRadius: RADII.m, boxShadow: FLOATING_SHADOW },
});
