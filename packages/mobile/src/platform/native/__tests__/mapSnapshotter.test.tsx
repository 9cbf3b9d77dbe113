import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createTestPlatform } from '../../../../test/createTestPlatform';
import { createMapSnapshotter } from '../map/mapSnapshotter';
import { mapCommands } from './mockMaps';

jest.mock('react-native-maps', () => jest.requireActual('./mockMaps'));
jest.useFakeTimers({ now: Date.parse('2026-06-15') });

const EXTENT = {
  center: { lat: 51, lon: 11 },
  zoom: 14.5,
  width: 600,
  height: 400,
};
const CAMERA = { center: { latitude: 51, longitude: 11 }, zoom: 14.5 };
let abortController;
let snapshot;

function queryMap() {
  return screen.queryByTestId('map-view', { includeHiddenElements: true });
}

function loadMap() {
  return act(async () => fireEvent(queryMap(), 'mapLoaded'));
}

beforeEach(() => {
  mapCommands.getCamera.mockResolvedValue(CAMERA);
  mapCommands.takeSnapshot.mockResolvedValue('SlBFRw==');
  const snapshotter = createMapSnapshotter(createTestPlatform().clock);
  render(<snapshotter.HiddenMap />);
  abortController = new AbortController();
  act(() => {
    snapshot = snapshotter.takeSnapshot(EXTENT, abortController.signal);
  });
});

afterEach(() => jest.clearAllTimers());

test('mounts a map of exactly the extent', () => {
  expect(queryMap().props).toMatchObject({
    initialCamera: CAMERA,
    style: { width: 600, height: 400 },
  });
});

test('gives the loaded map with its attribution, then unmounts it', async () => {
  await loadMap();

  expect(await snapshot).toEqual({
    jpegBase64: 'SlBFRw==',
    attribution: 'Map data ©2026 Google',
  });
  expect(queryMap()).toBeNull();
});

test.each([
  ['zoom', { zoom: 15 }],
  ['centre', { center: { latitude: 51.001, longitude: 11 } }],
])('gives no picture if the map changed the %s', async (_, change) => {
  mapCommands.getCamera.mockResolvedValue({ ...CAMERA, ...change });

  await loadMap();

  expect(await snapshot).toBeNull();
});

test('gives no picture if the capture fails', async () => {
  mapCommands.takeSnapshot.mockRejectedValue(new Error('snapshot = null'));

  await loadMap();

  expect(await snapshot).toBeNull();
});

test('gives no picture if the tiles never load', async () => {
  act(() => jest.advanceTimersByTime(6000));

  expect(await snapshot).toBeNull();
});

test('stops waiting when the signal is aborted', async () => {
  act(() => abortController.abort());

  expect(await snapshot).toBeNull();
  expect(queryMap()).toBeNull();
});
