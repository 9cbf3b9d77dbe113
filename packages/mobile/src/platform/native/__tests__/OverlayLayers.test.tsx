import { act, render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';

import { offsetCoordinate } from '../../../helpers/geometry';
import { OverlayLayers } from '../map/OverlayLayers';

jest.mock('react-native-maps', () => jest.requireActual('./mockMaps'));
jest.useFakeTimers();

const COORDINATES = [
  { lat: 1, lon: 2 },
  { lat: 1, lon: 3 },
  { lat: 2, lon: 3 },
];
const POLYGON = { id: 'a', coordinates: COORDINATES, fillColor: 'red' };
const MARKER = {
  id: 'a',
  coordinate: COORDINATES[0],
  color: 'red',
  label: '1',
};

function getProps(type) {
  return screen.UNSAFE_getAllByType(type).map(element => element.props);
}

afterEach(() => jest.restoreAllMocks());

test('renders only the polygon whose object changed', () => {
  render(<OverlayLayers polygons={[POLYGON, { ...POLYGON, id: 'b' }]} />);
  const [unchangedProps] = getProps('Polygon');
  screen.rerender(
    <OverlayLayers
      polygons={[POLYGON, { ...POLYGON, id: 'b', fillColor: 'blue' }]}
    />
  );
  expect(getProps('Polygon')[0]).toBe(unchangedProps);
  expect(getProps('Polygon')[1].fillColor).toBe('blue');
});

test('keeps the order of polygons when their array is reordered', () => {
  const bluePolygon = { ...POLYGON, id: 'b', fillColor: 'blue' };
  render(<OverlayLayers polygons={[bluePolygon, POLYGON]} />);
  const initialProps = getProps('Polygon');
  screen.rerender(<OverlayLayers polygons={[POLYGON, bluePolygon]} />);
  expect(getProps('Polygon')).toEqual(initialProps);
});

test.each([
  ['ios', 2],
  ['android', 6],
])('a 2 pt circle outline at 3x on %s has strokeWidth %d', (os, expected) => {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  const circle = { id: 'a', center: COORDINATES[0], strokeWidth: 2 };
  render(<OverlayLayers circles={[circle]} />);
  expect(getProps('Circle')[0].strokeWidth).toBe(expected);
});

test('outlines a raised polygon with a closed line', () => {
  render(<OverlayLayers polygons={[{ ...POLYGON, isRaised: true }]} />);
  const [{ coordinates }] = getProps('Polyline');
  expect(coordinates).toHaveLength(4);
  expect(coordinates[3]).toEqual({ latitude: 1, longitude: 2 });
});

test('draws polylines above circles, and raised polylines above both', () => {
  const polyline = { id: 'a', coordinates: COORDINATES };
  render(
    <OverlayLayers
      circles={[{ id: 'a', center: COORDINATES[0], radiusM: 200 }]}
      polylines={[{ ...polyline, id: 'b', isRaised: true }, polyline]}
    />
  );
  const [raisedLine, line] = getProps('Polyline');
  expect(line.zIndex).toBeGreaterThan(getProps('Circle')[0].zIndex);
  expect(raisedLine.zIndex).toBeGreaterThan(line.zIndex);
});

test.each([
  ['android', 'pixels', 18],
  ['ios', 'metres', 50],
])('on %s, a dash of a 1,200 m line at 3x is in %s', (os, _unit, expected) => {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  const coordinates = [
    COORDINATES[0],
    offsetCoordinate(COORDINATES[0], 0, 1200),
  ];
  render(
    <OverlayLayers polylines={[{ id: 'a', coordinates, isDashed: true }]} />
  );
  expect(getProps('Polyline')[0].lineDashPattern[0]).toBeCloseTo(expected);
});

test.each([
  [{ coordinate: COORDINATES[1] }, false],
  [{ color: 'blue' }, true],
  [{ label: '2' }, true],
])(
  'on Android, the marker change %j redraws its bitmap: %s',
  (change, expected) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    render(<OverlayLayers markers={[MARKER]} />);
    act(() => jest.runAllTimers());
    screen.rerender(<OverlayLayers markers={[{ ...MARKER, ...change }]} />);
    expect(getProps('Marker')[0].tracksViewChanges).toBe(expected);
  }
);

test('on iOS, a marker keeps tracking its view', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  render(<OverlayLayers markers={[MARKER]} />);
  act(() => jest.runAllTimers());
  expect(getProps('Marker')[0].tracksViewChanges).toBe(true);
});
