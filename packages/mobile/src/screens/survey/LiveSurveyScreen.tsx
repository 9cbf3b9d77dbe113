// Live Survey: the survey in progress. Leaving the screen does not stop it.
import { useFocusEffect } from '@react-navigation/native';
import { getDaylightPeriod, getPrimaryMetric } from '@wavetrail/shared';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { LivePlanSurvey } from '../../components/floorPlan/LivePlanSurvey';
import {
  HEADLINE_LOWERED_HEIGHT_PT,
  MapSheetLayout,
  type SheetPosition,
} from '../../components/map/MapSheetLayout';
import { LiveControls } from '../../components/recording/LiveControls';
import { LiveDetails } from '../../components/recording/LiveDetails';
import { LIVE_HEADER_HEIGHT_PT } from '../../components/recording/LiveHeader';
import { LiveMap } from '../../components/recording/LiveMap';
import { LiveSummary } from '../../components/recording/LiveSummary';
import { LoweredLiveValue } from '../../components/recording/LoweredLiveValue';
import { SIGNAL_VIEWS } from '../../components/signalViews';
import { useServices } from '../../context/ServicesContext';
import { getRecordedSignalType, isIndoorSurvey } from '../../models/survey';
import { getValueScale } from '../../signals/signalDefinitions';

/** At rest, the sheet also shows the first row of a list. */
const LIST_PREVIEW_PT = 120;

export function LiveSurveyScreen(): ReactElement {
  const { platform, liveSurveyStore, positionStore } = useServices();
  const { device, clock } = platform;
  const topInsetPt = useSafeAreaInsets().top + LIVE_HEADER_HEIGHT_PT;
  const survey = useStore(liveSurveyStore, state => state.survey);
  // The controls outlive the survey, because they open the next screen.
  const [startedSurvey] = useState(survey);
  const daylightPeriod = useStore(positionStore, ({ position }) =>
    position ? getDaylightPeriod(clock.getTimeMs(), position) : 'daylight'
  );
  const [sheetPosition, setSheetPosition] = useState<SheetPosition>('resting');

  useFocusEffect(
    useCallback(() => {
      device.setKeepScreenOn(true);
      return () => device.setKeepScreenOn(false);
    }, [device])
  );

  if (startedSurvey && isIndoorSurvey(startedSurvey)) {
    return <LivePlanSurvey startedSurvey={startedSurvey} />;
  }

  function renderSurvey(): ReactElement {
    // Between the end of a survey and the next screen there is nothing to show.
    if (!survey) {
      return <View style={styles.placeholder} />;
    }
    const signalType = getRecordedSignalType(survey.signalType);
    const metric = getPrimaryMetric(signalType);
    const view = {
      survey,
      signalType,
      metric,
      scale: getValueScale(metric, daylightPeriod),
    };
    return (
      <MapSheetLayout
        loweredHeightPt={HEADLINE_LOWERED_HEIGHT_PT}
        loweredContent={<LoweredLiveValue {...view} />}
        childPreviewPt={SIGNAL_VIEWS[signalType].LiveList ? LIST_PREVIEW_PT : 0}
        topInsetPt={topInsetPt}
        renderMap={(bottomInsetPt, sheetButton) => (
          <LiveMap
            {...view}
            daylightPeriod={daylightPeriod}
            topInsetPt={topInsetPt}
            bottomInsetPt={bottomInsetPt}
            sheetButton={sheetButton}
          />
        )}
        onPositionChange={setSheetPosition}
        summary={<LiveSummary {...view} />}
      >
        <LiveDetails {...view} />
      </MapSheetLayout>
    );
  }

  return (
    <>
      {renderSurvey()}
      <LiveControls isCompact={sheetPosition === 'lowered'} />
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1 },
});
