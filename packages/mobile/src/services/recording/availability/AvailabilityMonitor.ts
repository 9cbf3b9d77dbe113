// Keeps the availability store current, and requests permissions.
import type { SignalType } from '@wavetrail/shared';

import { createSerialQueue } from '../../../helpers/serialQueue';
import type { BlockReason } from '../../../models/blockReasons';
import type { PermissionName } from '../../../platform/Permissions';
import type { Platform } from '../../../platform/Platform';
import { createAvailabilityStore } from '../../../stores/availabilityStore';
import { getIndoorBlockReason } from './indoorAccess';
import { readAvailability } from './readAvailability';

const SIGNAL_PERMISSIONS: Partial<Record<SignalType, PermissionName>> = {
  ble: 'bluetooth',
  sound: 'microphone',
};

/** Each request resolves to what still blocks access, or to null. */
export class AvailabilityMonitor {
  readonly store = createAvailabilityStore();
  private readonly enqueueRefresh = createSerialQueue();

  constructor(private readonly platform: Platform) {}

  startMonitoring(): void {
    this.platform.device.addForegroundListener(() =>
      this.refreshAvailability()
    );
  }

  /** Never rejects: if the platform fails to answer, the last state stays. */
  refreshAvailability(): Promise<void> {
    return this.enqueueRefresh(async () => {
      this.store.setState(await readAvailability(this.platform));
    }).catch(error => console.warn('refreshAvailability failed.', error));
  }

  async requestLocationAccess(): Promise<BlockReason | null> {
    await this.requestMissingPermission('location');
    await this.refreshAvailability();
    return this.store.getState().locationBlockReason;
  }

  async requestSignalAccess(
    signalType: SignalType
  ): Promise<BlockReason | null> {
    const permissionName = SIGNAL_PERMISSIONS[signalType];
    if (permissionName) {
      await this.requestMissingPermission(permissionName);
    }
    await this.refreshAvailability();
    return this.store.getState().signalBlockReasons[signalType];
  }

  /** Requests all that recording needs, and stops at the first refusal. */
  async requestRecordingAccess(
    signalType: SignalType,
    isIndoor: boolean = false
  ): Promise<BlockReason | null> {
    const outdoorBlockReason =
      (await this.requestSignalAccess(signalType)) ??
      (await this.requestLocationAccess());
    const blockReason = isIndoor
      ? getIndoorBlockReason(this.store.getState(), signalType)
      : outdoorBlockReason;
    if (!blockReason) {
      await this.requestNotificationsOnce();
    }
    return blockReason;
  }

  async requestBackgroundAccess(): Promise<BlockReason | null> {
    const blockReason = await this.requestRecordingAccess('cellular');
    if (blockReason) {
      return blockReason;
    }
    await this.requestMissingPermission('backgroundLocation');
    await this.refreshAvailability();
    return this.store.getState().backgroundLocationPermission === 'granted'
      ? null
      : 'backgroundLocationDenied';
  }

  /** Android prompts again after a first refusal or a dismissed prompt. */
  private async requestMissingPermission(name: PermissionName): Promise<void> {
    const { permissions } = this.platform;
    if ((await permissions.checkPermission(name)) !== 'granted') {
      await permissions.requestPermission(name);
    }
  }

  /** A refusal only hides the notification, so it is not requested again. */
  private async requestNotificationsOnce(): Promise<void> {
    const { permissions } = this.platform;
    const status = await permissions.checkPermission('notifications');
    if (status === 'undetermined') {
      await permissions.requestPermission('notifications');
    }
  }
}
