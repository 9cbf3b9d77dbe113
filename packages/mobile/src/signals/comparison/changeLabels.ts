// The words and the classes of a change between two levels.
import { METRIC_DEFINITIONS, type Metric } from '@wavetrail/shared';
import { scaleLinear } from 'd3-scale';

import {
  formatCount,
  formatNumber,
  formatShare,
  MISSING_VALUE,
} from '../../helpers/formatNumber';
import { roundToDecimals } from '../../helpers/rounding';
import {
  MIN_DIFFERENCE_DB,
  MIN_DIFFERENCE_RATIO,
  type Change,
  type ChangeSummary,
  type ComparisonBasis,
  type ComparisonRules,
  type LevelChange,
  type LocationLevel,
} from '../../models/comparison';
import { getDefinitionOfMetric, getValueScale } from '../signalDefinitions';
import { isIlluminance, type UnitFormatter } from '../unitFormatter';
import { STRENGTH_COLORS, type ValueClass } from '../valueClasses';

const SMALL_SCORE = 1.5;
const LARGE_SCORE = 2;
const MAX_SCORE = 3;
/** The limits between the classes of a change, from worst to best. */
export const CHANGE_SCORE_BREAKS = [-LARGE_SCORE, -1, 1, LARGE_SCORE];
const SCORES = [-MAX_SCORE, ...CHANGE_SCORE_BREAKS, MAX_SCORE];
// A change is large from 10 dB, or for light from half or twice the baseline.
const DECIBEL_SCORE_SCALE = scaleLinear(
  [-20, -10, -MIN_DIFFERENCE_DB, MIN_DIFFERENCE_DB, 10, 20],
  SCORES
).clamp(true);
const RATIO_SCORE_SCALE = scaleLinear(
  [-0.75, -0.5, -MIN_DIFFERENCE_RATIO, MIN_DIFFERENCE_RATIO, 1, 3],
  SCORES
).clamp(true);

const SAME_LABEL = 'About the same';

const CHANGE_COLORS = [
  STRENGTH_COLORS[5],
  '#74ADD1',
  '#B4B4BA',
  STRENGTH_COLORS[1],
  STRENGTH_COLORS[0],
];

export const LOCATION_NOUNS: Record<ComparisonBasis, string> = {
  heatCells: 'square',
  pointMeasurements: 'spot',
};

export function getChangeLabels({
  metric,
  isLowWorse,
}: ComparisonRules): Record<Change, string> {
  if (isIlluminance(metric)) {
    return { better: 'Brighter', same: SAME_LABEL, worse: 'Darker' };
  }
  if (METRIC_DEFINITIONS[metric].unit === 'dBm') {
    return { better: 'Better', same: SAME_LABEL, worse: 'Worse' };
  }
  return isLowWorse
    ? { better: 'Louder', same: SAME_LABEL, worse: 'Quieter' }
    : { better: 'Quieter', same: SAME_LABEL, worse: 'Louder' };
}

/** Returns five classes, from much better to much worse. */
export function listChangeClasses(rules: ComparisonRules): ValueClass[] {
  const { better, same, worse } = getChangeLabels(rules);
  const labels = [
    `Much ${better.toLowerCase()}`,
    better,
    same,
    worse,
    `Much ${worse.toLowerCase()}`,
  ];
  return labels.map((label, index) => ({
    label,
    color: CHANGE_COLORS[index],
    shape: index > labels.indexOf(same) ? 'notchedSquare' : 'square',
  }));
}

/**
 * Maps a change onto CHANGE_SCORE_BREAKS; a higher score is better. A gain or
 * loss of service, which has no difference, takes the extreme score.
 */
export function getChangeScore(
  { change, difference, isFromOutageShare }: LevelChange,
  { metric, isLowWorse }: ComparisonRules
): number {
  if (difference === null) {
    const score = isFromOutageShare ? SMALL_SCORE : MAX_SCORE;
    return { better: score, same: 0, worse: -score }[change];
  }
  const scale = isIlluminance(metric) ? RATIO_SCORE_SCALE : DECIBEL_SCORE_SCALE;
  return scale(difference) * (isLowWorse ? 1 : -1);
}

