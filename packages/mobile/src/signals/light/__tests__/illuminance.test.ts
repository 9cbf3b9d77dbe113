import { createPointMeasurement } from '../../../../test/factories';
import { createPoints, reducePoints } from '../../../../test/seriesFactories';
import { summarizeRoomIlluminance } from '../illuminance';
import { LightSummarizer } from '../LightSummarizer';

function summarizeRoute(points) {
  return reducePoints(new LightSummarizer(), points).routeLight.illuminance;
}

test('point measurements of 400, 500 and 600 lx have mean 500 and U0 0.8', () => {
  const pointMeasurements = [400, 500, 600].map(value =>
    createPointMeasurement({ value })
  );

  expect(summarizeRoomIlluminance(pointMeasurements)).toMatchObject({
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

test('readings at one position have equal weights', () => {
  const points = createPoints([10, 30].map(value => ({ value, distanceM: 0 })));

  expect(summarizeRoute(points).meanLux).toBe(20);
});
