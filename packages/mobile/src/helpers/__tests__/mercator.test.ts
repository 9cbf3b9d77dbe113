import { createProjection, fitMapExtent, getPixelsPerMeter } from '../mercator';

const SIZE = { width: 600, height: 400 };

test('projects a coordinate to its standard Web Mercator pixel', () => {
  const world = {
    center: { lat: 0, lon: 0 },
    zoom: 0,
    width: 256,
    height: 256,
  };

  const { x, y } = createProjection(world)({ lat: 41.85, lon: -87.65 });

  expect([x, y]).toEqual([
    expect.closeTo(65.671, 3),
    expect.closeTo(95.175, 3),
  ]);
});

test('fits tall bounds exactly between the top and the bottom', () => {
  const project = createProjection(
    fitMapExtent({ west: 10, east: 11, south: 50, north: 70 }, SIZE)
  );

  expect(project({ lat: 70, lon: 10 }).y).toBeCloseTo(0);
  expect(project({ lat: 50, lon: 10 }).y).toBeCloseTo(400);
});

test('keeps bounds across the antimeridian in one piece', () => {
  const project = createProjection(
    fitMapExtent({ west: 179, east: -179, south: 0, north: 0.1 }, SIZE)
  );

  expect(project({ lat: 0, lon: 179 }).x).toBeCloseTo(0);
  expect(project({ lat: 0, lon: -179 }).x).toBeCloseTo(600);
});

test('gives the scale at the latitude of the centre', () => {
  const extent = { ...SIZE, center: { lat: 60, lon: 0 }, zoom: 15 };

  expect(1 / getPixelsPerMeter(extent)).toBeCloseTo(2.386, 2);
});
