// The path of the survey in progress, with heat cells growing under it.
import { getCarrierCode, type DaylightPeriod } from '@wavetrail/shared';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useMemo, useState, type ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useVisibleState } from '../../hooks/common/useVisibleState';
import { useHeatmap } from '../../hooks/heatmap/useHeatmap';
import { useFollowCamera } from '../../hooks/map/useFollowCamera';
import { usePointMeasurements } from '../../hooks/pointMeasurement/usePointMeasurements';
import { createHeatFilter, type HeatFilter } from '../../models/heatQuery';
import type { Measurement } from '../../models/reading';
import type { MapPolyline, MapViewport } from '../../platform/MapCanvas';
import { buildLivePolylines } from '../../services/recording/survey/liveSeries';
import { createValueColoring } from '../../signals/pathColoring';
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
  sheetButton: ReactElement;
}

/** At its full width, the path would hide half of each heat cell. */
const PATH_WIDTH_RATIO = 0.6;
/** A wider heat cell is split, down to the finest zoom level. */
const MAX_HEAT_CELL_WIDTH_PT = 10;

function narrowPolyline(polyline: MapPolyline): MapPolyline {
  return { ...polyline, width: polyline.width * PATH_WIDTH_RATIO };
}

/** The carrier of the live value. It stays while the modem reports nothing. */
function useLiveCarrier(measurement: Measurement | null): string | null {
  const { directory } = useVisibleState(useServices().carrierStore);
  const [lastCarrier, setLastCarrier] = useState<string | null>(null);
  const carrier =
    measurement?.type === 'cellular'
      ? directory.getName({
          code: getCarrierCode(measurement.cellDetail),
          name: measurement.cellDetail.carrier,
        })
      : lastCarrier;
  if (carrier !== lastCarrier) {
    setLastCarrier(carrier);
  }
  return carrier;
}

export function LiveMap({
  survey,
  signalType,
  scale,
  daylightPeriod,
  topInsetPt,
  bottomInsetPt,
  sheetButton,
}: LiveMapProps): ReactElement {
  const { liveSurveyStore } = useServices();
  const { closedPathSegments, openPathSegment, measurement, simSlot } =
    useVisibleState(liveSurveyStore);
  const { markers } = usePointMeasurements(survey.id, simSlot);
  const followCamera = useFollowCamera(true);
  const [viewport, setViewport] = useState<MapViewport | null>(null);

  const { defaultMetric, hasDaylightPeriods, isStaleValueContinued } =
    SIGNAL_DEFINITIONS[signalType];
  const carrier = useLiveCarrier(measurement);
  const filter = useMemo(
    (): HeatFilter => ({
      ...createHeatFilter(defaultMetric),
      daylightPeriod: hasDaylightPeriods ? daylightPeriod : null,
      carrier,
    }),
    [defaultMetric, hasDaylightPeriods, daylightPeriod, carrier]
  );
  const { heatmap, classifier } = useHeatmap(
    'personal',
    filter,
    filter.metric,
    viewport,
    MAX_HEAT_CELL_WIDTH_PT
  );

  const coloring = useMemo(
    () => createValueColoring(scale, isStaleValueContinued),
    [scale, isStaleValueContinued]
  );
  const closedPolylines = useMemo(
    () =>
      buildLivePolylines(closedPathSegments, coloring, 'closed').map(
        narrowPolyline
      ),
    [closedPathSegments, coloring]
  );
  const polylines = useMemo(
    () => [
      ...closedPolylines,
      ...buildLivePolylines([openPathSegment], coloring, 'open').map(
        narrowPolyline
      ),
    ],
    [closedPolylines, openPathSegment, coloring]
  );

  return (
    <>
      <HeatMapView
        heatResult={heatmap}
        classifier={classifier}
        followCamera={followCamera}
        viewport={viewport}
        topInsetPt={topInsetPt}
        polylines={polylines}
        markers={markers}
        bottomInsetPt={bottomInsetPt}
        onViewportChange={setViewport}
      />
      <MapButtons bottomInsetPt={bottomInsetPt}>
        {!followCamera.isFollowing && (
          <RoundButton
            icon={LocateFixed}
            label="Follow my position"
            isFloating
            onPress={followCamera.startFollowing}
          />
        )}
        {sheetButton}
      </MapButtons>
      <LiveHeader />
    </>
  );
}
