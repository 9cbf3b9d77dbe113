// Calibrates the microphone with an offset derived from a sound level meter.
import { getValidValue } from '@wavetrail/shared';

import { UserFacingError } from '../../helpers/errors';
import { formatNumber } from '../../helpers/formatNumber';
import { roundToDecimals } from '../../helpers/rounding';
import type { CalibrationDefinition } from '../SignalDefinition';

/** A larger correction is more likely a typing error. */
const MAX_SOUND_CORRECTION_DB = 40;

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

/** An offset includes the microphone's own, which means nothing to the user. */
function describeSoundOffset(
  offsetDb: number,
  defaultOffsetDb: number | null
): string {
  if (defaultOffsetDb === null) {
    return 'Calibrated';
  }
  const correctionDb = offsetDb - defaultOffsetDb;
  return `Correction ${correctionDb > 0 ? '+' : ''}${formatNumber(correctionDb, 1)} dB`;
}

export const SOUND_CALIBRATION: CalibrationDefinition = {
  field: 'soundCalibrationOffsetDb',
  instructions:
    'Hold this phone’s microphone beside a sound level meter in a steady noise, such as a fan. Then type the meter’s value.',
  getDefaultCorrection: ({ soundSource }) => soundSource?.defaultOffsetDb ?? 0,
  calculateCorrection: calculateSoundOffsetDb,
  applyCorrection: (uncalibratedDb, offsetDb, defaultOffsetDb) =>
    uncalibratedDb - defaultOffsetDb + offsetDb,
  describeCorrection: describeSoundOffset,
};
