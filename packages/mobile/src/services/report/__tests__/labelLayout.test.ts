import { cross } from 'd3-array';

import { layOutLabels } from '../drawings/labelLayout';

const FRAME = { width: 600, height: 400 };
const REQUEST = {
  anchor: { x: 300, y: 200 },
  width: 16,
  height: 16,
  isOptional: false,
};

test.each([
  ['centre', { x: 300, y: 200 }],
  ['corner', { x: 20, y: 20 }],
])('60 required labels at one anchor in the %s all fit apart', (_, anchor) => {
  const boxes = layOutLabels(
    Array(60).fill({ ...REQUEST, anchor }),
    [anchor],
    FRAME
  );

  const overlaps = cross(boxes, boxes).filter(
    ([first, second]) =>
      first !== second &&
      Math.abs(first.x - second.x) < 16 &&
      Math.abs(first.y - second.y) < 16
  );
  expect(overlaps).toEqual([]);
  expect(boxes.every(({ x, y }) => x >= 8 && y >= 8)).toBe(true);
});

test('a label moves off the line that it belongs to', () => {
  const verticalLine = Array.from({ length: 80 }, (_, index) => ({
    x: 300,
    y: index * 5,
  }));

  const [{ x }] = layOutLabels([REQUEST], verticalLine, FRAME);

  expect(Math.abs(x - 300)).toBeGreaterThan(12);
});

test('an optional label is left out if it does not fit beside its anchor', () => {
  const requests = [
    ...Array(12).fill(REQUEST),
    { ...REQUEST, isOptional: true },
  ];

  expect(layOutLabels(requests, [], FRAME).at(-1)).toBeNull();
});
