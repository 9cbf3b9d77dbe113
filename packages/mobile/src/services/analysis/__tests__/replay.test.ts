import { createPoints } from '../../../../test/seriesFactories';
import { getDistanceM, offsetCoordinate } from '../../../helpers/geometry';
import {
  advanceReplayTime,
  findCurrentPoint,
  findNearestTime,
  getReplayCoordinate,
} from '../replay';

const points = createPoints([
  -90,
  -90,
  { t: 600_000, isAfterGap: true },
  { t: 601_000 },
]);

test('the marker is interpolated between two readings', () => {
  expect(getDistanceM(points[0], getReplayCoordinate(points, 250))).toBeCloseTo(
    2.5
  );
});

test('the marker does not travel across a gap', () => {
  expect(getReplayCoordinate(points, 300_000)).toBe(points[1]);
});

test.each([
  ['beside the path finds the time between two readings', 4, 3, 400],
  ['on a gap finds the nearer reading', 18, 0, 600_000],
])('a tap %s', (_name, eastM, northM, expectedMs) => {
  expect(
    findNearestTime(points, offsetCoordinate(points[0], eastM, northM), 5)
  ).toBeCloseTo(expectedMs);
});

test('a tap far from the path finds nothing', () => {
  expect(
    findNearestTime(points, offsetCoordinate(points[0], 4, 6), 5)
  ).toBeNull();
});

test('playback skips a gap', () => {
  expect(advanceReplayTime(points, 900, 200)).toBe(600_000);
});

test('playback stops at the last reading', () => {
  expect(advanceReplayTime(points, 600_900, 5000)).toBe(601_000);
});

it.each([
  [-5000, null],
  [-100, -80],
  [900, -80],
  [1900, null],
  [9000, null],
])('at %d ms, the current point has the value %s', (timeMs, expected) => {
  const series = createPoints([-80, -90, { value: -100, isAfterGap: true }]);

  expect(findCurrentPoint(series, timeMs, 200)?.value ?? null).toBe(expected);
});
