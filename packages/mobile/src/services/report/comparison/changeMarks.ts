// The position and symbol of each compared location in a change figure.
import { GEOHASH_ZOOM_LEVEL, getGridCellBounds } from '@wavetrail/shared';
import { groups, sort } from 'd3-array';

import { getCorners } from '../../../helpers/geometry';
import {
  createProjection,
  type PixelPosition,
} from '../../../helpers/mercator';
import type {
  LocationChange,
  PairComparison,
} from '../../../models/comparison';
import {
  getChangeClassIndex,
  listChangeClasses,
} from '../../../signals/comparison/changeLabels';
import { toViewPoint } from '../../floorPlan/planCamera';
import { svg, type Content, type Markup } from '../document/markup';
import { PRINT_COLORS } from '../document/stylesheet';
import type { Box } from '../drawings/labelLayout';
import { renderSymbol } from '../drawings/legend';
import type { ComparisonReport } from './ComparisonReport';

const MIN_SYMBOL_RADIUS_PX = 2.5;
const MAX_SYMBOL_RADIUS_PX = 6;
const SYMBOL_RADIUS_RATIO = 0.3;
const HEAT_CELL_OPACITY = 0.45;
/** The index of "about the same" in the result of listChangeClasses. */
const NEUTRAL_CLASS_INDEX = 2;

/** The size is that of a heat cell, or 0 for a point measurement. */
export type ChangeMark = Box & { location: LocationChange };

export function listMarks(
  { baseMap, planLayout }: ComparisonReport,
  { locations }: PairComparison
): ChangeMark[] {
  const project = baseMap && createProjection(baseMap.extent);
  return locations.flatMap(location => {
    const { gridCell, planPosition } = location;
    if (planLayout && planPosition) {
      return {
        ...toViewPoint(planLayout.camera, planPosition),
        width: 0,
        height: 0,
        location,
      };
    }
    if (!project || !gridCell) {
      return [];
    }
    const [southWest, northEast] = getCorners(
      getGridCellBounds(gridCell, GEOHASH_ZOOM_LEVEL)
    ).map(project);
    const [width, height] = [
      northEast.x - southWest.x,
      southWest.y - northEast.y,
    ];
    return {
      x: southWest.x + width / 2,
      y: northEast.y + height / 2,
      width,
      height,
      location,
    };
  });
}

function createRectanglePath({ x, y, width, height }: Box): Markup {
  return svg`M${x - width / 2} ${y - height / 2}h${width}v${height}h${-width}Z`;
}

function createSymbolPath(
  { x, y }: PixelPosition,
  radius: number,
  classIndex: number
): Markup {
  const direction = Math.sign(classIndex - NEUTRAL_CLASS_INDEX);
  return direction === 0
    ? createRectanglePath({ x, y, width: 1.6 * radius, height: 0.6 * radius })
    : svg`M${x} ${y + direction * radius}l${radius} ${-1.8 * direction * radius}h${-2 * radius}Z`;
}

function drawSymbols(path: Content, color: string): Markup {
  return svg`<path d="${path}" fill="${color}" stroke="${PRINT_COLORS.text}" stroke-width="0.5"/>`;
}

function getSymbolRadiusPx({ width }: ChangeMark): number {
  return width === 0
    ? MAX_SYMBOL_RADIUS_PX
    : Math.max(
        MIN_SYMBOL_RADIUS_PX,
        Math.min(width * SYMBOL_RADIUS_RATIO, MAX_SYMBOL_RADIUS_PX)
      );
}

export function drawMarks(
  marks: ChangeMark[],
  { comparison }: ComparisonReport
): Record<'heatCells' | 'symbols', Markup[]> {
  const classes = listChangeClasses(comparison);
  const marksByClass = sort(
    groups(marks, mark => getChangeClassIndex(mark.location, comparison)),
    ([classIndex]) => classIndex
  );
  return {
    heatCells: marksByClass.map(
      ([
        classIndex,
        members,
      ]) => svg`<path d="${members.map(createRectanglePath)}"
        fill="${classes[classIndex].color}" fill-opacity="${HEAT_CELL_OPACITY}"
        stroke="${PRINT_COLORS.paper}" stroke-width="0.5"/>`
    ),
    symbols: marksByClass.map(([classIndex, members]) =>
      drawSymbols(
        members.map(mark =>
          createSymbolPath(mark, getSymbolRadiusPx(mark), classIndex)
        ),
        classes[classIndex].color
      )
    ),
  };
}

/** Returns the symbol of a change class as the legend shows it. */
export function renderClassSymbol(classIndex: number, color: string): Markup {
  return renderSymbol(
    drawSymbols(
      createSymbolPath({ x: 7, y: 7 }, MAX_SYMBOL_RADIUS_PX, classIndex),
      color
    ),
    14
  );
}
