import { expect, test } from 'vitest';

import { createHeatSample } from '../heatSamples';

const LTE_READING = {
  signalType: 'cellular',
  networkType: 'LTE',
  isUsable: true,
  values: { signalStrength: -95, rsrp: -95 },
};

test('a usable reading contributes its values', () => {
  expect(createHeatSample(LTE_READING)).toEqual({
    values: LTE_READING.values,
    isMeasured: true,
  });
});

test('a stale cellular reading is a sample without values', () => {
  expect(createHeatSample({ ...LTE_READING, isUsable: false })).toEqual({
    values: {},
    isMeasured: false,
  });
});

test('a usable cellular reading is measured even without values', () => {
  expect(createHeatSample({ ...LTE_READING, values: {} })).toEqual({
    values: {},
    isMeasured: true,
  });
});

test('a reading without service is measured and has no values', () => {
  expect(createHeatSample({ ...LTE_READING, networkType: 'none' })).toEqual({
    values: {},
    isMeasured: true,
  });
});

test.each([
  ['a stale scan', { isUsable: false, values: { wifi: -60 } }],
  ['an empty scan', { isUsable: true, values: {} }],
])('%s contributes nothing', (_name, fields) => {
  expect(
    createHeatSample({ signalType: 'wifi', networkType: null, ...fields })
  ).toBeNull();
});
