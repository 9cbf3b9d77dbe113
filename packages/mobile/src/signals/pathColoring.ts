// Chooses the class, and so the colour, of each point of a survey's path.
import { isLegacyNetworkType } from '@wavetrail/shared';

import { isUsable } from '../models/reading';
import type { RoutePoint } from '../models/series';
import {
  getRating,
  LEGACY_ONLY_CLASS,
  type ValueClass,
  type ValueScale,
} from './valueClasses';

export interface PathColoring {
  /** Returns null if `point` did not measure what the colours show. */
  getClass(point: RoutePoint): ValueClass | null;
  /**
   * A long path is downsampled into buckets of one class each. A bucket takes the
   * first of these classes that occurs in it, or else its most frequent class.
   */
  priorityClasses: ValueClass[];
  /** The class of a bucket that it half fills, unless `priorityClasses[0]` occurs. */
  majorityClass?: ValueClass;
  /** If true, a stale point without a class keeps the last class for MAX_STALE_AGE_MS. */
  isStaleValueContinued?: boolean;
  /** The legend shows it as a ramp. */
  scale?: ValueScale;
  /** The legend names those of these classes that the path has. */
  legendClasses: ValueClass[];
  /** Explains colours that are too many to name. */
  legendNote?: string;
}

export function createValueColoring(
  scale: ValueScale,
  isStaleValueContinued: boolean
): PathColoring {
  const { classes, isLowWorse, noSignalClass } = scale;
  return {
    getClass(point) {
      if (point.hasNoSignal) {
        return noSignalClass;
      }
      if (point.value === null && !point.isAboveRange) {
        return isLegacyNetworkType(point.networkType)
          ? LEGACY_ONLY_CLASS
          : null;
      }
      return isUsable(point) ? getRating(scale, point) : null;
    },
    priorityClasses: [
      noSignalClass,
      ...(isLowWorse ? classes : [...classes].reverse()),
    ],
    majorityClass: LEGACY_ONLY_CLASS,
    isStaleValueContinued,
    scale,
    legendClasses: [noSignalClass, LEGACY_ONLY_CLASS],
  };
}

const HIGHLIGHTED_CLASS: ValueClass = {
  label: 'Highlighted',
  color: '#0A6CE6',
  shape: 'square',
};
const DIMMED_CLASS: ValueClass = {
  label: 'Dimmed',
  color: '#B9B9C0',
  shape: 'square',
};

/** Dims the path, except for the points that `isHighlighted` accepts. */
export function createHighlightColoring(
  isHighlighted: (point: RoutePoint) => boolean
): PathColoring {
  return {
    getClass: point =>
      isHighlighted(point) ? HIGHLIGHTED_CLASS : DIMMED_CLASS,
    priorityClasses: [HIGHLIGHTED_CLASS],
    legendClasses: [],
  };
}
