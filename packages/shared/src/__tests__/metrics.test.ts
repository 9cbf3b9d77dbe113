import { expect, test } from 'vitest';

import { getSignalStrengthRange, getValidValue } from '../metrics';

test.each([
  ['rsrp', -140, -140],
  ['rsrp', -44, -44],
  ['rsrp', -43, null],
  ['sinr', -1, -1],
  ['sinr', 2147483647, null],
  ['light', 0, 0],
  ['light', 100_001, null],
  ['sound', NaN, null],
])('getValidValue(%s, %d) is %s', (metric, value, expected) => {
  expect(getValidValue(metric, value)).toBe(expected);
});

test.each([
  ['LTE', { min: -140, max: -44 }],
  ['3G', { min: -120, max: -25 }],
  ['unknown', { min: -140, max: -25 }],
])('signal strength on %s has its own range', (networkType, expected) => {
  expect(getSignalStrengthRange(networkType)).toEqual(expected);
});
