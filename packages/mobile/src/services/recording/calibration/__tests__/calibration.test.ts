import { UserFacingError } from '../../../../helpers/errors';
import {
  calculateLightFactor,
  calculateSoundOffsetDb,
  parseReferenceValue,
} from '../calibration';

it.each([
  ['1,25', 1.25],
  [' 1.25 ', 1.25],
  ['500', 500],
  [',5', 0.5],
  ['0,125', 0.125],
])('parses "%s" as %d', (text, expected) => {
  expect(parseReferenceValue(text)).toBe(expected);
});

it.each(['', '-5', '1e3', '12 lx', '1,250.5'])('refuses "%s"', text => {
  expect(() => parseReferenceValue(text)).toThrow(UserFacingError);
});

it.each(['1,250', '1.250'])('refuses "%s" as ambiguous', text => {
  expect(() => parseReferenceValue(text)).toThrow('no thousands separator');
});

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
