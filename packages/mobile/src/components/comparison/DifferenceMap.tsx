// The heat cells that two surveys share, coloured by their change.
import {
  getGridCell,
  getGridCellKey,
  type Coordinate,
} from '@wavetrail/shared';
import { useMemo, useState, type ReactElement } from 'react';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { WORLD_BOUNDS } from '../../helpers/geometry';
import type { MapViewport } from '../../platform/MapCanvas';
import {
  getDifferenceBounds,
  listDifferenceCells,
} from '../../services/comparison/differenceMap';
import {
  createCellPolygon,
  createHeatCellOutline,
} from '../../services/heatmap/heatPolygons';
import { BaseMap } from '../map/BaseMap';
import { MapButtons } from '../map/MapButtons';
import type { DifferenceViewProps } from './DifferenceViewProps';

const FILL_OPACITY = 0.9;

export function DifferenceMap({
  comparison,
  selectedKeys,
  bottomInsetPt,
  sheetButton,
  onSelect,
}: DifferenceViewProps): ReactElement {
  const { colors, colorScheme } = useDesignTokens();
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [{ locations }] = comparison.pairs;
  const { west, south, east, north } = useMemo(
    () => getDifferenceBounds(locations) ?? WORLD_BOUNDS,
    [locations]
  );
  // A reload with the same area must not move the map.
  const camera = useMemo(
    () => ({ bounds: { west, south, east, north } }),
    [west, south, east, north]
  );
  const cells = useMemo(
    () =>
      viewport ? listDifferenceCells(locations, viewport, comparison) : [],
    [locations, viewport, comparison]
  );
  const polygons = useMemo(
    () =>
      cells.map(cell =>
        createCellPolygon(cell, cell.zoomLevel, {
          valueClass: cell.valueClass,
          fillOpacity: FILL_OPACITY,
          colorScheme,
        })
      ),
    [cells, colorScheme]
  );
  const outlines = cells
    .filter(cell => cell.locations.some(({ key }) => selectedKeys.has(key)))
    .map((cell, index) =>
      createHeatCellOutline(
        `selected${index}`,
        cell,
        cell.zoomLevel,
        colors.text
      )
    );

  function selectCell(coordinate: Coordinate): void {
    const pressedCell = cells.find(
      cell =>
        getGridCellKey(cell) ===
        getGridCellKey(getGridCell(coordinate, cell.zoomLevel))
    );
    onSelect(new Set(pressedCell?.locations.map(({ key }) => key)));
  }

  return (
    <>
      <BaseMap
        camera={camera}
        bottomInsetPt={bottomInsetPt}
        polygons={[...polygons, ...outlines]}
        onViewportChange={setViewport}
        onPress={selectCell}
      />
      <MapButtons bottomInsetPt={bottomInsetPt}>{sheetButton}</MapButtons>
    </>
  );
}
