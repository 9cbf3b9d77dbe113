import { createUnitFormatter } from '../unitFormatter';

const metricFormatter = createUnitFormatter({
  lightUnit: 'lux',
  distanceUnit: 'metric',
});
const imperialFormatter = createUnitFormatter({
  lightUnit: 'footCandle',
  distanceUnit: 'imperial',
});

test('light is shown in foot-candles if chosen', () => {
  expect(imperialFormatter.formatQuantity('light', 1076.39)).toBe('100 fc');
});

test('the light unit does not affect other metrics', () => {
  expect(imperialFormatter.formatQuantity('rsrp', -95)).toBe('−95 dBm');
});

test('a distance is shown in the chosen unit', () => {
  expect(
    [metricFormatter, imperialFormatter].map(formatter =>
      formatter.formatDistance(160_934)
    )
  ).toEqual(['161 km', '100 mi']);
});

test.each([
  ['metric', 466, '450 m', '200 m'],
  ['metric', 7400, '7.4 km', '5 km'],
  ['imperial', 153, '500 ft', '500 ft'],
  ['imperial', 4000, '2.5 mi', '2 mi'],
])(
  'in %s units, %i m is about %s and holds a scale bar of %s',
  (distanceUnit, distanceM, expectedText, expectedLabel) => {
    const formatter = createUnitFormatter({ lightUnit: 'lux', distanceUnit });

    expect([
      formatter.formatApproximateDistance(distanceM),
      formatter.getRoundDistance(distanceM).label,
    ]).toEqual([expectedText, expectedLabel]);
  }
);
