// Derives a phone's calibration from the value on a reference meter.
import { getValidValue, isInRange, type ValueRange } from '@wavetrail/shared';

import { parseDecimalInput } from '../../../helpers/decimalInput';
import { UserFacingError } from '../../../helpers/errors';
import { roundToDecimals } from '../../../helpers/rounding';

/** A larger correction than these is more likely a typing error. */
const LIGHT_FACTOR_RANGE: ValueRange = { min: 0.1, max: 10 };
const MAX_SOUND_CORRECTION_DB = 40;

/** Many sensors count in whole lux, so a lower value gives no usable ratio. */
const MIN_UNCALIBRATED_LUX = 1;

export function parseReferenceValue(text: string): number {
  const value = parseDecimalInput(text);
  if (Number.isNaN(value)) {
    throw new UserFacingError(
      'Enter the meter’s value as a number with no thousands separator and at most two decimals, such as 1250 or 62.5.'
    );
  }
  return value;
}

export function calculateLightFactor(
  referenceLux: number,
  uncalibratedLux: number
): number {
  if (uncalibratedLux < MIN_UNCALIBRATED_LUX) {
    throw new UserFacingError(
      'It’s too dark to calibrate. Move to a well-lit place.'
    );
  }
  const factor = roundToDecimals(referenceLux / uncalibratedLux, 3);
  if (!isInRange(factor, LIGHT_FACTOR_RANGE)) {
    throw new UserFacingError(
      `That’s over ${LIGHT_FACTOR_RANGE.max} times more or less than this phone reads. Check the value and its unit.`
    );
  }
  return factor;
}

/** `uncalibratedDb` is the level measured with `defaultOffsetDb`. */
export function calculateSoundOffsetDb(
  referenceDb: number,
  uncalibratedDb: number,
  defaultOffsetDb: number
): number {
  if (getValidValue('sound', referenceDb) === null) {
    throw new UserFacingError('Enter a level from 0 to 130 dB.');
  }
  const correctionDb = referenceDb - uncalibratedDb;
  if (Math.abs(correctionDb) > MAX_SOUND_CORRECTION_DB) {
    throw new UserFacingError(
      `That’s more than ${MAX_SOUND_CORRECTION_DB} dB from what this phone reads. Check the value.`
    );
  }
  return roundToDecimals(defaultOffsetDb + correctionDb, 1);
}
