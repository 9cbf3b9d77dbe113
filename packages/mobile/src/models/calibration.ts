// The corrections that a phone or a survey applies to light and sound values.
import type { Survey } from './survey';

export type AmbientType = 'light' | 'sound';

export type Calibration = Pick<
  Survey,
  'lightCalibrationFactor' | 'soundCalibrationOffsetDb'
>;
