// The share of a set of items that falls in each class.
import { NETWORK_TYPES, type HeatCell } from '@wavetrail/shared';

import type { Distribution } from '../helpers/Distribution';
import {
  NETWORK_TYPE_CLASSES,
  type ValueClass,
  type ValueScale,
} from './valueClasses';

export interface ClassShare {
  valueClass: ValueClass;
  /** 0 to 1. */
  share: number;
}

/** Returns the classes that occur, in the order of `classes`. */
export function getClassShares<Item>(
  classes: ValueClass[],
  items: Item[],
  getClass: (item: Item) => ValueClass,
  getWeight: (item: Item) => number = () => 1
): ClassShare[] {
  const weights = new Map<ValueClass, number>();
  let totalWeight = 0;
  for (const item of items) {
    const valueClass = getClass(item);
    const weight = getWeight(item);
    weights.set(valueClass, (weights.get(valueClass) ?? 0) + weight);
    totalWeight += weight;
  }
  return classes
    .map(valueClass => ({
      valueClass,
      share: (weights.get(valueClass) ?? 0) / totalWeight,
    }))
    .filter(({ share }) => share > 0);
}

/** Returns the classes that occur in `distribution`, highest first. */
export function getValueShares(
  { breaks, classes }: ValueScale,
  distribution: Distribution
): ClassShare[] {
  return distribution
    .getShares(breaks)
    .map((share, index) => ({ valueClass: classes[index], share }))
    .filter(({ share }) => share > 0)
    .reverse();
}

export function getNetworkTypeShares(
  breakdown: HeatCell['breakdown']
): ClassShare[] {
  return getClassShares(
    NETWORK_TYPES.map(networkType => NETWORK_TYPE_CLASSES[networkType]),
    breakdown,
    entry => NETWORK_TYPE_CLASSES[entry.networkType ?? 'unknown'],
    entry => entry.sampleCount
  );
}
