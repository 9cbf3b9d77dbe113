// The points at which a room's lighting is measured.
import { extent, max, pairs } from 'd3-array';

import { getPlanDistanceM } from '../../../models/floorPlan';
import { createMeasuringGrid, getStandardSpacingM } from '../measuringGrid';

const ROOM = { xM: 10, yM: 20, widthM: 7, heightM: 4 };

test.each([
  [1, 0.2],
  [10, 1],
  [100, 5],
  [1000, 10],
])('a longer side of %d m allows a spacing of %d m', (heightM, expectedM) => {
  expect(getStandardSpacingM({ widthM: 1, heightM })).toBeCloseTo(expectedM);
});

test('the quick grid has 3 × 3 points in rows of alternating direction', () => {
  const grid = createMeasuringGrid(ROOM, 'quick');

  expect(grid.map(({ xM }) => xM)).toEqual([
    11.5, 13.5, 15.5, 15.5, 13.5, 11.5, 11.5, 13.5, 15.5,
  ]);
  expect([...new Set(grid.map(({ yM }) => yM))]).toEqual([21, 22, 23]);
});

test('no step of the standard grid exceeds the allowed spacing', () => {
  const grid = createMeasuringGrid(ROOM, 'standard');

  expect(grid).toHaveLength(8 * 4);
  expect(max(pairs(grid, getPlanDistanceM))).toBeLessThanOrEqual(
    getStandardSpacingM(ROOM)
  );
});

test('the standard grid stays 0.5 m clear of the walls', () => {
  const grid = createMeasuringGrid(ROOM, 'standard');

  expect(extent(grid, ({ xM }) => xM)).toEqual([10.88, 16.13]);
  expect(extent(grid, ({ yM }) => yM)).toEqual([20.88, 23.13]);
});

test('a passage 1 m wide is measured along its centre line', () => {
  const grid = createMeasuringGrid({ ...ROOM, heightM: 1 }, 'quick');

  expect(grid.map(({ yM }) => yM)).toEqual([20.5, 20.5, 20.5]);
});
