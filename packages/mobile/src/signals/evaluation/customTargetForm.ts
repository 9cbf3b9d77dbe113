// The fields and rules of the form in which the user enters a custom target.
import { isInRange, METRIC_DEFINITIONS, type Metric } from '@wavetrail/shared';
import { z } from 'zod';

import { parseDecimalInput } from '../../helpers/decimalInput';
import { formatNumber } from '../../helpers/formatNumber';
import { roundToDecimals } from '../../helpers/rounding';
import {
  CUSTOM_TARGET_LABEL,
  DEFAULT_REQUIRED_SHARE,
  type LevelTarget,
  type LightTarget,
  type Target,
} from '../../models/target';
import type { LightUnit } from '../../stores/settingsStore';
import { getDefinitionOfMetric } from '../signalDefinitions';
import { LIGHT_UNITS } from '../unitFormatter';

type FieldTexts = Record<string, string>;

export interface CustomTargetForm {
  fields: { name: string; label: string; hint?: string }[];
  defaultTexts: FieldTexts;
  schema: z.ZodType<Target, FieldTexts>;
}

/** An empty field gives null. The limits apply after multiplying by `factor`. */
function createLimitSchema(
  factor: number,
  max: number,
  message: string
): z.ZodType<number | null, string> {
  return z
    .string()
    .trim()
    .transform(text => (text === '' ? null : parseDecimalInput(text) * factor))
    .refine(value => value === null || (value > 0 && value <= max), message);
}

function createLightingSchema(sizeLux: number): CustomTargetForm['schema'] {
  const levelMessage =
    'Enter a level above 0 with no thousands separator, such as 7.5 or 1000.';
  const levelSchema = createLimitSchema(
    sizeLux,
    METRIC_DEFINITIONS.light.range.max,
    levelMessage
  );
  return z
    .object({
      meanLux: levelSchema.pipe(z.number(levelMessage)),
      minLux: levelSchema,
      minUniformity: createLimitSchema(
        1,
        1,
        'Enter a number from 0 to 1, such as 0.6.'
      ),
    })
    .refine(({ meanLux, minLux }) => !(minLux && meanLux && minLux > meanLux), {
      path: ['minLux'],
      error: 'The minimum can’t be above the mean.',
    })
    .transform((limits): LightTarget => ({
      kind: 'lighting',
      label: CUSTOM_TARGET_LABEL,
      ...limits,
    }));
}

function createLightingForm(
  target: LightTarget,
  lightUnit: LightUnit
): CustomTargetForm {
  const { symbol, sizeLux } = LIGHT_UNITS[lightUnit];
  const formatLevel = (lux: number | null): string =>
    lux === null ? '' : String(roundToDecimals(lux / sizeLux, 2));
  return {
    fields: [
      { name: 'meanLux', label: `Mean (${symbol})` },
      { name: 'minLux', label: `Minimum (${symbol})`, hint: 'Optional.' },
      {
        name: 'minUniformity',
        label: 'Uniformity U0',
        hint: 'Optional, from 0 to 1.',
      },
    ],
    defaultTexts: {
      meanLux: formatLevel(target.meanLux),
      minLux: formatLevel(target.minLux),
      minUniformity: String(target.minUniformity ?? ''),
    },
    schema: createLightingSchema(sizeLux),
  };
}

/** A level in dBm is negative with or without its sign, which iOS's keypad lacks. */
function parseLevel(text: string, metric: Metric): number {
  return METRIC_DEFINITIONS[metric].unit === 'dBm'
    ? -parseDecimalInput(text.replace(/^\s*[-−–]/, ''))
    : parseDecimalInput(text);
}

function createLevelForm(
  target: LevelTarget | null,
  metric: Metric
): CustomTargetForm {
  const { unit, range } = METRIC_DEFINITIONS[metric];
  const isMaximum = getDefinitionOfMetric(metric).targets.kind === 'maximum';
  const rangeText = `${formatNumber(range.min)} to ${formatNumber(range.max)}`;
  const requiredShare = target?.requiredShare ?? DEFAULT_REQUIRED_SHARE;
  const percentMessage = 'Enter a percentage above 0 and up to 100.';
  return {
    fields: [
      {
        name: 'level',
        label: `${isMaximum ? 'Maximum' : 'Minimum'} (${unit})`,
        hint: `From ${rangeText}.${unit === 'dBm' ? ' The minus sign is optional.' : ''}`,
      },
      {
        name: 'requiredPercent',
        label: 'Share needed (%)',
        hint: 'Of the route, or of the spots.',
      },
    ],
    defaultTexts: {
      level: String(target?.level ?? ''),
      requiredPercent: String(roundToDecimals(requiredShare * 100, 2)),
    },
    schema: z
      .object({
        level: z
          .string()
          .transform(text => parseLevel(text, metric))
          .refine(
            level => isInRange(level, range),
            `Enter a level from ${rangeText}.`
          ),
        requiredPercent: createLimitSchema(1, 100, percentMessage).pipe(
          z.number(percentMessage)
        ),
      })
      .transform(({ level, requiredPercent }): LevelTarget => ({
        kind: isMaximum ? 'maximum' : 'minimum',
        label: CUSTOM_TARGET_LABEL,
        level,
        isLteRequired: false,
        requiredShare: roundToDecimals(requiredPercent / 100, 6),
      })),
  };
}

/** The fields start with the limits of `target`. */
export function createCustomTargetForm(
  target: Target | null,
  metric: Metric,
  lightUnit: LightUnit
): CustomTargetForm {
  return target?.kind === 'lighting'
    ? createLightingForm(target, lightUnit)
    : createLevelForm(target, metric);
}
