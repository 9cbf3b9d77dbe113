// Converts between a lighting target and the text of its form.
import { METRIC_DEFINITIONS } from '@wavetrail/shared';
import { z } from 'zod';

import { parseDecimalInput } from '../../helpers/decimalInput';
import { roundToDecimals } from '../../helpers/rounding';
import type { LightTarget } from '../../models/lightTarget';
import type { LightUnit } from '../../stores/settingsStore';
import { LIGHT_UNITS } from '../unitFormatter';

export const CUSTOM_TARGET_LABEL = 'Custom target';

/** The levels are in the user's light unit. */
type CustomTargetFields = Record<
  'meanLevel' | 'minLevel' | 'minUniformity',
  string
>;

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

export function createCustomTargetSchema(
  lightUnit: LightUnit
): z.ZodType<LightTarget, CustomTargetFields> {
  const levelMessage =
    'Enter a level above 0 with no thousands separator, such as 7.5 or 1000.';
  const levelSchema = createLimitSchema(
    LIGHT_UNITS[lightUnit].sizeLux,
    METRIC_DEFINITIONS.light.range.max,
    levelMessage
  );
  return z
    .object({
      meanLevel: levelSchema.pipe(z.number(levelMessage)),
      minLevel: levelSchema,
      minUniformity: createLimitSchema(
        1,
        1,
        'Enter a number from 0 to 1, such as 0.6.'
      ),
    })
    .transform(({ meanLevel, minLevel, minUniformity }) => ({
      label: CUSTOM_TARGET_LABEL,
      meanLux: meanLevel,
      minLux: minLevel,
      minUniformity,
    }));
}

export function getCustomTargetFields(
  target: LightTarget,
  lightUnit: LightUnit
): CustomTargetFields {
  const formatLevel = (lux: number | null): string =>
    lux === null
      ? ''
      : String(roundToDecimals(lux / LIGHT_UNITS[lightUnit].sizeLux, 2));
  return {
    meanLevel: formatLevel(target.meanLux),
    minLevel: formatLevel(target.minLux),
    minUniformity: String(target.minUniformity ?? ''),
  };
}
