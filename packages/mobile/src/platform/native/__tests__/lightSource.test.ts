import { createLightSource } from '../lightSource';
import NativeLight from '../specs/NativeLightAndroid';

jest.mock('../specs/NativeLightAndroid', () => {
  const { createMockEvent } = jest.requireActual('./createMockEvent');
  return {
    getSensorRange: jest.fn(() => ({ maximumLux: 40_000, resolutionLux: 1 })),
    startSensors: jest.fn(),
    stopSensors: jest.fn(),
    onIlluminance: createMockEvent(),
    onProximity: createMockEvent(),
    onGravity: createMockEvent(),
    onScreenChange: createMockEvent(),
  };
});

const listener = {
  onIlluminance: jest.fn(),
  onProximity: jest.fn(),
  onGravity: jest.fn(),
  onScreenChange: jest.fn(),
};
let stopSensors;

beforeEach(() => {
  stopSensors = createLightSource().startSensors(listener);
  jest.clearAllMocks();
});
afterEach(() => stopSensors());

test('is null on a phone without a light sensor', () => {
  NativeLight.getSensorRange.mockReturnValueOnce(null);
  expect(createLightSource()).toBeNull();
});

test('exposes the range of the sensor', () => {
  expect(createLightSource()).toMatchObject({
    maximumLux: 40_000,
    resolutionLux: 1,
  });
});

test('reports 0 lx as a value', () => {
  NativeLight.onIlluminance.emit({ lux: 0 });
  expect(listener.onIlluminance).toHaveBeenCalledWith(0);
});

test.each([
  [0, 5, true],
  [5, 5, false],
  [1, 1, false],
  [8, 100, false],
])(
  '%d cm of a %d cm range gives isCovered %s',
  (distanceCm, maximumCm, expected) => {
    NativeLight.onProximity.emit({ distanceCm, maximumCm });
    expect(listener.onProximity).toHaveBeenCalledWith(expected);
  }
);

test('activates the sensors again when the display comes back on', () => {
  NativeLight.onScreenChange.emit({ isScreenOn: false });
  NativeLight.onScreenChange.emit({ isScreenOn: true });
  expect(listener.onScreenChange.mock.calls).toEqual([[false], [true]]);
  expect(NativeLight.startSensors).toHaveBeenCalledTimes(1);
});

test('reports nothing after it is stopped', () => {
  stopSensors();
  NativeLight.onIlluminance.emit({ lux: 300 });
  expect(NativeLight.stopSensors).toHaveBeenCalled();
  expect(listener.onIlluminance).not.toHaveBeenCalled();
});
