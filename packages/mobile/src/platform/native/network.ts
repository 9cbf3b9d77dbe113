// The API address of this build, and connectivity from NetInfo.
import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';

import type { Network } from '../Network';
import NativeDevice from './specs/NativeDevice';
import { runWithTimers } from './timerTask';

/** A shorter body fits in one packet, so compression saves nothing. */
const MIN_COMPRESSED_BODY_LENGTH = 1024;

/**
 * React Native on Android gzips a string body natively if Content-Encoding asks
 * for it. iOS is left out: it looks the header up by its capitalized name after
 * XMLHttpRequest has lowercased it, and a miss would send plain text as gzip.
 */
function enableCompression(options: RequestInit): RequestInit {
  const isLargeText =
    typeof options.body === 'string' &&
    options.body.length >= MIN_COMPRESSED_BODY_LENGTH;
  if (Platform.OS !== 'android' || !isLargeText) {
    return options;
  }
  const headers = new Headers(options.headers);
  headers.set('Content-Encoding', 'gzip');
  return { ...options, headers };
}

export function createNetwork(): Network {
  // By default NetInfo polls a Google address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    apiBaseUrl: NativeDevice.getApiUrl().replace(/\/+$/, ''),
    // React Native's fetch settles its promise through setTimeout.
    fetch: (url, options) =>
      runWithTimers(fetch(url, enableCompression(options))),
    addReconnectListener(listener) {
      let wasDisconnected = false;
      return NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected === null) {
          return;
        }
        if (isConnected && wasDisconnected) {
          listener();
        }
        wasDisconnected = !isConnected;
      });
    },
  };
}
