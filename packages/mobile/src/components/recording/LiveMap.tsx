// The path of the survey in progress, with heat cells growing under it.
import type { DaylightPeriod } from '@wavetrail/shared';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useMemo, useState, type ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useVisibleState } from '../../hooks/common/useVisibleState';
import { useHeatmap } from '../../hooks/heatmap/useHeatmap';
import { useFollowCamera } from '../../hooks/map/useFollowCamera';
import { usePointMeasurements } from '../../hooks/pointMeasurement/usePointMeasurements';
import type { HeatFilter } from '../../models/heatQuery';
import type { MapViewport } from '../../platform/MapCanvas';
import { buildLivePolylines } from '../../services/recording/survey/liveSeries';
import { SIGNAL_DEFINITIONS } from '../../signals/signalDefinitions';
import { RoundButton } from '../common/RoundButton';
import { HeatMapView } from '../heatmap/HeatMapView';
import { MapButtons } from '../map/MapButtons';
import { LiveHeader } from './LiveHeader';
import type { LiveView } from './LiveView';

interface LiveMapProps extends LiveView {
  daylightPeriod: DaylightPeriod;
  topInsetPt: number;
  bottomInsetPt: number;
}

/** Fainter than on Map, so that the path stands out. */
const HEAT_CELL_OPACITY = 0.5;

export function LiveMap({
  survey,
  signalType,
  scale,
  daylightPeriod,
  topInsetPt,
  bottomInsetPt,
}: LiveMapProps): ReactElement {
  const { liveSurveyStore } = useServices();
  const { closedPathSegments, openPathSegment } =
    useVisibleState(liveSurveyStore);
  const { markers } = usePointMeasurements(survey.id);
  const followCamera = useFollowCamera(true);
  const [viewport, setViewport] = useState<MapViewport | null>(null);

  const { defaultMetric, hasDaylightPeriods } = SIGNAL_DEFINITIONS[signalType];
  const filter = useMemo(
    (): HeatFilter => ({
      metric: defaultMetric,
      daylightPeriod: hasDaylightPeriods ? daylightPeriod : null,
      carrier: null,
      networkType: null,
      startTimeMs: null,
    }),
    [defaultMetric, hasDaylightPeriods, daylightPeriod]
  );
  const { heatmap, classifier } = useHeatmap(
    'personal',
    filter,
    filter.metric,
    viewport
  );

  const closedPolylines = useMemo(
    () => buildLivePolylines(closedPathSegments, scale, 'closed'),
    [closedPathSegments, scale]
  );
  const polylines = useMemo(
    () => [
      ...closedPolylines,
      ...buildLivePolylines([openPathSegment], scale, 'open'),
    ],
    [closedPolylines, openPathSegment, scale]
  );

  return (
    <>
      <HeatMapView
        heatResult={heatmap}
        classifier={classifier}
        heatCellOpacity={HEAT_CELL_OPACITY}
        followCamera={followCamera}
        viewport={viewport}
        topInsetPt={topInsetPt}
        polylines={polylines}
        markers={markers}
        bottomInsetPt={bottomInsetPt}
        onViewportChange={setViewport}
      />
      {!followCamera.isFollowing && (
        <MapButtons bottomInsetPt={bottomInsetPt}>
          <RoundButton
            icon={LocateFixed}
            label="Follow my position"
            isFloating
            onPress={followCamera.startFollowing}
          />
        </MapButtons>
      )}
      <LiveHeader />
    </>
  );
}
