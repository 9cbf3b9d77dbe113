// Controls Android's recording service. On iOS the module is null, and each
// method has no effect.
import { createSerialQueue } from '../../helpers/serialQueue';
import type { ForegroundService } from '../ForegroundService';
import NativeService from './specs/NativeRecordingServiceAndroid';

export function createForegroundService(): ForegroundService {
  // An update reaches the service as an intent, which a stop could overtake.
  const enqueueTask = createSerialQueue();
  let lastWakeLockId = 0;
  return {
    updateService: state =>
      enqueueTask(async () => NativeService?.updateService(state)),
    stopService: () => enqueueTask(async () => NativeService?.stopService()),
    addStopListener(listener) {
      const subscription = NativeService?.onStopRequest(listener);
      return () => subscription?.remove();
    },
    acquireWakeLock(timeoutMs) {
      const wakeLockId = ++lastWakeLockId;
      NativeService?.acquireWakeLock(wakeLockId, timeoutMs);
      return () => NativeService?.releaseWakeLock(wakeLockId);
    },
  };
}
