import { describe, expect, test } from 'vitest';

import { getPreferredZoomLevel, selectZoomLevel } from '../zoomLevel';

const WORLD = { west: -180, south: -90, east: 180, north: 90 };

function createBounds(spanDegrees) {
  return { west: 0, south: 0, east: spanDegrees, north: spanDegrees };
}

describe('getPreferredZoomLevel', () => {
  test.each([
    ['a district', createBounds(0.03), 17],
    ['a neighbourhood', createBounds(0.02), 18],
    ['a street', createBounds(0.01), 19],
    ['a city', createBounds(0.3), 14],
    ['the world', WORLD, 4],
  ])('draws %s at its level', (_name, bounds, expectedZoomLevel) => {
    expect(getPreferredZoomLevel(bounds, 400)).toBe(expectedZoomLevel);
  });
});

describe('selectZoomLevel', () => {
  test('keeps maxZoomLevel for exactly 500 cells', async () => {
    expect(await selectZoomLevel(WORLD, 17, async () => 500)).toBe(17);
  });

  test('stops before the first level with more than 500 cells', async () => {
    const countStoredCells = async zoomLevel => (zoomLevel >= 9 ? 501 : 200);

    expect(await selectZoomLevel(WORLD, 17, countStoredCells)).toBe(8);
  });
});
