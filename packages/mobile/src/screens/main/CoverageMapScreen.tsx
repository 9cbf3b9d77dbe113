// Map: the heatmap, under a sheet that chooses, explains and summarises it.
import { useRoute, type RouteProp } from '@react-navigation/native';
import { getGridCell, type Coordinate, type HeatCell } from '@wavetrail/shared';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CoverageControls } from '../../components/heatmap/CoverageControls';
import { CoverageDetails } from '../../components/heatmap/CoverageDetails';
import { CoverageOverlay } from '../../components/heatmap/CoverageOverlay';
import { HeatCellDetails } from '../../components/heatmap/HeatCellDetails';
import { HeatMapView } from '../../components/heatmap/HeatMapView';
import {
  MapSheetLayout,
  type MapSheetControls,
} from '../../components/map/MapSheetLayout';
import { useBackButton } from '../../hooks/common/useBackButton';
import { useCoverageCamera } from '../../hooks/heatmap/useCoverageCamera';
import { useHeatmap } from '../../hooks/heatmap/useHeatmap';
import { useHeatSelection } from '../../hooks/heatmap/useHeatSelection';
import type { TabParamList } from '../../navigation/routes';
import type { MapViewport } from '../../platform/MapCanvas';
import type { Heatmap } from '../../stores/heatmapStore';

const LAYER_SWITCHER_HEIGHT_PT = 52;
const HEAT_CELL_OPACITY = 0.8;

function findHeatCellAt(
  heatmap: Heatmap | null,
  coordinate: Coordinate | null
): HeatCell | undefined {
  if (!heatmap || !coordinate) {
    return undefined;
  }
  const { row, column } = getGridCell(coordinate, heatmap.zoomLevel);
  return heatmap.heatCells.find(
    heatCell => heatCell.row === row && heatCell.column === column
  );
}

export function CoverageMapScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<MapSheetControls>(null);
  const selection = useHeatSelection();
  const { params } = useRoute<RouteProp<TabParamList, 'Map'>>();
  const camera = useCoverageCamera(selection, params);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const { heatmap, classifier, errorMessage } = useHeatmap(
    selection.layer,
    selection.filter,
    selection.view,
    viewport
  );

  const [selectedCoordinate, setSelectedCoordinate] =
    useState<Coordinate | null>(null);
  const selectedHeatCell = findHeatCellAt(heatmap, selectedCoordinate);
  const clearSelectedHeatCell = useCallback(
    () => setSelectedCoordinate(null),
    []
  );
  useBackButton(selectedHeatCell !== undefined, clearSelectedHeatCell);

  function selectHeatCell(coordinate: Coordinate): void {
    if (findHeatCellAt(heatmap, coordinate)) {
      setSelectedCoordinate(coordinate);
      sheetRef.current?.collapseSheet();
    } else {
      clearSelectedHeatCell();
    }
  }

  function showHeatCell(center: Coordinate): void {
    selectHeatCell(center);
    camera.moveCamera({ center });
  }

  function renderMap(bottomInsetPt: number): ReactElement {
    return (
      <>
        <HeatMapView
          heatResult={heatmap}
          classifier={classifier}
          heatCellOpacity={HEAT_CELL_OPACITY}
          followCamera={camera}
          viewport={viewport}
          topInsetPt={
            insets.top +
            (selection.availableLayers.length > 1
              ? LAYER_SWITCHER_HEIGHT_PT
              : 0)
          }
          selectedHeatCell={selectedHeatCell}
          bottomInsetPt={bottomInsetPt}
          onViewportChange={setViewport}
          onPress={selectHeatCell}
        />
        <CoverageOverlay
          selection={selection}
          camera={camera}
          heatmap={heatmap}
          errorMessage={errorMessage}
          bottomInsetPt={bottomInsetPt}
        />
      </>
    );
  }

  return (
    <MapSheetLayout
      ref={sheetRef}
      topInsetPt={insets.top}
      renderMap={renderMap}
      summary={
        heatmap && selectedHeatCell ? (
          <HeatCellDetails
            heatCell={selectedHeatCell}
            layer={selection.layer}
            zoomLevel={heatmap.zoomLevel}
            metric={selection.filter.metric}
            classifier={classifier}
            onClose={clearSelectedHeatCell}
          />
        ) : (
          <CoverageControls
            selection={selection}
            heatResult={heatmap}
            classifier={classifier}
          />
        )
      }
    >
      <CoverageDetails
        selection={selection}
        heatResult={heatmap}
        classifier={classifier}
        onHeatCellPress={showHeatCell}
      />
    </MapSheetLayout>
  );
}
