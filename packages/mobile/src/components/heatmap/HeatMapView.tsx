// A map with heat cells, the phone's position and an outline on its cell.
import { getGridCell, type GridCell, type HeatResult } from '@wavetrail/shared';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { useLayoutSize } from '../../hooks/common/useLayoutSize';
import type { FollowCamera } from '../../hooks/map/useFollowCamera';
import { usePosition } from '../../hooks/map/usePosition';
import { useResolvedCamera } from '../../hooks/map/useResolvedCamera';
import type { MapPolygon, MapViewport } from '../../platform/MapCanvas';
import type { CoverageHole } from '../../services/heatmap/coverageHoles';
import type { HeatClassifier } from '../../services/heatmap/heatClassifier';
import {
  createHeatCellOutline,
  createPolygonBuilder,
  traceOutlines,
} from '../../services/heatmap/heatPolygons';
import { BaseMap, type BaseMapProps } from '../map/BaseMap';

interface HeatMapViewProps extends Omit<
  BaseMapProps,
  'camera' | 'polygons' | 'onUserPan'
> {
  heatResult: HeatResult | null;
  classifier: HeatClassifier;
  followCamera: FollowCamera;
  viewport: MapViewport | null;
  /** The height at the top that floating controls cover. */
  topInsetPt: number;
  selectedHeatCell?: GridCell;
  selectedHole?: CoverageHole;
}

const HEAT_CELL_OPACITY = 0.85;

export function HeatMapView({
  heatResult,
  classifier,
  followCamera,
  viewport,
  topInsetPt,
  selectedHeatCell,
  selectedHole,
  markers = [],
  ...mapProps
}: HeatMapViewProps): ReactElement {
  const { colors, colorScheme } = useDesignTokens();
  const position = usePosition();
  const { height, onLayout } = useLayoutSize();
  const camera = useResolvedCamera(
    followCamera,
    position,
    viewport,
    topInsetPt,
    height - mapProps.bottomInsetPt
  );
  const buildPolygons = useMemo(
    () => createPolygonBuilder(classifier, HEAT_CELL_OPACITY, colorScheme),
    [classifier, colorScheme]
  );
  const holeOutlines = useMemo(
    () =>
      selectedHole &&
      traceOutlines(selectedHole.gridCells, selectedHole.zoomLevel).map(
        (coordinates, index) => ({
          id: `coverageHole${index}`,
          coordinates,
          color: colors.primaryText,
          width: 3,
        })
      ),
    [selectedHole, colors]
  );

  const polygons: MapPolygon[] = heatResult ? buildPolygons(heatResult) : [];
  if (heatResult && position && heatResult.heatCells.length > 0) {
    const currentHeatCell = getGridCell(position, heatResult.zoomLevel);
    polygons.push(
      createHeatCellOutline(
        'currentHeatCell',
        currentHeatCell,
        heatResult.zoomLevel,
        colors.primaryText
      )
    );
  }
  if (heatResult && selectedHeatCell) {
    polygons.push(
      createHeatCellOutline(
        'selectedHeatCell',
        selectedHeatCell,
        heatResult.zoomLevel,
        colors.text
      )
    );
  }

  return (
    <View style={StyleSheet.absoluteFill} onLayout={onLayout}>
      <BaseMap
        {...mapProps}
        camera={camera}
        polygons={polygons}
        polylines={holeOutlines ?? mapProps.polylines}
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
    </View>
  );
}
