// Says how much the series of a comparison have in common, and what else differs.
import { extent } from 'd3-array';
import isEqual from 'fast-deep-equal';

import { formatCount, formatShare } from '../../helpers/formatNumber';
import {
  MIN_DIFFERENCE_DB,
  MIN_DIFFERENCE_RATIO,
  type SurveyComparison,
} from '../../models/comparison';
import type { Survey } from '../../models/survey';
import { describeCalibration } from '../calibrationLabel';
import { getSourceLabel } from '../measurementLabels';
import { getDefinitionOfMetric } from '../signalDefinitions';
import { isIlluminance } from '../unitFormatter';
import { LOCATION_NOUNS } from './changeLabels';
import { listSeriesLabels } from './seriesLabels';

const MIN_CONCLUSIVE_LOCATION_COUNT = 3;
const HOUR_MS = 3_600_000;
/** Daylight indoors changes noticeably over a longer time of day. */
const MAX_TIME_OF_DAY_GAP_HOURS = 2;

export interface ComparisonNote {
  text: string;
  /** True if the cause can account for a difference by itself. */
  isWarning: boolean;
}

/** As in "24 squares in common: 80% of Before and all of After." */
export function describeOverlap({
  series,
  locations,
  basis,
}: SurveyComparison): string {
  const total = formatCount(locations.length, LOCATION_NOUNS[basis]);
  const shares = series.map(
    ({ measuredLocationCount }) => locations.length / measuredLocationCount
  );
  if (locations.length === 0) {
    return `No ${LOCATION_NOUNS[basis]}s in common.`;
  }
  if (shares.every(share => share === 1)) {
    return `${total} in common: everything that was measured.`;
  }
  const parts = listSeriesLabels(series).map(
    ({ shortName }, index) =>
      `${shares[index] === 1 ? 'all' : formatShare(shares[index])} of ${shortName}`
  );
  return `${total} in common: ${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}.`;
}

export function describeMethod({ metric, basis }: SurveyComparison): string {
  const limit = isIlluminance(metric)
    ? formatShare(MIN_DIFFERENCE_RATIO)
    : `${MIN_DIFFERENCE_DB} dB`;
  const method = `Every figure covers only the ${LOCATION_NOUNS[basis]}s in common. A difference under ${limit} is about the same.`;
  return getDefinitionOfMetric(metric).hasCarriers
    ? `${method} Service beats no service, and reliable LTE or 5G beats 2G and 3G at any level.`
    : method;
}

/** Lists each series' value, or returns null if all the known ones are equal. */
function listDifferingValues(
  { series }: SurveyComparison,
  getValue: (survey: Survey) => string | null
): string | null {
  const values = series.map(({ survey }) => getValue(survey));
  return new Set(values.filter(Boolean)).size > 1
    ? listSeriesLabels(series)
        .map(({ letter }, index) => `${letter}: ${values[index] ?? 'unknown'}`)
        .join('; ')
    : null;
}

function describeCalibrations(comparison: SurveyComparison): string | null {
  const { calibration } = getDefinitionOfMetric(comparison.metric);
  const values =
    calibration &&
    listDifferingValues(comparison, survey =>
      describeCalibration(calibration, survey, null)
    );
  return values
    ? `The calibrations differ, which can explain a difference by itself (${values}).`
    : null;
}

function describeDevices(comparison: SurveyComparison): string | null {
  const values = listDifferingValues(comparison, survey => survey.deviceModel);
  return (
    values &&
    `Different phones can read different levels in the same place (${values}).`
  );
}

function describeSources({ series }: SurveyComparison): string | null {
  const sources = series.flatMap(({ survey }) => survey.followedSource ?? []);
  if (sources.length === 0) {
    return null;
  }
  if (sources.every(source => isEqual(source, sources[0]))) {
    return `Only “${getSourceLabel(sources[0])}” is compared.`;
  }
  const parts = listSeriesLabels(series).map(
    ({ letter }, index) => `${letter}: “${getSourceLabel(sources[index])}”`
  );
  return `Each survey follows a source of its own (${parts.join('; ')}).`;
}

/** A point measurement can lack a position, and so a known daylight period. */
function describeTimesOfDay({
  metric,
  basis,
  series,
}: SurveyComparison): string | null {
  const [minHours = 0, maxHours = 0] = extent(series, ({ survey }) => {
    const hours = (survey.startedAt - series[0].survey.startedAt) / HOUR_MS;
    return hours - 24 * Math.round(hours / 24);
  });
  return getDefinitionOfMetric(metric).hasDaylightPeriods &&
    basis === 'pointMeasurements' &&
    maxHours - minHours > MAX_TIME_OF_DAY_GAP_HOURS
    ? 'These surveys were taken at different times of day. Near windows, daylight can explain a difference by itself.'
    : null;
}

/** Warnings come first. */
export function listComparisonNotes(
  comparison: SurveyComparison
): ComparisonNote[] {
  const { locations, basis, incomparableLocationCount, daylightPeriod } =
    comparison;
  if (locations.length === 0) {
    return [];
  }
  const noun = LOCATION_NOUNS[basis];
  const warnings = [
    locations.length < MIN_CONCLUSIVE_LOCATION_COUNT &&
      `With only ${formatCount(locations.length, noun)} in common, this says nothing about a wider area.`,
    describeCalibrations(comparison),
    describeTimesOfDay(comparison),
  ];
  const remarks = [
    describeSources(comparison),
    describeDevices(comparison),
    daylightPeriod &&
      `Only readings ${daylightPeriod === 'daylight' ? 'in daylight' : 'after dark'} are compared.`,
    incomparableLocationCount > 0 &&
      `${formatCount(incomparableLocationCount, `more ${noun}`)} could not be compared, because a level or network type is missing or beyond the sensor’s range.`,
  ];
  return [...warnings, ...remarks].flatMap(text =>
    text ? { text, isWarning: warnings.includes(text) } : []
  );
}
