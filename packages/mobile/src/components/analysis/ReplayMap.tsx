// A survey's path coloured by value, with its markers and the replay position.
import { useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useDesignTokens } from '../../context/DesignTokensContext';
import type { ReplayStore } from '../../hooks/analysis/useReplay';
import type { MapCamera, MapMarker } from '../../platform/MapCanvas';
import { createPathPolylines } from '../../services/analysis/pathSections';
import { getReplayCoordinate } from '../../services/analysis/replay';
import type { SurveyAnalysis } from '../../services/analysis/SurveyAnalyzer';
import { BaseMap } from '../map/BaseMap';

interface ReplayMapProps {
  analysis: SurveyAnalysis;
  replayStore: ReplayStore;
  camera: MapCamera;
  markers: MapMarker[];
  bottomInsetPt: number;
}

export function ReplayMap({
  analysis: { displayPoints, pathSections },
  replayStore,
  markers,
  ...mapProps
}: ReplayMapProps): ReactElement {
  const { colors } = useDesignTokens();
  const timeMs = useStore(replayStore, state => state.timeMs);
  const polylines = useMemo(
    () => createPathPolylines(pathSections, 'path'),
    [pathSections]
  );
  const coordinate = getReplayCoordinate(displayPoints, timeMs);
  return (
    <BaseMap
      {...mapProps}
      polylines={polylines}
      markers={[
        ...markers,
        { id: 'replay', coordinate, color: colors.primary },
      ]}
    />
  );
}
