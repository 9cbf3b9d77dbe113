// iOS permissions. The Podfile lists the handlers that these calls need.
import {
  check,
  checkLocationAccuracy,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';

import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../Permissions';

const SYSTEM_PERMISSIONS = {
  location: PERMISSIONS.IOS.LOCATION_WHEN_IN_USE,
  backgroundLocation: PERMISSIONS.IOS.LOCATION_ALWAYS,
  bluetooth: PERMISSIONS.IOS.BLUETOOTH,
  microphone: PERMISSIONS.IOS.MICROPHONE,
};

async function checkPermission(
  name: PermissionName
): Promise<PermissionStatus> {
  // The app posts no notification on iOS, so there is nothing to request.
  if (name === 'notifications') {
    return 'granted';
  }
  const status = await check(SYSTEM_PERMISSIONS[name]);
  if (status !== RESULTS.GRANTED) {
    // The library's DENIED means "not requested yet". A refusal is BLOCKED.
    return status === RESULTS.DENIED ? 'undetermined' : 'denied';
  }
  if (name === 'location' && (await checkLocationAccuracy()) === 'reduced') {
    return 'approximate';
  }
  return 'granted';
}

export const iosPermissions: Permissions = {
  checkPermission,
  async requestPermission(name) {
    if (name !== 'notifications') {
      // Its result is not used: with Bluetooth off, a grant reads UNAVAILABLE.
      await request(SYSTEM_PERMISSIONS[name]);
    }
    return checkPermission(name);
  },
  // iOS lets an app open only its own settings page.
  openSettings: () => openSettings(),
};
