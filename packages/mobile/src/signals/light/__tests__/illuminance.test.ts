import { createPointMeasurement } from '../../../../test/factories';
import { createPoints } from '../../../../test/seriesFactories';
import {
  findDarkSegments,
  collectPointSamples,
  collectRouteSamples,
  summarizeIlluminance,
} from '../illuminance';

function summarizeRoute(points) {
  return summarizeIlluminance(collectRouteSamples(points));
}

test('point measurements of 400, 500 and 600 lx have mean 500 and U0 0.8', () => {
  const pointMeasurements = [400, 500, 600].map(value =>
    createPointMeasurement({ value })
  );

  expect(
    summarizeIlluminance(collectPointSamples(pointMeasurements))
  ).toMatchObject({
    meanLux: 500,
    medianLux: 500,
    minLux: 400,
    maxLux: 600,
    uniformity: 0.8,
  });
});

test.each([
  ['tooFewSamples', [400, 500]],
  ['zeroMean', [0, 0, 0]],
  ['saturated', [400, 500, { value: 50_000, readingStatus: 'saturated' }]],
])('U0 is withheld for %s', (withheldReason, entries) => {
  expect(summarizeRoute(createPoints(entries))).toMatchObject({
    uniformity: null,
    withheldReason,
  });
});

test('an occluded reading is not the minimum', () => {
  expect(
    summarizeRoute(createPoints([5, { value: 0, readingStatus: 'occluded' }]))
      .minLux
  ).toBe(5);
});

test('the median of a route is weighted by distance', () => {
  const points = createPoints([{ value: 1, distanceM: 100 }, 20, 20, 20]);

  expect(summarizeRoute(points).medianLux).toBe(1);
});

test('a wide range of levels gets logarithmic histogram bins', () => {
  expect(summarizeRoute(createPoints([0, 2, 5, 20])).histogram).toEqual({
    breaks: [1, 3, 10],
    shares: [0.25, 0.25, 0.25, 0.25],
  });
});

describe('findDarkSegments', () => {
  test('returns each dark part with its length, longest first', () => {
    const points = createPoints([0.5, 9, 0.2, 0, 0.3, 9]);

    expect(findDarkSegments(points, 1)).toMatchObject([
      { lengthM: 30, minLux: 0 },
      { lengthM: 10, minLux: 0.5 },
    ]);
  });

  test('does not join two parts across a gap', () => {
    expect(
      findDarkSegments(createPoints([0, { value: 0, isAfterGap: true }]), 1)
    ).toHaveLength(2);
  });
});
