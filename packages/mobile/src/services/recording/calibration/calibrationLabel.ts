// The calibration of the phone or of a survey, in the user's words.
import { formatNumber, formatRatio } from '../../../helpers/formatNumber';
import type { Survey } from '../../../models/survey';

type Calibration = Pick<
  Survey,
  'lightCalibrationFactor' | 'soundCalibrationOffsetDb'
>;

export function describeCalibration(
  signalType: 'light' | 'sound',
  { lightCalibrationFactor, soundCalibrationOffsetDb }: Calibration
): string {
  if (signalType === 'light' && lightCalibrationFactor !== null) {
    return `Factor ${formatRatio(lightCalibrationFactor)}`;
  }
  if (signalType === 'sound' && soundCalibrationOffsetDb !== null) {
    return `Offset ${formatNumber(soundCalibrationOffsetDb, 1)} dB`;
  }
  return 'Not calibrated';
}
