// Decides which of two levels at one location is better, and sums up changes.
import { count, mean, sort } from 'd3-array';

import {
  MIN_DIFFERENCE_DB,
  MIN_DIFFERENCE_RATIO,
  type Change,
  type ChangeSummary,
  type ComparisonRules,
  type LevelChange,
  type LocationLevel,
  type SignalState,
} from '../../models/comparison';
import { isIlluminance } from '../../signals/unitFormatter';
import { MIN_COVERED_RSRP_DBM } from '../heatmap/carrierCoverage';

/** A gap of this size between two outage shares weighs as much as the values. */
const MIN_OUTAGE_SHARE_GAP = 0.25;

/** Absorbs floating-point error in an amount that is exactly on a threshold. */
const TOLERANCE = 1e-9;

const STATE_RANKS: Record<SignalState, number> = {
  noSignal: 0,
  '2G': 1,
  '3G': 2,
  unknownNetwork: 3,
  signal: 3,
};

function getChange(score: number): Change {
  if (score === 0) {
    return 'same';
  }
  return score > 0 ? 'better' : 'worse';
}

function getSignificantSign(amount: number, threshold: number): number {
  return Math.abs(amount) < threshold - TOLERANCE ? 0 : Math.sign(amount);
}

function compareStates(
  baseline: LocationLevel,
  candidate: LocationLevel
): Change | null {
  const isGain = STATE_RANKS[candidate.state] > STATE_RANKS[baseline.state];
  const [lower, higher] = isGain
    ? [baseline, candidate]
    : [candidate, baseline];
  const change = isGain ? 'better' : 'worse';
  if (lower.state === 'noSignal' || higher.state === '3G') {
    return change;
  }
  if (lower.state === 'unknownNetwork' || higher.state === 'unknownNetwork') {
    return null;
  }
  // LTE that is too weak for reliable data is no gain over 2G or 3G.
  const isWeak = higher.value !== null && higher.value < MIN_COVERED_RSRP_DBM;
  return isWeak ? 'same' : change;
}

/** Returns 1 if `candidate` has far fewer outages, −1 if far more, or else 0. */
function compareOutageShares(
  baseline: LocationLevel,
  candidate: LocationLevel
): number {
  const getSign = (key: 'noSignalShare' | 'outageShare'): number =>
    getSignificantSign(baseline[key] - candidate[key], MIN_OUTAGE_SHARE_GAP);
  return getSign('noSignalShare') || getSign('outageShare');
}

function compareValues(
  baseline: LocationLevel,
  candidate: LocationLevel,
  { metric, isLowWorse }: ComparisonRules
): LevelChange | null {
  if (baseline.value === null || candidate.value === null) {
    return null;
  }
  const isRatio = isIlluminance(metric);
  const delta = candidate.value - baseline.value;
  const difference = isRatio && delta !== 0 ? delta / baseline.value : delta;
  const sign = getSignificantSign(
    difference,
    isRatio ? MIN_DIFFERENCE_RATIO : MIN_DIFFERENCE_DB
  );
  // A saturated value is a lower limit, so it can only prove itself higher.
  if (
    (baseline.isSaturated && sign >= 0) ||
    (candidate.isSaturated && sign <= 0)
  ) {
    return null;
  }
  const valueScore = isLowWorse ? sign : -sign;
  const change = getChange(
    valueScore + (isLowWorse ? compareOutageShares(baseline, candidate) : 0)
  );
  if (change !== getChange(valueScore)) {
    return { change, difference: null, isFromOutageShare: true };
  }
  return {
    change,
    difference: Number.isFinite(difference) ? difference : null,
  };
}

/** Returns null if an unknown value or network type leaves it undecided. */
export function compareLevels(
  baseline: LocationLevel,
  candidate: LocationLevel,
  rules: ComparisonRules
): LevelChange | null {
  if (baseline.state !== candidate.state) {
    const change = rules.isLowWorse
      ? compareStates(baseline, candidate)
      : compareStates(candidate, baseline);
    return change && { change, difference: null };
  }
  return baseline.state === 'noSignal'
    ? { change: 'same', difference: null }
    : compareValues(baseline, candidate, rules);
}

/** Returns the middle item twice if the length of `sortedItems` is odd. */
function getMiddleItems<Item>(sortedItems: Item[]): Item[] {
  const middleIndex = (sortedItems.length - 1) / 2;
  return sortedItems.length === 0
    ? []
    : [Math.floor, Math.ceil].map(round => sortedItems[round(middleIndex)]);
}

/** An outage ranks below every value, so a few good values give no good median. */
export function getMedianLevel(levels: LocationLevel[]): LocationLevel | null {
  const [lower = null, upper] = getMiddleItems(
    sort(
      levels,
      ({ state }) => STATE_RANKS[state],
      ({ value }) => value ?? -Infinity
    )
  );
  return lower && lower.state === upper.state
    ? { ...upper, value: mean([lower.value, upper.value]) ?? null }
    : lower;
}

/** A change without a difference sorts beyond every difference. */
function getMedianDifference(
  changes: LevelChange[],
  { isLowWorse }: ComparisonRules
): number | null {
  const bestDifference = isLowWorse ? Infinity : -Infinity;
  const sortKeys = { better: bestDifference, same: 0, worse: -bestDifference };
  const [lower = null, upper = null] = getMiddleItems(
    sort(changes, ({ change, difference }) => difference ?? sortKeys[change])
  ).map(({ difference }) => difference);
  const isRepresentative =
    count(changes, ({ difference }) => difference) * 2 > changes.length;
  return isRepresentative && lower !== null && upper !== null
    ? (lower + upper) / 2
    : null;
}

export function summarizeChanges(
  changes: LevelChange[],
  rules: ComparisonRules
): ChangeSummary {
  const changeCounts = { better: 0, same: 0, worse: 0 };
  for (const { change } of changes) {
    changeCounts[change] += 1;
  }
  return {
    locationCount: changes.length,
    changeCounts,
    medianDifference: getMedianDifference(changes, rules),
  };
}
