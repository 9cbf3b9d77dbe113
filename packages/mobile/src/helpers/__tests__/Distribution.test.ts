import { quantile, range } from 'd3-array';

import { Distribution } from '../Distribution';

function createDistribution(values, weights = []) {
  const distribution = new Distribution();
  values.forEach((value, index) =>
    distribution.addValue(value, weights[index])
  );
  return distribution;
}

test('negative values have their mean and extremes', () => {
  expect(createDistribution([-9, -100, -80])).toMatchObject({
    mean: -63,
    min: -100,
    max: -9,
  });
});

test.each([
  [5, 11.5],
  [50, 25],
  [95, 38.5],
])('percentile %d interpolates between ranks', (percent, expected) => {
  expect(
    createDistribution([10, 20, 30, 40]).getPercentile(percent)
  ).toBeCloseTo(expected);
});

test.each([0, 25, 50, 100])(
  'percentile %d is exact over several chunks',
  percent => {
    const values = range(10_001).map(index => 1000 * Math.sin(index % 9000));

    expect(createDistribution(values).getPercentile(percent)).toBe(
      quantile(values, percent / 100)
    );
  }
);

test('a median of zero has no sign', () => {
  expect(createDistribution([-3, 0, 7]).getPercentile(50)).toBe(0);
});

test('the weighted median of equal weights is the ordinary median', () => {
  expect(createDistribution([1, 2, 3, 4]).getWeightedMedian()).toBe(2.5);
});

test('a value without weight does not move the median', () => {
  expect(createDistribution([1, 2, 9], [1, 0, 1]).getWeightedMedian()).toBe(5);
});

test('a value on a break counts in the share above it', () => {
  expect(createDistribution([1, 2, 3, 4]).getShares([2, 9])).toEqual([
    0.25, 0.75, 0,
  ]);
});
