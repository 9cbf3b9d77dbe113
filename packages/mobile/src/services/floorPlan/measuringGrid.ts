// Lays out the points at which a room's lighting is measured.
import { range } from 'd3-array';

import { roundToDecimals } from '../../helpers/rounding';
import type {
  PlanPosition,
  PlanRectangle,
  PlanSize,
} from '../../models/floorPlan';

export type GridDensity = 'quick' | 'standard';

const WALL_CLEARANCE_M = 0.5;
const QUICK_SIDE_POINT_COUNT = 3;
const MAX_SPACING_M = 10;

/** Returns the greatest spacing that EN 12464-1 allows. */
export function getStandardSpacingM({ widthM, heightM }: PlanSize): number {
  const longerSideM = Math.max(widthM, heightM);
  return Math.min(0.2 * 5 ** Math.log10(longerSideM), MAX_SPACING_M);
}

/**
 * Returns the centres of equal cells, so that each point stands for the same
 * area. The rows alternate in direction, which is the shortest walk.
 */
export function createMeasuringGrid(
  room: PlanRectangle,
  density: GridDensity
): PlanPosition[] {
  function listCentersM(startM: number, sideM: number): number[] {
    const lengthM = Math.max(0, sideM - 2 * WALL_CLEARANCE_M);
    const standardCount = Math.ceil(lengthM / getStandardSpacingM(room));
    const quickCount = lengthM > 0 ? QUICK_SIDE_POINT_COUNT : 0;
    const count = Math.max(1, density === 'quick' ? quickCount : standardCount);
    return range(count).map(index =>
      roundToDecimals(
        startM + sideM / 2 + lengthM * ((index + 0.5) / count - 0.5),
        2
      )
    );
  }

  const columnsM = listCentersM(room.xM, room.widthM);
  const reversedColumnsM = [...columnsM].reverse();
  return listCentersM(room.yM, room.heightM).flatMap((yM, rowIndex) =>
    (rowIndex % 2 === 0 ? columnsM : reversedColumnsM).map(xM => ({ xM, yM }))
  );
}
