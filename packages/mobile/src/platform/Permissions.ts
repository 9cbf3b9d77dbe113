// Runtime permissions and the system settings pages that change them.

export type PermissionName =
  | 'location'
  | 'backgroundLocation'
  | 'bluetooth'
  | 'microphone'
  | 'notifications';

/** `approximate` applies to `location` only. `undetermined`: never asked. */
export type PermissionStatus =
  'granted' | 'approximate' | 'denied' | 'undetermined';

export type SettingsPage =
  'application' | 'location' | 'battery' | 'wifi' | 'bluetooth';

export interface Permissions {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system prompt if the system allows. Needs a visible screen. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(page: SettingsPage): Promise<void>;
}
