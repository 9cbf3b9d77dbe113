// Asks the platform which permissions, radios and sensors can be used.
import type { BlockReason } from '../../../models/blockReasons';
import type { PermissionStatus } from '../../../platform/Permissions';
import type { Platform } from '../../../platform/Platform';
import type { AvailabilityState } from '../../../stores/availabilityStore';

async function checkLocation(
  { locationSource }: Platform,
  permission: PermissionStatus
): Promise<BlockReason | null> {
  // iOS reports the permission as denied while the system switch is off.
  if (!(await locationSource.isEnabled())) {
    return 'locationOff';
  }
  if (permission === 'denied') {
    return 'locationDenied';
  }
  return permission === 'approximate' ? 'locationApproximate' : null;
}

async function checkWifi({
  wifiSource,
}: Platform): Promise<BlockReason | null> {
  if (!wifiSource) {
    return 'notSupported';
  }
  return (await wifiSource.getState()).isScanAvailable ? null : 'wifiOff';
}

async function checkBle({
  bleSource,
  permissions,
}: Platform): Promise<BlockReason | null> {
  if (!bleSource) {
    return 'notSupported';
  }
  const permission = await permissions.checkPermission('bluetooth');
  if (permission === 'denied') {
    return 'bluetoothDenied';
  }
  // On iOS, reading the radio's state without permission shows the prompt.
  return permission === 'granted' && !(await bleSource.isEnabled())
    ? 'bluetoothOff'
    : null;
}

async function checkSound({
  soundSource,
  permissions,
}: Platform): Promise<BlockReason | null> {
  if (!soundSource) {
    return 'notSupported';
  }
  const permission = await permissions.checkPermission('microphone');
  return permission === 'denied' ? 'microphoneDenied' : null;
}

export async function readAvailability(
  platform: Platform
): Promise<AvailabilityState> {
  const { permissions, cellSource, lightSource } = platform;
  const locationPermission = await permissions.checkPermission('location');
  // One radio that fails to answer must not disable the other signal types.
  const [wifi, ble, sound] = await Promise.all(
    [checkWifi, checkBle, checkSound].map(checkSignal =>
      checkSignal(platform).catch((): BlockReason => 'sensorFailed')
    )
  );
  return {
    locationPermission,
    backgroundLocationPermission:
      await permissions.checkPermission('backgroundLocation'),
    locationBlockReason: await checkLocation(platform, locationPermission),
    signalBlockReasons: {
      cellular: cellSource ? null : 'notSupported',
      wifi,
      ble,
      sound,
      light: lightSource ? null : 'notSupported',
    },
  };
}
