// Converts stored values (lux, metres) to the user's units and formats them.
import { METRIC_DEFINITIONS, type Metric } from '@wavetrail/shared';

import {
  formatNumber,
  MISSING_VALUE,
  type FractionDigitCount,
} from '../helpers/formatNumber';
import type { DistanceUnit, LightUnit } from '../stores/settingsStore';

const METERS_PER_FOOT = 0.3048;

export const LIGHT_UNITS = {
  lux: { symbol: 'lx', sizeLux: 1 },
  footCandle: { symbol: 'fc', sizeLux: 1 / METERS_PER_FOOT ** 2 },
} as const;

export const DISTANCE_UNITS = {
  metric: {
    small: { symbol: 'm', sizeM: 1 },
    large: { symbol: 'km', sizeM: 1000 },
  },
  imperial: {
    small: { symbol: 'ft', sizeM: METERS_PER_FOOT },
    large: { symbol: 'mi', sizeM: 5280 * METERS_PER_FOOT },
  },
} as const;

export interface UnitFormatter {
  getUnitSymbol(metric: Metric): string;
  formatValue(metric: Metric, value: number | null): string;
  /** A value with its unit. */
  formatQuantity(metric: Metric, value: number | null): string;
  /** A short value for an axis or a legend, such as "30k". */
  formatTick(metric: Metric, value: number): string;
  formatDistance(distanceM: number): string;
  /** To a tenth of a metre or foot. */
  formatPlanLength(lengthM: number): string;
  /** Rounds a short distance to 50 m or 50 ft. */
  formatApproximateDistance(distanceM: number): string;
  /** The longest distance up to `maxDistanceM` that is 1, 2 or 5 × 10ⁿ units. */
  getRoundDistance(maxDistanceM: number): { distanceM: number; label: string };
}

/** Every other metric is in decibels, which are already logarithmic. */
export function isIlluminance(metric: Metric): boolean {
  return METRIC_DEFINITIONS[metric].unit === 'lux';
}

/** `size` is the number of stored units in one displayed unit. */
export function getDisplayUnit(
  metric: Metric,
  lightUnit: LightUnit
): { symbol: string; size: number } {
  const { symbol, sizeLux } = LIGHT_UNITS[lightUnit];
  return isIlluminance(metric)
    ? { symbol, size: sizeLux }
    : { symbol: METRIC_DEFINITIONS[metric].unit, size: 1 };
}

function getLightFractionDigits(value: number): FractionDigitCount {
  if (value < 1) {
    return 2;
  }
  return value < 100 ? 1 : 0;
}

export function createUnitFormatter(units: {
  lightUnit: LightUnit;
  distanceUnit: DistanceUnit;
}): UnitFormatter {
  function getUnitSymbol(metric: Metric): string {
    return getDisplayUnit(metric, units.lightUnit).symbol;
  }

  function convertValue(metric: Metric, value: number): number {
    return value / getDisplayUnit(metric, units.lightUnit).size;
  }

  function formatValue(metric: Metric, value: number | null): string {
    if (value === null) {
      return MISSING_VALUE;
    }
    if (!isIlluminance(metric)) {
      return formatNumber(value, 1);
    }
    const converted = convertValue(metric, value);
    return formatNumber(converted, getLightFractionDigits(converted));
  }

  function formatQuantity(metric: Metric, value: number | null): string {
    return value === null
      ? MISSING_VALUE
      : `${formatValue(metric, value)} ${getUnitSymbol(metric)}`;
  }

  function formatTick(metric: Metric, value: number): string {
    if (!isIlluminance(metric)) {
      return formatNumber(value);
    }
    const rounded = Number(convertValue(metric, value).toPrecision(2));
    return rounded >= 1000
      ? `${formatNumber(rounded / 1000, 1)}k`
      : formatNumber(rounded, 2);
  }

  function formatDistance(distanceM: number): string {
    const { small, large } = DISTANCE_UNITS[units.distanceUnit];
    if (distanceM < 1000 * small.sizeM) {
      return `${formatNumber(distanceM / small.sizeM)} ${small.symbol}`;
    }
    const distance = distanceM / large.sizeM;
    return `${formatNumber(distance, distance < 100 ? 1 : 0)} ${large.symbol}`;
  }

  function formatPlanLength(lengthM: number): string {
    const { sizeM, symbol } = DISTANCE_UNITS[units.distanceUnit].small;
    return `${formatNumber(lengthM / sizeM, 1)} ${symbol}`;
  }

  function formatApproximateDistance(distanceM: number): string {
    const stepM = 50 * DISTANCE_UNITS[units.distanceUnit].small.sizeM;
    return formatDistance(Math.max(1, Math.round(distanceM / stepM)) * stepM);
  }

  function getRoundDistance(maxDistanceM: number): {
    distanceM: number;
    label: string;
  } {
    const { small, large } = DISTANCE_UNITS[units.distanceUnit];
    const { sizeM, symbol } = maxDistanceM < large.sizeM ? small : large;
    const maxCount = maxDistanceM / sizeM;
    const power = 10 ** Math.floor(Math.log10(maxCount));
    const count =
      power * ([5, 2].find(digit => digit * power <= maxCount) ?? 1);
    return {
      distanceM: count * sizeM,
      label: `${formatNumber(count, 1)} ${symbol}`,
    };
  }

  return {
    getUnitSymbol,
    formatValue,
    formatQuantity,
    formatTick,
    formatDistance,
    formatPlanLength,
    formatApproximateDistance,
    getRoundDistance,
  };
}
