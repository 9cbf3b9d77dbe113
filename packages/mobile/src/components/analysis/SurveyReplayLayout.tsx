// Survey Detail for a survey with a path: the map, the replay and the sections.
import type { BoundingBox, Metric } from '@wavetrail/shared';
import Scan from 'lucide-react-native/icons/scan';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getPaddedBounds } from '../../helpers/geometry';
import { useIsShortWindow } from '../../hooks/common/useIsShortWindow';
import { useLayoutSize } from '../../hooks/common/useLayoutSize';
import { useFollowCamera } from '../../hooks/map/useFollowCamera';
import { usePathColoring } from '../../hooks/replay/usePathColoring';
import { useReplay } from '../../hooks/replay/useReplay';
import type { SurveyPoint } from '../../models/series';
import { getRecordedSignalType } from '../../models/survey';
import type { MapMarker } from '../../platform/MapCanvas';
import { findPointIndex } from '../../services/analysis/replay';
import type { ServingCellSummary } from '../../signals/cellular/CellularSummarizer';
import { createServingCellKeyGetter } from '../../signals/cellular/servingCellKey';
import { SPACING } from '../../theme/layout';
import { HeadlineCard } from '../common/HeadlineCard';
import { RoundButton } from '../common/RoundButton';
import { SurveyResult } from '../evaluation/SurveyResult';
import { MapButtons } from '../map/MapButtons';
import { MapSheetLayout, type MapSheetControls } from '../map/MapSheetLayout';
import { PathColorControl } from '../replay/PathColorControl';
import { ReplayChart } from '../replay/ReplayChart';
import { ReplayControls } from '../replay/ReplayControls';
import { ReplayFollowButton } from '../replay/ReplayFollowButton';
import { ReplayMap } from '../replay/ReplayMap';
import { ReplayPanel } from '../replay/ReplayPanel';
import { ReplayValue } from '../replay/ReplayValue';
import { SIGNAL_VIEWS } from '../signalViews';
import { SurveySections } from './SurveySections';
import type { SurveySectionsProps } from './SurveySectionsProps';

interface SurveyReplayLayoutProps extends SurveySectionsProps {
  bounds: BoundingBox;
  markers: MapMarker[];
  /** Opens the map and the replay at this time, not on the whole path. */
  focusTimeMs?: number;
  onMetricChange(metric: Metric): void;
  onSelectSim(simSlot: number): void;
}

const MAX_FULL_PANEL_FONT_SCALE = 1.3;

export function SurveyReplayLayout({
  bounds,
  markers,
  focusTimeMs,
  onMetricChange,
  onSelectSim,
  ...sectionProps
}: SurveyReplayLayoutProps): ReactElement {
  const { survey, analysis, evaluation } = sectionProps;
  const { displayPoints } = analysis;
  const { ReplayDetails } =
    SIGNAL_VIEWS[getRecordedSignalType(survey.signalType)];
  const replayStore = useReplay(analysis);
  const path = usePathColoring(survey, analysis);
  const sheetRef = useRef<MapSheetControls>(null);
  const { height, onLayout } = useLayoutSize();
  const [initialCamera] = useState({ bounds });
  const followCamera = useFollowCamera(false);
  const requestedCamera = followCamera.requestedCamera ?? initialCamera;
  // A short window or large text leaves no space for the chart on the resting sheet.
  const { fontScale } = useWindowDimensions();
  const isCompact = useIsShortWindow() || fontScale > MAX_FULL_PANEL_FONT_SCALE;
  const replayProps = {
    survey,
    analysis,
    evaluation,
    replayStore,
    onSelectSim,
  };

  /** Fits the map to `points`, and moves the replay to `timeMs`. */
  function showPoints(points: SurveyPoint[], timeMs: number): void {
    followCamera.moveCamera({ bounds: getPaddedBounds(points) ?? bounds });
    replayStore.getState().seekToTime(timeMs);
    sheetRef.current?.collapseSheet();
  }

  function showTimeRange(
    startTimeMs: number,
    endTimeMs: number = startTimeMs
  ): void {
    const points = displayPoints.slice(
      findPointIndex(displayPoints, startTimeMs),
      findPointIndex(displayPoints, endTimeMs) + 1
    );
    showPoints(points, points[0].t);
  }

  function highlightServingCell({
    key,
    firstServedAt,
  }: ServingCellSummary): void {
    const getServingCellKey = createServingCellKeyGetter();
    path.highlightCell(key);
    showPoints(
      displayPoints.filter(point => getServingCellKey(point) === key),
      firstServedAt
    );
  }

  const showFocusTime = useEffectEvent(showTimeRange);
  useEffect(() => {
    if (focusTimeMs !== undefined) {
      showFocusTime(focusTimeMs);
    }
  }, [focusTimeMs]);

  function renderMap(
    bottomInsetPt: number,
    sheetButton: ReactElement
  ): ReactElement {
    return (
      <>
        <ReplayMap
          points={displayPoints}
          sections={path.sections}
          markers={markers}
          replayStore={replayStore}
          followCamera={{ ...followCamera, requestedCamera }}
          heightPt={height}
          bottomInsetPt={bottomInsetPt}
        />
        <View style={styles.legend}>
          <PathColorControl
            analysis={analysis}
            path={path}
            onMetricChange={onMetricChange}
          />
        </View>
        <MapButtons bottomInsetPt={bottomInsetPt}>
          <ReplayFollowButton replayStore={replayStore} />
          <RoundButton
            icon={Scan}
            label="Show the whole path"
            isFloating
            onPress={() => followCamera.moveCamera({ bounds })}
          />
          {sheetButton}
        </MapButtons>
      </>
    );
  }

  return (
    <View style={styles.container} onLayout={onLayout}>
      <MapSheetLayout
        loweredContent={<ReplayControls {...replayProps} />}
        ref={sheetRef}
        renderMap={renderMap}
        summary={
          <>
            <SurveyResult survey={survey} evaluation={evaluation} />
            <ReplayPanel {...replayProps} isCompact={isCompact} />
          </>
        }
      >
        {isCompact && (
          <HeadlineCard isCompact>
            {analysis.sims.length > 1 && <ReplayValue {...replayProps} />}
            <ReplayChart {...replayProps} />
          </HeadlineCard>
        )}
        {ReplayDetails && (
          <ReplayDetails points={displayPoints} replayStore={replayStore} />
        )}
        <SurveySections
          {...sectionProps}
          onShowTimeRange={showTimeRange}
          onHighlightServingCell={highlightServingCell}
        />
      </MapSheetLayout>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  legend: {
    position: 'absolute',
    top: SPACING.s,
    left: SPACING.l,
    right: SPACING.l,
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
});
