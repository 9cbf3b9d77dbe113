// The calibration of the phone or of a survey, in the user's words.
import type { Calibration } from '../models/calibration';
import type { CalibrationDefinition } from './SignalDefinition';

export function describeCalibration(
  calibration: CalibrationDefinition,
  corrections: Calibration
): string {
  const correction = corrections[calibration.field];
  return correction === null
    ? 'Not calibrated'
    : calibration.describeCorrection(correction);
}
