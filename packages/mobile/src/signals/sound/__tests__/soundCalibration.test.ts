import { UserFacingError } from '../../../helpers/errors';
import { calculateSoundOffsetDb } from '../soundCalibration';

it.each([
  [131, 100],
  [6.5, 65],
])(
  'refuses a reference of %d dB against %d dB',
  (referenceDb, uncalibratedDb) => {
    expect(() =>
      calculateSoundOffsetDb(referenceDb, uncalibratedDb, 112)
    ).toThrow(UserFacingError);
  }
);
