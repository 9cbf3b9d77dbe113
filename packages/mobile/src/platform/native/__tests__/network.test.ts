import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';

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

describe('request compression', () => {
  const LARGE_BODY = JSON.stringify({ text: 'a'.repeat(2000) });

  afterEach(() => jest.restoreAllMocks());

  /** Returns the body and headers that React Native's fetch receives. */
  function sendBody(system, body) {
    jest.replaceProperty(Platform, 'OS', system);
    const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue({});
    createNetwork().fetch('https://api.wavetrail.test/community/cells', {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body,
    });
    const [, options] = fetchSpy.mock.lastCall;
    const headers = Object.fromEntries(new Headers(options.headers));
    return { body: options.body, headers };
  }

  test('asks Android to gzip a large string body', () => {
    expect(sendBody('android', LARGE_BODY)).toEqual({
      body: LARGE_BODY,
      headers: {
        'content-type': 'application/json',
        'content-encoding': 'gzip',
      },
    });
  });

  test.each([
    ['a small body', 'android', '{}'],
    ['no body', 'android', undefined],
    ['a large body', 'ios', LARGE_BODY],
  ])('sets no Content-Encoding for %s on %s', (_description, system, body) => {
    expect(sendBody(system, body).headers).toEqual({
      'content-type': 'application/json',
    });
  });
});
