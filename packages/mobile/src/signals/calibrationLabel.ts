// The calibration of the phone or of a survey, in the user's words.
import type { Calibration } from '../models/calibration';
import type { Platform } from '../platform/Platform';
import type { CalibrationDefinition } from './SignalDefinition';

/** `platform` is null if `corrections` come from another phone. */
export function describeCalibration(
  calibration: CalibrationDefinition,
  corrections: Calibration,
  platform: Platform | null
): string {
  const correction = corrections[calibration.field];
  return correction === null
    ? 'Not calibrated'
    : calibration.describeCorrection(
        correction,
        platform && calibration.getDefaultCorrection(platform)
      );
}
