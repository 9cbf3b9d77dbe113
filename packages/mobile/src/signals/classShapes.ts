// The outline of each class shape in a unit square, with y upwards. The map and
// the legend draw the same outlines, so that colour is never the only cue.
import type { ClassShape } from './valueClasses';

export const SHAPE_VERTICES: Record<ClassShape, [x: number, y: number][]> = {
  square: [
    [0, 0],
    [1, 0],
    [1, 1],
    [0, 1],
  ],
  notchedSquare: [
    [0, 0],
    [1, 0],
    [1, 0.45],
    [0.45, 1],
    [0, 1],
  ],
  diamond: [
    [0.5, 0.04],
    [0.96, 0.5],
    [0.5, 0.96],
    [0.04, 0.5],
  ],
  triangle: [
    [0.5, 0.05],
    [1, 0.92],
    [0, 0.92],
  ],
  cross: [
    [0.24, 0.06],
    [0.5, 0.32],
    [0.76, 0.06],
    [0.94, 0.24],
    [0.68, 0.5],
    [0.94, 0.76],
    [0.76, 0.94],
    [0.5, 0.68],
    [0.24, 0.94],
    [0.06, 0.76],
    [0.32, 0.5],
    [0.06, 0.24],
  ],
};
