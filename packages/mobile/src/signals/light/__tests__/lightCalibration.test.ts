import { UserFacingError } from '../../../helpers/errors';
import { calculateLightFactor } from '../lightCalibration';

it.each([
  [500, 0],
  [0, 500],
  [1.25, 1000],
  [5500, 500],
])(
  'refuses a reference of %d lx against %d lx',
  (referenceLux, uncalibratedLux) => {
    expect(() => calculateLightFactor(referenceLux, uncalibratedLux)).toThrow(
      UserFacingError
    );
  }
);
