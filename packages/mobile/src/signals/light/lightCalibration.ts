// Calibrates the light sensor with a factor derived from a lux meter.
import { isInRange, type ValueRange } from '@wavetrail/shared';

import { UserFacingError } from '../../helpers/errors';
import { formatRatio } from '../../helpers/formatNumber';
import { roundToDecimals } from '../../helpers/rounding';
import type { CalibrationDefinition } from '../SignalDefinition';

/** A factor outside this range is more likely a typing error. */
const LIGHT_FACTOR_RANGE: ValueRange = { min: 0.1, max: 10 };
/** Many sensors count in whole lux, so a lower value gives no usable ratio. */
const MIN_UNCALIBRATED_LUX = 1;

/** At a greater tilt, light from above reads noticeably low. */
export const MAX_TILT_DEGREES = 10;

/** `tiltDegrees` is null on a phone without a gravity sensor. */
export function assertPhoneLevel(tiltDegrees: number | null): void {
  if (tiltDegrees !== null && tiltDegrees > MAX_TILT_DEGREES) {
    throw new UserFacingError(
      `The phone is tilted ${Math.round(tiltDegrees)}°. Lay it flat, face up, beside the meter and try again.`
    );
  }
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

export const LIGHT_CALIBRATION: CalibrationDefinition = {
  field: 'lightCalibrationFactor',
  instructions:
    'Lay this phone face up beside a lux meter, under steady light and clear of your own shadow. Then type the meter’s value.',
  getDefaultCorrection: () => 1,
  calculateCorrection: calculateLightFactor,
  applyCorrection: (uncalibratedLux, factor) => uncalibratedLux * factor,
  describeCorrection: factor => `Factor ${formatRatio(factor)}`,
  describeSensor: ({ lightSource }, { formatQuantity }) =>
    lightSource &&
    `This sensor reads up to ${formatQuantity('light', lightSource.maximumLux)} in steps of ${formatQuantity('light', lightSource.resolutionLux)}.`,
};
