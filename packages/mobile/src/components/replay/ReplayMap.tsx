// A survey's path with its markers. A tap on it moves the replay's marker.
import { getLongitudeSpan, type Coordinate } from '@wavetrail/shared';
import { useMemo, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { getDistanceM } from '../../helpers/geometry';
import type { FollowCamera } from '../../hooks/map/useFollowCamera';
import { useResolvedCamera } from '../../hooks/map/useResolvedCamera';
import type { ReplayStore } from '../../hooks/replay/useReplay';
import { useReplayFollowing } from '../../hooks/replay/useReplayFollowing';
import type { SurveyPoint } from '../../models/series';
import type { MapMarker, MapViewport } from '../../platform/MapCanvas';
import {
  createPathPolylines,
  type PathSection,
} from '../../services/analysis/pathSections';
import {
  findNearestTime,
  getReplayCoordinate,
} from '../../services/analysis/replay';
import { TOUCH_TARGET_PT } from '../../theme/layout';
import { BaseMap } from '../map/BaseMap';

interface ReplayMapProps {
  points: SurveyPoint[];
  sections: PathSection[];
  markers: MapMarker[];
  replayStore: ReplayStore;
  followCamera: FollowCamera;
  /** The map's height, including the parts that the legend and sheet cover. */
  heightPt: number;
  bottomInsetPt: number;
}

const LEGEND_INSET_PT = 50;

export function ReplayMap({
  points,
  sections,
  markers,
  replayStore,
  followCamera,
  heightPt,
  bottomInsetPt,
}: ReplayMapProps): ReactElement {
  const { colors } = useDesignTokens();
  const { timeMs, isFollowed, seekToTime, setIsFollowed } =
    useStore(replayStore);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const polylines = useMemo(
    () => createPathPolylines(sections, 'path'),
    [sections]
  );
  const coordinate = useMemo(
    () => getReplayCoordinate(points, timeMs),
    [points, timeMs]
  );
  const visibleHeightPt = heightPt - bottomInsetPt;
  const camera = useResolvedCamera(
    followCamera,
    null,
    viewport,
    LEGEND_INSET_PT,
    visibleHeightPt
  );
  useReplayFollowing(
    isFollowed ? coordinate : null,
    viewport,
    LEGEND_INSET_PT / visibleHeightPt,
    followCamera
  );

  function seekToCoordinate({ lat, lon }: Coordinate): void {
    if (!viewport) {
      return;
    }
    const degreesPerPt = getLongitudeSpan(viewport.bounds) / viewport.widthPt;
    const maxDistanceM = getDistanceM(
      { lat, lon },
      { lat, lon: lon + (degreesPerPt * TOUCH_TARGET_PT) / 2 }
    );
    const nearestTimeMs = findNearestTime(points, { lat, lon }, maxDistanceM);
    if (nearestTimeMs !== null) {
      seekToTime(nearestTimeMs);
      // The tapped coordinate is in view, so the camera need not move.
      setIsFollowed(false);
    }
  }

  return (
    <BaseMap
      camera={camera}
      bottomInsetPt={bottomInsetPt}
      polylines={polylines}
      markers={[
        ...markers,
        { id: 'replay', coordinate, color: colors.primary },
      ]}
      onViewportChange={setViewport}
      onUserPan={() => setIsFollowed(false)}
      onPress={seekToCoordinate}
    />
  );
}
