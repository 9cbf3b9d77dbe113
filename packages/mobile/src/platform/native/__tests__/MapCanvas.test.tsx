import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { MapCanvas } from '../map/MapCanvas';
import { mapCommands } from './mockMaps';

jest.mock('react-native-maps', () => jest.requireActual('./mockMaps'));
jest.useFakeTimers();

const { animateToRegion, animateCamera, getMapBoundaries } = mapCommands;
const BOUNDS = { west: 10, south: 50, east: 12, north: 52 };
const REGION = {
  latitude: 51,
  longitude: 11,
  latitudeDelta: 2,
  longitudeDelta: 2,
};
const PANNED_REGION = { ...REGION, longitude: 21 };
const CENTER_CAMERA = { center: { lat: 48, lon: 2 } };
let props;

function flushFrames() {
  return act(() => jest.runAllTimersAsync());
}

async function emitMapEvent(eventName, ...eventArguments) {
  fireEvent(screen.getByTestId('map-view'), eventName, ...eventArguments);
  await flushFrames();
}

async function emitLayout() {
  fireEvent(screen.getByTestId('map-canvas'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 800 } },
  });
  await flushFrames();
}

async function updateProps(changes) {
  props = { ...props, ...changes };
  screen.rerender(<MapCanvas {...props} />);
  await flushFrames();
}

beforeEach(() => {
  jest.clearAllMocks();
  getMapBoundaries.mockResolvedValue({
    southWest: { latitude: 50, longitude: 10 },
    northEast: { latitude: 52, longitude: 12 },
  });
  props = {
    camera: { bounds: BOUNDS },
    colorScheme: 'light',
    isActive: true,
    bottomInsetPt: 200,
    onViewportChange: jest.fn(),
    onUserPan: jest.fn(),
    onPress: jest.fn(),
  };
  render(<MapCanvas {...props} />);
});

test('sends no camera command before the map is ready', async () => {
  await emitLayout();
  expect(animateToRegion).not.toHaveBeenCalled();
});

test('sends no camera command before the map is laid out', async () => {
  await emitMapEvent('mapReady');
  expect(animateToRegion).not.toHaveBeenCalled();
});

describe('once ready and laid out', () => {
  beforeEach(async () => {
    await emitLayout();
    await emitMapEvent('mapReady');
  });

  test('shows the first camera without an animation', () => {
    expect(animateToRegion.mock.calls).toEqual([[REGION, 0]]);
  });

  test('reports the viewport without a region event', () => {
    expect(props.onViewportChange).toHaveBeenCalledWith({
      bounds: BOUNDS,
      widthPt: 390,
    });
  });

  test('reports the viewport when the map stops moving', async () => {
    await emitMapEvent('regionChangeComplete', PANNED_REGION);
    expect(props.onViewportChange).toHaveBeenLastCalledWith({
      bounds: { ...BOUNDS, west: 20, east: 22 },
      widthPt: 390,
    });
  });

  test('a centre camera keeps the zoom', async () => {
    await updateProps({ camera: CENTER_CAMERA });
    expect(animateCamera).toHaveBeenCalledWith({
      center: { latitude: 48, longitude: 2 },
    });
  });

  test('a new inset restarts an incomplete movement', async () => {
    await updateProps({ camera: CENTER_CAMERA });
    await updateProps({ bottomInsetPt: 100 });
    expect(animateCamera).toHaveBeenCalledTimes(2);
  });

  test('a new inset does not repeat a completed movement', async () => {
    await updateProps({ camera: CENTER_CAMERA });
    await emitMapEvent('regionChangeComplete', PANNED_REGION);
    await updateProps({ bottomInsetPt: 100 });
    expect(animateCamera).toHaveBeenCalledTimes(1);
  });

  test('the inset always leaves part of the map visible', async () => {
    await updateProps({ bottomInsetPt: 900 });
    expect(screen.getByTestId('map-view').props.mapPadding.bottom).toBe(720);
  });

  test('only a gesture counts as a pan', async () => {
    await emitMapEvent('regionChangeStart', REGION, { isGesture: false });
    await emitMapEvent('regionChangeStart', REGION, { isGesture: true });
    expect(props.onUserPan).toHaveBeenCalledTimes(1);
  });

  test('reports the coordinate of a tap', async () => {
    await emitMapEvent('press', {
      nativeEvent: { coordinate: { latitude: 51, longitude: 11 } },
    });
    expect(props.onPress).toHaveBeenCalledWith({ lat: 51, lon: 11 });
  });

  test('unmounts the map while inactive', async () => {
    await updateProps({ isActive: false });
    expect(screen.queryByTestId('map-view')).toBeNull();
  });

  test('returns to the panned position when active again', async () => {
    await emitMapEvent('regionChangeComplete', PANNED_REGION);
    await updateProps({ isActive: false });
    await updateProps({ isActive: true });
    await emitMapEvent('mapReady');
    await flushFrames();
    expect(animateToRegion).toHaveBeenLastCalledWith(PANNED_REGION, 0);
  });

  test('applies a camera that changed while inactive', async () => {
    await updateProps({ isActive: false });
    await updateProps({ isActive: true, camera: CENTER_CAMERA });
    await emitMapEvent('mapReady');
    await flushFrames();
    expect(animateCamera).toHaveBeenCalledTimes(1);
  });
});
