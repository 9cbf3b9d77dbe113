// Survey Detail for a survey with a path: the map, the replay and the sections.
import type { BoundingBox, Metric } from '@wavetrail/shared';
import Scan from 'lucide-react-native/icons/scan';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPaddedBounds } from '../../helpers/geometry';
import { useReplay } from '../../hooks/analysis/useReplay';
import type { MapMarker } from '../../platform/MapCanvas';
import { findPointIndex } from '../../services/analysis/replay';
import {
  getDefinitionOfMetric,
  METRIC_DISPLAYS,
} from '../../signals/signalDefinitions';
import { SPACING } from '../../theme/layout';
import { OptionChip } from '../common/OptionChip';
import { RoundButton } from '../common/RoundButton';
import { MapButtons } from '../map/MapButtons';
import {
  HEADLINE_LOWERED_HEIGHT_PT,
  MapSheetLayout,
  type MapSheetControls,
} from '../map/MapSheetLayout';
import { getMetricOptions } from '../signal/metricOptions';
import { ReplayMap } from './ReplayMap';
import { ReplayPanel } from './ReplayPanel';
import { SurveySections } from './SurveySections';
import type { SurveySectionsProps } from './SurveySectionsProps';
import { SurveyResult } from '../evaluation/SurveyResult';

interface SurveyReplayLayoutProps extends Omit<
  SurveySectionsProps,
  'onShowTimeRange'
> {
  bounds: BoundingBox;
  markers: MapMarker[];
  onMetricChange(metric: Metric): void;
}

export function SurveyReplayLayout({
  bounds,
  markers,
  onMetricChange,
  ...sectionProps
}: SurveyReplayLayoutProps): ReactElement {
  const { survey, analysis, evaluation } = sectionProps;
  const { followedSource } = survey;
  const { metric, displayPoints } = analysis;
  const { metrics } = getDefinitionOfMetric(metric);
  const replayStore = useReplay(displayPoints);
  const sheetRef = useRef<MapSheetControls>(null);
  const [camera, setCamera] = useState({ bounds });
  const title =
    followedSource?.kind === 'transmitter'
      ? followedSource.name || followedSource.transmitterId
      : (followedSource?.name ?? METRIC_DISPLAYS[metric].label);

  function showTimeRange(
    startTimeMs: number,
    endTimeMs: number = startTimeMs
  ): void {
    const points = displayPoints.slice(
      findPointIndex(displayPoints, startTimeMs),
      findPointIndex(displayPoints, endTimeMs) + 1
    );
    setCamera({ bounds: getPaddedBounds(points) ?? bounds });
    replayStore.getState().seekToTime(points[0].t);
    sheetRef.current?.collapseSheet();
  }

  function renderMap(bottomInsetPt: number): ReactElement {
    return (
      <>
        <ReplayMap
          analysis={analysis}
          replayStore={replayStore}
          camera={camera}
          markers={markers}
          bottomInsetPt={bottomInsetPt}
        />
        {metrics.length > 1 && (
          <View style={styles.metric}>
            <OptionChip
              title="Metric"
              options={getMetricOptions(metrics)}
              value={metric}
              onChange={onMetricChange}
              isFloating
            />
          </View>
        )}
        <MapButtons bottomInsetPt={bottomInsetPt}>
          <RoundButton
            icon={Scan}
            label="Show the whole path"
            isFloating
            onPress={() => setCamera({ bounds })}
          />
        </MapButtons>
      </>
    );
  }

  return (
    <MapSheetLayout
      loweredHeightPt={HEADLINE_LOWERED_HEIGHT_PT}
      ref={sheetRef}
      renderMap={renderMap}
      summary={
        <>
          <SurveyResult survey={survey} evaluation={evaluation} />
          <ReplayPanel
            title={title}
            analysis={analysis}
            replayStore={replayStore}
          />
        </>
      }
    >
      <SurveySections {...sectionProps} onShowTimeRange={showTimeRange} />
    </MapSheetLayout>
  );
}

const styles = StyleSheet.create({
  metric: { position: 'absolute', top: SPACING.xs, left: SPACING.l },
});
