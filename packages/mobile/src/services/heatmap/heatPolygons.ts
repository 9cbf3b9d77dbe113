// Turns heat cells into map polygons.
import {
  getGridCellBounds,
  getGridCellKey,
  type Coordinate,
  type GridCell,
  type HeatCell,
  type HeatResult,
} from '@wavetrail/shared';

import type { MapPolygon } from '../../platform/MapCanvas';
import { SHAPE_VERTICES } from '../../signals/classShapes';
import {
  applyOpacity,
  type ClassShape,
  type ValueClass,
} from '../../signals/valueClasses';
import type { HeatClassifier } from './heatClassifier';

/** Sets a cross or a diamond off from a dark base map. */
const SYMBOL_STROKE_COLOR = 'rgba(255, 255, 255, 0.9)';
const NO_FILL_COLOR = 'rgba(0, 0, 0, 0)';

function getShapeCoordinates(
  gridCell: GridCell,
  zoomLevel: number,
  shape: ClassShape
): Coordinate[] {
  const { west, south, east, north } = getGridCellBounds(gridCell, zoomLevel);
  const centerLat = (south + north) / 2;
  // The projection makes a cell taller than wide. A symbol stays square.
  const heightRatio =
    shape === 'square' ? 1 : Math.cos((centerLat * Math.PI) / 180);
  return SHAPE_VERTICES[shape].map(([x, y]) => ({
    lat: centerLat + (y - 0.5) * (north - south) * heightRatio,
    lon: west + x * (east - west),
  }));
}

function createHeatPolygon(
  gridCell: GridCell,
  zoomLevel: number,
  valueClass: ValueClass,
  fillOpacity: number
): MapPolygon {
  const isSymbol = valueClass.shape !== 'square';
  return {
    id: `${zoomLevel}/${getGridCellKey(gridCell)}`,
    coordinates: getShapeCoordinates(gridCell, zoomLevel, valueClass.shape),
    fillColor: applyOpacity(valueClass, isSymbol ? 0.9 : fillOpacity),
    strokeColor: isSymbol
      ? SYMBOL_STROKE_COLOR
      : applyOpacity(valueClass, fillOpacity),
    strokeWidth: 1,
  };
}

/**
 * The returned function gives the same polygon object for the same heat cell
 * object, so a new reading makes the map redraw only its own polygon.
 */
export function createPolygonBuilder(
  classifier: HeatClassifier,
  fillOpacity: number
): (result: HeatResult) => MapPolygon[] {
  const polygonCache = new WeakMap<HeatCell, MapPolygon>();
  return ({ heatCells, zoomLevel }) =>
    heatCells.map(heatCell => {
      const polygon =
        polygonCache.get(heatCell) ??
        createHeatPolygon(
          heatCell,
          zoomLevel,
          classifier.getClass(heatCell),
          fillOpacity
        );
      polygonCache.set(heatCell, polygon);
      return polygon;
    });
}

export function createHeatCellOutline(
  id: string,
  gridCell: GridCell,
  zoomLevel: number,
  strokeColor: string
): MapPolygon {
  return {
    id,
    coordinates: getShapeCoordinates(gridCell, zoomLevel, 'square'),
    fillColor: NO_FILL_COLOR,
    strokeColor,
    strokeWidth: 2.5,
    isRaised: true,
  };
}