/** Returns an index into the result of listChangeClasses. */
export function getChangeClassIndex(
  levelChange: LevelChange,
  rules: ComparisonRules
): number {
  const isLarge = Math.abs(getChangeScore(levelChange, rules)) >= LARGE_SCORE;
  const indexes = { better: isLarge ? 0 : 1, same: 2, worse: isLarge ? 4 : 3 };
  return indexes[levelChange.change];
}

/** Has a sign and no "dB". Rounding never crosses the limit of a change. */
export function formatShortDifference(
  difference: number,
  metric: Metric
): string {
  const isRatio = isIlluminance(metric);
  const magnitude = Math.abs(difference) * (isRatio ? 100 : 1);
  const limit = isRatio ? MIN_DIFFERENCE_RATIO * 100 : MIN_DIFFERENCE_DB;
  const rounded = Math.min(
    Math.round(magnitude),
    roundToDecimals(magnitude, 7) < limit ? limit - 1 : Infinity
  );
  const prefix = difference > 0 && rounded > 0 ? '+' : '';
  return `${prefix}${formatNumber(Math.sign(difference) * rounded)}${isRatio ? '%' : ''}`;
}

export function formatDifference(difference: number, metric: Metric): string {
  const text = formatShortDifference(difference, metric);
  return isIlluminance(metric) ? text : `${text} dB`;
}

/** Returns the difference, or the change in words if it has none. */
export function formatChange(
  { change, difference }: LevelChange,
  rules: ComparisonRules
): string {
  return difference === null
    ? getChangeLabels(rules)[change]
    : formatDifference(difference, rules.metric);
}

/** A 2G or 3G value names its network type, since it is no RSRP. */
export function formatLevel(
  level: LocationLevel | null,
  metric: Metric,
  { formatQuantity }: UnitFormatter
): string {
  if (!level) {
    return MISSING_VALUE;
  }
  const { state, value, isSaturated } = level;
  if (state === 'noSignal') {
    return getValueScale(metric).noSignalClass.label;
  }
  const isLegacy = state === '2G' || state === '3G';
  if (value === null) {
    return isLegacy ? state : MISSING_VALUE;
  }
  const quantity = formatQuantity(
    metric,
    isIlluminance(metric) ? value : Math.round(value)
  );
  if (isLegacy) {
    return `${state}, ${quantity}`;
  }
  return isSaturated ? `≥${quantity}` : quantity;
}

/** Returns undefined unless outages are a minor part of `level`. */
export function describeOutage(
  { state, outageShare }: LocationLevel,
  metric: Metric
): string | undefined {
  const cause = getDefinitionOfMetric(metric).hasCarriers
    ? 'without LTE or 5G'
    : 'not heard';
  return state === 'signal' && outageShare > 0
    ? `${formatShare(outageShare)} ${cause}`
    : undefined;
}

/** As in "Better in 18 of 24 squares, worse in 2". The larger count is first. */
export function describeChangeCounts(
  { changeCounts, locationCount }: ChangeSummary,
  comparison: ComparisonRules & { basis: ComparisonBasis }
): string {
  const labels = getChangeLabels(comparison);
  const preposition = comparison.basis === 'heatCells' ? 'in' : 'at';
  const total = formatCount(locationCount, LOCATION_NOUNS[comparison.basis]);
  const [major, minor]: Change[] =
    changeCounts.better >= changeCounts.worse
      ? ['better', 'worse']
      : ['worse', 'better'];
  if (changeCounts[major] === 0) {
    return `${labels.same} ${preposition} ${locationCount > 2 ? 'all ' : ''}${total}`;
  }
  const minorCount = changeCounts[minor]
    ? formatNumber(changeCounts[minor])
    : 'none';
  return `${labels[major]} ${preposition} ${formatNumber(changeCounts[major])} of ${total}, ${labels[minor].toLowerCase()} ${preposition} ${minorCount}`;
}
