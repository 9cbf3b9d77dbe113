import { createPoints } from '../../../../test/seriesFactories';
import { getDistanceM } from '../../../helpers/geometry';
import { advanceReplayTime, getReplayCoordinate } from '../replay';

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

test('playback skips a gap', () => {
  expect(advanceReplayTime(points, 900, 200)).toBe(600_000);
});

test('playback stops at the last reading', () => {
  expect(advanceReplayTime(points, 600_900, 5000)).toBe(601_000);
});
