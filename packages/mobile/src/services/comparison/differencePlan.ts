// Draws the changes between two series on a floor plan.
import { extent } from 'd3-array';

import type { ComparisonRules, LocationChange } from '../../models/comparison';
import type { PlanSize } from '../../models/floorPlan';
import {
  CHANGE_SCORE_BREAKS,
  getChangeClassIndex,
  getChangeScore,
  listChangeClasses,
  formatShortDifference,
} from '../../signals/comparison/changeLabels';
import type { ValueClass } from '../../signals/valueClasses';
import { createClassBands, type PlanHeatmap } from '../floorPlan/classBands';
import type { PlanMarker } from '../floorPlan/markerLayout';
import { interpolatePlan } from '../floorPlan/planSurface';

const CHANGE_SYMBOLS = { better: '↑', same: '=', worse: '↓' };

export function listDifferenceMarkers(
  locations: LocationChange[],
  rules: ComparisonRules
): PlanMarker[] {
  const classes = listChangeClasses(rules);
  return locations.flatMap(location => {
    const { key, planPosition, change, difference } = location;
    return planPosition
      ? {
          ...planPosition,
          id: key,
          text:
            difference === null
              ? CHANGE_SYMBOLS[change]
              : formatShortDifference(difference, rules.metric),
          color: classes[getChangeClassIndex(location, rules)].color,
          isFailing: change === 'worse',
        }
      : [];
  });
}

/**
 * Returns the legend of a floor plan. Its bands also pass through the classes
 * between those of `locations`, and a worse point is marked with a triangle.
 */
export function listDifferencePlanClasses(
  locations: LocationChange[],
  rules: ComparisonRules
): ValueClass[] {
  const [firstIndex = 0, lastIndex = 0] = extent(locations, location =>
    getChangeClassIndex(location, rules)
  );
  return listChangeClasses(rules)
    .slice(firstIndex, lastIndex + 1)
    .map(item =>
      item.shape === 'square' ? item : { ...item, shape: 'triangle' }
    );
}

/** Resolves to null if no location is on the plan. */
export async function createDifferenceHeatmap(
  planSize: PlanSize,
  locations: LocationChange[],
  rules: ComparisonRules
): Promise<PlanHeatmap | null> {
  const samples = locations.flatMap(location =>
    location.planPosition
      ? { ...location.planPosition, value: getChangeScore(location, rules) }
      : []
  );
  const surface = await interpolatePlan(planSize, samples);
  return (
    surface &&
    createClassBands(surface, {
      breaks: CHANGE_SCORE_BREAKS,
      classes: listChangeClasses(rules).reverse(),
    })
  );
}
