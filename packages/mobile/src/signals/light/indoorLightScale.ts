// The classes of light on a floor plan. Their limits are the levels that
// workplaces are designed to, so a room's target is the edge of a band.
import { interpolatePlasma } from 'd3-scale-chromatic';

import { createScale } from '../valueClasses';

export const INDOOR_LIGHT_SCALE = createScale(
  [50, 100, 200, 300, 500, 750, 1000, 2000, 5000],
  [
    'Dark',
    'Dim',
    'Corridor',
    'Canteen',
    'Reception',
    'Office',
    'Drawing office',
    'Precision work',
    'Very bright',
    'Daylight',
  ],
  [0.04, 0.17, 0.29, 0.41, 0.53, 0.64, 0.74, 0.83, 0.91, 0.99].map(
    interpolatePlasma
  )
);
