// Turns interpolated surfaces into SVG paths, whose unit is one metre of the plan.
import { max } from 'd3-array';
import { contours } from 'd3-contour';

import { yieldToEventLoop } from '../../helpers/eventLoop';
import { clampToPlan, type PlanRectangle } from '../../models/floorPlan';
import type { ValueClass, ValueScale } from '../../signals/valueClasses';
import type { PlanSurface } from './planSurface';

export interface ClassBand {
  valueClass: ValueClass;
  /** Fill it with the `evenodd` rule. */
  path: string;
}

export interface PlanHeatmap {
  bounds: PlanRectangle;
  /** The area near enough to a measurement. Clip `bands` to it. */
  outlinePath: string;
  /** The classes that occur. Their areas do not overlap. */
  bands: ClassBand[];
}

function formatVertex(surface: PlanSurface, [x, y]: number[]): string {
  const { originXM, originYM, stepM, bounds } = surface;
  // d3-contour puts the grid point with index i at i + 0.5.
  const offset = clampToPlan(bounds, {
    xM: originXM + (x - 0.5) * stepM - bounds.xM,
    yM: originYM + (y - 0.5) * stepM - bounds.yM,
  });
  return `${(bounds.xM + offset.xM).toFixed(3)} ${(bounds.yM + offset.yM).toFixed(3)}`;
}

/** Traces the grid points that are at least `threshold`, in a task of its own. */
async function traceContour(
  surface: PlanSurface,
  values: number[],
  threshold: number
): Promise<string> {
  await yieldToEventLoop();
  return contours()
    .size([surface.columnCount, surface.rowCount])
    .contour(values, threshold)
    .coordinates.flat()
    .map(ring => ring.map(vertex => formatVertex(surface, vertex)).join('L'))
    .map(vertices => `M${vertices}Z`)
    .join('');
}

async function createHeatmap(
  surface: PlanSurface,
  bands: ClassBand[]
): Promise<PlanHeatmap> {
  return {
    bounds: surface.bounds,
    outlinePath: await traceContour(surface, surface.marginsM, 0),
    bands: bands.filter(({ path }) => path !== ''),
  };
}

export async function createClassBands(
  surface: PlanSurface,
  { breaks, classes }: Pick<ValueScale, 'breaks' | 'classes'>
): Promise<PlanHeatmap> {
  const wholeGridPath = await traceContour(
    surface,
    surface.values.map(() => 1),
    1
  );
  const paths = [wholeGridPath];
  for (const value of breaks) {
    paths.push(await traceContour(surface, surface.values, value));
  }
  const bands = classes.map((valueClass, index) => {
    const [lowerPath, upperPath = ''] = paths.slice(index);
    return {
      valueClass,
      path: lowerPath === upperPath ? '' : lowerPath + upperPath,
    };
  });
  return createHeatmap(surface, bands);
}

/**
 * Gives `classes[i]` the area in which `surfaces[i]` is the highest. The
 * surfaces must come from samples at the same positions.
 */
export async function createDominanceBands(
  surfaces: PlanSurface[],
  classes: ValueClass[]
): Promise<PlanHeatmap> {
  const bands: ClassBand[] = [];
  for (const [surfaceIndex, surface] of surfaces.entries()) {
    const others = surfaces.filter(other => other !== surface);
    const leads = surface.values.map(
      (value, index) =>
        value - (max(others, ({ values }) => values[index]) ?? value)
    );
    bands.push({
      valueClass: classes[surfaceIndex],
      path: await traceContour(surface, leads, 0),
    });
  }
  return createHeatmap(surfaces[0], bands);
}
