// Bluetooth Low Energy scans through react-native-ble-manager.
import { AppState, Platform, type EventSubscription } from 'react-native';
import BleManager, { BleScanMode, BleState } from 'react-native-ble-manager';

import { UserFacingError } from '../../helpers/errors';
import { createSerialQueue } from '../../helpers/serialQueue';
import type { BleSource } from '../BleSource';
import NativeDevice from './specs/NativeDevice';

/** On iOS the state is `unknown` for a moment after BleManager.start. */
function waitForKnownState(): Promise<BleState> {
  return new Promise(resolve => {
    const subscription = BleManager.onDidUpdateState(({ state }) =>
      handleState(state)
    );
    function handleState(state: BleState): void {
      if (state !== BleState.Unknown) {
        subscription.remove();
        resolve(state);
      }
    }
    BleManager.checkState().then(handleState);
  });
}

export function createBleSource(): BleSource {
  const enqueueTask = createSerialQueue();
  let hasAdapter: Promise<boolean> | undefined;
  let discoverySubscription: EventSubscription | undefined;

  async function isEnabled(): Promise<boolean> {
    // Started on first use, because on iOS it shows the permission prompt. It
    // rejects on a phone without Bluetooth.
    hasAdapter ??= BleManager.start({ showAlert: false }).then(
      () => true,
      () => false
    );
    return (await hasAdapter) && (await waitForKnownState()) === BleState.On;
  }

  return {
    isEnabled,
    canDeliverResults: () =>
      Platform.OS === 'android'
        ? NativeDevice.isScreenOn()
        : AppState.currentState !== 'background',
    startScan: onAdvertisement =>
      enqueueTask(async () => {
        // On Android, BleManager.scan never settles while Bluetooth is off.
        if (!(await isEnabled())) {
          throw new UserFacingError('Bluetooth is off. Turn it on to scan.');
        }
        await BleManager.scan({
          allowDuplicates: true,
          scanMode: BleScanMode.LowLatency,
        });
        discoverySubscription?.remove();
        discoverySubscription = BleManager.onDiscoverPeripheral(
          ({ id, name, rssi, advertising }) =>
            onAdvertisement({
              deviceId: id,
              name: advertising.localName || name || null,
              rssi,
            })
        );
      }),
    stopScan: () =>
      enqueueTask(async () => {
        // On Android, BleManager.stopScan never settles before BleManager.start.
        if (discoverySubscription) {
          discoverySubscription.remove();
          discoverySubscription = undefined;
          await BleManager.stopScan();
        }
      }),
  };
}
