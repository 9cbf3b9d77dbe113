import { createPoints } from '../../../../test/seriesFactories';
import { ValueStatistics } from '../../ValueStatistics';
import { summarizeIlluminance } from '../illuminance';
import {
  assessLighting,
  DEFAULT_ROOM_TARGET,
  LIGHT_TARGETS,
} from '../lightTargets';

function createStatistics(entries) {
  const statistics = new ValueStatistics();
  createPoints(entries).forEach(point =>
    statistics.addPoint(point, point.distanceM)
  );
  return statistics;
}

function summarizeLevels(entries) {
  return summarizeIlluminance(createStatistics(entries));
}

test('400, 500 and 600 lx have mean 500 and U0 0.8', () => {
  expect(summarizeLevels([400, 500, 600])).toMatchObject({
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
  expect(summarizeLevels(entries)).toMatchObject({
    uniformity: null,
    withheldReason,
  });
});

test('an occluded reading is not the minimum', () => {
  expect(
    summarizeLevels([5, { value: 0, readingStatus: 'occluded' }]).minLux
  ).toBe(5);
});

test('the median is weighted', () => {
  expect(
    summarizeLevels([{ value: 1, distanceM: 100 }, 20, 20, 20]).medianLux
  ).toBe(1);
});

test('a wide range of levels gets logarithmic histogram bins', () => {
  expect(summarizeLevels([0, 2, 5, 20]).histogram).toEqual({
    breaks: [1, 3, 10],
    shares: [0.25, 0.25, 0.25, 0.25],
  });
});

test.each([
  ['the target mean in a dim room', [400, 400, 400], DEFAULT_ROOM_TARGET, 500],
  [
    'the uniformity limit in a bright room',
    [200, 800, 800],
    DEFAULT_ROOM_TARGET,
    360,
  ],
  ['the minimum on a street', [0, 2, 3], LIGHT_TARGETS.defaultTarget, 1],
])('values fall short below %s', (_name, levels, target, expectedLux) => {
  expect(
    assessLighting(createStatistics(levels), target).shortfallLux
  ).toBeCloseTo(expectedLux);
});
