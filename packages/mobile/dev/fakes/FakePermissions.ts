// Permissions that start granted. A request grants an undetermined one.
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
  SettingsPage,
} from '../../src/platform/Permissions';

export class FakePermissions implements Permissions {
  readonly statuses: Record<PermissionName, PermissionStatus> = {
    location: 'granted',
    backgroundLocation: 'granted',
    bluetooth: 'granted',
    microphone: 'granted',
    notifications: 'granted',
  };
  readonly openedPages: SettingsPage[] = [];

  async checkPermission(name: PermissionName): Promise<PermissionStatus> {
    return this.statuses[name];
  }

  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    if (this.statuses[name] === 'undetermined') {
      this.statuses[name] = 'granted';
    }
    return this.statuses[name];
  }

  async openSettings(page: SettingsPage): Promise<void> {
    this.openedPages.push(page);
  }
}
