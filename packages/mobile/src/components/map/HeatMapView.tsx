// A map with heat cells, the phone's position and an outline on its cell.
import { getGridCell, type GridCell, type HeatResult } from '@wavetrail/shared';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { getBoundsAround } from '../../helpers/geometry';
import type { HeatClassifier } from '../../helpers/heatClassifier';
import {
  createCellOutline,
  createPolygonBuilder,
} from '../../helpers/heatPolygons';
import type { FollowCamera } from '../../hooks/useFollowCamera';
import { usePosition } from '../../hooks/usePosition';
import type { Position } from '../../models/reading';
import type { MapCamera, MapPolygon } from '../../platform/MapCanvas';
import { BaseMap, OVERVIEW_CAMERA, type BaseMapProps } from './BaseMap';

interface HeatMapViewProps extends Omit<
  BaseMapProps,
  'camera' | 'polygons' | 'onUserPan'
> {
  heatResult: HeatResult | null;
  classifier: HeatClassifier;
  cellOpacity: number;
  followCamera: FollowCamera;
  selectedCell?: GridCell;
}

const FOLLOW_RADIUS_M = 300;

/** Following starts at street level, and then keeps the user's own zoom. */
function useMapCamera(
  { isFollowing, requestedCamera }: FollowCamera,
  position: Position | null
): MapCamera {
  const [camera, setCamera] = useState<MapCamera>(
    requestedCamera ?? OVERVIEW_CAMERA
  );
  const hasZoomedRef = useRef(false);
  useEffect(() => {
    if (requestedCamera) {
      setCamera(requestedCamera);
    }
  }, [requestedCamera]);
  useEffect(() => {
    if (isFollowing && position) {
      setCamera(
        hasZoomedRef.current
          ? { center: position }
          : { bounds: getBoundsAround(position, FOLLOW_RADIUS_M) }
      );
    }
    hasZoomedRef.current =
      isFollowing && (hasZoomedRef.current || position !== null);
  }, [isFollowing, position]);
  return camera;
}

export function HeatMapView({
  heatResult,
  classifier,
  cellOpacity,
  followCamera,
  selectedCell,
  markers = [],
  ...mapProps
}: HeatMapViewProps): ReactElement {
  const { colors } = useDesignTokens();
  const position = usePosition();
  const camera = useMapCamera(followCamera, position);
  const buildPolygons = useMemo(
    () => createPolygonBuilder(classifier, cellOpacity),
    [classifier, cellOpacity]
  );

  const polygons: MapPolygon[] = heatResult ? buildPolygons(heatResult) : [];
  if (heatResult && position && heatResult.heatCells.length > 0) {
    const currentCell = getGridCell(position, heatResult.zoomLevel);
    polygons.push(
      createCellOutline(
        'currentCell',
        currentCell,
        heatResult.zoomLevel,
        colors.primaryText
      )
    );
  }
  if (heatResult && selectedCell) {
    polygons.push(
      createCellOutline(
        'selectedCell',
        selectedCell,
        heatResult.zoomLevel,
        colors.text
      )
    );
  }

  return (
    <BaseMap
      {...mapProps}
      camera={camera}
      polygons={polygons}
      markers={
        position
          ? [
              ...markers,
              { id: 'position', coordinate: position, color: colors.primary },
            ]
          : markers
      }
      onUserPan={followCamera.stopFollowing}
    />
  );
}
