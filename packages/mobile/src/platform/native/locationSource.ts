// Position fixes from @react-native-community/geolocation.
import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import DeviceInfo from 'react-native-device-info';

import { createSerialQueue } from '../../helpers/serialQueue';
import type { Clock } from '../Clock';
import type {
  LocationFailure,
  LocationFix,
  LocationSource,
} from '../LocationSource';
import { startTimeout } from '../startTimeout';

/**
 * With Play Services the library registers a watch asynchronously. A watch that
 * is cleared sooner is registered all the same and can never be removed. So it
 * is kept until its first event, or until this timeout.
 */
const REGISTRATION_TIMEOUT_MS = 2000;

function convertPosition({
  coords,
  timestamp,
}: GeolocationResponse): LocationFix {
  return {
    t: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    // iOS reports an unknown speed as -1.
    speedMps: coords.speed !== null && coords.speed >= 0 ? coords.speed : null,
  };
}

function convertError(error: GeolocationError): LocationFailure {
  return error.code === error.PERMISSION_DENIED
    ? 'permissionDenied'
    : 'unavailable';
}

export function createLocationSource(clock: Clock): LocationSource {
  Geolocation.setRNConfiguration({
    locationProvider: 'playServices',
    // On iOS, the library allows background updates only as a side effect of
    // making its own request for `always`, which it does when a watch starts.
    skipPermissionRequests: Platform.OS === 'android',
    authorizationLevel: 'always',
  });
  const enqueueTask = createSerialQueue();

  return {
    isEnabled: () => DeviceInfo.isLocationEnabled(),
    watchPosition({ intervalMs, isHighAccuracy }, onFix, onFailure) {
      let isActive = true;
      let watchId: number;

      function startWatch(onRegistered: () => void): void {
        startTimeout(clock, REGISTRATION_TIMEOUT_MS, onRegistered);
        watchId = Geolocation.watchPosition(
          position => {
            onRegistered();
            if (isActive) {
              onFix(convertPosition(position));
            }
          },
          error => {
            onRegistered();
            if (isActive) {
              onFailure(convertError(error));
            }
          },
          {
            enableHighAccuracy: isHighAccuracy,
            interval: intervalMs,
            // The defaults are 100 m and a cached fix of any age.
            distanceFilter: 0,
            maximumAge: 0,
          }
        );
      }

      enqueueTask(() => new Promise<void>(startWatch));
      return () => {
        // The library reuses ids, so a second call would clear the next watch.
        if (!isActive) {
          return;
        }
        isActive = false;
        enqueueTask(async () => Geolocation.clearWatch(watchId));
      };
    },
  };
}
