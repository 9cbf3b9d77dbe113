import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from '../network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('../specs/NativeDevice', () => ({
  getApiUrl: () => 'https://api.wavetrail.test/',
}));

test('removes the trailing slash from the API address', () => {
  expect(createNetwork().apiBaseUrl).toBe('https://api.wavetrail.test');
});

test('turns reachability requests off', () => {
  createNetwork();
  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [[true, true], 0],
  [[null, true], 0],
  [[true, false, true, true], 1],
  [[false, null, true], 1],
])('connection states %j give %d reconnections', (states, expectedCount) => {
  const listener = jest.fn();
  createNetwork().addReconnectListener(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  states.forEach(isConnected => emitState({ isConnected }));
  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
