// A map with heat cells, the phone's position and an outline on its cell.
import { getGridCell, type GridCell, type HeatResult } from '@wavetrail/shared';
import { useMemo, type ReactElement } from 'react';

import { useDesignTokens } from '../../context/DesignTokensContext';
import type { HeatClassifier } from '../../helpers/heatClassifier';
import {
  createCellOutline,
  createPolygonBuilder,
} from '../../helpers/heatPolygons';
import type { FollowCamera } from '../../hooks/useFollowCamera';
import { useMapCamera } from '../../hooks/useMapCamera';
import { usePosition } from '../../hooks/usePosition';
import type { MapPolygon, MapViewport } from '../../platform/MapCanvas';
import { BaseMap, type BaseMapProps } from './BaseMap';

interface HeatMapViewProps extends Omit<
  BaseMapProps,
  'camera' | 'polygons' | 'onUserPan'
> {
  heatResult: HeatResult | null;
  classifier: HeatClassifier;
  cellOpacity: number;
  followCamera: FollowCamera;
  viewport: MapViewport | null;
  /** The height at the top that floating controls cover. */
  topInsetPt: number;
  selectedCell?: GridCell;
}

export function HeatMapView({
  heatResult,
  classifier,
  cellOpacity,
  followCamera,
  viewport,
  topInsetPt,
  selectedCell,
  markers = [],
  ...mapProps
}: HeatMapViewProps): ReactElement {
  const { colors } = useDesignTokens();
  const position = usePosition();
  const camera = useMapCamera(followCamera, position, viewport, topInsetPt);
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
