// Describes a target and its limits in the user's words.
import type { Metric } from '@wavetrail/shared';

import {
  formatAgainstLimits,
  formatNumber,
  formatRatio,
  joinDetails,
} from '../../helpers/formatNumber';
import type { LightingCheck } from '../../models/evaluation';
import {
  isSameTarget,
  type LevelTarget,
  type Target,
} from '../../models/target';
import { getDefinitionOfMetric } from '../signalDefinitions';
import type { UnitFormatter } from '../unitFormatter';

export function formatRequiredShare({ requiredShare }: LevelTarget): string {
  return `${formatNumber(requiredShare * 100, 2)}%`;
}

/** Returns the limits without the label, as in "LTE or 5G, at least −105 dBm". */
export function describeTargetLimits(
  target: Target,
  metric: Metric,
  { formatQuantity }: UnitFormatter
): string {
  if (target.kind === 'lighting') {
    const { meanLux, minLux, minUniformity } = target;
    return joinDetails(
      `Mean ${formatQuantity(metric, meanLux)}`,
      minLux !== null && `Min ${formatQuantity(metric, minLux)}`,
      minUniformity !== null && `U0 ${formatRatio(minUniformity)}`
    );
  }
  const limit = `${target.kind === 'maximum' ? 'At most' : 'At least'} ${formatQuantity(metric, target.level)}`;
  return getDefinitionOfMetric(metric).hasCarriers
    ? `${limit} on ${target.isLteRequired ? 'LTE or 5G' : 'any network'}`
    : limit;
}

/** Completes "61% of 4.7 km …". */
export function getResultPhrase(
  target: LevelTarget,
  metric: Metric,
  { formatQuantity }: UnitFormatter
): string {
  const preset = getDefinitionOfMetric(metric).targets.presets.find(item =>
    isSameTarget(item.target, target)
  );
  const verb = target.kind === 'maximum' ? 'stayed within' : 'reached';
  return (
    preset?.resultPhrase ??
    `${verb} ${formatQuantity(metric, target.level)}${target.isLteRequired ? ' on LTE or 5G' : ''}`
  );
}

/** Rounding never makes a missed limit look met. */
export function formatLightingCheck(
  { quantity, required, actual, verdict }: LightingCheck,
  { formatQuantity }: UnitFormatter
): Record<'actual' | 'required', string> {
  const formatValue = (value: number): string =>
    quantity === 'uniformity'
      ? formatRatio(value)
      : formatQuantity('light', value);
  return {
    actual: formatAgainstLimits(
      actual,
      verdict === 'notMet' ? [required] : [],
      formatValue
    ),
    required: formatValue(required),
  };
}
