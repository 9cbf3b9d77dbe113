import { createPoints, reducePoints } from '../../../../test/seriesFactories';
import { DisplayPointCollector, downsampleChartPoints } from '../downsampling';

function createLongSeries(pointCount, middleEntry = -90) {
  return createPoints(
    Array.from({ length: pointCount }, (_, index) =>
      index === 14_003 ? middleEntry : -90 + (index % 5)
    )
  );
}

function collectDisplayPoints(points, totalPointCount = points.length) {
  return reducePoints(new DisplayPointCollector(totalPointCount), points);
}

test('the chart of an 8 h series has under 1,000 points', () => {
  expect(downsampleChartPoints(createLongSeries(28_800)).length).toBeLessThan(
    1000
  );
});

test('idle hours cost the chart no detail', () => {
  const points = createLongSeries(3600);
  const lastPoint = { ...points.at(-1), t: 24 * 3_600_000 };
  const idlePeriods = [[points.at(-1).t, lastPoint.t]];

  expect(
    downsampleChartPoints([...points, lastPoint], idlePeriods).length
  ).toBeGreaterThan(0.9 * downsampleChartPoints(points).length);
});

test('an 8 h series keeps every point for replay', () => {
  expect(collectDisplayPoints(createLongSeries(28_800))).toHaveLength(28_800);
});

test('a series of 1,000,000 points keeps at most 4% for replay', () => {
  const firstPoints = createLongSeries(3500);

  expect(
    collectDisplayPoints(firstPoints, 1_000_000).length
  ).toBeLessThanOrEqual(140);
});

describe.each([
  ['chart', downsampleChartPoints],
  ['replay', points => collectDisplayPoints(points, 1_000_000)],
])('the downsampled %s', (_name, downsamplePoints) => {
  test.each([
    ['dip', { value: -135 }, { value: -135 }],
    [
      'loss of service',
      { value: null, hasNoSignal: true },
      { hasNoSignal: true },
    ],
    ['gap', { value: -88, isAfterGap: true }, { isAfterGap: true }],
  ])('keeps a single %s', (_name, entry, expected) => {
    expect(downsamplePoints(createLongSeries(15_000, entry))).toContainEqual(
      expect.objectContaining(expected)
    );
  });
});
