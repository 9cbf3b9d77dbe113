// Turns heat cells into map polygons, and groups of cells into outlines.
import {
  getGridCellBounds,
  getGridCellKey,
  type Coordinate,
  type GridCell,
  type HeatCell,
  type HeatResult,
} from '@wavetrail/shared';
import { group } from 'd3-array';

import type { MapCanvasProps, MapPolygon } from '../../platform/MapCanvas';
import { SHAPE_VERTICES } from '../../signals/classShapes';
import {
  applyOpacity,
  type ClassShape,
  type ValueClass,
} from '../../signals/valueClasses';
import type { HeatClassifier } from './heatClassifier';

type ColorScheme = MapCanvasProps['colorScheme'];

/** The share of its cell that a shape spans. The rest separates the shapes. */
const SHAPE_SIZES: Record<ClassShape, number> = {
  square: 0.88,
  notchedSquare: 0.88,
  diamond: 1.08,
  triangle: 1,
  cross: 1,
};

/** No class has more contrast with the base map than a cross. */
const CROSS_COLORS: Record<ColorScheme, string> = {
  light: '#111114',
  dark: '#FFFFFF',
};

/** Sets the darkest classes off from the dark base map. */
const DARK_THEME_STROKE_COLOR = 'rgba(255, 255, 255, 0.25)';
const TRANSPARENT_COLOR = 'rgba(0, 0, 0, 0)';

function getShapeCoordinates(
  gridCell: GridCell,
  zoomLevel: number,
  shape: ClassShape
): Coordinate[] {
  const { west, south, east, north } = getGridCellBounds(gridCell, zoomLevel);
  const [centerLat, centerLon] = [(south + north) / 2, (west + east) / 2];
  const size = SHAPE_SIZES[shape];
  // The projection makes a cell taller than wide. A symbol stays square, and
  // the gap around a square is equally wide on every side.
  const aspectRatio = Math.cos((centerLat * Math.PI) / 180);
  const isSymbol = shape === 'cross' || shape === 'diamond';
  const height =
    (north - south) *
    (isSymbol ? size * aspectRatio : 1 - (1 - size) * aspectRatio);
  const width = (east - west) * size;
  return SHAPE_VERTICES[shape].map(([x, y]) => ({
    lat: centerLat + (y - 0.5) * height,
    lon: centerLon + (x - 0.5) * width,
  }));
}

interface CellStyle {
  valueClass: ValueClass;
  fillOpacity: number;
  colorScheme: ColorScheme;
}

export function createCellPolygon(
  gridCell: GridCell,
  zoomLevel: number,
  { valueClass, fillOpacity, colorScheme }: CellStyle
): MapPolygon {
  return {
    id: `${zoomLevel}/${getGridCellKey(gridCell)}`,
    coordinates: getShapeCoordinates(gridCell, zoomLevel, valueClass.shape),
    fillColor:
      valueClass.shape === 'cross'
        ? CROSS_COLORS[colorScheme]
        : applyOpacity(valueClass, fillOpacity),
    strokeColor: DARK_THEME_STROKE_COLOR,
    strokeWidth: colorScheme === 'dark' ? 0.75 : 0,
  };
}

/**
 * The returned function gives the same polygon object for the same heat cell
 * object, so a new reading makes the map redraw only its own polygon.
 */
export function createPolygonBuilder(
  classifier: HeatClassifier,
  fillOpacity: number,
  colorScheme: ColorScheme = 'light'
): (result: HeatResult) => MapPolygon[] {
  const polygonCache = new WeakMap<HeatCell, MapPolygon>();

  function createPolygon(heatCell: HeatCell, zoomLevel: number): MapPolygon {
    const valueClass = classifier.getClass(heatCell);
    const shape = classifier.hasPartialOutage(heatCell)
      ? 'notchedSquare'
      : valueClass.shape;
    return createCellPolygon(heatCell, zoomLevel, {
      valueClass: { ...valueClass, shape },
      fillOpacity,
      colorScheme,
    });
  }

  return ({ heatCells, zoomLevel }) =>
    heatCells.map(heatCell => {
      const polygon =
        polygonCache.get(heatCell) ?? createPolygon(heatCell, zoomLevel);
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
    fillColor: TRANSPARENT_COLOR,
    strokeColor,
    strokeWidth: 2.5,
    isRaised: true,
  };
}

/** A corner is identified by the grid cell that has it in the south-west. */
interface Edge {
  start: GridCell;
  end: GridCell;
}

/** Returns the edges that only one of `gridCells` has, directed counterclockwise. */
function listBoundaryEdges(gridCells: GridCell[]): Edge[] {
  const edges = gridCells.flatMap(({ row, column }) => {
    const corners = SHAPE_VERTICES.square.map(([x, y]) => ({
      row: row + y,
      column: column + x,
    }));
    return corners.map((start, index) => ({
      start,
      end: corners[(index + 1) % 4],
    }));
  });
  const getKey = (...corners: GridCell[]): string =>
    corners.map(getGridCellKey).join();
  const keys = new Set(edges.map(({ start, end }) => getKey(start, end)));
  return edges.filter(({ start, end }) => !keys.has(getKey(end, start)));
}

/** Returns the closed lines around `gridCells` and around any gaps among them. */
export function traceOutlines(
  gridCells: GridCell[],
  zoomLevel: number
): Coordinate[][] {
  const edgesByStart = group(listBoundaryEdges(gridCells), edge =>
    getGridCellKey(edge.start)
  );
  const outlines: Coordinate[][] = [];
  for (const startEdges of edgesByStart.values()) {
    const outline: Coordinate[] = [];
    let edge = startEdges.pop();
    while (edge) {
      const { south, west } = getGridCellBounds(edge.start, zoomLevel);
      outline.push({ lat: south, lon: west });
      edge = edgesByStart.get(getGridCellKey(edge.end))?.pop();
    }
    if (outline.length > 0) {
      outlines.push([...outline, outline[0]]);
    }
  }
  return outlines;
}
