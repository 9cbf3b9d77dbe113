import { createPoints, reducePoints } from '../../../../test/seriesFactories';
import { DarkSegmentFinder } from '../DarkSegmentFinder';

function findDarkSegments(entries) {
  const points = createPoints(entries).map(point => ({
    daylightPeriod: 'afterDark',
    ...point,
  }));
  return reducePoints(new DarkSegmentFinder(1, 'afterDark'), points);
}

test('each dark part has its length, and the longest comes first', () => {
  expect(findDarkSegments([0.5, 9, 0.2, 0, 0.3, 9])).toMatchObject([
    { lengthM: 30, minLux: 0, startTimeMs: 2000, endTimeMs: 4000 },
    { lengthM: 10, minLux: 0.5, startTimeMs: 0, endTimeMs: 0 },
  ]);
});

test('two parts are not joined across a gap', () => {
  expect(findDarkSegments([0, { value: 0, isAfterGap: true }])).toHaveLength(2);
});

test('a dark reading of the other daylight period forms no segment', () => {
  expect(findDarkSegments([{ value: 0, daylightPeriod: 'daylight' }])).toEqual(
    []
  );
});
