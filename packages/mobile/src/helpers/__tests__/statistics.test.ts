import {
  getDistribution,
  getPercentile,
  getWeightedMedian,
} from '../statistics';

test('a distribution sorts negative values numerically', () => {
  expect(getDistribution([-9, -100, -80])).toEqual({
    mean: -63,
    min: -100,
    max: -9,
    values: [-100, -80, -9],
  });
});

test.each([
  [5, 11.5],
  [50, 25],
  [95, 38.5],
])('percentile %d interpolates between ranks', (percent, expected) => {
  expect(getPercentile(getDistribution([10, 20, 30, 40]), percent)).toBeCloseTo(
    expected
  );
});

test('the weighted median of equal weights is the ordinary median', () => {
  expect(
    getWeightedMedian([1, 2, 3, 4].map(value => ({ value, weight: 1 })))
  ).toBe(2.5);
});
