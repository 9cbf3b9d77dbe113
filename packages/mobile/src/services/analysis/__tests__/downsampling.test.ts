import { createPoints } from '../../../../test/seriesFactories';
import { downsampleChartPoints } from '../downsampling';

function createLongSeries(middleEntry) {
  return createPoints(
    Array.from({ length: 28_800 }, (_, index) =>
      index === 14_003 ? middleEntry : -90 + (index % 5)
    )
  );
}

test('an 8 h series is reduced to under 1,000 points', () => {
  expect(downsampleChartPoints(createLongSeries(-90)).length).toBeLessThan(
    1000
  );
});

test.each([
  ['dip', { value: -135 }],
  ['loss of service', { value: null, hasNoSignal: true }],
  ['gap', { value: -88, isAfterGap: true }],
])('a single %s survives', (name, entry) => {
  const expected = name === 'gap' ? { isAfterGap: true } : entry;

  expect(downsampleChartPoints(createLongSeries(entry))).toContainEqual(
    expect.objectContaining(expected)
  );
});
