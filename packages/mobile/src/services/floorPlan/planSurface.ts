// Interpolates the values on a plan over a regular grid around them.
import { yieldToEventLoop } from '../../helpers/eventLoop';
import {
  clampToPlan,
  getBoundingRectangle,
  getOppositeCorners,
  type PlanPosition,
  type PlanRectangle,
  type PlanSize,
} from '../../models/floorPlan';
import { createInterpolator } from './kriging';
import {
  getCoverageRadiusM,
  mergeSamples,
  type PlanSample,
} from './planSamples';

const MAX_GRID_POINT_COUNT = 12_000;
/** Doubling it keeps whole metres on the grid, up to a step of 1 m. */
const MIN_STEP_M = 1 / 16;
const GRID_POINTS_PER_TASK = 1200;

interface GridLayout {
  originXM: number;
  originYM: number;
  stepM: number;
  columnCount: number;
  rowCount: number;
}

/** Its arrays run row by row from the origin. */
export interface PlanSurface extends GridLayout {
  /** The part of the plan that can be drawn. The grid covers it. */
  bounds: PlanRectangle;
  values: number[];
  /** How far inside the drawn area each grid point is. Negative outside it. */
  marginsM: number[];
}

export interface PlanGrid extends Omit<GridLayout, 'rowCount'> {
  /** Null where the heatmap is blank. */
  values: (number | null)[];
}

function createGridLayout(
  bounds: PlanRectangle,
  stepM: number = MIN_STEP_M
): GridLayout {
  const [start, end] = getOppositeCorners(bounds);
  const originXM = Math.floor(start.xM / stepM) * stepM;
  const originYM = Math.floor(start.yM / stepM) * stepM;
  const columnCount = Math.ceil((end.xM - originXM) / stepM) + 1;
  const rowCount = Math.ceil((end.yM - originYM) / stepM) + 1;
  return columnCount * rowCount > MAX_GRID_POINT_COUNT
    ? createGridLayout(bounds, 2 * stepM)
    : { originXM, originYM, stepM, columnCount, rowCount };
}

/** Returns the distance from each point of a row to a position, up to `maxM`. */
function listRowDistancesM(
  { originXM, stepM, columnCount }: GridLayout,
  yM: number,
  positions: PlanPosition[],
  maxM: number
): number[] {
  const distancesM = new Array<number>(columnCount).fill(maxM);
  for (const position of positions) {
    const offsetYM = position.yM - yM;
    if (Math.abs(offsetYM) >= maxM) {
      continue;
    }
    const column = (position.xM - originXM) / stepM;
    const startIndex = Math.max(0, Math.ceil(column - maxM / stepM));
    const endIndex = Math.min(columnCount, column + maxM / stepM);
    for (let index = startIndex; index < endIndex; index += 1) {
      const offsetXM = (index - column) * stepM;
      const distanceM = Math.sqrt(offsetXM * offsetXM + offsetYM * offsetYM);
      distancesM[index] = Math.min(distancesM[index], distanceM);
    }
  }
  return distancesM;
}

/**
 * Works in short tasks. Resolves to null if `samples` is empty. The area nearer
 * to one of `blankPositions` than to any sample is not drawn.
 */
export async function interpolatePlan(
  planSize: PlanSize,
  samples: PlanSample[],
  blankPositions: PlanPosition[] = []
): Promise<PlanSurface | null> {
  if (samples.length === 0) {
    return null;
  }
  await yieldToEventLoop();
  const radiusM = getCoverageRadiusM(samples);
  await yieldToEventLoop();
  const mergedSamples = mergeSamples(samples);
  await yieldToEventLoop();
  const interpolate = await createInterpolator(mergedSamples);
  const bounds = getBoundingRectangle(
    getOppositeCorners(getBoundingRectangle(samples, radiusM)).map(corner =>
      clampToPlan(planSize, corner)
    )
  );
  const layout = createGridLayout(bounds);
  const { originXM, originYM, stepM, columnCount, rowCount } = layout;
  const surface: PlanSurface = { ...layout, bounds, values: [], marginsM: [] };
  // A smooth outline needs exact margins at the first grid points outside it.
  const maxDistanceM = radiusM + 2 * stepM;
  const rowsPerTask = Math.ceil(GRID_POINTS_PER_TASK / columnCount);
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex += 1) {
    if (rowIndex % rowsPerTask === 0) {
      await yieldToEventLoop();
    }
    const yM = originYM + rowIndex * stepM;
    const distancesM = listRowDistancesM(layout, yM, samples, maxDistanceM);
    const blankDistancesM = listRowDistancesM(
      layout,
      yM,
      blankPositions,
      radiusM
    );
    distancesM.forEach((distanceM, columnIndex) => {
      surface.values.push(interpolate(originXM + columnIndex * stepM, yM));
      surface.marginsM.push(blankDistancesM[columnIndex] - distanceM);
    });
  }
  return surface;
}

/** Returns the values that the heatmap shows. */
export function getPlanGrid(surface: PlanSurface): PlanGrid {
  const { originXM, originYM, stepM, columnCount, marginsM } = surface;
  const values = surface.values.map((value, index) =>
    marginsM[index] >= 0 ? value : null
  );
  return { originXM, originYM, stepM, columnCount, values };
}
