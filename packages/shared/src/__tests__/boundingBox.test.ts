import { expect, test } from 'vitest';

import { getBoundsCenter, normalizeBounds } from '../boundingBox';

test('normalizeBounds wraps an edge beyond 180 degrees', () => {
  const bounds = normalizeBounds({ west: 170, south: 0, east: 190, north: 1 });

  expect(bounds).toMatchObject({ west: 170, east: -170 });
});

test('normalizeBounds limits a view wider than the world', () => {
  expect(
    normalizeBounds({ west: -300, south: -95, east: 200, north: 95 })
  ).toEqual({ west: -180, south: -90, east: 180, north: 90 });
});

test('getBoundsCenter stays inside a box that crosses the antimeridian', () => {
  expect(
    getBoundsCenter({ west: 170, south: 0, east: -160, north: 2 })
  ).toEqual({ lat: 1, lon: -175 });
});
