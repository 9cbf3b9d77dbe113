// Android's runtime permissions. A check cannot tell a permission that was
// never requested from one that was refused, so refusals are stored.
import { Linking } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';

import { createSerialQueue } from '../../helpers/serialQueue';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../Permissions';
import type { KeyValueStore } from '../Storage';

const { ANDROID } = PERMISSIONS;

/** The permissions of a list are requested together. The first is required. */
const SYSTEM_PERMISSIONS = {
  location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
  backgroundLocation: [ANDROID.ACCESS_BACKGROUND_LOCATION],
  bluetooth: [ANDROID.BLUETOOTH_SCAN],
  microphone: [ANDROID.RECORD_AUDIO],
};

const SETTINGS_ACTIONS = {
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
  battery: 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
  wifi: 'android.settings.WIFI_SETTINGS',
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
};

function getRefusalKey(name: PermissionName): string {
  return `permissionRefused.${name}`;
}

async function isGranted(name: PermissionName): Promise<boolean> {
  const status =
    name === 'notifications'
      ? (await checkNotifications()).status
      : await check(SYSTEM_PERMISSIONS[name][0]);
  // A permission is unavailable, and not needed, on versions that predate it.
  return status === RESULTS.GRANTED || status === RESULTS.UNAVAILABLE;
}

export function createAndroidPermissions(store: KeyValueStore): Permissions {
  // Android cancels a request that is made while another prompt is open.
  const enqueueTask = createSerialQueue();

  async function checkPermission(
    name: PermissionName
  ): Promise<PermissionStatus> {
    if (await isGranted(name)) {
      // After an "Only this time" grant expires, the system prompts again.
      store.removeItem(getRefusalKey(name));
      return 'granted';
    }
    if (
      name === 'location' &&
      (await check(ANDROID.ACCESS_COARSE_LOCATION)) === RESULTS.GRANTED
    ) {
      return 'approximate';
    }
    return store.getItem(getRefusalKey(name)) ? 'denied' : 'undetermined';
  }

  return {
    checkPermission,
    requestPermission: name =>
      enqueueTask(async () => {
        if (name === 'notifications') {
          await requestNotifications();
        } else {
          await requestMultiple(SYSTEM_PERMISSIONS[name]);
        }
        if (!(await isGranted(name))) {
          store.setItem(getRefusalKey(name), 'true');
        }
        return checkPermission(name);
      }),
    async openSettings(page) {
      if (page === 'application') {
        return openSettings();
      }
      // Android does not guarantee that a settings action has an activity.
      return Linking.sendIntent(SETTINGS_ACTIONS[page]).catch(() =>
        Linking.sendIntent('android.settings.SETTINGS')
      );
    },
  };
}
